import type { Db } from '../../core/database';
import type { SaveOutcome } from '../../core/upsert';
import { saveFeed } from '../commute/feed-import';
import { saveMapLayer } from '../map/layer-import';
import { mapLayerKind } from '../map/model';
import { type DataFile, readDataFile } from './files';
import type { Plan } from './plan';
import type { FileOutcome } from './report';

const UNKNOWN_LAYER = `The map's layers are ${mapLayerKind.enumValues.map((kind) => `${kind}.geojson`).join(' and ')}.`;

/** Saves the GTFS feeds and the map's layers. Each replaces the stored one of its name. */
export async function saveRailFiles(files: readonly DataFile[], { db, problems, notes }: Plan): Promise<FileOutcome[]> {
  const outcomes: FileOutcome[] = [];
  for (const file of files.filter(({ format }) => format === 'feed' || format === 'layer')) {
    const save = saverOf(file);
    const first = files.find(({ name, format }) => name === file.name && format === file.format);
    if (!save && file.isNamed) problems.add({ file: file.path }, UNKNOWN_LAYER);
    else if (!save) notes.add({ file: file.path }, `Skipped. ${UNKNOWN_LAYER}`);
    else if (first !== file)
      problems.add({ file: file.path }, `It would replace ${first?.path}, which has the same name.`);
    else {
      const outcome = await problems.attempt(file.path, async () => save(db, await readDataFile(file)));
      if (outcome) outcomes.push({ path: file.path, outcome });
    }
  }
  return outcomes;
}

function saverOf({ format, name }: DataFile): ((db: Db, bytes: Buffer) => Promise<SaveOutcome>) | undefined {
  if (format === 'feed') return (db, bytes) => saveFeed(db, name, bytes);
  const kind = mapLayerKind.enumValues.find((each) => each === name.toLowerCase());
  return kind && ((db, bytes) => saveMapLayer(db, kind, new TextDecoder().decode(bytes)));
}
