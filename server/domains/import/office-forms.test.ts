import { CLEAN_FILES, openImportRig } from '@kayoeru/dev/testing/importing';
import Encoding from 'encoding-japanese';
import { omit } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

let rig;
let clean;
beforeAll(async () => {
  rig = await openImportRig();
  await rig.load(CLEAN_FILES);
  clean = await rig.contents();
});
afterAll(() => rig.close());

/** Tests that the folder gives the same database when some files stand in for the clean ones of some tables. */
function same(title, tables, files, options?) {
  test(`${title} gives what the clean file gives`, async () => {
    await rig.clear();
    const others = omit(
      CLEAN_FILES,
      tables.split(' ').map((table) => `${table}.csv`),
    );
    await rig.load({ ...others, ...(typeof files === 'function' ? await files() : files) }, options);
    expect(await rig.contents()).toEqual(clean);
  });
}

describe('text files', () => {
  const text = CLEAN_FILES['schools.csv'];
  const lines = text.trim().split('\n');
  const eachRow = (change) => lines.map((line, index) => change(line.split(','), index).join(',')).join('\n');
  const utf16 = Buffer.from(`\ufeff${text.replaceAll(',', '\t')}`, 'utf16le');

  for (const [form, content] of Object.entries({
    'UTF-8 with a BOM': `\ufeff${text}`,
    Shift_JIS: Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' })),
    'UTF-16LE': utf16,
    'UTF-16BE': Buffer.from(utf16).swap16(),
    'Windows line ends': text.replaceAll('\n', '\r\n'),
    semicolons: text.replaceAll(',', ';'),
    'semicolons and decimal commas': `sep=;\n${text.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2')}`,
    'quotes and spaces around every cell': eachRow((cells) => cells.map((cell) => ` "${cell}　" `)),
    'columns in another order': eachRow((cells) => cells.reverse()),
    'headings in another case': eachRow((cells, row) =>
      row ? cells : cells.map((cell) => cell.toUpperCase().replaceAll('_', ' ')),
    ),
    'extra columns': eachRow((cells, row) => [row || 'No.', ...cells, row ? '済' : '確認', '']),
    'a title, empty rows and a remark': `首都圏 学校一覧\n作成日,2027/1/5\n\n${lines.join('\n,,,\n')}\n\n※ 学校の発表による`,
    'a header repeated for each page': lines.toSpliced(3, 0, lines[0]).join('\n'),
    'a row of units': lines.toSpliced(1, 0, ',,,,,,度,度,-,-,-,(%)').join('\n'),
    'a row given twice': `${text}${lines[1]}`,
  })) {
    same(form, 'schools', { 'schools.csv': content });
  }
  same('TSV', 'schools', { 'data/2027/Schools.TSV': text.replaceAll(',', '\t') });
  same("Excel's Unicode text", 'schools', { '学校一覧.txt': utf16 });
});

describe('Japanese names, headings and values', () => {
  same('stations and lines', 'stations lines', {
    '駅一覧.csv': `駅コード,駅名,ふりがな,ローマ字,都道府県,緯度,経度
Ｓ１,若葉台,わかばだい,Wakabadai,東京都,35.70,139.70
S2,小川町,おがわまち,-,東京,35.72,139.75
S3,小川町,おがわまち,－,埼玉県,36.05,139.26`,
    '路線.csv': '路線コード,路線名,色,順番,駅\nL1,若葉線,1D61E7,1,若葉台駅\nL1,〃,〃,2,S2',
  });
  same('schools', 'schools', {
    '学校マスタ.csv': `学校コード,学校名,略称,都道府県,設置区分,男女別,緯度,経度,ホームページ,始業時刻,帰国生入試,難関大合格率（％）
A,暁成中学校,-,東京都,私立,男子校,３５．７２１,139.751,https://gyosei.example/,８：１０,なし,12.5%
B,櫻應義塾中等部,櫻應中等部,東京都,私立,共学,35.701,139.701,-,8時30分,○,-
C,櫻應義塾普通部,-,神奈川県,私立,男子,35.55,139.64,なし,不明,-,非公表
D,東京都立若葉台中等教育学校,若中,東京都,都立,男女共学,35.702,139.702,,,,７％
E,髙嶺大学附属女子中学校,,千葉県,国立,女子校,35.6,140.1,,,,`,
  });
  same('access', 'access', {
    'アクセス.csv': '学校名,最寄り駅,交通手段,所要時間(分)\n暁成,S2,徒歩,８分\n桜応中等部,若葉台,バス,15',
  });
  same('exams', 'exams', {
    '2027年度入試日程.csv': `学校名,試験日,入試名,午前・午後,性別,試験科目,四谷大塚,サピックス偏差値
暁成中,2027/2/1,第1回,午前,-,４科,７１,67.5
桜応義塾中等部,2月1日(月)午後,第1回,,女子,2科・4科,55,-
〃,12月6日,帰国生,午前,男女,その他,-,-
都立若葉台,令和9年2月3日,一般枠,AM,共学,適性検査型,,60`,
  });
  same('exams with dates that lost their format', 'exams', {
    'exams.csv': CLEAN_FILES['exams.csv'].replaceAll('2027-02-01', '46419').replace('2027-02-03', '20270203'),
  });
  same('placements', 'placements', {
    '大学合格実績.csv': `学校名,年度,区分,大学名,合格者数,卒業生数,医学部
暁成,2025年度,,東大,150名,400,12
暁成,令和8年,,東京,0,396
暁成,R7,ＧＭＡＲＣＨ,,"1,062",400
暁成,2026,gmarch,,９８,
合計,,,,"1,310",`,
  });
  same('events with the date and the time apart', 'events', {
    '説明会.csv': `学校名,イベント名,開催日,開催時間,会場,予約開始,予約締切,予約URL,空き状況
暁成,学校説明会,2027年6月12日（土）,10:00～12:00,講堂,5月12日 9:00,6/10,https://gyosei.example/book,満席
暁成,暁祭,9月18日(土)・19日(日),終日,-,-,-,-,-
桜応中等部,入試体験会,2028/1/8,午後2時30分,,12月1日,,,受付中`,
  });
  same('events with a column for every part', 'events', {
    'events.csv': `学校名,行事名,種別,開始日,開始時刻,終了日,終了時刻,場所,申込開始日,申込開始時刻,申込締切日,申込URL,状況
暁成,学校説明会,説明会,2027/6/12,10:00,,12:00,講堂,2027/5/12,9:00,2027/6/10,https://gyosei.example/book,キャンセル待ち
暁成,暁祭,学園祭,2027/9/18,,2027/9/19,,,,,,,
B,入試体験会,プレテスト,2028/1/8,14:30～,,,,2027/12/1,,,,空きあり`,
  });
  same('sources, interviews and teachers', 'sources interviews teachers', {
    '巡回先.csv':
      '学校名,URL,種別,セレクタ\n暁成,https://gyosei.example/events,イベント,#main\n暁成,https://gyosei.example/news,お知らせ,',
    'インタビュー.csv':
      '学校名,タイトル,卒業年,本文,公開日\r\n暁成,六年間の部活動,令和6年,"一段落目です。\r\n二段落目には、""引用"" と , があります。",2026/4/1',
    '講師一覧.csv': 'メールアドレス,表示名,担当科目,受付上限\nＳａｔｏ@kayoeru.test,さとう先生,算数・理科,３件',
  });
});

describe('figures across the columns', () => {
  same('years', 'scores', {
    'scores.csv': '学校名,模試,2025年度,令和8年度\n暁成,四谷大塚,70,71\n暁成,SAPIX,66,67.5\nB,四谷,-,55',
  });
  same('scales', 'scores', {
    '学校別偏差値.csv': '学校名,年度,四谷大塚,サピックス\n暁成,2025,70,66\n暁成,2026,71,67.5\nB,2026,55,',
  });
  same('both in one heading', 'scores', {
    'scores.csv':
      '学校名,四谷大塚2025,2026年 四谷大塚 偏差値,sapix_2025,サピックス（2026）\n暁成,70,71,66,67.5\nB,,55,,',
  });
  same('both in two header rows', 'scores', {
    'scores.csv':
      '2027年度版 偏差値表\n学校名,四谷大塚,,サピックス,\n,2025,2026,2025,2026\n暁成,70,71,66,67.5\nB,-,55,-,-',
  });
  same(
    'years, with the scale from --set',
    'scores',
    { '四谷.csv': '学校名,2025,2026\n暁成,70,71\nB,,55', 'scores.csv': 'school,scale,2025,2026\nA,sapix,66,67.5' },
    { as: 'scores', set: { 模試: '四谷大塚' } },
  );
  same('universities', 'placements', {
    'placements.csv': '学校名,年度,卒業生数,東大,GMARCH,合計\n暁成,2025,400,150,1062,1212\n暁成,2026,396,0,98,98',
  });
  same('years of placements, with rows for the graduates and the total', 'placements', {
    'placements.csv':
      '学校名,区分,大学名,2025,2026\n暁成,,卒業生数,400,396\n暁成,,東京大学,150,0\n暁成,GMARCH,,1062,98\n暁成,,合計,1212,98',
  });
  same("a sitting's scales down the rows", 'exams', {
    'exams.csv': `school,date,label,slot,sex,subjects,scale,score
A,2027-02-01,第1回,am,,four,yotsuya,71
A,2027-02-01,第1回,am,,four,sapix,67.5
B,2027-02-01,第1回,pm,girls,four/two,yotsuya,55
B,2026-12-06,帰国生,am,,other,,
D,2027-02-03,一般枠,am,,aptitude,sapix,60`,
  });
});

describe('workbooks', () => {
  const workbook = (sheets) =>
    writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
  const date = (written, format = 'yyyy/m/d') => ({ value: new Date(`${written}Z`), format });
  const formatted = (value, format) => ({ value, format });
  const rowsOf = (name) =>
    CLEAN_FILES[name]
      .trim()
      .split('\n')
      .map((line) => line.split(',').map((cell) => (cell && +cell) || cell || null));

  same('per cent, time and true-or-false cells', 'schools', async () => {
    const rows = rowsOf('schools.csv');
    rows[1].splice(-3, 3, formatted(490 / 1440, 'h:mm'), false, formatted(0.125, '0.0%'));
    rows[2].splice(-3, 2, 510 / 1440, true);
    rows[4].splice(-1, 1, formatted(0.07, '0%'));
    return { 'schools.xlsx': await workbook({ Sheet1: rows }) };
  });
  same('date cells', 'events', async () => ({
    'events.xlsx': await workbook({
      Sheet1: [
        ['学校名', 'イベント名', '開催日', '開始時刻', '終了', '会場', '予約開始', '予約締切', '予約URL', '状況'],
        [
          '暁成',
          '学校説明会',
          date('2027-06-12T00:00', 'm"月"d"日"(aaa)'),
          formatted(10 / 24, 'h:mm'),
          formatted(0.5, 'h:mm'),
          '講堂',
          date('2027-05-12T09:00', 'yyyy/m/d h:mm'),
          '6/10',
          'https://gyosei.example/book',
          '満席',
        ],
        ['暁成', '暁祭', date('2027-09-18T00:00', '[$-411]ggge"年"m"月"d"日"'), null, date('2027-09-19T00:00')],
        [
          'B',
          '入試体験会',
          date('2028-01-08T00:00'),
          '14:30',
          null,
          null,
          date('2027-12-01T00:00'),
          null,
          null,
          '受付中',
        ],
      ],
    }),
  }));
  same('a sheet for each table, and one of notes', 'stations schools exams', async () => ({
    '2027.xlsx': await workbook({
      はじめに: [['この表の使い方']],
      入試日程: rowsOf('exams.csv'),
      学校一覧: rowsOf('schools.csv'),
      stations: rowsOf('stations.csv'),
    }),
  }));
  same('a sheet for each scale', 'scores', async () => ({
    '偏差値.xlsx': await workbook({
      四谷大塚: [
        ['学校名', 2025, 2026],
        ['暁成', 70, 71],
        ['B', null, 55],
      ],
      SAPIX: [
        ['学校名', 2025, 2026],
        ['暁成', 66, 67.5],
      ],
    }),
  }));
  same('cells merged across a title and a header', 'scores', async () => ({
    'scores.xlsx': await workbook({
      Sheet1: [
        [{ value: '偏差値', columnSpan: 5 }, null, null, null, null],
        [
          { value: '学校名', rowSpan: 2 },
          { value: '2025年度', columnSpan: 2 },
          null,
          { value: '2026年度', columnSpan: 2 },
          null,
        ],
        [null, '四谷大塚', 'SAPIX', '四谷大塚', 'SAPIX'],
        ['暁成', 70, 66, 71, 67.5],
        ['B', { value: '-', columnSpan: 2 }, null, 55],
        [{ value: '※ 合格可能性80%', columnSpan: 5 }, null, null, null, null],
      ],
    }),
  }));
  same('cells merged down the rows', 'scores', async () => ({
    'scores.xlsx': await workbook({
      Sheet1: [
        ['学校名', '模試', '年度', '偏差値'],
        [{ value: '暁成', rowSpan: 4 }, { value: '四谷大塚', rowSpan: 2 }, 2025, 70],
        [null, null, 2026, 71],
        [null, { value: 'SAPIX', rowSpan: 2 }, 2025, 66],
        [null, null, 2026, 67.5],
        ['B', '四谷大塚', 2026, 55],
      ],
    }),
  }));
  same('formulas, and formatting far below the data', 'schools', async () => {
    const parts = unzipSync(
      await workbook({ Sheet1: rowsOf('schools.csv').map((row) => row.map((cell) => cell ?? -1)) }),
    );
    const sheet = strFromU8(parts['xl/worksheets/sheet1.xml'])
      .replace('<v>12.5</v>', '<f>25/2</f><v>12.5</v>')
      .replace(/<c (r="\w+")[^>]*><v>-1<\/v>/g, '<c $1 t="str"><f>IF(1,"")</f><v></v>')
      .replace('</sheetData>', '<row r="250000"><c r="A250000" s="0"/></row></sheetData>');
    return { 'schools.xlsx': zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(sheet) }) };
  });
  same('the readings that Japanese Excel stores with typed text', 'schools', async () => {
    const parts = unzipSync(await workbook({ Sheet1: rowsOf('schools.csv') }));
    const strings = strFromU8(parts['xl/sharedStrings.xml']).replaceAll(
      '</si>',
      '<rPh sb="0" eb="1"><t>ヨミ</t></rPh></si>',
    );
    return { 'schools.xlsx': zipSync({ ...parts, 'xl/sharedStrings.xml': strToU8(strings) }) };
  });
});
