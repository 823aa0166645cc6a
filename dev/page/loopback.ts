import { notFound } from '@kayoeru/server/core/refusal';
import type { FastifyRequest } from 'fastify';

/**
 * The page signs anyone in, so it answers only this machine's own browser: not the local network, a
 * tunnel or a name that was pointed here, and not another site's form.
 */
export async function refuseOutsiders({ socket, headers }: FastifyRequest): Promise<void> {
  const isLocal =
    socket.remoteAddress === '127.0.0.1' &&
    /^(127\.0\.0\.1|localhost):\d+$/.test(headers.host ?? '') &&
    headers['x-forwarded-for'] === undefined &&
    (headers.origin === undefined || headers.origin === `http://${headers.host}`);
  if (!isLocal) throw notFound({ en: 'address', ja: 'ページ' });
}
