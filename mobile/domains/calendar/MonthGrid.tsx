import { type Day, shiftDay } from '@kayoeru/contract/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Row, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { space } from '@/tokens';
import { DayCell, type Grid, GridContext } from './DayCell';
import { firstOfMonth, toneOfWeekday } from './days';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: space.none };
const A_SUNDAY: Day = '2023-01-01';
const WEEK = Array.from({ length: 7 }, (_, days) => shiftDay(A_SUNDAY, days));

/** The month of the chosen day. A swipe turns it. */
export function MonthGrid({ onTurn, ...grid }: Grid & { onTurn: (months: number) => void }): ReactNode {
  const month = firstOfMonth(grid.chosen);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.xl, space.xl])
    .failOffsetY([-space.lg, space.lg])
    .onEnd(({ translationX }) => onTurn(translationX < 0 ? 1 : -1));
  return (
    <GridContext value={grid}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.wide}>
          {/* Left to change month by itself, the library announces the new one in English. */}
          <Calendar
            key={month}
            current={month}
            hideExtraDays
            theme={THEME}
            customHeader={Weekdays}
            dayComponent={DayCell}
          />
        </View>
      </GestureDetector>
    </GridContext>
  );
}

function Weekdays(): ReactNode {
  const { weekday } = useFormats();
  return (
    <Row aria-hidden gap="none" style={styles.weekdays}>
      {WEEK.map((day, sinceSunday) => (
        <Text
          key={day}
          variant="caption"
          tone={toneOfWeekday(sinceSunday, 'muted')}
          align="center"
          grow
          maxFontSizeMultiplier={1.3}
        >
          {weekday(day)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Seven targets of 44 points need the page's margins on a small phone.
  wide: { marginHorizontal: -space.lg },
  weekdays: { paddingVertical: space.xs },
});
