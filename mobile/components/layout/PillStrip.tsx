import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { gutter } from '@/tokens';
import { Pill } from '../buttons/Pill';
import type { OneOf } from '../forms/option';
import { Row } from './Stack';

/** One line of pills that scrolls sideways. It runs from edge to edge, so it goes outside a page's margins. */
export function PillStrip(props: ViewProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Row style={styles.pills} {...props} />
    </ScrollView>
  );
}

/** All in sight at once. They share the width, and wrap only with large text. */
export function PillTabs<Value>({ label, options, value, onChange }: OneOf<Value>): ReactNode {
  return (
    <Row role="tablist" aria-label={label} wrap gap="xs" style={styles.pills}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="tab"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  pills: { paddingHorizontal: gutter },
});
