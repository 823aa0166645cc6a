import { RefusalBody } from '@kayoeru/contract/refusal';
import type { UnknownAction } from '@reduxjs/toolkit';
import axios, { AxiosError, isAxiosError } from 'axios';
import { type DeviceState, selectLanguage } from '../store/device';
import { type SessionState, selectToken, tokenRefused } from '../store/session';
import type { Failure } from './failure';

/** Empty on the web, where the server is the page's own origin. */
const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

const http = axios.create({
  baseURL: `${SERVER_URL}/api`,
  timeout: 15_000,
  transitional: { clarifyTimeoutError: true },
});

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'PUT' | 'POST' | 'DELETE';
  params?: object;
  data?: unknown;
  signal?: AbortSignal;
}

export interface Caller {
  getState: () => { session: SessionState; device: DeviceState };
  dispatch: (action: UnknownAction) => unknown;
}

type ApiResult<Reply> = { data: Reply; error?: undefined } | { data?: undefined; error: Failure };

/** Calls the backend as the signed-in user. It never throws. */
export async function callApi<Reply = unknown>(request: ApiRequest, caller: Caller): Promise<ApiResult<Reply>> {
  const state = caller.getState();
  const token = selectToken(state);
  const headers = { 'Accept-Language': selectLanguage(state), ...(token && { Authorization: `Bearer ${token}` }) };
  // Without a body axios would call the request a form, which the server does not read.
  const data = request.data ?? (request.method === 'POST' || request.method === 'PUT' ? {} : undefined);
  try {
    return { data: (await http.request<Reply>({ ...request, data, headers })).data };
  } catch (thrown) {
    const error = toFailure(thrown);
    if (token && error.kind === 'refused' && error.code === 'signed_out') caller.dispatch(tokenRefused(token));
    return { error };
  }
}

function toFailure(thrown: unknown): Failure {
  if (!isAxiosError(thrown)) return { kind: 'broken' };
  if (!thrown.response) return { kind: thrown.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline' };
  const refusal = RefusalBody.safeParse(thrown.response.data);
  return refusal.success ? { kind: 'refused', status: thrown.response.status, ...refusal.data } : { kind: 'broken' };
}

/** Builds a path whose values stay one segment each: path`/schools/${id}`. */
export function path(fixed: TemplateStringsArray, ...values: string[]): string {
  return String.raw(fixed, ...values.map(encodeURIComponent));
}
