import { expect, test } from 'vitest';
import { categoryOf, standardUniversityName } from './universities';

test.each([
  [
    '東京一科',
    '東京大学 東京大 東大 東京 京都大学 京大 一橋 一ツ橋大学 東京科学大 科学大 東京工業大学 東工大 医科歯科大',
  ],
  ['東京一科', '東大理三 東京大学理科一類 東京大（文一） 東京科学大学（旧東工大） 京大医学部 東京医科歯科大学医学部'],
  ['早慶上理', '早稲田 早大 早稲田大学政治経済学部 慶應義塾大学 慶応義塾 慶応 慶應大 慶大 上智 東京理科大学 理科大'],
  ['GMARCH', '学習院 明治 明大 青山学院大学 青学 立教大 中央大学 中央大法学部 法政'],
  ['その他', '東京都立大学 東京農工大学 東京工科大学 東京医科大学 東北大学 東洋大 京都産業大学 首都大学東京'],
  ['その他', '明治学院大学 明治薬科大学 中央学院大学 学習院女子大学 上智大学短期大学部 山口東京理科大学 大阪大学'],
])('counts under %s: %s', (category, names) => {
  expect(names.split(' ').filter((name) => categoryOf(name) !== category)).toEqual([]);
});

test('reads English names and stray spaces', () => {
  const names = ['The University of Tokyo', 'Keio University', ' 明治　大学 ', 'Tokyo University of Science'];
  expect(names.map(categoryOf)).toEqual(['東京一科', '早慶上理', 'GMARCH', '早慶上理']);
});

test('gives one spelling to a university, and leaves faculties and other universities as written', () => {
  const names = ['東大', '慶応', '東工大', '東大理三', '日大'];
  expect(names.map(standardUniversityName)).toEqual(['東京大学', '慶應義塾大学', '東京工業大学', '東大理三', '日大']);
});
