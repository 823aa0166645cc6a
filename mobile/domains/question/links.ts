import { WebUrl } from '@kayoeru/contract/input';
import { LinkifyIt } from 'linkify-it';

export interface Run {
  text: string;
  isLink: boolean;
}

const linkify = new LinkifyIt();

/** Cuts text into its `http` and `https` links and what lies between them. */
export function splitLinks(text: string): Run[] {
  // Japanese sets no space around a link, so each character outside ASCII stands for one.
  const spaced = text.replace(/[^!-~]/g, ' ');
  const links = (linkify.match(spaced) ?? []).filter(({ raw }) => WebUrl.safeParse(raw).success);

  const runs: Run[] = [];
  let cursor = 0;
  for (const { index, lastIndex, raw } of links) {
    runs.push({ text: text.slice(cursor, index), isLink: false }, { text: raw, isLink: true });
    cursor = lastIndex;
  }
  return [...runs, { text: text.slice(cursor), isLink: false }];
}
