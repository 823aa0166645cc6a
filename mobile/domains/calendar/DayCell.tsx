import type { Day } from '@kayoeru/contract/time';
import { partition } from 'es-toolkit/array';
import { type ReactNode, createContext, use } from 'react';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { Dot, Row, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { themedStyles } from '@/core/theme/theme';
import { corner, size, space } from '@/tokens';
import type { DayEntry } from '../event/entries';
import { TYPE_TINTS } from '../event/vocabulary';
import { toneOfDay } from './days';
import { holidayOn } from './holidays';

export interface Grid {
  byDay: Partial<Record<Day, DayEntry[]>>;
  /** In JST. The library's own "today" is the phone's. */
  today: Day;
  chosen: Day;
  onChoose: (day: Day) => void;
}

export const GridContext = createContext<Grid | null>(null);

const MOST_DOTS = 3;

export function DayCell({ date }: { date?: DateData }): ReactNode {
  const t = useText();
  const styles = useStyles();
  const formats = useFormats();
  const language = useLanguage();
  const grid = use(GridContext);
  if (!grid || !date) return null;

  const day = date.dateString;
  const isChosen = day === grid.chosen;
  const isToday = day === grid.today;
  const [held, bookings] = partition(grid.byDay[day] ?? [], ({ kind }) => kind === 'held');
  // However busy the day, each kind that it has keeps a dot.
  const dots = [...held.slice(0, MOST_DOTS - Math.min(bookings.length, 1)), ...bookings].slice(0, MOST_DOTS);
  const label = formats.facts(
    formats.day(day),
    isToday && t('today'),
    holidayOn(day)?.[language],
    held.length > 0 && t('held', { count: held.length }),
    bookings.length > 0 && t('bookings', { count: bookings.length }),
    isChosen && t('chosen'),
  );
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => grid.onChoose(day)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View style={[styles.disc, isToday && styles.today, isChosen && styles.chosen]}>
        <Text bold={isChosen || isToday} tone={isChosen ? 'onSolid' : toneOfDay(day)} maxFontSizeMultiplier={1.3}>
          {date.day}
        </Text>
      </View>
      <Row gap="xxs" style={styles.dots}>
        {dots.map(({ key, kind, event }) => (
          <Dot key={key} tint={TYPE_TINTS[event.type]} hollow={kind === 'booking'} />
        ))}
      </Row>
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.xxs,
    paddingBottom: space.sm,
    borderRadius: corner.tile,
  },
  pressed: { backgroundColor: palette.pressed },
  disc: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    overflow: 'hidden',
  },
  today: { backgroundColor: palette.tints.blue.ground, borderWidth: 1, borderColor: palette.accent },
  chosen: { backgroundColor: palette.solid, borderColor: palette.solid },
  dots: { height: size.dot },
}));

const useText = defineTexts({
  today: { ja: '今日', en: 'today' },
  chosen: { ja: '選択中', en: 'selected' },
  held: { ja: 'イベント{{count}}件', en: '{{count}} events', enOne: '1 event' },
  bookings: { ja: '予約開始{{count}}件', en: '{{count}} bookings open', enOne: '1 booking opens' },
});
