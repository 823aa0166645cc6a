import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrangeFavorites } from './favorite';

const lists = fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e', 'f']);

test('listed schools come in the order given, and the others keep their places', () => {
  fc.assert(
    fc.property(lists, lists, (current, listed) => {
      const arranged = arrangeFavorites(current, listed);
      expect(arranged).toHaveLength(new Set([...current, ...listed]).size);
      expect(arranged.filter((id) => listed.includes(id))).toEqual(listed);
      for (const id of current.filter((kept) => !listed.includes(kept)))
        expect(arranged.indexOf(id)).toBe(current.indexOf(id));
    }),
  );
});
