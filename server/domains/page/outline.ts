import { toPlainText } from '../../core/japanese-date/plain-text';
import type { Link } from './reading';

/** One line of a page as a visitor sees it, whatever the page's format. */
export interface Line {
  /** In the form that `toPlainText` gives. */
  text: string;
  written: string;
  links: readonly Link[];
  /** Set on a heading. The site's section is -1, the page's title 0, and `h1` is 1. */
  rank: number | undefined;
  /** A `term` heads a table's cell or a definition. A `tag` is a badge or a category. */
  role: 'term' | 'tag' | undefined;
}

/** Lines, nested as the page groups them. */
export type Block = Line | Block[];

/** The rank of what only looks like a heading. */
export const STYLED_RANK = 7;

const HEADING_MARK = /^[■□◆◇▼▽★☆◎]|^【[^】]+】$|^[<〈《][^>〉》]+[>〉》]$/;

export function lineOf(written: string, { links = [], rank, role }: Partial<Line> = {}): Line {
  const text = toPlainText(written);
  return { text, written, links, rank: rank ?? (HEADING_MARK.test(text) ? STYLED_RANK : undefined), role };
}

export function isLine(block: Block | undefined): block is Line {
  return block !== undefined && !Array.isArray(block);
}

export function linesOf(block: Block, lines: Line[] = []): Line[] {
  if (isLine(block)) lines.push(block);
  else for (const inner of block) linesOf(inner, lines);
  return lines;
}

export function textOf(block: Block): string {
  return isLine(block) ? block.text : block.map(textOf).join(' ');
}

/** A block's lines as one. */
export function joinLines(block: Block, marks: Partial<Line> = {}): Line {
  const lines = linesOf(block);
  if (lines[0] && lines.length === 1) return { ...lines[0], rank: marks.rank, role: marks.role };
  return {
    text: lines.map(({ text }) => text).join(' '),
    written: lines.map(({ written }) => written).join(' '),
    links: lines.flatMap(({ links }) => links),
    rank: marks.rank,
    role: marks.role,
  };
}
