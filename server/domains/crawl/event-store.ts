import { dayOf } from '@kayoeru/contract/time';
import { eq, inArray } from 'drizzle-orm';
import { chunk, groupBy, isEqual, pick, sortBy } from 'es-toolkit';
import type { Db } from '../../core/database';
import { type EventRow, events } from '../event/model';
import { EVENT_FIELDS } from '../page/reading';
import { type LedgerEntry, enterEvents } from './event-ledger';
import { PAGE_KINDS, type Sighting, eventSightings } from './model';
import type { Walk } from './site-walk';

const ROWS_PER_STATEMENT = 1000;

/** Brings a school's events up to date with a walk of its site. Each event is written once, so it is announced once. */
export async function saveEvents(tx: Db, schoolId: string, { pages, visits }: Walk, now: Date): Promise<void> {
  const rows = await tx
    .select()
    .from(events)
    .where(eq(events.schoolId, schoolId))
    .orderBy(events.id)
    .for('no key update');
  const sightings = await tx.select().from(eventSightings).where(eq(eventSightings.schoolId, schoolId));
  const isStillRead = ({ pageUrl, pageKind }: Sighting): boolean =>
    pages.some(({ url, kind }) => url === pageUrl && kind === pageKind);
  const ledger = ledgerOf(
    rows,
    sightings.map((sighting) => ({ ...sighting, isListed: sighting.isListed && isStillRead(sighting) })),
  );

  for (const { page, content } of sortBy(visits, [(visit) => PAGE_KINDS.indexOf(visit.page.kind)])) {
    if (content) enterEvents(ledger, page, content.events, dayOf(now));
  }

  await writeEvents(tx, schoolId, ledger, new Map(rows.map((row) => [row.id, row])));
  await writeSightings(tx, ledger, new Map(sightings.map((sighting) => [sighting.id, sighting])));

  const readUrls = new Set(visits.filter(({ page }) => page.failuresInARow === 0).map(({ page }) => page.url));
  const confirmed = ledger
    .flatMap((entry) => entry.sightings)
    .flatMap(({ eventId, isListed, pageUrl }) => (eventId && isListed && readUrls.has(pageUrl) ? eventId : []));
  if (confirmed.length > 0) await tx.update(events).set({ checkedAt: now }).where(inArray(events.id, confirmed));
}

function ledgerOf(rows: EventRow[], sightings: Sighting[]): LedgerEntry[] {
  const byEvent = groupBy(sightings, ({ eventId }) => eventId ?? '');
  const deleted = (byEvent[''] ?? []).map((sighting) => ({
    id: null,
    values: sighting.said,
    sourceUrl: null,
    sightings: [sighting],
    wasSighted: true,
  }));
  const stored = rows.map((row) => {
    const own = byEvent[row.id] ?? [];
    return {
      id: row.id,
      values: pick(row, EVENT_FIELDS),
      sourceUrl: row.sourceUrl,
      sightings: own,
      wasSighted: own.length > 0,
    };
  });
  return [...stored, ...deleted];
}

async function writeEvents(
  tx: Db,
  schoolId: string,
  ledger: LedgerEntry[],
  stored: Map<string, EventRow>,
): Promise<void> {
  const added: (typeof events.$inferInsert)[] = [];
  for (const { id, values, sourceUrl } of ledger) {
    if (id === null) continue;
    const row = stored.get(id);
    const fields = { ...values, sourceUrl };
    if (!row) added.push({ id, schoolId, ...fields });
    else if (!isEqual({ ...row, ...fields }, row)) await tx.update(events).set(fields).where(eq(events.id, id));
  }
  for (const some of chunk(added, ROWS_PER_STATEMENT)) await tx.insert(events).values(some);
}

async function writeSightings(tx: Db, ledger: LedgerEntry[], stored: Map<string, Sighting>): Promise<void> {
  const changed = ledger
    .flatMap(({ sightings }) => sightings)
    .filter((sighting) => !isEqual(sighting, stored.get(sighting.id)));
  for (const some of chunk(changed, ROWS_PER_STATEMENT)) {
    await tx.delete(eventSightings).where(
      inArray(
        eventSightings.id,
        some.map(({ id }) => id),
      ),
    );
    await tx.insert(eventSightings).values(some);
  }
}
