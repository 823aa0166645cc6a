import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { REFERENCE_FOLDER, hasReferenceData } from '@kayoeru/dev/testing/requirements';
import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { identify } from './directory';
import { indexSchools } from './names';

describe.skipIf(!hasReferenceData())('the real schools', () => {
  let schools;
  let directory;
  beforeAll(() => {
    const rows = parse(readFileSync(join(REFERENCE_FOLDER, 'data/schools/schools.csv')), { columns: true });
    schools = rows.map((row) => ({ ...row, shortName: row.short_name }));
    directory = { schools: indexSchools(schools) };
  });
  const nameOf = (written) => schools.find(({ id }) => id === identify(directory, 'schools', written)).name;

  test('each is found by its id, its name, its short name and its name cut to 中', () => {
    for (const { id, name, shortName } of schools) {
      for (const written of [id, name, shortName, name.replace(/中学校$/, '中')])
        expect(nameOf(written), written).toBe(name);
    }
  });

  test.each([
    ['開成', '開成中学校'],
    ['開成 中学', '開成中学校'],
    ['私立開成中学校・高等学校', '開成中学校'],
    ['慶応中等部', '慶應義塾中等部'],
    ['慶応義塾普通部', '慶應義塾普通部'],
    ['慶応ＳＦＣ', '慶應義塾湘南藤沢中等部'],
    ['慶応湘南藤沢', '慶應義塾湘南藤沢中等部'],
    ['筑波大付属駒場', '筑波大学附属駒場中学校'],
    ['筑波大駒場', '筑波大学附属駒場中学校'],
    ['渋幕中', '渋谷教育学園幕張中学校'],
    ['都立小石川', '東京都立小石川中等教育学校'],
    ['都立両国高校附属', '東京都立両国高等学校附属中学校'],
    ['国学院大久我山', '國學院大學久我山中学校'],
    ['早稲田実業', '早稲田大学系属早稲田実業学校中等部'],
    ['青山学院中学校', '青山学院中等部'],
    ['開成高校', '開成中学校'],
    ['桜修館', '東京都立桜修館中等教育学校'],
    ['武蔵', '武蔵中学校'],
    ['渋谷幕張', '渋谷教育学園幕張中学校'],
    ['豊島岡女子', '豊島岡女子学園中学校'],
    ['鷗友学園', '鴎友学園女子中学校'],
    ['芝浦工大柏', '芝浦工業大学柏中学校'],
    ['法政第二', '法政大学第二中学校'],
    ['日大第二', '日本大学第二中学校'],
    ['佼成学園', '佼成学園中学校'],
  ])('%s is %s', (written, name) => {
    expect(nameOf(written)).toBe(name);
  });

  test.each([
    ['慶応', ['慶應義塾中等部', '慶應義塾普通部']],
    ['慶應義塾', ['慶應義塾中等部', '慶應義塾普通部']],
    ['渋谷教育学園', ['渋谷教育学園幕張中学校', '渋谷教育学園渋谷中学校']],
    ['開城中学校', ['開成中学校']],
    ['浦和高校', ['さいたま市立浦和中学校']],
    ['桜陰', ['桜蔭中学校']],
    ['世田谷中学校', ['世田谷学園中学校']],
    ['東京家政', ['東京家政学院中学校', '東京家政大学附属女子中学校']],
  ])('%s is not guessed, and its candidates are listed', (written, candidates) => {
    for (const candidate of candidates) expect(() => nameOf(written)).toThrow(candidate);
  });
});
