import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { mapSize } from '@/tokens/map';
import { size } from '@/tokens/size';
import type { Size } from '../geometry/camera';
import type { Point } from '../geometry/plane';
import type { Pin } from '../scene';

/** Its middle and size in points, on the whole plane at the camera's scale. So a pan moves no label. */
export type Box = Point & Size;

export interface PinMark extends Box {
  pin: Pin;
  look: 'dot' | 'label' | 'chosen';
}

export interface NameMark extends Box {
  key: string;
  text: string;
  of: 'station' | 'school';
  /** What it names. */
  place: Point;
}

export interface Marks {
  home: Box;
  pins: PinMark[];
  names: NameMark[];
}

/** From the bottom up. */
export const LAYERS = { bandDot: 1, dot: 2, name: 3, label: 4, home: 5, chosen: 6 };

export function layerOf(look: PinMark['look'], isInBand: boolean): number {
  return LAYERS[look === 'dot' && isInBand ? 'bandDot' : look];
}

export function overlaps(a: Box, b: Box, gap = 0): boolean {
  return Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap && Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap;
}

export function square(side: number): Size {
  return { width: side, height: side };
}

export function labelSize({ school: { score, commute } }: Pin, height: number): Size {
  const digits = String(score ?? commute.minutes).length + (score === null ? 1.6 : 0);
  return { width: Math.round(height * (0.74 + 0.33 * digits)), height };
}

export function nameSize(text: string): Size {
  const ems = sumBy(text.split(''), (character) => (character > '\u2e7f' ? 1 : 0.62));
  return { width: ems * mapSize.name + 2 * mapSize.halo, height: mapSize.name + mapSize.halo + 1 };
}

/** The pin that a tap means: the one under it, or else the nearest within a thumb's reach. */
export function pinAt({ pins }: Marks, point: Point, scale: number): Pin | undefined {
  const distanceTo = ({ x, y, width, height }: Box): number =>
    Math.hypot(
      Math.max(Math.abs(point.x * scale - x) - width / 2, 0),
      Math.max(Math.abs(point.y * scale - y) - height / 2, 0),
    );
  const near = pins.filter((mark) => distanceTo(mark) <= (size.target - mark.height) / 2);
  return (near.find((mark) => mark.look !== 'dot' && distanceTo(mark) === 0) ?? minBy(near, distanceTo))?.pin;
}
