import { partition } from 'es-toolkit/array';
import { mapSize } from '@/tokens/map';
import { briefName } from '../../school/identity';
import { type Camera, DETAIL_SCALE, type Size } from '../geometry/camera';
import type { Point } from '../geometry/plane';
import type { Scene } from '../scene';
import { type Box, type Marks, type NameMark, type PinMark, labelSize, nameSize, overlaps, square } from './mark';

interface StationName extends Point {
  text: string;
}

/** Clear space in points: around anything, and between two of a kind, so that the shaded areas show. */
const GAP = { any: 1, labels: 11, bandLabels: 24, nearLabels: 3, stations: 26, lesserStations: 70 };
/** From this scale on, labels crowd together and may step aside, as two schools on one campus need. */
const NEAR_SCALE = 1 / 25;
/** The stations that people find their way by. From afar they are named before any pin is labelled. */
const LANDMARKS = 8;
/** How many stations are worth naming at a scale of one point to 100 m. */
const STATIONS_AT_100_METRES = 120;
/** So many times more may be named far from any of those, as in the country. */
const LESSER_TO_NOTABLE = 12;

/** Gives as many pins as fit a label and then a name, none overlapping another. The rest are dots. */
export function layOutMarks(scene: Scene, camera: Camera, view: Size, stations: readonly StationName[] = []): Marks {
  const { scale } = camera;
  const isDetailed = scale >= DETAIL_SCALE;
  const landmarks = isDetailed ? 0 : LANDMARKS;
  const at = ({ x, y }: Point, { width, height }: Size): Box => ({ x: x * scale, y: y * scale, width, height });
  const shown = at(camera, view);
  const isShown = (box: Box): boolean => overlaps(box, shown);
  const nameOf = (station: StationName): NameMark => {
    const { text, x } = station;
    return { ...at(station, nameSize(text)), key: `${text} ${x}`, text, of: 'station', place: station };
  };

  const home = at(scene.home, square(mapSize.home));
  const dots = scene.pins.map((pin): PinMark => ({ ...at(pin, square(mapSize.dot)), pin, look: 'dot' }));
  const route = scene.route.flatMap(({ points }) =>
    beadsAlong(points.map((point) => at(point, square(mapSize.route)))),
  );
  const [chosenDots, otherDots] = partition(dots, ({ pin }) => pin.school.id === scene.chosenId);
  const chosen = chosenDots.map(chosenMark);
  const board: Board = { home, taken: [home, ...chosen], labels: [...chosen], stations: [], dots, route };

  const [favorites, rest] = partition(otherDots, ({ pin }) => pin.isFavorite);
  const labelled = favorites.map((dot) => labelPin(board, dot, scale));
  for (const station of stations.slice(0, landmarks)) nameStation(board, nameOf(station), { mayCoverDots: true });
  const pins = [...labelled, ...rest.map((dot) => labelPin(board, dot, scale)), ...chosen].filter(isShown);

  const toName = pins.filter(({ look, pin }) => look === 'label' && (isDetailed || pin.isFavorite));
  const schoolNames = toName.flatMap((label) => nameSchool(board, label) ?? []);
  const notable = STATIONS_AT_100_METRES * (scale * 100) ** 2;
  stations.slice(0, notable * LESSER_TO_NOTABLE).forEach((station, rank) => {
    const spot = at(station, square(0));
    if (rank < landmarks || !isShown(spot)) return;
    if (rank < notable || isClear(spot, board.stations, GAP.lesserStations)) {
      nameStation(board, nameOf(station), { mayCoverDots: false });
    }
  });
  return { home, pins, names: [...board.stations.filter(isShown), ...schoolNames] };
}

/** What has been placed so far. `taken` holds all that nothing may cover. */
type Board = Record<'taken' | 'labels' | 'dots' | 'route', Box[]> & { home: Box; stations: NameMark[] };

/** Takes the first of the places that is free. */
function claim<Mark extends Box>({ taken, route }: Board, places: readonly Mark[]): Mark | undefined {
  const mark = places.find((box) => isClear(box, taken, GAP.any) && isClear(box, route));
  if (mark) taken.push(mark);
  return mark;
}

function isClear(box: Box, others: readonly Box[], gap = 0): boolean {
  return !others.some((other) => overlaps(box, other, gap));
}

function labelPin(board: Board, dot: PinMark, scale: number): PinMark {
  const wanted: PinMark = { ...dot, ...labelSize(dot.pin, mapSize.pin), look: 'label' };
  const isNear = scale >= NEAR_SCALE;
  const gapAfar = dot.pin.isInBand ? GAP.bandLabels : GAP.labels;
  const gap = isNear || dot.pin.isFavorite ? GAP.nearLabels : gapAfar;
  const places = stacked(leaningFrom(board.home, wanted), isNear ? [0, -1.2, 1.2] : [0]).filter((box) =>
    isClear(box, board.labels, gap),
  );
  const label = claim(board, places);
  if (label) board.labels.push(label);
  return label ?? dot;
}

/** The nearest schools matter most, so a label that would touch home leans away, and still covers its school. */
function leaningFrom(home: Box, label: PinMark): PinMark {
  if (!overlaps(label, home, GAP.any)) return label;
  const x = label.x + (Math.sign(label.x - home.x) * (label.width - mapSize.dot)) / 2;
  const y = label.y + (Math.sign(label.y - home.y) * (label.height - mapSize.dot)) / 2;
  return { ...label, x, y };
}

function nameStation(board: Board, wanted: NameMark, { mayCoverDots }: { mayCoverDots: boolean }): void {
  if (!isClear(wanted, board.stations, GAP.stations)) return;
  const places = stacked(wanted, [-0.75, 0.75]).filter((box) => isClear(box, board.dots));
  const name = claim(board, mayCoverDots ? [...places, wanted] : places);
  if (name) board.stations.push(name);
}

function nameSchool(board: Board, { x, y, height, pin }: PinMark): NameMark | undefined {
  const text = briefName(pin.school);
  const name: NameMark = { x, y, ...nameSize(text), key: pin.school.id, text, of: 'school', place: pin };
  const clear = ((height + name.height) / 2 + GAP.any + 0.5) / name.height;
  return claim(
    board,
    stacked(name, [clear, -clear]).filter((box) => isClear(box, board.dots)),
  );
}

/** Copies of a mark, each moved down by so many of its own heights. */
function stacked<Mark extends Box>(mark: Mark, steps: readonly number[]): Mark[] {
  return steps.map((step) => ({ ...mark, y: mark.y + step * mark.height }));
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
