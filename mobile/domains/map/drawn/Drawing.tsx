import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '@/core/theme/theme';
import { mapSize } from '@/tokens/map';
import { useMapColors } from '../colors';
import type { Camera, Size } from '../geometry/camera';
import type { Scene } from '../scene';
import type { Ground } from './ground';
import { linePath, ringsPath } from './svg-path';

interface Props extends Pick<Scene, 'area' | 'band' | 'route'> {
  ground: Ground | undefined;
  camera: Camera;
  canvas: Size;
}

/** Land, shaded areas, tracks and the route. Paths are in metres, so a new camera changes only the transform. */
export function Drawing({ ground, area, band, route, camera, canvas }: Props): ReactNode {
  const colors = useMapColors();
  const palette = usePalette();
  const { x, y, scale } = camera;
  const point = 1 / scale;
  const routeWidth = mapSize.route * point;
  return (
    <Svg {...canvas} aria-hidden>
      <G
        transform={`translate(${canvas.width / 2 - x * scale} ${canvas.height / 2 - y * scale}) scale(${scale})`}
        fill="none"
        strokeWidth={point}
      >
        <Path d={ringsPath(band)} fill={colors.band} />
        <Path d={ringsPath(area)} fill={colors.area} stroke={colors.areaEdge} strokeLinejoin="bevel" />
        {ground && (
          <G strokeWidth={mapSize.track * point} strokeLinejoin="bevel">
            <Path d={ground.sea} fill={colors.sea} fillRule="evenodd" stroke={colors.border} />
            <Path d={ground.tracks} stroke={colors.track} />
          </G>
        )}
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={route.map(({ points }) => linePath(points)).join('')}
            stroke={colors.halo}
            strokeWidth={mapSize.routeCasing * point}
          />
          {route.map(({ points, color, isOnFoot }, leg) => (
            <Path
              key={leg}
              testID="route-leg"
              d={linePath(points)}
              stroke={color ?? palette.muted}
              strokeWidth={routeWidth}
              strokeDasharray={isOnFoot ? [point / 10, 1.5 * routeWidth] : undefined}
            />
          ))}
        </G>
      </G>
    </Svg>
  );
}
