import { MOST_NOTIFICATIONS_LISTED, type ReminderList, type ScheduledReminders } from '@kayoeru/contract/notification';
import type { PushPayload } from '@kayoeru/contract/push';
import { limitAsync } from 'es-toolkit/promise';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';
import { callApi } from '@/core/network/client';
import { selectWaitingEdits } from '@/core/offline/outbox';
import { selectDeviceId } from '@/core/store/device';
import { defineRemembered } from '@/core/store/remembered';
import { selectToken } from '@/core/store/session';
import type { AppStore } from '@/core/store/state';
import { openGateway } from './gateway';
import { mirror } from './reminder-mirror';
import { notificationApi } from './repository';
import { systemAlerts } from './system-alerts';

const shownIds = defineRemembered('shownAlerts', z.array(z.string()), []);
const heldKeys = defineRemembered('heldReminders', z.array(z.string()), []);

// The open app, the background task and a sign-out can all be at work at once.
const inTurn = limitAsync(<Result>(work: () => Promise<Result>) => work(), 1);

async function isPermitted(): Promise<boolean> {
  return (await systemAlerts.readPermission()) === 'granted';
}

async function display(payload: PushPayload, showBanner?: (payload: PushPayload) => void): Promise<boolean> {
  const isInView = AppState.currentState === 'active';
  // A page that is in view has its own banner, which a browser's notification would only repeat.
  const usesSystem = !(Platform.OS === 'web' && isInView) && (await isPermitted());
  const isPosted =
    usesSystem &&
    (await systemAlerts.show(payload).then(
      () => true,
      () => false,
    ));
  if (isPosted) return true;
  showBanner?.(payload);
  return isInView && showBanner !== undefined;
}

/** Shows an alert unless this device already has, and says whether the user could see it. */
export function present(
  store: AppStore,
  payload: PushPayload,
  showBanner?: (payload: PushPayload) => void,
): Promise<boolean> {
  return inTurn(async () => {
    if (selectToken(store.getState()) === null) return false;
    const shown = shownIds.select(store.getState());
    if (shown.includes(payload.id)) return true;
    const isShown = await display(payload, showBanner);
    if (isShown) store.dispatch(shownIds.set([...shown, payload.id].slice(-MOST_NOTIFICATIONS_LISTED)));
    return isShown;
  });
}

/** Schedules the reminders, and tells the server which of them it need not deliver. */
export async function holdReminders(store: AppStore, list: ReminderList): Promise<void> {
  const { scheduler } = systemAlerts;
  const held = await inTurn(async () => {
    if (!scheduler || selectToken(store.getState()) === null) return null;
    const wanted = (await isPermitted()) ? list : { ...list, reminders: [] };
    const reminders = await mirror(scheduler, wanted, heldKeys.select(store.getState()));
    store.dispatch(heldKeys.set(reminders.map(({ key }) => key)));
    return reminders;
  });
  if (held) await report(store, { reminders: held.map(({ key, at }) => ({ key, at })) });
}

// One at a time, so that an older report cannot arrive last.
const report = limitAsync(
  (store: AppStore, data: ScheduledReminders) => callApi({ url: '/reminders/scheduled', method: 'PUT', data }, store),
  1,
);

async function checkInBackground(store: AppStore): Promise<void> {
  if (selectToken(store.getState()) === null) return;
  const gateway = openGateway(store);
  await gateway.register(selectDeviceId(store.getState()));
  await gateway.collect((payload) => present(store, payload));

  // The server's list knows nothing of a switch that is still waiting here.
  if (selectWaitingEdits(store.getState()).length > 0) return;
  const fetching = notificationApi.endpoints.reminders.initiate(undefined, { subscribe: false, forceRefetch: true });
  await holdReminders(store, await store.dispatch(fetching).unwrap());
}

function followSignIn(store: AppStore): void {
  let { userId } = store.getState().session;
  function settle(hasLeft: boolean): void {
    inTurn(async () => {
      if (hasLeft) await systemAlerts.clear();
      await systemAlerts.backgroundTask?.setEnabled(userId !== null);
    }).catch(console.warn);
  }

  settle(userId === null);
  store.subscribe(() => {
    const before = userId;
    ({ userId } = store.getState().session);
    if (userId !== before) settle(before !== null);
  });
}

/** Sets up what must work with no screen: the background task, and clearing the device at sign-out. */
export function prepareDelivery({ store, whenRestored }: { store: AppStore; whenRestored: Promise<void> }): void {
  systemAlerts.backgroundTask?.define(() => whenRestored.then(() => checkInBackground(store)));
  void whenRestored.then(() => followSignIn(store));
}
