import { type DateMention, findDates } from '../../../core/japanese-date/dates';
import type { Span } from '../../../core/japanese-date/plain-text';
import type { TimeMention } from '../../../core/japanese-date/times';
import type { DateSetting } from '../../../core/japanese-date/year';
import { BOOKING_WORD, type Clause, DEADLINE_WORD } from '../wording/labels';
import { namesEvent } from '../wording/names';

type Meaning = 'held' | 'former' | 'opens' | 'closes' | 'unrelated';

/** Dates that are written together, as a list or a range, and so mean one thing. */
export interface DateRun extends Span {
  dates: (DateMention & { time: TimeMention | undefined })[];
  meaning: Meaning;
}

const RANGE_JOINT = /^ ?(?:[～–―ー−-]|から|より)[ 、]?$/;
const LIST_JOINT = /^ ?(?:[、,・/&と]|および|及び|または)? ?$/;
const MOVED_TO = /^[^。、]{0,3}[にへ]と?(?:日程を|開催を)?(?:変更|延期|順延|振り?替|繰り?[上下])/;

/** Finds a sentence's dates, and tells from the words around them what each is the date of. */
export function findDateRuns(clause: Clause, times: readonly TimeMention[], setting: DateSetting): DateRun[] {
  const { text } = clause;
  const runs: DateRun[] = [];
  for (const date of findDates(text, setting)) {
    const time = times.find(({ start }) => start >= date.end && /^[ のT・、@]{0,3}$/.test(text.slice(date.end, start)));
    const end = time?.end ?? date.end;
    const run = runs.at(-1);
    const joint = text.slice(run?.end, date.start);
    const endsRange =
      run !== undefined && RANGE_JOINT.test(joint) && !(/から|より/.test(joint) && MOVED_TO.test(text.slice(end)));
    const member = { start: date.start, end: date.end, written: date.written, day: date.day, time, endsRange };
    if (run && (endsRange || (LIST_JOINT.test(joint) && !run.dates.at(-1)?.time))) {
      run.dates.push(member);
      run.end = end;
    } else {
      runs.push({ start: date.start, end, dates: [member], meaning: 'held' });
    }
  }
  for (const [index, run] of runs.entries()) {
    const [previous, next] = [runs[index - 1], runs[index + 1]];
    const around = { before: text.slice(previous?.end, run.start), after: text.slice(run.end, next?.start) };
    const isMoved = next && (/[→⇒]/.test(around.after) || MOVED_TO.test(text.slice(next.end)));
    run.meaning = meaningOf(clause, around, previous, next !== undefined);
    if (run.meaning === 'held' && isMoved && !SPARE_DAY.test(around.after)) run.meaning = 'former';
  }
  return runs;
}

const SPARE_DAY = /予備日|[雨荒]天(?!のため|により)|場合/;
const UNRELATED_WORD =
  '更新|[Uu]pdate|UP|掲載|投稿|発行|作成|現在|時点|追記|休[業校館み]|閉[室鎖庁]|出願|発表(?!会)|送付|発送|休日|代休|手続|抽選結果|除[くき]';
const UNRELATED_BEFORE = new RegExp(`(?:${UNRELATED_WORD}|試験日?|入試日|入試\\()[^、 ]{0,4} ?$`);
const LAST_TIME = /(?:昨年|去年|前年|前回)[^、。今本次]{0,12}$/;
const UNRELATED_AFTER = new RegExp(`^[^、 (※]{0,8}[ (]?(?:${UNRELATED_WORD})`);
const ONLY_REFERRED_TO = /^ ?(?:以降|以前|と同|頃|までに)/;
const OF_AN_EXAM = /^の[^、]{0,6}(?<!プレ|模擬|体験)(?:入試|試験)[をはにでのが]/;
const FORMER_AFTER = /^ ?(?:から|より)の?(?:日程)?(?:変更|延期)/;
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

function meaningOf(
  { field, text }: Clause,
  { before, after }: { before: string; after: string },
  previous: DateRun | undefined,
  hasNext: boolean,
): Meaning {
  const isUnrelated =
    UNRELATED_BEFORE.test(before) || (UNRELATED_AFTER.test(after) && !/会|祭/.test(after.slice(0, 12)));
  if (field === 'title' || SPARE_DAY.test(before) || /^ ?(?:更新|現在|追記)/.test(after)) return 'unrelated';
  if ((isUnrelated && !namesEvent(before.slice(-8))) || LAST_TIME.test(before) || OF_AN_EXAM.test(after))
    return 'unrelated';
  const wasPlanned = /誤[^、]{0,3}$/.test(before) || (previous && /(?:当初|旧)[^、]{0,4}$/.test(before));
  if (field === 'former' || FORMER_AFTER.test(after) || wasPlanned) return 'former';
  if (field === 'deadline') return 'closes';

  const booking = CLOSES_AFTER.test(after) || CLOSES_BEFORE.test(before) ? 'closes' : 'opens';
  const sinceBookingWord = BOOKING_BEFORE.exec(before)?.groups?.rest;
  const namesItsEvent = /^ ?(?:に?(?:開催|実施|予定)|の.{0,12}[会祭回])/.test(after);
  if (namesItsEvent)
    return field === 'booking' || field === 'content' || /同じ|同[一様内]/.test(after) ? 'unrelated' : 'held';
  if (sinceBookingWord !== undefined && !/開催|実施|[会祭]は/.test(sinceBookingWord)) return booking;
  if (field === 'booking' && !(namesEvent(after) && !OPENS_AFTER.test(after))) return booking;
  if (field === 'when' && !previous) return 'held';

  // Words between two dates, or before a time, label what follows them: 6月12日 予約開始 5月6日, 受付開始 13:30.
  const labelsNext =
    (hasNext && /(?:開始|締切|期限)[日は: ]{0,3}$/.test(after)) ||
    /開始[は: ]{0,2}(?:[\d約]|午[前後]|開催)|受付開始.*\d[:時]/.test(after);
  if (!labelsNext && OPENS_AFTER.test(after)) return booking;
  if (!labelsNext && CLOSES_AFTER.test(after) && ACT_OF_BOOKING.test(text)) return 'closes';
  const isAside = field === 'note' || field === 'content' || field === 'seats';
  return isAside || ONLY_REFERRED_TO.test(after) ? 'unrelated' : 'held';
}
