const OTHER_PEOPLE =
  /塾(?:の?先生|関係|対象|向け|説明会|[・、等])|学習塾|^塾$|教育関係|[小中]学校の?(?:先生|教員)|非公開|公開(?:は|して|いたし)[^。]{0,8}(?:ません|ない)|公開なし|(?:一般|外部)の方[はの]ご?(?:参観|見学|観覧|入場|参加).{0,6}(?:ません|遠慮)|(?:関係者|校内|生徒)(?:のみ|限定)|(?:合格|入学|入学予定|手続き?)者(?!選|募集|決定)|新入生|入学前|採寸|教[職]?員(?:採用|募集|対象|向け|志望)|採用|同窓|PTA|保護者会|[転編]入|進路|出場|受賞|(?:旅行|林間学校|臨海学校|留学|研修|選択)説明|(?:大学|工場|企業|職[場業]|社会科?|[農林漁]業)(?:見学|体験)/;
const INSIDERS =
  /(?:在校生|在学生|本校生徒?|卒業生)(?:[・のと]|および|及び)?(?:その)?(?:保護者|ご?家族)?(?:の?みの?|限定|対象|向け|専用|の(?:方|皆|みな)|\)?$)/;
const OTHER_SCHOOLS =
  /^(?:高|小学校)$|[(【[]高[)】\]]|高校(?![生0-9棟]|校舎|募集)|[高初]等[部科]|小学部|高入|(?:^|[ (【])高等学校|高等学校 ?(?:入試|受験|説明会|学校説明会|の部|オープン|見学)|中学?[1-3][・,、～1-3]*年|[中高][1-3](?!\d)|中学生(?!活|によ|と|が)|小学校(?:入試|受験|説明会)|幼稚園|年長|未就学/;
const APPLICANTS = /小学?[1-6]|小学生|小学校[1-6]|[4-6]年生|中学(?:入試|受験)/;
const JUNIOR_HIGH = /中学(?![生1-3])|中等|中[・/ ]?高|^中$|[(【[]中[)】\]]/;

/** Where two are said of one event, the earlier holds: tags for both 中学 and 高校 include applicants. */
export const PUBLICS = ['other-people', 'applicants', 'other-school'] as const;
export type Public = (typeof PUBLICS)[number];

/** Whom a title, heading or audience is meant for, if it says. `applicants` are those for the junior high. */
export function publicOf(text: string): Public | undefined {
  if (APPLICANTS.test(text) && !/塾.{0,4}(?:対象|向け)|非公開/.test(text)) return 'applicants';
  if (OTHER_PEOPLE.test(text) && !/帰国/.test(text)) return 'other-people';
  if (INSIDERS.test(text) && !/受験|一般/.test(text)) return 'other-people';
  if (JUNIOR_HIGH.test(text)) return 'applicants';
  return OTHER_SCHOOLS.test(text) ? 'other-school' : undefined;
}

/** Words such as 高校2年生によるスピーチ tell what an event offers, and not who may come. */
export function isTheme(text: string): boolean {
  return /による|の(?:生活|声|話|一日|紹介|学び)|での|への進|指導/.test(text) && !/対象|向け|限定|非公開/.test(text);
}

export function isForOthers(meantFor: Public | undefined): boolean {
  return meantFor !== undefined && meantFor !== 'applicants';
}

const YEARS =
  '(?:[現新]?(?:小学校?|小)[1-6](?:年生?)?|[1-6](?=[・,、～-][1-6])|[現新]?[1-6]年生)(?:[・,、～-]小?[1-6](?:年生?)?){0,5}';
const WHO = `(?:${YEARS}(?<=[年生]|小.{1,7})|小学生|全学年)(?:以[上下])?(?:の?(?:児童|男子|女子))?(?:(?:と|および|及び|・)(?:その)?保護者)?`;
const WHOLE_AUDIENCE = new RegExp(`^(${WHO})(?:対象|限定|向け|のみ)?$|^(.{2,20})(?:対象|限定)$`);
const AUDIENCE_IN_PROSE = new RegExp(`(${WHO})(?:の方|の皆様)?[をが]?(?:対象|限定|向け)|対象は、?(${WHO})`);

/** A word that stands alone and names who may come, such as 6年生対象. */
export function asAudience(word: string): string | undefined {
  const match = WHOLE_AUDIENCE.exec(word);
  return match?.[1] ?? match?.[2];
}

export function findAudience(sentence: string): string | undefined {
  const match = AUDIENCE_IN_PROSE.exec(sentence);
  return match?.[1] ?? match?.[2];
}
