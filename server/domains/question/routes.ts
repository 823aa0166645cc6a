import {
  AnswerForm,
  Capacity,
  Inbox,
  NewQuestion,
  Question,
  QuestionList,
  Teacher,
  TeacherList,
} from '@kayoeru/contract/question';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { questions } from './model';
import { readQuestions, readTeachers, writeCapacity } from './repository';
import { answerQuestion, askQuestion, readInbox, requireTeacher, withdrawQuestion } from './service';

const params = z.object({ id: z.guid() });

export function questionRoutes(api: Api, context: Context): void {
  askerRoutes(api, context);
  teacherRoutes(api, context);
}

function askerRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/teachers',
    { schema: { summary: 'Teachers, and how many more questions each accepts', response: { 200: TeacherList } } },
    async () => ({ teachers: await readTeachers(db) }),
  );

  api.get(
    '/questions',
    { schema: { summary: "The user's own questions, newest first", response: { 200: QuestionList } } },
    async ({ user }) => ({ questions: await readQuestions(db, eq(questions.userId, user.id)) }),
  );

  api.post(
    '/questions',
    { schema: { summary: 'Ask a teacher. Safe to repeat', body: NewQuestion, response: { 200: Question } } },
    ({ user, body }) => askQuestion(context, user.id, body),
  );

  api.post(
    '/questions/:id/withdraw',
    { schema: { summary: 'Withdraw an open question', params, response: { 200: Question } } },
    ({ user, params: { id } }) => withdrawQuestion(db, user.id, id),
  );
}

function teacherRoutes(api: Api, context: Context): void {
  const { db } = context;
  const config = { access: 'teacher' } as const;

  api.get(
    '/teacher/inbox',
    { config, schema: { summary: "The teacher's open questions, oldest first", response: { 200: Inbox } } },
    ({ user }) => readInbox(db, user.id),
  );

  api.post(
    '/teacher/questions/:id/answer',
    { config, schema: { summary: 'Answer an open question', params, body: AnswerForm, response: { 200: Question } } },
    ({ user, params: { id }, body }) => answerQuestion(context, user.id, id, body.answer),
  );

  api.put(
    '/teacher/capacity',
    { config, schema: { summary: 'Set how many questions may be open', body: Capacity, response: { 200: Teacher } } },
    async ({ user, body }) => {
      await writeCapacity(db, user.id, body.capacity);
      return requireTeacher(db, user.id);
    },
  );
}
