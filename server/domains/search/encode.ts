import type { CommuteSummary } from '@kayoeru/contract/commute';
import type { Listing } from '../school/prospect';
import type { Findings, Match } from './search';

function encodedOnce<Value extends object>(write: (value: Value) => string): (value: Value) => Buffer {
  const encoded = new WeakMap<Value, Buffer>();
  return (value) => {
    let bytes = encoded.get(value);
    if (!bytes) encoded.set(value, (bytes = Buffer.from(write(value))));
    return bytes;
  };
}

const rowOpening = encodedOnce((listing: Listing) => `,${JSON.stringify(listing).slice(0, -1)},"commute":`);
const rowClosing = encodedOnce((commute: CommuteSummary) => `${JSON.stringify(commute)}}`);
const NO_COMMUTE = Buffer.from('null}');

function rowsOf(matches: readonly Match[]): Buffer[] {
  const parts: Buffer[] = [];
  for (const { listing, commute } of matches) {
    const opening = rowOpening(listing);
    parts.push(parts.length === 0 ? opening.subarray(','.length) : opening, commute ? rowClosing(commute) : NO_COMMUTE);
  }
  return parts;
}

/**
 * The JSON of `SearchResults`. Writing every row afresh would take several times as long as the
 * search, so the reply is joined from bytes that are kept for each listing and each commute.
 */
export function encodeFindings({ schools, band, ...rest }: Findings): Buffer {
  return Buffer.concat([
    Buffer.from('{"schools":['),
    ...rowsOf(schools),
    Buffer.from('],"band":['),
    ...rowsOf(band),
    Buffer.from(`],${JSON.stringify(rest).slice(1)}`),
  ]);
}
