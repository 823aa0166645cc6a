import type { BulkSwitch, CalendarSubscription, EventList, SchoolEvent, SwitchChanges } from '@kayoeru/contract/event';
import type { Action } from '@reduxjs/toolkit';
import { api, keptOffline } from '@/core/network/api';
import { path } from '@/core/network/client';
import { defineEdit } from '@/core/offline/outbox';
import { defineOverlay } from '@/core/offline/overlay';
import type { AppState } from '@/core/store/state';

export const eventApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.query<SchoolEvent[], void>({
      query: () => ({ url: '/events' }),
      transformResponse: ({ events }: EventList) => events,
      ...keptOffline('Event', 'FavoriteSet'),
    }),
    schoolEvents: build.query<SchoolEvent[], string>({
      query: (schoolId) => ({ url: '/events', params: { schoolId } }),
      transformResponse: ({ events }: EventList) => events,
      ...keptOffline('Event'),
    }),
    event: build.query<SchoolEvent, string>({ query: (id) => ({ url: path`/events/${id}` }), ...keptOffline('Event') }),
    subscription: build.query<CalendarSubscription, void>({
      query: () => ({ url: '/calendar-subscription' }),
      providesTags: ['Subscription'],
    }),
    changeSubscription: build.mutation<CalendarSubscription, 'create' | 'revoke'>({
      query: (change) => ({ url: '/calendar-subscription', method: change === 'create' ? 'POST' : 'DELETE' }),
      invalidatesTags: ['Subscription'],
    }),
  }),
});

/** An event as its school's page last listed it. */
export function selectListedEvent(state: AppState, id: string): SchoolEvent | undefined {
  return eventApi.util
    .selectCachedArgsForQuery(state, 'schoolEvents')
    .flatMap((schoolId) => eventApi.endpoints.schoolEvents.select(schoolId)(state).data ?? [])
    .find((event) => event.id === id);
}

export const eventSwitched = defineEdit<{ event: SchoolEvent; changes: SwitchChanges }>('event/switched', {
  // Each switch waits by itself. Merged, an early one would overtake an "all on" that came after it.
  subject: ({ event, changes }) => [event.id, ...Object.keys(changes)].join(),
  request: ({ event, changes }) => ({ url: path`/event-prefs/${event.id}`, method: 'PUT', data: changes }),
  refreshes: ['Notification'],
});

export const eventsSwitched = defineEdit<BulkSwitch>('event/switchedTogether', {
  subject: ({ eventIds }) => eventIds.join(),
  request: (data) => ({ url: '/event-prefs', method: 'PUT', data }),
  refreshes: ['Notification'],
});

function applyEdit(event: SchoolEvent, edit: Action): void {
  if (eventSwitched.match(edit) && edit.payload.event.id === event.id) Object.assign(event.pref, edit.payload.changes);
  if (eventsSwitched.match(edit) && edit.payload.eventIds.includes(event.id)) event.pref.notify = edit.payload.notify;
}

function applyEditToAll(events: SchoolEvent[], edit: Action): void {
  for (const event of events) applyEdit(event, edit);
}

export const useEventsWithEdits = defineOverlay<SchoolEvent[]>(eventApi.endpoints.events, (edits) =>
  edits.addDefaultCase((events, edit) => {
    applyEditToAll(events, edit);
    if (!eventSwitched.match(edit)) return;
    // An event of a school that is no favourite joins the list by being saved.
    const { event, changes } = edit.payload;
    const isNew = changes.saved && !events.some(({ id }) => id === event.id);
    if (isNew) events.push({ ...event, pref: { ...event.pref, ...changes } });
  }),
);

export const useSchoolEventsWithEdits = defineOverlay<SchoolEvent[]>(eventApi.endpoints.schoolEvents, (edits) =>
  edits.addDefaultCase(applyEditToAll),
);

export const useEventWithEdits = defineOverlay<SchoolEvent>(eventApi.endpoints.event, (edits) =>
  edits.addDefaultCase(applyEdit),
);
