import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHardwareBack } from '@/core/hardware-back';
import { useCommonText } from '@/core/text/common';
import { gutter, size, space } from '@/tokens';
import { RoundButton } from '../buttons/RoundButton';
import { Text } from '../text/Text';
import { Column, Row } from './Stack';

interface Props {
  title?: string;
  subtitle?: string;
  /** Round buttons at the right. */
  actions?: ReactNode;
}

/** The head of a tab: a large title over a muted line. */
export function TabHeader({ title, subtitle, actions }: Props): ReactNode {
  return (
    <Column style={[styles.header, styles.tall]}>
      <Row style={styles.line}>
        <Text variant="display" role="heading" aria-level={1} maxFontSizeMultiplier={1.4} grow>
          {title}
        </Text>
        {actions}
      </Row>
      {subtitle ? (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

/** A page that was opened by a link has nothing behind it, so it leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const LONG_TITLE = 9;

/** The head of a page that was opened from another. */
export function BackHeader({ title, subtitle, actions, onBack }: Props & { onBack?: () => void }): ReactNode {
  const common = useCommonText();
  useHardwareBack(onBack);
  return (
    <Row style={styles.header}>
      <RoundButton icon={ChevronLeft} label={common('back')} onPress={onBack ?? goBack} />
      <Column grow style={styles.titles}>
        {title ? (
          <Text variant={actions && title.length > LONG_TITLE ? 'heading' : 'title'} role="heading" aria-level={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: gutter, paddingVertical: space.md },
  tall: { paddingTop: space.lg },
  line: { minHeight: size.target },
  titles: { paddingLeft: space.xs },
});
