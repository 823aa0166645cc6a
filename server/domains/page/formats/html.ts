import { load } from 'cheerio';
import { type AnyNode, type Element, isTag, isText } from 'domhandler';
import { findAll, textContent } from 'domutils';
import { adapter } from 'parse5-htmlparser2-tree-adapter';
import { readEvents } from '../events/read-events';
import { type Block, lineOf, linesOf, textOf } from '../outline';
import { splitOffPosts } from '../posts';
import { type Link, type PageSetting, type Reading, UnreadablePage, resolveLink } from '../reading';
import { combineReadings } from '../same-event';
import { isBreadcrumb } from './html-look';
import { outlineOf } from './html-outline';
import { readJsonLd } from './json-ld';

const HIGH_SCHOOL_SECTION = /^\s*(?:高校|高等学校|高等部)[^中]*$/;
const PICTURED_SCHEDULE = /日程|予定表|スケジュール|説明会|schedule|nittei|setsumeikai/i;

export function readHtml(html: string, page: PageSetting, selector?: string): Reading {
  const $ = parseHtml(html);
  const everything = $.root().contents().toArray();
  const chosen = selector ? $(selector).toArray() : everything;
  if (chosen.length === 0) throw new UnreadablePage(`Nothing on the page matches "${selector}".`);

  const links: Link[] = [];
  const elements: Element[] = [];
  collect(everything, links, elements);
  const named = (wanted: string): Element[] => elements.filter(({ name }) => name === wanted);
  const base = named('base')[0]?.attribs.href;
  const setting = { ...page, url: (base && page.url && resolveLink(base, page.url)) || page.url };

  const fullTitle = textContent(named('title').slice(0, 1));
  // After its own title come the sections that a page is in, and last the name of the site.
  const [title = '', ...sections] = fullTitle.split(/[|｜]| [-–—:] /);
  const trail = [...sections.slice(0, -1), ...stepsOf(elements.find(isBreadcrumb))];
  const isHighSchools = trail.some((step) => HIGH_SCHOOL_SECTION.test(step));
  const body = outlineOf(chosen);
  const { posts, rest } = splitOffPosts([lineOf(title, { rank: 0 }), ...body], setting);
  const scripts = named('script').filter(({ attribs }) => attribs.type === 'application/ld+json');
  return {
    ...combineReadings([
      ...scripts.flatMap((script) => readJsonLd(textContent(script), setting)),
      readEvents(isHighSchools ? [lineOf('高校', { rank: -1 }), ...rest] : rest, setting),
      ...posts.flatMap((post) =>
        post.body ? readEvents(post.body, { ...setting, seenOn: post.news.publishedAt }) : [],
      ),
    ]),
    news: posts.map(({ news }) => news),
    links,
    baseUrl: setting.url,
    title: `${fullTitle.trim()}\n${textOf(linesOf(body).slice(0, 2))}`,
    isBlank: body.length === 0 && links.length === 0,
    hasPicturedSchedule: named('img').some(isPicturedSchedule),
  };
}

/** The outline of a piece of HTML, such as the body of a post in a feed. */
export function outlineOfHtml(html: string): Block[] {
  return html.includes('<')
    ? outlineOf(parseHtml(html).root().contents().toArray())
    : html.split('\n').map((line) => lineOf(line));
}

const MOST_OPEN_TAGS = 2000;

function parseHtml(html: string): ReturnType<typeof load> {
  let depth = 0;
  const treeAdapter: typeof adapter = {
    ...adapter,
    // The parser's time grows with the square of the depth.
    onItemPush: () => {
      if (++depth > MOST_OPEN_TAGS) throw new UnreadablePage(`The page nests over ${MOST_OPEN_TAGS} elements.`);
    },
    onItemPop: () => {
      depth--;
    },
  };
  // Indentation is a good part of a page, and the parser takes it a character at a time.
  return load(html.replace(/\n[\t\n\r ]+/g, '\n'), { treeAdapter });
}

const ABOUT_THE_PAGE = new Set(['base', 'img', 'script', 'title']);
const LINKING = new Set(['a', 'area', 'link', 'frame', 'iframe', 'embed', 'meta']);

/** One walk for all that is wanted beside the text, in place of a selector for each. */
function collect(nodes: AnyNode[], links: Link[], others: Element[]): void {
  for (const node of nodes) {
    if (!isTag(node)) continue;
    const link = LINKING.has(node.name) ? linkOf(node) : null;
    if (link) links.push(link);
    else if (ABOUT_THE_PAGE.has(node.name) || isBreadcrumb(node)) others.push(node);
    collect(node.children, links, others);
  }
}

/** The sections in a breadcrumb, after the home page. */
function stepsOf(breadcrumb: Element | undefined): string[] {
  return findAll(({ name }) => name === 'a', breadcrumb?.children ?? [])
    .slice(1)
    .map((link) => textContent(link));
}

function linkOf({ name, attribs, children }: Element): Link | null {
  const { href } = attribs;
  if (href && (name === 'a' || name === 'area')) {
    return { href, text: wordsOf(children) || (attribs.title ?? attribs.alt ?? ''), kind: 'anchor' };
  }
  const { src, type = '', title = '' } = attribs;
  if (name === 'link' && href && /(?:rss|atom|rdf)\+xml/.test(type)) return { href, text: title, kind: 'feed' };
  if (/frame|embed/.test(name) && src) return { href: src, text: title, kind: 'inline' };
  const target =
    /^refresh$/i.test(attribs['http-equiv'] ?? '') && /url ?= ?['"]?([^'"]+)/i.exec(attribs.content ?? '')?.[1];
  return target ? { href: target, text: '', kind: 'inline' } : null;
}

/** A link's text, with the words of its pictures. */
function wordsOf(nodes: AnyNode[]): string {
  let words = '';
  for (const node of nodes) {
    if (isText(node)) words += node.data.trim();
    else if (isTag(node)) words += node.attribs.alt ?? wordsOf(node.children);
  }
  return words;
}

function isPicturedSchedule({ attribs, parent }: Element): boolean {
  const isBanner =
    parent !== null && isTag(parent) && parent.name === 'a' && !/\.(?:jpe?g|png|pdf)$/i.test(parent.attribs.href ?? '');
  return !isBanner && PICTURED_SCHEDULE.test(`${attribs.alt} ${attribs.src}`);
}
