import { type DateMention, findDates } from '../../../core/japanese-date/dates';
import type { Span } from '../../../core/japanese-date/plain-text';
import type { TimeMention } from '../../../core/japanese-date/times';
import type { DateSetting } from '../../../core/japanese-date/year';
import { type Meaning, SPARE_DAY, meaningOf } from '../wording/date-meaning';
import type { Clause } from '../wording/labels';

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
    const before = text.slice(previous?.end, run.start);
    const after = text.slice(run.end, next?.start);
    const meaning = meaningOf(clause, { before, after, isFirst: !previous, isLast: !next });
    const isMoved = next && (/[→⇒]/.test(after) || MOVED_TO.test(text.slice(next.end))) && !SPARE_DAY.test(after);
    run.meaning = meaning === 'held' && isMoved ? 'former' : meaning;
  }
  return runs;
}
