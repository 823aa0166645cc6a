import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveMemo } from './memo';
import type { MemoVersion } from './model';

const at = (minute: number) => new Date(Date.UTC(2027, 4, 1, 0, minute));
const edit = (memo: string, minute: number, deviceId: string, basedOn: MemoVersion | null = null) => ({
  memo,
  deviceId,
  editedAt: at(minute).toISOString(),
  basedOn: basedOn?.editedAt.toISOString() ?? null,
});
const NOW = at(1000);

test('the last edit wins in whatever order edits arrive', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(999), { minLength: 1 }), (minutes) => {
      let stored: MemoVersion | undefined;
      for (const minute of minutes) stored = resolveMemo(stored, edit(`[${minute}]`, minute, `device ${minute}`), NOW);
      expect(stored?.text).toBe(`[${Math.max(...minutes)}]`);
    }),
  );
});

test('of two edits that did not see each other, both texts remain, even if the second is sent twice', () => {
  fc.assert(
    fc.property(fc.nat(999), fc.nat(999), (one, other) => {
      const second = edit('tablet', other, 'tablet');
      const merged = resolveMemo(resolveMemo(undefined, edit('phone', one, 'phone'), NOW), second, NOW);
      expect(new Set([merged.text, merged.displacedText])).toEqual(new Set(['phone', 'tablet']));
      expect(resolveMemo(merged, second, NOW)).toEqual(merged);
    }),
  );
});

test('a fast clock does not win later conflicts', () => {
  const stored = resolveMemo(undefined, edit('fast', 9000, 'phone'), at(10));
  expect(resolveMemo(stored, edit('later', 11, 'tablet'), at(11)).text).toBe('later');
});

test('a slow clock can still edit the version that it shows', () => {
  const stored = resolveMemo(undefined, edit('first', 500, 'phone'), NOW);
  expect(resolveMemo(stored, edit('second', 1, 'tablet', stored), NOW)).toMatchObject({
    text: 'second',
    displacedText: null,
  });
});

test('a device does not conflict with itself while it types', () => {
  const first = resolveMemo(undefined, edit('図書', 1, 'phone'), NOW);
  expect(resolveMemo(first, edit('図書館', 2, 'phone'), NOW)).toMatchObject({ text: '図書館', displacedText: null });
});

test('writing afresh keeps the memo of a removed favourite within reach', () => {
  const hidden = resolveMemo(undefined, edit('去年の見学', 1, 'phone'), NOW);
  expect(resolveMemo(hidden, edit('再検討', 2, 'phone'), NOW)).toMatchObject({
    text: '再検討',
    displacedText: '去年の見学',
  });
});
