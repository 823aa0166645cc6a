import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { size, timing } from '@/tokens';
import { mapSize } from '@/tokens/map';
import { type Camera, type Frame, fitted, isInSight, isSameView, revealing, zoomed } from './geometry/camera';
import { type Scene, pinsToFrame } from './scene';
import type { SurfaceHandle } from './surface-props';

interface Framing {
  surface: RefObject<SurfaceHandle | null>;
  overview: Camera;
  zoom: (factor: number) => void;
  showAll: () => void;
}

/** Long enough for the slider to have come to rest, and for the last glide to have ended. */
const REST_MS = 2 * timing.steady;

/**
 * Where the map looks. It follows the search until the user moves it, and after that only when it would show no
 * school. A chosen school and its route are brought into sight.
 */
export function useFraming({ home, pins, chosenId, route }: Scene, frame: Frame): Framing {
  const surface = useRef<SurfaceHandle>(null);
  const overview = fitted([home, ...pinsToFrame(pins)], { ...frame, bottom: 0 });
  const framed = useRef(overview);
  const chosen = pins.find(({ school }) => school.id === chosenId);

  const follow = useEffectEvent(() => {
    if (chosen || pins.length === 0 || isSameView(overview, framed.current)) return;
    const last = framed.current;
    framed.current = overview;
    surface.current?.move((camera) =>
      isSameView(camera, last) || !pins.some((pin) => isInSight(pin, frame, camera)) ? overview : camera,
    );
  });
  useEffect(() => {
    const rest = setTimeout(() => follow(), REST_MS);
    return () => clearTimeout(rest);
  }, [overview.x, overview.y, overview.scale]);

  const revealChosen = useEffectEvent(() => {
    if (!chosen) return;
    const points = [chosen, ...route.flatMap((stroke) => stroke.points)];
    // Clear of the buttons, and with room for the pin to stand.
    const clear = { ...frame, width: frame.width - size.button, top: frame.top + mapSize.pin };
    surface.current?.move((camera) => revealing(points, clear, camera));
  });
  useEffect(() => revealChosen(), [chosenId, route.length, frame.bottom]);

  return {
    surface,
    overview,
    zoom: (factor) =>
      surface.current?.move((camera) => zoomed(camera, factor, { x: 0, y: (frame.top - frame.bottom) / 2 })),
    showAll: () => {
      framed.current = fitted([home, ...pins], frame);
      surface.current?.move(() => framed.current);
    },
  };
}
