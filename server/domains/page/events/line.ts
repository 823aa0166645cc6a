import { toPlainText } from '../../../core/japanese-date/plain-text';
import { findSchoolYear, schoolYearOf } from '../../../core/japanese-date/year';
import { type Line, STYLED_RANK } from '../outline';
import { type Field, splitAtLabels } from '../wording/labels';
import { WEB_ADDRESS, findBookingLink } from './booking-link';
import {
  type Details,
  type Fact,
  NAME_RANK,
  ROUND_RANK,
  type SentenceSetting,
  detailsOf,
  factsOf,
  groupOf,
  isDated,
} from './facts';
import { readSentence } from './sentence';
import { bindToSlots } from './slots';

const SENTENCE_END =
  /(?:。(?!\))|(?:変更し|延期し|中止し|とし|となり|ますが|ましたが)、|(?:開催し|実施し|行い)、(?![^。]{0,200}ました))(?!$)/g;
const LONGEST_SENTENCE = 600;

/** The facts of one line, whose label, if it has one, names `field`. */
export function readLine(line: Line, field: Field | undefined, setting: SentenceSetting): Fact[] {
  if (line.text.includes('年度')) setting.schoolYear = schoolYearIn(line, setting);
  const hasAddress = line.text.includes('://');
  const text = withMonth(hasAddress ? line.text.replace(WEB_ADDRESS, '') : line.text, setting);
  const sentences = text.replace(SENTENCE_END, '$&\n');
  const facts =
    sentences === text
      ? readClauses(text, field, setting)
      : sentences.split('\n').flatMap((sentence) => keepTogether(readClauses(sentence.trim(), field, setting)));
  const bookingHref = line.links.length > 0 || hasAddress ? findBookingLink(line, field) : undefined;
  if (bookingHref) facts.push({ kind: 'details', details: { bookingHref } });

  if (line.role === 'tag') return facts.map(asTopic);
  const rank = line.rank ?? (line.role === 'term' ? NAME_RANK : undefined);
  const isValue = field !== undefined && field !== 'when' && field !== 'title';
  if (rank !== undefined && !isValue) return asHeading(facts, rank);
  // A link such as 在校生の方へ says whom another page is for.
  if (facts.length === 1 && facts[0]?.kind === 'details' && isAllOneLink(line)) delete facts[0].details.meantFor;
  return keepTogether(facts);
}

/** What is said beside a date stays with that date. */
export function keepTogether(facts: Fact[]): Fact[] {
  return facts.length > 1 && facts.some(isDated) ? [groupOf(facts)] : facts;
}

function readClauses(sentence: string, field: Field | undefined, setting: SentenceSetting): Fact[] {
  const facts: Fact[] = [];
  const text = sentence.length > LONGEST_SENTENCE ? toPlainText(sentence.slice(0, LONGEST_SENTENCE)) : sentence;
  for (const clause of splitAtLabels(text, field)) facts.push(...readSentence(clause, setting));
  return bindToSlots(facts, 'sentence');
}

function schoolYearIn({ text, rank }: Line, { seenOn, schoolYear }: SentenceSetting): number | undefined {
  const headsLastYear = rank !== undefined && /[昨前]年度/.test(text);
  return headsLastYear ? schoolYearOf(seenOn) - 1 : (findSchoolYear(text) ?? schoolYear);
}

function isAllOneLink({ links, written }: Line): boolean {
  return links[0]?.text.trim() === written.trim();
}

/** In a list by months, a line may begin with its day alone. */
function withMonth(text: string, setting: SentenceSetting): string {
  const [, month, day] = /^(?:(?:20\d\d年 ?)?(\d\d?月)|(\d\d?日? ?\([日月火水木金土]))/.exec(text) ?? [];
  setting.month = month ?? setting.month;
  if (month) return text.replace(/月 ?: ?(?=\d\d?[日(])/, '月');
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
  if (dates.length > 1 || (rank >= STYLED_RANK && headings.length === 0 && !namesSomething)) return keepTogether(facts);

  const isBareRound = rank >= STYLED_RANK && !name && details.round;
  const footing = dates.length > 0 ? 'stated' : 'shown';
  const heading: Fact = { kind: 'heading', rank: isBareRound ? ROUND_RANK : rank, name, footing, details };
  const ofDate: Details = slots ? { slots } : {};
  if (seats) (dates.length > 0 ? ofDate : heading.details).seats = seats;
  return [heading, ...dates, ...factsOf(ofDate)];
}
