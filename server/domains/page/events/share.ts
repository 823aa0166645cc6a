import { omit, pick } from 'es-toolkit';
import {
  type DaysFact,
  type Details,
  type Fact,
  type GroupFact,
  dateCountOf,
  detailsOf,
  isDated,
  rankOf,
} from './facts';

type Key = keyof Details;

/** These are true of one entry only. Beside a whole list they are a banner, a legend or a row of tabs. */
const LOCAL_DETAILS: Key[] = ['seats', 'meantFor', 'topic', 'movedFrom', 'part'];

export const MOST_DATES_OF_ONE_ENTRY = 4;

export function withoutLocal(details: Details): Details {
  return omit(details, LOCAL_DETAILS);
}

/**
 * Shares out the details that stand between dates. As a rule they describe the date before them. What is
 * said only once, before or after all the dates, holds for all.
 */
export function shareOut(facts: readonly Fact[]): { fact: DaysFact | GroupFact; details: Details }[] {
  const dated = facts.filter(isDated);
  if (dated.length === 0) return [];
  const gaps = gapsOf(facts);
  const shares = dated.length === 1 ? [detailsOf(facts)] : shareAmong(gaps.map(detailsOf));
  return dated.map((fact, index) => {
    const details = shares[index] ?? {};
    if (dateCountOf(fact) === 1) return { fact, details };
    const isOneEntry = dated.length === 1 && dateCountOf(fact) <= MOST_DATES_OF_ONE_ENTRY && rankOf(fact) === Infinity;
    const own = isOneEntry ? pick(details, ['topic', 'meantFor']) : captionOf(gaps[index]);
    return { fact, details: { ...withoutLocal(details), ...own } };
  });
}

/** A lone 高等学校 right before a list says whom all of it is for. */
function captionOf(gap: Fact[] = []): Details {
  const first = gap.find((fact) => fact.kind === 'details' && fact.details.meantFor);
  const isCaption = first?.kind === 'details' && first === gap.at(-1) && !first.details.audience;
  return isCaption ? { meantFor: first.details.meantFor } : {};
}

function gapsOf(facts: readonly Fact[]): Fact[][] {
  const gaps: Fact[][] = [[]];
  for (const fact of facts) {
    if (isDated(fact)) gaps.push([]);
    else gaps.at(-1)?.push(fact);
  }
  return gaps;
}

function shareAmong(gaps: Details[]): Details[] {
  const entries = gaps.slice(1).map((): Details => ({}));
  const [first = {}, last = {}] = [gaps[0], gaps.at(-1)];
  for (const key of new Set(gaps.flatMap((gap) => Object.keys(gap) as Key[]))) {
    const isBetween = gaps.slice(1, -1).some((gap) => key in gap);
    const isLocal = LOCAL_DETAILS.includes(key);
    const leads = key === 'movedFrom' || (isBetween && key in first && !(key in last));
    let general = isLocal ? undefined : (first[key] ?? (isBetween ? undefined : last[key]));
    for (const [index, entry] of entries.entries()) {
      const value = gaps[leads ? index : index + 1]?.[key] ?? general;
      if (leads && !isLocal) general = value;
      if (value !== undefined) Object.assign(entry, { [key]: value });
    }
  }
  return entries;
}
