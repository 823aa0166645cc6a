import { z } from 'zod';
import { Day } from './time';

export const SCORE_SCALES = ['yotsuya', 'nichinoken', 'shutoken', 'sapix'] as const;
export const ScoreScale = z.enum(SCORE_SCALES);
export type ScoreScale = z.infer<typeof ScoreScale>;

export const EXAM_SUBJECTS = ['two', 'four', 'aptitude', 'other'] as const;
export const ExamSubject = z.enum(EXAM_SUBJECTS);
export type ExamSubject = z.infer<typeof ExamSubject>;

export const EXAM_SLOTS = ['am', 'pm'] as const;
export const ExamSlot = z.enum(EXAM_SLOTS);
export type ExamSlot = z.infer<typeof ExamSlot>;

export const SEXES = ['boys', 'girls'] as const;
export const Sex = z.enum(SEXES);
export type Sex = z.infer<typeof Sex>;

/** One sitting of a school's entrance exam. */
export const ExamSession = z.object({
  id: z.string(),
  schoolId: z.string(),
  date: Day,
  label: z.string(),
  slot: ExamSlot.nullable(),
  /** Null where the sitting and its scores hold for both. */
  sex: Sex.nullable(),
  returnee: z.boolean(),
  subjects: z.array(ExamSubject),
  scores: z.partialRecord(ScoreScale, z.number()),
});
export type ExamSession = z.infer<typeof ExamSession>;

/** An exam season runs from April to March, and is named after the year in which its pupils enter. */
export function seasonOf(day: Day): number {
  return Number(day.slice(0, 4)) + (day.slice(5) >= '04-01' ? 1 : 0);
}
