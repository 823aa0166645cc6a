import { type Day, dayOf } from '@kayoeru/contract/time';
import { groupBy } from 'es-toolkit/array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { Column, LinkButton, NothingYet, RoundButton, Row, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { EntryRow } from '../event/EntryRow';
import type { DayEntry } from '../event/entries';
import { DayHeading } from './DayHeading';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { firstOfMonth } from './days';

/** A month of dots, over the list of the day that is chosen. */
export function MonthView({ entries, now }: { entries: readonly DayEntry[]; now: Date }): ReactNode {
  const t = useText();
  const formats = useFormats();
  const today = dayOf(now);
  // Null follows today, also past midnight.
  const [picked, pick] = useState<Day | null>(null);
  const chosen = picked ?? today;
  const byDay = groupBy(entries, ({ day }) => day);
  const following = entries.find(({ day }) => day > chosen)?.day;

  function turn(months: number): void {
    const first = firstOfMonth(chosen, months);
    const firstBusy = entries.find(({ day }) => day.startsWith(first.slice(0, 7)))?.day;
    pick(first === firstOfMonth(today) ? null : (firstBusy ?? first));
  }

  return (
    <Column gap="sm">
      <Column>
        <Row gap="none">
          <Text variant="title" role="heading" aria-level={2} aria-live="polite" grow>
            {formats.month(chosen)}
          </Text>
          {chosen !== today && <LinkButton label={t('today')} onPress={() => pick(null)} />}
          <RoundButton bare icon={ChevronLeft} label={t('previous')} onPress={() => turn(-1)} />
          <RoundButton bare icon={ChevronRight} label={t('next')} onPress={() => turn(1)} />
        </Row>
        <MonthGrid byDay={byDay} today={today} chosen={chosen} onChoose={pick} onTurn={turn} />
      </Column>
      <Column role="region" aria-label={formats.day(chosen)} gap="sm">
        <DayHeading day={chosen} today={today} />
        {byDay[chosen]?.map((entry) => <EntryRow key={entry.key} mixed entry={entry} now={now} />) ?? (
          <Column>
            <NothingYet message={t('none')} />
            {following ? (
              <LinkButton label={t('following', { day: formats.day(following) })} onPress={() => pick(following)} />
            ) : null}
          </Column>
        )}
      </Column>
      <Legend />
    </Column>
  );
}

const useText = defineTexts({
  today: { ja: '今日', en: 'Today' },
  previous: { ja: '前の月', en: 'Previous month' },
  next: { ja: '次の月', en: 'Next month' },
  none: { ja: 'この日の予定はありません', en: 'Nothing on this day.' },
  following: { ja: '次の予定は {{day}}', en: 'Go to {{day}}' },
});
