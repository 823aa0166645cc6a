import { DrizzleQueryError } from 'drizzle-orm/errors';

/** An error and its causes, in words for an operator. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Its own message is the whole statement with every value.
  if (error instanceof DrizzleQueryError) return describeFailure(error.cause);
  const cause = error instanceof AggregateError ? (error.errors[0] as unknown) : error.cause;
  return [error.message, cause ? describeFailure(cause) : ''].filter(Boolean).join('\n');
}
