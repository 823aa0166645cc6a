import { type SchoolEvent, type SwitchChanges, withImplied } from '@kayoeru/contract/event';
import type { AlertSituation } from '@kayoeru/contract/outlook';
import type { Remote } from '@/core/network/api';
import { asFailure } from '@/core/network/failure';
import { useRefreshOnReturn } from '@/core/network/refresh';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import { useFavorite, useFavorites } from '../favorite/hooks';
import { useProfile } from '../profile/hooks';
import {
  eventApi,
  eventSwitched,
  selectListedEvent,
  useEventWithEdits,
  useEventsWithEdits,
  useSchoolEventsWithEdits,
} from './repository';

/** The favourites' events and every saved one, with any edits that are waiting. */
export function useOwnEvents(): Remote<SchoolEvent[]> {
  return useEventsWithEdits(eventApi.useEventsQuery());
}

export function useFavoriteEvents(): Remote<SchoolEvent[]> {
  const events = useOwnEvents();
  const favorites = useFavorites();
  useRefreshOnReturn(events);
  useRefreshOnReturn(favorites);
  const schoolIds = new Set(favorites.data?.map(({ schoolId }) => schoolId));
  return {
    data: favorites.data && events.data?.filter(({ schoolId }) => schoolIds.has(schoolId)),
    error: events.error ?? favorites.error,
    isFetching: events.isFetching || favorites.isFetching,
    refetch: () => Promise.all([events.refetch(), favorites.refetch()]),
  };
}

/** A favourite's events are on the device already, so they show at once, and offline. */
export function useSchoolEvents(schoolId: string): Remote<SchoolEvent[]> {
  const remote = useSchoolEventsWithEdits(eventApi.useSchoolEventsQuery(schoolId));
  const known = useFavoriteEvents().data?.filter((event) => event.schoolId === schoolId);
  return { ...remote, data: known?.length && !remote.data ? known : remote.data };
}

/** The user's own list comes first, since it is kept fresh and every row shows it. */
export function useEvent(id: string): Remote<SchoolEvent> {
  const own = useOwnEvents();
  const query = eventApi.useEventQuery(id);
  const listed = useAppSelector((state) => selectListedEvent(state, id));
  const single = useEventWithEdits({ ...query, data: query.currentData ?? listed });
  const failure = asFailure(query.error);
  const isGone = failure.kind === 'refused' && failure.status === 404;
  return {
    ...single,
    data: isGone ? undefined : (own.data?.find((event) => event.id === id) ?? single.data),
    refetch: () => Promise.all([own.refetch(), single.refetch()]),
  };
}

export function useSwitchChange(event: SchoolEvent): (changes: SwitchChanges) => void {
  const dispatch = useAppDispatch();
  return (changes) => dispatch(eventSwitched({ event, changes: withImplied(changes) }));
}

export function useAlertSituation(event: SchoolEvent, now: Date): AlertSituation {
  return { event, isFavorite: useFavorite(event.schoolId) !== undefined, categories: useProfile(), now };
}
