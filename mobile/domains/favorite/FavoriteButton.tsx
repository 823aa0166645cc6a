import type { SchoolSummary } from '@kayoeru/contract/school';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { RoundButton } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useFavorite, useFavoriteActions } from './hooks';

export function FavoriteButton({ school, bare }: { school: SchoolSummary; bare?: boolean }): ReactNode {
  const t = useText();
  const favorite = useFavorite(school.id);
  const { add, remove } = useFavoriteActions();
  const isOn = favorite !== undefined;
  return (
    <RoundButton
      icon={Heart}
      label={t('favorite', { school: school.name })}
      bare={bare}
      checked={isOn}
      filled={isOn}
      tone={isOn ? 'heart' : 'muted'}
      onPress={() => (favorite ? remove(favorite) : add(school))}
    />
  );
}

const useText = defineTexts({ favorite: { ja: 'お気に入り：{{school}}', en: 'Favourite: {{school}}' } });
