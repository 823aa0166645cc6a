import { type AnyNode, type Element, isTag, isText } from 'domhandler';
import { type Block, type Line, STYLED_RANK, isLine, joinLines, lineOf, linesOf } from '../outline';
import type { Link } from '../reading';
import { fieldOfLabel } from '../wording/labels';
import { type Cell, type Grid, readBlocksAsGrid, readGrid } from './grid';
import { type Look, isReplaced, lookOf } from './html-look';

/** The blocks of one element so far, and the line that is being written. */
interface Flow {
  blocks: Block[];
  text: string;
  /** How much of the text is bold. */
  boldLength: number;
  links: Link[];
}

/** What holds for the nodes inside an element. */
interface Within {
  depth: number;
  link?: Link;
}

const MID_SENTENCE = /[、をにはがの]/;
const DEEPEST = 400;
const MOST_LINES_REPEATED = 10;
const WIDEST_TABLE = 40;
const LONGEST_HEADING = 80;

/** What a visitor sees of some HTML, as lines in their groups. */
export function outlineOf(nodes: readonly AnyNode[], within: Within = { depth: 0 }): Block[] {
  const flow: Flow = { blocks: [], text: '', boldLength: 0, links: [] };
  write(nodes, flow, within);
  endLine(flow);
  return flow.blocks;
}

function write(nodes: readonly AnyNode[], flow: Flow, within: Within): void {
  if (within.depth > DEEPEST) return;
  for (const node of nodes) {
    if (isText(node)) addText(flow, node.data, within.link);
    else if (isTag(node)) writeElement(node, flow, { depth: within.depth + 1, link: within.link });
  }
}

function addText(flow: Flow, text: string, link: Link | undefined): void {
  if (flow.text === '' && text.trim() === '') return;
  flow.text += text;
  if (!link) return;
  link.text += text;
  if (flow.links.at(-1) !== link) flow.links.push(link);
}

function writeElement(element: Element, flow: Flow, within: Within): void {
  const look = lookOf(element);
  const { name, attribs, children, prev } = element;
  if (look === 'hidden' || (look === 'struck' && isReplaced(element))) return;
  if (name === 'br') return MID_SENTENCE.test(flow.text.trimEnd().slice(-1)) ? undefined : endLine(flow);
  if (name === 'img') return addText(flow, ` ${attribs.alt || (within.link ? '・' : '')} `, within.link);
  if (name === 'a' && attribs.href) within.link = { href: attribs.href.trim(), text: '', kind: 'anchor' };

  if (look === 'inline' || look === 'struck') {
    // Styled neighbours are set apart on screen, though nothing parts them in the source.
    const gap =
      name === 'time' ||
      name === 'a' ||
      (attribs.class && !(prev && isTag(prev) && prev.attribs.class === attribs.class))
        ? ' '
        : '';
    addText(flow, gap, undefined);
    const start = flow.text.length;
    write(children, flow, within);
    if (name === 'b' || name === 'strong') flow.boldLength += flow.text.length - start;
    const isLabel = start === 0 && flow.text.length <= 6 && fieldOfLabel(flow.text, false);
    if (name === 'time' || isLabel) addText(flow, ' ', undefined);
    return;
  }
  endLine(flow);
  addBlock(flow, blockOf(element, look, within));
}

function blockOf(element: Element, look: Look, within: Within): Block {
  if (element.name === 'table') return readTable(element, within);
  const blocks = outlineOf(element.children, within);
  if (blocks.length === 0) return blocks;
  if (element.name === 'dl') return groupDefinitions(blocks);
  if (element.name === 'pre')
    return linesOf(blocks).flatMap(({ written }) => written.split('\n').map((line) => lineOf(line)));
  if (look === 'news' || look === 'high-school')
    return [lineOf(look === 'news' ? 'お知らせ' : '高校', { rank: 0 }), ...blocks];
  if (look === 'block') return blocks.length > 1 ? readBlocksAsGrid(blocks) : blocks;

  const lines = linesOf(blocks);
  const isShort = lines.length <= 4 && lines.every(({ text }) => text.length <= LONGEST_HEADING);
  if (look === 'tag')
    return isShort ? lines.map((line): Line => ({ ...line, role: line.rank ? undefined : 'tag' })) : blocks;
  if (look === 'title' && (!isShort || lines.some(({ rank }) => rank !== undefined && rank < STYLED_RANK)))
    return blocks;
  if (look === 'term') return isShort ? joinLines(lines, { role: 'term' }) : blocks;
  return joinLines(lines, { rank: look === 'title' ? STYLED_RANK : Number(element.name.charAt(1)) });
}

function endLine(flow: Flow): void {
  if (flow.text === '') return;
  const length = flow.text.trim().length;
  const rank =
    flow.boldLength >= length && length <= LONGEST_HEADING && !flow.text.includes('。') ? STYLED_RANK : undefined;
  addBlock(flow, lineOf(flow.text, { links: flow.links, rank }));
  Object.assign(flow, { text: '', boldLength: 0, links: [] });
}

const DATE_BEGUN = /^(?:20\d\d[年.]?|(?:20\d\d[年. ]+)?\d\d? ?[月/.])$/;
const DATE_GOES_ON =
  /^(?:\([日月火水木金土][^)]{0,4}\)|(?:[日月火水木金土](?:曜日?)?|sun|mon|tue|wed|thu|fri|sat)\.?$|～ ?(?:\d|$))/i;

/** Adds a block, and mends a date or a range that the layout has broken over lines. */
function addBlock({ blocks }: Flow, added: Block): void {
  const block = !isLine(added) && added.length <= 1 ? added[0] : added;
  const last = blocks.at(-1);
  if (!block) return;
  const goesOn =
    isLine(last) &&
    isLine(block) &&
    (/^\d/.test(block.text)
      ? DATE_BEGUN.test(last.text) || (/[日)] ?～$|～ ～$|\d ～$/.test(last.text) && /^[\d年]+[月/]/.test(block.text))
      : DATE_GOES_ON.test(block.text) && /[\d日)時分]$/.test(last.text));
  if (goesOn) blocks[blocks.length - 1] = joinLines([last, block]);
  else blocks.push(block);
}

/** Each term with what defines it. */
function groupDefinitions(blocks: Block[]): Block[] {
  const groups: Block[] = [];
  let definition: Block[] | undefined;
  for (const block of blocks) {
    if (isLine(block) && block.role === 'term') groups.push([block, (definition = [])]);
    else (definition ?? groups).push(block);
  }
  // Some lists swap the two, and put the label in the definition.
  return definition?.length === 0 ? blocks : groups;
}

function readTable(table: Element, within: Within): Block[] {
  const parts = table.children.filter(isTag);
  const rows = parts
    .flatMap(({ children }) => children.filter(isTag))
    .filter((row) => row.name === 'tr' && lookOf(row) !== 'hidden');
  const grid: Grid = rows.map(() => []);
  for (const [top, row] of rows.entries()) {
    let left = 0;
    for (const { name, attribs, children } of row.children.filter(isTag)) {
      while (grid[top]?.[left]) left += 1;
      const cell: Cell = { blocks: outlineOf(children, within), isHeader: name === 'th' };
      const right = Math.min(left + spanOf(attribs.colspan), WIDEST_TABLE);
      // A large cell is a part of the layout. Repeated in each row, it would multiply with every table inside it.
      const repeated =
        (attribs.rowspan ?? attribs.colspan) && linesOf(cell.blocks).length > MOST_LINES_REPEATED
          ? { ...cell, blocks: [] }
          : cell;
      for (const [offset, covered] of grid.slice(top, top + spanOf(attribs.rowspan)).entries()) {
        for (let column = left; column < right; column++)
          covered[column] = offset === 0 && column === left ? cell : repeated;
      }
    }
  }
  return [
    ...outlineOf(
      parts.filter(({ name }) => name === 'caption'),
      within,
    ),
    ...readGrid(grid),
  ];
}

function spanOf(attribute: string | undefined): number {
  return Math.max(1, Math.min(Number.parseInt(attribute ?? '1') || 1, WIDEST_TABLE));
}
