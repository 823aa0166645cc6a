import type { Place } from '@kayoeru/contract/geography';

/** On the Mercator plane, in metres east and south of central Tokyo. Over the six prefectures it is true to 2%. */
export interface Point {
  x: number;
  y: number;
}

const ORIGIN: Place = { lat: 35.7, lng: 139.7 };
const RADIANS = Math.PI / 180;
const METRES_A_RADIAN = 6_371_000 * Math.cos(ORIGIN.lat * RADIANS);
const ORIGIN_NORTHING = Math.asinh(Math.tan(ORIGIN.lat * RADIANS));

export function toPoint({ lat, lng }: Place): Point {
  return {
    x: (lng - ORIGIN.lng) * RADIANS * METRES_A_RADIAN,
    y: (ORIGIN_NORTHING - Math.asinh(Math.tan(lat * RADIANS))) * METRES_A_RADIAN,
  };
}

export function toPlace({ x, y }: Point): Place {
  return {
    lat: Math.atan(Math.sinh(ORIGIN_NORTHING - y / METRES_A_RADIAN)) / RADIANS,
    lng: ORIGIN.lng + x / METRES_A_RADIAN / RADIANS,
  };
}
