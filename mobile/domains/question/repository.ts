import type {
  AnswerForm,
  Capacity,
  Inbox,
  NewQuestion,
  Question,
  QuestionList,
  Teacher,
  TeacherList,
} from '@kayoeru/contract/question';
import { z } from 'zod';
import { api, keptOffline } from '@/core/network/api';
import { path } from '@/core/network/client';
import { defineRemembered } from '@/core/store/remembered';
import type { AppDispatch } from '@/core/store/state';

// A refusal refreshes the lists too, since it shows that they were out of date.
export const questionApi = api.injectEndpoints({
  endpoints: (build) => ({
    teachers: build.query<TeacherList, void>({ query: () => ({ url: '/teachers' }), providesTags: ['Question'] }),
    questions: build.query<QuestionList, void>({ query: () => ({ url: '/questions' }), ...keptOffline('Question') }),
    inbox: build.query<Inbox, void>({ query: () => ({ url: '/teacher/inbox' }), ...keptOffline('Question') }),
    askQuestion: build.mutation<Question, NewQuestion>({
      query: (data) => ({ url: '/questions', method: 'POST', data }),
      onQueryStarted: listAtOnce,
      invalidatesTags: ['Question'],
    }),
    withdrawQuestion: build.mutation<Question, string>({
      query: (id) => ({ url: path`/questions/${id}/withdraw`, method: 'POST' }),
      onQueryStarted: listAtOnce,
      invalidatesTags: ['Question'],
    }),
    answerQuestion: build.mutation<Question, AnswerForm & { id: string }>({
      query: ({ id, ...data }) => ({ url: path`/teacher/questions/${id}/answer`, method: 'POST', data }),
      invalidatesTags: ['Question'],
    }),
    setCapacity: build.mutation<Teacher, Capacity>({
      query: (data) => ({ url: '/teacher/capacity', method: 'PUT', data }),
      invalidatesTags: ['Question'],
    }),
  }),
});

/** Puts a question that the server has just returned into the user's list, ahead of the list's refresh. */
async function listAtOnce(
  _: unknown,
  { dispatch, queryFulfilled }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: Question }> },
): Promise<void> {
  const question = (await queryFulfilled.catch(() => null))?.data;
  if (!question) return;
  dispatch(
    questionApi.util.updateQueryData('questions', undefined, ({ questions }) => {
      const place = questions.findIndex(({ id }) => id === question.id);
      if (place < 0) questions.unshift(question);
      else questions[place] = question;
    }),
  );
}

/** It belongs to no teacher, so that a question that one refuses can go to another. */
export const questionDraft = defineRemembered(
  'questionDraft',
  z.object({ title: z.string(), body: z.string() }).nullable(),
  null,
);

/** By the id of the question. */
export const answerDrafts = defineRemembered('answerDrafts', z.record(z.string(), z.string()), {});
