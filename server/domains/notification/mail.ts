import type { NotificationKind } from '@kayoeru/contract/notification';
import { MINUTE_MS } from '@kayoeru/contract/time';
import { and, eq, inArray, isNull, lte, not, or } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database';
import { type Mail, isRefusedRecipient } from '../../core/mailer';
import { sessions } from '../auth/model';
import { events } from '../event/model';
import { profiles } from '../profile/model';
import { alertMails, announcements, notifications } from './model';
import { type Addressed, isScheduledOn, readAddressed } from './repository';
import { unsubscribeUrl } from './unsubscribe';
import { isWanted } from './wanted';
import { type Facts, isCalledOff } from './words';

const WAIT_FOR_DEVICE_MS = 30_000;
const QUIET_AFTER_MAIL_MS = 10 * MINUTE_MS;
const MOST_TAKEN_AT_ONCE = 5000;

const WORDS = {
  ja: {
    subject: (title: string) => `【かよえる】${title}`,
    booking: '予約ページ',
    details: 'イベントの詳細と通知の設定',
    why: 'アプリでこのお知らせを表示できなかったため、メールでお送りしています。配信の停止はこちら',
  },
  en: {
    subject: (title: string) => `[Kayoeru] ${title}`,
    booking: 'Booking page',
    details: 'The event and its notification switches',
    why: 'This came by e-mail because the app had not shown it to you. To unsubscribe',
  },
};

export interface MailJob {
  notificationId: number;
  kind: NotificationKind;
}

/** When a notification goes by e-mail if no device has shown it. Null unless it is urgent. */
export function mailDueAt(facts: Facts | null, now: Date): Date | null {
  const isUrgent =
    facts?.kind === 'event_changed'
      ? isCalledOff(facts.changes)
      : ['seat_opened', 'booking_today', 'booking_soon'].includes(facts?.kind ?? '');
  return isUrgent ? new Date(now.getTime() + WAIT_FOR_DEVICE_MS) : null;
}

/** Takes the notifications whose e-mail is due. The same transaction must queue them. */
export function takeDueMails(tx: Db, now: Date): Promise<MailJob[]> {
  const due = tx
    .select({ id: notifications.id })
    .from(notifications)
    .where(lte(notifications.mailDueAt, now))
    .orderBy(notifications.mailDueAt)
    .limit(MOST_TAKEN_AT_ONCE)
    .for('update', { skipLocked: true });
  return tx
    .update(notifications)
    .set({ mailDueAt: null })
    .from(announcements)
    .where(and(inArray(notifications.id, due), eq(announcements.id, notifications.announcementId)))
    .returning({ notificationId: notifications.id, kind: announcements.kind });
}

export async function sendAlertMail(context: Context, { notificationId }: MailJob): Promise<void> {
  const { db, clock, mailer, log } = context;
  const isUnseen = and(
    isNull(notifications.shownAt),
    isNull(notifications.readAt),
    not(isScheduledOn(eq(sessions.userId, notifications.userId))),
  );
  const [alert] = await readAddressed(
    db,
    and(eq(notifications.id, notificationId), profiles.emailFallback, isUnseen, isWanted(clock.now())),
  );
  const eventId = alert?.notification.eventId;
  if (!eventId || !(await claimTurn(db, alert, eventId, clock.now()))) return;

  await mailer.send(await writeMail(context, alert, eventId)).catch((error: unknown) => {
    if (!isRefusedRecipient(error)) throw error;
    log.warn({ err: error, notificationId }, 'The mail server refused a recipient');
  });
}

/** Keeps to one e-mail of a kind for an event in ten minutes. A retry finds the turn still its own. */
async function claimTurn(db: Db, { recipient, notification }: Addressed, eventId: string, now: Date): Promise<boolean> {
  const claim = { notificationId: Number(notification.id), sentAt: now };
  const claimed = await db
    .insert(alertMails)
    .values({ userId: recipient.id, eventId, kind: notification.kind, ...claim })
    .onConflictDoUpdate({
      target: [alertMails.userId, alertMails.eventId, alertMails.kind],
      set: claim,
      setWhere: or(
        eq(alertMails.notificationId, claim.notificationId),
        lte(alertMails.sentAt, new Date(now.getTime() - QUIET_AFTER_MAIL_MS)),
      ),
    })
    .returning();
  return claimed.length > 0;
}

async function writeMail(context: Context, { recipient, notification }: Addressed, eventId: string): Promise<Mail> {
  const words = WORDS[recipient.language];
  const [event] = await context.db.select({ bookingUrl: events.bookingUrl }).from(events).where(eq(events.id, eventId));
  const bookingUrl = notification.kind === 'event_changed' ? null : event?.bookingUrl;
  const unsubscribe = await unsubscribeUrl(context, recipient.id);
  const paragraphs = [
    `${notification.title}\n${notification.body}`,
    bookingUrl && `${words.booking}:\n${bookingUrl}`,
    `${words.details}:\n${context.settings.PUBLIC_URL}/events/${encodeURIComponent(eventId)}`,
    `${words.why}:\n${unsubscribe}`,
  ];
  return {
    to: recipient.email,
    subject: words.subject(notification.title),
    text: paragraphs.filter(Boolean).join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribe}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
