import type { SchoolName } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';
import { Tile, type TileScale } from '@/components';
import { briefName, tintOf } from './identity';

export function SchoolTile({ school, scale }: { school: SchoolName; scale?: TileScale }): ReactNode {
  const [initial = ''] = briefName(school);
  return <Tile face={initial} tint={tintOf(school.id)} scale={scale} />;
}
