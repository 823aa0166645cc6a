import { type SchoolEvent, isPast } from '@kayoeru/contract/event';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ActionButton, Row } from '@/components';
import { tick } from '@/core/haptics';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { useOpenLink } from '../browser/links';
import { useSwitchChange } from './hooks';

export function BookingActions({ event, now }: { event: SchoolEvent; now: Date }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const openLink = useOpenLink();
  const change = useSwitchChange(event);
  const { booked, saved } = event.pref;
  const isBookable = !isPast(event, now) && event.capacityStatus !== 'cancelled_event';
  const page = event.bookingUrl ?? event.sourceUrl;

  function toggleBooked(): void {
    tick();
    change({ booked: !booked });
    showToast({
      message: t(booked ? 'unmarked' : 'marked'),
      action: { label: common('undo'), onPress: () => change({ booked, saved }) },
    });
  }

  return (
    <Row align="stretch">
      {(isBookable || booked) && (
        <ActionButton
          kind="soft"
          flex={3}
          icon={booked ? Check : undefined}
          label={t(booked ? 'booked' : 'markBooked')}
          onPress={toggleBooked}
        />
      )}
      {page ? (
        <ActionButton
          flex={4}
          label={t(event.bookingUrl ? 'bookingPage' : 'sourcePage')}
          onPress={() => openLink(page)}
        />
      ) : null}
    </Row>
  );
}

const useText = defineTexts({
  markBooked: { ja: '予約した', en: 'I’ve booked' },
  booked: { ja: '予約済み', en: 'Booked' },
  marked: {
    ja: '保存しました。空席と予約開始の通知は止めます',
    en: 'Saved. Seat and booking alerts are now quiet.',
  },
  unmarked: { ja: '「予約済み」を外しました', en: 'No longer marked as booked' },
  bookingPage: { ja: '予約ページを開く', en: 'Booking page' },
  sourcePage: { ja: '学校の案内を開く', en: 'School’s page' },
});
