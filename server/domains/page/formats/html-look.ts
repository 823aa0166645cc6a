import { type AnyNode, type Element, isTag } from 'domhandler';
import { textContent } from 'domutils';
import { LRUCache } from 'lru-cache';
import { toPlainText } from '../../../core/japanese-date/plain-text';
import { readSeats } from '../wording/seats';
import { isPanelForOthers } from './html-tabs';

/** How an element appears to a visitor, as far as its name and classes tell. A number is a heading's rank. */
export type Look =
  | 'hidden'
  | 'inline'
  | 'struck'
  | 'block'
  | number
  | 'definitions'
  | 'preformatted'
  | 'title'
  | 'term'
  | 'tag'
  | 'news'
  | 'high-school';

const NAMES: [Look, string][] = [
  ['hidden', 'head title script style template noscript svg select textarea nav rt rp iframe noframes'],
  [
    'inline',
    'a span b strong em i u font small big sup sub mark time label abbr ruby rb ins br img wbr picture nobr code',
  ],
  ['struck', 'del s strike'],
  ...[1, 2, 3, 4, 5, 6].map((rank): [Look, string] => [rank, `h${rank}`]),
  ['definitions', 'dl'],
  ['preformatted', 'pre'],
  ['title', 'caption summary legend'],
  ['term', 'dt'],
];
const LOOK_BY_NAME = new Map(NAMES.flatMap(([look, names]) => names.split(' ').map((name) => [name, look] as const)));

const BREADCRUMB = /bread_?-?crumb|pankuzu|topic_?-?path/i;

export function isBreadcrumb({ name, attribs }: Element): boolean {
  return name !== 'li' && name !== 'body' && BREADCRUMB.test((attribs.class ?? '') + (attribs.id ?? ''));
}

const CLASSES: [Look | 'panel', RegExp][] = [
  ['hidden', BREADCRUMB],
  ['hidden', /(?:^| )(?:g|global[_-]?)navi?(?: |$)|(?:^| )(?:l-|site-)?footer(?: |$)/i],
  ['title', /(?:title|ttl|tit|heading|headline|midashi|event[_-]*name)\d*(?: |$)/i],
  ['tag', /(?:^|[ _-])(?:cat|cate|category|term|tag|label|badge|icon?|new|status)(?:[_-]?\d+)?(?: |$)/i],
  ['news', /(?:^|[ _-])(?:news|topics|whatsnew)(?:[_-]*(?:list|area|box|wrap|section))?(?: |$)/i],
  ['high-school', /(?<!junior|jr)(?:^|[ _-])(?:senior|high(?:[_-]?school)?|koukou)(?: |$)/i],
  ['panel', /tab(?!le)|pane|switch/i],
];

// A site uses the same few classes over and over.
const looksOfClasses = new LRUCache<string, Look | 'panel' | 'plain'>({
  max: 2000,
  memoMethod: (classes) => CLASSES.find(([, pattern]) => pattern.test(classes))?.[0] ?? 'plain',
});

export function lookOf(element: Element): Look {
  const { name, attribs } = element;
  const look = LOOK_BY_NAME.get(name) ?? 'block';
  if (isOutOfSight(element)) return 'hidden';
  if (look === 'inline' && attribs.style?.includes('line-through')) return 'struck';

  const classes = (attribs.id ?? attribs.role) ? [attribs.class, attribs.id, attribs.role].join(' ') : attribs.class;
  if (!classes || (look !== 'block' && look !== 'inline') || name === 'body' || name === 'html') return look;
  const styled = looksOfClasses.memo(classes);
  if (styled === 'panel') return look === 'block' && isPanelForOthers(element) ? 'high-school' : look;
  const needsBlock = styled === 'news' || styled === 'high-school';
  return styled === 'plain' || (needsBlock && look === 'inline') ? look : styled;
}

const LONGEST_NOTICE = 100;

function isOutOfSight({ name, attribs, parent, children }: Element): boolean {
  if (name === 'footer') return parent !== null && isTag(parent) && parent.name === 'body';
  if (name === 'ul' && isMenu(children)) return true;
  const isHidden =
    attribs.hidden !== undefined || (attribs.style !== undefined && /display: ?none/.test(attribs.style));
  // A large hidden part is a tab or a fold that a tap opens. A small one is a notice that is switched off.
  return isHidden && !attribs.id && name !== 'dd' && textContent(children).trim().length <= LONGEST_NOTICE;
}

/** A list of nothing but links, with no date and no way to book. */
function isMenu(nodes: AnyNode[]): boolean {
  const items = nodes.filter(isTag);
  const isAllLinks = items.length > 3 && items.every(({ children }) => children.find(isTag)?.name === 'a');
  return isAllLinks && !/[\d０-９]|予約|申/.test(textContent(items));
}

const FIGURES = /\d[月/:時日]/;

/** Struck-out text is gone if something took its place. Beside 中止 or 満席 it still says which event is meant. */
export function isReplaced(struck: Element): boolean {
  const text = toPlainText(textContent(struck));
  if (readSeats(text)) return true;
  const following = [struck.next, struck.next?.next, struck.next?.next?.next].filter(
    (node) => node !== null && node !== undefined,
  );
  const after = toPlainText(textContent(following));
  if (after === '' || readSeats(after.split(/\d/, 1)[0] ?? '')) return false;
  return FIGURES.test(text) ? (/\d[月/]/.test(text) ? /\d[月/日]/ : FIGURES).test(after) : /^[→⇒]|変更/.test(after);
}
