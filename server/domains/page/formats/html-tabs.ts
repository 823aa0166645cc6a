import { type Element, isTag } from 'domhandler';
import { textContent } from 'domutils';
import { isForOthers, publicOf } from '../wording/audience';

const MOST_NEIGHBOURS = 40;
const TAB_NAME = /(?:小学|中[学等]|高[校等]|帰国|[転編]入|塾)(?:(?!中[学等]|高[校等]|帰国|塾).){0,24}/gy;

/** Whether an element is the panel of a tab such as 高等学校. Only their order ties a panel to its tab. */
export function isPanelForOthers(panel: Element): boolean {
  const siblings = siblingsOf(panel);
  const panels = siblings.filter((each) => each.name === panel.name && kindOf(each) === kindOf(panel));
  if (panels.length < 2) return false;

  const { parent } = panel;
  const beside = siblings.slice(0, siblings.indexOf(panels[0] ?? panel));
  const above = parent && isTag(parent) ? siblingsOf(parent).filter((_, at, all) => all[at + 1] === parent) : [];
  const strip = (beside.length > 0 ? beside : above).filter(({ name }) => !/^(?:h\d|p)$/.test(name));
  const names = textContent(strip).replace(/\s/g, '').match(TAB_NAME) ?? [];
  return names.length === panels.length && isForOthers(publicOf(names[panels.indexOf(panel)] ?? ''));
}

function siblingsOf({ parent }: Element): Element[] {
  return parent && parent.children.length <= MOST_NEIGHBOURS ? parent.children.filter(isTag) : [];
}

function kindOf({ attribs }: Element): string | undefined {
  return attribs.role ?? /^[^\d ]*/.exec(attribs.class ?? attribs.id ?? '')?.[0];
}
