import { z } from 'zod';
import { type LengthLimit, typedText } from './input';
import { Timestamp } from './time';

export const TITLE_LENGTH: LengthLimit = { min: 1, max: 100 };
export const BODY_LENGTH: LengthLimit = { min: 10, max: 1000 };
export const ANSWER_LENGTH: LengthLimit = { min: 20, max: 3000 };
export const LARGEST_CAPACITY = 999;

export const QUESTION_STATUSES = ['open', 'answered', 'withdrawn'] as const;

export const Teacher = z.object({
  id: z.string(),
  alias: z.string(),
  subjects: z.array(z.string()),
  /** How many open questions the teacher takes at a time. */
  capacity: z.int(),
  openCount: z.int(),
  /** Never below 0, even after the capacity is lowered. */
  remaining: z.int(),
});
export type Teacher = z.infer<typeof Teacher>;

export const TeacherName = Teacher.pick({ id: true, alias: true, subjects: true });
export type TeacherName = z.infer<typeof TeacherName>;

export const TeacherList = z.object({ teachers: z.array(Teacher) });
export type TeacherList = z.infer<typeof TeacherList>;

/** Its teacher reads it too, so it says nothing of who asked. */
export const Question = z.object({
  id: z.string(),
  teacherId: z.string(),
  teacher: TeacherName,
  title: z.string(),
  body: z.string(),
  status: z.enum(QUESTION_STATUSES),
  answer: z.string().nullable(),
  createdAt: Timestamp,
  answeredAt: Timestamp.nullable(),
});
export type Question = z.infer<typeof Question>;

export const QuestionList = z.object({ questions: z.array(Question) });
export type QuestionList = z.infer<typeof QuestionList>;

export const Inbox = QuestionList.extend({ teacher: Teacher });
export type Inbox = z.infer<typeof Inbox>;

export const QuestionForm = z.object({ title: typedText(TITLE_LENGTH).trim(), body: typedText(BODY_LENGTH).trim() });
export type QuestionForm = z.infer<typeof QuestionForm>;

export const NewQuestion = QuestionForm.extend({ teacherId: z.guid() });
export type NewQuestion = z.infer<typeof NewQuestion>;

export const AnswerForm = z.object({ answer: typedText(ANSWER_LENGTH).trim() });
export type AnswerForm = z.infer<typeof AnswerForm>;

export const Capacity = z.object({ capacity: z.int().min(0).max(LARGEST_CAPACITY) });
export type Capacity = z.infer<typeof Capacity>;
