import { SCREENS } from '@kayoeru/dev/screens/catalog';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';
import { pressBackButton } from './back-button';
import { eventually, openScreen } from './whole-app';

const text = (words: string | RegExp) => () => screen.queryAllByText(words);
const label = (words: string | RegExp) => () => screen.queryAllByLabelText(words);
const part = (testID: string) => () => screen.queryAllByTestId(testID, { includeHiddenElements: true });

/** For each screen of the catalogue, something that shows only once it has all that it needs. */
const SIGHTS: Record<string, () => unknown[]> = {
  'sign-in': label('メールアドレス'),
  'sign-in-code': text('hanako@kayoeru.test'),
  'sign-in-link': text('かよえるにログイン'),
  'onboarding-station': text('武蔵浦和'),
  'onboarding-criteria': label('標準の始業時刻'),
  home: text('今日のニュース'),
  notifications: text(/コンパス先生から回答/),
  calendar: label(/イベント\d+件/),
  'calendar-agenda': label(/^通知：/),
  'calendar-filter': text('汐見野中等'),
  event: text('変更履歴'),
  'saved-events': text('これから'),
  subscription: text('リンクを作成'),
  'event-alerts': text(/\d+件中 \d+件オン/),
  search: text(/\d\d:\d\d に出発/),
  'search-filters': text(/\d+校を表示/),
  'search-no-match': text('この条件を外す'),
  map: label(/^月見坂女子中学校・偏差値/),
  'map-route': part('route-leg'),
  'map-no-match': text(/この時間で通える学校はありません/),
  school: text('東京メトロ日比谷線'),
  'school-history': part('bars'),
  'school-exams': text(/第1回・4科/),
  'school-events': label(/^通知：.*月見坂女子/),
  'school-memo': () => screen.queryAllByDisplayValue(/.{20}/),
  browser: part('page'),
  favorites: text(/図書館が広い/),
  'favorites-arranging': label('葵野学院中学校を上へ'),
  memo: () => screen.queryAllByDisplayValue(/.{20}/),
  'compare-picker': text('みなも国際中学校'),
  compare: part('lines'),
  more: text('parent@kayoeru.test'),
  news: text(/中学校$/),
  interviews: text(/失敗した実験のレポート/),
  interview: text(/この学校を選んだ決め手は/),
  questions: text('はにわ先生'),
  'my-questions': text('速さの問題で図をかきたがりません'),
  ask: label(/^質問の内容/),
  answer: text(/午後入試のいちばんの価値/),
  inbox: text('過去問で時間が足りなくなります'),
  'inbox-capacity': label('1件増やす'),
  'inbox-answer': label(/^回答（/),
  settings: text('武蔵小杉'),
  'settings-station': text('現在地からさがす'),
  'settings-start': label('標準の始業時刻'),
  'sign-out': text('ログアウトしますか？'),
  'delete-account': text('完全に削除する'),
  contact: () => screen.queryAllByDisplayValue('parent@kayoeru.test'),
  credits: text('Noto Sans JP'),
  'not-found': text('ページが見つかりません'),
};

async function show(name: string) {
  await openScreen(SCREENS[name]);
  await eventually(() => expect(SIGHTS[name]()).not.toHaveLength(0));
}

/** A browser shows such words, and a phone drops them. */
function wordsOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text').flatMap(({ children }) =>
    children.flatMap(function words(child) {
      if (typeof child === 'string') return child;
      return typeof child.type === 'string' ? [] : child.children.flatMap(words);
    }),
  );
}

test.each(Object.keys(SCREENS))('%s is shown with the sample', async (name) => {
  expect(SIGHTS).toHaveProperty([name]);
  await show(name);
  expect(wordsOutsideText()).toEqual([]);
});

test("a link in a teacher's answer opens in the web view", async () => {
  await show('answer');
  const link = screen.getByText(/^http/);
  const uri = link.props.children;
  fireEvent.press(link, { preventDefault() {} });
  expect(await screen.findByTestId('page')).toHaveProp('source', { uri });
});

test('a sheet gives way to the page that a notification opens', async () => {
  const sheet = () => screen.queryByText('質問を送る', { includeHiddenElements: true });
  await show('ask');
  act(() => router.push('/notifications'));
  await eventually(() => expect(sheet()).toBeNull());
  act(() => router.back());
  await eventually(() => expect(sheet()).toBeOnTheScreen());
});

test("a screen reader says a form's error", async () => {
  await show('contact');
  fireEvent.press(screen.getByText('送信する'));
  await screen.findByText('入力してください。');
  expect(AccessibilityInfo).toHaveProperty('announceForAccessibility.mock.lastCall', ['入力してください。']);
});

if (Platform.OS === 'android') {
  const steps = ['sign-in-code', 'sign-in-link', 'onboarding-criteria', 'map-route'];
  test.each(steps)('the back button goes one step back from %s', async (from) => {
    await show(from);
    expect(pressBackButton()).toBe(true);
    await eventually(() => expect(SIGHTS[from]()).toHaveLength(0));
  });
}
