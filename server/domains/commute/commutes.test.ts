import { STATIONS, STOPS, feedZip, itinerary, placeAt, railway, stopRow } from '@kayoeru/dev/testing/railway';
import { describe, expect, test } from 'vitest';

const LINKS = 'from_stop_id,to_stop_id,transfer_type,min_transfer_time';

describe('the best route', () => {
  test('is the last that arrives by the start time, and counts the minutes to spare', async () => {
    const feed = feedZip({ early: 'A 7:20, D 7:40', last: 'A 7:30, B 7:35, D 7:52', late: 'A 7:36, D 7:56' });
    const route = await railway({ feeds: [feed] }).route();
    expect(itinerary(route)).toEqual(['07:30 A last D 07:52', '07:52 D walk School 07:57']);
    expect(route).toMatchObject({
      minutes: 30,
      transfers: 0,
      latestDeparture: '07:25',
      spareMinutes: 3,
      estimated: false,
    });
    expect(route?.legs[0].path).toHaveLength(3);
  });

  test("follows the school's own start time where it has one", async () => {
    const feeds = [feedZip({ first: 'A 7:30, D 7:50', second: 'A 7:55, D 8:15' })];
    expect(await railway({ feeds, school: { classStart: '08:20' } }).route()).toMatchObject({
      startTime: '08:20',
      minutes: 25,
    });
  });

  test('has fewer transfers, then the earlier arrival, among those that leave equally late', async () => {
    const feed = feedZip({
      slow: 'A 7:30, D 7:55',
      quick: 'A 7:30, D 7:50',
      feeder: 'A 7:30, B 7:33',
      express: 'B 7:35, D 7:40',
    });
    expect(itinerary(await railway({ feeds: [feed] }).route())?.[0]).toBe('07:30 A quick D 07:50');
  });

  test('differs with the limit on transfers', async () => {
    const { route } = railway({
      feeds: [
        feedZip({
          direct: 'A 7:00, D 7:50',
          ac: 'A 7:20, C 7:43',
          ab: 'A 7:30, B 7:35',
          bc: 'B 7:37, C 7:42',
          cd: 'C 7:45, D 7:50',
        }),
      ],
    });
    const routes = await Promise.all([0, 1, 2, 3].map((limit) => route('A', limit)));
    expect(routes.map((found) => `${found?.minutes}/${found?.transfers}`)).toEqual(['60/0', '40/1', '30/2', '30/2']);
  });

  test('takes 130 minutes at most', async () => {
    const { route } = railway({ feeds: [feedZip({ dawn: 'A 5:49, B 5:50, D 7:00' })] });
    expect(await route('A')).toBeNull();
    expect(await route('B')).toMatchObject({ minutes: 130 });
  });
});

describe('changing', () => {
  test('takes two minutes on one platform', async () => {
    const feed = feedZip({ inTime: 'A 7:20, B 7:38', tooLate: 'A 7:30, B 7:39', onward: 'B 7:40, D 7:50' });
    expect(await railway({ feeds: [feed] }).route()).toMatchObject({ minutes: 40, transfers: 1 });
  });

  test('takes three minutes and the walk, up to 400 m, where the feed gives no links', async () => {
    const trips = { inTime: 'A 7:20, B 7:30', tooLate: 'A 7:25, B 7:31', onward: 'X 7:40, D 7:50' };
    const routeWith = (metres: number) =>
      railway({ feeds: [feedZip(trips, { stops: [...STOPS, stopRow('X', placeAt(4000 + metres))] })] }).route();
    expect(itinerary(await routeWith(399))?.slice(0, 2)).toEqual(['07:20 A inTime B 07:30', '07:30 B walk X 07:40']);
    expect(await routeWith(401)).toBeNull();
  });

  test('uses one link and never two', async () => {
    const trips = { first: 'A 7:00, B 7:10', other: 'C 6:00, H 6:10', onward: 'E 7:40, D 7:50' };
    const routeWith = (...links: string[]) =>
      railway({ feeds: [feedZip(trips, { transfers: [LINKS, ...links] })] }).route();
    expect(await routeWith('B,E,2,300')).toMatchObject({ transfers: 1 });
    expect(await routeWith('B,C,2,300', 'C,E,2,300')).toBeNull();
    expect(await routeWith('E,B,2,300')).toBeNull();
  });

  test('is not what setting off on foot along a link counts as', async () => {
    const feed = feedZip({ away: 'A 7:00, H 7:30', onward: 'B 7:40, D 7:50' }, { transfers: [LINKS, 'A,B,2,330'] });
    const route = await railway({ feeds: [feed] }).route('A', 0);
    expect(itinerary(route)?.slice(0, 2)).toEqual(['07:34 A walk B 07:40', '07:40 B onward D 07:50']);
  });
});

describe('the way to the gate', () => {
  const feeds = [feedZip({ train: 'A 7:00, C 7:15, D 7:20, E 7:25' })];
  const northOfD = (metres: number, school = {}) =>
    railway({ feeds, school: { ...placeAt(12_000 + metres), access: [], ...school } });

  test('is a walk from a platform within 960 m', async () => {
    const { route, commutes } = northOfD(950);
    expect(await route()).toMatchObject({ arrival: '07:35', endsByBus: false, estimated: false });
    expect(await commutes.stationsOf('school')).toEqual([
      { stationId: 'D', name: 'D', mode: 'walk', minutes: 15, estimated: false },
    ]);
  });

  test('is an estimated bus from farther, which is no transfer', async () => {
    const { route, commutes } = northOfD(1400);
    expect(await route('A', 0)).toMatchObject({ arrival: '07:36', endsByBus: true, estimated: true });
    expect(await commutes.stationsOf('school')).toMatchObject([
      { stationId: 'D', mode: 'bus', minutes: 16 },
      { stationId: 'E', mode: 'bus', minutes: 21 },
    ]);
  });

  test('is an estimate for a school whose position is approximate', async () => {
    expect(await northOfD(300, { isApproximate: true }).route()).toMatchObject({ estimated: true });
  });

  test("is only ever one of the operator's, where there are any", async () => {
    const route = await northOfD(100, { access: [{ stationId: 'C', mode: 'bus', minutes: 20 }] }).route();
    expect(itinerary(route)?.at(-1)).toBe('07:15 C bus School 07:35');
    expect(route).toMatchObject({ endsByBus: true, estimated: false });
  });

  test('may be the whole commute, even from a station with no train', async () => {
    expect(itinerary(await northOfD(300).route('D'))).toEqual(['07:55 D walk School 08:00']);
    expect(await railway({}).route('D')).toMatchObject({ minutes: 5, transfers: 0, spareMinutes: 0 });
  });
});

describe('without a timetable', () => {
  test('trains run every five minutes, at a minute a stop and a minute a kilometre, rounded cumulatively', async () => {
    const stations = STATIONS.map((station, index) => ({ ...station, ...placeAt(index * 1400) }));
    const route = await railway({ stations, lines: { red: 'ABCD' } }).route();
    expect(itinerary(route)?.[0]).toBe('07:45 A red D 07:52');
    expect(route?.estimated).toBe(true);
  });

  test('they run both ways, meet other lines, and skip a gap', async () => {
    const { route } = railway({ lines: { red: 'BA', blue: 'DCB', green: 'DE GH' } });
    expect(await route('A')).toMatchObject({ minutes: 25, transfers: 1 });
    expect(await route('H')).toBeNull();
  });

  test('they go on round a loop', async () => {
    expect(await railway({ lines: { loop: 'CDEFHBC' } }).route('B')).toMatchObject({
      transfers: 0,
      legs: [{ minutes: 10 }, {}],
    });
  });

  test('they cover only the hops that a feed leaves out, from its own platform', async () => {
    const { route } = railway({ feeds: [feedZip({ real: 'B 7:32, C 7:40, D 7:50' })], lines: { red: 'ABCD' } });
    expect(itinerary(await route('A'))?.slice(0, 2)).toEqual(['07:25 A red B 07:30', '07:32 B real D 07:50']);
    expect(await route('B')).toMatchObject({ minutes: 28, estimated: false });
  });

  test('a station on no line has a bus to the nearest that is served', async () => {
    const route = await railway({ feeds: [feedZip({ real: 'B 7:40, D 7:50' })] }).route('A');
    expect(itinerary(route)?.[0]).toBe('07:10 A bus B 07:37');
    expect(route?.estimated).toBe(true);
  });
});

test('the reach gives each station the minutes from the last departure that gets there by the start time', async () => {
  const feed = feedZip({ far: 'A 7:20, B 7:30, C 7:40', near: 'A 7:50, B 8:00, C 8:10', branch: 'C 7:45, D 7:55' });
  const { commutes } = railway({ feeds: [feed], stations: STATIONS.slice(0, 4) });
  const minutesWith = async (limit: number) =>
    (await commutes.reachFrom({ stationId: 'A', usualStart: '08:00' }, limit)).map(({ minutes }) => minutes);
  expect(await minutesWith(3)).toEqual([0, 10, 40, 40]);
  expect(await minutesWith(0)).toEqual([0, 10, 40]);
});
