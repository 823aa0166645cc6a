export const NEWS_HEADING =
  /^(?:.{0,8}(?:からの|への|向け)|最新の?|入試|中学校?の?)?(?:お知らせ|新着|ニュース|トピックス|更新(?:情報|履歴)|最新情報|ブログ|news|topics|what'?s new|information)/i;

/** What stands beside a headline and is no part of it. */
export const CATEGORY =
  /^[【[]?(?:new!?|お知らせ|ニュース|トピックス|重要|(?:入試|イベント)(?:情報|関連)?|説明会|学校(?:生活|行事)|行事|(?:部|クラブ)活動|クラブ|中学校?|高校|高等学校|中高(?:共通)?|共通|その他|(?:受験生|在校生|保護者|卒業生)(?:向け|の方へ?)?)[】\]]?$/i;

export const READ_MORE =
  /^(?:続きを(?:読む|見る)|詳しく(?:は|見る)|詳細|もっと見る|こちら|(?:read |view )?more|.{0,8}一覧(?:へ|を見る)?$)/i;
