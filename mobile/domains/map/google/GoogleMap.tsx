import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useScheme } from '@/core/theme/theme';
import { timing } from '@/tokens';
import { toPoint } from '../geometry/plane';
import { layOutMarks } from '../marks/layout';
import { pinAt } from '../marks/mark';
import type { SurfaceProps } from '../surface-props';
import { useMapText } from '../texts';
import { useMarkers } from './Markers';
import { toCamera, toRegion } from './region';
import { useShapes } from './Shapes';

/** Shops and road signs would compete with the pins. */
const QUIET_STYLE = ['poi', 'road'].map((featureType) => ({
  featureType,
  elementType: 'labels',
  stylers: [{ visibility: 'off' }],
}));

export function GoogleMap({ ref, scene, frame, firstCamera, onChoose }: SurfaceProps): ReactNode {
  const t = useMapText();
  const scheme = useScheme();
  const isInFront = useIsFocused();
  const map = useRef<MapView>(null);
  const [camera, setCamera] = useState(firstCamera);
  useImperativeHandle(ref, () => ({
    move: (to) => map.current?.animateToRegion(toRegion(to(camera), frame), timing.steady),
  }));
  const marks = layOutMarks(scene, camera, { width: 2 * frame.width, height: 2 * frame.height });
  const features = [...useShapes(scene, camera.scale), ...useMarkers(marks, scene.home, camera.scale, onChoose)];

  // Behind another page Android's map is taken apart, and comes back with the markers that were removed meanwhile.
  if (Platform.OS === 'android' && !isInFront) return null;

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
      {/* On Android the library loses track of its children when one is put among the others, so all are put anew. */}
      <Fragment key={Platform.OS === 'android' ? features.map(({ key }) => key).join() : undefined}>
        {features}
      </Fragment>
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
