import type { SchoolSummary } from '@kayoeru/contract/school';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Glyph, Row, Text, Touchable } from '@/components';
import { useCommonText } from '@/core/text/common';
import { themedStyles } from '@/core/theme/theme';
import { corner, size, space } from '@/tokens';
import { CommuteFacts } from '../commute/CommuteFacts';
import { FavoriteButton } from '../favorite/FavoriteButton';
import { LeadingFigure } from './LeadingFigure';
import { SchoolTile } from './SchoolTile';
import { useSchoolKind, useSchoolWord, useScoreSourceText } from './vocabulary';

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
          <ScoreOrMinutes school={school} />
        </Row>
        <View style={styles.besideCorner}>
          <CommuteFacts commute={school.commute} withMinutes={school.score !== null} />
        </View>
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

function ScoreOrMinutes({ school: { score, scoreSource, commute } }: { school: SchoolSummary }): ReactNode {
  const word = useSchoolWord();
  const common = useCommonText();
  const sourceText = useScoreSourceText();
  if (scoreSource) return <LeadingFigure value={String(score)} caption={sourceText(scoreSource)} />;
  if (!commute) return null;
  const caption = commute.estimated ? common('estimate') : word('commute');
  return <LeadingFigure value={String(commute.minutes)} unit={word('minutesUnit')} caption={caption} />;
}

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
  besideCorner: { paddingRight: space.xl },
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
