import type { Language } from '@kayoeru/contract/language';
import type { RefusalBody } from '@kayoeru/contract/refusal';
import { useCommonText } from '../text/common';
import { useLanguage } from '../text/texts';

export type Failure = { kind: 'offline' | 'timeout' | 'broken' } | ({ kind: 'refused'; status: number } & RefusalBody);

/** Reads the `error` of a query, or what a mutation threw. */
export function asFailure(error: unknown): Failure {
  return typeof error === 'object' && error !== null && 'kind' in error ? (error as Failure) : { kind: 'broken' };
}

const WORDS = { offline: 'offline', timeout: 'timedOut', broken: 'failed' } as const;

/** A refusal is shown as the server worded it. */
export function describeFailure(error: unknown, language: Language): string {
  const failure = asFailure(error);
  return failure.kind === 'refused' ? failure.message : useCommonText.in[language](WORDS[failure.kind]);
}

export function useFailureText(): (error: unknown) => string {
  const language = useLanguage();
  return (error) => describeFailure(error, language);
}
