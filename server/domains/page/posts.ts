import type { Day } from '@kayoeru/contract/time';
import { maxBy } from 'es-toolkit';
import { type Block, type Line, STYLED_RANK, isLine, linesOf } from './outline';
import { type FoundNews, type PageSetting, resolveLink, toHeadline } from './reading';
import { MAY_HOLD_DATE, type Stamp, type Stamps, stampsOf, withoutCategories } from './stamps';
import { fieldOfLabel } from './wording/labels';
import { CATEGORY, NEWS_HEADING, READ_MORE } from './wording/news';

/** An item of news on a page. */
interface Post {
  news: FoundNews & { publishedAt: Day };
  /** Its headline and text, where they may tell of an event. */
  body: Block[] | null;
}

const MOST_LINES_IN_LIST_ITEM = 12;
const CATEGORY_ADDRESS = /(?:category|cat|tag)[/=][^/]*\/?$/;
const BYLINE = /投稿[日者]|カテゴリ|最終更新/;

/** Takes a page's dated posts out of its outline, and gives them and what is left. */
export function splitOffPosts(outline: Block[], setting: PageSetting): { posts: Post[]; rest: Block[] } {
  const stamps = stampsOf(outline, setting.seenOn);
  const posts: Post[] = [];

  function takePost(item: Block[], stamp: Stamp): Block[] | null {
    const title = titleOf(item, stamp);
    const post = title && toPost(item, stamp, title, setting);
    if (!post) return null;
    posts.push(post);
    // An article's text may follow the box that holds its headline.
    return (title.rank ?? STYLED_RANK) < STYLED_RANK && title.links.length === 0 ? [title] : [];
  }

  /** In a list, a post is all of its item. Elsewhere it is the smallest group that gives its stamp a title. */
  function sift(blocks: Block[]): Block[] {
    if (!stamps.has(blocks)) return blocks;
    return cutIntoItems(blocks, stamps).flatMap((item) => {
      const own = item.flatMap((block) => stamps.get(block) ?? []);
      const stamp = own.length === 1 ? own[0] : undefined;
      const isListItem = stamp && item !== blocks && linesOf(item).length <= MOST_LINES_IN_LIST_ITEM;
      const count = posts.length;
      const rest = (isListItem && takePost(item, stamp)) || item.map((block) => (isLine(block) ? block : sift(block)));
      return (stamp && posts.length === count && takePost(item, stamp)) || rest;
    });
  }

  const rest = sift(outline);
  // A date that stands alone is the page's own stamp, and no event's.
  const lone = new Set((stamps.get(outline) ?? []).filter((stamp) => stamp.rest.text === '').map(({ line }) => line));
  return { posts, rest: lone.size > 0 ? replaceLines(rest, (line) => (lone.has(line) ? [] : line)) : rest };
}

/** Cuts a list so that each stamp has the blocks of its item. An item that is one block stands alone. */
function cutIntoItems(blocks: Block[], stamps: Stamps): Block[][] {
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

function canBeTitle({ text, role, rank }: Line): boolean {
  if (text.length < 2 || rank === 0 || role === 'tag' || CATEGORY.test(text) || READ_MORE.test(text)) return false;
  const headsTheList = rank !== undefined && text.length < 14 && NEWS_HEADING.test(text);
  return !headsTheList && !fieldOfLabel(text, false);
}

function isWordy({ text }: Line): boolean {
  return text.length > 8;
}

function titleOf(item: Block[], stamp: Stamp): Line | undefined {
  if (isWordy(stamp.rest) && !BYLINE.test(stamp.line.text)) return stamp.rest;
  const lines = linesOf(item).filter((line) => line === stamp.line || line.role !== 'term' || line.links.length > 0);
  const at = lines.indexOf(stamp.line);
  const near = lines
    .with(at, stamp.rest)
    .slice(Math.max(0, at - 3), at + 5)
    .filter(canBeTitle);
  const linked = near.filter(({ links }) => links.length > 0);
  const candidates = linked.length > 0 ? linked : near;
  return near.find(({ rank }) => rank) ?? candidates.find(isWordy) ?? maxBy(candidates, ({ text }) => text.length);
}

function toPost(item: Block[], stamp: Stamp, title: Line, setting: PageSetting): Post | null {
  const lines = linesOf(item);
  const link =
    maxBy([...title.links], ({ text, href }) => (CATEGORY_ADDRESS.test(href) ? 0 : text.length)) ??
    lines.find(({ text }) => /^(?:続き|詳|.*more)/i.test(text))?.links[0];
  // A standing page may bear the day on which it was first put up, years ago.
  if (!stamp.isAmongNews && (!link || title.rank === 1)) return null;
  const url = (link && resolveLink(link.href, setting.url)) ?? setting.url ?? '';
  const body = [
    { ...title, links: [], rank: 1 },
    ...replaceLines(item, (line) => (line === stamp.line || line === title ? [] : line)),
  ];
  // Beside the link to a post, other links are its categories.
  const headline = link && title.links.length > 1 && isAllLinks(title) ? link.text : withoutCategories(title).written;
  const mayTellOfEvent = linesOf(body).some(({ text }) => MAY_HOLD_DATE.test(text) || text.includes('中止'));
  return {
    news: { title: toHeadline(headline) || toHeadline(title.written), url, publishedAt: stamp.day },
    body: mayTellOfEvent ? body : null,
  };
}

function isAllLinks({ written, links }: Line): boolean {
  return links.reduce((rest, { text }) => rest.replace(text.trim(), ''), written).trim() === '';
}

function replaceLines(blocks: Block[], replace: (line: Line) => Block): Block[] {
  return blocks.map((block) => (isLine(block) ? replace(block) : replaceLines(block, replace)));
}
