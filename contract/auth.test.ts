import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ShortCode } from './auth';

const widen = (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0);

test('a code reads the same in any width or case, with any spaces or dashes', () => {
  const keystroke = fc.record({
    character: fc.stringMatching(/^[A-Za-z2-9]$/),
    isWide: fc.boolean(),
    gap: fc.constantFrom('', ' ', '　', '-', '－', 'ー', '−', '\n'),
  });
  fc.assert(
    fc.property(fc.array(keystroke, { minLength: 8, maxLength: 8 }), (keys) => {
      const typed = keys.map(({ character, isWide, gap }) => (isWide ? widen(character) : character) + gap).join('');
      expect(ShortCode.parse(typed)).toBe(keys.map(({ character }) => character.toUpperCase()).join(''));
    }),
  );
});

test.each(['', 'CDFG-HJK', 'CDFGHJKMP'])('%j is no code', (typed) => {
  expect(ShortCode.safeParse(typed).success).toBe(false);
});
