import { UnknownSchool, identify } from '../directory';
import { quote } from '../findings';
import { column } from '../table';
import type { Kind } from '../values/kind';
import { decimal } from '../values/numbers';
import { phrase } from '../values/text';
import { prefecture } from '../values/words';

const OTHER_PREFECTURES = new RegExp(
  '^(?:北海道|青森|岩手|宮城|秋田|山形|福島|群馬|新潟|富山|石川|福井|山梨|長野|岐阜|静岡|愛知|三重|滋賀|京都|大阪|' +
    '兵庫|奈良|和歌山|鳥取|島根|岡山|広島|山口|徳島|香川|愛媛|高知|福岡|佐賀|長崎|熊本|大分|宮崎|鹿児島|沖縄)[府県]?$',
);

/** A nationwide table has namesakes of our schools: there is a 明星中学校 in 大阪 too. */
export function refuseOtherPrefecture(text: string): void {
  if (OTHER_PREFECTURES.test(text)) throw new UnknownSchool(`${quote(text)} is outside the six prefectures.`);
}

const BULLET_OR_FOOTNOTE = /^[◎○●☆★◆◇■□▲△]|[※*＊][\d０-９]?$/g;

const school: Kind<string> = {
  expected: "a school's id or name",
  read: (text, { directory, beside }) => {
    const [coded] = beside('schoolCode') ? directory.schools.find(beside('schoolCode')) : [];
    if (coded) return coded.id;
    refuseOtherPrefecture(beside('schoolPrefecture'));
    const name = phrase.read(text.replace(BULLET_OR_FOOTNOTE, ''));
    return name ? identify(directory, 'schools', name, prefecture.read(beside('schoolPrefecture'))) : undefined;
  },
};

export const SCHOOL_NAME_HEADINGS = '学校名 中学校名 中学名 校名 school_name';
export const SCHOOL_CODE_HEADINGS = 'school_id 学校コード 学校ID';
export const PREFECTURE_HEADINGS = 'prefecture 都道府県 都道府県名 都県 県 県名';
export const YEAR_HEADINGS = 'year 年度 入試年度 年 西暦';
export const SEX_HEADINGS = 'sex 性別 男女 男女別 男女区分';
export const SCALE_HEADINGS = 'scale 模試 模試名 模試会社 塾 塾名 基準 尺度 偏差値種別';
export const SCORE_HEADINGS =
  'score 偏差値 80偏差値 80%偏差値 結果偏差値 予想偏差値 Aライン80偏差値 Aライン80 Aライン 80%';

/** The column that names a row's school, and two that help to say which is meant. */
export const SCHOOL_COLUMNS = {
  schoolId: column(school, `school ${SCHOOL_NAME_HEADINGS} 学校 中学校 高校名 出身校 ${SCHOOL_CODE_HEADINGS}`),
  schoolCode: column(phrase, SCHOOL_CODE_HEADINGS),
  schoolPrefecture: column(phrase, PREFECTURE_HEADINGS),
};

/** Bounds that take in all Japan, and catch a swapped pair. */
export const PLACE_COLUMNS = {
  lat: column(decimal(20, 46), 'lat latitude 緯度'),
  lng: column(decimal(122, 154), 'lng lon longitude 経度'),
};
