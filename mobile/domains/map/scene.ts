import {
  BAND_MINUTES,
  type CommuteLeg,
  type CommuteSummary,
  DETOUR,
  WALKING_METRES_A_MINUTE,
} from '@kayoeru/contract/commute';
import type { StationReach } from '@kayoeru/contract/map';
import type { SchoolSummary } from '@kayoeru/contract/school';
import { sortBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { type Ring, outlineOf } from './geometry/outline';
import { type Point, toPoint } from './geometry/plane';

export type ReachedSchool = SchoolSummary & { commute: CommuteSummary };

export interface Pin extends Point {
  school: ReachedSchool;
  /** It is beyond the limit, by ten minutes at most. */
  isInBand: boolean;
  isFavorite: boolean;
}

export interface Stroke extends Pick<CommuteLeg, 'color'> {
  points: Point[];
  isOnFoot: boolean;
}

/** What is laid over the land, whichever map draws it. */
export interface Scene {
  home: Point;
  pins: Pin[];
  area: Ring[];
  band: Ring[];
  chosenId: string | undefined;
  route: Stroke[];
}

const METRES_A_MINUTE = WALKING_METRES_A_MINUTE / DETOUR;
/** A school reached with no minute to spare still gets ground under its pin. */
const SCHOOL_GROUND_METRES = 300;
const FEW_SCHOOLS = 10;

/** The schools within the limit or its band, in the order of their claim to a label. */
export function pinsOf(schools: readonly SchoolSummary[], limit: number, favoriteIds: readonly string[]): Pin[] {
  const pins = schools
    .filter((school): school is ReachedSchool => (school.commute?.minutes ?? Infinity) <= limit + BAND_MINUTES)
    .map((school) => ({
      ...toPoint(school),
      school,
      isInBand: school.commute.minutes > limit,
      isFavorite: favoriteIds.includes(school.id),
    }));
  return sortBy(pins, [
    ({ isFavorite }) => Number(!isFavorite),
    ({ isInBand }) => Number(isInBand),
    ({ school }) => -(school.score ?? 0),
    ({ school }) => school.commute.minutes,
  ]);
}

/** The map opens on the schools within the limit, and on the band too where those are few. */
export function pinsToFrame(pins: readonly Pin[]): readonly Pin[] {
  const within = pins.filter(({ isInBand }) => !isInBand);
  return within.length < FEW_SCHOOLS ? pins : within;
}

/**
 * Outlines wherever one can be within a limit: at a station or a school, and on foot for the minutes that are
 * left. Outlines are kept, since one limit's band is another's area.
 */
export function areasOf(
  stations: readonly StationReach[],
  schools: readonly SchoolSummary[],
): (limit: number) => Ring[] {
  const places = [
    ...stations.map((station) => ({ point: toPoint(station), minutes: station.minutes, leastRadius: 0 })),
    ...schools.map((school) => ({
      point: toPoint(school),
      minutes: school.commute?.minutes ?? Infinity,
      leastRadius: SCHOOL_GROUND_METRES,
    })),
  ];
  return memoize((limit: number) =>
    outlineOf(
      places
        .filter(({ minutes }) => minutes <= limit)
        .map(({ point: { x, y }, minutes, leastRadius }) => ({
          x,
          y,
          radius: Math.max((limit - minutes) * METRES_A_MINUTE, leastRadius),
        })),
    ),
  );
}

export function strokesOf(legs: readonly CommuteLeg[]): Stroke[] {
  return legs.map(({ path, color, mode }) => ({ points: path.map(toPoint), color, isOnFoot: mode === 'walk' }));
}
