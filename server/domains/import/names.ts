import { spellingKey } from '../../core/search-key';
import { type Comparison, type Listing, type NameIndex, indexNames } from './directory';

const BY_ID: Comparison = { listed: ({ id }) => [id], key: (id) => id.normalize('NFKC') };
const BY_NAME: Comparison = { listed: ({ name }) => [name], key: spellingKey };

const JUNIOR = '(?:中学校?|中等(?:教育学校|学部|部|科)?|中学部|普通部|中)';
// Tables of university places name the high school that a junior high leads to.
const SENIOR = '(?:高等学校|高等部|高校)';
const STAGE = new RegExp(`(?:(?:${SENIOR}(?:附属)?)?${JUNIOR}(?:${SENIOR}|高)?|${SENIOR}(?:附属)?)$`);

/** What is left of a school's name when people shorten it: 筑波大学附属駒場中学校 and 筑波大駒場 agree. */
function schoolStem(name: string): string {
  return spellingKey(name)
    .replaceAll('付属', '附属')
    .replace(STAGE, '')
    .replace(/^私立|^.+系属|附属|義塾|学校$/g, '')
    .replaceAll('大学', '大');
}

/** 東京都立小石川 is also 都立小石川 and 小石川. But 浦和 is not さいたま市立浦和: a bare name is the prefecture's school. */
function withShorterFounder(name: string): string[] {
  const [, founder, rest] = /^.{1,5}?([都県市区]立)(.+)/.exec(name) ?? [];
  if (!founder || !rest) return [];
  return /[都県]/.test(founder) || rest.endsWith('中等教育学校') ? [founder + rest, rest] : [founder + rest];
}

const SHORTENINGS = [
  /教育学園/,
  /(?<=[工農])業(?=大)/,
  /(?<=日)本(?=大)/,
  /大(?=第|高等学院)/,
  /学[園院]$/,
  /女子$/,
  /大$/,
];
// Anything shorter is too often a place, and so some town's own junior high: 世田谷, 鎌倉.
const SHORTEST = 4;

/** As cram schools' tables print names: 渋谷幕張, 芝浦工大柏, 法政第二, 豊島岡女子, 鴎友学園. */
function shortened(name: string): string[] {
  const forms = new Set([schoolStem(name)]);
  for (const part of SHORTENINGS) for (const form of Array.from(forms)) forms.add(form.replace(part, ''));
  return [...forms].filter(({ length }) => length >= SHORTEST);
}

export function indexSchools(schools: readonly Listing[]): NameIndex {
  return indexNames(schools, [
    BY_ID,
    BY_NAME,
    { listed: ({ shortName }) => [shortName], key: spellingKey },
    // A short name keeps its own ending: 慶應中等部 does not lay claim to 慶應.
    { listed: ({ name, shortName }) => [name, shortName && `${shortName}中`], key: schoolStem },
    { listed: ({ name }) => withShorterFounder(name ?? ''), key: schoolStem },
    { listed: ({ name }) => shortened(name ?? ''), key: schoolStem },
  ]);
}

function stationStem(name: string): string {
  return spellingKey(name).replace(/駅$/, '');
}

/** Without a line before it or a second name after it: JR山手線 巣鴨駅, 押上〈スカイツリー前〉. */
function bareStation(name: string): string {
  return stationStem(name.normalize('NFKC').replace(/^.+線(?=[\s「])|^JR|[(〈].*/g, ''));
}

export function indexStations(stations: readonly Listing[]): NameIndex {
  return indexNames(stations, [BY_ID, { ...BY_NAME, key: stationStem }, { ...BY_NAME, key: bareStation }]);
}
