import type { ClockTime } from '@kayoeru/contract/time';

const [SUNDAY, WEDNESDAY, FRIDAY, SATURDAY] = [0, 3, 5, 6];

export type EventKind = readonly [
  title: string,
  weekday: number,
  from: ClockTime,
  to: ClockTime,
  venue: string,
  audience: string,
];

/** What schools hold all the year round. */
export const REGULAR_EVENTS: readonly EventKind[] = [
  ['学校説明会', SATURDAY, '10:00', '11:30', '本校 講堂', '小学5・6年生'],
  ['部活動体験会', SUNDAY, '13:30', '15:30', '本校 体育館ほか', '小学4〜6年生'],
  ['イブニング説明会', FRIDAY, '18:30', '19:30', '本校 視聴覚室', '保護者'],
  ['体験授業', SATURDAY, '10:00', '12:00', '本校 理科棟', '小学4〜6年生'],
  ['少人数説明会', WEDNESDAY, '10:30', '12:00', '本校 図書館', '保護者'],
  ['個別相談会', SATURDAY, '14:00', '16:00', '本校 会議室', '全学年'],
];

/** The big event whose booking opens in each month, from January. */
export const SEASONAL_EVENTS: readonly EventKind[] = [
  ['新6年生向け説明会', SUNDAY, '10:00', '11:30', '本校 講堂', '小学5年生'],
  ['入試体験会', SUNDAY, '09:00', '12:00', '本校 各教室', '小学4・5年生'],
  ['春のオープンスクール', SATURDAY, '10:00', '14:00', '本校', '全学年'],
  ['はじめての学校説明会', SATURDAY, '14:00', '15:30', '本校 講堂', '全学年'],
  ['体育祭', SATURDAY, '09:00', '15:00', '本校 グラウンド', '全学年'],
  ['オープンキャンパス', SUNDAY, '09:30', '14:30', '本校', '小学4〜6年生'],
  ['夏休み体験授業', SATURDAY, '09:30', '12:00', '本校 理科棟', '小学4〜6年生'],
  ['秋の学校説明会', SATURDAY, '10:00', '11:30', '本校 講堂', '小学5・6年生'],
  ['文化祭', SUNDAY, '09:00', '16:00', '本校', '全学年'],
  ['入試説明会', SATURDAY, '14:00', '15:30', '本校 講堂', '小学6年生'],
  ['プレテスト', SUNDAY, '08:30', '12:00', '本校 各教室', '小学6年生'],
  ['入試直前説明会', SATURDAY, '10:00', '11:30', '本校 講堂', '小学6年生'],
];

/** What a school adds when the others have filled up. */
export const EXTRA_EVENT: EventKind = ['追加説明会', SUNDAY, '14:00', '15:30', '本校 視聴覚室', '全学年'];
