import { type CommuteSummary, LONGEST_COMMUTE } from '@kayoeru/contract/commute';
import type { SchoolSummary } from '@kayoeru/contract/school';
import BusFront from 'lucide-react-native/icons/bus-front';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Fact, Glyph, Row, Text, Touchable } from '@/components';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { themedStyles } from '@/core/theme/theme';
import { corner, size, space } from '@/tokens';
import { FavoriteButton } from '../favorite/FavoriteButton';
import { SchoolTile } from './SchoolTile';
import { useSchoolKind, useSchoolWord, useScoreSourceText, useTransfersText } from './vocabulary';

interface Props {
  school: SchoolSummary;
  /** Makes the row a checkbox, with a tick in place of its heart. */
  picked?: boolean;
  onPress: (schoolId: string) => void;
}

export function SchoolRow({ school, picked, onPress }: Props): ReactNode {
  const styles = useStyles();
  const kindOf = useSchoolKind();
  return (
    <View>
      <Touchable
        role={picked === undefined ? 'link' : 'checkbox'}
        aria-checked={picked}
        onPress={() => onPress(school.id)}
        style={[styles.card, picked && styles.picked]}
      >
        <Row gap="md">
          <SchoolTile school={school} />
          <Column grow>
            <Text bold>{school.name}</Text>
            <Text variant="caption" tone="muted">
              {kindOf(school)}
            </Text>
          </Column>
          <LeadingFigure school={school} />
        </Row>
        <CommuteFacts commute={school.commute} withMinutes={school.score !== null} />
      </Touchable>
      <View style={[styles.corner, picked !== undefined && styles.inert]}>
        {picked === undefined ? (
          <FavoriteButton school={school} bare />
        ) : (
          <Glyph icon={picked ? CircleCheck : Circle} tone={picked ? 'accent' : 'outline'} />
        )}
      </View>
    </View>
  );
}

/** The score or, for a school that has none, the minutes. */
function LeadingFigure({ school: { score, scoreSource, commute } }: { school: SchoolSummary }): ReactNode {
  const word = useSchoolWord();
  const common = useCommonText();
  const sourceText = useScoreSourceText();
  if (!scoreSource && !commute) return null;
  const minutesCaption = commute?.estimated ? common('estimate') : word('commute');
  return (
    <Column align="flex-end">
      <Text variant="figure" maxFontSizeMultiplier={1.3}>
        {score ?? commute?.minutes}
        {score === null && (
          <Text variant="caption" tone="muted">
            {word('minutesUnit')}
          </Text>
        )}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
        {scoreSource ? sourceText(scoreSource) : minutesCaption}
      </Text>
    </Column>
  );
}

function CommuteFacts({ commute, withMinutes }: { commute: CommuteSummary | null; withMinutes: boolean }): ReactNode {
  const styles = useStyles();
  const t = useText();
  const word = useSchoolWord();
  const common = useCommonText();
  const transfersText = useTransfersText();
  if (!commute) {
    return (
      <View style={styles.facts}>
        <Fact quiet icon={TrainFront}>
          {word('noRoute', { count: LONGEST_COMMUTE })}
        </Fact>
      </View>
    );
  }
  const transfers = transfersText(commute.transfers);
  return (
    <View style={styles.facts}>
      {withMinutes && (
        <Fact quiet icon={TrainFront}>
          <Text variant="small" bold>
            {word('minutes', { count: commute.minutes })}
          </Text>
          {commute.estimated && ` ${common('estimate')}`}
        </Fact>
      )}
      <Fact quiet icon={commute.endsByBus ? BusFront : Repeat2}>
        {commute.endsByBus ? t('thenBus', { transfers }) : transfers}
      </Fact>
      <Fact quiet icon={DoorOpen}>
        {t('leaveAt', { time: commute.latestDeparture })}
      </Fact>
    </View>
  );
}

const useText = defineTexts({
  thenBus: { ja: '{{transfers}}＋バス', en: '{{transfers}} + bus' },
  leaveAt: { ja: '{{time}} に出発', en: 'Leave {{time}}' },
});

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    paddingTop: space.sm + space.xxs,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  picked: { borderColor: palette.accent },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, paddingRight: space.xl },
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
}));
