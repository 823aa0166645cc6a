import type { PushPayload } from '@kayoeru/contract/push';
import { MINUTE_MS } from '@kayoeru/contract/time';
import { unionBy } from 'es-toolkit/array';
import { type ReactNode, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';
import { selectDeviceId } from '@/core/store/device';
import { useAppSelector, useAppStore } from '@/core/store/hooks';
import { defineRemembered, useRemembered } from '@/core/store/remembered';
import { selectIsOnline } from '@/core/store/runtime';
import { selectToken } from '@/core/store/session';
import { eventApi } from '../event/repository';
import { useFavorites } from '../favorite/hooks';
import { AlertBanner } from './AlertBanner';
import { ReminderKeeper } from './ReminderKeeper';
import { present } from './delivery';
import { openGateway } from './gateway';
import { useOpenAlert } from './hooks';
import { notificationApi } from './repository';
import { systemAlerts } from './system-alerts';

// No notification tells of an event that fills up, or of a switch turned on another device.
const POLLING = { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true };

/** Mounted for as long as the user is signed in. It also keeps events and notifications on the device. */
export function AlertReceiver(): ReactNode {
  eventApi.endpoints.events.useQuerySubscription(undefined, POLLING);
  notificationApi.endpoints.notifications.useQuerySubscription();
  notificationApi.endpoints.reminders.useQuerySubscription(undefined, { ...POLLING, skip: !systemAlerts.scheduler });
  useFirstAsk();

  const openAlert = useOpenAlert();
  const onTap = useEffectEvent(openAlert);
  useEffect(() => systemAlerts.onTap((alert) => onTap(alert)), []);

  const isOpen = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const [arrivals, dismiss] = useArrivals(isOpen);
  return (
    <>
      {systemAlerts.scheduler && <ReminderKeeper />}
      {isOpen && <AlertBanner arrivals={arrivals} onOpen={openAlert} onDismiss={dismiss} />}
    </>
  );
}

function watchAppState(notify: () => void): () => void {
  const changes = AppState.addEventListener('change', notify);
  return () => changes.remove();
}

/** Listens to the gateway, and gives the alerts that the system did not show. */
function useArrivals(isOpen: boolean): [PushPayload[], (count: number) => void] {
  const store = useAppStore();
  const token = useAppSelector(selectToken);
  const [arrivals, setArrivals] = useState<PushPayload[]>([]);
  // A hidden tab goes on listening, since it has no background task to take over.
  const listens = useAppSelector(selectIsOnline) && (isOpen || Platform.OS === 'web');

  useEffect(() => {
    if (!listens || token === null) return undefined;
    const showBanner = (payload: PushPayload): void =>
      setArrivals((earlier) => unionBy(earlier, [payload], ({ id }) => id));
    const gateway = openGateway(store);
    // If it fails, it is tried again when the app or the network next comes back.
    gateway.register(selectDeviceId(store.getState())).catch(console.warn);
    return gateway.onReceive((payload) => present(store, payload, showBanner));
  }, [listens, store, token]);

  return [arrivals, (count) => setArrivals((all) => all.slice(count))];
}

/** Asks for permission once, when the first favourite makes alerts possible. */
function useFirstAsk(): void {
  const [hasAsked, setAsked] = useRemembered(permissionAsked);
  const [ask] = notificationApi.useAskPermissionMutation();
  const permission = notificationApi.usePermissionQuery().data;
  const isWanted = Boolean(useFavorites().data?.length);
  useEffect(() => {
    if (hasAsked || !isWanted || permission !== 'askable') return;
    setAsked(true);
    void ask();
  }, [hasAsked, isWanted, permission, setAsked, ask]);
}

const permissionAsked = defineRemembered('permissionAsked', z.boolean(), false);
