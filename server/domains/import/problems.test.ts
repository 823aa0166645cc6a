import { CLEAN_FILES, openImportRig } from '@kayoeru/dev/testing/importing';
import { zipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LIMITS } from './limits';
import { importPaths } from './service';

let rig;
beforeAll(async () => {
  rig = await openImportRig();
  await rig.load(CLEAN_FILES);
});
afterAll(() => rig.close());

const LAND = JSON.stringify({ type: 'FeatureCollection', features: [] });
const MEGABYTE = 2 ** 20;

test('every problem is reported at once with its file, row and column, and nothing is saved', async () => {
  const before = await rig.contents();
  const { problems } = await rig.attempt({
    'stations.csv': 'id,name,kana,prefecture,lat,lng\nS9,新駅,しんえき,tokyo,35.7,139.7',
    'land.geojson': LAND,
    'schools.csv': 'id,name,prefecture,type,lat,lng\nN,新設中学校,tokyo,私立,139.7,35.7',
    '偏差値.csv':
      '偏差値表\n\n学校名,年度,四谷大塚\n新設,2026,50\n暁成,2026,七十\n桜応義塾,2026,60\n暁星成,20266,60\n,2026,60\n,2025,60',
  });
  expect(problems).toEqual([
    'schools.csv, row 2, column lat: "139.7" is not a number from 20 to 46.',
    'schools.csv, row 2, column lng: "35.7" is not a number from 122 to 154.',
    '偏差値.csv, row 5, column 四谷大塚: "七十" is not a number from 1 to 100.',
    '偏差値.csv, row 6, column 学校名: "桜応義塾" is ambiguous. Write the id of 櫻應義塾中等部 (B, tokyo) or 櫻應義塾普通部 (C, kanagawa).',
    '偏差値.csv, row 7, column 学校名: "暁星成" is not among the schools. Did you mean 暁成中学校 (A, tokyo)?',
    '偏差値.csv, row 7, column 年度: "20266" is not a year such as 2027 or 令和9年.',
    '偏差値.csv, rows 8, 9, column 学校名: It needs a value. To repeat the one above, write 〃.',
  ]);
  expect(await rig.contents()).toEqual(before);
});

test.each([
  ['scores.csv', 'school,year,score\nA,2026,60', 'It has no column scale. Add one, or use --set scale=VALUE.'],
  [
    'scores.csv',
    'school,year,scale,点\nA,2026,sapix,60',
    'no column score. Add one, or use --set score=VALUE. These headings are not known: 点.',
  ],
  [
    'scores.csv',
    'school,year,scale,score,score\nA,2026,sapix,60,61',
    'Columns 4 (score) and 5 (score) have the same meaning.',
  ],
  [
    'scores.csv',
    'school,year,scale,score\nA,2026,sapix,60\n暁成,2026,sapix,61',
    'row 3, column score: It repeats row 2 with another value.',
  ],
  ['scores.csv', 'school,year,scale,score\nA,2026,sapix,#REF!', 'Its formula has no result (#REF!).'],
  ['scores.csv', 'A,2026,sapix,60', 'It has no header with school, year, scale. It begins "A, 2026'],
  ['scores.csv', 'school,year\n"A,2026', 'Quote Not Closed'],
  ['scores.csv', '', 'It is empty.'],
  ['placements.csv', 'school,year,category,count\nA,2026,GMARCH,1,062', 'row 2: It has more cells than the header.'],
  ['placements.csv', 'school,year,count\nA,2026,12', 'It has no column category or university.'],
  ['exams.csv', 'school,date,label,subjects\nA,2027/2/30,第2回,four', 'column date: "2027/2/30" is no real day'],
  ['exams.csv', 'school,date,label,subjects\nA,2027年2月1日(火),第2回,four', 'has the wrong weekday'],
  ['exams.csv', 'school,date,label,subjects\nA,01/02/2027,第2回,four', '"01/02/2027" is not a date'],
  ['exams.csv', 'school,date,label\nA,2027-02-05,第2回', 'row 2: It is new, so it needs subjects.'],
  ['exams.csv', 'school,label,偏差値\nA,第1回,60', 'It has no column scale.'],
  [
    'access.csv',
    'school,station,mode,minutes\nA,小川町,walk,5',
    'Write the id of 小川町 (S2, tokyo) or 小川町 (S3, saitama).',
  ],
  ['schools.csv', 'id,class_start\nZ,8:00', '"Z" is not among the schools.'],
  ['schools.csv', 'id,name\nA,-', 'column name: It needs a value.'],
  ['schools.csv', 'id,official_url\nA,javascript:alert(1)', 'is not an address that begins with https://'],
  [
    'events.csv',
    'school,title,starts_at,ends_at\nA,見学会,2027-06-12 10:00,2027-06-11',
    'column ends_at: It would end at 2027-06-11, before it starts.',
  ],
  [
    'events.csv',
    'school,title,開催日,開催時間\nA,見学会,2027-06-12,①9:30 ②13:00',
    'column 開催時間: "①9:30 ②13:00" is not a time',
  ],
  ['teachers.csv', 'email,alias,subjects,capacity\nsato,さとう,算数,3', '"sato" is not an e-mail address.'],
  ['events.csv', 'school,title,starts_at\nA,学校説明会,2027-06-12 14:00', 'It would end at 2027-06-12T12:00:00+09:00'],
  ['events.csv', 'school,title,starts_at\nA,見学会,6月12日(土)・19日(土)', 'is not one date or one range of dates'],
  ['events.csv', 'school,title,予約開始時刻\nA,学校説明会,10:00', 'column 予約開始時刻: It needs its date.'],
  ['events.csv', 'school,title,starts_at\nA,\x1b[32m見学会,2027-06-12', 'It is not plain text'],
  [
    'exams.csv',
    'school,date,label,subjects\nE,2/1(月),一,2\nE,2/2(水),二,2\nE,2/3,三,2',
    'row 3, column date: Its weekday fits entry in 2028, not 2027.',
  ],
  [
    'placements.csv',
    'school,year,university,count\nA,2026,,12',
    'row 2, column category or university: It needs a value.',
  ],
  ['list.csv', 'school\nA', 'Its name does not say which table it holds.'],
  ['scores.xls', 'x', 'Save a table as CSV, TSV or xlsx.'],
  ['scores.xlsx', 'school,year', 'It is not an xlsx workbook'],
  ['timetable.zip', 'x', 'timetable.zip: '],
  ['coast.geojson', LAND, "The map's layers are land.geojson and tracks.geojson."],
])('%s is refused with its cause (%#)', async (name, content, cause) => {
  expect((await rig.attempt({ [name]: content }, { named: true })).problems).toEqual([expect.stringContaining(cause)]);
});

test.each([
  ['20 MB', 'scores.csv', () => Buffer.alloc(LIMITS.tableMegabytes * MEGABYTE + 1)],
  ['200,000 rows', 'scores.csv', () => 'A\n'.repeat(LIMITS.rows + 1)],
  ['500 columns', 'scores.csv', () => 'school,'.repeat(LIMITS.columns + 1)],
  [
    '500,000 figures',
    'scores.csv',
    () => `school,scale,${Array.from({ length: 100 }, (_, n) => 1950 + n).join()}\n${'A\n'.repeat(5001)}`,
  ],
  [
    '100 MB once unpacked',
    'scores.xlsx',
    () => zipSync({ sheet: new Uint8Array(LIMITS.unpackedWorkbookMegabytes * MEGABYTE + 1) }, { level: 1 }),
  ],
])('a file over %s is refused', async (limit, name, content) => {
  expect((await rig.attempt({ [name]: content() })).problems).toEqual([`${name}: It is over the limit of ${limit}.`]);
});

test('a row that fits several stored ones is not guessed at', async () => {
  await rig.load({
    'exams.csv': 'school,date,label,sex,subjects\nD,2027-02-05,特別枠,boys,other\nD,2027-02-05,特別枠,girls,other',
  });
  expect(
    (await rig.attempt({ 'exams.csv': 'school,date,label,slot,sapix\nD,2027-02-05,特別枠,,50' })).problems,
  ).toEqual(['exams.csv, row 2: It fits 2 rows. Add sex to say which.']);
});

test("an id does not take over another school's event", async () => {
  await rig.load({ 'events.csv': 'id,school,title,starts_at\n1,D,見学会,2027-07-03' });
  expect((await rig.attempt({ 'events.csv': 'id,school,title,starts_at\n1,E,文化祭,2027-10-02' })).problems).toEqual([
    "events.csv, row 2, column id: It is already the id of another school's event.",
  ]);
});

test('an ambiguous name is refused even when unknown schools are skipped', async () => {
  const { problems } = await rig.attempt(
    { 'scores.csv': 'school,year,sapix\n桜応義塾,2026,60' },
    { skipUnknownSchools: true },
  );
  expect(problems).toEqual([expect.stringContaining('is ambiguous')]);
});

test('a --set that applies to nothing is refused', async () => {
  const { problems } = await rig.attempt(
    { 'scores.csv': CLEAN_FILES['scores.csv'] },
    { set: { year: '2020', colour: 'red' } },
  );
  expect(problems).toEqual([
    '--set year: No file lacks this column.',
    '--set colour: These tables have no such column.',
  ]);
});

test('in a folder, files that are no table are named and passed over', async () => {
  const { notes } = await rig.load({
    ...CLEAN_FILES,
    'README.md': '#',
    '~$scores.xlsx': 'lock',
    '._scores.csv': '\0',
    'memo.csv': 'a',
    'old.xls': 'x',
  });
  expect(notes).toEqual([expect.stringMatching(/^old\.xls: Skipped/), expect.stringMatching(/^memo\.csv: Skipped/)]);
});

test('a path with nothing to load is refused', async () => {
  expect((await rig.attempt({ 'README.md': '#' })).problems).toEqual([
    expect.stringContaining('There is no table, feed or map layer here.'),
  ]);
  await expect(importPaths(rig.db, ['no-such-folder'])).rejects.toThrow(
    'no-such-folder: There is no such file or folder.',
  );
});
