import { expect, test } from 'vitest';
import { type LastSearch, resumeSearch } from './last-search';

const last: LastSearch = {
  childSex: 'girls',
  scoreScale: 'yotsuya',
  query: { genders: ['girls'], scale: 'sapix', minScore: 50, maxMinutes: 40 },
};

test('a first search lists the schools that take the child', () => {
  expect(resumeSearch(null, { childSex: 'boys', scoreScale: 'sapix' })).toEqual({
    genders: ['boys', 'coed'],
    scale: 'sapix',
  });
  expect(resumeSearch(null, { childSex: null, scoreScale: 'sapix' })).toEqual({ scale: 'sapix' });
});

test('the last search stands while the settings do', () => {
  expect(resumeSearch(last, last)).toEqual(last.query);
});

test('a change of the child’s sex presets the gender filter again', () => {
  expect(resumeSearch(last, { ...last, childSex: 'boys' })).toEqual({ ...last.query, genders: ['boys', 'coed'] });
});

test('a change of scale drops a score range, unless the range was on that scale', () => {
  expect(resumeSearch(last, { ...last, scoreScale: 'shutoken' })).toEqual({
    genders: ['girls'],
    scale: 'shutoken',
    maxMinutes: 40,
  });
  expect(resumeSearch(last, { ...last, scoreScale: 'sapix' })).toEqual(last.query);
});
