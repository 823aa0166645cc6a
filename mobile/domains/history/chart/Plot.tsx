import { type ReactNode, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Row, Text } from '@/components';
import { themedStyles } from '@/core/theme/theme';
import { corner, space } from '@/tokens';
import { chartSize } from '@/tokens/chart';
import { stretchesWhere } from '../series';
import { useHistoryText } from '../texts';

interface Props {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  years: readonly number[];
  chosenYear?: number | null;
  /** For each year, whether nothing is drawn in it. */
  missing: readonly boolean[];
  height: number;
  /** Room for labels around the drawing. */
  margin: { top: number; bottom: number; left: number };
  children: (columnWidth: number) => ReactNode;
}

const NARROWEST_ONE_LINE_GAP = 64;

/** What every chart shares: a column for each year, the years beneath, and a label on each gap. */
export function Plot({ summary, years, chosenYear, missing, height, margin, children }: Props): ReactNode {
  const styles = useStyles();
  const t = useHistoryText();
  const [width, setWidth] = useState(0);
  const column = (width - margin.left) / years.length;
  const gaps = stretchesWhere(missing).map(({ first, last }) => ({
    top: (height - chartSize.gapLabel) / 2,
    left: margin.left + first * column + space.xxs,
    width: (last - first + 1) * column - 2 * space.xxs,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={styles.plot}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {chosenYear ? (
        <View style={[styles.chosen, { left: margin.left + years.indexOf(chosenYear) * column, width: column }]} />
      ) : null}
      <View aria-hidden style={{ height, marginTop: margin.top, marginBottom: margin.bottom }}>
        {column > 0 && (
          <>
            {children(column)}
            {gaps.map((gap) => (
              <View key={gap.left} testID="gap" style={[styles.gap, gap]}>
                <Text variant="micro" tone="muted" align="center" allowFontScaling={false}>
                  {t(gap.width < NARROWEST_ONE_LINE_GAP ? 'noDataStacked' : 'noData')}
                </Text>
              </View>
            ))}
          </>
        )}
      </View>
      <Row aria-hidden gap="none" style={{ marginLeft: margin.left }}>
        {years.map((year) => (
          <Text
            key={year}
            testID="year"
            variant="caption"
            bold={year === chosenYear}
            tone={year === chosenYear ? 'accent' : 'muted'}
            align="center"
            allowFontScaling={false}
            grow
          >
            {year}
          </Text>
        ))}
      </Row>
    </View>
  );
}

/** The room that the library is given above its highest rule, so that it clips no line. */
export const HEADROOM = space.sm;

/** Lays a chart of the library exactly over the plot. */
export const chartLayer: ViewStyle = { position: 'absolute', top: -HEADROOM, left: 0, right: 0 };

const useStyles = themedStyles((palette) => ({
  // The library's own box runs on below the axis, where it would take taps from what follows.
  plot: { paddingBottom: space.xs, overflow: 'hidden' },
  chosen: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: corner.small,
    backgroundColor: palette.tints.blue.ground,
  },
  gap: {
    position: 'absolute',
    height: chartSize.gapLabel,
    justifyContent: 'center',
    borderRadius: corner.small,
    backgroundColor: palette.surface,
  },
}));
