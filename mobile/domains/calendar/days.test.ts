import holidayTable from '@holiday-jp/holiday_jp';
import { shiftDay } from '@kayoeru/contract/time';
import { expect, test } from 'vitest';
import { firstOfMonth, toneOfDay } from './days';
import { holidayOn } from './holidays';

test('the holidays worked out by rule are those of a published table, for 25 years', () => {
  const days = Array.from({ length: 25 * 365 }, (_, index) => shiftDay('2025-01-01', index));
  expect(days.filter(holidayOn)).toEqual(days.filter((day) => day in holidayTable.holidays));

  const nameless = days.map(holidayOn).filter((name) => name?.en === 'Public holiday');
  expect(new Set(nameless.map((name) => name?.ja))).toEqual(new Set(['振替休日', '国民の休日']));
});

test('Saturdays are blue, and Sundays and holidays red', () => {
  expect(['2037-05-01', '2037-05-02', '2037-05-05', '2037-05-10'].map(toneOfDay)).toEqual([
    'text',
    'blue',
    'rose',
    'rose',
  ]);
});

test('turning from a long month skips none', () => {
  expect(firstOfMonth('2037-01-31', 1)).toBe('2037-02-01');
  expect(firstOfMonth('2037-01-01', -1)).toBe('2036-12-01');
});
