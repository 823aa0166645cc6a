import type { RefObject } from 'react';
import type { View } from 'react-native';
import { type ComposedGesture, Gesture, PointerType } from 'react-native-gesture-handler';
import { ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timing } from '@/tokens';
import { type Size, pointUnder, zoomed } from '../geometry/camera';
import type { Point } from '../geometry/plane';
import type { CameraControls } from './live-camera';
import { useWheelZoom } from './wheel';

interface MapGestures {
  gesture: ComposedGesture;
  /** A pin moves along with the mouse that drags the map, so a browser takes the release for a click on it. */
  hasJustDragged: () => boolean;
}

/** How far a finger may slip and still have tapped, in points. */
const TAP_SLOP = 10;

/** Drag, fling, pinch, double tap and wheel. */
export function useMapGestures(
  element: RefObject<View | null>,
  { width, height }: Size,
  { read, jumpTo, glideTo, fling }: CameraControls,
  onTap: (point: Point) => void,
): MapGestures {
  const dragging = useSharedValue(0);
  const fromMiddle = (x: number, y: number): Point => {
    'worklet';
    return { x: x - width / 2, y: y - height / 2 };
  };
  useWheelZoom(element, (factor, focus) => jumpTo(zoomed(read(), factor, focus)));

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => dragging.set(1))
    .onChange(({ changeX, changeY }) => {
      const camera = read();
      jumpTo({ ...pointUnder(camera, { x: -changeX, y: -changeY }), scale: camera.scale });
    })
    .onEnd(({ velocityX, velocityY }) => {
      dragging.set(withTiming(0, { duration: timing.quick, reduceMotion: ReduceMotion.Never }));
      fling({ x: velocityX, y: velocityY });
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    jumpTo(zoomed(read(), scaleChange, fromMiddle(focalX, focalY)));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP * 2)
    .maxDelay(timing.steady)
    .onStart(({ x, y }) => glideTo(zoomed(read(), 2, fromMiddle(x, y))));
  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y, pointerType }) => {
      // The Enter key on a pin counts as a tap too, but it is the pin's own.
      if (pointerType !== PointerType.KEY) scheduleOnRN(onTap, pointUnder(read(), fromMiddle(x, y)));
    });

  return {
    gesture: Gesture.Simultaneous(drag, pinch, doubleTap, tap),
    hasJustDragged: () => dragging.get() > 0,
  };
}
