import type { SchoolSummary } from '@kayoeru/contract/school';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Ring } from './geometry/outline';
import type { Point } from './geometry/plane';
import { encloses } from './geometry/polygons';
import { layOutMarks } from './marks/layout';
import { overlaps, pinAt } from './marks/mark';
import { type Pin, type Scene, areasOf, pinsOf } from './scene';

const VIEW = { width: 630, height: 1000 };

function school(id: string, minutes: number | null, fields: Partial<SchoolSummary> = {}) {
  const commute = minutes === null ? null : { minutes };
  return {
    id,
    name: `${id}中学校`,
    shortName: null,
    lat: 35.71,
    lng: 139.7,
    score: null,
    commute,
    ...fields,
  } as SchoolSummary;
}

const sceneOf = (pins: Pin[], chosenId?: string): Scene => ({
  home: { x: 0, y: 0 },
  pins,
  area: [],
  band: [],
  route: [],
  chosenId,
});
const covers = (rings: Ring[], point: Point) => rings.filter((ring) => encloses(ring, point)).length % 2 === 1;

const near = (middle: number) => fc.integer({ min: -800, max: 800 }).map((steps) => middle + steps / 10_000);
const inCentralTokyo = { lat: near(35.7), lng: near(139.7), minutes: fc.nat(130) };
const anySchools = fc
  .array(fc.record({ ...inCentralTokyo, score: fc.option(fc.integer({ min: 30, max: 73 })) }), {
    minLength: 60,
    maxLength: 200,
  })
  .map((all) => all.map(({ minutes, ...fields }, index) => school(`${index}`, minutes, fields)));

test('the band holds the schools over the limit by up to ten minutes', () => {
  const schools = [40, 41, 50, 51, null].map((minutes) => school(`${minutes}`, minutes));
  expect(pinsOf(schools, 40, []).map((pin) => `${pin.school.id} ${pin.isInBand}`)).toEqual([
    '40 false',
    '41 true',
    '50 true',
  ]);
});

test('an area reaches as far from a station as the minutes that are left allow', () => {
  const area = areasOf([{ lat: 35.7, lng: 139.7, minutes: 30 }], [])(40);
  expect([630, 650].map((x) => covers(area, { x, y: 1 }))).toEqual([true, false]);
});

test('each area covers all the pins of its class', () => {
  fc.assert(
    fc.property(
      anySchools,
      fc.array(fc.record(inCentralTokyo)),
      fc.integer({ min: 10, max: 120 }),
      (schools, stations, limit) => {
        const [area, band] = [limit, limit + 10].map(areasOf(stations, schools));
        expect(pinsOf(schools, limit, []).filter((pin) => !covers(pin.isInBand ? band : area, pin))).toEqual([]);
      },
    ),
  );
});

test('no label or name overlaps another at any zoom, and a pan changes none', () => {
  fc.assert(
    fc.property(anySchools, fc.integer({ min: 6, max: 400 }), (schools, metresAPoint) => {
      const scene = sceneOf(pinsOf(schools, 120, ['1', '2']), '0');
      const stations = scene.pins.map(({ x, y }, index) => ({ x: y, y: x, text: `駅${index}` }));
      const [marks, panned] = [0, 40].map((pan) =>
        layOutMarks(scene, { x: pan * metresAPoint, y: 0, scale: 1 / metresAPoint }, VIEW, stations),
      );

      const boxes = [...marks.pins.filter(({ look }) => look !== 'dot'), ...marks.names];
      expect(boxes.filter((box) => boxes.some((other) => other !== box && overlaps(box, other)))).toEqual([]);
      const looks = new Map(marks.pins.map(({ pin, look }) => [pin, look]));
      expect(panned.pins.filter(({ pin, look }) => (looks.get(pin) ?? look) !== look)).toEqual([]);
    }),
  );
});

test('of schools on one campus a favourite has the label, then the highest score, and close up each can be tapped', () => {
  const schools = [school('low', 30, { score: 40 }), school('high', 30, { score: 60 })];
  const marksAt = (scale: number, favorites: string[] = []) =>
    layOutMarks(sceneOf(pinsOf(schools, 60, favorites)), { x: 0, y: 0, scale }, VIEW);
  const labelled = (favorites: string[]) =>
    marksAt(1 / 30, favorites).pins.flatMap(({ pin, look }) => (look === 'label' ? pin.school.id : []));
  expect([labelled([]), labelled(['low'])]).toEqual([['high'], ['low']]);

  const marks = marksAt(1 / 10);
  expect(marks.pins.map(({ x, y }) => pinAt(marks, { x: x * 10, y: y * 10 }, 1 / 10)?.school.id)).toEqual([
    'high',
    'low',
  ]);
  const [{ x, y }] = marks.pins;
  expect([21, 23].map((below) => pinAt(marks, { x: x * 10, y: (y + below) * 10 }, 1 / 10)?.school.id)).toEqual([
    'high',
    undefined,
  ]);
});

test('a school just beside home keeps its label, which still covers it', () => {
  const scene = sceneOf(pinsOf([school('near', 10)], 60, []));
  const { home, pins } = layOutMarks(scene, { x: 0, y: 0, scale: 1 / 50 }, VIEW);
  const [label] = pins;
  expect(label.look).toBe('label');
  expect(overlaps(label, home)).toBe(false);
  expect(overlaps(label, { x: label.pin.x / 50, y: label.pin.y / 50, width: 0, height: 0 })).toBe(true);
});

test('a lesser station is named only far from the others', () => {
  const faraway = Array.from({ length: 200 }, (_, rank) => ({ x: 90_000, y: rank, text: '遠方' }));
  const stations = [{ x: 5000, y: 0, text: '主要' }, ...faraway, { x: 5000, y: 6000, text: '隣' }];
  const { names } = layOutMarks(sceneOf([]), { x: 0, y: 0, scale: 1 / 100 }, VIEW, [
    ...stations,
    { x: 5000, y: 20_000, text: '郊外' },
  ]);
  expect(names.map(({ text }) => text)).toEqual(['主要', '郊外']);
});
