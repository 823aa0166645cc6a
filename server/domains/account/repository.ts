import { eq } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { signInCodes } from '../auth/model';
import { type User, profiles } from '../profile/model';
import { changePlaces } from '../question/repository';

/** Every row of the user's refers to the profile and goes with it. Sign-in codes alone know only the address. */
export function deleteAccount(db: Db, { id, email }: User): Promise<void> {
  return changePlaces(db, async (tx) => {
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    await tx.delete(profiles).where(eq(profiles.id, id));
  });
}
