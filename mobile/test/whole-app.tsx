import { mkdirSync } from 'node:fs';
import type { ScreenEntry, Step } from '@kayoeru/dev/screens/catalog';
import type { Stage } from '@kayoeru/dev/screens/stage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { ScrollView, StyleSheet, View } from 'react-native';
import { languageChosen } from '@/core/store/device';
import { signedIn, signedOut } from '@/core/store/session';
import type { AppStore } from '@/core/store/state';
import { startNodeService } from './node-service';

// The router's helper mocks it, and the mock lacks what dragging needs.
jest.dontMock('react-native-reanimated');

// The server warns if the web app's folder is missing.
mkdirSync('dist/web', { recursive: true });
const starting = startNodeService<Stage>(
  `import { openStage } from '@kayoeru/dev/screens/stage'; process.send(await openStage());`,
);
const routes = getMockContext(`${__dirname}/../app`);
let stage: Stage;
let store: AppStore;

beforeAll(async () => {
  stage = await starting;
  // The app reads the server's address as it loads.
  process.env.EXPO_PUBLIC_API_URL = stage.url;
  for (const route of routes.keys()) routes(route);
  const opened = require('@/core/store/instance').openAppStore();
  await opened.whenRestored;
  store = opened.store;
  store.dispatch(languageChosen('ja'));

  // A real server answers when it will, and not within `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // What the list of schools and the table of favourites ask of their native views.
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation((_, tell) => tell(0, 0, 390, 300));
}, 600_000);

/** Starts the real routes on the real server and its sample, and goes to a screen. */
export async function openScreen({ path, visitor = 'family', steps = [] }: ScreenEntry) {
  const user = stage.visitors[visitor];
  store.dispatch(signedOut());
  if (user) store.dispatch(signedIn({ token: user.token, userId: user.id }));
  // `renderRouter` would put the requests on fake timers.
  render(<ExpoRoot context={routes} location={path.replace(/:\w+/, (name) => stage.ids[name])} />);
  for (const step of steps) await take(step);
}

async function take({ role, name: { ja }, text }: Step) {
  const name = new RegExp(ja);
  const [control] = await eventually(() =>
    text === undefined ? screen.getAllByRole(role, { name, disabled: false }) : screen.getAllByLabelText(name),
  );
  if (text === undefined) fireEvent.press(control);
  else fireEvent.changeText(control, text);
}

/** Waits until no request is under way or has failed, and the check passes. */
export function eventually<Found>(check: () => Found): Promise<Found> {
  function attempt() {
    layOut();
    const { queries, mutations } = store.getState().api;
    expect(Object.values({ ...queries, ...mutations }).filter(({ status }) => status !== 'fulfilled')).toEqual([]);
    return check();
  }
  return waitFor(attempt, { interval: 200 });
}

const measured = new WeakSet();

/** Nothing has a size here, and the map and the charts wait to be told theirs. */
function layOut() {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    if (measured.has(view)) continue;
    measured.add(view);
    const layout = { x: 0, y: 0, width: 390, height: StyleSheet.flatten(view.props.style)?.flex ? 760 : 120 };
    act(() => void view.props.onLayout({ nativeEvent: { layout }, persist() {} }));
  }
}
