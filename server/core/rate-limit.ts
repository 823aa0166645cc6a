import { isIP } from 'node:net';
import rateLimit, { type FastifyRateLimitStore, normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@kayoeru/contract/time';
import type { FastifyRequest } from 'fastify';
import type { Context } from './context';
import { replyToError } from './error-reply';
import type { Api } from './http';
import { Refusal } from './refusal';
import { openSharedCounter } from './shared-counter';

/** Limits each user, and each network address for whoever has not shown a valid token. */
export async function limitRequests(api: Api, context: Context): Promise<void> {
  const counter = await openSharedCounter(context, MINUTE_MS);
  api.addHook('onClose', async () => counter.close());

  await api.register(rateLimit, {
    global: false,
    max: context.settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: clientOf,
    allowList: (request) => request.routeOptions.config.rateLimit === false,
    errorResponseBuilder: () =>
      new Refusal(429, 'too_many_requests', {
        en: 'Too many requests. Please wait a minute and try again.',
        ja: 'アクセスが集中しています。1分ほど待ってから、もう一度お試しください。',
      }),
    store: class implements FastifyRateLimitStore {
      incr: FastifyRateLimitStore['incr'] = (key, done) => done(null, counter.add(key));
      child = (): this => this;
    },
  });

  // Counting comes after the token is checked. A request refused before that is counted on its way out.
  const limit = api.rateLimit();
  api.addHook('preParsing', async (request, reply) => limit.call(api, request, reply));
  api.setErrorHandler<Error>((error, request, reply) =>
    limit.call(api, request, reply).then(
      () => replyToError(error, request, reply),
      (tooMany: Error) => replyToError(tooMany, request, reply),
    ),
  );
}

function clientOf(request: FastifyRequest): string {
  if (request.user) return request.user.id;
  // A forwarded address is whatever text the proxy passed on.
  return isIP(request.ip) ? normalizeIP(request.ip) : 'unknown';
}
