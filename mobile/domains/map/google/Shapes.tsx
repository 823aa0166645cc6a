import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';
import { usePalette } from '@/core/theme/theme';
import { mapSize } from '@/tokens/map';
import { useMapColors } from '../colors';
import type { Ring } from '../geometry/outline';
import type { Point } from '../geometry/plane';
import { polygonsOf } from '../geometry/polygons';
import type { Scene } from '../scene';
import { toLatLng } from './region';

/** The two shaded areas and the route. */
export function useShapes({ band, area, route }: Scene, scale: number): ReactElement[] {
  const palette = usePalette();
  const colors = useMapColors();
  // iOS measures dashes in metres.
  const dash = Platform.OS === 'ios' ? mapSize.route / scale : mapSize.route;
  return [
    ...shading(band, colors.band, 'transparent'),
    ...shading(area, colors.area, colors.areaEdge),
    ...route.map(({ points, color, isOnFoot }, leg) => (
      <Polyline
        key={`${leg} ${keyOf(points)}`}
        coordinates={points.map(toLatLng)}
        strokeColor={color ?? palette.muted}
        strokeWidth={mapSize.route}
        lineDashPattern={isOnFoot ? [dash, dash] : undefined}
        zIndex={1}
      />
    )),
  ];
}

function shading(rings: Ring[], fill: string, edge: string): ReactElement[] {
  return polygonsOf(rings).map(({ outer, holes }) => (
    <Polygon
      key={`${fill} ${keyOf([outer, ...holes].flat())}`}
      coordinates={outer.map(toLatLng)}
      holes={holes.map((hole) => hole.map(toLatLng))}
      fillColor={fill}
      strokeColor={edge}
    />
  ));
}

/** A shape is never reused: iOS redraws one only if its number of points changes, and Android keeps its dashes. */
function keyOf(points: readonly Point[]): number {
  return sumBy(points, ({ x, y }) => Math.hypot(x, y));
}
