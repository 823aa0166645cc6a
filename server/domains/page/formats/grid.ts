import { takeWhile } from 'es-toolkit';
import { type Block, type Line, STYLED_RANK, isLine, joinLines, lineOf, textOf } from '../outline';
import { fieldOfLabel } from '../wording/labels';

export interface Cell {
  blocks: Block[];
  isHeader: boolean;
}

/** Rows of cells. A cell that spans several places is the same object in each. */
export type Grid = (Cell | undefined)[][];
type Row = Grid[number];

const MOST_HEADER_LINES = 3;
const DITTO = /^(?:〃|同上|同左|″|′′)$/;

/** Turns a table into one group for each record, in which each value follows its header. */
export function readGrid(grid: Grid): Block[] {
  const rows = hasRecordsInColumns(grid) ? transpose(grid) : grid;
  const records: Block[] = [];
  let headers: (Line | undefined)[] = [];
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
      if (headers.length === 0) records.push(cells.map(asTermOrValue));
      else for (const record of unstack(row, headers)) records.push(labelCells(record, headers));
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

function shortTextOf(cell: Cell | undefined): string {
  return cell && cell.blocks.length <= MOST_HEADER_LINES && cell.blocks.every(isLine) ? textOf(cell.blocks) : '';
}

function isLabel(cell: Cell | undefined): boolean {
  const text = shortTextOf(cell);
  return text !== '' && !/\d/.test(text) && fieldOfLabel(text, true) !== undefined;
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

function asTermOrValue(cell: Cell, column: number): Block {
  const isTerm = shortTextOf(cell) !== '' && (cell.isHeader || (column === 0 && isLabel(cell)));
  return isTerm ? joinLines(cell.blocks, { role: 'term' }) : cell.blocks;
}

/** A row may stack several dates in one cell, and beside each its own time or booking day. */
function unstack(row: Row, headers: (Line | undefined)[]): Row[] {
  const isStackOf = (pattern: RegExp, cell: Cell | undefined): cell is Cell =>
    cell !== undefined &&
    cell.blocks.length > 1 &&
    cell.blocks.every((line) => isLine(line) && pattern.test(line.text));
  const dates = row.find(
    (cell, column) => isStackOf(/\d[月/] ?\d/, cell) && fieldOfLabel(headers[column]?.text ?? '', true) === 'when',
  );
  const stacks = row.filter((cell) => cell?.blocks.length === dates?.blocks.length && isStackOf(STACKED_VALUE, cell));
  if (!dates || !stacks.some((cell) => cell !== dates) || dates.blocks.length > MOST_STACKED) return [row];
  return dates.blocks.map((_, at) =>
    row.map((cell) =>
      cell && (cell === dates || stacks.includes(cell)) ? { ...cell, blocks: cell.blocks.slice(at, at + 1) } : cell,
    ),
  );
}

const STACKED_VALUE = /^[①-⑳]? ?\d+[月/:時]|^第\d+回|^(?:満[席員]|受付[中前終]|残り)/;
const MOST_STACKED = 20;

const DATE_PART = /^(?:月|日|曜日?)$/;

function labelCells(row: Row, headers: (Line | undefined)[]): Block[] {
  const record: Block[] = [];
  for (let column = 0; column < row.length; column++) {
    const [cell, header] = [row[column], headers[column]];
    if (!cell || cell === row[column - 1] || cell.blocks.length === 0) continue;
    const first = column;
    while (DATE_PART.test(headers[column + 1]?.text ?? '') && headers[column + 1]?.text !== '月') column++;
    if (column > first) record.push(joinDate(row.slice(first, column + 1), headers.slice(first)));
    else record.push(header ? underHeader(header, cell) : asTermOrValue(cell, column));
  }
  return record;
}

/** A mark under a time gives that slot's seats, and under a school whom the row is for. Others tick off a feature. */
function underHeader(header: Line, cell: Cell): Block {
  const text = shortTextOf(cell);
  if (/^[-―ー–—−/]$/.test(text)) return [];
  if (fieldOfLabel(header.text, true)) return [header, cell.blocks];
  if (!/^[○◯〇◎●△▲×✕]$/.test(text))
    return /\d|の部/.test(header.text + textOf(cell.blocks)) ? [header, cell.blocks] : cell.blocks;
  if (/^(?:中学?校?|高(?:等学)?校?)$/.test(header.text) && !/[×✕]/.test(text))
    return lineOf(header.text.startsWith('中') ? '中学' : '高校', { role: 'tag' });
  return /\d[:時]|の部/.test(header.text) ? [header, lineOf('状況', { role: 'term' }), cell.blocks] : [];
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

/** A date that is spread over columns for the month, the day and the weekday. */
function joinDate(cells: Row, headers: (Line | undefined)[]): Block {
  const parts = cells.map((cell, column) => {
    const text = shortTextOf(cell);
    if (/^[日月火水木金土][・、～]/.test(text)) return '';
    return /^\d+$/.test(text) ? text + (headers[column]?.text ?? '') : text;
  });
  return [lineOf('日時', { role: 'term' }), lineOf(parts.join(' '))];
}
