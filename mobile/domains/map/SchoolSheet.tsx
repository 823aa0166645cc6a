import type { Commute } from '@kayoeru/contract/commute';
import type { ScoreScale } from '@kayoeru/contract/exam';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, Glyph, Notice, Rise, RoundButton, Row, Text, Touchable } from '@/components';
import { useHardwareBack } from '@/core/hardware-back';
import type { Remote } from '@/core/network/api';
import { useFailureText } from '@/core/network/failure';
import { useCommonText } from '@/core/text/common';
import { themedStyles } from '@/core/theme/theme';
import { corner, gutter, shadow, size, space } from '@/tokens';
import { CommuteFacts } from '../commute/CommuteFacts';
import { RouteLegs } from '../commute/RouteLegs';
import { FavoriteButton } from '../favorite/FavoriteButton';
import { openSchool } from '../school/links';
import { SchoolTile } from '../school/SchoolTile';
import { useScaleName, useSchoolKind, useScoreSourceText } from '../school/vocabulary';
import type { ReachedSchool } from './scene';

interface Props {
  school: ReachedSchool;
  scale: ScoreScale;
  route: Remote<Commute | null>;
  onClose: () => void;
  onHeight: (height: number) => void;
}

/** The chosen school and the way there. The map stays in use above it. */
export function SchoolSheet({ school, scale, route, onClose, onHeight }: Props): ReactNode {
  const styles = useStyles();
  const common = useCommonText();
  useHardwareBack(onClose);
  return (
    <Rise
      role="region"
      aria-label={school.name}
      style={styles.sheet}
      onLayout={(event) => onHeight(event.nativeEvent.layout.height)}
    >
      <View style={styles.head}>
        <Row>
          <Touchable role="link" onPress={() => openSchool(school.id)} style={styles.link}>
            <SchoolTile school={school} />
            <Column grow>
              <Text bold>{school.name}</Text>
              <Standing school={school} scale={scale} />
            </Column>
            <View style={styles.onward}>
              <Glyph icon={ChevronRight} tone="accent" />
            </View>
          </Touchable>
          <RoundButton icon={X} label={common('close')} onPress={onClose} />
        </Row>
        <Row gap="none">
          <Column grow>
            <CommuteFacts commute={school.commute} withMinutes />
          </Column>
          <FavoriteButton school={school} bare />
        </Row>
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.legs}>
        <Legs route={route} count={school.commute.transfers + 2} />
      </ScrollView>
    </Rise>
  );
}

/** SAPIX 58 2/1 午前, or the kind of school where it has no score. */
function Standing({ school, scale }: Pick<Props, 'school' | 'scale'>): ReactNode {
  const scaleName = useScaleName();
  const sourceText = useScoreSourceText();
  const kindOf = useSchoolKind();
  return (
    <Text variant="caption" tone="muted">
      {school.scoreSource ? (
        <>
          {scaleName(scale)} <Text bold>{school.score}</Text> {sourceText(school.scoreSource)}
        </>
      ) : (
        kindOf(school)
      )}
    </Text>
  );
}

function Legs({ route, count }: Pick<Props, 'route'> & { count: number }): ReactNode {
  const styles = useStyles();
  const common = useCommonText();
  const describe = useFailureText();
  if (route.data !== undefined) return route.data && <RouteLegs commute={route.data} />;
  if (route.error && !route.isFetching) {
    return (
      <Notice
        message={describe(route.error)}
        action={{ label: common('retry'), onPress: () => void route.refetch() }}
      />
    );
  }
  return (
    <Column gap="xs" aria-busy>
      {Array.from({ length: count }, (_, leg) => (
        <View key={leg} style={styles.outline} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    maxHeight: '46%',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
  head: { paddingTop: gutter, paddingHorizontal: gutter },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: corner.tile },
  onward: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.tints.blue.ground,
  },
  legs: { paddingHorizontal: gutter, paddingBottom: space.xl },
  outline: { height: space.lg, marginVertical: space.xs + 1, borderRadius: corner.mark, backgroundColor: palette.fill },
}));
