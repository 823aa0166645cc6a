import { z } from 'zod';
import { Timestamp } from './time';

const REMINDER_KINDS = ['booking_today', 'booking_soon'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const NOTIFICATION_KINDS = [
  'seat_opened',
  ...REMINDER_KINDS,
  'event_added',
  'event_changed',
  'digest',
  'answer',
] as const;
export const NotificationKind = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.infer<typeof NotificationKind>;

const Serial = z.string().regex(/^\d{1,15}$/);

/** Text in the user's language, and what a tap opens: the event, else the school's events, the question or the news. */
export const NotificationContent = z.object({
  kind: NotificationKind,
  title: z.string(),
  body: z.string(),
  eventId: z.string().nullable(),
  schoolId: z.string().nullable(),
  questionId: z.string().nullable(),
});
export type NotificationContent = z.infer<typeof NotificationContent>;

export const StoredNotification = NotificationContent.extend({ id: Serial, createdAt: Timestamp, read: z.boolean() });
export type StoredNotification = z.infer<typeof StoredNotification>;

export const MOST_NOTIFICATIONS_LISTED = 200;

/** Newest first. */
export const NotificationList = z.object({ notifications: z.array(StoredNotification) });
export type NotificationList = z.infer<typeof NotificationList>;

/** Those that the user has read, or that a device has shown. */
export const NotificationIds = z.object({ ids: z.array(Serial).max(MOST_NOTIFICATIONS_LISTED) });
export type NotificationIds = z.infer<typeof NotificationIds>;

export const LONGEST_WAIT_SECONDS = 10;

export const FeedQuery = z.object({
  /** From the last reply. A device without one starts a minute ago. */
  cursor: Serial.optional(),
  /** How many seconds the request may wait for something new. */
  wait: z.coerce.number().min(0).max(LONGEST_WAIT_SECONDS).default(0),
});
export type FeedQuery = z.infer<typeof FeedQuery>;

/**
 * What this device is to show, oldest first. It leaves out what has been turned off since, and
 * reminders that this device scheduled, so the cursor can move with nothing to show.
 */
export const Feed = NotificationList.extend({ cursor: Serial });
export type Feed = z.infer<typeof Feed>;

/** As many scheduled notifications as iOS holds. */
export const MOST_REMINDERS = 64;

const ReminderSlot = z.object({ key: z.string().max(200), at: Timestamp });

export const Reminder = NotificationContent.extend(ReminderSlot.shape);
export type Reminder = z.infer<typeof Reminder>;

/** The reminders due after `asOf`, soonest first. A device whose clock is slow leaves earlier ones scheduled. */
export const ReminderList = z.object({ asOf: Timestamp, reminders: z.array(Reminder) });
export type ReminderList = z.infer<typeof ReminderList>;

/** The coming reminders that this device will show by itself. */
export const ScheduledReminders = z.object({ reminders: z.array(ReminderSlot).max(MOST_REMINDERS) });
export type ScheduledReminders = z.infer<typeof ScheduledReminders>;
