import { describe, expect, test } from 'vitest';
import { eventsOn, read } from '@kayoeru/dev/testing/pages';
import { eventTypeOf } from './event-type';

const TALK = '06-12 14:00 学校説明会';
const talkWith = (line: string) => eventsOn(`<h2>学校説明会</h2><p>6月12日（土）14:00</p><p>${line}</p>`);

describe('a line under an event', () => {
  test.each([
    ['申込期間 5月6日（木）12時～6月3日（木）12時', 'opens 05-06 12:00 | closes 06-03 12:00'],
    ['予約：5/6〜6/3', 'opens 05-06 | closes 06-03'],
    ['予約開始 5/6(木) 締切 6/3(木)', 'opens 05-06 | closes 06-03'],
    ['5月6日（木）午前9時より予約を受け付けます。', 'opens 05-06 09:00'],
    ['5月6日（木）0:00 予約開始', 'opens 05-06 00:00'],
    ['お申し込みは5月6日から6月3日までです。', 'opens 05-06 | closes 06-03'],
    ['ご予約は6月1日まで', 'closes 06-01'],
    ['6月1日（火）までにお申し込みください。', 'closes 06-01'],
    ['予約は開催日の2週間前の土曜 9:00から', 'opens 05-29 09:00'],
    ['開催日の2週間前の土曜 9:00から', 'opens 05-29 09:00'],
    ['申込期間：1ヶ月前の正午から前日17時まで', 'opens 05-12 12:00 | closes 06-11 17:00'],
    ['予約開始：前月1日 10:00', 'opens 05-01 10:00'],
    ['予約は1か月前頃から', 'opens 1か月前頃から'],
    ['予約開始：5月初旬', 'opens 5月初旬'],
    ['満席', 'is full'],
    ['満員御礼', 'is full'],
    ['定員に達しました', 'is full'],
    ['定員に達したため、受付を終了しました。', 'is full'],
    ['キャンセル待ち受付中', 'is full'],
    ['受付終了', 'is full'],
    ['受付終了（申込締切：4月10日）', 'closes 04-10'],
    ['受付中', 'is available'],
    ['残りわずか', 'is available'],
    ['残席3', 'is available'],
    ['残席 0', 'is full'],
    ['受付中（満席になり次第締切）', 'is available'],
    ['<del>満席</del> 受付中', 'is available'],
    ['<img src="full.png" alt="満席">', 'is full'],
    ['台風接近のため中止します。', 'is cancelled_event'],
    ['会　場：本校 講堂　対　象：小学４～６年生', 'at 本校 講堂 | for 小学4～6年生'],
    ['<a href="../form?id=1">ご予約はこちら</a>', 'book /form?id=1'],
  ])('%s', async (line, facts) => expect(await talkWith(line)).toEqual([`${TALK} | ${facts}`]));

  test.each([
    '受付開始 13:30',
    '受付開始：6月12日（土）13:30',
    '13:30 開場',
    '満席になり次第締切',
    '定員に達し次第、受付を終了します。',
    '荒天時は中止の場合があります',
    '満席の場合は　キャンセル待ちを承ります',
    'キャンセル待ちは行っておりません。',
    '雨天の場合は6月19日（土）に順延します。',
    '更新日 2027年4月10日',
    '2027.04.10 更新',
    '休業日：8月10日（火）～16日（月）',
    '8月10日は事務室を閉めております。',
    'お電話は平日9:00～16:00',
    '終了後に個別相談会を行います。',
    '<!-- 5月8日（土）満席 -->',
    '<span style="display:none">満席</span>',
    '<a href="javascript:book()">予約する</a>',
  ])('%s adds nothing', async (line) => expect(await talkWith(line)).toEqual([TALK]));
});

test.each([
  '塾対象説明会 6月12日（土）',
  '高校説明会 6月12日（土）',
  '在校生保護者会 6月12日（土）',
  '体育祭（非公開） 6月12日（土）',
  '学校説明会 6月12日（土） 対象：中学3年生',
  '【高校】オープンスクール 6月12日（土）',
  '4月10日（土）に学校説明会を開催しました。',
  '合格者説明会 2月11日（金）',
  '第1回入試 2月1日（火）',
])('%s is no event for applicants', async (line) => {
  expect(await eventsOn(`<h1>説明会・イベント</h1><ul><li>${line}</li><li>文化祭 9月18日（土）</li></ul>`)).toEqual([
    '09-18 文化祭',
  ]);
});

test.each([
  ['6月5日（土）①9:30～②13:00～', ['06-05 09:30 見学会', '06-05 13:00 見学会']],
  ['6月5日（土）①9:30～（満席）②13:00～', ['06-05 09:30 見学会 | is full', '06-05 13:00 見学会']],
  [
    '6月5日（土）<br>午前の部 9:30～11:00 満席<br>午後の部 13:00～14:30 受付中',
    ['06-05 09:30 見学会 午前の部 | ends 11:00 | is full', '06-05 13:00 見学会 午後の部 | ends 14:30 | is available'],
  ],
  ['6月5日（土）<br>9:00 受付<br>9:30 校長挨拶<br>10:00～11:00 施設紹介', ['06-05 09:30 見学会 | ends 11:00']],
  ['6月5日（土）受付開始 9:00 開始 9:30', ['06-05 09:30 見学会']],
  ['6月5日（土）9:30～11:00（9:00受付開始）', ['06-05 09:30 見学会 | ends 11:00']],
  ['9月18日（土）、19日（日）9:00', ['09-18 09:00 見学会', '09-19 09:00 見学会']],
  ['9月18日（土）10:00、19日（日）9:00', ['09-18 10:00 見学会', '09-19 09:00 見学会']],
  ['7月21日～8月31日', ['07-21 見学会 | ends 08-31']],
  ['9月12日（土）10:00<br>10月10日', ['2026-09-12 10:00 見学会', '2026-10-10 見学会']],
  ['<s>6月5日（土）</s> → 6月19日（土）', ['06-19 見学会']],
  ['<s>6月5日（土）</s> 中止', ['06-05 見学会 | is cancelled_event']],
])('days and times: %s', async (text, events) =>
  expect(await eventsOn(`<h2>見学会</h2><p>${text}</p>`)).toEqual(events),
);

test('a weekday that fits no near year goes to the operator', async () => {
  expect(await read('<h2>学校説明会</h2><p>6月12日（火）</p>')).toMatchObject({
    events: [],
    doubts: [expect.stringContaining('6月12日(火)')],
  });
});

test.each([
  ['ナイト説明会', 'info_session'],
  ['けやき祭', 'festival'],
  ['部活動体験会', 'open_campus'],
  ['入試体験会', 'trial_exam'],
  ['体育祭', 'other'],
])('%s is of type %s', (title, type) => expect(eventTypeOf(title)).toBe(type));
