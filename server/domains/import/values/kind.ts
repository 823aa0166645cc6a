import type { Day } from '@kayoeru/contract/time';
import type { Directory } from '../directory';

/** What a cell's meaning can depend on, besides its text. */
export interface Surroundings {
  today: Day;
  directory: Directory;
  /** Files separated by semicolons come from spreadsheets that write 12,5. */
  hasDecimalCommas: boolean;
  /** Whatever names the whole table. */
  title: string;
  /** The text of another column in the same row. */
  beside: (column: string) => string;
  /** Tells the operator of something that had to be assumed. */
  note: (message: string) => void;
}

/** A kind of value, and how people write it. */
export interface Kind<Value> {
  /** Completes the sentence '"abc" is not …'. */
  expected: string;
  /** Gives undefined for text that is no such value, or throws a better explanation. */
  read: (text: string, surroundings: Surroundings) => Value | undefined;
}

/** A kind that is read from its text alone, and so from a heading too. */
export interface PlainKind<Value> extends Kind<Value> {
  read: (text: string) => Value | undefined;
}
