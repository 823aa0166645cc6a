import type { Day } from '@kayoeru/contract/time';
import { maxBy } from 'es-toolkit';
import { findDates } from '../../core/japanese-date/dates';
import { toPlainText } from '../../core/japanese-date/plain-text';
import { type Block, type Line, isLine, lineOf, linesOf } from './outline';
import { type FoundNews, type PageSetting, resolveLink, toHeadline } from './reading';
import { fieldOfLabel } from './wording/labels';

/** An item of news on a page, with the text that goes with it. */
export interface Post {
  news: FoundNews & { publishedAt: Day };
  body: Block[];
}

/** The date on which something was posted. */
interface Stamp {
  line: Line;
  day: Day;
  /** The line without the date. */
  rest: Line;
  hasYear: boolean;
  isAmongNews: boolean;
}

export const NEWS_HEADING =
  /^(?:.{0,8}(?:からの|への|向け)|最新の?|入試|中学校?の?)?(?:お知らせ|新着|ニュース|トピックス|更新(?:情報|履歴)|最新情報|ブログ|news|topics|what'?s new|information)/i;
const CATEGORY =
  /^[【[]?(?:new!?|お知らせ|ニュース|トピックス|重要|(?:入試|イベント)(?:情報|関連)?|説明会|学校(?:生活|行事)|行事|(?:部|クラブ)活動|クラブ|中学校?|高校|高等学校|中高(?:共通)?|共通|その他|(?:受験生|在校生|保護者|卒業生)(?:向け|の方へ?)?)[】\]]?$/i;
const READ_MORE =
  /^(?:続きを(?:読む|見る)|詳しく(?:は|見る)|詳細|もっと見る|こちら|(?:read |view )?more|.{0,8}一覧(?:へ|を見る)?$)/i;
const MAY_HOLD_STAMP = /\d ?[月./-] ?\d/;

/** Takes a page's dated posts out of its outline, and gives them and what is left. */
export function splitOffPosts(outline: Block[], setting: PageSetting): { posts: Post[]; rest: Block[] } {
  const stamps = stampsOf(outline, setting.seenOn);
  const posts: Post[] = [];

  function sift(blocks: Block[]): Block[] {
    if (!stamps.has(blocks)) return blocks;
    return cutIntoItems(blocks, stamps).flatMap((item) => {
      const [stamp, ...others] = item.flatMap((block) => stamps.get(block) ?? []);
      const count = posts.length;
      const rest = item.map((block) => (isLine(block) ? block : sift(block)));
      if (!stamp || others.length > 0 || posts.length > count) return rest;
      const post = toPost(item, stamp, setting);
      if (post) posts.push(post);
      return post ? [] : rest;
    });
  }
  const rest = sift(outline);
  // A date that stands alone is the page's own stamp, and no event's.
  const lone = new Set((stamps.get(outline) ?? []).filter((stamp) => stamp.rest.text === '').map(({ line }) => line));
  return { posts, rest: lone.size > posts.length ? replaceLines(rest, (line) => (lone.has(line) ? [] : line)) : rest };
}

/** The stamps within each block. Where news is stamped with years, a date without one is part of a headline. */
function stampsOf(outline: Block[], seenOn: Day): Map<Block, Stamp[]> {
  const all = new Map<Block, Stamp[]>();
  findStamps(outline, false, seenOn, all);
  if (!all.get(outline)?.some(({ hasYear, isAmongNews }) => hasYear && isAmongNews)) return all;
  const withYears = [...all].map(([block, stamps]) => [block, stamps.filter(({ hasYear }) => hasYear)] as const);
  return new Map(withYears.filter(([, stamps]) => stamps.length > 0));
}

function findStamps(blocks: Block[], isInNews: boolean, seenOn: Day, all: Map<Block, Stamp[]>): void {
  const found: Stamp[] = [];
  let newsRank = isInNews ? -1 : undefined;
  let isLabelled = false;
  for (const block of blocks) {
    const heading = isLine(block) ? block : block.length <= 3 && block.every(isLine) && block.find(({ rank }) => rank);
    if (heading && heading.rank !== undefined) {
      if (NEWS_HEADING.test(heading.text)) newsRank ??= heading.rank;
      else if (newsRank !== undefined && heading.rank <= newsRank && isLine(block)) newsRank = undefined;
    }
    if (isLine(block)) {
      const stamp = isLabelled ? null : stampOf(block, newsRank !== undefined, seenOn);
      if (stamp) all.set(block, [stamp]);
    } else if (!isLabelled) {
      findStamps(block, newsRank !== undefined, seenOn, all);
    }
    for (const stamp of all.get(block) ?? []) found.push(stamp);
    isLabelled =
      isLine(block) &&
      /開催|実施|日 ?[時程]|期|予約|申|受付|締|変更/.test(block.text) &&
      fieldOfLabel(block.text, true) !== undefined;
  }
  if (found.length > 0) all.set(blocks, found);
}

function stampOf(line: Line, isAmongNews: boolean, seenOn: Day): Stamp | null {
  const { text } = line;
  if (!MAY_HOLD_STAMP.test(text) || !(isAmongNews || /\d\d[年./-] ?\d\d?[月./-]|[和R] ?\d/.test(text))) return null;
  const dates = findDates(text, { seenOn, looksBack: true });
  const date = dates.find(({ start, end, written }) => {
    const [before, after] = [text.slice(0, start).trim(), text.slice(end)];
    const leads = /^[^\p{L}\d]*(?:(?:投稿|掲載|公開)日:?)?$/u.test(before) || CATEGORY.test(before);
    if (leads) return !/^(?:[のにはをよかま、・～]| ?\d\d?[:時]\d*分? ?[～-])/.test(after);
    return /^(?:更新|掲載)?[)\]】]?$/.test(after) && written.year !== undefined && !/[:は～]$|更新日?$/.test(before);
  });
  if (!date?.day || date.day > seenOn) return null;
  const hasYear = date.written.year !== undefined;
  const isWrittenAsStamp = hasYear && (date.written.weekday === undefined || !text.includes('月'));
  if (!isAmongNews && !isWrittenAsStamp) return null;
  const rest = `${text.slice(0, date.start).replace(/(?:(?:投稿|掲載|公開)日:?)? ?[([【]?$/, '')} ${text.slice(date.end).replace(/^(?: \d\d:\d\d)? ?(?:更新|掲載)?[)\]】]?/, '')}`;
  return { line, day: date.day, hasYear, isAmongNews, rest: lineOf(asWritten(withoutCategories(rest), line), line) };
}

function withoutCategories(text: string): string {
  const words = text
    .replace(/^[ |:・■●◆▶-]+| new!?$/gi, '')
    .trim()
    .split(' ');
  const first = words.findIndex((word) => !CATEGORY.test(word));
  return first < 0 ? '' : words.slice(first).join(' ');
}

/** Finds a part of a line's plain text again in the school's own characters. */
function asWritten(part: string, { text, written }: Line): string {
  const spaced = written.replace(/\s+/g, (gap) => (gap === '　' ? gap : ' ')).trim();
  const start = text.lastIndexOf(part);
  const candidates = [spaced.slice(start, start + part.length), spaced.slice(start)];
  return candidates.find((candidate) => toPlainText(candidate) === part) ?? part;
}

/** Cuts a list so that each stamp has the blocks of its item. An item that is one block stands alone. */
function cutIntoItems(blocks: Block[], stamps: Map<Block, Stamp[]>): Block[][] {
  if (stamps.get(blocks)?.length === 1) return [blocks];
  const firstStamp = blocks.findIndex((block) => stamps.has(block));
  const lastStamp = blocks.findLastIndex((block) => stamps.has(block));
  const isTitle = (block: Block | undefined): block is Line =>
    isLine(block) && block.rank !== undefined && !stamps.has(block);
  const titlesLead = [firstStamp, lastStamp].every((index) => isTitle(blocks[index - 1]));

  const items: Block[][] = [];
  let isOpen = false;
  for (const block of blocks) {
    const [stamp] = stamps.get(block) ?? [];
    const opens = titlesLead ? isTitle(block) : stamp !== undefined;
    if (opens || !isOpen || (isTitle(block) && items.at(-1)?.some(isTitle))) {
      items.push([block]);
      isOpen = opens && (titlesLead || (stamp !== undefined && !titleOf([block], stamp)));
    } else {
      items.at(-1)?.push(block);
    }
  }
  return items;
}

function titleOf(item: Block[], stamp: Stamp): Line | undefined {
  const lines = linesOf(item);
  const at = lines.indexOf(stamp.line);
  const near = lines
    .slice(Math.max(0, at - 3), at + 5)
    .map((line) => (line === stamp.line ? stamp.rest : line))
    .filter(({ text, role, rank }) => {
      const isLabel =
        role === 'tag' || fieldOfLabel(text, false) !== undefined || CATEGORY.test(text) || READ_MORE.test(text);
      return (
        text.length > 1 &&
        rank !== 0 &&
        !isLabel &&
        !(rank !== undefined && text.length < 14 && NEWS_HEADING.test(text))
      );
    });
  if (near.includes(stamp.rest) && stamp.rest.text.length > 8) return stamp.rest;
  const linked = near.filter(({ links }) => links.length > 0);
  const candidates = linked.length > 0 ? linked : near;
  return (
    near.find(({ rank }) => rank !== undefined) ??
    candidates.find(({ text }) => text.length > 8) ??
    maxBy(candidates, ({ text }) => text.length)
  );
}

function toPost(item: Block[], stamp: Stamp, setting: PageSetting): Post | null {
  const title = titleOf(item, stamp);
  if (!title) return null;
  const lines = linesOf(item);
  const link =
    maxBy([...title.links], ({ text }) => text.length) ??
    lines.find(({ text }) => /^(?:続き|詳|.*more)/i.test(text))?.links[0];
  // A standing page may bear the day on which it was first put up, years ago.
  if (!stamp.isAmongNews && (!link || lines.some(({ rank }) => rank === 0))) return null;
  const url = (link && resolveLink(link.href, setting.url)) ?? setting.url ?? '';
  const heading = { ...title, links: [], rank: 1 };
  return {
    news: { title: toHeadline(title.written), url, publishedAt: stamp.day },
    body: [heading, ...replaceLines(item, (line) => (line === stamp.line || line === title ? [] : line))],
  };
}

function replaceLines(blocks: Block[], replace: (line: Line) => Block): Block[] {
  return blocks.map((block) => (isLine(block) ? replace(block) : replaceLines(block, replace)));
}
