import { omit } from 'es-toolkit';
import { type DaysFact, type Details, type Fact, type GroupFact, dateCountOf, detailsOf, isDated } from './facts';

type Key = keyof Details;

/** These are true of one entry only. Beside a whole list they are a banner, a legend or a row of tabs. */
const LOCAL_DETAILS: Key[] = ['seats', 'meantFor', 'topic', 'movedFrom', 'part'];

export function withoutLocal(details: Details): Details {
  return omit(details, LOCAL_DETAILS);
}

/**
 * Shares out the details that stand between dates. As a rule they describe the date before them. What is
 * said only once, before or after all the dates, holds for all.
 */
export function shareOut(facts: readonly Fact[]): { fact: DaysFact | GroupFact; details: Details }[] {
  const entries = facts.filter(isDated).map((fact) => ({ fact, details: {} as Details }));
  const [only] = entries;
  if (only && entries.length === 1) only.details = detailsOf(facts);
  else if (only)
    shareAmong(
      entries.map(({ details }) => details),
      gapsOf(facts),
    );
  for (const entry of entries) if (dateCountOf(entry.fact) > 1) entry.details = withoutLocal(entry.details);
  return entries;
}

function gapsOf(facts: readonly Fact[]): Details[] {
  const gaps: Fact[][] = [[]];
  for (const fact of facts) {
    if (isDated(fact)) gaps.push([]);
    else gaps.at(-1)?.push(fact);
  }
  return gaps.map(detailsOf);
}

function shareAmong(entries: Details[], gaps: Details[]): void {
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
}
