import { PLACEMENT_CATEGORIES } from '@kayoeru/contract/history';
import { memoize } from 'es-toolkit';
import { spellingKey } from '../../../core/search-key';
import { graduatingClasses, placementHistories } from '../../history/model';
import { standardUniversityName } from '../../history/universities';
import { merge } from '../merge';
import { isTotal } from '../sheet/body';
import { column, defineTable } from '../table';
import { year } from '../values/dates';
import type { Kind, PlainKind } from '../values/kind';
import { wholeNumber } from '../values/numbers';
import { phrase } from '../values/text';
import { SCHOOL_COLUMNS, YEAR_HEADINGS } from './common';

const university: PlainKind<string> = {
  expected: phrase.expected,
  read: memoize((text: string) => phrase.read(text) && standardUniversityName(phrase.read(text) ?? text)),
};

const STANDARD_CATEGORIES = new Map(PLACEMENT_CATEGORIES.map((name) => [spellingKey(name), name]));

/** Kept as written, unless it is a standard one in another width or case. */
const category: PlainKind<string> = {
  expected: phrase.expected,
  read: memoize((text: string) => STANDARD_CATEGORIES.get(spellingKey(text)) ?? phrase.read(text)),
};

const GROUP = new RegExp(
  `^(?:${PLACEMENT_CATEGORIES.join('|')}|東京一工|早慶|早慶上智|MARCH|日東駒専|関関同立|` +
    '(?:難関)?(?:国公立|国立|公立|私立|海外|旧帝)(?:大学?)?(?:医学部)?|医学部|難関大学?)$',
);

function groupCalled(text: string): string | undefined {
  return GROUP.test(text.toUpperCase()) ? category.read(text) : undefined;
}

function universityInHeading(text: string): string | undefined {
  const name = /^\p{L}+$/u.test(text) ? standardUniversityName(text) : '';
  return /.大学?$/.test(name) ? name : undefined;
}

const wholeCount = wholeNumber(100_000, '人', '名', '件');

const passes: Kind<number> = {
  expected: wholeCount.expected,
  read: (text, surroundings) => {
    const [, outer, inner = ''] = /^(.{1,12}?)\s?[(（](.{1,12})[)）]$/.exec(text) ?? [];
    if (!outer) return wholeCount.read(text, surroundings);
    const [whole, part] = [outer, inner].map((each) => wholeCount.read(each, surroundings));
    surroundings.note('A count in brackets is taken to be a part of the one before it, as 現役 is.');
    return whole !== undefined && part !== undefined && part <= whole ? whole : undefined;
  },
};

/** A sum of other rows, 国公立大計, or a part of one, うち医学部. Its passes would be counted twice. */
function isCountedElsewhere(label: string): boolean {
  return isTotal(label) || /計$|^[(（]?うち|^[(（].*[)）]$/.test(label);
}

const graduates = column(wholeNumber(10_000, '人', '名'), 'graduates 卒業生数 卒業者数 卒業生 卒業者 卒業人数');

export const placementsTable = defineTable({
  titles: '合格実績 進学実績 大学合格実績 合格者数 進路 placement_history placement_histories',
  columns: {
    ...SCHOOL_COLUMNS,
    year: column(year, `${YEAR_HEADINGS} 卒業年 卒業年度`),
    category: column(category, 'category 区分 分類 カテゴリ カテゴリー 大学群 大学区分 グループ'),
    university: column(university, 'university 大学名 大学 合格大学'),
    count: column(passes, 'count 合格者数 合格者 合格数 合格 人数 passes'),
    graduates,
  },
  needs: [['schoolId'], ['year']],
  across: {
    by: { year: year.read, category: groupCalled, university: universityInHeading },
    figures: ['count', 'graduates'],
    needs: [['category', 'university']],
  },
  async plan(entries, plan) {
    const rows = entries.map((entry) => {
      const label = entry.university ?? entry.category ?? '';
      const row = { university: null, ...entry };
      // With years across the columns, the graduates are a row among the universities.
      if (graduates.headings.includes(label)) return { ...row, count: undefined, graduates: entry.count };
      if (isCountedElsewhere(label) || isTotal(entry.category ?? '')) {
        plan.notes.add(entry.origin, 'Skipped as a sum or a part of other rows.');
        return { ...row, count: undefined };
      }
      // A group may stand among the universities.
      const group = entry.category ? undefined : groupCalled(label);
      return group ? { ...row, category: group, university: null } : row;
    });
    await merge(plan, placementHistories, rows, {
      key: ['schoolId', 'year', 'category', 'university'],
      figure: 'count',
      // A university that is put under another category must not be counted twice.
      likenesses: [{ of: (row) => [row.schoolId, row.year, row.university ?? row.category] }],
    });
    await merge(plan, graduatingClasses, rows, { key: ['schoolId', 'year'], figure: 'graduates' });
  },
});
