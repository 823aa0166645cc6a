import { type CommuteSummary, latestDeparture } from '@kayoeru/contract/commute';
import { EXAM_SUBJECTS, type Sex } from '@kayoeru/contract/exam';
import { FILTERS, type SchoolQuery, SearchResults, withoutFilters } from '@kayoeru/contract/search';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildCatalogue } from '../school/catalogue';
import type { ExamSessionRow, SchoolRow } from '../school/model';
import type { SchoolRows } from '../school/school';
import { encodeFindings } from './encode';
import { searchSchools } from './search';

interface Sketch extends Partial<SchoolRow> {
  sittings?: Partial<ExamSessionRow>[];
  history?: { year: number; score: number; sex?: Sex }[];
  minutes?: number | null;
}

const UNKNOWNS = { kana: null, shortName: null, address: null, officialUrl: null, classStart: null, note: null };
const PLACE = { prefecture: 'tokyo', lat: 35.6, lng: 139.7, position: 'exact' } as const;
const KIND = { type: 'private', gender: 'coed', hasReturneeExam: null, topUniPassRate: null, fictional: true } as const;
const SITTING = { id: '', date: '2027-02-01', label: '', slot: null, sex: null, returnee: false };
const UNRATED = { yotsuya: null, nichinoken: null, shutoken: null, sapix: null };

function rowsOf([id, { sittings = [], history = [], ...fields }]: [string, Sketch]): SchoolRows {
  return {
    school: { id, name: id, ...UNKNOWNS, ...PLACE, ...KIND, ...fields },
    sittings: sittings.map((sitting) => ({ ...SITTING, ...UNRATED, schoolId: id, subjects: ['four'], ...sitting })),
    scores: history.map((record) => ({ scale: 'sapix', sex: null, ...record })),
    placements: [],
    classes: [],
  };
}

/** Searches some schools on the SAPIX scale. Each is 30 minutes away and starts at 08:20, unless it says otherwise. */
function among(sketches: Record<string, Sketch>) {
  const catalogue = buildCatalogue(Object.entries(sketches).map(rowsOf));
  function summaryTo(id: string): CommuteSummary | null {
    const { minutes = 30 } = sketches[id] ?? {};
    if (minutes === null) return null;
    return {
      minutes,
      transfers: 0,
      latestDeparture: latestDeparture('08:20', minutes),
      estimated: false,
      endsByBus: false,
    };
  }
  return (query: SchoolQuery = {}, sex: Sex | null = null) => {
    const findings = searchSchools(catalogue, { scale: 'sapix', sex, commutes: { summaryTo } }, query);
    const results = SearchResults.parse(JSON.parse(encodeFindings(findings).toString()));
    return { ...results, ids: results.schools.map(({ id }) => id), scores: results.schools.map(({ score }) => score) };
  };
}

describe('sittings', () => {
  const search = among({
    a: {
      sittings: [
        { date: '2027-02-01', subjects: ['four'], sapix: 52 },
        { date: '2027-02-02', subjects: ['two'], sapix: 61 },
        { date: '2027-02-03', subjects: ['two', 'four'], sapix: 57 },
        { date: '2026-12-05', subjects: ['other'], sapix: 65, returnee: true },
      ],
    },
  });

  test('one must meet the score, date and subject filters together', () => {
    expect(search({ minScore: 60, examDates: ['2027-02-01'] }).ids).toEqual([]);
    expect(search({ minScore: 60, subjects: ['four'] }).ids).toEqual([]);
    expect(search({ examDates: ['2027-02-01'], subjects: ['two'] }).ids).toEqual([]);
    expect(search({ minScore: 61, maxScore: 61, examDates: ['2027-02-02'], subjects: ['two'] }).ids).toEqual(['a']);
  });

  test('the row shows the highest that matches, and names it', () => {
    expect(search().schools).toMatchObject([{ score: 61, scoreSource: { date: '2027-02-02' } }]);
    expect(search({ maxScore: 60 }).schools).toMatchObject([{ score: 57, scoreSource: { date: '2027-02-03' } }]);
  });

  test('a returnee one counts only under the returnee filter, and is never the first exam date', () => {
    expect(search({ examDates: ['earlier'] }).ids).toEqual([]);
    expect(search({ returnee: true }).schools).toMatchObject([{ score: 65, firstExamDate: '2027-02-01' }]);
  });
});

describe('scores', () => {
  test('the child’s sex picks the figures of a co-ed school alone', () => {
    const search = among({
      boys: { gender: 'boys', sittings: [{ sex: 'boys', sapix: 66 }] },
      coed: {
        sittings: [
          { sex: 'boys', sapix: 55 },
          { sex: 'girls', sapix: 58 },
        ],
      },
      past: {
        history: [
          { year: 2026, score: 44 },
          { year: 2026, score: 42, sex: 'boys' },
        ],
      },
    });
    expect(search({}, 'boys').scores).toEqual([66, 55, 42]);
    expect(search({}, 'girls').scores).toEqual([66, 58, 44]);
    expect(search({}, null).scores).toEqual([66, 58, 44]);
  });

  test('the newest year of history stands in only where no sitting has a score on the scale', () => {
    const history = [
      { year: 2026, score: 48 },
      { year: 2025, score: 50 },
    ];
    const search = among({
      rated: { history, sittings: [{ sapix: 40 }, { date: '2027-02-02' }] },
      elsewhere: { history, sittings: [{ date: '2027-02-02', yotsuya: 60 }] },
    });
    expect(search().schools).toMatchObject([
      { score: 48, scoreSource: { kind: 'history', year: 2026 } },
      { score: 40 },
    ]);
    expect(search({ minScore: 45, examDates: ['2027-02-02'] })).toMatchObject({ ids: ['elsewhere'], unknownCount: 1 });
  });

  test('order the list, with unrated schools after them by commute', () => {
    const search = among({
      nowhere: { minutes: null },
      far: { minutes: 70 },
      near: { minutes: 20 },
      easy: { minutes: 40, sittings: [{ sapix: 40 }] },
      hard: { minutes: 60, sittings: [{ sapix: 60 }] },
    });
    expect(search().ids).toEqual(['hard', 'easy', 'near', 'far', 'nowhere']);
    expect(search({ sort: 'commute' }).ids).toEqual(['near', 'easy', 'hard', 'far', 'nowhere']);
  });
});

describe('exam dates', () => {
  const on = (...dates: string[]) => ({ sittings: dates.map((date) => ({ date, sapix: Number(date.slice(2, 4)) })) });
  const search = among({
    ibaraki: on('2026-04-01', '2026-12-31'),
    saitama: on('2027-01-10', '2026-01-12'),
    tokyo: on('2027-02-05', '2027-02-06', '2027-03-31'),
    stale: on('2026-02-10'),
  });

  test('are offered for the newest season', () => {
    expect(search().examDates).toEqual(['earlier', '2027-01-10', '2027-02-05', 'later']);
    expect(among({ a: {} })().examDates).toEqual([]);
  });

  test('find a day by itself or by its period', () => {
    expect(search({ examDates: ['earlier', '2027-01-10'] }).ids).toEqual(['saitama', 'ibaraki']);
    expect(search({ examDates: ['2027-02-06'] }).ids).toEqual(['tokyo']);
    expect(search({ examDates: ['2026-01-12'] }).ids).toEqual([]);
  });

  test('are unknown for a school that has only a past season’s, which keeps its score', () => {
    expect(search({ examDates: ['later'] })).toMatchObject({ ids: ['tokyo'], unknownCount: 1 });
    expect(search({ q: 'stale' }).schools).toMatchObject([{ score: 26, firstExamDate: null }]);
  });
});

describe('commutes', () => {
  const search = among({
    40: { minutes: 40 },
    41: { minutes: 41 },
    50: { minutes: 50 },
    51: { minutes: 51 },
    none: { minutes: null },
  });
  const bandOf = (query: SchoolQuery) => search(query).band.map(({ id }) => id);

  test('up to ten minutes over the limit are the band, to which the other filters apply', () => {
    expect(search({ maxMinutes: 40 })).toMatchObject({ ids: ['40'], unknownCount: 0 });
    expect(bandOf({ maxMinutes: 40 })).toEqual(['41', '50']);
    expect(bandOf({ maxMinutes: 40, departAfter: '07:30' })).toEqual(['41']);
    expect(bandOf({})).toEqual([]);
  });

  test('pass the departure filter on the minute', () => {
    expect(search({ departAfter: '07:25' }).ids).toEqual(['40', '41', '50']);
  });
});

describe('help', () => {
  const search = among({
    blank: { gender: null },
    blankPublic: { gender: null, type: 'public' },
    meets: { hasReturneeExam: true, topUniPassRate: 10, sittings: [{ sapix: 55 }] },
    fails: { gender: 'boys', hasReturneeExam: false, topUniPassRate: 0, sittings: [{ sapix: 30, subjects: ['two'] }] },
  });

  test.each<SchoolQuery>([
    { minScore: 50 },
    { subjects: ['four'] },
    { minPassRate: 10 },
    { returnee: true },
    { genders: ['coed'] },
  ])('%j counts the schools that only lack the value, and can show them last', (filter) => {
    const query: SchoolQuery = { ...filter, types: ['private'] };
    expect(search(query)).toMatchObject({ ids: ['meets'], unknownCount: 1, relaxation: null });
    expect(search({ ...query, includeUnknown: true }).ids).toEqual(['meets', 'blank']);
  });

  test('an empty list names the filter whose removal finds the most, if one does', () => {
    expect(search({ minScore: 50, prefectures: ['tokyo'], types: ['national'] }).relaxation).toEqual({
      filter: 'types',
      count: 1,
    });
    expect(search({ prefectures: ['chiba'], types: ['national'] }).relaxation).toBeNull();
  });

  test('a name is given up only if no school has it', () => {
    expect(search({ q: 'blankPublic', types: ['private'] }).relaxation).toEqual({ filter: 'types', count: 1 });
    expect(search({ q: 'nobody', types: ['private'] }).relaxation).toEqual({ filter: 'name', count: 3 });
  });
});

describe('any search', () => {
  const DAYS = ['2027-01-10', '2027-02-01', '2027-02-02'];
  const score = fc.integer({ min: 45, max: 55 });
  const subjects = fc.subarray([...EXAM_SUBJECTS]);
  const sitting = fc.record({ date: fc.constantFrom(...DAYS), subjects, sapix: fc.option(score) });
  const school = fc.record({
    sittings: fc.array(sitting, { maxLength: 4 }),
    minutes: fc.option(fc.integer({ min: 20, max: 60 })),
    topUniPassRate: fc.option(fc.nat(5)),
  });
  const schools = fc.array(school, { minLength: 5 }).map((all) => Object.fromEntries(all.entries()));
  const queries = fc.record(
    {
      minScore: score,
      maxScore: score,
      examDates: fc.subarray(DAYS, { minLength: 1 }),
      subjects: subjects.filter(({ length }) => length > 0),
      maxMinutes: fc.integer({ min: 30, max: 50 }),
      minPassRate: fc.integer({ min: 1, max: 3 }),
    },
    { requiredKeys: [] },
  );

  function plainlyMatches({ sittings = [], minutes, topUniPassRate }: Sketch, query: SchoolQuery): boolean {
    const fits = (one: Partial<ExamSessionRow>) =>
      (!query.minScore || (one.sapix ?? NaN) >= query.minScore) &&
      (!query.maxScore || (one.sapix ?? NaN) <= query.maxScore) &&
      (!query.examDates || query.examDates.includes(one.date ?? '')) &&
      (!query.subjects || query.subjects.some((subject) => one.subjects?.includes(subject)));
    return (
      [...sittings, {}].some(fits) &&
      (!query.maxMinutes || (minutes ?? NaN) <= query.maxMinutes) &&
      (!query.minPassRate || (topUniPassRate ?? NaN) >= query.minPassRate)
    );
  }

  test('finds what a plain reading of the rules finds, highest score first', () => {
    fc.assert(
      fc.property(schools, queries, (sketches, query) => {
        const { ids, scores } = among(sketches)(query);
        const expected = Object.entries(sketches).filter(([, sketch]) => plainlyMatches(sketch, query));
        expect(new Set(ids)).toEqual(new Set(expected.map(([id]) => id)));
        expect(scores).toEqual(scores.toSorted((a, b) => (b ?? 0) - (a ?? 0)));
      }),
      { numRuns: 500 },
    );
  });

  test('keeps what its band, its unknown count and its advice promise', () => {
    fc.assert(
      fc.property(schools, queries, (sketches, query) => {
        const search = among(sketches);
        const { ids, band, unknownCount, relaxation } = search(query);
        const widened = search({ ...query, maxMinutes: query.maxMinutes && query.maxMinutes + 10 });
        const relaxed = FILTERS.map((filter) => search(withoutFilters(query, [filter])).ids.length);
        expect(widened.ids).toHaveLength(ids.length + band.length);
        expect(search({ ...query, includeUnknown: true }).ids).toHaveLength(ids.length + unknownCount);
        expect(relaxation?.count ?? 0).toBe(ids.length === 0 ? Math.max(...relaxed) : 0);
      }),
    );
  });
});
