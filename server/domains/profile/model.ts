import { LANGUAGES } from '@kayoeru/contract/language';
import { DEFAULT_START_TIME, ROLES, START_TIMES } from '@kayoeru/contract/profile';
import { type NotNull, sql } from 'drizzle-orm';
import { type PgUUIDBuilderInitial, boolean, check, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { clockTime, instant } from '../../core/columns';
import { scoreScale, sex } from '../school/model';
import { stations } from '../station/model';

export const role = pgEnum('role', ROLES);
export const language = pgEnum('language', LANGUAGES);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    role: role().notNull().default('parent'),
    language: language().notNull().default('ja'),
    homeStationId: text().references(() => stations.id, { onUpdate: 'cascade' }),
    scoreScale: scoreScale().notNull().default('yotsuya'),
    schoolStartTime: clockTime().notNull().default(DEFAULT_START_TIME),
    childSex: sex(),
    notifySeats: boolean().notNull().default(true),
    notifyBooking: boolean().notNull().default(true),
    notifyNewEvents: boolean().notNull().default(true),
    notifyChanges: boolean().notNull().default(true),
    notifyAnswers: boolean().notNull().default(true),
    digestEnabled: boolean().notNull().default(true),
    emailFallback: boolean().notNull().default(true),
    pushToken: text(),
    createdAt: instant().notNull().defaultNow(),
  },
  (profile) => [
    check('profiles_start_time', sql`${profile.schoolStartTime} = any(${sql.raw(`'{${START_TIMES.join()}}'`)})`),
    check('profiles_email', sql`${profile.email} = lower(${profile.email}) and ${profile.email} like '%_@_%'`),
  ],
);
export type User = typeof profiles.$inferSelect;

/** The column by which a row belongs to a user, and goes when their account does. */
export function userReference(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });
}
