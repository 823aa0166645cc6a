import type { CapacityStatus } from '@kayoeru/contract/event';
import { BOOKING_WORD } from './labels';

/** `closed` is 受付終了, which means full only while the booking period lasts. */
export type Seats = Exclude<CapacityStatus, 'unknown'> | 'closed';

const SEAT_WORDS: [Seats, RegExp][] = [
  ['cancelled_event', /中止|取り?[や止]め|開催を?見[送合]|(?:開催|実施)(?:いた)?しません|延期/],
  [
    'available',
    /(?:受付|予約|申し?込み?)を?再開|増席|追加(?:受付|募集)中|(?:空き|空席|キャンセル)が(?:出|で)(?:まし|たため)/,
  ],
  [
    'full',
    /満席|満員|満了|定員(?:に?達|に?到達|締切|とな[りっ]|にな[りっ])|キャンセル待ち|(?:残席?|残り|空席|空き)[数は:]? ?(?:0(?!\d)|なし|無し|が?ありません)/,
  ],
  [
    'closed',
    new RegExp(`(?:${BOOKING_WORD}|募集)[はを]?(?:終了|停止)|締め?切(?:りました|らせて|済)|^(?:受付)?[締〆]切$`),
  ],
  [
    'available',
    /(?:受付|募集)中|受け?付け?(?:し)?て(?:い|おり)ます|(?:予約|申込)可能?(?![\p{Script=Han}ぁ-ん])|残(?:り|席)(?:わず|僅)か?|残少|(?:残席|残り|空席|残)[数:]? ?[1-9]\d*(?![\d日])|(?:空席|空き|残席|余裕)が?(?:あり|有)/u,
  ],
];
const ANY_SEAT_WORD = new RegExp(SEAT_WORDS.map(([, words]) => words.source).join('|'), 'u');

const CONDITION =
  /[毎例昨]年|[毎前]回|早期に|次第|場合|[のた]際|とき|時点|可能性|ことが|ことも|ると|たら|れば|[荒雨悪]天(?!候?(?:の?ため|により|が予))|[席員止令]時|予想され(?:ます|る$)|やすい|かどうか|有無|判断は|(?:待ち|中止|延期)(?:の受付|等|など)?は.{0,10}ません|(?:待ち|中止)について$/;

const ONLY_SPOKEN_OF =
  /(?:中止|延期|満[席員])(?:の(?!お知らせ|ご案内|ため|為)|[等や]|など|また|でも|[とに]なる)|表示|待ち(?:をご利用|も)/;

/** What a sentence says about seats. A condition, or a legend of several states, says nothing. */
export function readSeats(sentence: string): Seats | undefined {
  if (!ANY_SEAT_WORD.test(sentence)) return undefined;
  const stated = sentence
    .replace(/([は、]) | (?=[のにと])/g, '$1')
    .split(/[()※【】 ](?!\d)/)
    .filter((phrase) => !CONDITION.test(phrase) && !ONLY_SPOKEN_OF.test(phrase))
    .join(' ');
  if (/[○◯△].*[×✕]|[×✕].*[○◯△]/.test(stated)) return undefined;
  return SEAT_WORDS.find(([, words]) => words.test(stated))?.[0];
}

/** A value under a label such as 残席, where a mark or a number is enough. */
export function readSeatMark(value: string): Seats | undefined {
  if (/^(?:[×✕✖☓xX満]|0[席名組人]?|なし)$/.test(value)) return 'full';
  return /^(?:[○◯〇◎△▲]|[1-9]\d*[席名組人]?|あり)$/.test(value) ? 'available' : undefined;
}
