import type { Prefecture } from '@kayoeru/contract/geography';
import { attempt } from 'es-toolkit';
import { type SchoolRow, schools } from '../../school/model';
import { type Listing, UnknownSchool, identify } from '../directory';
import { quote } from '../findings';
import { merge } from '../merge';
import { indexSchools } from '../names';
import { placeOf } from '../pairing';
import { type Plan, reportFailure } from '../plan';
import { type Entry, column, defineTable } from '../table';
import { clockTime } from '../values/dates';
import type { Kind } from '../values/kind';
import { decimal } from '../values/numbers';
import { phrase, prose, recordId, webUrl } from '../values/text';
import { gender, oneOf, prefecture, schoolType, yesOrNo } from '../values/words';
import {
  PLACE_COLUMNS,
  PREFECTURE_HEADINGS,
  SCHOOL_CODE_HEADINGS,
  SCHOOL_NAME_HEADINGS,
  refuseOtherPrefecture,
} from './common';

const coveredPrefecture: Kind<Prefecture> = {
  expected: prefecture.expected,
  read: (text) => {
    refuseOtherPrefecture(text);
    return prefecture.read(text);
  },
};

export const schoolsTable = defineTable({
  titles: '学校 中学校',
  columns: {
    id: column(recordId, `id ${SCHOOL_CODE_HEADINGS} コード`),
    name: column(phrase, `name ${SCHOOL_NAME_HEADINGS} 正式名称 名称`),
    school: column(phrase, 'school 学校'),
    kana: column(phrase, 'kana かな ふりがな よみがな よみ 読み 学校名かな'),
    shortName: column(phrase, 'short_name 略称 通称'),
    prefecture: column(coveredPrefecture, PREFECTURE_HEADINGS),
    type: column(schoolType, 'type 設置区分 設置者 設置 国公私立 学校種別 種別 区分'),
    gender: column(gender, 'gender 男女別 男女区分 男女 共学別学 共学区分 性別'),
    address: column(phrase, 'address 住所 所在地'),
    ...PLACE_COLUMNS,
    position: column(oneOf({ exact: '正確', approximate: '概算 目安 おおよそ' }), 'position 位置精度'),
    officialUrl: column(webUrl, 'official_url 公式サイト 公式URL 公式HP ホームページ ウェブサイト HP url website'),
    classStart: column(clockTime('06:00', '12:00'), 'class_start 始業時刻 始業時間 始業'),
    hasReturneeExam: column(yesOrNo, 'has_returnee_exam 帰国生入試 帰国入試 帰国子女入試 帰国生'),
    topUniPassRate: column(decimal(0, 100, '%'), 'top_uni_pass_rate 難関大合格率 難関大学合格率'),
    note: column(prose, 'note 備考 注記'),
    fictional: column(yesOrNo, 'fictional 架空'),
  },
  needs: [['id', 'name', 'school']],
  async plan(entries, plan) {
    const rows = await merge(plan, schools, await withIds(entries, plan), {
      key: ['id'],
      defaults: ({ address }) => ({
        prefecture: prefecture.read(/\p{Script=Han}{2,3}?[都県]/u.exec(address ?? '')?.[0] ?? ''),
      }),
    });
    plan.directory.schools = indexSchools(rows);
  },
});

type SchoolEntry = Entry<SchoolRow & { school: string }>;

/** A row with no id updates the school that it names, which does not take that spelling as its name. */
async function withIds(entries: readonly SchoolEntry[], plan: Plan): Promise<SchoolEntry[]> {
  const known = new Map<string, Listing>((await plan.db.select().from(schools)).map((row) => [row.id, row]));
  for (const entry of entries) {
    // Only a file with positions can add schools, and the other files may name those too.
    if (entry.id && 'lat' in entry && !known.has(entry.id)) known.set(entry.id, { ...entry, id: entry.id });
  }
  const directory = { ...plan.directory, schools: indexSchools([...known.values()]) };

  function withId(entry: SchoolEntry): SchoolEntry {
    if (entry.id) {
      if (known.has(entry.id)) return entry;
      throw new UnknownSchool(
        `${quote(entry.id)} is not among the schools. A new one needs name, prefecture, type, lat and lng.`,
      );
    }
    const { name, ...others } = entry;
    const id = identify(directory, 'schools', entry.school ?? name ?? '', entry.prefecture ?? undefined);
    return { ...(entry.school ? entry : others), id };
  }

  return entries.flatMap((entry) => {
    const [failure, identified] = attempt(() => withId(entry));
    const naming = (['id', 'school'] as const).find((name) => entry[name]) ?? 'name';
    if (failure) reportFailure(plan, placeOf(entry.origin, naming), failure);
    return identified ?? [];
  });
}
