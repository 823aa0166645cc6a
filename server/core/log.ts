import { DrizzleQueryError } from 'drizzle-orm/errors';
import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Level, type Logger, destination, pino } from 'pino';

export type Log = Logger;

const STANDARD_ERROR = 2;

export function createLog(level: Level | 'silent', output: DestinationStream = destination(STANDARD_ERROR)): Log {
  return pino({ level, serializers: { err: describeError, req: describeRequest } }, output);
}

// The route and not the URL, which may hold a sign-in code or a link's token.
function describeRequest({ method, routeOptions }: FastifyRequest): object {
  return { method, route: routeOptions.url };
}

interface ErrorDescription {
  message: string;
  code?: unknown;
  stack?: string[];
  cause?: ErrorDescription;
}

const MAIL_ADDRESS = /[^\s<>()"',;:=@]{1,64}@[\w.-]+/g;

/** An error as it may be kept. Its other properties are left out, since drivers put rows and recipients there. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return describeError(new Error(String(error)));
  // Its own message lists the statement's values.
  const message = error instanceof DrizzleQueryError ? 'A statement failed' : error.message;
  const cause = error instanceof AggregateError ? (error.errors[0] as unknown) : error.cause;
  return {
    message: message.replace(MAIL_ADDRESS, '[address]'),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: cause ? describeError(cause) : undefined,
  };
}
