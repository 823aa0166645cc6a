import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { mapSize } from '@/tokens/map';
import { size } from '@/tokens/size';
import { briefName } from '../../school/identity';
import type { Camera, Size } from '../geometry/camera';
import type { Point } from '../geometry/plane';
import type { Pin, Scene } from '../scene';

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

export interface StationName extends Point {
  text: string;
}

/** From the bottom up. */
export const LAYERS = { dot: 1, name: 2, label: 3, home: 4, chosen: 5 };

/** Clear space around a label, in points. From afar there is more, so that the shaded areas show. */
const GAP = { afar: 13, near: 3, name: 1, stations: 26 };
/** From this scale on, a label may step aside, as two schools on one campus need. */
const NEAR_SCALE = 1 / 20;
/** The stations that people find their way by. They are named before any pin is labelled. */
const LANDMARKS = 10;
/** At a scale of one point to a metre, this many stations would be named. */
const STATION_DENSITY = 1_200_000;

/** Gives as many pins as fit a label and then a name, none overlapping another. The rest are dots. */
export function layOutMarks(scene: Scene, camera: Camera, view: Size, stations: readonly StationName[] = []): Marks {
  const { scale } = camera;
  const isNear = scale >= NEAR_SCALE;
  const at = ({ x, y }: Point, extent: Size): Box => ({ x: x * scale, y: y * scale, ...extent });
  const shown = at(camera, view);
  const isShown = (box: Box): boolean => overlaps(box, shown, 0);
  const home = at(scene.home, square(mapSize.home));
  const taken = [home];

  function claim<Mark extends Box>(choices: readonly Mark[], gap: number, alsoClearOf: readonly Box[] = []): Mark[] {
    const isFree = (box: Box): boolean => isClear(box, taken, gap) && isClear(box, alsoClearOf, 0);
    const mark = choices.find(isFree);
    if (mark) taken.push(mark);
    return mark ? [mark] : [];
  }

  const stationNames: NameMark[] = [];
  function nameStation(station: StationName, clearOf: readonly Box[]): boolean {
    const key = `${station.text} ${station.x}`;
    const name: NameMark = {
      ...at(station, nameSize(station.text)),
      key,
      text: station.text,
      of: 'station',
      place: station,
    };
    if (!isClear(name, stationNames, GAP.stations)) return false;
    const claimed = claim(stacked(name), GAP.name, clearOf);
    stationNames.push(...claimed);
    return claimed.length > 0;
  }

  const dots = scene.pins.map((pin): PinMark => ({ ...at(pin, square(mapSize.dot)), pin, look: 'dot' }));
  const route = scene.route.flatMap(({ points }) =>
    beadsAlong(points.map((point) => at(point, square(mapSize.route)))),
  );
  const obstacles = [...dots, ...route];
  const chosen = dots.filter(({ pin }) => pin.school.id === scene.chosenId).map(chosenMark);
  taken.push(...chosen);

  for (const station of stations.slice(0, LANDMARKS)) if (!nameStation(station, obstacles)) nameStation(station, route);

  const others = dots
    .filter(({ pin }) => pin.school.id !== scene.chosenId)
    .map((dot) => {
      const label: PinMark = { ...dot, ...labelSize(dot.pin, mapSize.pin), look: 'label' };
      return claim(isNear ? stacked(label) : [label], isNear ? GAP.near : GAP.afar, route)[0] ?? dot;
    });
  const pins = [...others, ...chosen].filter(isShown);

  const schoolNames = pins.flatMap((mark) => (mark.look === 'label' ? claim([nameUnder(mark)], 0, obstacles) : []));
  for (const station of stations.slice(LANDMARKS, STATION_DENSITY * scale ** 2)) {
    if (isShown(at(station, square(0)))) nameStation(station, obstacles);
  }
  return { home, pins, names: [...stationNames.filter(isShown), ...schoolNames] };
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

export function overlaps(a: Box, b: Box, gap: number): boolean {
  return Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap && Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap;
}

function isClear(box: Box, others: readonly Box[], gap: number): boolean {
  return !others.some((other) => overlaps(box, other, gap));
}

/** In its own place, then just above it, then just below. */
function stacked<Mark extends Box>(mark: Mark): Mark[] {
  return [0, -1, 1].map((step) => ({ ...mark, y: mark.y + step * (mark.height + GAP.near + 1) }));
}

/** Small boxes along a line, too close together for a label to lie between them. */
function beadsAlong(corners: readonly Box[]): Box[] {
  return corners.flatMap((from, index) => {
    const to = corners[index + 1] ?? from;
    const count = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / mapSize.name);
    return Array.from({ length: count }, (_, bead) => ({
      ...from,
      x: from.x + ((to.x - from.x) * bead) / count,
      y: from.y + ((to.y - from.y) * bead) / count,
    }));
  });
}

/** It stands on its school, where the others sit on theirs. */
function chosenMark(dot: PinMark): PinMark {
  const height = mapSize.chosenPin + mapSize.pointer;
  return { ...dot, ...labelSize(dot.pin, mapSize.chosenPin), height, y: dot.y - height / 2, look: 'chosen' };
}

function nameUnder({ x, y, height, pin }: PinMark): NameMark {
  const text = briefName(pin.school);
  const extent = nameSize(text);
  return {
    x,
    y: y + (height + extent.height) / 2 + 0.5,
    ...extent,
    key: pin.school.id,
    text,
    of: 'school',
    place: pin,
  };
}

function square(side: number): Size {
  return { width: side, height: side };
}

function labelSize({ school: { score, commute } }: Pin, height: number): Size {
  const digits = String(score ?? commute.minutes).length + (score === null ? 1.4 : 0);
  return { width: Math.round(height * (0.76 + 0.3 * digits)), height };
}

function nameSize(text: string): Size {
  const ems = sumBy(text.split(''), (character) => (character > '\u2e7f' ? 1 : 0.62));
  return { width: ems * mapSize.name + 2 * mapSize.halo, height: mapSize.name + mapSize.halo + 1 };
}
