import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';
import type { Point } from '../geometry/plane';

/** How far the wheel turns to double the scale. A pinch on a trackpad comes as small turns with the control key. */
const DOUBLING = { wheel: 300, pinch: 70 };

export function useWheelZoom(view: RefObject<View | null>, zoom: (factor: number, focus: Point) => void): void {
  useEffect(() => {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top, width, height } = element.getBoundingClientRect();
      const focus = { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
      zoom(2 ** (-event.deltaY / (event.ctrlKey ? DOUBLING.pinch : DOUBLING.wheel)), focus);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [view, zoom]);
}
