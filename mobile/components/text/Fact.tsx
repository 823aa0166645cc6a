import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Stack';
import { Glyph, type Icon } from './Glyph';
import { Text } from './Text';

interface Props {
  icon: Icon;
  /** For the foot of a row in a list. */
  quiet?: boolean;
  children: ReactNode;
}

/** One fact behind a small icon. */
export function Fact({ icon, quiet, children }: Props): ReactNode {
  return (
    <Row gap={quiet ? 'xs' : 'sm'} style={styles.shrink}>
      <Glyph icon={icon} size={quiet ? 'xs' : 'sm'} tone="muted" />
      <Text variant={quiet ? 'caption' : 'body'} tone={quiet ? 'muted' : 'text'} style={styles.shrink}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
