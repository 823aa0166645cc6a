import { spellingKey } from '../../core/search-key';
import { type Comparison, type Listing, type NameIndex, indexNames } from './directory';

const BY_ID: Comparison = { listed: ({ id }) => [id], key: (id) => id.normalize('NFKC') };
const BY_NAME: Comparison = { listed: ({ name }) => [name], key: spellingKey };

const STAGE =
  /(?:高等学校|高校)?(?:附属)?(?:中学校?|中等(?:教育学校|学部|部|科)?|中学部|普通部|中)(?:高等学校|高等部|高校|高)?$/;
const FOUNDER = /^.{1,5}?([都県市区]立)/;

/** What is left of a school's name when people shorten it: 筑波大学附属駒場中学校 and 筑波大駒場 agree. */
function schoolStem(name: string): string {
  return spellingKey(name)
    .replaceAll('付属', '附属')
    .replace(STAGE, '')
    .replace(/^私立|[附系]属/g, '')
    .replaceAll('大学', '大');
}

export function indexSchools(schools: readonly Listing[]): NameIndex {
  return indexNames(schools, [
    BY_ID,
    BY_NAME,
    { listed: ({ shortName }) => [shortName], key: spellingKey },
    { listed: ({ name, shortName }) => [name, shortName], key: schoolStem },
    // 東京都立小石川 is also 都立小石川 and 小石川.
    { listed: ({ name }) => [name?.replace(FOUNDER, '$1'), name?.replace(FOUNDER, '')], key: schoolStem },
  ]);
}

export function indexStations(stations: readonly Listing[]): NameIndex {
  return indexNames(stations, [BY_ID, { ...BY_NAME, key: (name) => spellingKey(name).replace(/駅$/, '') }]);
}
