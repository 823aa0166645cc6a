import type { BrowserContext, BrowserContextOptions } from '@playwright/test';

/** What a device holds once a user has signed in on it. */
export function signedInStorage(
  origin: string,
  user: { id: string; token: string },
): BrowserContextOptions['storageState'] {
  const session = { name: 'kayoeru.1.session', value: JSON.stringify({ token: user.token, userId: user.id }) };
  return { cookies: [], origins: [{ origin, localStorage: [session] }] };
}

/** Schools have real addresses, and no test may visit one. */
export async function stayOnLoopback(context: BrowserContext): Promise<void> {
  await context.route(/^https?:\/\/(?!(127\.0\.0\.1|localhost)[:/])/, (route) => route.abort());
}
