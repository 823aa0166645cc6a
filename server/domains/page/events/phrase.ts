import { asAudience, isTheme, publicOf } from '../wording/audience';
import { BOOKING_WORD } from '../wording/labels';
import { type Name, ROUND, namesEvent, readName } from '../wording/names';
import { readSeats } from '../wording/seats';
import type { Details } from './facts';

const WORD = /[(【[<〈《][^()【】[\]<>〈〉《》]*[)】\]>〉》]?|※.*|[^ (【[<〈《※|]+/g;
const BRACKETS = /^[(【[<〈《※/、・■□◆◇●★☆-]+|[)】\]>〉》/、:!]+$/g;
const WHOLE_ROUND = new RegExp(`^${ROUND.source}$`);
const PART = /^(?:(?:午前|午後|夜間?|夕方|朝|昼)の[部回]|第?[1-9一二三]部)$/;
const VENUE =
  /^(?:於|@|本校(?!の|へ|生))|(?:ホール|講堂|体育館|会館|記念館|アリーナ|フォーラム|センター|プラザ|ホテル|チャペル|礼拝堂|校舎|グラウンド|視聴覚室|図書館|キャンパス|会場|\d[階F])$|^(?:オンライン|zoom)$/i;
const ASIDE = new RegExp(
  `^(?:[要]?(?:事前|完全|web)?[おご]?${BOOKING_WORD}(?:制|不要|必要|前|する)?|(?:定員|先着|各回?).*|new|up|おすすめ|人気|.{0,4}あと\\d+日|終了(?:しました)?|予定|準備中|一般公開|詳細|pdf.*|午前|午後|[①-⑳]|\\d回目|\\d+[名組]|開[始会演]|から|より|まで|[～/・、,→⇒-]*)$|場合|次第|[雨荒]天`,
  'i',
);
const SCHOOL_TAG =
  /^(?:中学校?|中等部|中学入試|高校|高等学校|中高(?:共通|合同)?|重要|お知らせ|入試情報|受験生(?:向け|の方へ)?)$/;

/** Sorts words that are no sentence, such as 【満席】第2回 学校説明会(6年生対象), into a name and details. */
export function readPhrase(phrase: string): { name: Name | undefined; details: Details } {
  const details: Details = {};
  if (!/\p{L}/u.test(phrase)) return { name: undefined, details };
  const seats = readSeats(phrase);
  if (seats) details.seats = seats;

  const rest = phrase
    .replace(WORD, (word) => (takeWord(word, details) ? '' : word))
    .replace(/[ |]+/g, ' ')
    .trim();
  // The venue may well be some high school.
  const meantFor = publicOf(details.venue ? phrase.replace(details.venue, '') : phrase);
  if (meantFor && !isTheme(phrase)) details.meantFor = meantFor;
  const bare = rest.replace(BRACKETS, '');
  if (WHOLE_ROUND.test(bare)) details.round = bare.replaceAll(' ', '');
  return { name: details.round || bare === '' ? undefined : readName(rest), details };
}

/** Puts a word among the details if it is one. Whether it is no part of the name. */
function takeWord(written: string, details: Details): boolean {
  const word = written.replace(BRACKETS, '');
  if (written.startsWith('※')) return true;
  if (namesEvent(word)) return false;
  const audience = asAudience(word);
  if (audience) details.audience ??= audience;
  else if (PART.test(word)) details.part ??= word;
  else if (VENUE.test(word)) details.venue = [details.venue, word.replace(/^(?:於|@)[:・]?/, '')].join(' ').trim();
  else return ASIDE.test(word) || readSeats(word) !== undefined || (word !== written && SCHOOL_TAG.test(word));
  return true;
}
