import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { NO_FIGURE, useFormats } from '@/core/text/format';
import { briefName } from '../school/identity';
import { EventRow } from './EventRow';
import type { DayEntry } from './entries';
import { useEntryKindName, useEventTypeName } from './vocabulary';

interface Props {
  entry: DayEntry;
  now: Date;
  /** Its list holds both kinds of entry, so a booking says that it is one. */
  mixed?: boolean;
}

/** One entry in a day's list. */
export function EntryRow({ entry: { kind, time, event }, now, mixed }: Props): ReactNode {
  const { facts, day } = useFormats();
  const typeName = useEventTypeName();
  const kindName = useEntryKindName();
  const isBooking = kind === 'booking';
  return (
    <EventRow
      event={event}
      now={now}
      when={time ?? NO_FIGURE}
      detail={facts(briefName(event.school), isBooking ? day(event.startsAt) : typeName(event.type))}
      hollow={isBooking}
      remarks={isBooking && mixed ? [{ label: kindName('booking'), tint: 'blue', icon: AlarmClock }] : []}
    />
  );
}
