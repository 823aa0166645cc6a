import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card, Column, type Icon, ListRow, type OneOf, Section, Text, Touchable } from '@/components';
import { tick } from '@/core/haptics';
import { defineTexts } from '@/core/text/texts';
import { themedStyles } from '@/core/theme/theme';
import { corner, size, space } from '@/tokens';

export type ChartView = 'chart' | 'table';

interface Props<Value> {
  title: string;
  /** What the chart can show, along the top of its card. */
  choice: OneOf<Value>;
  children: (view: ChartView) => ReactNode;
}

/** A titled card that shows its figures as a chart or as a table. */
export function ChartSection<Value>({ title, choice, children }: Props<Value>): ReactNode {
  const styles = useStyles();
  const t = useText();
  const [view, setView] = useState<ChartView>('chart');
  const otherView = view === 'chart' ? 'table' : 'chart';
  return (
    <Section title={title} action={{ label: t(otherView), onPress: () => setView(otherView) }}>
      <Card padding="none">
        <ChoiceStrip {...choice} />
        <Column gap="md" style={styles.body}>
          {children(view)}
        </Column>
      </Card>
    </Section>
  );
}

function ChoiceStrip<Value>({ label, options, value, onChange }: OneOf<Value>): ReactNode {
  const styles = useStyles();
  function choose(chosen: Value): void {
    tick();
    onChange(chosen);
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => choose(option.value)}
            style={[styles.option, options.length === 1 && styles.lone]}
          >
            <Text variant="small" bold={isChosen} tone={isChosen ? 'accent' : 'muted'} align="center">
              {option.label}
            </Text>
            {isChosen && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

/** Stands in for a chart that has no figures. */
export function EmptyChartSection({
  title,
  icon,
  message,
  children,
}: {
  title: string;
  icon: Icon;
  message: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Section title={title}>
      <Card quiet padding="xs">
        <ListRow icon={icon} tint="grey" tone="muted" title={message} />
      </Card>
      {children}
    </Section>
  );
}

const useText = defineTexts({
  table: { ja: '表で見る', en: 'Show table' },
  chart: { ja: 'グラフで見る', en: 'Show chart' },
});

const useStyles = themedStyles((palette) => ({
  body: { padding: space.md },
  strip: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: palette.hairline },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: space.xxs,
  },
  lone: { flexGrow: 0, paddingHorizontal: space.md },
  underline: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: 0,
    height: space.xxs,
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
}));
