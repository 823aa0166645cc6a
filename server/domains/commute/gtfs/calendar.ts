import holidayJp from '@holiday-jp/holiday_jp';
import { type Day, shiftDay } from '@kayoeru/contract/time';
import { groupBy, range } from 'es-toolkit';
import { z } from 'zod';
import type { Archive } from './archive';
import type { Feed } from './feed';
import { ServiceDay, Text } from './fields';

/** A service, seen from a morning so many days after its own day began: 29:30:00 is half past five on the next. */
export interface ServiceMorning {
  serviceId: string;
  daysLater: number;
}

const Flag = z.enum(['0', '1'], 'is not 0 or 1');
const WEEK = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;
const Period = z.object({
  service_id: Text,
  start_date: ServiceDay,
  end_date: ServiceDay,
  ...(Object.fromEntries(WEEK.map((weekday) => [weekday, Flag])) as Record<(typeof WEEK)[number], typeof Flag>),
});
const ADDED = '1';
const Exception = z.object({
  service_id: Text,
  date: ServiceDay,
  exception_type: z.enum([ADDED, '2'], 'is not 1 or 2'),
});

// Some feeds run "until 2099". Two years on either side of their last change tell all there is to know.
const HORIZON_DAYS = 730;

/** Which of the services run on which working days. */
export function readCalendar(
  archive: Archive,
  services: ReadonlyMap<string, ServiceMorning>,
): Pick<Feed, 'weekdays' | 'lastDay'> {
  const periods = archive('calendar', Period);
  const exceptions = archive('calendar_dates', Exception);
  const addedDays = exceptions.filter(({ exception_type }) => exception_type === ADDED).map(({ date }) => date);
  const lastChange = [...periods.map(({ start_date }) => start_date), ...addedDays].sort().at(-1);
  const lastDay = [...periods.map(({ end_date }) => end_date), ...addedDays].sort().at(-1);
  if (!lastChange || !lastDay)
    throw new Error('The feed gives no day of service in calendar.txt or calendar_dates.txt.');

  const periodOf = new Map(periods.map((period) => [period.service_id, period]));
  const exceptionOn = new Map(exceptions.map((row) => [`${row.date} ${row.service_id}`, row.exception_type]));
  const days = range(-HORIZON_DAYS, HORIZON_DAYS).map((offset) => {
    const day = shiftDay(lastChange, offset);
    return { day, weekday: WEEK[new Date(day).getUTCDay()]! };
  });

  function runs({ serviceId, daysLater }: ServiceMorning, dayIndex: number): boolean {
    const { day, weekday } = days[Math.max(dayIndex - daysLater, 0)]!;
    const exception = exceptionOn.get(`${day} ${serviceId}`);
    if (exception) return exception === ADDED;
    const period = periodOf.get(serviceId);
    return period?.[weekday] === '1' && period.start_date <= day && day <= period.end_date;
  }

  const mornings = days.flatMap(({ day, weekday }, index) => {
    if (weekday === 'saturday' || weekday === 'sunday' || isHoliday(day)) return [];
    const running = [...services].filter(([, service]) => runs(service, index)).map(([key]) => key);
    return running.length > 0 ? { day, running } : [];
  });
  if (mornings.length === 0) throw new Error('Nothing in the feed runs on a weekday morning.');

  const alike = Object.values(groupBy(mornings, ({ running }) => JSON.stringify(running)));
  return {
    lastDay,
    weekdays: alike.map((group) => ({ services: group[0]!.running, days: group.map(({ day }) => day) })),
  };
}

/** Railways run their Sunday timetable over the New Year too. */
function isHoliday(day: Day): boolean {
  const date = day.slice('YYYY-'.length);
  return day in holidayJp.holidays || date >= '12-29' || date <= '01-03';
}
