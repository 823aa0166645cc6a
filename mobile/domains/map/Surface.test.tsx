import { act, fireEvent, screen } from '@testing-library/react-native';
import { intersection } from 'es-toolkit/array';
import { createRef, useState } from 'react';
import { Button, Platform } from 'react-native';
import { renderPart } from '@/test/render';
import { zoomed } from './geometry/camera';
import { areasOf, pinsOf } from './scene';
import { Surface } from './Surface';
import type { SurfaceHandle, SurfaceProps } from './surface-props';

jest.mock('./hooks', () => ({
  useGround: () => ({ data: { sea: '', tracks: [], stationDots: '', stations: [] } }),
}));

const OWN_KEY = `EXPO_PUBLIC_GOOGLE_MAPS_KEY_${Platform.OS.toUpperCase()}`;
const OTHER_KEY = `EXPO_PUBLIC_GOOGLE_MAPS_KEY_${Platform.OS === 'ios' ? 'ANDROID' : 'IOS'}`;
const schools: any[] = [
  { id: 'near', name: '月見坂', score: 58, lat: 35.74, lng: 139.7, commute: { minutes: 34 } },
  { id: 'far', name: '葵野', score: null, lat: 35.7, lng: 139.8, commute: { minutes: 47 } },
];

const home = { x: 0, y: 0 };
const station = { lat: 35.6, lng: 139.6, minutes: 20 };

function Explorer(props: Pick<SurfaceProps, 'ref' | 'onChoose'>) {
  const [limit, setLimit] = useState(40);
  const pins = pinsOf(schools, limit, []);
  const route = [{ points: [home, pins[0]], color: '#DA0442', isOnFoot: false }];
  const within = areasOf([station], schools);
  const scene = { home, pins, route, area: within(limit), band: within(limit + 10), chosenId: 'near' };
  const frame = { width: 390, height: 700, top: 150, bottom: 200 };
  return (
    <>
      <Button title="Longer" onPress={() => setLimit(45)} />
      <Surface {...props} scene={scene} frame={frame} firstCamera={{ ...home, scale: 1 / 100 }} />
    </>
  );
}

async function showMap(keyVariable: string) {
  process.env[keyVariable] = 'a key';
  const props = { ref: createRef<SurfaceHandle>(), onChoose: jest.fn() };
  await renderPart(<Explorer {...props} />);
  return props;
}

afterEach(() => {
  delete process.env[OWN_KEY];
  delete process.env[OTHER_KEY];
});

test("with a key, Google's map shows the pins, the areas and the route, and reports taps", async () => {
  const { onChoose } = await showMap(OWN_KEY);
  expect(screen.getByTestId('google').props.provider).toBe('google');
  expect(screen.getAllByTestId('polygon')).toHaveLength(5);
  expect(screen.getByTestId('polyline').props.strokeColor).toBe('#DA0442');
  expect(screen.getByText('58')).toBeOnTheScreen();

  const pin = screen.getByLabelText(/葵野.*47/);
  expect(pin.props.coordinate).toEqual({ latitude: expect.closeTo(35.7, 6), longitude: expect.closeTo(139.8, 6) });
  fireEvent.press(pin);
  const elsewhere = { latitude: 35.6, longitude: 139.6 };
  fireEvent.press(screen.getByTestId('google'), { nativeEvent: { action: 'marker-press', coordinate: elsewhere } });
  fireEvent.press(screen.getByTestId('google'), { nativeEvent: { coordinate: elsewhere } });
  expect(onChoose.mock.calls).toEqual([['far'], [undefined]]);
});

test("a zoom starts from wherever the user has moved Google's map", async () => {
  const { ref } = await showMap(OWN_KEY);
  fireEvent(screen.getByTestId('google'), 'regionChangeComplete', {
    latitude: 35.5,
    longitude: 139.6,
    latitudeDelta: 0.2,
    longitudeDelta: 0.2,
  });
  act(() => ref.current?.move((camera) => zoomed(camera, 2, { x: 0, y: -100 })));
  expect(require('react-native-maps').animateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: expect.closeTo(35.5, 6),
    longitude: expect.closeTo(139.6, 6),
    longitudeDelta: expect.closeTo(0.1, 6),
  });
});

test('a new limit reuses no area that has grown, and on Android no marker either', async () => {
  await showMap(OWN_KEY);
  const [area] = screen.getAllByTestId('polygon').slice(-1);
  const markers = screen.getAllByTestId('marker');
  fireEvent.press(screen.getByText(/longer/i));
  expect(screen.getAllByTestId('polygon').includes(area)).toBe(false);
  expect(intersection(markers, screen.getAllByTestId('marker')).length).toBe(
    Platform.OS === 'ios' ? markers.length : 0,
  );
});

test('without a key for this platform, the app draws the map itself', async () => {
  const { onChoose } = await showMap(OTHER_KEY);
  expect(screen.queryByTestId('google')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: /葵野/ }));
  expect(onChoose).toHaveBeenCalledWith('far');
});
