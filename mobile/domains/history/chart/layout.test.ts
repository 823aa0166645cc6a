import { windowed } from 'es-toolkit/array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chartSize } from '@/tokens/chart';
import { scoreAxis, sectionsOf, shareAxis } from './axis';
import { placeLabels } from './value-labels';

const tenths = (min: number, max: number) => fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);

test.each([
  [[54, 58], { min: 52, max: 60, step: 4 }],
  [[51, 57], { min: 50, max: 60, step: 5 }],
  [[50], { min: 48, max: 56, step: 4 }],
  [[40, 63], { min: 35, max: 65, step: 5 }],
])('scores of %j get the axis %j', (scores, axis) => {
  expect(scoreAxis(scores)).toEqual(axis);
});

test('a score axis holds every score, and neither exaggerates a wobble nor flattens a climb', () => {
  fc.assert(
    fc.property(fc.array(tenths(1, 100), { minLength: 1 }), (scores) => {
      const { min, max } = scoreAxis(scores);
      const [low, high] = [Math.min(...scores), Math.max(...scores)];
      expect(min).toBeLessThan(low);
      expect(max).toBeGreaterThan(high);
      expect(max - min).toBeGreaterThanOrEqual(8);
      expect(max - min).toBeLessThanOrEqual(Math.max(12, 2.5 * (high - low)));
    }),
    { numRuns: 2000 },
  );
});

test('a share axis runs from zero in a few whole steps', () => {
  fc.assert(
    fc.property(fc.array(tenths(0, 900)), (shares) => {
      const axis = shareAxis(shares);
      expect(axis.min).toBe(0);
      expect(axis.max).toBeGreaterThanOrEqual(Math.max(...shares));
      expect(axis.step % 1).toBe(0);
      expect([2, 3, 4, 5, 6]).toContain(sectionsOf(axis));
    }),
  );
});

test('labels keep the order of their points, and cover neither each other nor a marker', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 180 }), { maxLength: 4 }), (heights) => {
      const tops = placeLabels(heights.map((y) => ({ y })))
        .sort((a, b) => a.y - b.y)
        .map(({ labelTop }) => labelTop);
      expect(tops).toHaveLength(heights.length);
      for (const [upper, lower] of windowed(tops, 2))
        expect(lower! - upper!).toBeGreaterThanOrEqual(chartSize.valueLabel);
      const clearances = tops.flatMap((top) => heights.map((y) => Math.abs(top + chartSize.valueLabel / 2 - y)));
      expect(Math.min(...clearances)).toBeGreaterThanOrEqual((chartSize.valueLabel + chartSize.marker) / 2);
    }),
    { numRuns: 2000 },
  );
});
