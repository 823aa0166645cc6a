import type { BaseMap, MapPath } from '@kayoeru/contract/map';
import { type Point, toPoint } from '../geometry/plane';
import { linePath, ringsPath } from './svg-path';

/** The base map, ready to draw. */
export interface Ground {
  /** An SVG path that is filled by the even-odd rule. */
  sea: string;
  tracks: { color: string | null; path: string }[];
  /** A line of no length at each station, which a round cap makes a dot. */
  stationDots: string;
  stations: (Point & Pick<BaseMap['stations'][number], 'name' | 'romaji'>)[];
}

const AROUND_JAPAN: MapPath = [
  [122, 20],
  [154, 20],
  [154, 46],
  [122, 46],
];

export function toGround({ land, tracks, stations }: BaseMap): Ground {
  const projected = (path: MapPath): Point[] => path.map(([lng, lat]) => toPoint({ lat, lng }));
  return {
    sea: land.length > 0 ? ringsPath([AROUND_JAPAN, ...land].map(projected)) : '',
    tracks: tracks.map(({ color, paths }) => ({ color, path: paths.map(projected).map(linePath).join('') })),
    stationDots: stations
      .map(toPoint)
      .map((point) => linePath([point, point]))
      .join(''),
    stations: stations.map(({ name, romaji, ...place }) => ({ name, romaji, ...toPoint(place) })),
  };
}
