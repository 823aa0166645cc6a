import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../core/columns';
import { userReference } from '../profile/model';

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: userReference(), expiresAt: instant().notNull() },
  (session) => [index('sessions_user').on(session.userId)],
);
