import { expect, test } from 'vitest';
import { initialOf } from './identity';

test.each([
  ['東京都立富士高等学校附属中学校', '都立富士', '富'],
  ['さいたま市立浦和中学校', null, '浦'],
  ['東京都立立川国際中等教育学校', null, '立'],
  ['共立女子中学校', null, '共'],
  ['筑波大学附属駒場中学校', '筑駒', '筑'],
  ['𠮷野中学校', null, '𠮷'],
])('the tile of %s (%s) shows %s', (name, shortName, initial) => {
  expect(initialOf({ id: '1', name, shortName, fictional: false })).toBe(initial);
});
