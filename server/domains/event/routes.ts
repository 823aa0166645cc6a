import { BulkSwitch, EventList, EventPref, SchoolEvent, SwitchChanges } from '@kayoeru/contract/event';
import { RecordId } from '@kayoeru/contract/input';
import { DONE, Done } from '@kayoeru/contract/refusal';
import { SchoolScope } from '@kayoeru/contract/school';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { notFound } from '../../core/refusal';
import { events } from './model';
import { listEvents, readEvents, setSwitches } from './repository';
import { subscriptionRoutes } from './subscription';

const params = z.object({ eventId: RecordId });
const EVENT = { en: 'event', ja: 'イベント' };

export function eventRoutes(api: Api, context: Context): void {
  const { db, clock } = context;

  api.get(
    '/events',
    {
      schema: {
        summary: "Favourite schools' events and saved ones, or one school's",
        querystring: SchoolScope,
        response: { 200: EventList },
      },
    },
    async ({ user, query }) => ({ events: await listEvents(db, user.id, query, clock.now()) }),
  );

  api.get(
    '/events/:eventId',
    { schema: { summary: 'One event, with its change history', params, response: { 200: SchoolEvent } } },
    async ({ user, params: { eventId } }) => {
      const [event] = await readEvents(db, user.id, eq(events.id, eventId));
      if (!event) throw notFound(EVENT);
      return event;
    },
  );

  api.put(
    '/event-prefs/:eventId',
    {
      schema: { summary: "Set any of an event's switches", params, body: SwitchChanges, response: { 200: EventPref } },
    },
    async ({ user, params: { eventId }, body }) => {
      const [pref] = await setSwitches(db, user.id, [eventId], body);
      if (!pref) throw notFound(EVENT);
      return pref;
    },
  );

  api.put(
    '/event-prefs',
    { schema: { summary: "Turn several events' notifications on or off", body: BulkSwitch, response: { 200: Done } } },
    async ({ user, body: { eventIds, notify } }) => {
      await setSwitches(db, user.id, eventIds, { notify });
      return DONE;
    },
  );

  subscriptionRoutes(api, context);
}
