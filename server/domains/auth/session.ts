import { DAY_MS } from '@kayoeru/contract/time';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database';
import { createSecret, hashSecret } from '../../core/secret';
import { type User, profiles } from '../profile/model';
import { sessions } from './model';

const SESSION_MS = 180 * DAY_MS;

/** Signs a user in, and gives the bearer token. */
export async function startSession({ db, clock }: Pick<Context, 'db' | 'clock'>, userId: string): Promise<string> {
  const token = createSecret();
  const expiresAt = new Date(clock.now().getTime() + SESSION_MS);
  await db.insert(sessions).values({ tokenHash: hashSecret(token), userId, expiresAt });
  return token;
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
}

/** Prepares the look-up that every request makes. A session that is in use is renewed, at most once a day. */
export function sessionReader({ db, clock }: Context): (token: string) => Promise<User | undefined> {
  const byHash = db
    .select({ user: profiles, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_hash');

  return async (token) => {
    const tokenHash = hashSecret(token);
    const now = clock.now().getTime();
    const [session] = await byHash.execute({ tokenHash });
    if (!session || session.expiresAt.getTime() <= now) return undefined;
    if (session.expiresAt.getTime() < now + SESSION_MS - DAY_MS) {
      await db
        .update(sessions)
        .set({ expiresAt: new Date(now + SESSION_MS) })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return session.user;
  };
}
