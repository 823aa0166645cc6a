import { type AnyNode, type Element, isTag } from 'domhandler';
import { clamp } from 'es-toolkit';
import { type Block, linesOf } from '../outline';
import { readGrid } from './grid';
import type { Cell, Grid } from './grid-cell';
import { lookOf } from './html-look';

const WIDEST_SPAN = 40;
const MOST_LINES_REPEATED = 10;

export function readTable(table: Element, outlineOf: (nodes: AnyNode[]) => Block[]): Block[] {
  const parts = table.children.filter(isTag);
  const captions = parts.filter(({ name }) => name === 'caption');
  const rows = parts
    .flatMap(({ children }) => children.filter(isTag))
    .filter((row) => row.name === 'tr' && lookOf(row) !== 'hidden');

  const grid: Grid = rows.map(() => []);
  for (const [top, row] of rows.entries()) {
    let left = 0;
    for (const { name, attribs, children } of row.children.filter(isTag)) {
      while (grid[top]?.[left]) left += 1;
      const cell: Cell = { blocks: outlineOf(children), isHeader: name === 'th' };
      const right = Math.min(left + spanOf(attribs.colspan), WIDEST_SPAN);
      place(cell, grid.slice(top, top + spanOf(attribs.rowspan)), left, right);
    }
  }
  return [...outlineOf(captions), ...readGrid(grid)];
}

function place(cell: Cell, rows: Grid, left: number, right: number): void {
  // A large cell is a part of the layout. Repeated in each row, it would multiply with every table inside it.
  const isLayout = rows.length * (right - left) > 1 && linesOf(cell.blocks).length > MOST_LINES_REPEATED;
  const repeated = isLayout ? { ...cell, blocks: [] } : cell;
  for (const row of rows) {
    for (let column = left; column < right; column++)
      row[column] = row === rows[0] && column === left ? cell : repeated;
  }
}

function spanOf(attribute: string | undefined): number {
  return attribute ? clamp(Number.parseInt(attribute) || 1, 1, WIDEST_SPAN) : 1;
}
