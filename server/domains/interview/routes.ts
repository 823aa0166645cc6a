import { RecordId } from '@kayoeru/contract/input';
import { Interview, InterviewList } from '@kayoeru/contract/interview';
import { SchoolScope } from '@kayoeru/contract/school';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { notFound } from '../../core/refusal';
import { isInScope } from '../favorite/repository';
import { interviews } from './model';
import { readPublishedInterviews } from './repository';

export function interviewRoutes(api: Api, { db, clock }: Context): void {
  api.get(
    '/interviews',
    {
      schema: {
        summary: 'Interviews with graduates of the favourites, or of one school',
        querystring: SchoolScope,
        response: { 200: InterviewList },
      },
    },
    async ({ user, query }) => ({
      interviews: await readPublishedInterviews(db, isInScope(interviews.schoolId, user.id, query), clock.now()),
    }),
  );

  api.get(
    '/interviews/:id',
    { schema: { summary: 'One interview', params: z.object({ id: RecordId }), response: { 200: Interview } } },
    async ({ params }) => {
      const [interview] = await readPublishedInterviews(db, eq(interviews.id, params.id), clock.now());
      if (!interview) throw notFound({ en: 'interview', ja: 'インタビュー' });
      return interview;
    },
  );
}
