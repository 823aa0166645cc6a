import type { Prefecture } from '@kayoeru/contract/geography';
import { memoize, sortBy } from 'es-toolkit';
import { spellingKey } from '../../core/search-key';
import { quote } from './findings';

export interface Listing {
  id: string;
  /** Missing only where its row has a problem. */
  name?: string | null;
  shortName?: string | null;
  prefecture?: Prefecture | null;
}

/** The schools and stations that rows may name: the stored ones, and those of the same import. */
export interface Directory {
  schools: NameIndex;
  stations: NameIndex;
}

/** A row about a school that is not loaded, which `--skip-unknown-schools` passes over. */
export class UnknownSchool extends Error {}

/** One way to compare names: the keys of a listing, and the key of what was written. */
export interface Comparison {
  listed: (listing: Listing) => (string | null | undefined)[];
  key: (name: string) => string;
}

export interface NameIndex {
  /** Those that the strictest comparison finds, within a prefecture if one is given. */
  find(written: string, prefecture?: Prefecture): Listing[];
  /** What may have been meant by a name that finds nothing. */
  suggest(written: string): Listing[];
}

const MOST_SUGGESTIONS = 5;

/** `comparisons` run from the strictest to the loosest. */
export function indexNames(listings: readonly Listing[], comparisons: readonly Comparison[]): NameIndex {
  const levels = comparisons.map(({ listed, key }) => ({
    key: memoize(key),
    found: indexBy(listings, (listing) => listed(listing).flatMap((name) => (name ? key(name) : []))),
  }));
  const looseKey = levels.at(-1)?.key ?? spellingKey;
  const pairsIn = (name: string): string[] => pairsOf(looseKey(name));
  const byPair = indexBy(listings, ({ name, shortName }) => [name ?? '', shortName ?? ''].flatMap(pairsIn));

  return {
    find: (written, prefecture) => {
      for (const { key, found } of levels) {
        const fitting = found.get(key(written))?.filter((each) => !prefecture || each.prefecture === prefecture);
        if (fitting?.length) return fitting;
      }
      return [];
    },
    suggest: memoize((written: string) => {
      const pairs = pairsIn(written);
      const shared = new Map<Listing, number>();
      for (const each of pairs.flatMap((pair) => byPair.get(pair) ?? [])) shared.set(each, (shared.get(each) ?? 0) + 1);
      const close = [...shared].filter(([, count]) => count >= pairs.length / 3);
      const ranked = sortBy(close, [([, count]) => -count, ([{ name }]) => name?.length]);
      return ranked.slice(0, MOST_SUGGESTIONS).map(([listing]) => listing);
    }),
  };
}

function indexBy(listings: readonly Listing[], keysOf: (listing: Listing) => string[]): Map<string, Listing[]> {
  const index = new Map<string, Listing[]>();
  for (const listing of listings) {
    for (const key of new Set(keysOf(listing))) {
      if (!index.get(key)?.push(listing)) index.set(key, [listing]);
    }
  }
  return index;
}

/** Neighbouring characters, the start and the end counting as such. */
function pairsOf(key: string): string[] {
  return Array.from({ length: key.length + 1 }, (_, at) => `^${key}$`.slice(at, at + 2));
}

/** The id of the one listing that a name means. Anything else is refused with the candidates. */
export function identify(
  directory: Directory,
  list: keyof Directory,
  written: string,
  prefecture?: Prefecture,
): string {
  const found = directory[list].find(written, prefecture);
  if (found.length > 1) throw new Error(`${quote(written)} is ambiguous. Write the id of ${describe(found)}.`);
  if (found[0]) return found[0].id;

  const close = directory[list].suggest(written);
  const unknown = `${quote(written)} is not among the ${list}${prefecture ? ` in ${prefecture}` : ''}.`;
  const message = close.length > 0 ? `${unknown} Did you mean ${describe(close)}?` : unknown;
  throw list === 'schools' ? new UnknownSchool(message) : new Error(message);
}

function describe(listings: readonly Listing[]): string {
  return listings.map(({ id, name, prefecture }) => `${name} (${id}, ${prefecture})`).join(' or ');
}
