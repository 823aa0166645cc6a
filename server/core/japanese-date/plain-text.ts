// NFKC would turn ①9:30 into 19:30.
const ALL_BUT_NUMBERED_MARKS = /[^①-⒛]+/g;

/** Text in one width, with one kind of tilde and single spaces. Dates and times are found in this form. */
export function toPlainText(text: string): string {
  return text
    .replace(ALL_BUT_NUMBERED_MARKS, (run) => run.normalize('NFKC'))
    .replace(/[~〜∼〰]/g, '～')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

/** Where something stands in a text. */
export interface Span {
  start: number;
  end: number;
}
