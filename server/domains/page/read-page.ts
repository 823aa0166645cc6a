import { decodeBuffer } from 'encoding-sniffer';
import { readHtml } from './formats/html';
import { type PageSetting, type Reading, UnreadablePage } from './reading';

export const LARGEST_PAGE_BYTES = 10 * 1024 * 1024;

interface PageOptions extends PageSetting {
  /** From the Content-Type header. */
  charset?: string;
  /** Confines the reading of HTML to what this CSS selector matches. */
  selector?: string;
}

const FEED = /^\s*(?:<[?!][^>]*>\s*)*<(?:rss|feed|rdf:RDF)[\s>]/;
const NOTHING_ELSE = { news: [], links: [] };

/** Reads HTML, a feed, an iCalendar file or a PDF. The rarer formats' libraries are loaded when first needed. */
export async function readPage(bytes: Buffer, { charset, selector, ...setting }: PageOptions): Promise<Reading> {
  if (bytes.length > LARGEST_PAGE_BYTES) throw new UnreadablePage('The page is larger than 10 MB.');
  if (bytes.subarray(0, 5).toString() === '%PDF-') {
    const { readPdf } = await import('./formats/pdf');
    return { ...NOTHING_ELSE, ...(await unlessBroken('PDF', () => readPdf(bytes, setting))) };
  }

  const text = decode(bytes, charset);
  if (/^\s*BEGIN:VCALENDAR/.test(text)) {
    const { readCalendar } = await import('./formats/calendar');
    return { ...NOTHING_ELSE, ...(await unlessBroken('calendar', () => readCalendar(text, setting))) };
  }
  if (FEED.test(text.slice(0, 2000))) {
    const { readFeed } = await import('./formats/feed');
    return unlessBroken('feed', () => readFeed(text, setting));
  }
  return readHtml(text, setting, selector);
}

// EUC-JP comes before Shift_JIS, as which it would pass for half-width kana.
const UNDECLARED_ENCODINGS = ['utf-8', 'euc-jp', 'shift_jis'];

function decode(bytes: Buffer, charset: string | undefined): string {
  for (const defaultEncoding of UNDECLARED_ENCODINGS) {
    const text = decodeBuffer(bytes, { transportLayerEncodingLabel: charset, defaultEncoding });
    if (!isGarbled(text)) return text;
  }
  throw new UnreadablePage('The page is not text, or is not in the encoding that it declares.');
}

/** A stray bad byte, as where an excerpt was cut, does not spoil a page. */
function isGarbled(text: string): boolean {
  if (!text.includes('\ufffd')) return false;
  const count = (pattern: RegExp): number => text.length - text.replace(pattern, '').length;
  return count(/\ufffd+/g) * 10 > count(/[ぁ-んァ-ヶ一-龠]+/g);
}

async function unlessBroken<Result>(format: string, read: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (cause) {
    throw cause instanceof UnreadablePage ? cause : new UnreadablePage(`The ${format} is damaged.`, { cause });
  }
}
