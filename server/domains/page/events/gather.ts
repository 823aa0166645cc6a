import type { Day } from '@kayoeru/contract/time';
import { pick, sumBy } from 'es-toolkit';
import { isForOthers } from '../wording/audience';
import {
  type DaysFact,
  type Details,
  type Fact,
  type HeadingFact,
  NAME_RANK,
  dateCountOf,
  detailsOf,
  groupOf,
  isDated,
  rankOf,
} from './facts';
import { carryDate, carryNames, withoutOtherItems } from './neighbours';
import { type Scope, enter, shared, withDetails } from './scope';
import { MOST_DATES_OF_ONE_ENTRY, shareOut, withoutLocal } from './share';

/** A date with all that the page says about it. */
export interface Entry {
  date: DaysFact;
  scope: Scope;
}

export interface Gathered {
  entries: Entry[];
  /** These name an event but give no date. */
  remarks: Scope[];
}

interface Section {
  heading?: HeadingFact;
  body: Fact[];
}

const GENERAL_DETAILS = ['opens', 'opensText', 'closes', 'bookingHref', 'venue', 'audience'] as const;

/** Settles which facts belong together, by cutting them at their highest headings, again and again. */
export function gather(all: Fact[], scope: Scope, found: Gathered): void {
  const facts = setAsideMentions(all, scope);
  const rank = facts.reduce((least, fact) => (fact.kind === 'heading' ? Math.min(least, fact.rank) : least), Infinity);
  if (rank === Infinity) return gatherEntries(facts, scope, found);

  const sections = datesComeFirst(facts, rank, scope) ? cutAtDates(facts, rank) : cutAtHeadings(facts, rank);
  const dated = sections.filter(({ body }) => body.some(isDated));
  const general = generalDetails(sections, areOfOneEntry(facts));
  const common = withDetails(dated.length > 1 ? shared(scope) : scope, general);
  for (const { heading, body } of sections) {
    const outer = body.some(isDated) ? common : { ...scope, details: {} };
    if (heading) gather(body, enter(outer, heading), found);
    else if (body.some(({ kind }) => kind !== 'details')) gather(body, outer, found);
  }
}

/** An entry may give its day twice: in its title, and under a label. */
function areOfOneEntry(facts: Fact[]): boolean {
  const count = sumBy(facts, dateCountOf);
  return count === 1 || (count === 2 && new Set(facts.flatMap(daysIn)).size === 1);
}

function daysIn(fact: Fact): Day[] {
  if (fact.kind === 'group') return fact.facts.flatMap(daysIn);
  return fact.kind === 'days' ? fact.days : [];
}

/** What the parts with neither a date nor an event's name, such as お申し込みについて, say for all the others. */
function generalDetails(sections: Section[], isOneEntry: boolean): Details {
  const general: Details = {};
  for (const [index, { heading, body }] of sections.entries()) {
    const isNamed = heading?.details.round ?? (heading?.name && heading.name.kind !== 'unknown');
    if (body.length === 0 || body.some(isDated) || isNamed || isForOthers(heading?.details.meantFor)) continue;
    const firstHeading = body.findIndex(({ kind }) => kind === 'heading');
    const details = detailsOf(firstHeading < 0 ? body : body.slice(0, firstHeading));
    if (index > 0) Object.assign(general, { ...pick(details, GENERAL_DETAILS), ...general });
    else Object.assign(general, isOneEntry ? details : withoutLocal(details));
  }
  return general;
}

/** Under an event's own title, another name in passing, as in 終了後に個別相談会を行います, starts no new event. */
function setAsideMentions(facts: Fact[], scope: Scope): Fact[] {
  const lastDate = facts.findLastIndex(isDated);
  if (lastDate < 0 || facts.some((fact) => fact.kind === 'heading' && fact.rank < NAME_RANK)) return facts;
  let isNamed = hasOwnTitle(scope);
  return facts.map((fact, index) => {
    if (fact.kind !== 'heading' || fact.footing === 'stated') return fact;
    if (fact.footing === 'mentioned') return isNamed || index > lastDate ? groupOf([fact]) : fact;
    isNamed ||= fact.name !== undefined;
    return fact.name && index > lastDate && hasOwnTitle(scope) ? groupOf([fact]) : fact;
  });
}

function hasOwnTitle({ title }: Scope): boolean {
  return title !== undefined && !title.isShared && !title.isBroad;
}

/** Whether each entry gives its date and then its name, as cards and many lists do. */
function datesComeFirst(facts: Fact[], rank: number, scope: Scope): boolean {
  // H is a heading, D a date that needs a name, and X an entry that is complete.
  const order = facts
    .map((fact) => {
      if (fact.kind === 'heading') return fact.rank === rank ? 'H' : '';
      if (!isDated(fact)) return '';
      return rankOf(fact) > Math.max(rank, NAME_RANK) && dateCountOf(fact) <= MOST_DATES_OF_ONE_ENTRY ? 'D' : 'X';
    })
    .join('');
  const namesNothing = !facts.some(
    (fact) => fact.kind === 'heading' && fact.rank === rank && (fact.name ?? fact.details.round),
  );
  const isSubheading = hasOwnTitle(scope) || (scope.title !== undefined && namesNothing);
  if (/^D+H+$/.test(order)) return rank >= NAME_RANK || (!isSubheading && order.endsWith('DH'));
  return order.startsWith('D') && order.endsWith('DH') && !order.includes('X');
}

function cutAtDates(facts: Fact[], rank: number): Section[] {
  let section: Section = { body: [] };
  const sections = [section];
  for (const fact of facts) {
    if (isDated(fact) && section.heading) sections.push((section = { body: [] }));
    if (fact.kind !== 'heading' || fact.rank !== rank) section.body.push(fact);
    else if (section.heading) section.body.push({ kind: 'details', details: fact.details });
    else section.heading = fact;
  }
  return sections;
}

function cutAtHeadings(facts: Fact[], rank: number): Section[] {
  let section: Section = { body: [] };
  const sections = [section];
  for (const fact of facts) {
    if (fact.kind === 'heading' && fact.rank === rank) sections.push((section = { heading: fact, body: [] }));
    else if (section.heading && isDated(fact) && rankOf(fact) <= rank) sections.push((section = { body: [fact] }));
    else section.body.push(fact);
  }
  return sections;
}

/** Facts with no heading among them: dates, and details around them. */
function gatherEntries(written: Fact[], scope: Scope, found: Gathered): void {
  const own = withoutOtherItems(written);
  const named = hasOwnTitle(scope) ? own : carryNames(own);
  const facts = scope.title ? named : carryDate(named);
  const entries = shareOut(facts);
  if (entries.length === 0) found.remarks.push(withDetails(scope, detailsOf(facts)));
  const common = entries.length > 1 ? shared(scope) : scope;
  for (const { fact, details } of entries) {
    const inner = withDetails(common, details);
    if (fact.kind === 'days') found.entries.push({ date: fact, scope: inner });
    else gather(fact.facts, inner, found);
  }
  for (const fact of facts) {
    if (fact.kind === 'group' && fact.dateCount === 0) gather(fact.facts, { ...scope, details: {} }, found);
  }
}
