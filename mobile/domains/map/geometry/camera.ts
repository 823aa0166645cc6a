import type { Point } from './plane';

/** The point in the middle of the view, and the points of screen to a metre. */
export interface Camera extends Point {
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The map's view, with the heights that cards cover at its top and bottom. */
export interface Frame extends Size {
  top: number;
  bottom: number;
}

/** From this scale on the map shows detail: lines in their colours, stations, and the names of schools. */
export const DETAIL_SCALE = 1 / 60;

/** From all six prefectures on a phone, to a few streets. */
const FARTHEST_SCALE = 1 / 800;
const CLOSEST_SCALE = 1 / 6;
const CLOSEST_FITTED_SCALE = 1 / 25;
/** Keeps a whole pin inside the frame. */
const MARGIN = 32;

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** What lies under a place on the screen, which is measured from the middle of the view. */
export function pointUnder({ x, y, scale }: Camera, offset: Point): Point {
  'worklet';
  return { x: x + offset.x / scale, y: y + offset.y / scale };
}

/** Zooms so that what lies under `focus` stays there. */
export function zoomed(camera: Camera, factor: number, focus: Point = { x: 0, y: 0 }): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, FARTHEST_SCALE, CLOSEST_SCALE);
  const { x, y } = pointUnder(camera, focus);
  return { x: x - focus.x / scale, y: y - focus.y / scale, scale };
}

/** The closest view of all the points. */
export function fitted(points: readonly Point[], frame: Frame): Camera {
  const { scale, x, y } = viewsOf(points, frame, CLOSEST_FITTED_SCALE);
  return { x: (x.least + x.most) / 2, y: (y.least + y.most) / 2, scale };
}

/** The least change to a view that shows all the points. */
export function revealing(points: readonly Point[], frame: Frame, camera: Camera): Camera {
  const { scale, x, y } = viewsOf(points, frame, camera.scale);
  return { x: clamp(camera.x, x.least, x.most), y: clamp(camera.y, y.least, y.most), scale };
}

/** The same view, give or take what Google's map rounds off. */
export function isSameView(one: Camera, other: Camera): boolean {
  const drift = Math.hypot(one.x - other.x, one.y - other.y) * one.scale;
  return drift < MARGIN / 2 && Math.abs(one.scale / other.scale - 1) < 0.05;
}

/** Whether a point lies in the uncovered part of the frame. */
export function isInSight(point: Point, { width, height, top, bottom }: Frame, { x, y, scale }: Camera): boolean {
  const fromTop = height / 2 + (point.y - y) * scale;
  return Math.abs(point.x - x) * scale < width / 2 && fromTop > top && fromTop < height - bottom;
}

interface Span {
  least: number;
  most: number;
}

/** The largest scale at which the points fit the uncovered part of the frame, and where the camera may then be. */
function viewsOf(points: readonly Point[], frame: Frame, closest: number): { scale: number; x: Span; y: Span } {
  const [x, y] = [spanOf(points.map((point) => point.x)), spanOf(points.map((point) => point.y))];
  const side = frame.width / 2 - MARGIN;
  const above = frame.height / 2 - frame.top - MARGIN;
  const below = frame.height / 2 - frame.bottom - MARGIN;
  const fitting = Math.min((2 * side) / (x.most - x.least || 1), (above + below) / (y.most - y.least || 1));
  const scale = clamp(fitting, FARTHEST_SCALE, closest);
  return {
    scale,
    x: { least: x.most - side / scale, most: x.least + side / scale },
    y: { least: y.most - below / scale, most: y.least + above / scale },
  };
}

function spanOf(values: readonly number[]): Span {
  return { least: Math.min(...values), most: Math.max(...values) };
}
