import type { Day } from '@kayoeru/contract/time';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Tone } from '@/tokens';
import { holidayOn } from './holidays';

// A day is read as a local date and written back as one, so the phone's zone never enters.

/** Japanese calendars print Sundays and holidays in red, and Saturdays in blue. */
export function toneOfDay(day: Day): Tone {
  return holidayOn(day) ? 'rose' : toneOfWeekday(parseISO(day).getDay(), 'text');
}

export function toneOfWeekday(sinceSunday: number, ordinary: Tone): Tone {
  if (sinceSunday === 0) return 'rose';
  return sinceSunday === 6 ? 'blue' : ordinary;
}

/** The first day of the month that lies so many months from a day's own. */
export function firstOfMonth(day: Day, months = 0): Day {
  return lightFormat(addMonths(parseISO(day), months), 'yyyy-MM-01');
}
