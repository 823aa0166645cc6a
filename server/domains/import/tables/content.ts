import { LARGEST_CAPACITY } from '@kayoeru/contract/question';
import { toInstant } from '@kayoeru/contract/time';
import { sql } from 'drizzle-orm';
import { sources } from '../../crawl/model';
import { interviews } from '../../interview/model';
import { profiles } from '../../profile/model';
import { teachers } from '../../question/model';
import { merge } from '../merge';
import { column, defineTable } from '../table';
import { periodAroundToday, year } from '../values/dates';
import type { Kind } from '../values/kind';
import { wholeNumber } from '../values/numbers';
import { emailAddress, phrase, phrases, prose, webUrl } from '../values/text';
import { oneOf } from '../values/words';
import { SCHOOL_COLUMNS } from './common';

export const sourcesTable = defineTable({
  titles: '取得元 巡回先 情報源',
  columns: {
    ...SCHOOL_COLUMNS,
    url: column(webUrl, 'url ページURL ページ アドレス'),
    kind: column(
      oneOf({ events: 'イベント 説明会 行事 event', news: 'お知らせ ニュース 新着 新着情報' }),
      'kind 種別 種類 区分',
    ),
    selector: column(phrase, 'selector セレクタ セレクター'),
  },
  needs: [['schoolId'], ['url']],
  async plan(entries, plan) {
    await merge(plan, sources, entries, { key: ['schoolId', 'kind', 'url'] });
  },
});

const instant: Kind<Date> = {
  expected: periodAroundToday.expected,
  read: (text, surroundings) => {
    const found = periodAroundToday.read(text, surroundings);
    return found && toInstant(found.start);
  },
};

export const interviewsTable = defineTable({
  titles: 'インタビュー 卒業生の声',
  columns: {
    ...SCHOOL_COLUMNS,
    title: column(phrase, 'title タイトル 題名 見出し'),
    gradYear: column(year, 'grad_year 卒業年 卒業年度'),
    body: column(prose, 'body 本文 記事本文 内容 記事'),
    publishedAt: column(instant, 'published_at 公開日 公開日時 掲載日'),
  },
  needs: [['schoolId'], ['title']],
  async plan(entries, plan) {
    await merge(plan, interviews, entries, { key: ['schoolId', 'title', 'gradYear'] });
  },
});

export const teachersTable = defineTable({
  titles: '先生 講師 教員',
  columns: {
    email: column(emailAddress, 'email メールアドレス メール Eメール mail'),
    alias: column(phrase, 'alias 表示名 ニックネーム ペンネーム 先生名 講師名'),
    subjects: column(phrases, 'subjects 担当科目 担当教科 科目 教科'),
    capacity: column(wholeNumber(LARGEST_CAPACITY, '件', '問'), 'capacity 受付上限 受付可能数 受付数 受付枠 上限 定員'),
  },
  needs: [['email']],
  async plan(entries, plan) {
    const among = sql`${profiles.email} = any(${sql.param(entries.map(({ email }) => email))})`;
    const users = await merge(plan, profiles, entries, { key: ['email'], among });

    const userIds = new Map(users.map(({ email, id }) => [email, id]));
    const rows = entries.map((entry) => ({ ...entry, userId: userIds.get(entry.email ?? '') }));
    // Teachers set their own capacity in the app.
    await merge(plan, teachers, rows, { key: ['userId'], shared: 'capacity' });
  },
});
