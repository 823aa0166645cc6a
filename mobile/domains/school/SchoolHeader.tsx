import type { SchoolSummary } from '@kayoeru/contract/school';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { BackHeader, Column, RoundButton, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { size, space, typeScale } from '@/tokens';
import { useOpenLink } from '../browser/links';
import { FavoriteButton } from '../favorite/FavoriteButton';
import { briefName } from './identity';
import { useSchoolKind, useSchoolWord } from './vocabulary';

/** Three round buttons, and the margins around them. */
const BESIDE_TITLE = 3 * size.target + 5 * space.md;

export function SchoolHeader({ school, site }: { school?: SchoolSummary; site?: string | null }): ReactNode {
  const word = useSchoolWord();
  const openLink = useOpenLink();
  const isShortened = useIsShortened();
  const subtitleOf = useSubtitle();
  if (!school) return <BackHeader />;
  return (
    <BackHeader
      {...(isShortened(school) ? { title: briefName(school) } : { title: school.name, subtitle: subtitleOf(school) })}
      actions={
        <>
          {site && <RoundButton icon={Globe} label={word('officialSite')} onPress={() => openLink(site)} />}
          <FavoriteButton school={school} />
        </>
      }
    />
  );
}

/** A name that the header has no room for opens the page, and scrolls away with it. */
export function LongName({ school }: { school: SchoolSummary }): ReactNode {
  const isShortened = useIsShortened();
  const subtitleOf = useSubtitle();
  if (!isShortened(school)) return null;
  return (
    <Column>
      <Text bold>{school.name}</Text>
      <Text variant="caption" tone="muted">
        {subtitleOf(school)}
      </Text>
    </Column>
  );
}

function useIsShortened(): (school: SchoolSummary) => boolean {
  const { width, fontScale } = useWindowDimensions();
  const room = (Math.min(width, size.column) - BESIDE_TITLE) / (typeScale.title.fontSize * fontScale);
  return ({ name, shortName }) => shortName !== null && name.length > room;
}

function useSubtitle(): (school: SchoolSummary) => string {
  const word = useSchoolWord();
  const kindOf = useSchoolKind();
  const { facts } = useFormats();
  return (school) => facts(kindOf(school), school.fictional && word('fictional'));
}
