import type { SchoolEvent } from '@kayoeru/contract/event';
import type { ReactNode } from 'react';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { briefName } from '../school/identity';
import { EventRow } from './EventRow';
import type { Status } from './statuses';
import { knownTime, spanText } from './vocabulary';

interface Props {
  event: SchoolEvent;
  now: Date;
  /** For a list that holds several schools' events. */
  namesSchool?: boolean;
  remarks?: readonly Status[];
}

/** An event in a list that spans many days. */
export function DatedRow({ event, now, namesSchool, remarks }: Props): ReactNode {
  const t = useText();
  const formats = useFormats();
  // The date is in the margin.
  const start = t('start', { weekday: formats.weekday(event.startsAt), time: knownTime(event.startsAt) ?? '' });
  return (
    <EventRow
      event={event}
      now={now}
      when={formats.shortDay(event.startsAt)}
      detail={formats.facts(namesSchool && briefName(event.school), spanText(event, formats, start.trim()))}
      remarks={remarks}
    />
  );
}

const useText = defineTexts({ start: { ja: '{{weekday}}曜 {{time}}', en: '{{weekday}} {{time}}' } });
