import { jsonb, pgEnum, pgTable } from 'drizzle-orm/pg-core';
import type { Layer } from './layer';

export const mapLayerKind = pgEnum('map_layer_kind', ['land', 'tracks']);

export const mapLayers = pgTable('map_layers', {
  kind: mapLayerKind().primaryKey(),
  features: jsonb().$type<Layer>().notNull(),
});
