import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { NO_FIGURE, useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { EventRow } from './EventRow';
import type { DayEntry } from './entries';
import type { Status } from './statuses';
import { useEntryKindName, useEventTypeName } from './vocabulary';

interface Props {
  entry: DayEntry;
  now: Date;
  /** Its list holds both kinds of entry, so a booking says that it is one. */
  mixed?: boolean;
}

/** One entry in a day's list. */
export function EntryRow({ entry: { kind, time, event }, now, mixed }: Props): ReactNode {
  const t = useText();
  const { day } = useFormats();
  const typeName = useEventTypeName();
  const kindName = useEntryKindName();
  const isBooking = kind === 'booking';
  const remarks: Status[] = [];
  if (isBooking && mixed) remarks.push({ label: kindName('booking'), tint: 'blue', icon: AlarmClock });
  if (event.pref.saved && !event.pref.booked) remarks.push({ label: t('saved'), icon: Bookmark });
  return (
    <EventRow
      event={event}
      now={now}
      when={time ?? NO_FIGURE}
      namesSchool
      detail={isBooking ? t('heldOn', { day: day(event.startsAt) }) : typeName(event.type)}
      hollow={isBooking}
      remarks={remarks}
    />
  );
}

const useText = defineTexts({
  saved: { ja: '保存済み', en: 'Saved' },
  heldOn: { ja: '{{day}}開催', en: 'for {{day}}' },
});
