import { CLEAN_FILES, openImportRig } from '@kayoeru/dev/testing/importing';
import { pick } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

let rig;
beforeAll(async () => {
  rig = await openImportRig();
});
afterAll(() => rig.close());

async function contentsWith(name, content) {
  await rig.clear();
  await rig.load({ ...pick(CLEAN_FILES, ['stations.csv', 'schools.csv']), [name]: content });
  return rig.contents();
}

function same(title, name, written, clean) {
  test(`${title} gives what the clean file gives`, async () => {
    expect(await contentsWith(name, written)).toEqual(await contentsWith(name, clean));
  });
}

describe('scores', () => {
  const scores = (title, written, ...rows) =>
    same(title, 'scores.csv', written, ['school,year,scale,score,sex', ...rows].join('\n'));

  scores(
    "a column for each of 日能研's and 四谷大塚's chances of passing",
    '学校名,年度,四谷大塚,,日能研,,\n,,Cライン50,Aライン80,R2,R3,R4\n暁成,2026,67,71,64,68,72',
    'A,2026,yotsuya,71',
    'A,2026,nichinoken,72',
  );
  scores(
    'R4 among the years of 令和',
    '学校名,日能研R4,日能研R5\n暁成,70,71',
    'A,2022,nichinoken,70',
    'A,2023,nichinoken,71',
  );
  scores(
    'initials for the scales',
    '校名,年度,Y80,N(R4),S偏差値,No.\n暁成,R8,71,72,68,1',
    'A,2026,yotsuya,71',
    'A,2026,nichinoken,72',
    'A,2026,sapix,68',
  );
  scores(
    'years without their century',
    "学校名,模試,'25,’26\n暁成,合不合,70,71",
    'A,2025,yotsuya,70',
    'A,2026,yotsuya,71',
  );
  scores('bullets and footnotes', '学校名,年度,SAPIX\n◎暁成※1,2026,68', 'A,2026,sapix,68');
  scores(
    'captions above the header and between the rows',
    '2026年度 四谷大塚\n＜男子＞\n学校名,偏差値\n■東京都\nB,55\n＜女子＞\nB,58\n＜区別なし＞\nD,60',
    'B,2026,yotsuya,55,boys',
    'B,2026,yotsuya,58,girls',
    'D,2026,yotsuya,60',
  );
  scores(
    'notes below, as a sentence or in two cells',
    '学校名,年度,SAPIX\n暁成,2026,68\n数値は目安です。\n更新日,2026/4/1',
    'A,2026,sapix,68',
  );
  scores('captions for kinds of school', '学校名,年度,SAPIX\n【男子校】\n暁成,2026,68', 'A,2026,sapix,68');
  scores(
    'tables one below another, each with its own years',
    '学校名,模試,2026\nA,SAPIX,68\n\n学校名,模試,2023,2024\nB,SAPIX,50,51\n学校名,SAPIX,\n,2021,2022\nD,,60',
    'A,2026,sapix,68',
    'B,2023,sapix,50',
    'B,2024,sapix,51',
    'D,2022,sapix,60',
  );
});

describe('placements', () => {
  const placements = (title, written, ...rows) =>
    same(title, 'placements.csv', written, ['school,year,university,count,category', ...rows].join('\n'));

  placements('現役 in brackets', '学校名,年度,東大\n暁成,2026,150（107）', 'A,2026,東京大学,150');
  placements(
    '現役, 既卒 and 計 under each year',
    '学校名,大学名,2025年,,,2026年,,\n,,現役,既卒,計,現役,既卒,計\n暁成,東大,100,49,149,107,43,150',
    'A,2025,東京大学,149',
    'A,2026,東京大学,150',
  );
  placements(
    'sums, parts and groups among the universities',
    '学校名,大学名,2026\n暁成,東大,150\n暁成,（うち理三）,5\n暁成,国公立大 計,150\n暁成,GMARCH,98',
    'A,2026,東京大学,150',
    'A,2026,,98,GMARCH',
  );
  test('a count in brackets that cannot be a part is refused', async () => {
    await expect(contentsWith('placements.csv', '学校名,年度,東大\n暁成,2026,107(150)')).rejects.toThrow('"107(150)"');
  });
});

same(
  "an exam's season in the title, and its time with its date",
  'exams.csv',
  '令和10年度 入試日程\n学校名,入試名,試験日時,科目\n暁成,算数,2/1 15:00,算数1科',
  'school,label,date,slot,subjects\nA,算数,2028-02-01,pm,other',
);
same(
  'a line with the station, and the mode with the minutes',
  'access.csv',
  '学校名,最寄り駅,所要時間\n暁成,若葉線「若葉台」駅,徒歩約8分\nB,JR若葉台駅(北口),バスで15分',
  'school,station,mode,minutes\nA,S1,walk,8\nB,S1,bus,15',
);
same(
  'a prefecture only in the address',
  'schools.csv',
  '学校コード,学校名,設置者,所在地,緯度,経度\nX,月見坂中学校,私立,〒224-0001 神奈川県横浜市都筑区1,35.5,139.6',
  'id,name,type,address,lat,lng,prefecture\nX,月見坂中学校,private,〒224-0001 神奈川県横浜市都筑区1,35.5,139.6,kanagawa',
);
same(
  'narrow kana',
  'events.csv',
  '学校名,イベント名,開催日\n暁成,ｵｰﾌﾟﾝｷｬﾝﾊﾟｽ,2027/6/12',
  'school,title,starts_at\nA,オープンキャンパス,2027-06-12',
);

test.each(['2027/6/12,1:30～3:00', '2027年6月12日 ２時,'])('an event at %s is not put in the night', async (cells) => {
  const written = `学校名,イベント名,開催日,開催時間\n暁成,説明会,${cells}`;
  await expect(contentsWith('events.csv', written)).rejects.toThrow('would be at night');
});
