import { type AnyNode, type Element, isTag, isText } from 'domhandler';
import { type Block, type Line, STYLED_RANK, isLine, joinLines, lineOf, linesOf } from '../outline';
import type { Link } from '../reading';
import { fieldOfLabel } from '../wording/labels';
import { addBlock } from './broken-dates';
import { readBlocksAsGrid } from './grid';
import { type Look, isReplaced, lookOf } from './html-look';
import { readTable } from './html-table';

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
const END_OF_NAME = /^\s*(?:説明|体験|見学|相談|解説)会\s*$/;
const DEEPEST = 400;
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

function addText(flow: Flow, text: string, link?: Link): void {
  if (flow.text === '' && text.trim() === '') return;
  flow.text += text;
  if (!link) return;
  link.text += text;
  if (flow.links.at(-1) !== link) flow.links.push(link);
}

function writeElement(element: Element, flow: Flow, within: Within): void {
  const look = lookOf(element);
  const { name, attribs } = element;
  if (look === 'hidden' || (look === 'struck' && isReplaced(element))) return;
  if (name === 'br') return onlyWraps(element) ? undefined : endLine(flow);
  // A button that is only a picture still needs a line to carry its link.
  if (name === 'img') return addText(flow, ` ${attribs.alt || (within.link ? '・' : '')} `, within.link);
  if (name === 'a' && attribs.href) within.link = { href: attribs.href.trim(), text: '', kind: 'anchor' };
  if (look === 'inline' || look === 'struck') return writeInline(element, flow, within);

  endLine(flow);
  if (name === 'table')
    addBlock(
      flow.blocks,
      readTable(element, (nodes) => outlineOf(nodes, within)),
    );
  else addBlock(flow.blocks, shape(outlineOf(element.children, within), look));
}

/** Whether a line break falls within a sentence or a name. */
function onlyWraps({ prev, next }: Element): boolean {
  if (!prev || !isText(prev)) return false;
  const before = prev.data.trim();
  const isInName = next !== null && isText(next) && END_OF_NAME.test(next.data) && !/[\d０-９会祭。)）]/.test(before);
  return isInName || MID_SENTENCE.test(before.slice(-1));
}

/** Styles set neighbours apart on screen, though nothing parts them in the source. */
function writeInline({ name, attribs, children, prev }: Element, flow: Flow, within: Within): void {
  const hasOwnStyle = attribs.class && !(prev && isTag(prev) && prev.attribs.class === attribs.class);
  if (name === 'time' || name === 'a' || hasOwnStyle) addText(flow, ' ');
  const start = flow.text.length;
  write(children, flow, within);
  if (name === 'b' || name === 'strong') flow.boldLength += flow.text.length - start;
  const isLabel = start === 0 && flow.text.length <= 6 && fieldOfLabel(flow.text, false);
  if (name === 'time' || isLabel) addText(flow, ' ');
}

function shape(blocks: Block[], look: Look): Block {
  if (blocks.length === 0) return blocks;
  if (look === 'block') return blocks.length > 1 ? readBlocksAsGrid(blocks) : blocks;
  if (look === 'definitions') return groupDefinitions(blocks);
  if (look === 'news') return [lineOf('お知らせ', { rank: 0 }), ...blocks];
  if (look === 'high-school') return [lineOf('高校', { rank: 0 }), ...blocks];

  const lines = linesOf(blocks);
  if (typeof look === 'number') return joinLines(lines, { rank: look });
  if (look === 'preformatted') return lines.flatMap(({ written }) => written.split('\n').map((line) => lineOf(line)));

  const isShort = lines.length <= 4 && lines.every(({ text }) => text.length <= LONGEST_HEADING);
  if (!isShort || lines.some(({ rank = STYLED_RANK }) => rank < STYLED_RANK)) return blocks;
  if (look === 'tag') return lines.map((line): Line => ({ ...line, role: 'tag' }));
  return joinLines(lines, look === 'term' ? { role: 'term' } : { rank: STYLED_RANK });
}

function endLine(flow: Flow): void {
  if (flow.text === '') return;
  const written = flow.text.trim();
  const { length } = written;
  const rank =
    flow.boldLength >= length && length <= LONGEST_HEADING && !flow.text.includes('。') ? STYLED_RANK : undefined;
  addBlock(flow.blocks, lineOf(written, { links: flow.links, rank }));
  flow.text = '';
  flow.boldLength = 0;
  flow.links = [];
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
