import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Action, LinkButton, Row, Text } from '@/components';
import { themedStyles } from '@/core/theme/theme';
import { corner, gutter, size, space } from '@/tokens';

const STEPS = [1, 2] as const;

interface Props {
  step: (typeof STEPS)[number];
  title: string;
  lead: string;
  action: Action;
}

export function StepHeader({ step, title, lead, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Row>
        <Row gap="xs">
          {STEPS.map((each) => (
            <View key={each} style={[styles.bar, each <= step && styles.reached]} />
          ))}
        </Row>
        <Text variant="caption" tone="muted" grow>
          {step} / {STEPS.length}
        </Text>
        <LinkButton tone="muted" {...action} />
      </Row>
      <Text variant="display" role="heading" aria-level={1}>
        {title}
      </Text>
      <Text variant="small" tone="muted">
        {lead}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom: space.lg },
  bar: { width: size.tile, height: space.xs, borderRadius: corner.pill, backgroundColor: palette.hairline },
  reached: { backgroundColor: palette.accent },
}));
