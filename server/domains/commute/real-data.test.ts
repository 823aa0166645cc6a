import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CommuteSummary } from '@kayoeru/contract/commute';
import { metresBetween } from '@kayoeru/contract/geography';
import { toMinutes } from '@kayoeru/contract/time';
import { TIMETABLE_DAY, readRealRailway } from '@kayoeru/dev/testing/real-railway';
import { REFERENCE_FOLDER, hasReferenceData } from '@kayoeru/dev/testing/requirements';
import { parse } from 'csv-parse/sync';
import { sumBy, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { type CommuteService, commutesOf } from './commutes';
import { type Railways, buildNetwork } from './network/build';
import type { Gate } from './network/gates';

const readCases = (name: string) => parse<any>(readFileSync(join(REFERENCE_FOLDER, 'cases', name)), { columns: true });

describe.runIf(hasReferenceData())('on the real timetable', () => {
  let railways: Railways;
  let gates: Gate[];
  let commutes: CommuteService;
  beforeAll(async () => {
    ({ railways, gates } = await readRealRailway());
    commutes = commutesOf(railways, gates, TIMETABLE_DAY);
  });

  test('every stop belongs to the expected station', () => {
    const { platforms } = buildNetwork(railways, TIMETABLE_DAY);
    const found = railways.feeds[0].platforms.flatMap(({ id }, index) =>
      platforms[index].stationId ? `${platforms[index].stationId} ${id}` : [],
    );
    expect(found.sort()).toEqual(
      readCases('station-platforms.csv')
        .map((row) => `${row.station_id} ${row.stop_id}`)
        .sort(),
    );
  });

  test('every expected commute comes out exactly', async () => {
    const cases = readCases('commutes.csv');
    expect(cases.length).toBeGreaterThan(3000);
    for (const row of cases) {
      const from = await commutes.from({ stationId: row.station_id, usualStart: row.start_time });
      const found = [0, 1, 2, 3].map((limit) => [
        `minutes_max_${limit}_transfers`,
        String(from.summaryTo(row.school_id, limit)?.minutes ?? ''),
      ]);
      expect({ ...row, ...Object.fromEntries(found) }).toEqual(row);
    }
  });

  test('和光市 to 元町・中華街 is one train', async () => {
    const [home, end] = ['和光市', '元町・中華街'].map((name) =>
      railways.stations.find((station) => station.name === name)!,
    );
    const gate: Gate = { ...gates[0], access: [{ stationId: end.id, mode: 'walk', minutes: 5 }] };
    const from = await commutesOf(railways, [gate], TIMETABLE_DAY).from({ stationId: home.id, usualStart: '08:30' });
    expect(from.routeTo(gate.id, 0)?.legs.map(({ staysAboard }) => staysAboard)).toEqual([false, true, true, false]);
  });

  test("a route's legs connect in place and time, and with waits and spare minutes add up to its minutes", async () => {
    const anyCommute = [
      fc.constantFrom(...railways.stations),
      fc.constantFrom(...gates),
      fc.constantFrom('07:00', '08:15', '09:30'),
      fc.nat(3),
    ] as const;
    await fc.assert(
      fc.asyncProperty(...anyCommute, async (home, gate, usualStart, limit) => {
        const from = await commutes.from({ stationId: home.id, usualStart });
        const route = from.routeTo(gate.id, limit);
        fc.pre(route !== null);
        const { legs } = route;

        const waits = windowed(legs, 2).map(([leg, next]) => {
          expect(next.from).toBe(leg.to);
          expect(metresBetween(leg.path.at(-1)!, next.path[0])).toBeLessThan(1000);
          return toMinutes(next.departure) - toMinutes(leg.arrival);
        });
        expect(Math.min(0, ...waits, route.spareMinutes)).toBe(0);
        expect(sumBy(legs, (leg) => leg.minutes) + sumBy(waits, Number) + route.spareMinutes).toBe(route.minutes);
        expect(metresBetween(home, legs[0].path[0])).toBeLessThan(1000);
        expect(legs.at(-1)).toMatchObject({ to: gate.name, arrival: route.arrival });
        expect(toMinutes(legs[0].departure) - toMinutes(route.latestDeparture)).toBe(5);

        const boardings = legs.slice(0, -1).filter((leg) => leg.mode !== 'walk' && !leg.staysAboard);
        expect(route.transfers).toBe(Math.max(boardings.length - 1, 0));
        expect(route.transfers).toBeLessThanOrEqual(limit);
        expect(from.summaryTo(gate.id, limit)).toEqual(CommuteSummary.parse(route));
      }),
      { numRuns: 3000 },
    );
  });
});
