import { describeIssue } from '@kayoeru/contract/input';
import type { Language } from '@kayoeru/contract/language';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { ZodError } from 'zod';
import { Refusal } from './refusal';

export function languageOf(request: FastifyRequest): Language {
  return new Negotiator(request).language(['en', 'ja']) === 'ja' ? 'ja' : 'en';
}

/** Answers any failure with `{code, message}`, in the caller's language. */
export function replyToError(error: Error, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'A request failed');
  return reply.status(refusal.status).send({ code: refusal.code, message: refusal.text[languageOf(request)] });
}

// PostgreSQL's class of errors for a value that it cannot hold, such as text with a NUL in it.
const DATA_EXCEPTION = /^22[0-9A-Z]{3}$/;

function asRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    return new Refusal(400, 'invalid_request', { en: describeIssues(error, 'en'), ja: describeIssues(error, 'ja') });
  }

  const causeCode = (error.cause as { code?: string } | undefined)?.code ?? '';
  const status = DATA_EXCEPTION.test(causeCode) ? 400 : ((error as FastifyError).statusCode ?? 500);
  if (status === 413) {
    return new Refusal(status, 'too_large', { en: 'The request is too large.', ja: '送信内容が大きすぎます。' });
  }
  if (status < 500) {
    return new Refusal(status, 'unreadable_request', {
      en: 'The request could not be read. Send well-formed JSON and plain text.',
      ja: '送信内容を読み取れませんでした。使えない文字が含まれていないか確認してください。',
    });
  }
  return new Refusal(500, 'server_error', {
    en: 'Something went wrong on our side. Please try again.',
    ja: 'サーバーでエラーが発生しました。もう一度お試しください。',
  });
}

const MOST_ISSUES_NAMED = 5;

function describeIssues(error: ZodError, language: Language): string {
  return error.issues
    .slice(0, MOST_ISSUES_NAMED)
    .map((issue) => [issue.path.join('.'), describeIssue(issue, language)].filter(Boolean).join(': '))
    .join('\n');
}
