import type { ExamSession } from '@kayoeru/contract/exam';
import type { SchoolDetail } from '@kayoeru/contract/school';
import { uniq } from 'es-toolkit/array';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Badge, RowGroup, Section, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useProfile } from '../profile/hooks';
import { briefName } from '../school/identity';
import { useGenderName, useSchoolWord, useSlotName } from '../school/vocabulary';
import { type Cell, FactRow } from './FactRow';
import { type HalfDay, halfDaysOf } from './half-days';

/** The schools' sittings on one timetable, which shows at a glance what can be combined. */
export function SittingTable({ schools }: { schools: readonly SchoolDetail[] }): ReactNode {
  const t = useText();
  const { facts } = useFormats();
  const halfDays = halfDaysOf(schools, useProfile().childSex);
  const unlisted = schools.filter((_, column) => !halfDays.some(({ sittings }) => sittings[column]?.length));
  return (
    <Section title={t('title')}>
      {halfDays.length > 0 && (
        <RowGroup role="table" aria-label={t('title')}>
          {halfDays.map((halfDay) => (
            <HalfDayRow key={`${halfDay.date} ${halfDay.slot}`} {...halfDay} />
          ))}
        </RowGroup>
      )}
      {unlisted.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('unlisted', { schools: facts(...unlisted.map(briefName)) })}
        </Text>
      )}
    </Section>
  );
}

function HalfDayRow({ date, slot, sittings, clash }: HalfDay): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const slotName = useSlotName();
  const sexName = useGenderName();
  const { day } = useFormats();
  const { scoreScale, childSex } = useProfile();

  function cellOf(own: readonly ExamSession[]): Cell {
    const rated = own.filter(({ scores }) => scores[scoreScale] !== undefined);
    return {
      value: uniq(own.map(({ label }) => label)).join('\n'),
      note: rated
        .map(({ sex, scores }) => `${sex && !childSex ? sexName(sex) : word('score')} ${scores[scoreScale]}`)
        .join('\n'),
      tint: own.length === 0 ? undefined : TINTS[clash ?? 'free'],
    };
  }

  return (
    <FactRow
      words
      title={slot ? `${day(date)} ${slotName(slot)}` : day(date)}
      badge={clash && <Badge label={t(clash)} tint={TINTS[clash]} icon={TriangleAlert} />}
      cells={sittings.map(cellOf)}
    />
  );
}

const TINTS = { certain: 'amber', maybe: 'grey', free: 'grey' } as const;

const useText = defineTexts({
  title: { ja: '入試日程', en: 'Sittings' },
  certain: { ja: '重なります', en: 'Clash' },
  maybe: { ja: '重なる可能性あり', en: 'May clash' },
  unlisted: { ja: '{{schools}}の入試日程は登録されていません。', en: 'No sittings are listed for {{schools}}.' },
});
