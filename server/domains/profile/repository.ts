import type { Language } from '@kayoeru/contract/language';
import type { ProfileChanges } from '@kayoeru/contract/profile';
import { eq } from 'drizzle-orm';
import { type Db, onlyRow } from '../../core/database';
import { type User, profiles } from './model';

/** The account of a verified address, made on first sight. One address is one account. */
export async function findOrCreateUser(db: Db, email: string, language: Language): Promise<User> {
  return onlyRow(
    await db
      .insert(profiles)
      .values({ email, language })
      .onConflictDoUpdate({ target: profiles.email, set: { email } })
      .returning(),
  );
}

export async function updateUser(db: Db, user: User, changes: ProfileChanges): Promise<User> {
  if (Object.keys(changes).length === 0) return user;
  return onlyRow(await db.update(profiles).set(changes).where(eq(profiles.id, user.id)).returning());
}
