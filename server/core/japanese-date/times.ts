import { type ClockTime, toClockTime } from '@kayoeru/contract/time';
import { type Span, matchesOf } from './plain-text';

export interface TimeMention extends Span {
  from: ClockTime;
  until: ClockTime | null;
}

const TIME =
  /(?:(?<before>午前|午後|朝|夜|夕方|[ap]\.?m\.?) ?)?(?<!\d)(?<hour>\d\d?)(?: ?: ?(?<minute>\d\d)(?::\d\d)?(?!\d)| ?時(?![間限点期代])(?: ?(?<spoken>\d\d?) ?分|(?<half>半)|(?<bare>[0-5]\d)(?![\d名組人]))?|(?=[～-]\d\d?時(?![間限])))(?: ?(?<after>[ap])\.?m\b\.?(?! ?\d))?|正午/gi;
const RANGE_JOINT = /^ ?(?:頃|ごろ|開始|開会)? ?(?:[～–―ー−‐-]|から|より) ?$/;

const NOON = 12 * 60;
const END_OF_DAY = 24 * 60;

/** Every time of day, or range of times, in a text that `toPlainText` has prepared. */
export function findTimes(text: string): TimeMention[] {
  const mentions: TimeMention[] = [];
  if (!/[:時午]/.test(text)) return mentions;
  for (const match of matchesOf(TIME, text)) {
    const minutes = minutesOf(match.groups ?? {});
    if (minutes === null) continue;
    const time = toClockTime(minutes);
    const end = match.index + match[0].length;
    const last = mentions.at(-1);
    if (last?.until === null && RANGE_JOINT.test(text.slice(last.end, match.index))) {
      // 午後1時～3時
      const until = time < last.from && minutes < NOON ? toClockTime(minutes + NOON) : time;
      Object.assign(last, { end, until });
    } else {
      mentions.push({ start: match.index, end, from: time, until: null });
    }
  }
  return mentions;
}

function minutesOf(parts: Partial<Record<string, string>>): number | null {
  if (parts.hour === undefined) return NOON;
  const minute = parts.half ? 30 : Number(parts.minute ?? parts.spoken ?? parts.bare ?? 0);
  const written = Number(parts.hour) * 60 + minute;
  if (minute > 59 || written > END_OF_DAY) return null;
  // A deadline at 24:00 belongs to the day that it is written with.
  if (written === END_OF_DAY) return END_OF_DAY - 1;
  const isAfternoon = /^(?:午後|夜|夕方|p)/i.test(parts.before ?? parts.after ?? '');
  return isAfternoon && written < NOON ? written + NOON : written;
}
