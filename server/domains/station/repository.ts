import type { Station } from '@kayoeru/contract/station';
import { asc, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Db } from '../../core/database';
import { lineStops, lines, stations } from './model';

export async function readStations(db: Db): Promise<Station[]> {
  const rows = await db.select().from(stations).orderBy(asc(stations.id));
  const calls = await db
    .selectDistinct({ stationId: lineStops.stationId, lineId: lines.id, name: lines.name, color: lines.color })
    .from(lineStops)
    .innerJoin(lines, eq(lines.id, lineStops.lineId))
    .orderBy(asc(lines.id));
  const callsAt = groupBy(calls, (call) => call.stationId);
  return rows.map((row) => ({ ...row, lines: (callsAt[row.id] ?? []).map(({ name, color }) => ({ name, color })) }));
}
