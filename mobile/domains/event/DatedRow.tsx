import type { SchoolEvent } from '@kayoeru/contract/event';
import type { ReactNode } from 'react';
import { useFormats } from '@/core/text/format';
import { briefName } from '../school/identity';
import { EventRow } from './EventRow';
import type { Status } from './statuses';
import { spanText } from './vocabulary';

interface Props {
  event: SchoolEvent;
  now: Date;
  /** For a list that holds several schools' events. */
  namesSchool?: boolean;
  remarks?: readonly Status[];
}

/** An event in a list that spans many days. */
export function DatedRow({ event, now, namesSchool, remarks }: Props): ReactNode {
  const formats = useFormats();
  const span = spanText(event, formats);
  return (
    <EventRow
      event={event}
      now={now}
      when={formats.shortDay(event.startsAt)}
      detail={namesSchool ? `${briefName(event.school)}\n${span}` : span}
      remarks={remarks}
    />
  );
}
