import { expect, test } from 'vitest';
import { eventsOn } from '@kayoeru/dev/testing/pages';

test.each<[string, string, string[]]>([
  [
    'a table whose cells span rows',
    `<table><tr><th>行事</th><th>開催日</th><th>時間</th><th>予約開始</th><th>状況</th></tr>
     <tr><td rowspan=2>学校説明会</td><td>6/12(土)</td><td>14:00～15:30</td><td>5/12(水)</td><td>満席</td></tr>
     <tr><td>7/10(土)</td><td>10:00</td><td>6/10(木)</td><td></td></tr>
     <tr><td>文化祭</td><td>9/18(土)</td><td>―</td><td>不要</td><td></td></tr></table>
     <p>※満席の回はキャンセル待ちができます。会場はいずれも本校です。</p>`,
    [
      '06-12 14:00 学校説明会 | ends 15:30 | at 本校 | opens 05-12 | is full',
      '07-10 10:00 学校説明会 | at 本校 | opens 06-10',
      '09-18 文化祭 | at 本校',
    ],
  ],
  [
    'a table with its headers at the left',
    `<h2>入試説明会</h2><table><tr><th></th><th>第1回</th><th>第2回</th></tr>
     <tr><th>日時</th><td>10月9日(土) 10:00</td><td>11月6日(土) 14:00</td></tr>
     <tr><th>申込締切</th><td>10月7日</td><td>11月4日</td></tr><tr><th>対象</th><td colspan=2>6年生</td></tr></table>`,
    [
      '10-09 10:00 第1回 入試説明会 | for 6年生 | closes 10-07',
      '11-06 14:00 第2回 入試説明会 | for 6年生 | closes 11-04',
    ],
  ],
  [
    'a table with two rows of headers and the date in three columns',
    `<table><tr><th rowspan=2>月</th><th rowspan=2>日</th><th rowspan=2>曜</th><th rowspan=2>名称</th><th colspan=2>予約</th></tr>
     <tr><th>開始</th><th>締切</th></tr>
     <tr><td rowspan=2>7</td><td>24</td><td>土</td><td>サイエンスラボ</td><td>6/24</td><td>7/22</td></tr>
     <tr><td>31</td><td>土</td><td>〃</td><td>7/1</td><td>7/29</td></tr></table>`,
    ['07-24 サイエンスラボ | opens 06-24 | closes 07-22', '07-31 サイエンスラボ | opens 07-01 | closes 07-29'],
  ],
  [
    'definition lists under headings, with one rule for booking',
    `<h1>受験生の方へ</h1><div class=head><h2>第１回 学校説明会</h2><p>Briefing</p></div>
     <dl><dt>日時</dt><dd>6月12日（土）<br>14:00～15:30</dd><dt>内容</dt><dd><ul><li>校内見学</li><li>個別相談会</li></ul></dd><dt>場所</dt><dd>講堂</dd></dl>
     <h2>学校見学</h2><p>随時受付中です。</p><p>対象：どなたでも</p>
     <h2>オープンスクール</h2><dl><dt>日時</dt><dd>7月17日（土）</dd></dl>
     <h2>お申し込みについて</h2><p>予約は各開催日の1か月前から受け付けます。</p><p><a href="/form">予約サイト</a></p>`,
    [
      '06-12 14:00 第1回 学校説明会 | ends 15:30 | at 講堂 | opens 05-12 | book /form',
      '07-17 オープンスクール | opens 06-17 | book /form',
    ],
  ],
  [
    'cards that give the date first',
    `<h2>入試イベント</h2><div>
     <article><span class=cat>説明会</span><div class=date><p>6/</p><p>12</p><p>SAT</p></div><h3>はじめての青葉</h3><p>10:00〜12:00 / 定員80組</p><a href="/r/1">予約する</a></article>
     <article><span class=badge>満席</span><div class=date><span>7.10</span> <span>sat</span></div><h3>授業体験会</h3><p>校内見学、個別相談</p><p>小学5・6年生対象</p></article></div>`,
    ['06-12 10:00 はじめての青葉 | ends 12:00 | book /r/1', '07-10 授業体験会 | for 小学5・6年生 | is full'],
  ],
  [
    'a list of dates and then names',
    `<dl><dt>6月12日(土)</dt><dd>学校説明会（要予約）</dd><dt>9月18日(土)・19日(日)</dt><dd>若葉祭（文化祭）</dd></dl>`,
    ['06-12 学校説明会', '09-18 若葉祭(文化祭)', '09-19 若葉祭(文化祭)'],
  ],
  [
    'an old page made of line breaks inside a layout table',
    `<table><tr><td><a href=/>HOME</a><br><a href=s.html>学校説明会</a></td><td><font size=4>■学校説明会</font><br>
     第1回　6月12日（土）　10:00～<br>第2回　10月9日（土）　14:00～<br>※第1回は満席となりました。<br><br>
     <b>体育祭</b><br>5月22日（土）　予備日 5月23日（日）<br>場所：第二グラウンド</td></tr></table>`,
    ['06-12 10:00 第1回 学校説明会 | is full', '10-09 14:00 第2回 学校説明会', '05-22 体育祭 | at 第二グラウンド'],
  ],
  [
    'a page shared with the high school, beside the exam dates',
    `<title>入試情報｜青葉中学校・高等学校</title><h2>中学校</h2><h3>学校説明会</h3><p>6月12日（土）</p>
     <h3>入試日程</h3><table><tr><th>回</th><th>日程</th></tr><tr><td>第1回</td><td>2月1日（火）</td></tr></table>
     <h2>高等学校</h2><h3>学校説明会</h3><p>6月19日（土）</p>`,
    ['06-12 学校説明会'],
  ],
  [
    'tabs for the two schools',
    `<ul><li>中学校</li><li>高等学校</li></ul><div id=junior-high><p>学校説明会 6/12(土)</p></div><div id=senior><p>学校説明会 6/19(土)</p></div>`,
    ['06-12 学校説明会'],
  ],
  [
    'tabs that only their order ties to their panels',
    `<ul><li>高等学校<li>中学校</ul><div><div class=tab-panel>学校説明会 6/19(土)</div><div class=tab-panel>学校説明会 6/12(土)</div></div>`,
    ['06-12 学校説明会'],
  ],
  [
    'a column for each school',
    `<table><tr><th><th>中学校<th>高等学校<tr><th>体験入学<td>6/5(土)<br>10/2(土)<td>10/23(土)<br>11/27(土)</table>`,
    ['06-05 体験入学', '10-02 体験入学'],
  ],
  [
    'a tick for each school',
    `<table><tr><th>月日<th>曜<th>名称<th>中学<th>高校<tr><td>7月4日<td>日<td>進学フェア<td><td>○<tr><td>8月21日・22日<td>土・日<td>私学展<td>○<td>○</table>`,
    ['08-21 私学展', '08-22 私学展'],
  ],
  [
    'a row that stacks its dates, times and booking days',
    `<table><tr><th>名称<th>開催日<th>時間<th>予約開始<tr><td>入試問題<br>説明会<td>5/8(土)<br>6/12(土)<td>10:00～<br>14:00～<td>4/8<br>5/12</table>`,
    ['05-08 10:00 入試問題説明会 | opens 04-08', '06-12 14:00 入試問題説明会 | opens 05-12'],
  ],
  [
    'rows with two days in a cell',
    `<table><tr><th>区分<th>月日<th>内容<tr><td>中学<td>9/11(土)<br>9/12(日)<td>文化祭<tr><td>高校<td>10/2(土)<br>10/9(土)<td>説明会</table>`,
    ['09-11 文化祭', '09-12 文化祭'],
  ],
  [
    'a date spread over cells with no headers',
    `<table><tr><td>学校説明会<td>6月<td>12日<td>（土）<td>13時30分～</table>`,
    ['06-12 13:30 学校説明会'],
  ],
  [
    'a badge before a title that repeats the day',
    `<li><span>満席</span><h2>合同説明会（5/15）</h2><p>開催日：2027/05/15 ＠青葉学院高等部</p></li>`,
    ['05-15 合同説明会 | at 青葉学院高等部 | is full'],
  ],
  [
    'fees under a passing mention',
    `<p>特待生制度は学校説明会でご説明します。<table><tr><th>第1期<td>4月27日</table>`,
    [],
  ],
  [
    'rows that begin with their state',
    `<table><tr><td>受付終了<td>5/8(土)<td>見学会<tr><td><td>6/12(土)<td>学校説明会</table>`,
    ['05-08 見学会 | is full', '06-12 学校説明会'],
  ],
  [
    'clubs that are booked apart',
    `<h2>部活動体験会</h2><table><tr><th>部活動<th>実施日<th>状況<tr><td>野球部<td>6/19(土)<td>満席<tr><td>科学部<td>6/19(土)<td>受付中</table>`,
    ['06-19 部活動体験会 野球部 | is full', '06-19 部活動体験会 科学部 | is available'],
  ],
  [
    'other dates beside the one that is labelled',
    `<h2>文化祭</h2><dl><dt>入場券配付<dd>9月10日（金）<dt>開催日<dd>9月25日（土）<dt>写真展示<dd>9月27日（月）</dl>`,
    ['09-25 文化祭'],
  ],
  [
    'the same in a table',
    `<h2>入試体験会</h2><table><tr><th>日程<td>12月19日（日）<tr><th>答案返却<td>12月24日（金）</table>`,
    ['12-19 入試体験会'],
  ],
  [
    'a page whose title could be a label',
    `<title>イベント｜青葉中学校</title><div><p>JUN</p><p>12</p><p>SAT</p></div><p>学校説明会</p>`,
    ['06-12 学校説明会'],
  ],
  [
    'a list that names each event once',
    `<p>学校説明会 第1回 6/12(土)<br>第2回 10/9(土)<br>文化祭 9/18(土)<br>9/19(日)</p>`,
    ['06-12 学校説明会 第1回', '10-09 第2回 学校説明会', '09-18 文化祭', '09-19 文化祭'],
  ],
  [
    'a day over its events',
    `<h3>11月21日（日）</h3><ul><li>入試体験会 8:30<li>入試説明会 9:00</ul>`,
    ['11-21 08:30 入試体験会', '11-21 09:00 入試説明会'],
  ],
  [
    'a public school’s numbered notice',
    `<h2>入学者選抜に係る学校説明会について</h2><p>１　期　日<p>７月２９日（木）９：３０<p>２　会　場　市民会館`,
    ['07-29 09:30 学校説明会 | at 市民会館'],
  ],
  [
    'a booking service’s list',
    `<h1>イベント一覧</h1><table><tr><td>受付中</td><td>【6年生対象】第1回入試説明会</td><td>開催日時：2027/10/09(土) 10:00 ～ 11:30<br>受付期間：2027/04/01(木) 09:00 ～ 2027/10/08(金) 23:59</td></tr>
     <tr><td>満員</td><td>部活動体験</td><td>開催日時：2027/07/03(土) 13:00 ～ 15:00</td></tr></table>`,
    [
      '10-09 10:00 第1回入試説明会 | ends 11:30 | for 6年生 | opens 04-01 09:00 | closes 10-08 23:59 | is available',
      '07-03 13:00 部活動体験 | ends 15:00 | is full',
    ],
  ],
  [
    'rounds whose booking dates are listed apart',
    `<h2>学校説明会</h2><h3>日時</h3><ul><li>第1回 6月12日(土)</li><li>第2回 7月10日(土)</li></ul>
     <h3>予約開始</h3><ul><li>第1回 5月12日(水)</li><li>第2回 6月10日(木)</li></ul><h3>会場</h3><p>記念講堂</p>`,
    ['06-12 第1回 学校説明会 | at 記念講堂 | opens 05-12', '07-10 第2回 学校説明会 | at 記念講堂 | opens 06-10'],
  ],
  [
    'the year’s calendar',
    `<h1>年間行事</h1><ul><li>4月8日 入学式</li><li>5月20日 芸術鑑賞</li><li>6月5日 奨学金説明会</li><li>9月18日 文化祭</li><li>10月2日 合唱祭（非公開）</li></ul>`,
    ['09-18 文化祭'],
  ],
  [
    'an event announced in a post’s prose',
    `<article><h1>夏の催しについて</h1><time>2027.04.10</time><p>本校では、7月24日（土）午前10時より、小学5・6年生を対象とした「理科実験教室」を本校理科室にて開催します。お申し込みは6月24日（木）からです。</p></article>`,
    ['07-24 10:00 理科実験教室 | at 本校理科室 | for 小学5・6年生 | opens 06-24'],
  ],
  [
    'a post that moves one event and calls off another',
    `<h1>説明会の日程変更と体験授業中止のお知らせ</h1><p>2027年4月12日</p>
     <p>6月12日（土）に予定しておりました第1回学校説明会は、6月26日（土）14時に変更いたします。また、7月3日（土）の体験授業は中止とさせていただきます。</p>`,
    ['06-26 14:00 第1回学校説明会 | was 06-12', '07-03 体験授業 | is cancelled_event'],
  ],
  [
    'a report that goes on to the next round',
    `<h1>第1回学校説明会を開催しました</h1><p>4月10日（土）、多くの方にお越しいただきました。次回は6月12日（土）です。</p>`,
    ['06-12 学校説明会'],
  ],
])('%s', async (_, html, events) => expect(await eventsOn(html)).toEqual(events));
