import { setStringAsync } from 'expo-clipboard';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { Linking, Platform, Share } from 'react-native';
import {
  ActionButton,
  Card,
  Column,
  FailureNotice,
  ListRow,
  Loaded,
  Notice,
  RowGroup,
  Sheet,
  Text,
} from '@/components';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { eventApi } from './repository';

/** The way to the private link by which a calendar app follows the saved events. */
export function Subscription(): ReactNode {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RowGroup quiet>
        <ListRow icon={CalendarSync} title={t('title')} detail={t('detail')} onPress={() => setOpen(true)} />
      </RowGroup>
      {isOpen && <SubscriptionSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function SubscriptionSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText();
  const remote = eventApi.useSubscriptionQuery();
  const [change, { isLoading, error }] = eventApi.useChangeSubscriptionMutation();
  const busy = isLoading || remote.isFetching;
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Column gap="lg">
        <Text variant="small" tone="muted">
          {t('about')}
        </Text>
        <Loaded remote={remote} rows={1}>
          {({ url }) =>
            url ? (
              <LiveLink url={url} busy={busy} onRevoke={() => void change('revoke')} />
            ) : (
              <ActionButton label={t('create')} busy={busy} onPress={() => void change('create')} />
            )
          }
        </Loaded>
        <FailureNotice error={error} />
      </Column>
    </Sheet>
  );
}

function LiveLink({ url, busy, onRevoke }: { url: string; busy: boolean; onRevoke: () => void }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const [isCopied, setCopied] = useState(false);
  const [isAsking, setAsking] = useState(false);
  if (isAsking) {
    return (
      <Column gap="sm">
        <Notice tint="amber" message={t('revokeWarning')} />
        <ActionButton kind="danger" label={t('revoke')} busy={busy} onPress={onRevoke} />
        <ActionButton kind="plain" label={common('cancel')} onPress={() => setAsking(false)} />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <Card quiet padding="md">
        <Text variant="caption" selectable>
          {url}
        </Text>
      </Card>
      <RowGroup>
        {/* Only Apple's calendar is sure to answer a webcal address. */}
        {Platform.OS === 'ios' && (
          <ListRow
            icon={CalendarPlus}
            title={t('add')}
            onPress={() => void Linking.openURL(url.replace(/^https?/, 'webcal'))}
          />
        )}
        <ListRow
          icon={isCopied ? Check : Copy}
          tint={isCopied ? 'green' : 'blue'}
          title={t(isCopied ? 'copied' : 'copy')}
          onPress={() => void setStringAsync(url).then(setCopied)}
        />
        {Platform.OS !== 'web' && (
          <ListRow icon={Share2} title={t('share')} onPress={() => void Share.share({ message: url })} />
        )}
        <ListRow icon={Link2Off} tint="rose" tone="danger" title={t('revoke')} onPress={() => setAsking(true)} />
      </RowGroup>
      <Text variant="caption" tone="muted">
        {t('howTo')}
      </Text>
    </Column>
  );
}

const useText = defineTexts({
  title: { ja: 'カレンダーアプリと連携', en: 'Subscribe in your calendar' },
  detail: { ja: '家族とも予定を共有できます', en: 'The other parent can, too' },
  about: {
    ja: '保存したイベントが、いつものカレンダーアプリに表示され、日時の変更も反映されます。リンクを知っている人は誰でも予定を見られるので、家族だけに伝えてください。',
    en: 'Your saved events appear in your usual calendar app, and follow any changes. Anyone with the link can see them, so keep it in the family.',
  },
  create: { ja: 'リンクを作成', en: 'Create a private link' },
  add: { ja: 'この端末のカレンダーに追加', en: 'Add to this phone’s calendar' },
  copy: { ja: 'リンクをコピー', en: 'Copy the link' },
  copied: { ja: 'コピーしました', en: 'Copied' },
  share: { ja: '家族に送る', en: 'Send to family' },
  revoke: { ja: 'リンクを無効にする', en: 'Revoke the link' },
  revokeWarning: {
    ja: 'このリンクを登録したカレンダーは、家族のものも含めて更新されなくなります。新しいリンクはいつでも作れます。',
    en: 'Every calendar that uses this link will stop updating, your family’s too. You can make a new link at any time.',
  },
  howTo: {
    ja: 'Google カレンダーでは「他のカレンダー」の「URL で追加」に貼り付けてください。',
    en: 'In Google Calendar, paste it under Other calendars, From URL.',
  },
});
