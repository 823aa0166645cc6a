import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderPart } from '@/test/render';
import { BrowserScreen } from './BrowserScreen';
import { openedPage } from './links';

const open = (url: string) => renderPart(<BrowserScreen />, (store) => store.dispatch(openedPage.set(url)));

test('names the host that the user has reached, and hands that page to the system browser', async () => {
  await open('https://school.example/');
  expect(screen.getByTestId('page')).toHaveProp('source', { uri: 'https://school.example/' });

  fireEvent(screen.getByTestId('page'), 'navigationStateChange', {
    url: 'http://booking.example/list',
    canGoBack: true,
  });
  expect(screen.getByRole('heading')).toHaveTextContent('booking.example');
  expect(screen.getByText('Not secure')).toBeVisible();

  fireEvent.press(screen.getByLabelText('Open in browser'));
  expect(Linking).toHaveProperty('openURL.mock.calls', [['http://booking.example/list']]);
});

test('a page cannot lead into another app', async () => {
  await open('https://school.example/');
  const allows = (url: string) => screen.getByTestId('page').props.onShouldStartLoadWithRequest({ url });
  expect(['https://a.example/', 'intent://x', 'kayoeru://sign-in', 'file:///etc'].map(allows)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('only http and https open', async () => {
  await open('javascript:alert(1)');
  expect(screen.getByText('This link cannot be opened')).toBeVisible();
  expect(screen.queryByTestId('page')).toBeNull();
});
