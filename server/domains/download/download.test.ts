import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runKayoeru } from '@kayoeru/dev/testing/command';
import { REFERENCE_FOLDER, hasReferenceData } from '@kayoeru/dev/testing/requirements';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { parse } from 'csv-parse/sync';
import { strToU8, zipSync } from 'fflate';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { importPaths } from '../import/service';

const readCsv = (...path) => parse(readFileSync(join(...path)), { columns: true, bom: true });
const labels = readCsv(import.meta.dirname, 'school-labels.csv');
const idOf = (shortName) => labels.find((label) => label.short_name === shortName).id;

describe.skipIf(!hasReferenceData())('kayoeru download', () => {
  const upstream = (path) => readFileSync(join(REFERENCE_FOLDER, 'upstream', path), 'utf8');
  const zipOf = (geojson) => zipSync({ 'P29/P29.shp': strToU8(''), 'P29/P29.geojson': strToU8(geojson) }, { level: 0 });

  /** The publisher's file for Aichi, in which four schools have taken the codes of Tokyo's. */
  const tokyoFile = () =>
    upstream('schools/P29-23_23.geojson')
      .replace(/C123310000063(.*"coordinates": )\[.*?\]/, `${idOf('開成')}$1[139.7654, 35.7321]`)
      .replaceAll('C123310000090', idOf('桜蔭'))
      .replace('C123110000012', idOf('筑駒'))
      .replace(/C1232\d{8}/, idOf('両国'));

  let published;
  const publisher = createServer(({ url }, response) =>
    response.writeHead(url in published ? 200 : 404).end(published[url]),
  );
  let scratch;
  let folder;

  beforeAll(async () => {
    await once(publisher.listen(0, '127.0.0.1'), 'listening');
    scratch = await mkdtemp(join(tmpdir(), 'kayoeru-download-'));
  });
  afterAll(async () => {
    publisher.close();
    await rm(scratch, { recursive: true });
  });
  beforeEach(({ task }) => {
    folder = join(scratch, task.id);
    const aichi = zipOf(upstream('schools/P29-23_23.geojson'));
    published = Object.fromEntries([
      ...['station', 'line', 'register'].map((name) => [`/rail/${name}.csv`, upstream(`stations/${name}.csv`)]),
      ...['08', '09', '11', '12', '14'].map((code) => [`/ksj/P29-23_${code}_GML.zip`, aichi]),
      ['/ksj/P29-23_13_GML.zip', zipOf(tokyoFile())],
    ]);
  });

  function download() {
    const url = `http://127.0.0.1:${publisher.address().port}`;
    return runKayoeru(['download', folder, '--stations-url', `${url}/rail`, '--schools-url', `${url}/ksj/`]);
  }

  test('gives the stations and lines of the reference data, and the labelled schools, with their credits', async () => {
    expect(await download()).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('1816 stations, 146 lines and 4 schools'),
    });

    const comparable = ({ id, name, kana, prefecture, lat, lng }) => [id, name, kana, prefecture, +lat, +lng].join();
    expect(readCsv(folder, 'stations.csv').map(comparable).sort()).toEqual(
      readCsv(REFERENCE_FOLDER, 'data/rail/stations.csv').map(comparable).sort(),
    );
    const stops = readCsv(folder, 'lines.csv');
    const unnumbered = (stop) => ({ ...stop, position: null });
    expect(stops.map(unnumbered)).toEqual(readCsv(REFERENCE_FOLDER, 'data/rail/lines.csv').map(unnumbered));
    // 赤塚 and 水戸 are neighbours once 偕楽園 is left out.
    const joban = stops.filter((stop) => stop.line_id === '11229' && ['1122915', '1122917'].includes(stop.station_id));
    expect(joban.map(({ position }) => position)).toEqual(['15', '16']);

    const schools = Object.fromEntries(readCsv(folder, 'schools.csv').map((school) => [school.short_name, school]));
    expect(schools).toMatchObject({
      開成: {
        name: '東海中学校',
        prefecture: 'tokyo',
        type: 'private',
        gender: 'boys',
        lat: '35.732100',
        lng: '139.765400',
      },
      // It has two campuses, of which the first counts.
      桜蔭: { address: '愛知県名古屋市昭和区五軒家町6', gender: 'girls' },
      筑駒: { type: 'national' },
      両国: { type: 'public' },
    });
    expect(readCsv(folder, 'not-published.csv')).toHaveLength(labels.length - 4);
    expect(await readFile(join(folder, 'CREDITS.md'), 'utf8')).toMatch(
      /CC BY-SA 4\.0.*国土交通省.*CC BY 4\.0.*model-labelled/s,
    );
  });

  test('its folder imports, with what the operator filled in, and gives estimated commutes', async () => {
    await download();
    const form = join(folder, 'schools-to-fill-in.csv');
    await writeFile(
      form,
      (await readFile(form, 'utf8')).replace('東海中学校,,', '東海中学校,https://school.example/,8:10'),
    );
    expect((await download()).status).toBe(0);

    const server = await startTestServer();
    onTestFinished(() => server.close());
    await importPaths(server.db, [folder]);
    const parent = await server.signIn({ homeStationId: '100201' });
    await expect
      .poll(async () => (await parent.get(`/schools/${idOf('開成')}`)).body)
      .toMatchObject({
        officialUrl: 'https://school.example/',
        classStart: '08:10',
        commute: { estimated: true, transfers: 0 },
      });
  });

  test('a name that a spreadsheet would run stays text', async () => {
    published['/ksj/P29-23_13_GML.zip'] = zipOf(tokyoFile().replace('"東海中学校"', '"=1+1"'));
    await download();
    expect(readCsv(folder, 'schools-to-fill-in.csv').find(({ id }) => id === idOf('開成')).school).toBe("'=1+1");
    expect(await readFile(join(folder, 'schools-to-fill-in.csv'), 'utf8')).toMatch(/^\ufeffid,school,official_url/);
  });

  test('never overwrites a table that the operator has edited', async () => {
    await download();
    await writeFile(join(folder, 'schools.csv'), 'edited');
    expect(await download()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('already holds another schools.csv'),
    });
    expect(await readFile(join(folder, 'schools.csv'), 'utf8')).toBe('edited');
  });

  test.each([
    ['/ksj/P29-23_12_GML.zip', undefined, /P29-23_12_GML\.zip could not be downloaded.*404/s],
    ['/ksj/P29-23_12_GML.zip', '<html>Maintenance</html>', /P29-23_12_GML\.zip is not in the format/],
    ['/rail/line.csv', 'code,title\n1,山手線\n', /line\.csv is not in the format.*name/s],
    ['/ksj/P29-23_13_GML.zip', zipOf('{"features":[]}'), /list none of the schools/],
  ])('writes nothing, and names the cause, when %s is missing or has changed (%#)', async (path, content, cause) => {
    if (content) published[path] = content;
    else delete published[path];
    expect(await download()).toMatchObject({ status: 1, stderr: expect.stringMatching(cause) });
    expect(existsSync(folder)).toBe(false);
  });
});
