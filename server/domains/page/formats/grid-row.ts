import { type Block, type Line, isLine, joinLines, lineOf, textOf } from '../outline';
import { fieldOfLabel } from '../wording/labels';
import { addBlock } from './broken-dates';
import { type Cell, type Row, isLabel, shortTextOf } from './grid-cell';

export type Headers = (Line | undefined)[];

/** The records in a row under headers. */
export function readRow(row: Row, headers: Headers): Block[] {
  return unstack(row, headers).map((record) => labelCells(record, headers));
}

/** The record in a row with no headers. */
export function readBareRow(cells: Cell[]): Block {
  const record: Block[] = [];
  for (const [column, cell] of cells.entries()) addBlock(record, asTermOrValue(cell, column));
  return record;
}

function asTermOrValue(cell: Cell, column: number): Block {
  const isTerm = shortTextOf(cell) !== '' && (cell.isHeader || (column === 0 && isLabel(cell)));
  return isTerm ? joinLines(cell.blocks, { role: 'term' }) : cell.blocks;
}

/** A row may stack several dates in one cell, and beside each its own time or booking day. */
function unstack(row: Row, headers: Headers): Row[] {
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

function labelCells(row: Row, headers: Headers): Block[] {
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

/** A date that is spread over columns for the month, the day and the weekday. */
function joinDate(cells: Row, headers: Headers): Block {
  const parts = cells.map((cell, column) => {
    const text = shortTextOf(cell);
    if (/^[日月火水木金土][・、～]/.test(text)) return '';
    return /^\d+$/.test(text) ? text + (headers[column]?.text ?? '') : text;
  });
  return [lineOf('日時', { role: 'term' }), lineOf(parts.join(' '))];
}
