import type { ExamSlot, Sex } from '@kayoeru/contract/exam';
import { type Day, type Moment, dayOf, hasTime, toInstant } from '@kayoeru/contract/time';
import { groupBy, maxBy } from 'es-toolkit';
import { toMoment } from '../../../core/japanese-date/period';
import { type ExamSessionRow, examSessions } from '../../school/model';
import { merge } from '../merge';
import { placeOf } from '../pairing';
import type { Plan } from '../plan';
import { type Entry, column, defineTable } from '../table';
import { period, year } from '../values/dates';
import type { Kind } from '../values/kind';
import { deviationScore } from '../values/numbers';
import { examSubjects } from '../values/subjects';
import { phrase } from '../values/text';
import { examSlot, scale, sex, yesOrNo } from '../values/words';
import { SCALE_HEADINGS, SCHOOL_COLUMNS, SCORE_HEADINGS, SEX_HEADINGS, YEAR_HEADINGS } from './common';

/** The year in whose April those who sit an exam on this day enter the school. */
function yearOfEntry(day: Day): number {
  return Number(day.slice(0, 4)) + (day.slice(5) >= '04' ? 1 : 0);
}

const SEASON_IN_TITLE = /(?:20\d\d|(?:令和|R)\d\d?)(?=年度|年?入試)/;

const periodInSeason = period(({ today, title, beside, note }) => {
  const stated = year.read(beside('year'));
  const entry = stated ?? year.read(SEASON_IN_TITLE.exec(title)?.[0] ?? '') ?? yearOfEntry(today);
  if (!stated)
    note(`A date with no year or weekday is taken to be for entry in ${entry}. --set year=YEAR changes that.`);
  return `${entry - 1}-10-01`;
});

interface Sitting {
  day: Day;
  slot: ExamSlot | undefined;
  hasYear: boolean;
}

/** The one slot that a date or a label names. */
function slotIn(text: string): ExamSlot | undefined {
  const [named = '', other] = text.normalize('NFKC').match(/午[前後]|(?<![a-z])[ap]m(?![a-z])/gi) ?? [];
  return other ? undefined : examSlot.read(named);
}

function slotAt(start: Moment): ExamSlot | undefined {
  if (!hasTime(start)) return undefined;
  return toInstant(start) < toInstant(toMoment(dayOf(start), '12:00')) ? 'am' : 'pm';
}

/** A date, which may carry its slot or its time: 2月1日(月)午後. */
const sitting: Kind<Sitting> = {
  expected: 'one day',
  read: (text, surroundings) => {
    const { start, end } = periodInSeason.read(text, surroundings) ?? {};
    if (!start || (end && dayOf(end) !== dayOf(start))) return undefined;
    const hasYear = /年|\d{4}|\d[./-]\d+[./-]\d/.test(text.normalize('NFKC'));
    return { day: dayOf(start), slot: slotAt(start) ?? slotIn(text), hasYear };
  },
};

/** A slip in a weekday, 2月1日(火), would put one sitting in the next season and make that the current one. */
function refuseStrays(entries: readonly Entry<{ date: Sitting; year: number }>[], plan: Plan): void {
  const undated = entries.flatMap((entry) =>
    entry.date?.hasYear === false ? { entry, season: yearOfEntry(entry.date.day) } : [],
  );
  for (const ofFile of Object.values(groupBy(undated, ({ entry }) => entry.origin.file))) {
    const usual = maxBy(Object.values(groupBy(ofFile, ({ season }) => season)), ({ length }) => length)?.[0]?.season;
    for (const { entry, season } of ofFile.filter((each) => each.season !== (each.entry.year ?? usual))) {
      const message = `Its weekday fits entry in ${season}, not ${entry.year ?? usual}. Correct it, or write the year.`;
      plan.problems.add(placeOf(entry.origin, 'date'), message);
    }
  }
}

/** Where boys' and girls' scores run across the columns, a boys' school must not gain a sitting for girls. */
function withoutAbsentSexes<Score extends Entry<{ sex: Sex; score: number }>>(entries: readonly Score[]): Score[] {
  return Object.values(groupBy(entries, ({ origin }) => `${origin.file}:${origin.row}`)).flatMap((ofRow) => {
    if (ofRow.every((entry) => entry.sex === ofRow[0]?.sex)) return ofRow;
    const scored = new Set(ofRow.filter(({ score }) => score).map((entry) => entry.sex));
    return scored.size > 0
      ? ofRow.filter((entry) => scored.has(entry.sex))
      : ofRow.map((entry) => ({ ...entry, sex: null }));
  });
}

const RETURNEES_ONLY = /^(?!.*一般).*帰国/;

export const examsTable = defineTable({
  titles: '入試 試験 入試日程 試験日程 入試要項 募集要項 exam_sessions',
  columns: {
    ...SCHOOL_COLUMNS,
    year: column(year, YEAR_HEADINGS),
    date: column(sitting, 'date 試験日 試験日時 入試日 入試日程 試験日程 実施日 日程 日付'),
    label: column(phrase, 'label 入試名 試験名 入試名称 入試回 試験回 回次 回 名称 入試区分 試験区分'),
    slot: column(examSlot, 'slot 午前午後 時間帯 AM/PM'),
    sex: column(sex, `${SEX_HEADINGS} 対象`),
    returnee: column(yesOrNo, 'returnee 帰国生 帰国生入試 帰国 帰国子女'),
    subjects: column(examSubjects, 'subjects 科目 試験科目 入試科目 受験科目 教科'),
    scale: column(scale, SCALE_HEADINGS),
    score: column(deviationScore, SCORE_HEADINGS),
  },
  needs: [['schoolId'], ['date', 'label']],
  across: { by: { scale: scale.read, sex: sex.read }, figures: ['score'], needs: [['scale']], isOptional: true },
  async plan(entries, plan) {
    refuseStrays(entries, plan);
    const sittings = withoutAbsentSexes(entries).map(({ date, ...entry }) => {
      const row: Entry<ExamSessionRow> = date ? { ...entry, date: date.day } : entry;
      if (date?.slot) row.slot ??= date.slot;
      if (RETURNEES_ONLY.test(entry.label ?? '')) row.returnee ??= true;
      if (entry.scale) row[entry.scale] = entry.score;
      return row;
    });
    await merge(plan, examSessions, sittings, {
      key: ['schoolId', 'date', 'label', 'slot', 'sex'],
      likenesses: [
        { of: (row) => [row.schoolId, row.date && yearOfEntry(row.date), row.label, row.sex, Boolean(row.returnee)] },
      ],
    });
  },
});
