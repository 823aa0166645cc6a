import type { Prefecture } from '@kayoeru/contract/geography';

/** By their numbers in JIS X 0401, which both publishers use. */
export const PREFECTURE_CODES: ReadonlyMap<string, Prefecture> = new Map([
  ['08', 'ibaraki'],
  ['09', 'tochigi'],
  ['11', 'saitama'],
  ['12', 'chiba'],
  ['13', 'tokyo'],
  ['14', 'kanagawa'],
]);
