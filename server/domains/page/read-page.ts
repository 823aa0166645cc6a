import { decodeBuffer } from 'encoding-sniffer';
import { type PageSetting, type Reading, UnreadablePage } from './reading';

export const LARGEST_PAGE_BYTES = 10 * 1024 * 1024;

export interface PageOptions extends PageSetting {
  /** From the Content-Type header. */
  charset?: string;
  /** Confines the reading of HTML to what this CSS selector matches. */
  selector?: string;
}

const FEED = /^\s*(?:<[?!][^>]*>\s*)*<(?:rss|feed|rdf:RDF)[\s>]/;
const NOTHING_ELSE = { news: [], links: [] };

/** Reads HTML, a feed, an iCalendar file or a PDF. Each format's library is loaded when it is first met. */
export async function readPage(bytes: Buffer, { charset, selector, ...setting }: PageOptions): Promise<Reading> {
  if (bytes.length > LARGEST_PAGE_BYTES) throw new UnreadablePage('The page is larger than 10 MB.');
  if (bytes.subarray(0, 5).toString() === '%PDF-') {
    const { readPdf } = await import('./formats/pdf');
    return { ...NOTHING_ELSE, ...(await unlessBroken('PDF', () => readPdf(bytes, setting))) };
  }

  const text = decodeBuffer(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8', maxBytes: 8192 });
  if (isGarbled(text)) throw new UnreadablePage('The page is not text, or is not in the encoding that it declares.');
  if (/^\s*BEGIN:VCALENDAR/.test(text)) {
    const { readCalendar } = await import('./formats/calendar');
    return { ...NOTHING_ELSE, ...(await unlessBroken('calendar', () => readCalendar(text, setting))) };
  }
  if (FEED.test(text.slice(0, 2000))) {
    const { readFeed } = await import('./formats/feed');
    return unlessBroken('feed', () => readFeed(text, setting));
  }
  const { readHtml } = await import('./formats/html');
  return readHtml(text, setting, selector);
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
