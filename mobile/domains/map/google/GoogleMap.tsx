import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, Polygon, Polyline } from 'react-native-maps';
import { usePalette, useScheme } from '@/core/theme/theme';
import { timing } from '@/tokens';
import { mapSize } from '@/tokens/map';
import { useMapColors } from '../colors';
import type { Ring } from '../geometry/outline';
import { toPoint } from '../geometry/plane';
import { polygonsOf } from '../geometry/polygons';
import { layOutMarks } from '../marks/layout';
import { pinAt } from '../marks/mark';
import type { SurfaceProps } from '../surface-props';
import { useMapText } from '../texts';
import { Markers } from './Markers';
import { toCamera, toLatLng, toRegion } from './region';

/** Shops and road signs would compete with the pins. */
const QUIET_STYLE = ['poi', 'road'].map((featureType) => ({
  featureType,
  elementType: 'labels',
  stylers: [{ visibility: 'off' }],
}));

export function GoogleMap({ ref, scene, frame, firstCamera, onChoose }: SurfaceProps): ReactNode {
  const t = useMapText();
  const scheme = useScheme();
  const palette = usePalette();
  const colors = useMapColors();
  const map = useRef<MapView>(null);
  const [camera, setCamera] = useState(firstCamera);
  useImperativeHandle(ref, () => ({
    move: (to) => map.current?.animateToRegion(toRegion(to(camera), frame), timing.steady),
  }));
  const marks = layOutMarks(scene, camera, { width: 2 * frame.width, height: 2 * frame.height });

  return (
    <MapView
      // Google's map takes its colour scheme only when it is made.
      key={scheme}
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={t('map')}
      // It ends above the sheet, since Google's logo must stay in sight.
      style={[styles.map, { marginBottom: frame.bottom }]}
      initialRegion={toRegion(camera, frame)}
      userInterfaceStyle={scheme}
      customMapStyle={QUIET_STYLE}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => setCamera(toCamera(region, frame))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        const point = toPoint({ lat: coordinate.latitude, lng: coordinate.longitude });
        if (action !== 'marker-press') onChoose(pinAt(marks, point, camera.scale)?.school.id);
      }}
    >
      <Shading rings={scene.band} fill={colors.band} />
      <Shading rings={scene.area} fill={colors.area} edge={colors.areaEdge} />
      {scene.route.map(({ points, color, isOnFoot }, leg) => (
        <Polyline
          key={leg}
          coordinates={points.map(toLatLng)}
          strokeColor={color ?? palette.muted}
          strokeWidth={mapSize.route}
          lineDashPattern={isOnFoot ? [mapSize.route, mapSize.route] : undefined}
          zIndex={1}
        />
      ))}
      <Markers marks={marks} home={scene.home} scale={camera.scale} onPress={onChoose} />
    </MapView>
  );
}

function Shading({ rings, fill, edge = 'transparent' }: { rings: Ring[]; fill: string; edge?: string }): ReactNode {
  return polygonsOf(rings).map(({ outer, holes }, index) => (
    <Polygon
      key={index}
      coordinates={outer.map(toLatLng)}
      holes={holes.map((hole) => hole.map(toLatLng))}
      fillColor={fill}
      strokeColor={edge}
    />
  ));
}

const styles = StyleSheet.create({ map: { flex: 1 } });
