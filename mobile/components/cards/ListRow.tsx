import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type TintName, type Tone, size, space } from '@/tokens';
import { Touchable } from '../buttons/Touchable';
import { Column } from '../layout/Stack';
import { Glyph, type Icon } from '../text/Glyph';
import { Text } from '../text/Text';
import { Tile } from './Tile';

export interface ListRowContent {
  title: string;
  detail?: string;
  icon?: Icon;
  tint?: TintName;
  /** In place of the icon. */
  leading?: ReactNode;
  bold?: boolean;
  tone?: Tone;
  disabled?: boolean;
}

interface Props extends ListRowContent {
  /** The current value of a setting or a fact. */
  value?: string;
  /** In place of the chevron. Nothing in it may be tappable. */
  trailing?: ReactNode;
  role?: 'button' | 'link' | 'switch' | 'radio' | 'checkbox';
  checked?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  tint,
  leading,
  bold,
  tone,
  disabled,
  value,
  trailing,
  role,
  checked,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <Tile face={icon} tint={tint} scale="small" />)}
      <Column grow>
        <Text bold={bold} tone={disabled ? 'muted' : tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Glyph icon={ChevronRight} tone="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable role={role} aria-checked={checked} disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.button, padding: space.md },
  value: { maxWidth: '55%' },
});
