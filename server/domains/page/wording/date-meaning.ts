import { BOOKING_WORD, type Clause, DEADLINE_WORD } from './labels';
import { namesEvent } from './names';

export type Meaning = 'held' | 'former' | 'opens' | 'closes' | 'unrelated';

/** The words on each side of a date, as far as the next date or the end of the sentence. */
interface Surroundings {
  before: string;
  after: string;
  isFirst: boolean;
  isLast: boolean;
}

/** What a date is the date of. */
export function meaningOf(clause: Clause, around: Surroundings): Meaning {
  const { field } = clause;
  const { before, after, isFirst, isLast } = around;
  if (field === 'title' || isOfSomethingElse(around)) return 'unrelated';
  if (field === 'former' || wasOnlyPlanned(around)) return 'former';
  if (field === 'deadline') return 'closes';

  // 6月12日分: 5月12日～ says which event's booking is meant.
  if (isFirst && !isLast && /^ ?(?:(?:開催|実施)?分|の回)/.test(after)) return 'held';
  if (NAMES_ITS_EVENT.test(after)) return field === 'booking' || field === 'content' ? 'unrelated' : 'held';
  if (isOfBooking(clause, around)) return CLOSES_AFTER.test(after) || CLOSES_BEFORE.test(before) ? 'closes' : 'opens';
  const isAside = field === 'note' || field === 'content' || field === 'seats';
  return isAside || ONLY_REFERRED_TO.test(after) ? 'unrelated' : 'held';
}

const NAMES_ITS_EVENT = /^ ?(?:に?(?:開催|実施|予定)|の.{0,12}[会祭回])/;
const ONLY_REFERRED_TO = /^ ?(?:以降|以前|と同|までに)/;

export const SPARE_DAY = /予備日|[雨荒]天(?!のため|により)|場合/;
const OTHER_MATTER =
  '更新|[Uu]pdate|[Ss]ince|UP|掲載|投稿|発行|作成|現在|時点|追記|休[業校館み日]|代休|閉[室鎖庁]|メンテナンス|システム停止|出願|(?:合[格否]|当選|結果)発表|送付|発送|手続|抽選結果|除[くき]';
const OTHER_BEFORE = new RegExp(`(?:${OTHER_MATTER}|試験日?|入試日|入試\\()[^、 ]{0,4} ?$`);
const OTHER_AFTER = new RegExp(`^[^、 (※]{0,8}[ (]?(?:${OTHER_MATTER})`);
const LAST_TIME = /(?:昨年|去年|前年|前回)[^、。今本次]{0,12}$/;
const OF_AN_EXAM = /^の[^、]{0,6}(?<!プレ|模擬|体験)(?:入試|試験)[をはにでのが]/;

function isOfSomethingElse({ before, after }: Surroundings): boolean {
  if (SPARE_DAY.test(before) || LAST_TIME.test(before)) return true;
  if (OF_AN_EXAM.test(after) || /^ ?(?:更新|現在|追記)/.test(after)) return true;
  const hasOtherWord = OTHER_BEFORE.test(before) || (OTHER_AFTER.test(after) && !/会|祭/.test(after.slice(0, 12)));
  return hasOtherWord && !namesEvent(before.slice(-8));
}

function wasOnlyPlanned({ before, after, isFirst }: Surroundings): boolean {
  if (/^ ?(?:から|より)の?(?:日程)?(?:変更|延期)/.test(after) || /誤[^、]{0,3}$/.test(before)) return true;
  return !isFirst && /(?:当初|旧)[^、]{0,4}$/.test(before);
}

// 要予約, 受付中 and ご予約の方 say nothing of when to book.
const ACT_OF_BOOKING = new RegExp(
  `(?<!要|要事前|完全)(?:${BOOKING_WORD}|${DEADLINE_WORD})(?!.{0,3}(?:制|不要|中|終了し|なし|が必要|可|済|の方[^法]|いただいた|された))`,
);
const BOOKING_BEFORE = new RegExp(`${ACT_OF_BOOKING.source}(?<rest>(?:(?!${BOOKING_WORD}).){0,30})$`);
const OPENS_AFTER = new RegExp(
  `^(?: ?(?:から|より|に|まで)[^。]{0,24}?| ?～? ?\\(?(?:web|[おご])?)${BOOKING_WORD}[をが]?(?:開始|スタート|予定|始|受け?付け(?!て)|受付(?![中終])|承|(?:いた)?します|ます|ください|いただけ)|^ ?(?:から|より|～) ?(?:web)?${BOOKING_WORD}+\\)?$`,
  'i',
);
const CLOSES_AFTER = new RegExp(`^ ?(?:まで|迄|必着|[にで(]?${BOOKING_WORD}?を?${DEADLINE_WORD}|をもって)`);
const CLOSES_BEFORE = new RegExp(`(?:${DEADLINE_WORD}|終了)[^、]{0,4}$|～ ?$`);

function isOfBooking({ field, text }: Clause, { before, after, isFirst, isLast }: Surroundings): boolean {
  const sinceBookingWord = BOOKING_BEFORE.exec(before)?.groups?.rest;
  if (sinceBookingWord !== undefined && !/開催|実施|[会祭]は/.test(sinceBookingWord)) return true;
  if (field === 'booking') return !namesEvent(after) || OPENS_AFTER.test(after);
  if (field === 'when' && isFirst) return false;

  // Words between two dates, or before a time, label what follows them: 6月12日 予約開始 5月6日, 受付開始 13:30.
  const labelsNext =
    (!isLast && /(?:開始|締切|期限)[日は: ]{0,3}$/.test(after)) ||
    /開始[は: ]{0,2}(?:[\d約]|午[前後]|開催)|受付開始.*\d[:時]/.test(after);
  return !labelsNext && (OPENS_AFTER.test(after) || (CLOSES_AFTER.test(after) && ACT_OF_BOOKING.test(text)));
}
