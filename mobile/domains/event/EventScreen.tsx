import type { SchoolEvent } from '@kayoeru/contract/event';
import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { BackHeader, Column, Loaded, OfflineNotice, RoundButton, Screen } from '@/components';
import { tick } from '@/core/haptics';
import { useNow } from '@/core/now';
import { defineTexts } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { FictionNotice } from '../school/FictionNotice';
import { AlertSwitches } from './AlertSwitches';
import { BookingActions } from './BookingActions';
import { ChangeHistory } from './ChangeHistory';
import { EventFacts } from './EventFacts';
import { useEvent, useSwitchChange } from './hooks';

export function EventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const remote = useEvent(id);
  const now = useNow();
  return (
    <Screen
      header={<BackHeader actions={remote.data && <SaveButton event={remote.data} />} />}
      footer={remote.data && <BookingActions event={remote.data} now={now} />}
      onRefresh={remote.refetch}
    >
      <Loaded remote={remote}>
        {(event) => (
          <>
            <Column gap="lg">
              <OfflineNotice />
              <EventFacts event={event} now={now} />
              <AlertSwitches event={event} now={now} />
            </Column>
            <ChangeHistory changes={event.changes} />
            <FictionNotice schools={[event.school]} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function SaveButton({ event }: { event: SchoolEvent }): ReactNode {
  const t = useText();
  const change = useSwitchChange(event);
  const { saved } = event.pref;

  function toggle(): void {
    tick();
    change({ saved: !saved });
    const action = { label: t('seeList'), onPress: () => router.navigate('/saved-events') };
    showToast(saved ? null : { message: t('saved'), action });
  }

  return (
    <RoundButton
      icon={Bookmark}
      label={t('save')}
      checked={saved}
      filled={saved}
      tone={saved ? 'accent' : 'text'}
      onPress={toggle}
    />
  );
}

const useText = defineTexts({
  save: { ja: 'イベントを保存', en: 'Save event' },
  saved: { ja: 'イベントを保存しました', en: 'The event is saved' },
  seeList: { ja: '一覧を見る', en: 'See the list' },
});
