import { debounce } from 'es-toolkit/function';
import { useDeferredValue, useState } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timing } from '@/tokens';
import type { Camera } from '../geometry/camera';
import type { Point } from '../geometry/plane';

export interface LiveCamera {
  /** The view that the map is drawn for. It catches up when the live one rests, or has strayed far. */
  drawn: Camera;
  /** Two transforms, for two nested views, that together carry the drawing to the live view. */
  outer: AnimatedStyle<ViewStyle>;
  inner: ViewStyle;
  controls: CameraControls;
}

/** All of these can be called on the UI thread. */
export interface CameraControls {
  read: () => Camera;
  jumpTo: (camera: Camera) => void;
  glideTo: (camera: Camera) => void;
  /** In points a second. */
  fling: (velocity: Point) => void;
}

/** How far the drawing reaches beyond each edge of the view, in points. A browser paints only the part near it. */
export const OVERSCAN = Platform.OS === 'web' ? 360 : 120;
const MOST_STRETCH = 1.3;
const REST_MS = 80;
/** The six prefectures, in metres. */
const BOUNDS: Record<'x' | 'y', [number, number]> = { x: [-80_000, 110_000], y: [-170_000, 100_000] };
/**
 * The scale of the space between the two transforms. Since only the inner one knows the drawn view,
 * it changes in the same commit as the drawing, and a redraw never flickers.
 */
const BETWEEN = 1 / 100;

/** Gestures move a finished drawing on the UI thread, and React draws it afresh only now and then. */
export function useLiveCamera(first: Camera): LiveCamera {
  const [toDraw, setToDraw] = useState(first);
  // A redraw gives way to each frame of the gesture.
  const drawn = useDeferredValue(toDraw);
  const [drawAtRest] = useState(() => debounce(setToDraw, REST_MS));
  const x = useSharedValue(first.x);
  const y = useSharedValue(first.y);
  const scale = useSharedValue(first.scale);

  const read = (): Camera => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };
  const jumpTo = (camera: Camera): void => {
    'worklet';
    x.set(clamp(camera.x, ...BOUNDS.x));
    y.set(clamp(camera.y, ...BOUNDS.y));
    scale.set(camera.scale);
  };
  const glideTo = (camera: Camera): void => {
    'worklet';
    const motion = { duration: timing.steady, easing: Easing.out(Easing.cubic) };
    x.set(withTiming(camera.x, motion));
    y.set(withTiming(camera.y, motion));
    scale.set(withTiming(camera.scale, motion));
  };
  const fling = (velocity: Point): void => {
    'worklet';
    x.set(withDecay({ velocity: -velocity.x / scale.get(), clamp: BOUNDS.x, deceleration: 0.993 }));
    y.set(withDecay({ velocity: -velocity.y / scale.get(), clamp: BOUNDS.y, deceleration: 0.993 }));
  };

  const follow = (live: Camera): void => {
    setToDraw((last) => (hasStrayed(last, live) ? live : last));
    drawAtRest(live);
  };
  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
    (live, previous) => {
      if (previous) scheduleOnRN(follow, live);
    },
  );

  const outer = useAnimatedStyle(() => ({
    transform: [
      { translateX: -x.get() * scale.get() },
      { translateY: -y.get() * scale.get() },
      { scale: scale.get() / BETWEEN },
    ],
  }));
  const inner = {
    transform: [{ translateX: drawn.x * BETWEEN }, { translateY: drawn.y * BETWEEN }, { scale: BETWEEN / drawn.scale }],
  };
  return { drawn, outer, inner, controls: { read, jumpTo, glideTo, fling } };
}

function hasStrayed(drawn: Camera, live: Camera): boolean {
  const drift = Math.max(Math.abs(live.x - drawn.x), Math.abs(live.y - drawn.y)) * live.scale;
  return drift > 0.7 * OVERSCAN || Math.max(live.scale / drawn.scale, drawn.scale / live.scale) > MOST_STRETCH;
}
