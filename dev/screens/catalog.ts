import type { Localized } from '@kayoeru/contract/language';

/** `beginner` has a home station and nothing else. `newcomer` has not even that. */
export type Visitor = 'family' | 'beginner' | 'newcomer' | 'teacher' | 'idleTeacher' | 'stranger';

export interface Step {
  role: 'button' | 'link' | 'radio' | 'switch' | 'textbox' | 'searchbox';
  /** A pattern for the control's name. The first control that matches is taken. */
  name: Localized;
  /** Typed into the control, which is otherwise tapped. */
  text?: string;
}

export interface ScreenEntry {
  path: string;
  visitor?: Visitor;
  steps?: Step[];
  /** It shows what the server sends, so it can also be empty, loading, failed and offline. */
  isRemote?: boolean;
}

function tap(role: Step['role'], ja: string, en = ja): Step {
  return { role, name: { ja, en } };
}

const SCHOOL = '/schools/tsukimizaka';
const MAP = tap('radio', '地図', 'Map');
const STATION = { ...tap('searchbox', '駅名', 'Station'), text: 'むさし' };
const schoolNamed = (text: string): Step => ({ ...tap('searchbox', '学校名', 'School'), text });

/** Every screen and sheet. `:event`, `:question` and `:interview` stand for one of the sample family's. */
export const SCREENS: Record<string, ScreenEntry> = {
  'sign-in': { path: '/sign-in', visitor: 'stranger' },
  'sign-in-code': {
    path: '/sign-in',
    visitor: 'stranger',
    steps: [
      { ...tap('textbox', 'メール', 'E-mail'), text: 'hanako@kayoeru.test' },
      tap('button', 'メールで', 'with e-mail'),
    ],
  },
  'sign-in-link': { path: '/sign-in?code=example', visitor: 'stranger' },
  'onboarding-station': { path: '/', visitor: 'newcomer', steps: [STATION] },
  'onboarding-criteria': { path: '/', visitor: 'newcomer', steps: [STATION, tap('button', '武蔵小杉')] },
  home: { path: '/', isRemote: true },
  notifications: { path: '/notifications', isRemote: true },
  calendar: { path: '/calendar', isRemote: true },
  'calendar-agenda': { path: '/calendar', steps: [tap('radio', 'リスト表示', 'Agenda')] },
  'calendar-filter': { path: '/calendar', steps: [tap('button', '^学校$', '^School$')] },
  event: { path: '/events/:event', isRemote: true },
  'saved-events': { path: '/saved-events', isRemote: true },
  subscription: { path: '/saved-events', steps: [tap('button', 'カレンダーアプリ', 'Subscribe')] },
  'event-alerts': { path: '/event-alerts', isRemote: true },
  search: { path: '/search', isRemote: true },
  'search-filters': { path: '/search', steps: [tap('button', '絞り込み', 'Filters')] },
  'search-no-match': { path: '/search', steps: [schoolNamed('どこにもない')] },
  map: { path: '/search', steps: [MAP], isRemote: true },
  'map-route': { path: '/search', steps: [schoolNamed('月見坂'), MAP, tap('button', '月見坂女子')] },
  'map-no-match': { path: '/search', steps: [schoolNamed('どこにもない'), MAP] },
  school: { path: SCHOOL, isRemote: true },
  'school-history': { path: `${SCHOOL}?tab=history` },
  'school-exams': { path: `${SCHOOL}?tab=exams` },
  'school-events': { path: `${SCHOOL}?tab=events` },
  'school-memo': { path: `${SCHOOL}?tab=memo` },
  browser: { path: '/news', steps: [tap('link', '.')] },
  favorites: { path: '/favorites', isRemote: true },
  'favorites-arranging': { path: '/favorites', steps: [tap('switch', '並べ替え', 'Reorder')] },
  memo: { path: '/memo/tsukimizaka', isRemote: true },
  'compare-picker': { path: '/compare', isRemote: true },
  compare: { path: '/compare?ids=tsukimizaka,aoino,shiomino', isRemote: true },
  more: { path: '/more' },
  news: { path: '/news', isRemote: true },
  interviews: { path: '/interviews', isRemote: true },
  interview: { path: '/interviews/:interview', isRemote: true },
  questions: { path: '/questions', isRemote: true },
  'my-questions': { path: '/questions', steps: [tap('radio', '自分の質問', 'My questions')], isRemote: true },
  ask: { path: '/questions', steps: [tap('button', '残り', 'left')] },
  answer: { path: '/questions/:question', isRemote: true },
  inbox: { path: '/inbox', visitor: 'teacher', isRemote: true },
  'inbox-capacity': { path: '/inbox', visitor: 'teacher', steps: [tap('button', '上限を変更', 'Change capacity')] },
  'inbox-answer': { path: '/inbox', visitor: 'teacher', steps: [tap('button', '前', 'ago')] },
  settings: { path: '/settings' },
  'settings-station': { path: '/settings', steps: [tap('button', '最寄り駅', 'Home station')] },
  'settings-start': { path: '/settings', steps: [tap('button', '始業時刻', 'start time')] },
  'sign-out': { path: '/settings', steps: [tap('button', 'ログアウト', 'Sign out')] },
  'delete-account': { path: '/settings', steps: [tap('button', 'アカウントを削除', 'Delete account')] },
  contact: { path: '/contact' },
  credits: { path: '/credits' },
  'not-found': { path: '/nowhere' },
};
