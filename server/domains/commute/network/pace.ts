import { DETOUR, WALKING_METRES_A_MINUTE } from '@kayoeru/contract/commute';

export const SAME_PLATFORM_MINUTES = 2;

const BUS_METRES_A_MINUTE = 300;
const BUS_WAIT_MINUTES = 10;
const STAIRS_MINUTES = 3;

// Each of these takes a distance as the crow flies.

export function walkMinutes(metres: number): number {
  return Math.ceil((DETOUR * metres) / WALKING_METRES_A_MINUTE);
}

export function busMinutes(metres: number): number {
  return BUS_WAIT_MINUTES + Math.ceil((DETOUR * metres) / BUS_METRES_A_MINUTE);
}

export function changeMinutes(metres: number): number {
  return STAIRS_MINUTES + walkMinutes(metres);
}
