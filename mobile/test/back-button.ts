import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const listeners = new Set<() => unknown>();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Presses Android's back button, and says whether the app took it. The newest listener is asked first. */
export function pressBackButton() {
  let isTaken = false;
  act(() => void (isTaken = [...listeners].reverse().some((listener) => listener())));
  return isTaken;
}
