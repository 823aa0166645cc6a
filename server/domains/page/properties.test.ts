import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Moment } from '@kayoeru/contract/time';
import { PAGE_SETTING, eventsOn, read } from '@kayoeru/dev/testing/pages';
import { REFERENCE_FOLDER, hasReferenceData } from '@kayoeru/dev/testing/requirements';
import { parse } from 'csv-parse/sync';
import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPage } from './read-page';
import { UnreadablePage } from './reading';

const PIECES = [
  ...'<table> <tr> <th> <td> </table> <dl> <dt> <dd> <h2> </h2> <li> <p> <br> <b> <del> <div> </div> <!-- -->'.split(
    ' ',
  ),
  '<td colspan=9999 rowspan=0>',
  '<a href="http://[">',
  '<a href=/f>',
  ' ',
  '\0',
  ...'学校説明会 文化祭 第1回 お知らせ 日時 会場 予約 締切 満席 中止 変更 まで から ます 。 、 ： （ ） 【 ～ → ※ ① の'.split(
    ' ',
  ),
  ...'6月12日 （土） 2027.04.10 2/30 19日 10:00 24時 0 1か月前 99週間前の日曜 前月31日 令和9年度'.split(' '),
];

test('any page gives only well-formed events and news', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 60, size: 'max' }), async (page) => {
      const { events, news } = await read(page);
      const moments = events.flatMap((event) => [
        event.startsAt,
        event.endsAt,
        event.bookingOpensAt,
        event.bookingClosesAt,
      ]);
      for (const moment of moments) Moment.nullable().parse(moment);
      for (const { title } of [...events, ...news]) expect(title).toMatch(/^\P{Cc}+$/u);
    }),
    { numRuns: 1500 },
  );
});

// A reader that slowed with the square of the size would run into the test's time limit.
test.each([
  '1',
  '（',
  '予約',
  'の',
  '6月12日、',
  '10:00 ',
  '説明会。',
  '<br>～1',
  '<p>説明会',
  '<p>第1回<p>6/12',
  '<p>説明会を行います。<p>6/12',
  '<h2>説明会</h2>6/12<h2>説明会</h2>満席',
  '<li>2027.04.10 <a href=/n>記事</a>',
  '<table><tr><td rowspan=9999 colspan=9999>説明会 6/12',
])('%s repeated on and on is read or refused', async (piece) => {
  const outcome = await read(`<h1>説明会</h1>6/12${piece.repeat(30_000)}`).catch((error: unknown) => error);
  expect(outcome).toSatisfy((value: any) => value instanceof UnreadablePage || Array.isArray(value.events));
});

test('tables that span within spans do not multiply', async () => {
  const nested =
    '<table><tr><td rowspan=9>'.repeat(12) + '説明会 6/12' + `<td>a${'<tr><td>b'.repeat(8)}</table>`.repeat(12);
  expect(await eventsOn(nested)).toEqual(['06-12 説明会']);
});

test('the order of a table’s rows and columns changes no event', async () => {
  const table = [
    ['名称', '開催日', '時間', '予約開始', '会場', '状況'],
    ['学校説明会', '6/12(土)', '14:00', '5/12(水)', '講堂', '満席'],
    ['サイエンスラボ', '7/24(土)', '9:00～12:00', '6/24(木) 19:00', '理科室', '受付中'],
    ['文化祭', '9/18(土)', '', '', '本校', ''],
  ];
  const pageOf = (rows: number[], columns: number[]) =>
    `<table>${[0, ...rows].map((row) => `<tr>${columns.map((column) => `<td>${table[row]?.[column]}`).join('')}`).join('')}</table>`;
  const [rows, columns] = [
    [1, 2, 3],
    [0, 1, 2, 3, 4, 5],
  ];
  const expected = await eventsOn(pageOf(rows, columns));
  const orderOf = (items: number[]) => fc.shuffledSubarray(items, { minLength: items.length });
  expect(expected).toHaveLength(3);
  await fc.assert(
    fc.asyncProperty(orderOf(rows), orderOf(columns), async (...order) => {
      expect((await eventsOn(pageOf(...order))).sort()).toEqual(expected);
    }),
  );
});

test
  .skipIf(!hasReferenceData())
  .each([
    '<h2>学校説明会</h2><p>$</p>',
    '<ul><li>学校説明会 $</li></ul>',
    '<ul><li>$ 学校説明会</li></ul>',
    '<h2>学校説明会</h2><dl><dt>日時</dt><dd>$</dd></dl>',
    '<table><tr><th>行事<th>日程<tr><td>学校説明会<td>$</table>',
  ])('every reference date is read in %s', async (layout) => {
  for (const row of parse<any>(readFileSync(join(REFERENCE_FOLDER, 'cases/dates.csv')), { columns: true })) {
    const { events } = await readPage(Buffer.from(layout.replace('$', row.text)), {
      ...PAGE_SETTING,
      seenOn: row.seen_on,
    });
    const days = uniq(events.map(({ startsAt }) => startsAt.slice(0, 10))).join(' ');
    expect
      .soft([row.text, days, events[0]?.startsAt.slice(11, 16) ?? ''])
      .toEqual([row.text, row.days, row.first_time]);
  }
});
