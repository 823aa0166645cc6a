import { GoogleProof, MailProof, MailRequest, Session, SignInMethods, TypedCode } from '@kayoeru/contract/auth';
import { DONE, Done } from '@kayoeru/contract/refusal';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';
import { languageOf } from '../../core/error-reply';
import type { Api } from '../../core/http';
import { Refusal } from '../../core/refusal';
import { findOrCreateUser } from '../profile/repository';
import { redeemLink, redeemShortCode } from './codes';
import { bearerToken } from './guard';
import { sendSignInMail } from './mail';
import { endSession, startSession } from './session';

const config = { access: 'public' } as const;

export function authRoutes(api: Api, context: Context): void {
  const { db, googleVerifier } = context;

  async function signIn(verifiedEmail: string, request: FastifyRequest): Promise<Session> {
    const user = await findOrCreateUser(db, verifiedEmail, languageOf(request));
    return { token: await startSession(context, user.id), userId: user.id };
  }

  api.get(
    '/auth/methods',
    { config, schema: { summary: 'The ways to sign in besides e-mail', response: { 200: SignInMethods } } },
    () => ({ google: googleVerifier.client }),
  );

  api.post(
    '/auth/email-link',
    { config, schema: { summary: 'Mail a sign-in link and code', body: MailRequest, response: { 200: Done } } },
    async (request) => {
      await sendSignInMail(context, request.body.email, languageOf(request));
      return DONE;
    },
  );

  api.post(
    '/auth/email-link/verify',
    { config, schema: { summary: "Sign in with a mail's link or code", body: MailProof, response: { 200: Session } } },
    async (request) => {
      const { body } = request;
      const email = await (body.email
        ? redeemShortCode(context, TypedCode.parse(body))
        : redeemLink(context, body.code));
      return signIn(email, request);
    },
  );

  api.post(
    '/auth/google',
    { config, schema: { summary: 'Sign in with a Google ID token', body: GoogleProof, response: { 200: Session } } },
    async (request) => {
      const email = await googleVerifier.verify(request.body.idToken);
      if (!email) {
        throw new Refusal(401, 'google_refused', {
          en: 'That Google account could not be verified. Try again, or sign in by e-mail.',
          ja: 'Googleアカウントを確認できませんでした。もう一度試すか、メールでログインしてください。',
        });
      }
      return signIn(email, request);
    },
  );

  api.delete(
    '/auth/session',
    { schema: { summary: 'Sign this device out', response: { 200: Done } } },
    async (request) => {
      await endSession(db, bearerToken(request));
      return DONE;
    },
  );
}
