import { metresBetween } from '@kayoeru/contract/geography';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitted, pointUnder, revealing, zoomed } from './camera';
import { outlineOf } from './outline';
import { toPlace, toPoint } from './plane';
import { encloses, polygonsOf } from './polygons';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anyPlace = fc.record({ lat: between(34.9, 37.1), lng: between(138.9, 140.9) });
const anyPoint = fc.record({
  x: fc.integer({ min: -50_000, max: 50_000 }),
  y: fc.integer({ min: -50_000, max: 50_000 }),
});

test('the plane keeps places, and distances to 2%', () => {
  fc.assert(
    fc.property(anyPlace, anyPlace, (from, to) => {
      const [a, b] = [toPoint(from), toPoint(to)];
      const metres = metresBetween(from, to);
      expect(metresBetween(toPlace(a), from)).toBeLessThan(0.01);
      expect(Math.abs(Math.hypot(a.x - b.x, a.y - b.y) - metres)).toBeLessThan(0.02 * metres + 0.01);
    }),
  );
});

test('an outline encloses what its discs cover and nothing else, even where they touch or coincide', () => {
  const onGrid = (steps: number) => fc.nat(steps).map((step) => step * 500);
  const anyDiscs = fc.array(fc.record({ x: onGrid(12), y: onGrid(12), radius: onGrid(3) }), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  const probes = fc.sample(fc.noBias(fc.record({ x: fc.nat(7000), y: fc.nat(7000) })), 200);
  let holes = 0;
  fc.assert(
    fc.property(anyDiscs, (discs) => {
      const polygons = polygonsOf(outlineOf(discs));
      holes += polygons.flatMap((polygon) => polygon.holes).length;
      const wrong = probes.filter((probe) => {
        const depth = Math.max(...discs.map(({ x, y, radius }) => radius - Math.hypot(probe.x - x, probe.y - y)));
        const isEnclosed = polygons.some(
          (polygon) => encloses(polygon.outer, probe) && !polygon.holes.some((hole) => encloses(hole, probe)),
        );
        return Math.abs(depth) > 10 && isEnclosed !== depth > 0;
      });
      expect(wrong).toEqual([]);
    }),
    { numRuns: 300 },
  );
  expect(holes).toBeGreaterThan(0);
});

test('a fitted or revealing view shows every point clear of the cards, and then has no need to move', () => {
  const frame = { width: 390, height: 760, top: 170, bottom: 280 };
  fc.assert(
    fc.property(fc.array(anyPoint, { minLength: 1 }), anyPoint, (points, from) => {
      for (const camera of [fitted(points, frame), revealing(points, frame, { ...from, scale: 1 / 50 })]) {
        const topLeft = pointUnder(camera, { x: -195, y: frame.top - 380 });
        const bottomRight = pointUnder(camera, { x: 195, y: 380 - frame.bottom });
        expect(
          points.filter(({ x, y }) => x < topLeft.x || y < topLeft.y || x > bottomRight.x || y > bottomRight.y),
        ).toEqual([]);
        expect(revealing(points, frame, camera)).toEqual({
          x: expect.closeTo(camera.x),
          y: expect.closeTo(camera.y),
          scale: camera.scale,
        });
      }
    }),
  );
});

test('a zoom keeps what is under the fingers there, even at its limits', () => {
  const [camera, focus] = [
    { x: 500, y: -900, scale: 1 / 100 },
    { x: 80, y: 200 },
  ];
  for (const factor of [0.001, 0.5, 2, 1000]) {
    expect(pointUnder(zoomed(camera, factor, focus), focus)).toEqual({
      x: expect.closeTo(8500),
      y: expect.closeTo(19_100),
    });
  }
});
