import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFailureText } from '@/core/network/failure';
import { useSpoken } from '@/core/spoken';
import { useAppSelector } from '@/core/store/hooks';
import { selectIsOnline } from '@/core/store/runtime';
import { useCommonText } from '@/core/text/common';
import { usePalette } from '@/core/theme/theme';
import { type TintName, corner, space } from '@/tokens';
import { LinkButton } from '../buttons/LinkButton';
import type { Action } from '../buttons/Touchable';
import { Column, Row } from '../layout/Stack';
import { Glyph, type Icon } from '../text/Glyph';
import { Text } from '../text/Text';

interface Props {
  message: string;
  tint?: TintName;
  icon?: Icon;
  /** The remedy. */
  action?: Action;
}

/** Something to know, in the flow of the page. */
export function Notice({ message, tint = 'grey', icon = Info, action }: Props): ReactNode {
  const backgroundColor = usePalette().tints[tint].ground;
  useSpoken(tint === 'rose' ? message : undefined);
  return (
    <Row role={tint === 'rose' ? 'alert' : 'status'} align="flex-start" style={[styles.notice, { backgroundColor }]}>
      <View style={styles.icon}>
        <Glyph icon={icon} size="sm" tone={tint} />
      </View>
      <Column grow>
        <Text variant="small" tone={tint}>
          {message}
        </Text>
        {action && (
          <Row style={styles.action}>
            <LinkButton {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** Why a request failed, if one did. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactNode {
  const common = useCommonText();
  const describe = useFailureText();
  const retry = onRetry && { label: common('retry'), onPress: () => void onRetry() };
  return error ? <Notice tint="rose" icon={CircleAlert} message={describe(error)} action={retry} /> : null;
}

/** Says, while there is no connection, that the page comes from the device. */
export function OfflineNotice(): ReactNode {
  const common = useCommonText();
  return useAppSelector(selectIsOnline) ? null : <Notice icon={WifiOff} message={common('showingSaved')} />;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: corner.tile },
  icon: { paddingTop: space.xxs },
  action: { marginBottom: -space.md },
});
