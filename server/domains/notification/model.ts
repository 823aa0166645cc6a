import type { Change } from '@kayoeru/contract/change-words';
import { NOTIFICATION_KINDS } from '@kayoeru/contract/notification';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, moment } from '../../core/columns';
import { sessions } from '../auth/model';
import { eventReference } from '../event/model';
import { userReference } from '../profile/model';
import { questions } from '../question/model';
import { schools } from '../school/model';
import type { Facts } from './words';

export const notificationKind = pgEnum('notification_kind', NOTIFICATION_KINDS);

/** Something that happened, written in the transaction in which it did. A fan-out makes its notifications. */
export const announcements = pgTable(
  'announcements',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    /** Names the occasion, so that it is announced once however many servers notice it. */
    key: text().notNull().unique(),
    kind: notificationKind().notNull(),
    schoolId: text().references(() => schools.id, { onDelete: 'cascade', onUpdate: 'cascade' }),
    eventId: eventReference(),
    questionId: uuid().references(() => questions.id, { onDelete: 'cascade' }),
    addedEventIds: text().array().notNull().default([]),
    changes: jsonb().$type<Change[]>().notNull().default([]),
    /** The opening that a reminder speaks of. If the event's moves, the reminder is void. */
    bookingOpensAt: moment(),
    /** On the database's clock, as `favorites.created_at` is. */
    occurredAt: instant()
      .notNull()
      .default(sql`clock_timestamp()`),
    /** When it stops being worth sending. */
    expiresAt: instant(),
    fannedOutAt: instant(),
    /** What it says, as things stood at the fan-out. */
    facts: jsonb().$type<Facts>(),
  },
  (announcement) => [
    index('announcements_fanned_out').on(announcement.fannedOutAt),
    index('announcements_event').on(announcement.eventId),
    index('announcements_question').on(announcement.questionId),
  ],
);
export type Announcement = typeof announcements.$inferSelect;
export type NewAnnouncement = typeof announcements.$inferInsert;

export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    userId: userReference(),
    announcementId: bigint({ mode: 'number' })
      .notNull()
      .references(() => announcements.id, { onDelete: 'cascade' }),
    /** Stands in for the announcement's where each user is told something else, as in a digest. */
    ownFacts: jsonb().$type<Facts>(),
    createdAt: instant().notNull(),
    shownAt: instant(),
    readAt: instant(),
    /** Set on an urgent one until its e-mail is queued or no longer needed. */
    mailDueAt: instant(),
  },
  (notification) => [
    unique('notifications_once').on(notification.announcementId, notification.userId),
    index('notifications_user').on(notification.userId, notification.id),
    index('notifications_mail_due')
      .on(notification.mailDueAt)
      .where(sql`${notification.mailDueAt} is not null`),
  ],
);

/** Reminders that a device shows by itself. A device is known by its sign-in. */
export const scheduledReminders = pgTable(
  'scheduled_reminders',
  {
    session: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    key: text().notNull(),
    dueAt: instant().notNull(),
  },
  (reminder) => [primaryKey({ columns: [reminder.session, reminder.key] })],
);

/** The latest e-mail of each kind about an event, which holds back the next. */
export const alertMails = pgTable(
  'alert_mails',
  {
    userId: userReference(),
    eventId: eventReference().notNull(),
    kind: notificationKind().notNull(),
    notificationId: bigint({ mode: 'number' }).notNull(),
    sentAt: instant().notNull(),
  },
  (mail) => [primaryKey({ columns: [mail.userId, mail.eventId, mail.kind] })],
);

/** The token is kept as it is, since every e-mail carries it. All that it can do is turn those e-mails off. */
export const unsubscribeLinks = pgTable('unsubscribe_links', {
  userId: userReference().primaryKey(),
  token: text().notNull().unique(),
});
