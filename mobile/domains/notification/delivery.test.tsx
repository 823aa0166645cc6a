import type { Reminder } from '@kayoeru/contract/notification';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import * as mainLayout from '@/app/(main)/_layout';
import { type ApiRequest, callApi } from '@/core/network/client';
import { openAppStore } from '@/core/store/instance';
import { connectionChanged } from '@/core/store/runtime';
import { signedIn, signedOut } from '@/core/store/session';
import { anEvent } from '@/test/events';
import { PERMISSIONS, centre, centreModule } from '@/test/notification-centre';
import { EventScreen } from '../event/EventScreen';
import { RootLayout } from '../shell/RootLayout';
import { prepareDelivery } from './delivery';

jest.mock('@/core/network/client', () => ({ ...jest.requireActual('@/core/network/client'), callApi: jest.fn() }));
jest.mock('@/core/theme/fonts', () => ({ useTypeface: () => true }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const NOW = '2037-05-09T10:00:00+09:00';
const event = anEvent({ bookingOpensAt: '2037-05-10' });
const about = { body: event.title, eventId: event.id, schoolId: event.schoolId, questionId: null };
const seat = { ...about, id: '7', kind: 'seat_opened', title: 'A seat has opened' };
const reminderOn = (day: string): Reminder => ({
  ...about,
  key: day,
  at: `${day}T09:00:00+09:00`,
  kind: 'booking_today',
  title: 'Booking opens today',
});
const profile = { language: 'en', homeStation: {}, notifySeats: true, notifyBooking: true, notifyChanges: true };

const { store, whenRestored } = openAppStore();
prepareDelivery({ store, whenRestored });
const wake = jest.mocked(defineTask).mock.calls[0]![1] as () => Promise<string>;

/** By address: what the backend answers, and what it was last sent. */
let replies: Record<string, unknown>;
let sent: Record<string, unknown>;

beforeAll(async () => {
  await whenRestored;
  jest.useFakeTimers();
});
beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
  AppState.currentState = 'active';
  centre.permission = PERMISSIONS.granted;
  centre.areChannelsOff = false;
  sent = {};
  replies = {
    '/profile': profile,
    '/favorites': { favorites: [{ schoolId: event.schoolId, school: event.school }] },
    '/events': { events: [event] },
    '/reminders': { asOf: NOW, reminders: [reminderOn('2037-05-10')] },
    '/notifications/feed': { cursor: '0', notifications: [] },
  };
  jest.mocked(callApi).mockImplementation(async ({ url, method, data }: ApiRequest) => {
    if (!store.getState().runtime.isOnline || !(method || url in replies)) return { error: { kind: 'offline' } };
    if (method) sent[url] = data;
    return { data: replies[url] ?? {} };
  });
  store.dispatch(connectionChanged(true));
  store.dispatch(signedIn({ token: 'token', userId: 'parent' }));
});
afterEach(() => act(async () => void store.dispatch(signedOut())));

function launch(initialUrl = '/') {
  const nothing = () => null;
  const routes = {
    _layout: RootLayout,
    'sign-in': nothing,
    '+not-found': nothing,
    '(main)/_layout': mainLayout,
    '(main)/(tabs)/_layout': nothing,
    '(main)/(tabs)/index': nothing,
    '(main)/events/[id]': EventScreen,
  };
  // The router's helper installs new timers, and would drop the one on which the store waits to notify.
  jest.runOnlyPendingTimers();
  renderRouter(routes, { initialUrl });
  jest.setSystemTime(new Date(NOW));
}

const scheduledTimes = () => [...centre.scheduled.values()].map(({ trigger }: any) => trigger.date.toISOString());
const offer = (cursor: string) => (replies['/notifications/feed'] = { cursor, notifications: [seat] });

test('a closed app shows an alert once, and a tap on it starts the app on the event', async () => {
  AppState.currentState = 'background';
  offer('7');
  expect(await wake()).toBe('success');
  offer('8');
  await Promise.all([wake(), wake()]);
  expect(centre.tray).toMatchObject([{ content: { title: seat.title, interruptionLevel: 'timeSensitive' } }]);
  expect(sent['/notifications/shown']).toEqual({ ids: ['7'] });
  expect(registerTaskAsync).toHaveBeenLastCalledWith(expect.any(String), { minimumInterval: 15 });

  AppState.currentState = 'active';
  centre.tap(centre.tray[0]!);
  launch();
  expect(await screen.findByRole('heading', { name: event.title })).toBeVisible();
  expect(screen).toHavePathname('/events/talk');
  expect(centre.lastResponse).toBeNull();
  await waitFor(() => expect(sent['/notifications/read']).toEqual({ ids: ['7'] }));
});

test('an open app has the system show an alert, as a banner', async () => {
  offer('7');
  launch();
  await waitFor(() => expect(centre.tray).toHaveLength(1));
  expect(screen.queryByText(seat.title)).toBeNull();
  const [{ handleNotification }] = centreModule.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('a reminder moves with its booking date', async () => {
  await wake();
  expect(scheduledTimes()).toEqual(['2037-05-10T00:00:00.000Z']);
  const { key, at } = reminderOn('2037-05-12');
  replies['/reminders'] = { asOf: NOW, reminders: [reminderOn('2037-05-12')] };
  await wake();
  expect(scheduledTimes()).toEqual(['2037-05-12T00:00:00.000Z']);
  expect(sent['/reminders/scheduled']).toEqual({ reminders: [{ key, at }] });
});

test('a slow clock loses no reminder, and a fast one gets none twice', async () => {
  await wake();
  jest.setSystemTime(new Date('2037-05-10T09:02:00+09:00'));
  await wake();
  expect(sent['/reminders/scheduled']).toMatchObject({ reminders: [{ key: '2037-05-10' }] });

  jest.setSystemTime(new Date('2037-05-10T08:58:00+09:00'));
  replies['/reminders'] = { asOf: '2037-05-10T09:01:00+09:00', reminders: [] };
  await wake();
  expect(scheduledTimes()).toHaveLength(1);
});

test('a switch that is turned offline cancels its reminder at once, and brings it back', async () => {
  launch('/events/talk');
  await waitFor(() => expect(scheduledTimes()).toHaveLength(1));
  act(() => void store.dispatch(connectionChanged(false)));
  fireEvent.press(screen.getByText('Alerts for this event'));
  await waitFor(() => expect(scheduledTimes()).toHaveLength(0));
  fireEvent.press(screen.getByText('Alerts for this event'));
  await waitFor(() => expect(scheduledTimes()).toHaveLength(1));
});

test('permission is asked with the first favourite, and then reminders are scheduled', async () => {
  const { '/favorites': favorites } = replies;
  centre.permission = PERMISSIONS.unasked;
  replies['/favorites'] = { favorites: [] };
  replies['/schools/tsukimi'] = {
    ...event.school,
    lat: 35.6,
    lng: 139.7,
    prefecture: 'tokyo',
    type: 'private',
    gender: null,
    score: null,
    scoreSource: null,
    firstExamDate: null,
    commute: null,
  };
  launch('/events/talk');
  const add = await screen.findByText('Add to favourites');
  expect(centreModule.requestPermissionsAsync).not.toHaveBeenCalled();

  replies['/favorites'] = favorites;
  fireEvent.press(add);
  await waitFor(() => expect(scheduledTimes()).toHaveLength(1));
  expect(centreModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('without permission a closed app claims nothing, so that the e-mail goes', async () => {
  AppState.currentState = 'background';
  centre.permission = PERMISSIONS.denied;
  offer('7');
  await wake();
  expect(sent).toEqual({ '/reminders/scheduled': { reminders: [] } });
});

if (Platform.OS === 'android') {
  test('a channel that the user has turned off claims nothing either', async () => {
    AppState.currentState = 'background';
    centre.areChannelsOff = true;
    offer('7');
    await wake();
    expect(sent).toEqual({ '/reminders/scheduled': { reminders: [] } });
  });
}

test('without permission an open app shows the alert itself, and leads to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  centre.permission = PERMISSIONS.denied;
  offer('7');
  launch('/events/talk');
  expect(await screen.findByText(seat.title)).toBeVisible();
  fireEvent.press(await screen.findByText('Open the phone’s settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(centre.tray).toEqual([]);
});

test('signing out clears what is showing and scheduled, and ends the background task', async () => {
  offer('7');
  await wake();
  jest.mocked(unregisterTaskAsync).mockClear();
  store.dispatch(signedOut());
  await waitFor(() => expect(unregisterTaskAsync).toHaveBeenCalled());
  await wake();
  expect([centre.tray, scheduledTimes()]).toEqual([[], []]);
});
