import { fireEvent, screen } from '@testing-library/react-native';
import { Button, Linking, Platform } from 'react-native';
import { pressBackButton } from '@/test/back-button';
import { renderPart } from '@/test/render';
import { BrowserScreen } from './BrowserScreen';
import { openedPage, useOpenLink } from './links';

const open = (url: string) => renderPart(<BrowserScreen />, (store) => store.dispatch(openedPage.set(url)));

beforeEach(() => jest.spyOn(Linking, 'openURL').mockClear());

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

const PDF = 'https://school.example/news/募集要項.PDF?v=2';

test('a link to a PDF opens in place on iOS, and in the system on Android', async () => {
  await open('https://school.example/');
  expect(screen.getByTestId('page').props.onShouldStartLoadWithRequest({ url: PDF })).toBe(Platform.OS === 'ios');
  expect(Linking).toHaveProperty('openURL.mock.calls', Platform.OS === 'ios' ? [] : [[PDF]]);
});

if (Platform.OS === 'android') {
  test('news that is a PDF opens no blank page', async () => {
    function News() {
      const openLink = useOpenLink();
      return <Button title="News" onPress={() => openLink(PDF)} />;
    }
    await renderPart(<News />);
    fireEvent.press(screen.getByRole('button'));
    expect(Linking).toHaveProperty('openURL.mock.calls', [[PDF]]);
    expect(screen).toHavePathname('/');
  });

  test("the back button goes through the site's pages before it leaves them", async () => {
    await open('https://school.example/');
    const arrive = (canGoBack: boolean) =>
      fireEvent(screen.getByTestId('page'), 'navigationStateChange', { url: 'https://school.example/', canGoBack });
    arrive(true);
    expect(pressBackButton()).toBe(true);
    arrive(false);
    expect(pressBackButton()).toBe(false);
    expect(require('react-native-webview').goBack).toHaveBeenCalledTimes(1);
  });
}
