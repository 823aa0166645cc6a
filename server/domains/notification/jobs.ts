import { HOUR_MS, MINUTE_MS } from '@kayoeru/contract/time';
import { and, asc, inArray, isNull } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Context } from '../../core/context';
import type { Jobs, Queue } from '../../core/jobs';
import { ANNOUNCED_CHANNEL, announce, dueAnnouncements } from './announce';
import { fanOut } from './fan-out';
import { type MailJob, sendAlertMail, takeDueMails } from './mail';
import { type Announcement, announcements, notifications } from './model';
import { pruneNotifications, readAddressed } from './repository';
import { isWanted } from './wanted';

const SWEEP_MS = 2000;
const PUSHES_PER_JOB = 1000;

const RETRY_SECONDS = 15;
const RETRY_FOR_A_DAY = { retryDelay: RETRY_SECONDS, retryLimit: (24 * 3600) / RETRY_SECONDS };

interface PushJob {
  notificationIds: number[];
}

/** Turns announcements into notifications, and sees each of those to a device or a mailbox. */
export async function startNotifying(context: Context, jobs: Jobs): Promise<void> {
  const { db, clock } = context;
  const queuePending = await startFanningOut(context, jobs, await startPushing(context, jobs));
  const mails = await jobs.queue<MailJob>(
    'alert-mail',
    { concurrency: 8, expireInSeconds: 60, ...RETRY_FOR_A_DAY },
    (job) => sendAlertMail(context, job),
  );

  jobs.sweep('what-is-due', SWEEP_MS, async () => {
    await announce(db, await dueAnnouncements(db, clock.now()));
    queuePending();
    await db.transaction(async (tx) => {
      const due = (await takeDueMails(tx, clock.now())).map((data) => ({ data, priority: priorityOf(data) }));
      await mails.add(due, tx);
    });
  });
  jobs.sweep('prune-notifications', HOUR_MS, () => pruneNotifications(db, clock.now()));
}

/** Gives the function that looks for announcements which have yet to be fanned out. */
async function startFanningOut(
  { database, db, clock }: Context,
  jobs: Jobs,
  pushes: Queue<PushJob>,
): Promise<() => void> {
  // It needs no retries: until a fan-out commits, every sweep queues it again.
  const fanOuts = await jobs.queue<Pick<Announcement, 'id' | 'kind'>>(
    'fan-out',
    { concurrency: 1, expireInSeconds: 120, retryLimit: 0 },
    (announcement) =>
      db.transaction(async (tx) => {
        const batches = chunk(await fanOut(tx, announcement.id, clock.now()), PUSHES_PER_JOB);
        const priority = priorityOf(announcement);
        await pushes.add(
          batches.map((notificationIds) => ({ data: { notificationIds }, priority })),
          tx,
        );
      }),
  );

  const queuePending = jobs.sweep('announcements', MINUTE_MS, async () => {
    const pending = await db
      .select({ id: announcements.id, kind: announcements.kind })
      .from(announcements)
      .where(isNull(announcements.fannedOutAt))
      .orderBy(asc(announcements.id));
    await fanOuts.add(pending.map((data) => ({ data, key: String(data.id), priority: priorityOf(data) })));
  });
  await database.listen(ANNOUNCED_CHANNEL, queuePending);
  return queuePending;
}

/** These two are stale within minutes, and go ahead of a morning's digest or a large import. */
function priorityOf({ kind }: Pick<Announcement, 'kind'>): number {
  return kind === 'seat_opened' || kind === 'booking_soon' ? 1 : 0;
}

async function startPushing({ db, clock, pushGateway }: Context, jobs: Jobs): Promise<Queue<PushJob>> {
  const options = { concurrency: 2, expireInSeconds: 60, ...RETRY_FOR_A_DAY };
  const pushes: Queue<PushJob> = await jobs.queue<PushJob>('push', options, async ({ notificationIds }) => {
    const due = await readAddressed(db, and(inArray(notifications.id, notificationIds), isWanted(clock.now())));
    const outcomes = await Promise.allSettled(
      due.map(async ({ recipient, notification }) => pushGateway.send(recipient.id, notification)),
    );
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (!failure) return;
    const failed = due.filter((_, index) => outcomes[index]?.status === 'rejected');
    if (failed.length === due.length) throw failure.reason;
    // Only those that failed are tried again, so that nobody gets theirs twice.
    await pushes.add([{ data: { notificationIds: failed.map(({ notification }) => Number(notification.id)) } }]);
  });
  return pushes;
}
