import { STATIONS } from '@kayoeru/dev/testing/railway';
import { addStation } from '@kayoeru/dev/testing/rows';
import { type TestServer, type TestUser, startTestServer } from '@kayoeru/dev/testing/server';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { lineStops, lines } from '../station/model';
import { saveMapLayer } from './layer-import';

let server: TestServer;
let parent: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  for (const station of STATIONS.slice(0, 3)) await addStation(server.db, station);
  for (const id of ['AB', 'BC']) {
    await server.db.insert(lines).values({ id, name: id, color: '#DA0442' });
    await server.db
      .insert(lineStops)
      .values(id.split('').map((stationId, position) => ({ lineId: id, position, stationId })));
  }
  parent = await server.signIn({ homeStationId: 'A' });
});
afterAll(() => server.close());

const layer = (type: string, coordinates: unknown, properties = {}) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', properties, geometry: { type, coordinates } }],
  });
const baseMap = async () => (await parent.get('/map')).body;
const inRed = (...paths: number[][][]) => [{ color: '#DA0442', paths }];

test('a line is drawn through its stations until it has a track, which is simplified', async () => {
  const fromBToC = [
    [139.6, 35.536],
    [139.6, 35.5719],
  ];
  await expect.poll(baseMap).toMatchObject({
    land: [],
    tracks: inRed(
      [
        [139.6, 35.5],
        [139.6, 35.536],
      ],
      fromBToC,
    ),
    stations: [{ name: 'B' }, { name: 'A' }, { name: 'C' }],
  });

  const track = layer(
    'LineString',
    range(101).map((step) => [139.5 + step / 1000, 35.5, 12]),
    { line_id: 'AB' },
  );
  expect(await saveMapLayer(server.db, 'tracks', track)).toBe('added');
  expect(await saveMapLayer(server.db, 'tracks', `\ufeff${track}`)).toBe('unchanged');
  await expect.poll(baseMap).toMatchObject({
    tracks: inRed(
      [
        [139.5, 35.5],
        [139.6, 35.5],
      ],
      fromBToC,
    ),
  });
});

test('land is replaced whole, and islets too small to see are left out', async () => {
  const island = (size: number) => [
    [139, 35],
    [139 + size, 35],
    [139, 35 + size],
    [139, 35],
  ];
  await saveMapLayer(server.db, 'land', layer('Polygon', [island(2)]));
  expect(await saveMapLayer(server.db, 'land', layer('MultiPolygon', [[island(1)], [island(0.0001)]]))).toBe('changed');
  await expect.poll(baseMap).toMatchObject({ land: [island(1)] });
});

test.each([
  ['is not JSON', '{"type":'],
  ['at features[0].geometry.type', layer('Point', [139, 35])],
  ['longitude, then latitude', layer('Polygon', [[[35, 139]]])],
  ['larger than 20 MB', ' '.repeat(21 * 2 ** 20)],
])('a layer is refused: %s', async (message, text) => {
  await expect(saveMapLayer(server.db, 'land', text)).rejects.toThrow(message);
});

test("the reach starts at the user's home and keeps to the limit on transfers", async () => {
  const minutes = async (user: TestUser, query = '') =>
    (await user.get(`/map/reach${query}`)).body.stations.map((station: any) => station.minutes);
  await expect.poll(() => minutes(parent)).toEqual([0, 5, 15]);
  expect(await minutes(parent, '?maxTransfers=0')).toEqual([0, 5]);
  expect(await minutes(await server.signIn())).toEqual([]);
  expect((await parent.get('/map/reach?maxTransfers=4')).status).toBe(400);
  expect((await server.stranger.get('/map/reach')).status).toBe(401);
});
