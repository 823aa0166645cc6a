import type { ExamSlot, ExamSubject } from '@kayoeru/contract/exam';
import type { Prefecture } from '@kayoeru/contract/geography';
import type { Day } from '@kayoeru/contract/time';
import type { examSessions } from '@kayoeru/server/domains/school/model';
import type { Random } from 'random-js';
import { chanceFor } from './chance';
import { type SampleSchool, ratedSexes, scoreOf } from './sample-school';

interface Sitting {
  /** Month and day. */
  on: string;
  slot: ExamSlot;
  label: string;
  subjects: ExamSubject[];
}

const CAPITAL = ['02-01 am', '02-01 pm', '02-02 am', '02-02 pm', '02-03 am', '02-04 am', '02-05 am', '02-06 am'];

/** The half-days on which each prefecture's private schools examine, earliest first. */
const PRIVATE_HALF_DAYS: Record<Prefecture, string[]> = {
  tokyo: CAPITAL,
  kanagawa: CAPITAL,
  chiba: ['01-20 am', '01-21 am', '01-22 am', '01-22 pm', '01-24 am', '01-26 am', '02-03 am'],
  saitama: ['01-10 am', '01-10 pm', '01-11 am', '01-12 am', '01-14 am', '01-17 am', '02-04 am'],
  ibaraki: ['12-05 am', '12-12 am', '01-06 am', '01-08 am', '01-16 am', '01-24 am'],
  tochigi: ['11-21 am', '11-28 am', '12-06 am', '12-13 am', '01-05 am', '01-23 am'],
};
const STATE_SCHOOL_DAYS: Record<Prefecture, string> = {
  tokyo: '02-03',
  kanagawa: '02-03',
  chiba: '01-24',
  saitama: '01-16',
  ibaraki: '01-09',
  tochigi: '01-09',
};
const RETURNEE_DAYS = ['11-23', '12-06', '12-19', '01-06'];

function privateSittings({ level, station }: SampleSchool, chance: Random): Sitting[] {
  const halfDays = PRIVATE_HALF_DAYS[station.prefecture];
  // The hardest schools fill their places at one go. The rest offer several tries.
  const count = level >= 66 ? chance.integer(1, 2) : chance.integer(level >= 52 ? 2 : 4, level >= 52 ? 4 : 5);
  const skipped = chance.bool(0.8) ? 0 : chance.integer(1, 2);
  const later = new Set(chance.shuffle(halfDays.slice(skipped + 1)).slice(0, count - 1));
  return halfDays
    .filter((halfDay, index) => index === skipped || later.has(halfDay))
    .map((halfDay, index) => {
      const [on, slot] = halfDay.split(' ') as [string, ExamSlot];
      return { on, slot, ...paperOf(index + 1, slot, level, chance) };
    });
}

function paperOf(turn: number, slot: ExamSlot, level: number, chance: Random): Pick<Sitting, 'label' | 'subjects'> {
  const label = `第${turn}回`;
  if (slot === 'pm')
    return chance.bool(0.3) ? { label: `${label} 算数1科`, subjects: ['other'] } : { label, subjects: ['two'] };
  if (level >= 54) return { label, subjects: ['four'] };
  if (turn > 2 && chance.bool(0.25)) return { label: `${label} 適性検査型`, subjects: ['aptitude'] };
  return { label, subjects: ['two', 'four'] };
}

function generalSittings(school: SampleSchool, chance: Random): Sitting[] {
  if (school.type === 'private') return privateSittings(school, chance);
  const on = STATE_SCHOOL_DAYS[school.station.prefecture];
  return school.type === 'public'
    ? [{ on, slot: 'am', label: '適性検査', subjects: ['aptitude'] }]
    : [{ on, slot: 'am', label: '一般', subjects: ['four'] }];
}

/** A school's sittings for entry in April of the given year. */
export function sittingsOf(school: SampleSchool, entryYear: number): (typeof examSessions.$inferInsert)[] {
  const chance = chanceFor(school.id, 'sittings');
  const dateOf = (on: string): Day => `${on >= '04' ? entryYear - 1 : entryYear}-${on}`;
  const general = generalSittings(school, chance).flatMap(({ on, ...sitting }, index, all) => {
    // Later sittings have fewer places, and so are harder.
    const easierBy = Math.min(all.length - 1 - index, 3);
    return ratedSexes(school).map((sex) => ({
      ...sitting,
      ...Object.fromEntries(school.scales.map((scale) => [scale, scoreOf(school, scale, sex, easierBy)])),
      schoolId: school.id,
      date: dateOf(on),
      sex,
    }));
  });
  if (!school.hasReturneeExam) return general;
  const date = dateOf(chance.pick(RETURNEE_DAYS));
  return [
    { schoolId: school.id, date, slot: 'am', label: '帰国生入試', subjects: ['other'], returnee: true },
    ...general,
  ];
}
