import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '@/core/theme/theme';
import { mapSize } from '@/tokens/map';
import { useMapColors } from '../colors';
import { type Camera, DETAIL_SCALE, type Size } from '../geometry/camera';
import type { Scene } from '../scene';
import type { Ground } from './ground';
import { linePath, ringsPath } from './svg-path';

interface Props extends Pick<Scene, 'area' | 'band' | 'route'> {
  ground: Ground | undefined;
  camera: Camera;
  canvas: Size;
}

/** Close up, the shading fills the screen, and so is lighter. */
const NEAR_SHADING = 0.6;

/** Land, shaded areas, tracks and the route. Paths are in metres, so a new camera changes only the transform. */
export function Drawing({ ground, area, band, route, camera: { x, y, scale }, canvas }: Props): ReactNode {
  const colors = useMapColors();
  return (
    <Svg {...canvas} aria-hidden>
      <G
        transform={`translate(${canvas.width / 2 - x * scale} ${canvas.height / 2 - y * scale}) scale(${scale})`}
        fill="none"
        strokeLinejoin="bevel"
      >
        <G fillOpacity={scale < DETAIL_SCALE ? 1 : NEAR_SHADING}>
          <Path testID="band" d={ringsPath(band)} fill={colors.band} />
          <Path testID="area" d={ringsPath(area)} fill={colors.area} stroke={colors.areaEdge} strokeWidth={1 / scale} />
        </G>
        {ground && <Land ground={ground} scale={scale} />}
        <Route route={route} scale={scale} />
      </G>
    </Svg>
  );
}

function Land({ ground: { sea, tracks, stationDots }, scale }: { ground: Ground; scale: number }): ReactNode {
  const colors = useMapColors();
  const isNear = scale >= DETAIL_SCALE;
  return (
    <>
      <Path d={sea} fill={colors.sea} fillRule="evenodd" stroke={colors.border} strokeWidth={mapSize.track / scale} />
      <G strokeWidth={(isNear ? mapSize.nearTrack : mapSize.track) / scale} strokeOpacity={isNear ? 0.45 : 1}>
        {tracks.map(({ color, path }) => (
          <Path key={color} d={path} stroke={(isNear && color) || colors.track} />
        ))}
      </G>
      {isNear && (
        <G strokeLinecap="round">
          <Path d={stationDots} stroke={colors.stationName} strokeOpacity={0.6} strokeWidth={mapSize.station / scale} />
          <Path d={stationDots} stroke={colors.land} strokeWidth={(mapSize.station - 2.5) / scale} />
        </G>
      )}
    </>
  );
}

function Route({ route, scale }: Pick<Scene, 'route'> & { scale: number }): ReactNode {
  const colors = useMapColors();
  const palette = usePalette();
  const width = mapSize.route / scale;
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={route.map(({ points }) => linePath(points)).join('')}
        stroke={colors.halo}
        strokeWidth={mapSize.routeCasing / scale}
      />
      {route.map(({ points, color, isOnFoot }, leg) => (
        <Path
          key={leg}
          testID="route-leg"
          d={linePath(points)}
          stroke={color ?? palette.muted}
          strokeWidth={width}
          strokeDasharray={isOnFoot ? [width / 50, 1.5 * width] : undefined}
        />
      ))}
    </G>
  );
}
