import type { EventType } from '@kayoeru/contract/event';

// The first that fits wins: 入試体験 is a trial exam, and a talk held during the festival is a talk.
const TYPE_WORDS: [EventType, RegExp][] = [
  [
    'trial_exam',
    /(?:入試|受験|適性検査|過去問)(?:問題|型)?.{0,2}(?:体験|チャレンジ|トライ|リハーサル|に挑戦)|(?:模擬|プレ|体験|トライアル|チャレンジ) ?(?:入試|試験|テスト|受験|適性)|模試|mock|trial exam/i,
  ],
  ['open_campus', /オープン ?・?(?:キャンパス|スクール|デー|デイ)|open ?(?:campus|school|day)/i],
  ['info_session', /説明会|相談会|個別相談|報告会|解説会|ガイダンス|フェア|briefing|info(?:rmation)? session/i],
  ['other', /体育祭|運動会|合唱祭|音楽祭|球技|スポーツ/],
  ['festival', /祭(?!日)|フェスティバル|フェスタ|festival|バザー/i],
  ['open_campus', /体験|見学|(?:授業|学校)公開|公開授業|ツアー|tour/i],
];

/** The kind of event that a title names. */
export function eventTypeOf(title: string): EventType {
  const plain = title.normalize('NFKC');
  return TYPE_WORDS.find(([, words]) => words.test(plain))?.[0] ?? 'other';
}
