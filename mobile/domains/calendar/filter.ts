import type { EventType, SchoolEvent } from '@kayoeru/contract/event';

/** An empty list admits all. */
export interface CalendarFilter {
  schoolIds: string[];
  types: EventType[];
}

export const NO_FILTER: CalendarFilter = { schoolIds: [], types: [] };

export function isFiltering({ schoolIds, types }: CalendarFilter): boolean {
  return schoolIds.length + types.length > 0;
}

export function passes({ schoolId, type }: SchoolEvent, { schoolIds, types }: CalendarFilter): boolean {
  return (schoolIds.length === 0 || schoolIds.includes(schoolId)) && (types.length === 0 || types.includes(type));
}
