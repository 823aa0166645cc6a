import { type Block, type Line, STYLED_RANK, isLine } from '../outline';
import { type Field, fieldOfLabel } from '../wording/labels';
import { namesEvent } from '../wording/names';
import { readSeats } from '../wording/seats';
import { IS_BOOKING } from './booking-link';
import { type Fact, NAME_RANK, ROUND_RANK, type SentenceSetting, groupOf, isDated, rankOf } from './facts';
import { keepTogether, readLine } from './line';
import { bindToSlots } from './slots';

/** Reads blocks into facts. A label's field holds for the block after it or, if it is a heading, up to the next one. */
export function readBlocks(blocks: readonly Block[], outer: Field | undefined, setting: SentenceSetting): Fact[] {
  const facts: Fact[] = [];
  let ofSection: Field | undefined;
  let ofNext = trailingLabelOf(blocks);
  for (const block of blocks) {
    const rank = isLine(block) ? block.rank : undefined;
    const label = isLine(block) && block !== blocks.at(-1) ? labelOf(block) : undefined;
    if (rank !== undefined && rank < STYLED_RANK) [ofSection, ofNext] = [label, undefined];
    else if (rank !== undefined && !ofNext) ofSection = undefined;
    const field = ofNext ?? ofSection ?? outer;
    ofNext = label;

    if (label) closeSubsections(facts, rank);
    else if (isLine(block)) for (const fact of readLine(block, field, setting)) append(facts, fact);
    else for (const fact of enclose(readBlocks(block, field, setting))) append(facts, fact);
  }
  return facts;
}

function labelOf({ text, links, role, rank }: Line): Field | undefined {
  const field = fieldOfLabel(text, role === 'term' || rank !== undefined);
  // A page's title labels nothing, and a heading such as イベント stands over more than names.
  if (!field || (rank !== undefined && (rank <= 1 || (field === 'title' && !text.includes('名'))))) return undefined;
  const isButton = links.length > 0 && role !== 'term' && IS_BOOKING.test(text) && !/開始|期間|締/.test(text);
  const isBadge = text.endsWith('終了') && readSeats(text) && (role !== 'term' || namesEvent(text));
  return isButton || isBadge ? undefined : field;
}

/** A button may read 6/4 10:00 and, on its second line, 受付開始. */
function trailingLabelOf([, second, third]: readonly Block[]): Field | undefined {
  const isLast = isLine(second) && third === undefined;
  return isLast && /^\D{2,8}開始(?:予定)?$/.test(second.text) && IS_BOOKING.test(second.text) ? 'booking' : undefined;
}

/** A heading such as 申込方法 belongs to the event before it, but not to that event's last subsection. */
function closeSubsections(facts: Fact[], rank: number | undefined): void {
  if (rank === undefined || rank >= STYLED_RANK) return;
  const last = facts.slice(-50).findLast((fact) => fact.kind === 'heading' && fact.rank < STYLED_RANK);
  if (last && rankOf(last) > rank)
    facts.push({ kind: 'heading', rank, name: undefined, footing: 'shown', details: {} });
}

/** Adds a fact, and joins a bare 第2回 to the name that follows it. */
function append(facts: Fact[], fact: Fact): void {
  const last = facts.at(-1);
  if (
    fact.kind === 'heading' &&
    fact.name &&
    last?.kind === 'heading' &&
    last.rank === ROUND_RANK &&
    last.footing === 'shown'
  ) {
    facts[facts.length - 1] = { ...fact, details: { ...last.details, ...fact.details } };
  } else {
    facts.push(fact);
  }
}

/** Facts with a date stay together. Others join their neighbours, unless they speak of other events by name. */
function enclose(facts: Fact[]): Fact[] {
  if (facts.some(isDated)) return keepTogether(facts);
  const headings = facts.filter((fact) => fact.kind === 'heading');
  const isListOfNames =
    headings.length > 1 && headings.every(({ rank, footing }) => rank >= NAME_RANK && footing === 'shown');
  return isListOfNames ? [groupOf(facts)] : bindToSlots(facts, 'block');
}
