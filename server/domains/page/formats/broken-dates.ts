import { type Block, isLine, joinLines } from '../outline';

const LONGEST_DATE_LINE = 80;

/** Adds a block, and mends a date or a range that the layout has broken over lines or cells. */
export function addBlock(blocks: Block[], added: Block): void {
  const block = !isLine(added) && added.length <= 1 ? added[0] : added;
  const last = blocks.at(-1);
  if (isLine(last) && isLine(block) && continuesDate(last.text, block.text))
    blocks[blocks.length - 1] = joinLines([last, block]);
  else if (block) blocks.push(block);
}

const DATE_BEGUN =
  /^(?:20\d\d[年.]?|(?:20\d\d[年. ]+)?\d\d? ?[月/.]|(?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)[a-z]{0,6}\.?)$/i;
const WEEKDAY_OR_TILDE =
  /^(?:\([日月火水木金土][^)]{0,4}\)|(?:[日月火水木金土](?:曜日?)?|sun|mon|tue|wed|thu|fri|sat)\.?$|～ ?(?:\d|$))/i;

function continuesDate(last: string, next: string): boolean {
  if (last.length > LONGEST_DATE_LINE) return false;
  if (!/^\d/.test(next)) return WEEKDAY_OR_TILDE.test(next) && /[\d日)時分]$/.test(last);
  if (/^\d\d?:\d\d$/.test(next)) return /:\d\d ?～$/.test(last);
  return DATE_BEGUN.test(last) || (/[日)] ?～$|\d ～$/.test(last) && /^[\d年]+[月/]/.test(next));
}
