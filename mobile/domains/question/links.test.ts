import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitLinks } from './links';

const linksIn = (text) => splitLinks(text).flatMap((run) => (run.isLink ? run.text : []));

test.each([
  ['詳しくはhttps://example.com/a?b=1をご覧ください。', ['https://example.com/a?b=1']],
  ['「http://example.com」、（https://example.jp/x#y）。', ['http://example.com', 'https://example.jp/x#y']],
  ['👉https://example.com/%E5%85%A5👈\nHTTPS://EXAMPLE.COM', ['https://example.com/%E5%85%A5', 'HTTPS://EXAMPLE.COM']],
  [
    'See https://example.com/a_(b), or (https://example.com/c).',
    ['https://example.com/a_(b)', 'https://example.com/c'],
  ],
  ['URL:https://example.com/a　です', ['https://example.com/a']],
  ['javascript:alert(1) data:text/html,x file:///etc ftp://example.com //example.com kayoeru://sign-in', []],
  ['mailto:a@example.com a@example.com example.com https://', []],
])('%s', (text, links) => {
  expect(linksIn(text)).toEqual(links);
});

test('any text comes back whole, and its links are plain http or https', () => {
  const piece = fc.oneof(
    fc.constantFrom('https://', 'http://example.com', 'javascript:', '/a?b=1', '。', ' ', '<a href="', '">'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('');
      expect(splitLinks(text).reduce((whole, run) => whole + run.text, '')).toBe(text);
      for (const link of linksIn(text)) expect(link).toMatch(/^https?:\/\/[!-~]+$/i);
    }),
  );
});
