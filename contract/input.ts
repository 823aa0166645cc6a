import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import type { Language, Localized } from './language';

/** Counts characters as a reader does, so an emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Options for `refine` that give a broken rule its own words. */
export function saying(text: Localized): { params: { text: Localized } } {
  return { params: { text } };
}

export interface LengthLimit {
  min: number;
  max: number;
}

// The longest emoji has 15 code units. Without a bound, one "character" could be a megabyte of accents.
const MOST_UNITS_PER_CHARACTER = 16;

/** Text that a person types. Surrounding blanks do not count towards the minimum. */
export function typedText({ min, max }: LengthLimit): z.ZodString {
  const most = max.toLocaleString('en');
  return z
    .string()
    .refine((text) => text.length <= max * MOST_UNITS_PER_CHARACTER && countCharacters(text) <= max, {
      ...saying({ en: `Use at most ${most} characters.`, ja: `${most}文字以内で入力してください。` }),
      abort: true,
    })
    .refine(
      (text) => countCharacters(text.trim()) >= min,
      saying(
        min === 1
          ? { en: 'This cannot be empty.', ja: '入力してください。' }
          : { en: `Use at least ${min} characters.`, ja: `${min}文字以上で入力してください。` },
      ),
    );
}

/** An e-mail address, in the one spelling under which it is stored. Japanese keyboards type wide letters. */
export const EmailAddress = z
  .string()
  .max(254)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .refine(
    // The HTML pattern admits the dotted local parts that Japanese carriers once issued.
    (address) => z.regexes.html5Email.test(address) && /@.+\./.test(address),
    saying({ en: 'Enter a valid e-mail address.', ja: 'メールアドレスを正しく入力してください。' }),
  );

/** The only kind of address that is ever opened. */
export const WebUrl = z.url({ protocol: /^https?$/ });

/** An id that the operator chooses, such as a school code. */
export const RecordId = z.string().min(1).max(100);

const stockWords = { en: z.locales.en().localeError, ja: z.locales.ja().localeError };

/** Words a broken rule for a form's field or for a refusal. */
export function describeIssue(issue: z.core.$ZodIssue | z.core.$ZodRawIssue, language: Language): string {
  const own = issue.code === 'custom' ? (issue.params?.text as Localized | undefined) : undefined;
  const words = own?.[language] ?? stockWords[language](issue as z.core.$ZodRawIssue);
  return typeof words === 'string' ? words : (words?.message ?? '');
}
