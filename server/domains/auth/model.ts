import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../core/columns';
import { userReference } from '../profile/model';

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: userReference(), expiresAt: instant().notNull() },
  (session) => [index('sessions_user').on(session.userId)],
);

/** A sign-in mail that has not been used. Its link and its short code go together. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    linkHash: text().primaryKey(),
    shortHash: text().notNull(),
    email: text().notNull(),
    /** How many short codes have been typed for its address since it was sent. */
    tries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (code) => [index('sign_in_codes_email').on(code.email)],
);
