import { takeWhile } from 'es-toolkit';
import { type Block, type Line, STYLED_RANK, isLine, joinLines, textOf } from '../outline';
import { fieldOfLabel } from '../wording/labels';
import { type Cell, type Grid, type Row, isLabel, shortTextOf } from './grid-cell';
import { type Headers, readBareRow, readRow } from './grid-row';

const DITTO = /^(?:〃|同上|同左|″|′′)$/;

/** Turns a table into one group for each record, in which each value follows its header. */
export function readGrid(grid: Grid): Block[] {
  const rows = hasRecordsInColumns(grid) ? transpose(grid) : grid;
  const records: Block[] = [];
  let headers: Headers = [];
  let above: Row | undefined;
  for (const [index, written] of rows.entries()) {
    const row = written.map((cell, column) =>
      DITTO.test(shortTextOf(cell)) && shortTextOf(above?.[column]) ? above?.[column] : cell,
    );
    const cells = cellsOf(row);
    if ((rows !== grid && index === 0) || isHeaderRow(cells)) {
      const upper = above ? [] : headers;
      headers = Array.from(row, (cell, column) => headerOf(cell, upper[column]));
      above = undefined;
    } else if (cells[0] && cells.length === 1 && row[0] === row[1]) {
      records.push(asBanner(cells[0]));
    } else {
      records.push(...(headers.length > 0 ? readRow(row, headers) : [readBareRow(cells)]));
      above = row;
    }
  }
  // A table of labels and values describes one thing after another, whatever its rows.
  return headers.length === 0 && rows.some((row) => isLabel(row[0])) ? records.flatMap((record) => record) : records;
}

function cellsOf(row: Row): Cell[] {
  return row.filter(
    (cell, column): cell is Cell => cell !== undefined && cell !== row[column - 1] && cell.blocks.length > 0,
  );
}

export function isHeaderRow(cells: Cell[]): boolean {
  if (cells.length < 2) return false;
  if (cells.every((cell) => cell.isHeader)) return true;
  return !cells.some((cell) => /\d[月/:]/.test(shortTextOf(cell))) && cells.filter(isLabel).length > cells.length / 2;
}

function hasRecordsInColumns(grid: Grid): boolean {
  const [first = [], ...rest] = grid;
  if (first.length < 3 || first.slice(1).some(isLabel)) return false;
  return (
    rest.filter((row) => isLabel(row[0]) && !isLabel(row[2])).length > rest.length / 2 &&
    !rest.some((row) => row[2]?.isHeader)
  );
}

function transpose(grid: Grid): Grid {
  return Array.from(grid[0] ?? [], (_, column) => grid.map((row) => row[column]));
}

function headerOf(cell: Cell | undefined, upper: Line | undefined): Line | undefined {
  if (!cell || cell.blocks.length === 0 || upper?.text === textOf(cell.blocks)) return upper;
  const own = joinLines(cell.blocks, { role: 'term' });
  const both = upper && joinLines([upper, own], { role: 'term' });
  return both && (fieldOfLabel(both.text, true) || !isLabel(cell)) ? both : own;
}

/** A cell across the whole table is a heading for the rows below or a remark on those above. */
function asBanner(cell: Cell): Block {
  const text = shortTextOf(cell);
  return text !== '' && (cell.isHeader || !/[。※:]/.test(text))
    ? joinLines(cell.blocks, { rank: STYLED_RANK })
    : cell.blocks;
}

/** A table that is built of plain blocks: a row of labels, then rows as long. Other blocks stay as they are. */
export function readBlocksAsGrid(blocks: Block[]): Block[] {
  const at = blocks.findIndex(
    (block) =>
      !isLine(block) &&
      block.length > 1 &&
      block.every((line) => isLine(line) && line.links.length === 0 && fieldOfLabel(line.text, true)),
  );
  const [labels, next] = [blocks[at], blocks[at + 1]];
  if (!Array.isArray(labels) || !Array.isArray(next)) return blocks;
  const isRow = (block: Block): block is Block[] => !isLine(block) && block.length === labels.length;
  const following = next.every(isRow) ? [...next, ...blocks.slice(at + 2)] : blocks.slice(at + 1);
  const rows = takeWhile(following, isRow).filter(isRow);
  const grid = [labels, ...rows].map((row) => row.map((block) => ({ blocks: [block], isHeader: false })));
  return [...blocks.slice(0, at), readGrid(grid), ...following.slice(rows.length)];
}
