import { type Commute, type CommuteLeg, MINUTES_TO_STATION } from '@kayoeru/contract/commute';
import { type ClockTime, toMinutes } from '@kayoeru/contract/time';
import House from 'lucide-react-native/icons/house';
import School from 'lucide-react-native/icons/school';
import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Column, Glyph, type Icon, Row, Text } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { themedStyles } from '@/core/theme/theme';
import { corner, size, space } from '@/tokens';
import { useSchoolWord } from '../school/vocabulary';
import { LegTrack } from './LegTrack';
import { useLegWords } from './texts';

/** A morning from the front door to the school gate, with every place and clock time on the way. */
export function RouteTimeline({ commute }: { commute: Commute }): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const { legs, spareMinutes } = commute;
  return (
    <Column role="list" aria-label={t('route')}>
      <View role="listitem">
        <Stop time={commute.latestDeparture} icon={House} name={word('leaveHome')} />
        <Stretch mode="walk" color={null} name={t('toStation', { count: MINUTES_TO_STATION })} />
      </View>
      {legs.map((leg, index) => (
        <Step key={index} leg={leg} before={legs[index - 1]} />
      ))}
      <View role="listitem">
        <Stop
          time={commute.arrival}
          icon={School}
          name={t('arrive')}
          note={t(spareMinutes > 0 ? 'spare' : 'noSpare', { count: spareMinutes })}
        />
      </View>
    </Column>
  );
}

function Step({ leg, before }: { leg: CommuteLeg; before: CommuteLeg | undefined }): ReactNode {
  const t = useText();
  const { nameOf, durationOf } = useLegWords();
  const count = before && !leg.staysAboard ? toMinutes(leg.departure) - toMinutes(before.arrival) : 0;
  const pause = count > 0 && {
    reached: before?.arrival,
    note: t(before?.mode === 'walk' ? 'wait' : 'change', { count }),
  };
  return (
    <View role="listitem">
      <Stop time={leg.departure} name={leg.from} {...pause} />
      <Stretch mode={leg.mode} color={leg.color} name={nameOf(leg)} duration={durationOf(leg)} />
    </View>
  );
}

interface StopProps {
  time: ClockTime;
  /** When one gets there, if that is before `time`. */
  reached?: ClockTime;
  icon?: Icon;
  name: string;
  note?: string;
}

function Stop({ time, reached, icon, name, note }: StopProps): ReactNode {
  const styles = useStyles();
  const clock = (
    <>
      {reached && (
        <Text variant="small" tone="muted">
          {reached}
        </Text>
      )}
      <Text variant="small" bold>
        {time}
      </Text>
    </>
  );
  const mark = (
    <View style={icon ? styles.end : styles.ring}>{icon && <Glyph icon={icon} size="xs" tone="page" />}</View>
  );
  return (
    <Line clock={clock} mark={mark} note={note}>
      <Text bold grow>
        {name}
      </Text>
    </Line>
  );
}

interface StretchProps extends Pick<CommuteLeg, 'mode' | 'color'> {
  name: string;
  duration?: string;
}

function Stretch({ mode, color, name, duration }: StretchProps): ReactNode {
  const styles = useStyles();
  return (
    <Line mark={<LegTrack mode={mode} color={color} />} note={duration}>
      <Text variant="small" tone={mode === 'walk' ? 'muted' : 'text'} grow style={styles.stretch}>
        {name}
      </Text>
    </Line>
  );
}

interface LineProps {
  clock?: ReactNode;
  mark: ReactNode;
  note?: string;
  children: ReactNode;
}

function Line({ clock, mark, note, children }: LineProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Row>
      <View style={{ width: size.tile * fontScale }}>{clock}</View>
      <Row justify="center" style={styles.rail}>
        {mark}
      </Row>
      {children}
      {note && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Row>
  );
}

const useText = defineTexts({
  route: { ja: '通学経路', en: 'Route' },
  toStation: { ja: '駅まで{{count}}分を見込んでいます', en: 'Allows {{count}} minutes to the station' },
  change: { ja: '乗換 {{count}}分', en: '{{count}} min to change' },
  wait: { ja: '待ち {{count}}分', en: '{{count}} min wait' },
  arrive: { ja: '学校に到着', en: 'At the gate' },
  spare: { ja: '始業の{{count}}分前', en: '{{count}} min to spare' },
  noSpare: { ja: '始業ちょうど', en: 'Just in time' },
});

const useStyles = themedStyles((palette) => ({
  rail: { width: space.xl, alignSelf: 'stretch' },
  ring: { width: space.md, height: space.md, borderWidth: 2, borderRadius: corner.pill, borderColor: palette.text },
  end: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.text,
  },
  stretch: { paddingVertical: space.sm },
}));
