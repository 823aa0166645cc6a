import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Db } from '@kayoeru/server/core/database';
import { importPaths, tablesIn } from '@kayoeru/server/domains/import/service';
import { profiles } from '@kayoeru/server/domains/profile/model';
import { teachers } from '@kayoeru/server/domains/question/model';
import { schools } from '@kayoeru/server/domains/school/model';
import { stations } from '@kayoeru/server/domains/station/model';
import { eq } from 'drizzle-orm';
import { loadSampleRail, loadSampleSchools, loadSampleSeason } from '../sample/load';
import { addSampleFamily, addSampleTeachers } from '../sample/people';
import { stageRecentChanges } from '../sample/recent-changes';
import type { SampleSetting } from '../sample/setting';

const DATABASES = fileURLToPath(new URL('../../.data', import.meta.url));

/** A data folder, and the halves that the sample fills in because the folder lacks them. */
interface DataSource {
  folder: string | undefined;
  hasSampleRail: boolean;
  hasSampleSchools: boolean;
}

export async function inspectData(folder: string | undefined): Promise<DataSource> {
  if (folder && !existsSync(folder)) throw new Error(`--data: there is no folder ${folder}.`);
  const tables = await tablesIn(folder ? [folder] : []);
  return { folder, hasSampleRail: !tables.has('stations'), hasSampleSchools: !tables.has('schools') };
}

/** A folder that gains or loses a half gets a new database too, so that real and made-up schools never mix. */
export function databaseFolderOf(source: DataSource): string {
  const digest = createHash('sha256').update(JSON.stringify(source)).digest('hex').slice(0, 8);
  return join(DATABASES, source.folder ? `${basename(source.folder)}-${digest}` : 'sample');
}

/** Brings a database up to date with its source, and leaves alone what users have saved. */
export async function loadData(db: Db, source: DataSource, setting: SampleSetting): Promise<void> {
  await db.transaction(async (tx) => {
    if (source.hasSampleRail && (await tx.$count(stations)) === 0) await loadSampleRail(tx);
    if (source.hasSampleSchools) {
      await ((await tx.$count(schools)) === 0 ? loadSampleSchools(tx, setting) : loadSampleSeason(tx, setting.now));
    }
    if (source.folder) await importPaths(tx, [source.folder]);

    if ((await tx.$count(profiles, eq(profiles.role, 'parent'))) > 0) return;
    if ((await tx.$count(teachers)) === 0) await addSampleTeachers(tx, setting);
    await stageRecentChanges(tx, await addSampleFamily(tx, setting), setting.now);
  });
}
