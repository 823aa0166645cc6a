import type { TimeMention } from '../../../core/japanese-date/times';
import type { DateRun } from './date-runs';

const DOORS = '(?:受け?付け?(?![中終])|開場|開門|集合|入場|最終|OPEN|[Oo]pen)';
const DOORS_BEFORE = new RegExp(`${DOORS}(?:開始|時間|終了)?[はを: ]{0,2}$|終了(?:予定)?[は: ]{0,2}$`);
const DOORS_AFTER = new RegExp(
  `^ ?(?:～|より|から|に)? ?${DOORS}(?! ?[A-Za-z])|^(?:頃|ごろ)? ?(?:に?終了(?!しました)|閉会|解散|まで)`,
);
const OTHER_HOURS = /平日|月～|電話|tel|窓口|事務|バス|発$|お知らせ|連絡|時点|判断/i;
const BOOKING_HOURS = /[日間月]前|前[日月]|(?:予約|申し?込み?)(?:受付)?(?:は|開始)/;
const EARLIER_DAY = /(?<!午)前[日の].{0,5}$/;

/** Leaves out when doors open, office hours, and the times of dates that are not the event's. */
export function startingTimes(text: string, times: TimeMention[], runs: DateRun[]): TimeMention[] {
  if (times.length === 0) return times;
  const isDated = runs.some(({ meaning }) => meaning === 'held');
  if (!isDated && (runs.length > 0 || OTHER_HOURS.test(text) || BOOKING_HOURS.test(text))) return [];

  // In 13:30 受付 14:00 開始, the word belongs to the time before it.
  let isWordTaken = false;
  return times.filter((time, index) => {
    const next = times[index + 1];
    const before = text.slice(times[index - 1]?.end, time.start);
    const after = text.slice(time.end, next?.start);
    const isLabelled = !isWordTaken && DOORS_BEFORE.test(before);
    isWordTaken =
      !isLabelled &&
      DOORS_AFTER.test(after) &&
      (next ? next.from > time.from : time.until === null && after.trim() !== '終了');
    const isOfOtherDate = runs.some((run) => run.meaning !== 'held' && run.start <= time.start && time.end <= run.end);
    const isReplaced = next !== undefined && /[→⇒]/.test(after);
    const endsPeriod = runs.some(({ dates: [first, last] }) => first?.time && last?.endsRange && last.time === time);
    return !(isLabelled || isWordTaken || isOfOtherDate || endsPeriod || isReplaced || EARLIER_DAY.test(before));
  });
}
