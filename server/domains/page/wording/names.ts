import { matchesOf } from '../../../core/japanese-date/plain-text';
import { BOOKING_WORD } from './labels';

export interface Name {
  text: string;
  /**
   * An `activity`, such as 校内見学, may be an event or a part of one. A `listing` heads events without naming one.
   * `unrelated` is known to be something else, such as an exam or a ceremony.
   */
  kind: 'event' | 'activity' | 'listing' | 'unrelated' | 'unknown';
}

const EVENT =
  '(?:説明|相談|見学|体験|報告|解説|発表|演奏|講演|座談|勉強|学習|運動|体育大?)会|祭(?!日)り?|フェスティバル|フェスタ|フェア|バザー|ガイダンス|オープン ?・?(?:キャンパス|スクール|デー|デイ|クラス)|open ?(?:campus|school|day)|模試|(?:模擬|プレ|体験|トライアル|チャレンジ)(?:入試|テスト|試験)|入試(?:問題)?体験';
const ACTIVITY =
  '見学(?:ツアー)?|体験(?:授業|入学|入部|講座|教室|学習)?|(?:個別|入試|進学)相談|(?:授業|学校)公開|公開授業|(?:公開|対策|特別)講座|(?:過去問|問題)解説|ツアー|ワークショップ|セミナー|合唱コンクール|(?:実験|科学|理科|親子|工作)教室';
const HAS_EVENT = new RegExp(EVENT, 'i');
const HAS_ACTIVITY = new RegExp(ACTIVITY);

const LISTING = /イベント|公開行事|入試(?:関連)?行事|受験生|event/i;
const MIXED_LISTING = /[・&/] ?(?:入試|学校|公開)?(?:イベント|行事)|^(?:入試|学校|公開)?(?:イベント|行事) ?[・&/]/;
const UNRELATED =
  /式|記念日|休日|試験|考査|テスト|休[業校館暇]|休み(?:$|期間)|閉[室鎖校庁]|旅行|合宿|遠足|研修|面談|出願|願書|選[抜考]|招集|合格|手続|要項|入試(?:日程|結果|概要)?$|検査|学費|動画|販売|配布|(?<!ライブ|生|同時|オンライン)配信|資料請求/;
const NOT_THE_EVENT_ITSELF =
  /メンテナンス|システム停止|できない|不可(?:日|期間)|休止|除外日|準備(?:日|$)|片付|代休|予行|(?:型|チャレンジ)入試$|[・&/]入試(?:日程|情報)?$|^入試[・&/]|会の?(?:動画|資料|アンケート|参加[率者])/;
const SCHOOL_LIFE =
  /[年月]間(?:行事|予定)|行事予定|月の(?:行事|予定)|^学校(?:行事|生活)$|(?:学校|学年)(?:だより|便り|通信)|手続|入学まで/;
const FOR_VISITORS =
  /学校(?:説明|見学)|入試|受験|体験入学|小学|オープン|公開|祭|フェスティバル|運動会|(?:授業|部活動?|クラブ)(?:体験|見学)|体験授業/;
// These divide a page without naming anything.
const SIGNPOST =
  /^(?:[\d\p{P}\p{S} ]*|.|\d+[年月名組]度?|[春夏秋冬前後]期?|.学期|new|pdf.*|記|目次|以上|未定|終了|なし|不要|無料|必要|中学校?|(?:校内|校外|学内|学外|外部|本校).{0,3})$|日程|予定|概要|詳細|詳しく|こちら|案内|お知らせ|ニュース|新着|情報|一覧|スケジュール|について|注意|お願い|アクセス|定員|予約|申し?込|受付|開催|方へ|学校$|。$|more|news|topics|schedule|information/iu;

const LEADING =
  /^(?:[^\p{L}\d「『(【]+|\(?\d\d?[.) ] ?|(?:20\d\d|令和 ?\d\d?|R\d\d?) ?(?:\([^)]*\))?年度?(?:入試|入学|実施)?(?:生?向け|用)?(?= )|(?:20\d\d|令和\d\d?)年度?)+/u;
const TRAILING = new RegExp(
  `(?:[ ・の&/、:～→|!-]|[(【]|ご?案内|お知らせ|について|日程|日時|情報|一覧|概要|詳細|予定|開催|実施|変更|追加|中止|延期|スケジュール|空[席き]状況|満[席員](?:御礼)?|残りわずか|キャンセル待ち|NEW|[おご]?${BOOKING_WORD}(?:中|終了|開始|フォーム|ページ|状況)?|は?こちら(?:から)?|等|など)$`,
);
const LONGEST_NAME = 60;

/** What a heading, a cell or a short line names. */
export function readName(words: string): Name | undefined {
  if (words.length > LONGEST_NAME) return undefined;
  if (NOT_THE_EVENT_ITSELF.test(words)) return { text: words, kind: 'unrelated' };
  if (MIXED_LISTING.test(words)) return { text: trimName(words.replace(MIXED_LISTING, '')), kind: 'listing' };
  if (HAS_EVENT.test(words)) return { text: trimName(subjectOf(words)), kind: 'event' };
  if (HAS_ACTIVITY.test(words)) return { text: trimName(words), kind: 'activity' };
  if (LISTING.test(words)) return { text: words, kind: 'listing' };
  if (UNRELATED.test(words) || SCHOOL_LIFE.test(words)) return { text: words, kind: 'unrelated' };
  return SIGNPOST.test(words) ? undefined : { text: trimName(words), kind: 'unknown' };
}

/** The event in the title of a notice, such as 台風接近に伴う文化祭の対応. */
function subjectOf(words: string): string {
  const names = /に(?:伴|係|関|おけ)|の対応|のお願い|変更/.test(words) ? findNames(words) : [];
  return names.find(({ kind }) => kind === 'event')?.text ?? words;
}

function trimName(words: string): string {
  let name = words.replace(/^[【「『<〈《[(]([^】」』>〉》\])]+)[】」』>〉》\])](?=$|の)/, '$1').replace(LEADING, '');
  while (TRAILING.test(name)) name = name.replace(TRAILING, '');
  return name;
}

export const ROUND = /第 ?[\d一二三四五六七八九十]{1,2} ?回/;

const NAME_IN_PROSE = new RegExp(
  `(?:${ROUND.source}の? ?)?(?:[「『][^」』]{0,30}(?:${EVENT}|${ACTIVITY})[^」』]{0,20}[」』]|(?:[春夏秋冬](?:休みの?|の))?[\\p{Script=Han}ァ-ヶーa-z]{0,16}(?:${EVENT}|${ACTIVITY})会?(?:\\(${ROUND.source}\\)|[「『][^」』]{1,20}[」』])?)`,
  'giu',
);

/** The events that a sentence mentions, each with its place in the sentence. */
export function findNames(sentence: string): (Name & { start: number })[] {
  if (!namesEvent(sentence)) return [];
  return matchesOf(NAME_IN_PROSE, sentence).map(({ 0: words, index }) => ({
    text: words
      .replace(/^(?:本校|当日|次回|今年度|本年度|開催|実施|予定|終了後)+/, '')
      .replace(/^[「『](.*)[」』]$/, '$1'),
    kind: HAS_EVENT.test(words) ? 'event' : 'activity',
    start: index,
  }));
}

export function namesEvent(text: string): boolean {
  return HAS_EVENT.test(text) || HAS_ACTIVITY.test(text);
}

/** Whether a name is that of an event for visitors, though it stands under a heading about something else. */
export function isEventDespite(heading: string, name: string): boolean {
  return namesEvent(name) && (!SCHOOL_LIFE.test(heading) || FOR_VISITORS.test(name));
}

/** A name that may well stand over several different events: 説明会, or 説明会・見学会. */
export function isBroadName(name: string): boolean {
  return name === '説明会' || name.split(/[・&/、と]|および|及び/).filter(namesEvent).length > 1;
}
