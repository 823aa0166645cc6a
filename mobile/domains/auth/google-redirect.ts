import { APP_ID } from '@kayoeru/contract/auth';

/** Where Google sends a phone back to. */
export const PHONE_REDIRECT = `${APP_ID}:/oauthredirect`;

/** Google's reply is for the sign-in that awaits it, and is no page for the router to open. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(PHONE_REDIRECT) ? null : path;
}
