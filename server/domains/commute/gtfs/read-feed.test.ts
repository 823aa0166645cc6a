import { randomBytes } from 'node:crypto';
import {
  CALENDAR,
  STOPS,
  feedTables,
  feedZip,
  itinerary,
  placeAt,
  railway,
  stopRow,
  zipOf,
} from '@kayoeru/dev/testing/railway';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { readFeed } from './read-feed';

const DATES = 'service_id,date,exception_type';
const RULES =
  'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id,to_trip_id,from_route_id,to_route_id';
const SIMPLE = { red: 'A 7:30, D 7:50' };

const routeOn = (trips: Record<string, string>, tables = {}, today?: string) =>
  railway({ feeds: [feedZip(trips, tables)], today }).route();
const firstLeg = async (...feed: Parameters<typeof routeOn>) => itinerary(await routeOn(...feed))?.[0];

describe('the day', () => {
  const trips = { 'usual weekday': 'A 7:30, D 7:50', 'special other': 'A 7:40, D 7:50' };
  const weekday = 'weekday,1,1,1,1,1,0,0,20270401,20280331';

  test('is no weekend, holiday or day with a special timetable, even if today is one', async () => {
    const tables = {
      calendar: [CALENDAR, weekday, 'other,0,0,0,0,0,1,1,20270401,20280331'],
      calendar_dates: [DATES, 'weekday,20270503,2', 'other,20270503,1', 'other,20270506,1'],
    };
    for (const today of ['2027-05-01', '2027-05-03', '2027-05-06'])
      expect(await firstLeg(trips, tables, today)).toContain('usual');
  });

  test('may come from calendar_dates alone', async () => {
    const holidays = ['20270503', '20270504', '20270505'].map((date) => `other,${date},1`);
    expect(
      await firstLeg(trips, { calendar: [], calendar_dates: [DATES, 'weekday,20270511,1', ...holidays] }),
    ).toContain('usual');
  });

  test('lies in the period of the timetable that is in force', async () => {
    const calendar = [CALENDAR, weekday, 'other,1,1,1,1,1,0,0,20280401,20991231'];
    expect(await firstLeg(trips, { calendar }, '2027-01-01')).toContain('usual');
    expect(await firstLeg(trips, { calendar }, '2028-04-01')).toContain('special');
    expect(await routeOn(trips, { calendar }, '2040-01-01')).toMatchObject({ minutes: 20, timetableExpiredOn: null });
  });

  test('is one of its last once the feed has expired, which the route tells', async () => {
    expect(await routeOn(SIMPLE, {}, '2028-03-31')).toMatchObject({ minutes: 30, timetableExpiredOn: null });
    expect(await routeOn(SIMPLE, {}, '2031-04-01')).toMatchObject({ minutes: 30, timetableExpiredOn: '2028-03-31' });
  });
});

describe('trips', () => {
  test('run at their frequencies, up to but not at the end time', async () => {
    const frequencies = [
      'trip_id,start_time,end_time,headway_secs',
      'red,06:00:00,07:00:00,1200',
      'red,07:00:00,07:32:00,480',
    ];
    expect(await firstLeg({ red: 'A 0:00, D 0:20' }, { frequencies })).toBe('07:24 A red D 07:44');
  });

  test('past 24:00 run on the morning after their service day', async () => {
    const calendar = [CALENDAR, 'weekday,1,1,1,1,0,0,1,20270401,20280331', 'friday,0,0,0,0,1,0,0,20270401,20280331'];
    const trips = { sleeper: 'H 23:00, A 31:10, D 31:40', 'late friday': 'A 31:30, D 31:50' };
    expect(await firstLeg(trips, { calendar })).toBe('07:10 A sleeper D 07:40');
  });

  test('time their untimed calls by distance', async () => {
    expect(await firstLeg({ red: 'A 7:00, B, D, E 7:40' })).toBe('07:00 A red D 07:30');
  });

  test('drop their seconds', async () => {
    expect(await firstLeg({ red: 'A 7:29:40 7:30:50, D 7:50:10' })).toBe('07:30 A red D 07:50');
  });

  test('take nobody on or off where they say so', async () => {
    const trips = {
      open: 'A 7:10 on, D 7:50 off',
      noBoarding: 'B 7:00, A 7:30 off, D 7:50',
      noAlighting: 'A 7:30, D 7:50 on, E 7:59',
    };
    expect(await firstLeg(trips)).toContain('open');
  });
});

describe('staying aboard', () => {
  const block = {
    'red weekday 1': 'A 7:30, B 7:40',
    'blue weekday 1': 'B 7:40, C 7:40',
    'green weekday 1': 'C 7:40, D 7:50',
  };

  test('is no transfer along a block, even with no dwell', async () => {
    const route = await routeOn(block);
    expect(itinerary(route)?.slice(0, 3)).toEqual([
      '07:30 A red B 07:40',
      '07:40 B +blue C 07:40',
      '07:40 C +green D 07:50',
    ]);
    expect(route?.transfers).toBe(0);
  });

  test('needs the trips of a block to meet, and no rule of type 5', async () => {
    expect(await routeOn({ ...block, 'blue weekday 1': 'E 7:40, C 7:40' })).toBeNull();
    expect(await routeOn(block, { transfers: [RULES, ',,5,,red,blue'] })).toBeNull();
  });

  test('follows rules of type 4 onto both halves of a train that divides', async () => {
    const trips = { joined: 'A 7:30, B 7:40', front: 'B 7:40, H 7:50', rear: 'B 7:41, D 7:50' };
    expect(await routeOn(trips, { transfers: [RULES, ',,4,,joined,front', ',,4,,joined,rear'] })).toMatchObject({
      transfers: 0,
    });
  });
});

describe('transfer rules', () => {
  const trips = { early: 'A 7:10, B 7:20', late: 'A 7:25, B 7:35', onward: 'B 7:40, D 7:50' };

  test('of type 3 forbid a change at a stop, between routes or between trips', async () => {
    expect(await routeOn(trips, { transfers: [RULES, 'B,B,3'] })).toBeNull();
    expect(await firstLeg(trips, { transfers: [RULES, 'B,B,3,,late,onward'] })).toContain('early');
    expect(await firstLeg(trips, { transfers: [RULES, 'B,B,3,,,,late,onward'] })).toContain('early');
  });

  test('give way to narrower ones', async () => {
    expect(await firstLeg(trips, { transfers: [RULES, 'B,B,1,,early,onward', 'B,B,3'] })).toContain('early');
  });

  test('for a parent station hold for its platforms, which may take their name and place from it', async () => {
    const stops = [...STOPS, 'B1,,,,B', 'B2,,,,B'];
    const onPlatforms = { early: 'A 7:10, B1 7:20', late: 'A 7:25, B1 7:35', onward: 'B2 7:40, D 7:50' };
    expect(await firstLeg(onPlatforms, { stops })).toBe('07:25 A late B 07:35');
    expect(await firstLeg(onPlatforms, { stops, transfers: [RULES, 'B,B,2,360'] })).toContain('early');
    expect(await firstLeg(onPlatforms, { stops, transfers: [RULES, 'B1,B2,2,120', 'B,B,2,360'] })).toContain('late');
  });
});

test('a bus feed joins a rail feed that uses the same ids', async () => {
  const rail = feedZip({ red: 'A 7:20, C 7:30' }, { transfers: [RULES, 'C,A,2,6000'] });
  const bus = feedZip(
    { red: 'A 7:35, B 7:50' },
    {
      stops: [STOPS[0], stopRow('A', placeAt(8100), 'C駅前'), stopRow('B', placeAt(12_200), '学園前')],
      routes: ['route_id,route_long_name,route_type,route_color', 'red,学01,3,00AA55'],
    },
  );
  const route = await railway({
    feeds: [rail, bus],
    stations: [{ id: 'A', name: 'A', ...placeAt(0) }],
    school: { access: [] },
  }).route();
  expect(itinerary(route)).toEqual([
    '07:20 A red C 07:30',
    '07:30 C walk C駅前 07:35',
    '07:35 C駅前 学01 学園前 07:50',
    '07:50 学園前 walk School 07:52',
  ]);
  expect(route).toMatchObject({
    transfers: 1,
    estimated: false,
    legs: [{}, {}, { mode: 'bus', color: '#00AA55' }, {}],
  });
});

describe('the archive', () => {
  const tables = feedTables({ red: 'A 7:30, B 7:40, D 7:50' });

  test.each([
    ['in a folder', zipOf(tables, '時刻表/gtfs/')],
    [
      'with a byte order mark, CRLF and blank lines',
      zipOf(tables, '', (rows) => `\ufeff${rows.join('\r\n')}\r\n\r\n,,\n`),
    ],
    [
      'with quotes and padding',
      zipOf(tables, '', (rows) => rows.map((row) => `"${row.replaceAll(',', '", "')}"`).join('\n')),
    ],
    [
      'with its calls out of order',
      zipOf({ ...tables, stop_times: [tables.stop_times[0], ...tables.stop_times.slice(1).reverse()] }),
    ],
  ])('reads the same %s', (_, zip) => {
    expect(readFeed(zip)).toEqual(readFeed(zipOf(tables)));
  });

  const withCall = (row: string) => zipOf({ ...tables, stop_times: [...tables.stop_times, row] });
  const withFile = (name: string, bytes: Uint8Array) => zipSync({ ...unzipSync(zipOf(tables)), [name]: bytes });

  test.each([
    ['not a zip file', strToU8('stop_id,stop_name')],
    ['larger than 64 MB', new Uint8Array(64 * 2 ** 20 + 1)],
    ['it has no stop_times.txt', zipOf({ stops: STOPS })],
    ['has no routes.txt', zipOf({ ...tables, routes: [] })],
    ['holds several feeds', withFile('bus/stop_times.txt', strToU8(''))],
    ['stops.txt is not in UTF-8', withFile('stops.txt', Uint8Array.of(0x89, 0x77))],
    ['stops.txt is not CSV', zipOf({ ...tables, stops: [...STOPS, 'X,"X,35,139'] })],
    [
      'stops.txt, line 10: stop_lat "139" is not from -90 to 90 degrees',
      zipOf({ ...tables, stops: [...STOPS, 'X,X,139,35'] }),
    ],
    ['stop "X" has no position', zipOf({ ...tables, stops: [...STOPS, 'X,X'] })],
    ['trips.txt has no service_id column', zipOf({ ...tables, trips: ['trip_id,route_id', 'red,red'] })],
    ['stop_times.txt, line 5: stop_id "Z" is not in stops.txt', withCall('red,Z,4,8:00,8:00')],
    ['line 5: trip_id "blue" is not in trips.txt', withCall('blue,E,4,8:00,8:00')],
    ['trip "red" has a call with no stop_id', withCall('red,,4,8:00,8:00')],
    ['line 5: stop_sequence is empty', withCall('red,E,,8:00,8:00')],
    ['line 5: arrival_time "8時" is not a time', withCall('red,E,4,8時,8:00')],
    ['trip "red" goes back in time at stop_sequence 4', withCall('red,E,4,7:00,7:00')],
    ['trip "red" has no time at its first or last stop', withCall('red,E,4,,')],
    ['no day of service', zipOf({ ...tables, calendar: [] })],
    ['Nothing in the feed runs on a weekday morning', feedZip({ evening: 'A 18:00, D 18:30' })],
  ])('is refused: %s', (message, zip) => {
    expect(() => readFeed(zip)).toThrow(message);
  });

  test('is refused unopened if it would unpack to too much', () => {
    const zip = Buffer.from(withFile('transfers.txt', randomBytes(2 ** 20)));
    const unpackedSizeOfLastFile = zip.lastIndexOf('PK\x01\x02') + 24;
    zip.writeUInt32LE(2 ** 29, unpackedSizeOfLastFile);
    expect(() => readFeed(zip)).toThrow('larger than 256 MB when unpacked');
  });

  test('with any one cell spoilt is either refused in words or can be searched', async () => {
    const cell = fc.constantFrom(
      '',
      '0',
      '-1',
      'A',
      'red',
      '99:59:59',
      '1e9',
      '"',
      'constructor',
      '__proto__',
      '99991231',
      '00000101',
    );
    const whole = {
      ...tables,
      transfers: [RULES, 'A,B,2,60,red,red,red,red'],
      frequencies: ['trip_id,start_time,end_time,headway_secs', 'red,7:00,8:00,600'],
    };
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(whole)),
        fc.nat(),
        fc.nat(),
        cell,
        async (table, row, column, value) => {
          const rows = whole[table].map((line: string) => line.split(','));
          rows[row % rows.length][column % rows[0].length] = value;
          const zip = zipOf({ ...whole, [table]: rows.map((cells: string[]) => cells.join(',')) });
          const outcome = await Promise.resolve()
            .then(() => railway({ feeds: [zip] }).route())
            .catch((error) => error);
          expect(outcome instanceof Error ? outcome.name : 'Error').toBe('Error');
        },
      ),
      { numRuns: 300 },
    );
  });
});
