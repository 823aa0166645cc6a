import type { ComponentProps, ReactNode } from 'react';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { EventRow } from './EventRow';
import { knownTime, spanText } from './vocabulary';

/** An event in a list that spans many days. */
export function DatedRow({ event, ...row }: Omit<ComponentProps<typeof EventRow>, 'when' | 'detail'>): ReactNode {
  const t = useText();
  const formats = useFormats();
  // The date is in the margin.
  const start = t('start', { weekday: formats.weekday(event.startsAt), time: knownTime(event.startsAt) ?? '' });
  return (
    <EventRow
      {...row}
      event={event}
      when={formats.shortDay(event.startsAt)}
      detail={spanText(event, formats, start.trim())}
    />
  );
}

const useText = defineTexts({ start: { ja: '{{weekday}}曜 {{time}}', en: '{{weekday}} {{time}}' } });
