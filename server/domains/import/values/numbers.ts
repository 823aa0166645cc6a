import type { Kind } from './kind';

const DECIMAL = /^\+?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?$/i;
const GROUPED = /^[1-9]\d{0,2}(?:[, ]\d{3})+(?:\.\d+)?$/;
// NFKC on the whole text would turn a footnote's mark, as in 12①, into a digit.
const WIDE = /[！-～\s]+/g;
const LONGEST = 40;

/** 1,062 may be a thousand or, with decimal commas, about one. No column's range admits both. */
function readingsOf(digits: string, hasDecimalCommas: boolean): number[] {
  const spellings = [GROUPED.test(digits) ? digits.replace(/[, ]/g, '') : digits];
  if (hasDecimalCommas) spellings.push(digits.replace(',', '.'));
  return spellings.filter((spelling) => DECIMAL.test(spelling)).map(Number);
}

function numberKind(expected: string, fits: (value: number) => boolean, units: string[]): Kind<number> {
  const unit = new RegExp(` ?(?:${units.join('|')})$`, 'i');
  return {
    expected,
    read: (text, { hasDecimalCommas }) => {
      if (text.length > LONGEST) return undefined;
      return readingsOf(text.replace(WIDE, (run) => run.normalize('NFKC')).replace(unit, ''), hasDecimalCommas).find(
        fits,
      );
    },
  };
}

/** A number within bounds, which one of the units may follow. */
export function decimal(least: number, most: number, ...units: string[]): Kind<number> {
  return numberKind(`a number from ${least} to ${most}`, (value) => value >= least && value <= most, units);
}

export function wholeNumber(most: number, ...units: string[]): Kind<number> {
  const expected = `a whole number from 0 to ${most.toLocaleString('en')}`;
  return numberKind(expected, (value) => Number.isInteger(value) && value <= most, units);
}

export const deviationScore = decimal(1, 100);
