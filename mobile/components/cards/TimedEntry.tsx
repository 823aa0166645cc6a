import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/core/theme/theme';
import { type TintName, corner, size, space } from '@/tokens';
import { Column, Row } from '../layout/Stack';
import { Text } from '../text/Text';

interface Props {
  when: string;
  tint: TintName;
  /** A ring in place of the dot. */
  hollow?: boolean;
  /** Usually a card. */
  children: ReactNode;
}

/** One entry of a timeline: its time, a dot, and what happens then. */
export function TimedEntry({ when, tint, hollow, children }: Props): ReactNode {
  const { ink } = usePalette().tints[tint];
  return (
    <Row align="flex-start">
      <Row gap="xs" justify="space-between" style={styles.margin}>
        <Text variant="small" bold>
          {when}
        </Text>
        <View style={[styles.dot, { borderColor: ink }, !hollow && { backgroundColor: ink }]} />
      </Row>
      <Column grow>{children}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  margin: { minWidth: 58, paddingTop: space.lg },
  dot: { width: size.dot, height: size.dot, borderWidth: 1.5, borderRadius: corner.pill },
});
