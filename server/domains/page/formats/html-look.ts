import type { Element } from 'domhandler';
import { textContent } from 'domutils';
import { LRUCache } from 'lru-cache';
import { toPlainText } from '../../../core/japanese-date/plain-text';
import { readSeats } from '../wording/seats';

/** How an element appears to a visitor, as far as its name and classes tell. */
export type Look =
  'hidden' | 'inline' | 'struck' | 'block' | 'heading' | 'title' | 'term' | 'tag' | 'news' | 'high-school';

const NAMES: [Look, string][] = [
  ['hidden', 'head title script style template noscript svg select textarea nav rt rp iframe noframes'],
  [
    'inline',
    'a span b strong em i u font small big sup sub mark time label abbr ruby rb ins br img wbr picture nobr code',
  ],
  ['struck', 'del s strike'],
  ['heading', 'h1 h2 h3 h4 h5 h6'],
  ['title', 'caption summary legend'],
  ['term', 'dt'],
];
const LOOK_BY_NAME = new Map(NAMES.flatMap(([look, names]) => names.split(' ').map((name) => [name, look] as const)));

const CLASSES: [Look, RegExp][] = [
  [
    'hidden',
    /bread_?-?crumb|pankuzu|topic_?-?path|(?:^| )(?:g|global[_-]?)navi?(?: |$)|(?:^| )(?:l-|site-)?footer(?: |$)/i,
  ],
  ['title', /(?:title|ttl|tit|heading|headline|midashi|event[_-]*name)\d*(?: |$)/i],
  ['tag', /(?:^|[ _-])(?:cat|cate|category|tag|label|badge|icon?|new|status)\d*(?: |$)/i],
  ['news', /(?:^|[ _-])(?:news|topics|whatsnew)(?:[_-]*(?:list|area|box|wrap|section))?(?: |$)/i],
  ['high-school', /(?<!junior|jr)(?:^|[ _-])(?:senior|high(?:[_-]?school)?|koukou)(?: |$)/i],
];

// A site uses the same few classes over and over.
const looksOfClasses = new LRUCache<string, Look | 'plain'>({
  max: 2000,
  memoMethod: (classes) => CLASSES.find(([, pattern]) => pattern.test(classes))?.[0] ?? 'plain',
});

export function lookOf({ name, attribs, parent, children }: Element): Look {
  const look = LOOK_BY_NAME.get(name) ?? 'block';
  if (name === 'footer' && parent && 'name' in parent && parent.name === 'body') return 'hidden';
  // A large hidden part is a tab or a fold that a tap opens. A small one is a notice that is switched off.
  if (
    ('hidden' in attribs || (attribs.style && /display: ?none/.test(attribs.style))) &&
    !attribs.id &&
    children.length <= 3
  )
    return 'hidden';
  if (attribs.style?.includes('line-through') && look === 'inline') return 'struck';
  if ((look !== 'block' && look !== 'inline') || name === 'body' || name === 'html' || !(attribs.class ?? attribs.id))
    return look;
  const styled = looksOfClasses.memo(attribs.id ? `${attribs.class ?? ''} ${attribs.id}` : (attribs.class ?? ''));
  return styled === 'plain' || (look === 'inline' && (styled === 'news' || styled === 'high-school')) ? look : styled;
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
