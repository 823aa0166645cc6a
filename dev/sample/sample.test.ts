import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PREFECTURES, metresBetween } from '@kayoeru/contract/geography';
import { DAY_MS, dayOf, shiftDay } from '@kayoeru/contract/time';
import { digestDayOf } from '@kayoeru/contract/news';
import { spellingKey } from '@kayoeru/server/core/search-key';
import { parse } from 'csv-parse/sync';
import { omit, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { REFERENCE_FOLDER, hasReferenceData } from '../testing/requirements';
import { startTestServer } from '../testing/server';
import { eventsOf } from './events';
import { FEATURED_SCHOOLS } from './featured-schools';
import { loadSample } from './load';
import { newsOf } from './news';
import { SAMPLE_LINES, SAMPLE_STATIONS, stationNamed } from './rail';
import { SAMPLE_SCHOOLS } from './schools';
import { usualSetting } from './setting';
import { sittingsOf } from './sittings';

const anyMoment = fc.date({ min: new Date('2026-01-01'), max: new Date('2032-01-01'), noInvalidDate: true });

test('every station is on a line, within a train ride of its neighbour', () => {
  expect(new Set(SAMPLE_LINES.flatMap((line) => line.stations.map(({ id }) => id))).size).toBe(SAMPLE_STATIONS.length);
  const hops = SAMPLE_LINES.flatMap((line) => windowed(line.stations, 2));
  expect(hops.filter(([from, to]) => metresBetween(from, to) > 21_000)).toEqual([]);
});

test('schools have names of their own, each with its reading', () => {
  expect(new Set(SAMPLE_SCHOOLS.map((school) => school.shortName)).size).toBe(SAMPLE_SCHOOLS.length);
  for (const { kana } of [...SAMPLE_SCHOOLS, ...SAMPLE_STATIONS]) expect(kana).toMatch(/^[ぁ-んー]+$/);
});

test.runIf(hasReferenceData())('no school has the name or short name of a real one', () => {
  const real = parse<any>(readFileSync(join(REFERENCE_FOLDER, 'data/schools/schools.csv')), { columns: true });
  const realNames = real.flatMap((school) => [school.name, school.short_name]).map(spellingKey);
  const lookalikes = SAMPLE_SCHOOLS.filter(({ name, shortName }) =>
    realNames.some((realName) => realName === spellingKey(name) || realName.includes(spellingKey(shortName))),
  );
  expect(lookalikes).toEqual([]);
});

test.each([
  ['saitama', '2031-01-10'],
  ['chiba', '2031-01-20'],
  ['tokyo', '2031-02-01'],
  ['kanagawa', '2031-02-01'],
])('general sittings in %s begin on %s', (prefecture, firstDay) => {
  const days = SAMPLE_SCHOOLS.filter(({ station }) => station.prefecture === prefecture)
    .flatMap((school) => sittingsOf(school, 2031))
    .filter((sitting) => !sitting.returnee)
    .map((sitting) => sitting.date);
  expect(days.toSorted()[0]).toBe(firstDay);
});

test('on any day the featured schools have news, and booking that opens that day and the next', () => {
  fc.assert(
    fc.property(anyMoment, (now) => {
      const opening = FEATURED_SCHOOLS.flatMap(({ id }) => eventsOf(id, now)).map((event) =>
        dayOf(event.bookingOpensAt),
      );
      const digests = FEATURED_SCHOOLS.flatMap(({ id }) => newsOf(id, now)).map((item) => digestDayOf(item.postedAt));
      expect(opening).toEqual(expect.arrayContaining([dayOf(now), shiftDay(dayOf(now), 1)]));
      expect(digests).toContain(dayOf(now));
    }),
  );
});

test('as days pass, only the seats of a listed event change', () => {
  fc.assert(
    fc.property(anyMoment, fc.constantFrom(...SAMPLE_SCHOOLS), (now, { id }) => {
      const detailsAt = (time: Date) => eventsOf(id, time).map((event) => omit(event, ['capacityStatus']));
      const nextWeek = new Date(now.getTime() + 7 * DAY_MS);
      const stillToCome = detailsAt(now).filter((event) => new Date(event.startsAt) > nextWeek);
      expect(stillToCome).not.toEqual([]);
      expect(detailsAt(nextWeek)).toEqual(expect.arrayContaining(stillToCome));
    }),
  );
});

describe('served', async () => {
  const server = await startTestServer();
  await loadSample(server.db, { ...usualSetting(), now: new Date('2030-04-01T00:00:00+09:00') });
  afterAll(() => server.close());

  test.each(['武蔵小杉', '柏', '宇都宮'])('some schools are within an hour of %s', async (name) => {
    const parent = await server.signIn({ homeStationId: stationNamed(name).id });
    await expect.poll(async () => (await parent.get('/schools?maxMinutes=60')).body.schools?.length).toBeGreaterThan(2);
  });

  test('schools of all six prefectures are marked fictional, and examine in the season under way', async () => {
    const parent = await server.signIn();
    const { schools } = (await parent.get('/schools')).body;
    expect(new Set(schools.map((school: any) => school.prefecture))).toEqual(new Set(PREFECTURES));
    for (const school of schools) {
      expect(school).toMatchObject({
        fictional: true,
        firstExamDate: expect.stringMatching(/^(2030-1[12]|2031-0[12])/),
      });
    }
  });
});
