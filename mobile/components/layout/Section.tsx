import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/tokens';
import { LinkButton } from '../buttons/LinkButton';
import type { Action } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { Column, Row } from './Stack';

interface Props {
  title: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column role="region" aria-label={title}>
      <Row style={styles.head}>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action && <LinkButton {...action} />}
      </Row>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

// The head is as tall as its link's target, and gives back the room that its text does not need.
const styles = StyleSheet.create({ head: { minHeight: size.target, marginTop: -space.sm } });
