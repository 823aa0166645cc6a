import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { Prompt } from '@/components';
import { defineTexts } from '@/core/text/texts';

/** Stands on a screen that favourites would fill. The message says with what. */
export function NoFavorites({ message }: { message: string }): ReactNode {
  const t = useText();
  return (
    <Prompt
      icon={Heart}
      tint="rose"
      title={t('title')}
      message={message}
      action={{ label: t('find'), onPress: () => router.navigate('/search') }}
    />
  );
}

const useText = defineTexts({
  title: { ja: 'お気に入りはまだありません', en: 'No favourite schools yet' },
  find: { ja: '学校をさがす', en: 'Find schools' },
});
