import type { GoogleProof, MailProof, MailRequest, Session, SignInMethods } from '@kayoeru/contract/auth';
import type { Done } from '@kayoeru/contract/refusal';
import { api } from '@/core/network/api';

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    signInMethods: build.query<SignInMethods, void>({ query: () => ({ url: '/auth/methods' }) }),
    sendSignInMail: build.mutation<Done, MailRequest>({
      query: (data) => ({ url: '/auth/email-link', method: 'POST', data }),
    }),
    startSession: build.mutation<Session, MailProof | GoogleProof>({
      query: (data) => ({ url: 'idToken' in data ? '/auth/google' : '/auth/email-link/verify', method: 'POST', data }),
    }),
  }),
});
