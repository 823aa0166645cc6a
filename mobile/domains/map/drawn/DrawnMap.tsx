import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useLanguage } from '@/core/text/texts';
import { layOutMarks } from '../marks/layout';
import { pinAt } from '../marks/mark';
import { PartlyLoaded } from '../MapNotice';
import type { SurfaceProps } from '../surface-props';
import { useGround } from '../hooks';
import { useMapText } from '../texts';
import { Drawing } from './Drawing';
import { useMapGestures } from './gestures';
import { OVERSCAN, useLiveCamera } from './live-camera';
import { MarkLayer } from './MarkLayer';

/** The map as the app draws it itself, from the backend's land, tracks and stations. */
export function DrawnMap({
  ref,
  scene,
  frame: { width, height, top },
  firstCamera,
  onChoose,
}: SurfaceProps): ReactNode {
  const t = useMapText();
  const language = useLanguage();
  const ground = useGround();
  const element = useRef<View>(null);
  const { drawn, outer, inner, controls } = useLiveCamera(firstCamera);
  useImperativeHandle(ref, () => ({ move: (to) => controls.glideTo(to(controls.read())) }));

  const view = { width, height };
  // No larger, since Android cannot hold a canvas of the whole map.
  const canvas = { width: width + 2 * OVERSCAN, height: height + 2 * OVERSCAN };
  const stations = ground.data?.stations.map(({ x, y, name, romaji }) => ({
    x,
    y,
    text: language === 'en' ? (romaji ?? name) : name,
  }));
  const marks = layOutMarks(scene, drawn, canvas, stations);
  const { gesture, hasJustDragged } = useMapGestures(element, view, controls, (point) =>
    onChoose(pinAt(marks, point, drawn.scale)?.school.id),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.map}>
          <View ref={element} role="group" aria-label={t('map')} style={styles.map}>
            <Animated.View style={[StyleSheet.absoluteFill, outer]}>
              <View style={[styles.layer, inner]}>
                <View style={styles.canvas}>
                  <Drawing
                    ground={ground.data}
                    area={scene.area}
                    band={scene.band}
                    route={scene.route}
                    camera={drawn}
                    canvas={canvas}
                  />
                </View>
                <MarkLayer
                  marks={marks}
                  camera={drawn}
                  view={view}
                  onPress={(schoolId) => {
                    if (!hasJustDragged()) onChoose(schoolId);
                  }}
                />
              </View>
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
      <PartlyLoaded part={ground} top={top} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  // A browser then moves the painted layer, and does not paint it afresh for each frame.
  layer: { flex: 1, willChange: 'transform' },
  canvas: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN, pointerEvents: 'none' },
});
