// NFKC would turn ①9:30 into 19:30.
const ALL_BUT_NUMBERED_MARKS = /[^①-⒛]+/g;
const ALREADY_PLAIN = /^[!-}ぁ-ゖァ-ー一-鿿、。「」【】]*$/;

/** Text in one width, with one kind of tilde and single spaces. Dates and times are found in this form. */
export function toPlainText(text: string): string {
  if (ALREADY_PLAIN.test(text)) return text;
  const narrowed = /[①-⒛]/.test(text)
    ? text.replace(ALL_BUT_NUMBERED_MARKS, (run) => run.normalize('NFKC'))
    : text.normalize('NFKC');
  return narrowed
    .replace(/[~〜∼〰]/g, '～')
    .replace(/[\s\p{Cc}\p{Cs}\u200b]+/gu, ' ')
    .trim();
}

/** Where something stands in a text. */
export interface Span {
  start: number;
  end: number;
}

/** Every match of a global pattern that matches no empty text. `matchAll` copies its pattern, which is slow for a long one. */
export function matchesOf(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
