import { z } from 'zod';
import { SchoolName } from './school';
import { Timestamp } from './time';

export const Interview = z.object({
  id: z.string(),
  schoolId: z.string(),
  school: SchoolName,
  title: z.string(),
  gradYear: z.int(),
  /** Plain text, a paragraph to a line. */
  body: z.string(),
  publishedAt: Timestamp,
});
export type Interview = z.infer<typeof Interview>;

export const InterviewList = z.object({ interviews: z.array(Interview) });
export type InterviewList = z.infer<typeof InterviewList>;
