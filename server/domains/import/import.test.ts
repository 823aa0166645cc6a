import { CLEAN_FILES, openImportRig } from '@kayoeru/dev/testing/importing';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

let rig;
beforeAll(async () => {
  rig = await openImportRig();
});
afterAll(() => rig.close());
beforeEach(async () => {
  await rig.clear();
  await rig.load(CLEAN_FILES);
});

/** Each row of a query as one text, a null being an empty place. */
const rows = async (query) => (await rig.query(query)).map((row) => Object.values(row).join('|'));
const SITTINGS =
  'select school_id, date::text, label, slot, sex, returnee, subjects::text, yotsuya, sapix from exam_sessions';
const EVENTS = `select title, type, starts_at::text, ends_at::text, capacity_status from events`;

test('clean files are stored as they are written', async () => {
  expect(
    await rows(
      `select name, type, gender, class_start, has_returnee_exam, top_uni_pass_rate from schools where id = 'A'`,
    ),
  ).toEqual(['暁成中学校|private|boys|08:10:00|false|12.5']);
  expect(await rows('select name, color, position, station_id from lines join line_stops on line_id = id')).toEqual([
    '若葉線|#1D61E7|1|S1',
    '若葉線|#1D61E7|2|S2',
  ]);
  expect(await rows('select * from access_routes')).toEqual(['A|S2|walk|8', 'B|S1|bus|15']);
  expect(await rows(SITTINGS)).toContain('B|2027-02-01|第1回|pm|girls|false|{two,four}|55|');
  expect(await rows('select school_id, year, scale, sex, score from score_histories')).toContain('A|2026|sapix||67.5');
  expect(
    await rows(
      'select category, university, count, graduates from placement_histories natural join graduating_classes where year = 2026 order by 3',
    ),
  ).toEqual(['|東京大学|0|396', 'GMARCH||98|396']);
  expect(await rows(EVENTS)).toContain('学校説明会|info_session|2027-06-12 10:00:00+09|2027-06-12 12:00:00+09|full');
  expect(await rows('select kind, selector from sources order by 1')).toEqual(['events|#main', 'news|']);
  expect(await rows('select body, published_at::text from interviews')).toEqual([
    '一段落目です。\n二段落目には、"引用" と , があります。|2026-04-01 00:00:00+09',
  ]);
  expect(
    await rows('select email, role, alias, subjects, capacity from teachers join profiles on profiles.id = user_id'),
  ).toEqual(['sato@kayoeru.test|teacher|さとう先生|算数,理科|3']);
});

describe('importing again', () => {
  test('writes nothing', async () => {
    const versions = () =>
      rows('select xmin from events union all select xmin from schools union all select xmin from exam_sessions');
    const before = [await rig.contents(), await versions()];
    const { tables, notes } = await rig.load(CLEAN_FILES);
    expect(tables.filter(({ added, changed, removed }) => added + changed + removed > 0)).toEqual([]);
    expect(notes).toEqual([]);
    expect([await rig.contents(), await versions()]).toEqual(before);
  });

  test("keeps a teacher's own capacity and a newer seat status, until the file itself changes", async () => {
    await rig.query(`update teachers set capacity = 0; update events set capacity_status = 'full'`);
    const { notes } = await rig.load(CLEAN_FILES);
    expect(await rows('select distinct capacity, capacity_status from teachers, events')).toEqual(['0|full']);
    expect(notes).toContain(
      'teachers.csv, row 2, column capacity: The stored value was changed after this one was imported, and is kept.',
    );

    await rig.load({
      'teachers.csv': 'email,capacity\nsato@kayoeru.test,5',
      'events.csv': 'school,title,capacity_status\nA,学校説明会,available',
    });
    expect(await rows(`select capacity, capacity_status from teachers, events where title = '学校説明会'`)).toEqual([
      '5|available',
    ]);
  });

  test("keeps families' favourites, memos and switches when their school and event change", async () => {
    await rig.query(`
      insert into favorites (user_id, school_id) select id, 'A' from profiles;
      insert into memos (user_id, school_id, text, edited_at) select id, 'A', '第一志望', now() from profiles;
      insert into event_prefs (user_id, event_id, saved) select profiles.id, events.id, true from profiles, events where title = '学校説明会'`);
    const kept =
      'select name, text, starts_at::text from favorites natural join memos, schools, event_prefs join events on events.id = event_id where schools.id = memos.school_id';

    await rig.load({
      'schools.csv': 'id,name\nA,暁成学園中学校',
      'events.csv': 'school,title,starts_at\nA,学校説明会,2027-06-12 9:30',
    });
    expect(await rows(kept)).toEqual(['暁成学園中学校|第一志望|2027-06-12 09:30:00+09']);

    await rig.load({ 'events.csv': 'id,school,title,starts_at\ne1,A,学校説明会,2027-06-12 9:30' });
    await rig.load({ 'events.csv': 'id,starts_at\ne1,2027-06-19 9:30～11:00' });
    expect(await rows(kept)).toEqual(['暁成学園中学校|第一志望|2027-06-19 09:30:00+09']);
    expect(await rows(EVENTS)).toHaveLength(3);
  });

  test("replaces a booking date with the school's own words, and those with a date", async () => {
    const booking = `select booking_opens_at::text, booking_opens_text from events where title = '学校説明会'`;
    await rig.load({ 'events.csv': 'school,title,予約開始\nA,学校説明会,約1か月前' });
    expect(await rows(booking)).toEqual(['|約1か月前']);
    await rig.load({ 'events.csv': 'school,title,予約開始\nA,学校説明会,2027/5/13 午前9時' });
    expect(await rows(booking)).toEqual(['2027-05-13 09:00:00+09|']);
  });

  test('tells families of a change once, and of an unchanged file never', async () => {
    await rig.query(`insert into favorites (user_id, school_id) select id, 'A' from profiles`);
    const reopened = { 'events.csv': CLEAN_FILES['events.csv'].replace('full', 'available') };
    for (const files of [CLEAN_FILES, reopened, reopened]) await rig.load(files);
    expect(await rows('select kind from announcements')).toEqual(['seat_opened']);
  });

  test('adds an event of the same title on another day, or with another id', async () => {
    await rig.load({ 'events.csv': 'id,school,title,starts_at\ne1,A,学校説明会,2027-10-09 10:00' });
    await rig.load({ 'events.csv': 'id,school,title,starts_at\ne2,A,学校説明会,2027-10-09 14:00' });
    expect(await rows(`select count(*) from events where title = '学校説明会'`)).toEqual(['3']);
  });

  test("corrects a sitting's date within its season, and adds the next season's beside it", async () => {
    const { notes } = await rig.load({
      'exams.csv': 'school,date,label,subjects\nA,2027-02-02,第1回,four\nA,2028-02-01,第1回,four',
    });
    expect(await rows(`${SITTINGS} where school_id = 'A' order by 2`)).toEqual([
      'A|2027-02-02|第1回|am||false|{four}|71|67.5',
      'A|2028-02-01|第1回|||false|{four}||',
    ]);
    expect(notes).toEqual(['exams.csv, row 2: Taken as a correction of the stored row of the same name.']);
  });

  test('moves the stations of a renumbered line', async () => {
    await rig.load({ 'lines.csv': 'line_id,position,station_id\nL1,2,S1\nL1,3,S2\nL1,4,S3' });
    expect(await rows('select position, station_id from line_stops order by 1')).toEqual(['2|S1', '3|S2', '4|S3']);
  });
});

describe('a file with only some columns', () => {
  test('updates only those, and does not rename a school that it names loosely', async () => {
    const { tables, notes } = await rig.load({
      'schools.csv': '学校名,始業時刻,担当\n暁成中,8:20,佐藤\n桜応中等部,8:30,佐藤',
    });
    expect(await rows(`select name, official_url, class_start from schools where id = 'A'`)).toEqual([
      '暁成中学校|https://gyosei.example/|08:20:00',
    ]);
    expect(tables).toEqual([{ name: 'schools', added: 0, changed: 1, removed: 0, unchanged: 1 }]);
    expect(notes).toEqual(['schools.csv: Ignored columns: 担当.']);
  });

  test('finds a row by as much of its key as tells it apart', async () => {
    await rig.load({
      'exams.csv': 'school,label,sapix\nB,第1回,48',
      'lines.csv': 'line_id,color\nL1,#000000',
      'placements.csv': 'school,year,graduates\nA,2026,390',
    });
    expect(await rows(SITTINGS)).toContain('B|2027-02-01|第1回|pm|girls|false|{two,four}|55|48');
    expect(await rows('select color, count(*) from lines, line_stops group by 1')).toEqual(['#000000|2']);
    expect(await rows('select graduates from graduating_classes order by year')).toEqual(['400', '390']);
  });

  test('can complete rows that another file of the same import adds', async () => {
    await rig.clear();
    await rig.load({
      'a/schools.csv': 'school,note\n暁成,通学区域あり',
      'a/exams.csv': 'school,label,shutoken\n暁成,第1回,78',
      ...CLEAN_FILES,
    });
    expect(
      await rows(
        `select note, yotsuya, shutoken from schools join exam_sessions on school_id = schools.id where school_id = 'A'`,
      ),
    ).toEqual(['通学区域あり|71|78']);
  });

  test('keeps a stored value under an empty cell, and clears it under a dash', async () => {
    const { notes } = await rig.load({
      'schools.csv': 'id,official_url,class_start\nA,,-',
      'scores.csv': 'school,scale,2025,2026\nA,sapix,,-',
    });
    expect(await rows(`select official_url, class_start from schools where id = 'A'`)).toEqual([
      'https://gyosei.example/|',
    ]);
    expect(await rows(`select year from score_histories where scale = 'sapix'`)).toEqual(['2025']);
    expect(notes).toEqual([
      'schools.csv, row 2, column official_url: An empty cell keeps the stored value. To clear it, write -.',
    ]);
  });

  test("keeps boys' and girls' scores apart from those for both", async () => {
    await rig.load({ 'scores.csv': '学校名,年度,四谷大塚(男子),四谷大塚(女子)\nB,2026,54,57' });
    expect(await rows(`select sex, score from score_histories where school_id = 'B' order by 2`)).toEqual([
      'boys|54',
      '|55',
      'girls|57',
    ]);
  });

  test('makes a sitting for each sex that has a score, where they run across', async () => {
    await rig.load({
      'exams.csv':
        '学校名,試験日,入試名,科目,四谷大塚,,SAPIX(80%),\n,,,,男子,女子,男子,女子\nA,2/4,後期,4科,70,-,66,-\nB,2/4,後期,4科,54,57,,50\nD,2/4,後期,4科,-,-,,',
    });
    expect(
      await rows(`select school_id, sex, yotsuya, sapix from exam_sessions where label = '後期' order by 1, 2`),
    ).toEqual(['A|boys|70|66', 'B|boys|54|', 'B|girls|57|50', 'D|||']);
  });

  test('does not count a university twice when its category comes or goes', async () => {
    await rig.load({ 'placements.csv': 'school,year,category,university,count\nA,2025,国公立,東京大学,151' });
    await rig.load({ 'placements.csv': 'school,year,university,count\nA,2025,東大,152' });
    expect(
      await rows(`select category, count from placement_histories where year = 2025 and university is not null`),
    ).toEqual(['国公立|152']);
  });
});

describe('options', () => {
  test('a dry run reports what the import would, and saves nothing', async () => {
    await rig.clear();
    const empty = await rig.contents();
    const dry = await rig.load(CLEAN_FILES, { dryRun: true });
    expect(await rig.contents()).toEqual(empty);
    expect(dry.tables).toEqual((await rig.load(CLEAN_FILES)).tables);
  });

  test('the year of entry settles exam dates that have no year', async () => {
    await rig.load(
      { 'list.csv': '学校名,試験日,入試名,科目\nE,12月1日,推薦,2科\nE,1/20,一般,4科' },
      { named: true, as: 'exams', set: { year: '2029' } },
    );
    expect(await rows(`select date::text from exam_sessions where school_id = 'E' order by 1`)).toEqual([
      '2028-12-01',
      '2029-01-20',
    ]);
  });

  test("a nationwide table loads without its unknown schools, or our schools' namesakes elsewhere", async () => {
    const files = {
      'scores.csv':
        '学校名,都道府県,年度,日能研\n暁成,東京,2026,72\n暁成,大阪府,2026,50\n六甲山,,2026,?\n桜応義塾,神奈川県,2026,64',
    };
    expect((await rig.attempt(files)).problems).toHaveLength(3);
    const { notes } = await rig.load(files, { skipUnknownSchools: true });
    expect(await rows(`select school_id, score from score_histories where scale = 'nichinoken'`)).toEqual([
      'A|72',
      'C|64',
    ]);
    expect(notes).toEqual([
      'scores.csv, row 3, column 学校名: Skipped. "大阪府" is outside the six prefectures.',
      'scores.csv, row 4, column 学校名: Skipped. "六甲山" is not among the schools.',
    ]);
  });
});
