import type { Localized } from '@kayoeru/contract/language';
import type { Day } from '@kayoeru/contract/time';
import { parseISO } from 'date-fns/parseISO';
import { isHoliday } from 'japanese-holidays';

const ENGLISH_NAMES: Record<string, string> = {
  元日: 'New Year’s Day',
  成人の日: 'Coming of Age Day',
  建国記念の日: 'National Foundation Day',
  天皇誕生日: 'The Emperor’s Birthday',
  春分の日: 'Vernal Equinox Day',
  昭和の日: 'Showa Day',
  憲法記念日: 'Constitution Memorial Day',
  みどりの日: 'Greenery Day',
  こどもの日: 'Children’s Day',
  海の日: 'Marine Day',
  山の日: 'Mountain Day',
  敬老の日: 'Respect for the Aged Day',
  秋分の日: 'Autumnal Equinox Day',
  スポーツの日: 'Sports Day',
  文化の日: 'Culture Day',
  勤労感謝の日: 'Labour Thanksgiving Day',
};

/** The name of the Japanese public holiday that falls on a day. */
export function holidayOn(day: Day): Localized | undefined {
  const ja = isHoliday(parseISO(day));
  return ja ? { ja, en: ENGLISH_NAMES[ja] ?? 'Public holiday' } : undefined;
}
