import { sql } from 'drizzle-orm';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../core/database';
import { type SaveOutcome, UPSERTED, outcomeOf } from '../../core/upsert';
import { LAYERS, type Layer, type LayerKind } from './layer';
import { mapLayers } from './model';

const LARGEST_LAYER_MB = 20;

/** Stores the map's land or tracks, given as GeoJSON. A layer that cannot be drawn throws, naming the cause. */
export async function saveMapLayer(db: Db, kind: LayerKind, text: string): Promise<SaveOutcome> {
  const saved = await db
    .insert(mapLayers)
    .values({ kind, features: readLayer(kind, text) })
    .onConflictDoUpdate({
      target: mapLayers.kind,
      set: { features: sql`excluded.features` },
      setWhere: sql`${mapLayers.features} <> excluded.features`,
    })
    .returning(UPSERTED);
  return outcomeOf(saved);
}

function readLayer(kind: LayerKind, text: string): Layer {
  if (text.length > LARGEST_LAYER_MB * 2 ** 20) {
    throw new Error(`The ${kind} layer is larger than ${LARGEST_LAYER_MB} MB. Simplify it first.`);
  }
  const [failure, json] = attempt<unknown, SyntaxError>(() => JSON.parse(text.trim()));
  if (failure) throw new Error(`The ${kind} layer is not JSON: ${failure.message}`);
  const layer = LAYERS[kind].safeParse(json);
  if (layer.success) return layer.data;
  const [problem] = layer.error.issues.map(({ message, path }) => `${message} (at ${z.core.toDotPath(path)})`);
  throw new Error(`The ${kind} layer is not GeoJSON that the map can draw: ${problem}.`);
}
