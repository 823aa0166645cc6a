import type { SchoolName } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';
import { Tile, type TileScale } from '@/components';
import { initialOf, tintOf } from './identity';

export function SchoolTile({ school, scale }: { school: SchoolName; scale?: TileScale }): ReactNode {
  return <Tile face={initialOf(school)} tint={tintOf(school.id)} scale={scale} />;
}
