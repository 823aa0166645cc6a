import { ROUND, isBroadName } from '../wording/names';
import type { Details, HeadingFact } from './facts';

/** What holds for every date in one part of a page. */
export interface Scope {
  details: Details;
  title?: Title;
  /** A heading that may be an event's own name, though it has no word for an event. */
  caption?: string;
  /** This part of the page lists events, so a name need not say that it is one. */
  listsEvents: boolean;
}

interface Title {
  text: string;
  /** It may head events that have names of their own. */
  isBroad: boolean;
  /** It stands over several entries. */
  isShared: boolean;
}

export function withDetails(scope: Scope, details: Details): Scope {
  return { ...scope, details: { ...scope.details, ...details } };
}

export function shared(scope: Scope): Scope {
  return scope.title && !scope.title.isShared ? { ...scope, title: { ...scope.title, isShared: true } } : scope;
}

/** The scope under a heading. */
export function enter(outer: Scope, { name, rank, details }: HeadingFact): Scope {
  const scope = withDetails(outer, details);
  // A school's name says 中学 too, so only an audience brings an event back from a part that is for others.
  if (outer.details.isForApplicants === false && name?.kind !== 'event' && rank > 2)
    scope.details.isForApplicants = false;
  switch (name?.kind) {
    case undefined:
      return scope;
    case 'unknown':
      return { ...scope, caption: name.text };
    case 'listing':
    case 'unrelated':
      return { details: scope.details, listsEvents: name.kind === 'listing' };
    case 'event':
    case 'activity': {
      // A report may go on to announce the next round.
      const text = details.isReport ? name.text.replace(ROUND, '').trim() : name.text;
      const isBroad = isBroadName(text) || (rank <= 1 && !ROUND.test(text));
      const repeatsTitle = outer.title && !isBroadName(outer.title.text) && outer.title.text.includes(text);
      if (repeatsTitle) return scope;
      if (isBroadName(text) && rank <= 2) delete scope.details.seats;
      return { details: scope.details, title: { text, isBroad, isShared: false }, listsEvents: true };
    }
  }
}

/** The name of an event in a scope, or undefined where nothing says that a date there is an event's. */
export function titleIn(scope: Scope): string | undefined {
  const { round } = scope.details;
  const name = nameIn(scope);
  return name && round && !ROUND.test(name) ? `${round} ${name}` : name;
}

function nameIn({ title, caption, listsEvents, details }: Scope): string | undefined {
  const { topic, round } = details;
  const isOneName = topic !== undefined && !/[、・/,]|あり|など/.test(topic.text);
  if (title && !title.isShared) return title.text;
  if (topic?.kind === 'unrelated' && (!title || title.isBroad) && isOneName && !round) return undefined;
  if (title && !title.isBroad) return topic?.kind === 'event' && isOneName && !round ? topic.text : title.text;
  const namedTopic = topic?.kind === 'event' || topic?.kind === 'activity' ? topic.text : undefined;
  if (title) return round ? (caption ?? title.text) : (caption ?? (isOneName ? namedTopic : undefined) ?? title.text);
  const isBookable = details.audience !== undefined && details.isForApplicants === true;
  return listsEvents || isBookable ? (caption ?? topic?.text) : namedTopic;
}
