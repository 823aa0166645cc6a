import { z } from 'zod';
import { EmailAddress, saying } from './input';

export const APP_ID = 'jp.kayoeru.app';

/** The page that a sign-in mail's link opens, in the app or on the web. */
export const SIGN_IN_PATH = '/sign-in';

export const CODE_LIFETIME_MINUTES = 15;
export const SHORT_CODE_LENGTH = 8;

/** The code of a sign-in mail as people type it: in any width or case, with any spaces or dashes. */
export const ShortCode = z
  .string()
  .max(100)
  .normalize('NFKC')
  .toUpperCase()
  .overwrite((code) => code.replace(/[\s\u2010-\u2015−ー-]/g, ''))
  .refine(
    (code) => code.length === SHORT_CODE_LENGTH,
    saying({
      en: `Enter the ${SHORT_CODE_LENGTH} characters of the code in the mail.`,
      ja: `メールに届いた${SHORT_CODE_LENGTH}文字のコードを入力してください。`,
    }),
  );

export const MailRequest = z.object({ email: EmailAddress });
export type MailRequest = z.infer<typeof MailRequest>;

export const TypedCode = MailRequest.extend({ code: ShortCode });
export type TypedCode = z.infer<typeof TypedCode>;

/** The long code of a link stands alone. The short one needs its address. */
export const MailProof = z.object({ code: z.string().max(100), email: EmailAddress.optional() });
export type MailProof = z.infer<typeof MailProof>;

export const GoogleProof = z.object({ idToken: z.string().max(4096) });
export type GoogleProof = z.infer<typeof GoogleProof>;

export const Session = z.object({ token: z.string(), userId: z.string() });
export type Session = z.infer<typeof Session>;

/** What an app needs to ask the issuer for an ID token. */
export const GoogleClient = z.object({
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
  webClientId: z.string(),
});
export type GoogleClient = z.infer<typeof GoogleClient>;

/** The ways to sign in besides e-mail. Null is one that the server is not set up for. */
export const SignInMethods = z.object({ google: GoogleClient.nullable() });
export type SignInMethods = z.infer<typeof SignInMethods>;
