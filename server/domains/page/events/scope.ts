import { ROUND, isBroadName, isEventDespite, namesEvent } from '../wording/names';
import type { Details, HeadingFact } from './facts';

/** What holds for every date in one part of a page. */
export interface Scope {
  details: Details;
  title?: Title;
  /** A heading that may be an event's own name, though it has no word for an event. */
  caption?: string;
  /** This part of the page lists events, so a name need not say that it is one. */
  listsEvents: boolean;
  /** The heading of a part about something else, such as the school's own calendar. */
  otherSubject?: string;
  /** The name for an entry that has none, under a heading such as 説明会・イベント. */
  lastResort?: string;
}

interface Title {
  text: string;
  /** It may head events that have names of their own. */
  isBroad: boolean;
  /** It stands over several entries. */
  isShared: boolean;
}

export function withDetails(scope: Scope, details: Details): Scope {
  const all = { ...scope.details, ...details };
  // A talk for cram schools stays one, however much it says of applicants.
  if (scope.title && scope.details.meantFor === 'other-people') all.meantFor = 'other-people';
  return { ...scope, details: all };
}

export function shared(scope: Scope): Scope {
  return scope.title && !scope.title.isShared ? { ...scope, title: { ...scope.title, isShared: true } } : scope;
}

/** The scope under a heading. */
export function enter(outer: Scope, { name, rank, footing, details }: HeadingFact): Scope {
  const scope = withDetails(outer, details);

  switch (name?.kind) {
    case undefined:
      return scope;
    case 'unknown':
      return { ...scope, caption: name.text };
    case 'listing':
      return { details: scope.details, listsEvents: true, lastResort: namesEvent(name.text) ? name.text : undefined };
    case 'unrelated':
      return { details: scope.details, listsEvents: false, otherSubject: name.text };
    case 'event':
    case 'activity': {
      if (outer.otherSubject && !isEventDespite(outer.otherSubject, name.text)) return scope;
      // A report may go on to announce the next round.
      const text = details.isReport ? name.text.replace(ROUND, '').trim() : name.text;
      const isBroad = isBroadName(text) || (rank <= 1 && footing !== 'stated' && !ROUND.test(text));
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
  const name = scope.title ? nameUnder(scope.title, scope) : nameWithoutTitle(scope);
  return name && round && !ROUND.test(name) ? `${round} ${name}` : name;
}

/** An entry's own words replace a title that stands over several, the more readily the broader that title is. */
function nameUnder(title: Title, { caption, details: { topic, round } }: Scope): string | undefined {
  if (!title.isShared) return title.text;
  if (title.isBroad && caption) return caption;
  const isList = topic && (isBroadName(title.text) ? /[、,]|あり|など/ : /[、・/,]|あり|など/).test(topic.text);
  if (!topic || isList || round) return title.text;
  // Each club is booked apart.
  if (topic.kind === 'unknown' && /[^の\d]部$|(?:班|クラブ|同好会)$/.test(topic.text) && /部活|クラブ/.test(title.text))
    return `${title.text} ${topic.text}`;
  if (title.isBroad && topic.kind === 'unrelated') return undefined;
  return topic.kind === 'event' || (title.isBroad && topic.kind === 'activity') ? topic.text : title.text;
}

function nameWithoutTitle({ caption, listsEvents, lastResort, otherSubject = '', details }: Scope): string | undefined {
  const { topic, round } = details;
  const isEvent = topic?.kind === 'event' || topic?.kind === 'activity';
  const namedTopic = isEvent && isEventDespite(otherSubject, topic.text) ? topic.text : undefined;
  const invitesApplicants = details.audience !== undefined && details.meantFor === 'applicants';
  if (!listsEvents && !invitesApplicants) return namedTopic;
  if (caption ?? (round && lastResort)) return caption ?? lastResort;
  return topic?.kind === 'unrelated' ? undefined : (topic?.text ?? lastResort);
}
