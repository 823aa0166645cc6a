import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type TintName, space } from '@/tokens';
import { ActionButton } from '../buttons/ActionButton';
import type { Action } from '../buttons/Touchable';
import { Tile } from '../cards/Tile';
import { Column } from '../layout/Stack';
import type { Icon } from '../text/Glyph';
import { Text } from '../text/Text';

interface Props {
  icon: Icon;
  tint?: TintName;
  title: string;
  message?: string;
  action?: Action;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Prompt({ icon, tint, title, message, action }: Props): ReactNode {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.prompt}>
      <Tile face={icon} tint={tint} scale="large" />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <ActionButton {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({ prompt: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xxl } });
