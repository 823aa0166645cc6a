import { parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import { maxBy } from 'es-toolkit';
import { LIMITS } from '../limits';
import { type Sheet, tidyCell } from './sheet';

const DELIMITERS = ['\t', ';', ','] as const;
const SAMPLE_LENGTH = 20_000;
// A file with control characters is not decoded reliably, and its names would be stored garbled.
const NOT_TEXT = /[^\P{Cc}\s]/u;

export function readTextFile(bytes: Uint8Array): Sheet {
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  if (NOT_TEXT.test(text))
    throw new Error('It is not plain text in UTF-8, Shift_JIS or UTF-16. Save it again as CSV or xlsx.');
  const delimiter = delimiterOf(text);
  const rows = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    to: LIMITS.rows + 1,
  });
  return { name: '', rows: rows.map((row) => row.map(tidyCell)), delimiter };
}

/** The one that most lines have outside quotes. */
function delimiterOf(text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, '')
    .split(/[\r\n]/);
  return maxBy(DELIMITERS, (delimiter) => lines.filter((line) => line.includes(delimiter)).length);
}
