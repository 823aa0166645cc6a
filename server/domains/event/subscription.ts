import { CalendarSubscription } from '@kayoeru/contract/event';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { notFound } from '../../core/refusal';
import { createSecret } from '../../core/secret';
import { profiles } from '../profile/model';
import { writeCalendar } from './calendar';
import { calendarSubscriptions as subscriptions } from './model';
import { isSavedBy, readEvents } from './repository';

const response = { 200: CalendarSubscription };

export function subscriptionRoutes(api: Api, { db, settings }: Context): void {
  function linkTo(token?: string): CalendarSubscription {
    return { url: token ? `${settings.PUBLIC_URL}/api/calendars/${token}/kayoeru.ics` : null };
  }

  api.get('/calendar-subscription', { schema: { summary: 'The calendar link', response } }, async ({ user }) => {
    const [subscription] = await db.select().from(subscriptions).where(eq(subscriptions.userId, user.id));
    return linkTo(subscription?.token);
  });

  api.post(
    '/calendar-subscription',
    { schema: { summary: 'Make a calendar link, and revoke the one before', response } },
    async ({ user }) => {
      const token = createSecret();
      await db
        .insert(subscriptions)
        .values({ userId: user.id, token })
        .onConflictDoUpdate({ target: subscriptions.userId, set: { token } });
      return linkTo(token);
    },
  );

  api.delete(
    '/calendar-subscription',
    { schema: { summary: 'Revoke the calendar link', response } },
    async ({ user }) => {
      await db.delete(subscriptions).where(eq(subscriptions.userId, user.id));
      return linkTo();
    },
  );

  api.get(
    '/calendars/:token/kayoeru.ics',
    {
      config: { access: 'public' },
      schema: { summary: 'Saved events as iCalendar', params: z.object({ token: z.string() }) },
    },
    async ({ params }, reply) => {
      const [owner] = await db
        .select({ id: profiles.id, language: profiles.language })
        .from(subscriptions)
        .innerJoin(profiles, eq(profiles.id, subscriptions.userId))
        .where(eq(subscriptions.token, params.token));
      if (!owner) throw notFound({ en: 'calendar', ja: 'カレンダー' });
      const saved = await readEvents(db, owner.id, isSavedBy(db, owner.id));
      return reply.type('text/calendar; charset=utf-8').send(writeCalendar(saved, owner.language));
    },
  );
}
