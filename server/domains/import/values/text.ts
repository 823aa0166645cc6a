import { EmailAddress, RecordId, WebUrl } from '@kayoeru/contract/input';
import type { PlainKind } from './kind';

function textUpTo(most: number, tidy: (text: string) => string): PlainKind<string> {
  return {
    expected: `a text of at most ${most.toLocaleString('en')} characters`,
    read: (text) => (text.length <= most ? tidy(text) : undefined),
  };
}

/** A name or a title. A line break or narrow kana in one only made it fit its cell. */
export const phrase = textUpTo(300, (text) =>
  text.replace(/\s*[\n\t]\s*/g, ' ').replace(/[ｦ-ﾟ]+/g, (kana) => kana.normalize('NFKC')),
);

export const prose = textUpTo(30_000, (text) => text);

export const phrases: PlainKind<string[]> = {
  expected: phrase.expected,
  read: (text) => (phrase.read(text) === undefined ? undefined : splitList(text)),
};

export function splitList(text: string): string[] {
  const items = text.split(/[/／・･、，,;|\n]/).map((item) => item.trim());
  return [...new Set(items.filter(Boolean))];
}

export const recordId: PlainKind<string> = {
  expected: 'an id of at most 100 characters',
  read: (text) => RecordId.safeParse(text.normalize('NFKC')).data,
};

export const webUrl: PlainKind<string> = {
  expected: 'an address that begins with https:// or http://',
  read: (text) => {
    const url = text.startsWith('ｈ') ? text.normalize('NFKC') : text;
    return /^https?:\/\/\S{1,2000}$/i.test(url) && WebUrl.safeParse(url).success ? url : undefined;
  },
};

export const emailAddress: PlainKind<string> = {
  expected: 'an e-mail address',
  read: (text) => EmailAddress.safeParse(text).data,
};

export const colour: PlainKind<string> = {
  expected: 'a colour such as #1D61E7',
  read: (text) => /^#?([0-9a-f]{6})$/i.exec(text.normalize('NFKC'))?.[1]?.padStart(7, '#'),
};
