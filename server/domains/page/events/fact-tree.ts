import { findSchoolYear } from '../../../core/japanese-date/year';
import { type Block, type Line, STYLED_RANK, isLine } from '../outline';
import { BOOKING_WORD, type Field, fieldOfLabel, splitAtLabels } from '../wording/labels';
import { type Fact, NAME_RANK, ROUND_RANK, detailsOf, factsOf, groupOf, isDated } from './facts';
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
const WEB_ADDRESS = /https?:\/\/[!-'*-~]+/g;
const LONGEST_SENTENCE = 600;

function readLine(line: Line, field: Field | undefined, setting: SentenceSetting): Fact[] {
  if (line.text.includes('年度')) setting.schoolYear = findSchoolYear(line.text) ?? setting.schoolYear;
  const hasAddress = line.text.includes('://');
  const sentences = (hasAddress ? line.text.replace(WEB_ADDRESS, '') : line.text).split(SENTENCE_END);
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
  const rank = line.rank ?? (line.role === 'term' ? NAME_RANK : undefined);
  const isValue = field !== undefined && field !== 'when' && field !== 'title';
  if (rank !== undefined && !isValue) return asHeading(facts, rank);
  return facts.length > 1 && facts.some(isDated) ? [groupOf(facts)] : facts;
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
  const { topic, slots, ...stated } = detailsOf(facts);
  const name = headings.find((heading) => heading.name)?.name ?? topic;
  const details = Object.assign(stated, ...headings.map((heading) => heading.details)) as typeof stated;
  // Bold type or a bullet also marks what is merely stressed, and most terms name no event.
  const namesSomething = headings.length > 0 || (name && (rank === STYLED_RANK || name.kind !== 'unknown'));
  const isOnlyStressed =
    rank >= STYLED_RANK && !namesSomething && (rank > STYLED_RANK || details.isForApplicants === undefined);
  if (isOnlyStressed || dates.length > 1) return enclose(facts);
  return [
    {
      kind: 'heading',
      rank: name || rank < STYLED_RANK || !details.round ? rank : ROUND_RANK,
      name,
      footing: 'shown',
      details,
    },
    ...dates,
    ...(slots ? factsOf({ slots }) : []),
  ];
}

const IS_BOOKING = new RegExp(`${BOOKING_WORD}|参加登録`);
const BOOKING_ADDRESS = /mirai-compass\.net\/.*event|reserv|booking|yoyaku|forms\.gle|google\.com\/forms/i;
const OTHER_FORM = /出願|資料|問い?合|メール(?:マガ|で受)|方法|手順|マニュアル|証明書/;

function findBookingLink({ text, written, links }: Line, field: Field | undefined): string | undefined {
  const isAboutBooking = field === 'booking' || field === 'seats' || (IS_BOOKING.test(text) && !/出願|資料/.test(text));
  const usable = links.filter(
    (link) => !OTHER_FORM.test(link.text) && !/^(?:#|mailto:|tel:|javascript:)|\.pdf$/i.test(link.href),
  );
  const link =
    usable.find(({ href }) => BOOKING_ADDRESS.test(href)) ??
    (isAboutBooking ? (usable.find((each) => IS_BOOKING.test(each.text)) ?? usable[0]) : undefined);
  return link?.href ?? written.match(WEB_ADDRESS)?.find((address) => isAboutBooking || BOOKING_ADDRESS.test(address));
}
