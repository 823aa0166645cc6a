import { LRUCache } from 'lru-cache';
import { matchesOf } from '../../../core/japanese-date/plain-text';

/** What a label, such as a column's header, says that its value is. */
export type Field =
  | 'when'
  | 'end'
  | 'former'
  | 'booking'
  | 'deadline'
  | 'title'
  | 'content'
  | 'round'
  | 'venue'
  | 'audience'
  | 'seats'
  | 'openness'
  | 'note'
  | 'unrelated';

export const BOOKING_WORD = '(?:予約|申し?込み?|受け?付け?|エントリー|応募)';
export const DEADLINE_WORD = '(?:締め?切り?|〆切り?|期限)';
const BOOKING = `(?:web|ウェブ|ネット|インターネット|オンライン|事前|参加)?(?:[おご]?${BOOKING_WORD}・?){1,3}の?`;

const LABELS: [Field, string][] = [
  [
    'when',
    '(?:開催|実施|公開)?(?:予定)?(?:日時|日程|日にち|とき|日付|期日|年?月日|日|期間)(?:[・/]?時間)?|(?:開催|実施|開始|公開)?(?:時間帯?|時刻)|開始|変更後(?:の?日[時程])?|新日程|振替日|date|time',
  ],
  ['end', '終了(?:予定)?(?:時刻|時間)?'],
  ['former', '変更前(?:の?日[時程])?|旧日程'],
  ['seats', `(?:${BOOKING}|空席|空き|残席)?(?:状況|状態)|残席数?|空席|残り(?:人数|席数?|枠)?|残数|ステータス`],
  ['deadline', `(?:${BOOKING})?${DEADLINE_WORD}(?:日時?)?|${BOOKING}終了日時?`],
  ['booking', `${BOOKING}(?:開始|期間|方法)(?:予定)?(?:日時?|時刻|時間|時期)?|${BOOKING}(?:日時?)?|募集期間|entry`],
  ['title', '(?:イベント|行事|説明会|講座|催し)名称?|名称|タイトル|件名'],
  [
    'content',
    '(?:主な|実施|開催)?内容|テーマ|プログラム|講座|種別|種類|区分|同時開催|当日の(?:スケジュール|流れ|予定|内容|プログラム)|タイム(?:テーブル|スケジュール)',
  ],
  ['round', '回|回数|回次'],
  ['venue', '(?:開催|実施)?(?:会場|場所)|開催地|ところ|place|venue'],
  ['audience', '(?:参加)?対象(?:者|学年|児童)?|学年|参加資格'],
  ['openness', '(?:一般)?公開(?:の有無)?|見学(?:の?可否)?'],
  ['note', '備考|持ち?物|注意事項|定員|募集人[数員]|参加費|費用|所要時間'],
  [
    'unrelated',
    '(?:最終)?更新日時?|最終更新|[投掲][稿載]日時?|(?:試験|入試|検査|面接)日|出願(?:期間|締切|開始)日?|合格?否?発表日?|(?:入学)?手続き?(?:期間|締切|日)?|休[業校館](?:日|期間)|(?:配信|視聴|配布|販売|試験|考査|閉鎖)期間|(?:お?問い?合わ?せ|連絡)先?|開場(?:時[間刻])?|受付時[間刻]|集合(?:時[間刻]|場所)?|予備日|[主共]催|後援|抽選(?:日|結果|発表)|結果(?:発表|通知)日?|キャンセル(?:期限|締切)',
  ],
];

const WHOLE_LABELS = LABELS.map(([field, words]) => ({ field, pattern: new RegExp(`^(?:${words})$`, 'i') }));
const ANY_LABEL = LABELS.map(([, words]) => words).join('|');
const IS_LABEL = new RegExp(`^(?:${ANY_LABEL})$`, 'i');
const LONGEST_LABEL = 30;
const NEVER_A_LABEL = /^..[^(※]*(?:\d|】\p{L})/u;

// Anywhere but at the head of a cell, these are a badge, a button or a title.
const ONLY_AS_TERM = new RegExp(`^(?:${BOOKING}|(?:一般)?公開|見学|講座|entry|終了|締切|同時開催|[日回])$`, 'i');
const TERMS: [Field, RegExp][] = [
  ['title', /^(?:イベント|行事|催し|項目)$/],
  ['deadline', new RegExp(`^\\D{0,8}${BOOKING_WORD}の?(?:終了|${DEADLINE_WORD})[^ぁ-ん]{0,5}$`)],
  [
    'booking',
    new RegExp(`^\\D{0,8}${BOOKING_WORD}の?(?:開始|期間|スタート|(?:フォーム|サイト|ページ)公開)[^ぁ-ん]{0,5}$`),
  ],
  ['seats', /^残[席り数]\D*定員$/],
  ['when', /^(?:開催|実施)?(?:日[時程]?|時間)(?:[・/]?(?:日付|月日|曜日?|時間|開始|会場|場所|内容))+$/],
  ['end', /^時間終了$/],
  ['audience', /^対象[・/]/],
  ['content', /^内容[・/等]/],
];

/** The field that a text names, if it is a label and nothing more. */
export function fieldOfLabel(text: string, isTerm: boolean): Field | undefined {
  if (text.length > LONGEST_LABEL || /^\d+[月/:年.]\d/.test(text)) return undefined;
  if (isTerm) return fieldsOfTerms.memo(text) || undefined;
  return NEVER_A_LABEL.test(text) ? undefined : readLabel(text, false);
}

// A table repeats its headers for every row.
const fieldsOfTerms = new LRUCache<string, Field | false>({
  max: 500,
  memoMethod: (term) => readLabel(term, true) ?? false,
});

function readLabel(text: string, isTerm: boolean): Field | undefined {
  const bare = text.replace(/^\(?\d[.) ]|(?<=.)\([^)]*\)|※.*|^[^\p{L}\d]+|[^\p{L}\d]+$| /gu, '');
  if (!IS_LABEL.test(bare)) return isTerm ? TERMS.find(([, pattern]) => pattern.test(bare))?.[0] : undefined;
  if (!isTerm && ONLY_AS_TERM.test(bare)) return undefined;
  return WHOLE_LABELS.find(({ pattern }) => pattern.test(bare))?.field;
}

export interface Clause {
  field: Field | undefined;
  text: string;
}

const SPACED_LABEL =
  /(?<![\p{L}\d])(日(?= [時程])|期(?= 日)|時(?= 間)|会(?= 場)|場(?= 所)|対(?= 象)|内(?= 容)|定(?= 員)|申(?= 込)|予(?= 約)|備(?= 考)) /gu;
const LABEL_IN_LINE = new RegExp(
  `[【[<〈《](${ANY_LABEL})[】\\]>〉》]:?|(${ANY_LABEL}) ?(?::|\\.{3,})|(?<=^|[ (■□◆◇●○・※/])(${ANY_LABEL})[ /](?=[^はをがのにで])`,
  'gi',
);

/** Cuts a line at the labels inside it, as in 日時:6月12日 会場:講堂. */
export function splitAtLabels(line: string, field: Field | undefined): Clause[] {
  if (!/[^\d)][ :/】\]>〉》.]/.test(line)) return [{ field, text: line }];
  const text = line.includes(' ') ? line.replace(SPACED_LABEL, '$1') : line;
  const clauses: Clause[] = [];
  let open = { field, start: 0 };
  for (const { 0: label, 1: bracketed, 2: beforeColon, 3: spaced, index } of matchesOf(LABEL_IN_LINE, text)) {
    const next = fieldOfLabel(
      bracketed ?? beforeColon ?? spaced ?? '',
      spaced === undefined || spaced === '締切' || index <= 3,
    );
    const start = index + label.length;
    // In 13:30 受付開始 14:00 開始 the words follow their times.
    const followsItsValue =
      spaced !== undefined && /^(?:受付|開場|開始|集合)/.test(spaced) && /^\d\d?[:時]/.test(text.slice(start));
    if (!next || followsItsValue || (beforeColon?.length === 1 && index > 0)) continue;
    clauses.push({ field: open.field, text: text.slice(open.start, index).trim() });
    open = { field: next, start };
  }
  return [...clauses, { field: open.field, text: text.slice(open.start).trim() }].filter(
    (clause) => clause.text !== '',
  );
}
