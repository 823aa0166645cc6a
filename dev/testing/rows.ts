import { type Db, onlyRow } from '@kayoeru/server/core/database';
import { accessRoutes } from '@kayoeru/server/domains/commute/model';
import { events } from '@kayoeru/server/domains/event/model';
import { examSessions, schools } from '@kayoeru/server/domains/school/model';
import { stations } from '@kayoeru/server/domains/station/model';

let serial = 0;

export async function addStation(db: Db, fields: Partial<typeof stations.$inferInsert> = {}) {
  const station = {
    id: `station-${++serial}`,
    name: '武蔵小杉',
    kana: 'むさしこすぎ',
    prefecture: 'kanagawa' as const,
    lat: 35.576,
    lng: 139.66,
  };
  return onlyRow(
    await db
      .insert(stations)
      .values({ ...station, ...fields })
      .returning(),
  );
}

export async function addSchool(db: Db, fields: Partial<typeof schools.$inferInsert> = {}) {
  const id = `school-${++serial}`;
  const school = {
    id,
    name: `第${serial}中学校`,
    prefecture: 'tokyo' as const,
    type: 'private' as const,
    gender: 'coed' as const,
    lat: 35.65,
    lng: 139.7,
  };
  return onlyRow(
    await db
      .insert(schools)
      .values({ ...school, ...fields })
      .returning(),
  );
}

/** Makes the commute from a station exactly so many minutes, by a school bus straight to the gate. */
export async function addDirectBus(db: Db, stationId: string, schoolId: string, minutes: number) {
  await db.insert(accessRoutes).values({ stationId, schoolId, mode: 'bus', minutes });
}

export async function addSitting(db: Db, schoolId: string, fields: Partial<typeof examSessions.$inferInsert> = {}) {
  const sitting = {
    schoolId,
    date: '2027-02-01',
    label: `第${++serial}回`,
    slot: 'am' as const,
    subjects: ['four' as const],
  };
  return onlyRow(
    await db
      .insert(examSessions)
      .values({ ...sitting, ...fields })
      .returning(),
  );
}

export async function addEvent(
  db: Db,
  fields: Partial<typeof events.$inferInsert> & { schoolId: string; startsAt: string },
) {
  return onlyRow(
    await db
      .insert(events)
      .values({ title: '学校説明会', type: 'info_session', ...fields })
      .returning(),
  );
}
