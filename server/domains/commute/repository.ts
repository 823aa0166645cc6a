import { asc, eq } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { schools } from '../school/model';
import { lineStops, lines, stations } from '../station/model';
import { accessRoutes, timetableFeeds } from './model';
import type { Railways } from './network/build';
import type { ListedLine } from './network/estimated-trips';
import type { Gate } from './network/gates';
import type { NamedPlace } from './network/network';

const station = { id: stations.id, name: stations.name, lat: stations.lat, lng: stations.lng };

function readStationPlaces(db: Db): Promise<NamedPlace[]> {
  return db.select(station).from(stations).orderBy(asc(stations.id));
}

export async function readListedLines(db: Db): Promise<ListedLine[]> {
  const rows = await db.select().from(lines).orderBy(asc(lines.id));
  const byId = new Map(rows.map((line): [string, ListedLine] => [line.id, { ...line, stops: [] }]));
  const stops = await db
    .select({ lineId: lineStops.lineId, position: lineStops.position, station })
    .from(lineStops)
    .innerJoin(stations, eq(stations.id, lineStops.stationId))
    .orderBy(asc(lineStops.position));
  for (const { lineId, ...stop } of stops) byId.get(lineId)?.stops.push(stop);
  return [...byId.values()];
}

export async function readRailways(db: Db): Promise<Railways> {
  const feeds = await db.select().from(timetableFeeds).orderBy(asc(timetableFeeds.name));
  return {
    stations: await readStationPlaces(db),
    lines: await readListedLines(db),
    feeds: feeds.map(({ content }) => content),
  };
}

export async function readGates(db: Db): Promise<Gate[]> {
  const rows = await db.select().from(schools).orderBy(asc(schools.id));
  const byId = new Map(
    rows.map(({ id, name, lat, lng, position, classStart }): [string, Gate] => [
      id,
      { id, name, lat, lng, classStart, isApproximate: position === 'approximate', access: [] },
    ]),
  );
  const ways = await db.select().from(accessRoutes).orderBy(asc(accessRoutes.mode), asc(accessRoutes.stationId));
  for (const { schoolId, ...way } of ways) byId.get(schoolId)?.access.push(way);
  return [...byId.values()];
}
