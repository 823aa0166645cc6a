import { eventsOn, newsOn, read } from '@kayoeru/dev/testing/pages';
import { pdfOf } from '@kayoeru/dev/testing/pdf';
import Encoding from 'encoding-japanese';
import { expect, test } from 'vitest';

const encode = (text: string, to: 'SJIS' | 'EUCJP') =>
  Buffer.from(Encoding.convert(text, { from: 'UNICODE', to, type: 'array' }));
const TALK = '<p>学校説明会 6月12日（土）14:00</p>';

test.each([
  ['Shift_JIS', 'SJIS'],
  ['EUC-JP', 'EUCJP'],
] as const)('%s is decoded, declared or not', async (charset, encoding) => {
  const head = `<meta http-equiv="Content-Type" content="text/html; charset=${charset}">`;
  for (const page of [head + TALK, TALK])
    expect(await eventsOn(encode(page, encoding))).toEqual(['06-12 14:00 学校説明会']);
});

test('garbled text is refused, not read', async () => {
  await expect(read(encode(`<meta charset="utf-8">${TALK}`, 'SJIS'))).rejects.toThrow(/encoding/);
});

test('JSON-LD and the text of the page describe one event', async () => {
  const event = {
    '@type': 'EducationEvent',
    name: '学校説明会',
    startDate: '2027-06-12T05:00:00Z',
    endDate: '2027-06-12T15:30+09:00',
    location: { '@type': 'Place', name: '講堂' },
    offers: [{ url: '/form', availability: 'https://schema.org/SoldOut', validFrom: '2027-05-12T09:00' }],
  };
  const graph = JSON.stringify({ '@graph': [event, { ...event, name: '塾対象説明会' }] });
  expect(
    await eventsOn(
      `<script type="application/ld+json">${graph}</script><script type="application/ld+json">{"startDate</script>${TALK}`,
    ),
  ).toEqual(['06-12 14:00 学校説明会 | ends 15:30 | at 講堂 | opens 05-12 09:00 | book /form | is full']);
});

test('a day from 00:00 to 23:59 in JSON-LD has no time', async () => {
  const event = {
    '@type': 'Event',
    name: '文化祭',
    startDate: '2027-09-18T00:00:00+09:00',
    endDate: '2027-09-18T23:59:59+09:00',
  };
  expect(await eventsOn(`<script type="application/ld+json">${JSON.stringify(event)}</script>`)).toEqual([
    '09-18 文化祭',
  ]);
});

test('iCalendar times are JST, with a zone or without', async () => {
  const entries = [
    'SUMMARY:学校説明会|DTSTART;TZID=Asia/Tokyo:20270612T140000|DTEND;TZID=Asia/Tokyo:20270612T153000|DESCRIPTION:予約開始：5月12日\\n対象：6年生',
    'SUMMARY:見学会|DTSTART:20270703T100000|STATUS:CANCELLED',
    'SUMMARY:文化祭|DTSTART;VALUE=DATE:20270918|DTEND;VALUE=DATE:20270920|LOCATION:本校',
    'SUMMARY:ミニ説明会|DTSTART:20271002T010000Z|RRULE:FREQ=WEEKLY;COUNT=2',
    'SUMMARY:中間試験|DTSTART;VALUE=DATE:20270520',
  ];
  const body = entries.map((entry, uid) => `BEGIN:VEVENT|UID:${uid}|${entry}|END:VEVENT|`).join('');
  expect(await eventsOn(`BEGIN:VCALENDAR|VERSION:2.0|${body}END:VCALENDAR`.replaceAll('|', '\r\n'))).toEqual([
    '06-12 14:00 学校説明会 | ends 15:30 | for 6年生 | opens 05-12',
    '07-03 10:00 見学会 | is cancelled_event',
    '09-18 文化祭 | ends 09-19 | at 本校',
    '10-02 10:00 ミニ説明会',
    '10-09 10:00 ミニ説明会',
  ]);
});

const POST = '<![CDATA[<p>7月3日（土）10時から見学会を開催します。</p>]]>';
test.each([
  [
    'RSS',
    `<rss version="2.0"><channel><title>青葉</title><item><title>夏の催し</title><link>https://school.example/n/1</link>
     <pubDate>Fri, 09 Apr 2027 23:00:00 +0000</pubDate><description>${POST}</description></item>
     <item><title>罠</title><link>javascript:alert(1)</link></item></channel></rss>`,
  ],
  [
    'RDF',
    `<rdf:RDF xmlns="http://purl.org/rss/1.0/" xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns:dc="http://purl.org/dc/elements/1.1/">
     <channel><title>青葉</title></channel><item><title>夏の催し</title><link>/n/1</link>
     <dc:date>2027-04-10T08:00:00</dc:date><description>${POST}</description></item></rdf:RDF>`,
  ],
  [
    'Atom',
    `<feed xmlns="http://www.w3.org/2005/Atom"><title>青葉</title><id>f</id><entry><id>1</id><title>夏の催し</title><link href="/n/1"/>
     <updated>2027-04-10T08:00:00+09:00</updated><content type="html">${POST}</content></entry></feed>`,
  ],
])('%s gives posts and the events in them', async (_, feed) => {
  const xml = `<?xml version="1.0" encoding="UTF-8"?>\n${feed}`;
  expect(await newsOn(xml)).toEqual(['04-10 08:00 夏の催し | /n/1']);
  expect(await eventsOn(xml)).toEqual(['07-03 10:00 見学会']);
});

test('a table in a PDF is read by its columns', async () => {
  const pdf = pdfOf([
    ['説明会日程'],
    ['行事名', '日時', '会場', '予約開始'],
    ['学校説明会', '6月12日(土) 14:00', '', '5月12日(水)'],
    ['文化祭', '9月18日(土)', '本校', ''],
  ]);
  expect(await eventsOn(pdf)).toEqual(['06-12 14:00 学校説明会 | opens 05-12', '09-18 文化祭 | at 本校']);
});

test.each([
  ['a PDF with no text', pdfOf([]), /no usable text/],
  ['a PDF that is cut short', '%PDF-1.4\n1 0 obj', /damaged/],
  ['a page past the size limit', 'a'.repeat(11 * 1024 * 1024), /10 MB/],
  ['endless nesting', '<div>'.repeat(200_000), /nests/],
])('%s is refused', async (_, page, reason) => {
  await expect(read(page)).rejects.toThrow(reason);
});
