import { CLEAN_FILES, openImportRig } from '@kayoeru/dev/testing/importing';
import { afterAll, beforeAll, expect, test } from 'vitest';

let rig;
beforeAll(async () => {
  rig = await openImportRig();
  await rig.load(CLEAN_FILES);
});
afterAll(() => rig.close());

test.each([
  ['events', 'starts_at', '2027-06-12', '20270-06-12'],
  ['events', 'booking_closes_at', '2027-06-10 17:00', 'infinity'],
  ['events', 'booking_url', 'https://gyosei.example/', 'javascript:alert(1)'],
  ['exam_sessions', 'date', '2027-02-01', '20270-02-01'],
  ['exam_sessions', 'label', '第2回', ' '],
  ['exam_sessions', 'subjects', '{two,four}', '{}'],
  ['exam_sessions', 'subjects', '{four}', '{four,NULL}'],
  ['interviews', 'published_at', '2027-04-01', '0027-04-01'],
  ['profiles', 'school_start_time', '08:20', '08:17'],
  ['schools', 'class_start', '08:17', '20:15'],
  ['schools', 'top_uni_pass_rate', '100', 'NaN'],
])('the console can set %s.%s to "%s", but not to "%s"', async (table, column, sense, nonsense) => {
  const set = (value) => rig.query(`update ${table} set ${column} = '${value}' returning 1`);
  expect(await set(sense)).not.toHaveLength(0);
  await expect(set(nonsense)).rejects.toThrow('violates check constraint');
});
