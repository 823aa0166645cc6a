import { array, assert, constantFrom, property, string } from 'fast-check';
import { toKatakana, toRomaji } from 'wanakana';
import { describe, expect, test } from 'vitest';
import { nameSearch, soundKey, spellingKey } from './search-key';

const SYLLABLES = 'あ い う え お か きょ しゅ しょ ちゃ ち つ ふ じ ず の ば ぽ ま や よ わ しん おん っか'.split(' ');
const readings = array(constantFrom(...SYLLABLES), { minLength: 1, maxLength: 8 }).map(
  (sounds) => `さ${sounds.join('')}`,
);

describe('spellingKey', () => {
  test.each([
    ['慶應義塾', '慶応義塾'],
    ['國學院', '国学院'],
    ['市ヶ谷', '市ケ谷'],
    ['ﾌｪﾘｽ', 'ふぇりす'],
    ['ＹＲＰ　野比', 'yrp野比'],
    ['元町・中華街', '元町中華街'],
    ['ガーデン'.normalize('NFD'), 'がーでん'],
  ])('%s is spelt as %s', (one, other) => {
    expect(spellingKey(one)).toBe(spellingKey(other));
  });

  test('keeps apart names that differ', () => {
    expect(spellingKey('かわさき')).not.toBe(spellingKey('かわざき'));
  });
});

describe('soundKey', () => {
  test.each([
    ['とうきょう', ['tokyo', 'Tōkyō', 'toukyou', 'ＴＯＫＹＯ']],
    ['しんばし', ['shimbashi', 'shinbashi', 'sinbasi']],
    ['しんおおくぼ', ['Shin-Ōkubo', "shin'okubo", 'shinookubo']],
    ['はっちょうぼり', ['hatchobori', 'hacchoubori']],
    ['おちゃのみず', ['ochanomizu', 'otyanomizu']],
    ['おういん', ['oin', 'ouin']],
  ])('%s sounds like %j', (kana, spellings) => {
    expect(spellings.map(soundKey)).toEqual(spellings.map(() => soundKey(kana)));
  });
});

describe('nameSearch', () => {
  const search = nameSearch(['逗子開成', '開成学園', '開成', '麻布'], (name) => [name, null]);

  test('lists whole matches, then beginnings, then the rest', () => {
    expect(search('開成')).toEqual(['開成', '開成学園', '逗子開成']);
  });

  test('finds everything for a blank and nothing for marks alone', () => {
    expect(search(' 　')).toHaveLength(4);
    expect(search('%')).toEqual([]);
    expect(search('.*')).toEqual([]);
  });

  test('finds a name by several of its parts, in any order', () => {
    const find = nameSearch(['東京都立小石川中等教育学校', '東京都立桜修館中等教育学校'], (name) => [name]);
    expect(find('小石川　都立')).toEqual(['東京都立小石川中等教育学校']);
  });

  test('finds a reading by either kana and by romaji, at every letter as it is typed', () => {
    assert(
      property(readings, (kana) => {
        const find = nameSearch([kana], (name) => [name]);
        for (const typed of [kana, toKatakana(kana), toRomaji(kana)]) {
          for (let length = 1; length <= typed.length; length++) expect(find(typed.slice(0, length))).toEqual([kana]);
        }
      }),
    );
  });

  test('takes any text, and finds only what it was given', () => {
    assert(
      property(string({ unit: 'binary' }), (text) => {
        expect(['逗子開成', '開成学園', '開成', '麻布']).toEqual(expect.arrayContaining(search(text)));
      }),
    );
  });
});
