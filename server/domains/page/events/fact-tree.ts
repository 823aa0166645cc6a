import { findSchoolYear } from '../../../core/japanese-date/year';
import { type Block, type Line, STYLED_RANK, isLine } from '../outline';
import { type Field, fieldOfLabel, splitAtLabels } from '../wording/labels';
import { IS_BOOKING, WEB_ADDRESS, findBookingLink } from './booking-link';
import { type Details, type Fact, NAME_RANK, ROUND_RANK, detailsOf, factsOf, groupOf, isDated, rankOf } from './facts';
import { type SentenceSetting, readSentence } from './sentence';
import { bindToSlots } from './slots';

/** Reads blocks into facts. A label's field holds for the block after it or, if it is a heading, up to the next one. */
export function readBlocks(blocks: readonly Block[], outer: Field | undefined, setting: SentenceSetting): Fact[] {
  const facts: Fact[] = [];
  let [ofSection, ofNext]: (Field | undefined)[] = [];
  for (const [index, block] of blocks.entries()) {
    const label = isLine(block) && index < blocks.length - 1 ? labelOf(block) : undefined;
    if (isLine(block) && block.rank !== undefined && (label || block.rank < STYLED_RANK || !ofNext)) {
      [ofSection, ofNext] = [block.rank < STYLED_RANK ? label : undefined, undefined];
    }
    const field = ofNext ?? ofSection ?? outer;
    ofNext = label;
    if (label && isLine(block)) closeSubsections(facts, block.rank);
    if (label) continue;
    const read = isLine(block) ? readLine(block, field, setting) : enclose(readBlocks(block, field, setting));
    for (const fact of read) append(facts, fact);
  }
  return facts;
}

function labelOf({ text, links, role, rank }: Line): Field | undefined {
  return links.length > 0 && role !== 'term' && IS_BOOKING.test(text) && !/開始|期間|締/.test(text)
    ? undefined
    : fieldOfLabel(text, role === 'term' || rank !== undefined);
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
  if (facts.some(isDated)) return facts.length === 1 ? facts : [groupOf(facts)];
  const headings = facts.filter((fact) => fact.kind === 'heading');
  const isListOfNames =
    headings.length > 1 && headings.every(({ rank, footing }) => rank >= NAME_RANK && footing === 'shown');
  return isListOfNames ? [groupOf(facts)] : bindToSlots(facts, 'block');
}

const SENTENCE_END = /(?<=。(?!\))|(?:変更し|延期し|中止し|とし|となり|ますが|ましたが|開催し|実施し|行い)、)/;
const LONGEST_SENTENCE = 600;

function readLine(line: Line, field: Field | undefined, setting: SentenceSetting): Fact[] {
  if (line.text.includes('年度')) setting.schoolYear = findSchoolYear(line.text) ?? setting.schoolYear;
  const hasAddress = line.text.includes('://');
  const sentences = withMonth(hasAddress ? line.text.replace(WEB_ADDRESS, '') : line.text, setting).split(SENTENCE_END);
  const facts = sentences.flatMap((sentence) => {
    const clauses = splitAtLabels(sentence.trim().slice(0, LONGEST_SENTENCE), field);
    const read = bindToSlots(
      clauses.flatMap((clause) => readSentence(clause, setting)),
      'sentence',
    );
    return sentences.length > 1 && read.some(isDated) ? [groupOf(read)] : read;
  });
  const bookingHref = line.links.length > 0 || hasAddress ? findBookingLink(line, field) : undefined;
  if (bookingHref) facts.push(...factsOf({ bookingHref }));

  if (line.role === 'tag') return facts.map(asTopic);
  const rank =
    line.rank ?? (line.role === 'term' || (field === 'title' && facts.some(isDated)) ? NAME_RANK : undefined);
  const isValue = field !== undefined && field !== 'when' && field !== 'title';
  if (rank !== undefined && !isValue) return asHeading(facts, rank);
  return facts.length > 1 && facts.some(isDated) ? [groupOf(facts)] : facts;
}

/** In a list by months, a line may begin with its day alone. */
function withMonth(text: string, setting: SentenceSetting): string {
  const [, month, day] = /^(?:(?:20\d\d年 ?)?(\d\d?月)|(\d\d?日? ?\([日月火水木金土]))/.exec(text) ?? [];
  setting.month = month ?? setting.month;
  return day ? (setting.month ?? '') + text : text;
}

function asTopic(fact: Fact): Fact {
  return fact.kind === 'heading' && fact.name
    ? { kind: 'details', details: { ...fact.details, topic: fact.name } }
    : fact;
}

/** A heading's facts: the heading itself, then any date and time that it holds. */
function asHeading(facts: Fact[], rank: number): Fact[] {
  const headings = facts.filter((fact) => fact.kind === 'heading');
  const dates = facts.filter(isDated);
  const { topic, slots, seats, ...details } = detailsOf([
    ...headings.flatMap((heading) => factsOf(heading.details)),
    ...facts,
  ]);
  const name = headings.find((heading) => heading.name)?.name ?? topic;

  // Bold type or a bullet also marks what is merely stressed, and most terms name no event.
  const namesSomething = rank === STYLED_RANK ? (name ?? details.meantFor) : name && name.kind !== 'unknown';
  if (dates.length > 1 || (rank >= STYLED_RANK && headings.length === 0 && !namesSomething)) return enclose(facts);

  const isBareRound = rank >= STYLED_RANK && !name && details.round;
  const heading: Fact = { kind: 'heading', rank: isBareRound ? ROUND_RANK : rank, name, footing: 'shown', details };
  const ofDate: Details = slots ? { slots } : {};
  if (seats) (dates.length > 0 ? ofDate : heading.details).seats = seats;
  return [heading, ...dates, ...factsOf(ofDate)];
}
