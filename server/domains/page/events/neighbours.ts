import { pick } from 'es-toolkit';
import { ROUND } from '../wording/names';
import { type Fact, type HeadingFact, NAME_RANK, groupOf, isDated, rankOf } from './facts';

function holds(fact: Fact, test: (inner: Fact) => boolean): boolean {
  return fact.kind === 'group' ? fact.facts.some((inner) => holds(inner, test)) : test(fact);
}

function firstIn(fact: Fact | undefined): Fact | undefined {
  return fact?.kind === 'group' ? firstIn(fact.facts[0]) : fact;
}

const isNamelessEntry = (fact: Fact): boolean => isDated(fact) && rankOf(fact) === Infinity;
const isLabelledDate = (fact: Fact): boolean => fact.kind === 'days' && fact.isLabelled;
const hasTopic = (fact: Fact | undefined): boolean => fact?.kind === 'details' && fact.details.topic !== undefined;

/** Beside 開催日, a date after other words, such as 当選発表, is the date of something else. */
export function withoutOtherItems(facts: Fact[]): Fact[] {
  const bare = facts.filter(isNamelessEntry);
  if (bare.length < 2 || !bare.some((fact) => holds(fact, isLabelledDate))) return facts;
  return facts.filter((fact, at) => {
    const words = fact.kind === 'days' ? facts[at - 1] : firstIn(fact);
    return !(isNamelessEntry(fact) && hasTopic(words) && !holds(fact, isLabelledDate));
  });
}

/** A list may name an event in its first row only, and give just a round and a date in the next. */
export function carryNames(facts: Fact[]): Fact[] {
  let above: HeadingFact | undefined;
  return facts.map((fact) => {
    if (above?.name && isDated(fact) && rankOf(fact) > NAME_RANK && !holds(fact, hasTopic)) {
      const name = { ...above.name, text: above.name.text.replace(ROUND, '').trim() };
      return groupOf([{ ...above, name, details: pick(above.details, ['meantFor']) }, fact]);
    }
    const first = isDated(fact) ? firstIn(fact) : undefined;
    above = first?.kind === 'heading' && first.rank === NAME_RANK ? first : undefined;
    return fact;
  });
}

/** A day may stand over a list of the events that are held on it. */
export function carryDate(facts: Fact[]): Fact[] {
  const [date, list, ...rest] = facts;
  if (date?.kind !== 'days' || list?.kind !== 'group' || list.dateCount > 0) return facts;
  const isName = (fact: Fact): boolean => fact.kind === 'heading' && fact.footing === 'shown';
  if (!list.facts.some(isName)) return facts;
  return [groupOf(list.facts.flatMap((fact) => (isName(fact) ? [fact, date] : fact))), ...rest];
}
