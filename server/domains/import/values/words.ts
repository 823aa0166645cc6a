import type { CapacityStatus, EventType } from '@kayoeru/contract/event';
import type { ExamSlot, ScoreScale, Sex } from '@kayoeru/contract/exam';
import type { Prefecture } from '@kayoeru/contract/geography';
import type { Gender, SchoolType } from '@kayoeru/contract/school';
import { memoize } from 'es-toolkit';
import { spellingKey } from '../../../core/search-key';
import { eventTypeOf } from '../../page/event-type';
import type { PlainKind } from './kind';

/** One of some values, written as itself or as any of its words, which spaces separate. */
export function oneOf<Value extends string>(words: Record<Value, string>): PlainKind<Value> {
  const choices = Object.entries<string>(words).map(([value, list]) => [value, ...list.split(' ')]);
  const values = new Map(choices.flatMap((all) => all.map((word) => [spellingKey(word), all[0] as Value])));
  return {
    expected: `one of ${choices.map(([value, word]) => `${value} (${word})`).join(', ')}`,
    read: memoize((text: string) => values.get(spellingKey(text))),
  };
}

const answer = oneOf({
  yes: 'あり 有 有り はい 実施 可 ○ 〇 ◯ ◎ ● ✓ ✔ true t y 1 帰国 帰国生 帰国生入試',
  no: 'なし 無 無し いいえ 不可 × ✕ ✗ false f n 0 一般 一般入試',
});

export const yesOrNo: PlainKind<boolean> = {
  expected: answer.expected,
  read: (text) => answer.read(text) && answer.read(text) === 'yes',
};

export const prefecture = oneOf<Prefecture>({
  tokyo: '東京都 東京 13',
  kanagawa: '神奈川県 神奈川 14',
  chiba: '千葉県 千葉 12',
  saitama: '埼玉県 埼玉 11',
  ibaraki: '茨城県 茨城 8 08',
  tochigi: '栃木県 栃木 9 09',
});

export const schoolType = oneOf<SchoolType>({
  private: '私立 私',
  national: '国立 国',
  public: '公立 公 都立 県立 市立 区立 公立中高一貫 公立一貫',
});

export const gender = oneOf<Gender>({
  boys: '男子 男子校 男 boy male',
  girls: '女子 女子校 女 girl female',
  coed: '共学 共学校 男女共学 男女 共 共通 男女共通 別学 男女別学 both',
});

/** Null stands for both. */
export const sex: PlainKind<Sex | null> = {
  expected: 'one of boys (男子), girls (女子), both (男女)',
  read: (text) => {
    const value = gender.read(text);
    return value === 'coed' ? null : value;
  },
};

export const scale = oneOf<ScoreScale>({
  yotsuya: '四谷大塚 四谷 四ツ谷大塚 四谷大塚80 四谷80 合不合 合不合判定テスト Y yotsuya-otsuka',
  nichinoken: '日能研 日能研R4 N',
  shutoken: '首都圏模試 首都圏 首都模試 首都模 首都圏模試センター 合判模試 shutoken-moshi',
  sapix: 'サピックス サピ サピックスオープン S',
});

export const examSlot = oneOf<ExamSlot>({ am: '午前 午前入試 morning', pm: '午後 午後入試 afternoon' });

const namedEventType = oneOf<EventType>({
  info_session: '説明会',
  festival: '文化祭',
  open_campus: 'オープンキャンパス',
  trial_exam: '入試体験',
  other: 'その他',
});

/** Schools have endless Japanese names for their events, which are sorted as the crawler sorts them. */
export const eventType: PlainKind<EventType> = {
  expected: namedEventType.expected,
  read: (text) => namedEventType.read(text) ?? (/\P{ASCII}/u.test(text) ? eventTypeOf(text) : undefined),
};

export const capacityStatus = oneOf<CapacityStatus>({
  available: '受付中 予約受付中 予約可 空きあり 空き有 空き 空席あり 空席 残席あり 残りわずか 残席わずか ○ 〇 ◯ △',
  full: '満席 満員 満員御礼 空きなし 空席なし キャンセル待ち ×',
  cancelled_event: '中止 開催中止 cancelled',
  unknown: '不明 未定 受付前 受付終了 予約不要',
});
