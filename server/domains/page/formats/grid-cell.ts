import { type Block, isLine, textOf } from '../outline';
import { fieldOfLabel } from '../wording/labels';

export interface Cell {
  blocks: Block[];
  isHeader: boolean;
}

/** Rows of cells. A cell that spans several places is the same object in each. */
export type Grid = (Cell | undefined)[][];
export type Row = Grid[number];

const MOST_HEADER_LINES = 3;

export function shortTextOf(cell: Cell | undefined): string {
  return cell && cell.blocks.length <= MOST_HEADER_LINES && cell.blocks.every(isLine) ? textOf(cell.blocks) : '';
}

export function isLabel(cell: Cell | undefined): boolean {
  const text = shortTextOf(cell);
  // 受付終了 in a plain cell is more often a row's state.
  return text !== '' && !/\d|終了$/.test(text) && fieldOfLabel(text, true) !== undefined;
}
