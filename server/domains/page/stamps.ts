import { type Day, daysBetween } from '@kayoeru/contract/time';
import { type DateMention, findDates } from '../../core/japanese-date/dates';
import { toPlainText } from '../../core/japanese-date/plain-text';
import { type Block, type Line, isLine } from './outline';
import { fieldOfLabel } from './wording/labels';
import { namesEvent } from './wording/names';
import { CATEGORY, NEWS_HEADING } from './wording/news';

/** The date on which something was posted. */
export interface Stamp {
  line: Line;
  day: Day;
  /** The line without the date. */
  rest: Line;
  hasYear: boolean;
  isAmongNews: boolean;
}

export type Stamps = Map<Block, Stamp[]>;

export const MAY_HOLD_DATE = /\d ?[月./-] ?\d/;
const MAY_BE_STAMP = /\d\d[年./-] ?\d\d?[月./-]|[和R] ?\d|\d,? 20\d\d$|投稿日/;
const YEAR_LAST = /^(\d\d?)(?:[./]|月 )(\d\d?),? (20\d\d)$/;
const DOTTED_DAY = /^(\d\d)\.(\d\d)(?= |$)/;
const EVENT_LABEL = /開催|実施|日 ?[時程]|期|予約|申|受付|締|変更/;
const BEFORE_STAMP = /(?:(?:投稿|掲載|公開)日時? ?:?)? ?[([【]?$/;
const AFTER_STAMP = /^(?: \d\d:\d\d)? ?(?:更新|掲載)?[)\]】]?/;
const OLDEST_WITHOUT_YEAR_DAYS = 120;

/** The stamps within each block. Where news is stamped with years, a date without one is part of a headline. */
export function stampsOf(outline: Block[], seenOn: Day): Stamps {
  const all = new Map<Block, Stamp[]>();
  findStamps(outline, false, seenOn, all);
  if (!all.get(outline)?.some(({ hasYear, isAmongNews }) => hasYear && isAmongNews)) return all;
  const withYears = [...all].map(([block, stamps]) => [block, stamps.filter(({ hasYear }) => hasYear)] as const);
  return new Map(withYears.filter(([, stamps]) => stamps.length > 0));
}

function findStamps(blocks: Block[], isInNews: boolean, seenOn: Day, all: Stamps): void {
  const found: Stamp[] = [];
  let newsRank = isInNews ? -1 : undefined;
  let previous: Block | undefined;
  for (const block of blocks) {
    const heading = headingOf(block);
    if (heading && NEWS_HEADING.test(heading.text)) newsRank ??= heading.rank;
    else if (heading === block && (heading.rank ?? 0) <= (newsRank ?? -1)) newsRank = undefined;

    const followsLabel = isLine(previous) && EVENT_LABEL.test(previous.text) && fieldOfLabel(previous.text, true);
    previous = block;
    if (followsLabel) continue;
    const own = isLine(block) ? stampOf(block, newsRank !== undefined, seenOn) : null;
    if (own) all.set(block, [own]);
    if (!isLine(block)) findStamps(block, newsRank !== undefined, seenOn, all);
    for (const stamp of all.get(block) ?? []) found.push(stamp);
  }
  if (found.length > 0) all.set(blocks, found);
}

/** A heading, alone or boxed with its subtitle. */
function headingOf(block: Block): Line | undefined {
  if (isLine(block)) return block.rank === undefined ? undefined : block;
  return block.length <= 3 && block.every(isLine) ? block.find(({ rank }) => rank) : undefined;
}

function stampOf(line: Line, isAmongNews: boolean, seenOn: Day): Stamp | null {
  if (!(isAmongNews ? MAY_HOLD_DATE : MAY_BE_STAMP).test(line.text)) return null;
  const text = line.text.replace(YEAR_LAST, '$3.$1.$2').replace(DOTTED_DAY, '$1/$2');
  const dates = findDates(text, { seenOn, looksBack: true });
  const date = [dates[0], dates.at(-1)].find((each) => each && standsApart(each, text));
  if (!date?.day || date.day > seenOn) return null;

  const hasYear = date.written.year !== undefined;
  const isWrittenAsStamp =
    text.includes('投稿日') || (hasYear && (date.written.weekday === undefined || !text.includes('月')));
  const isLikelyToCome = !hasYear && daysBetween(date.day, seenOn) > OLDEST_WITHOUT_YEAR_DAYS && namesEvent(text);
  if (isAmongNews ? isLikelyToCome : !isWrittenAsStamp) return null;

  const rest = `${text.slice(0, date.start).replace(BEFORE_STAMP, '')} ${text.slice(date.end).replace(AFTER_STAMP, '')}`;
  return { line, day: date.day, hasYear, isAmongNews, rest: withoutCategories(line, rest) };
}

/** A stamp begins or ends its line, and is no part of a sentence or a range. */
function standsApart({ start, end, written }: DateMention, text: string): boolean {
  const [before, after] = [text.slice(0, start).replace(BEFORE_STAMP, '').trim(), text.slice(end)];
  const beginsLine = !/[\p{L}\d]/u.test(before) || CATEGORY.test(before);
  if (beginsLine) return !/^(?:[のにはをよかま、・～]| ?\d\d?[:時]\d*分? ?[～-])/.test(after);
  return written.year !== undefined && after.replace(AFTER_STAMP, '') === '' && !/[:は～]$|更新日?$/.test(before);
}

/** A line, or a part of its text, without the badges before and after a headline. */
export function withoutCategories(line: Line, text = line.text): Line {
  const words = text
    .replace(/^[ |:・■●◆▶-]+| new!?$/gi, '')
    .trim()
    .split(' ');
  const first = words.findIndex((word) => !CATEGORY.test(word));
  const rest = first < 0 ? '' : words.slice(first).join(' ');
  return rest === line.text ? line : { ...line, text: rest, written: asWritten(rest, line) };
}

/** Finds a part of a line's plain text again in the school's own characters. */
function asWritten(part: string, { text, written }: Line): string {
  if (written.includes(part)) return part;
  const spaced = written.replace(/\s+/g, (gap) => (gap === '　' ? gap : ' ')).trim();
  const start = text.lastIndexOf(part);
  const candidates = [spaced.slice(start, start + part.length), spaced.slice(start)];
  return candidates.find((candidate) => toPlainText(candidate) === part) ?? part;
}
