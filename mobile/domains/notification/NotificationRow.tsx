import type { StoredNotification } from '@kayoeru/contract/notification';
import { timeOf } from '@kayoeru/contract/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Column, Row, Text, Tile, Touchable } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { space } from '@/tokens';
import { useOpenAlert } from './hooks';
import { KIND_LOOKS } from './kind-looks';

interface Props {
  notification: StoredNotification;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: Props): ReactNode {
  const t = useText();
  const openAlert = useOpenAlert();
  const { icon, tint } = KIND_LOOKS[notification.kind];
  return (
    <Touchable role="link" onPress={() => openAlert(notification)} style={styles.row}>
      <Tile face={icon} tint={tint} />
      <Column grow gap="xxs">
        <Text bold={isNew}>{notification.title}</Text>
        <Text variant="small" tone="muted">
          {notification.body}
        </Text>
        <Row>
          <Text variant="caption" tone="muted">
            {timeOf(notification.createdAt)}
          </Text>
          {isNew && <Badge tint="blue" label={t('new')} />}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.md, padding: space.md } });

const useText = defineTexts({ new: { ja: '新着', en: 'New' } });
