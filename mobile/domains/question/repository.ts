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

// A refusal refreshes the lists too, since it shows that they were out of date.
export const questionApi = api.injectEndpoints({
  endpoints: (build) => ({
    teachers: build.query<TeacherList, void>({ query: () => ({ url: '/teachers' }), providesTags: ['Question'] }),
    questions: build.query<QuestionList, void>({ query: () => ({ url: '/questions' }), ...keptOffline('Question') }),
    inbox: build.query<Inbox, void>({ query: () => ({ url: '/teacher/inbox' }), providesTags: ['Question'] }),
    askQuestion: build.mutation<Question, NewQuestion>({
      query: (data) => ({ url: '/questions', method: 'POST', data }),
      invalidatesTags: ['Question'],
    }),
    withdrawQuestion: build.mutation<Question, string>({
      query: (id) => ({ url: path`/questions/${id}/withdraw`, method: 'POST' }),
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

/** It belongs to no teacher, so that a question that one refuses can go to another. */
export const questionDraft = defineRemembered(
  'questionDraft',
  z.object({ title: z.string(), body: z.string() }).nullable(),
  null,
);

/** By the id of the question. */
export const answerDrafts = defineRemembered('answerDrafts', z.record(z.string(), z.string()), {});
