import { expect, test } from 'vitest';
import { describeChanges } from './change-words';

const at = (moment: string) => `2037-05-${moment.replace(' ', 'T')}:00+09:00`;

test.each([
  ['30 10:00', '30 11:30', ['Date: Sat 23 May → Sat 30 May']],
  ['23 10:30', '23 12:00', ['Start: 10:00 → 10:30', 'End: 11:30 → 12:00']],
  ['30 09:00', '30 11:30', ['Start: Sat 23 May, 10:00 → Sat 30 May, 09:00']],
  ['30 10:00', '30 12:00', ['Date: Sat 23 May → Sat 30 May', 'End: Sat 23 May, 11:30 → Sat 30 May, 12:00']],
  ['30 10:00', '31 11:30', ['Date: Sat 23 May → Sat 30 May', 'End: Sat 23 May → Sun 31 May']],
])('an event of 23 May, 10:00 to 11:30, that moves to %s – %s says only what differs', (start, end, words) => {
  const changes = [
    { field: 'startsAt', oldValue: at('23 10:00'), newValue: at(start) },
    { field: 'endsAt', oldValue: at('23 11:30'), newValue: at(end) },
  ] as const;
  expect(describeChanges(changes, 'en')).toEqual(words);
});
