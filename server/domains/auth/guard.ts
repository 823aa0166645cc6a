import type { FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { Refusal } from '../../core/refusal';
import type { User } from '../profile/model';
import { sessionReader } from './session';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is any signed-in user. */
    access?: 'public' | 'teacher';
  }
  interface FastifyRequest {
    /** Not set on a public route. */
    user: User;
  }
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Closes every route to strangers unless it says that it is public. */
export function guardRoutes(api: Api, context: Context): void {
  const userOf = sessionReader(context);
  api.decorateRequest('user');
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;

    const user = await userOf(bearerToken(request));
    if (!user) {
      throw new Refusal(401, 'signed_out', { en: 'Please sign in again.', ja: 'もう一度ログインしてください。' });
    }
    if (access === 'teacher' && user.role !== 'teacher') {
      throw new Refusal(403, 'teachers_only', { en: 'Only teachers can do this.', ja: 'この機能は先生専用です。' });
    }
    request.user = user;
  });
}
