import type { Day } from '@kayoeru/contract/time';
import { pick } from 'es-toolkit';
import type { Entry } from './gather';
import { titleIn } from './scope';

/**
 * A schedule runs forward, or else writes its dates alike. So a date that follows an event's own, lies before it and
 * is written more loosely is that of something on the way to it, such as booking or a draw, whatever the words say.
 */
export function withoutAsides(entries: readonly Entry[], seenOn: Day, doubts: Set<string>): Entry[] {
  const kept: Entry[] = [];
  const keptDays = new Set<Day>();
  for (const entry of entries) {
    const { date, scope } = entry;
    const [day] = date.days;
    const above = kept.at(-1);
    if (day && above && !keptDays.has(day) && day < (above.date.days[0] ?? '') && isAside(entry, above)) {
      const told = pick(scope.details, ['seats', 'opens', 'opensText', 'closes', 'bookingHref', 'venue']);
      above.scope.details = { ...told, ...above.scope.details };
      if (day > seenOn) doubts.add(`"${date.text}" is not taken as a day of "${titleIn(scope)}".`);
    } else {
      kept.push(entry);
      for (const each of date.days) keptDays.add(each);
    }
  }
  return kept;
}

function isAside({ date, scope }: Entry, above: Entry): boolean {
  if (date.isLabelled || scope.details.seats === 'cancelled_event' || /追加(?:開催|日程)|変更/.test(date.text))
    return false;
  const isLooser =
    above.date.isLabelled ||
    date.looseness.some((way) => way === 'in-prose' || !above.date.looseness.includes(way)) ||
    (above.scope.details.slots !== undefined && scope.details.slots === undefined);
  const title = isLooser ? titleIn(scope) : undefined;
  return title !== undefined && title === titleIn(above.scope);
}
