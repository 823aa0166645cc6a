import { render, screen, userEvent } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { NearbyStations } from './NearbyStations';

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const STATIONS = [
  ['東京', 35.681, 139.767],
  ['元住吉', 35.564, 139.654],
  ['武蔵小杉', 35.576, 139.66],
  ['新丸子', 35.581, 139.662],
].map(([name, lat, lng]) => ({ id: name, name, lat, lng, kana: '', romaji: null, prefecture: 'tokyo', lines: [] }));

const onPick = jest.fn();

async function locate({ granted = true, position }) {
  requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted });
  getCurrentPositionAsync.mockReset().mockImplementation(position);
  render(<NearbyStations stations={STATIONS} onPick={onPick} />);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await userEvent.press(screen.getByText('現在地からさがす'));
}

const at = (latitude, longitude) => async () => ({ coords: { latitude, longitude } });

test('suggests the three nearest stations, and leaves the choice to the user', async () => {
  await locate({ position: at(35.577, 139.66) });
  const distances = await screen.findAllByText(/km$/);
  expect(distances.map(({ props }) => props.children)).toEqual(['0.1 km', '0.5 km', '1.5 km']);
  expect(onPick).not.toHaveBeenCalled();

  await userEvent.press(distances[0]);
  expect(onPick).toHaveBeenCalledWith(expect.objectContaining({ name: '武蔵小杉' }));
});

test('takes no position when permission is denied, and points to the search', async () => {
  await locate({ granted: false });
  expect(await screen.findByText(/許可されていません。駅名を入力/)).toBeOnTheScreen();
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([
  ['location services are off', () => Promise.reject(new Error('Disabled')), /取得できませんでした/],
  ['the phone is in Osaka', at(34.702, 135.496), /対象エリアの駅がありません/],
])('says so when %s', async (_, position, message) => {
  await locate({ position });
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
