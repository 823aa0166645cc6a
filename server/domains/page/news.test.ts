import { expect, test } from 'vitest';
import { eventsOn, newsOn } from '@kayoeru/dev/testing/pages';

const ITEMS = ['04-10 第１回学校説明会の予約を開始しました | /n/2', '04-08 入学式 | /n/1'];

test.each([
  [
    'links with a date and a category inside',
    `<ul><li><a href=/n/2><time>2027.04.10</time><span class="c-cat">入試広報部より</span><span>第１回学校説明会の予約を開始しました</span></a></li>
     <li><a href=/n/1><time>2027.04.08</time><span class="c-cat">学校生活</span><span>入学式</span></a></li></ul>`,
  ],
  [
    'a definition list',
    `<h2>新着情報</h2><dl><dt>令和9年4月10日</dt><dd><a href=/n/2>第１回学校説明会の予約を開始しました</a> NEW</dd><dt>令和9年4月8日</dt><dd><a href=/n/1>入学式</a></dd></dl>`,
  ],
  [
    'a table with no years',
    `<h2>お知らせ</h2><table><tr><td>4月10日(土)</td><td>中学</td><td><a href=/n/2>第１回学校説明会の予約を開始しました</a></td></tr>
     <tr><td>4月8日(木)</td><td>共通</td><td><a href=/n/1>入学式</a></td></tr></table>`,
  ],
  [
    'headings with the date below',
    `<h2><a href=/n/2>第１回学校説明会の予約を開始しました</a></h2><p>投稿日：2027年4月10日</p><p>お待ちしております。</p>
     <h2><a href=/n/1>入学式</a></h2><p>投稿日：2027年4月8日</p><p>新入生を迎えました。</p>`,
  ],
  [
    'lines with the date at the end',
    `<p>・<a href=/n/2>第１回学校説明会の予約を開始しました</a>（2027/4/10）<br>・<a href=/n/1>入学式</a>（2027/4/8）</p>`,
  ],
  [
    'cards with a link to read on',
    `<div><div><img src=a.jpg alt=""><p>2027-04-10</p><h3>第１回学校説明会の予約を開始しました</h3><p>今年も…</p><a href=/n/2>続きを読む</a></div>
     <div><p>2027-04-08</p><h3>入学式</h3><p>桜の下で…</p><a href=/n/1>続きを読む</a></div></div><p>最終更新 2027.04.12</p>`,
  ],
  [
    'a table with headers',
    `<h2>入試に関するお知らせ</h2><table><tr><th>件名<th>分類<th>掲載日
     <tr><td><a href=/n/2>第１回学校説明会の予約を開始しました</a><td>入学希望の方<td>2027年4月10日（土）
     <tr><td><a href=/n/1>入学式</a><td>日々の様子<td>2027年4月8日（木）</table>`,
  ],
  [
    'a blog with bylines',
    `<article><h2><a href=/n/2>第１回学校説明会の予約を開始しました</a></h2><p>投稿日時 : 04/10 教頭 カテゴリ:<a href=/c>入学希望の方</a></p></article>
     <article><h2><a href=/n/1>入学式</a></h2><p>投稿日時 : 04/08 教頭</p></article>`,
  ],
  [
    'lines with a linked or pictured category',
    `<dl><dt>2027.04.10<dd><a href=/category/exam/>入試広報</a><a href=/n/2>第１回学校説明会の予約を開始しました</a>
     <dt>2027.04.08<dd><img alt=行事><a href=/n/1>入学式</a></dl>`,
  ],
  [
    'cards with the year after the day',
    `<a href=/n/2><p>04.10 2027</p><p>第１回学校説明会の予約を開始しました</p></a><a href=/n/1><p>4月 8, 2027</p><p>入学式</p></a>`,
  ],
])('news as %s', async (_, html) => {
  expect(await newsOn(html)).toEqual(ITEMS);
  expect(await eventsOn(html)).toEqual([]);
});

test('an item with no link leads to its list', async () => {
  expect(await newsOn('<h2>お知らせ</h2><p>2027.4.10 制服が新しくなります</p>')).toEqual([
    '04-10 制服が新しくなります | /exam/',
  ]);
});

test('a schedule’s past rows are no news', async () => {
  const html =
    '<ul><li>2027年4月10日（土） <a href=/1>学校説明会</a></li><li>2027年6月12日（土） <a href=/2>学校説明会</a></li></ul>';
  expect(await newsOn(html)).toEqual([]);
});

test('a date in a headline is read from the day of its post', async () => {
  const html = `<ul><li>2027.04.10 <a href=/2>6月12日 学校説明会のご案内</a></li><li>2026.09.01 <a href=/1>10月3日 見学会のご案内</a></li></ul>`;
  expect(await eventsOn(html)).toEqual(['06-12 学校説明会', '2026-10-03 見学会']);
});
