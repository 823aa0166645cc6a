import type { SchoolName } from '@kayoeru/contract/school';
import { type ReactNode, useState } from 'react';
import { Loaded, NothingYet, RowGroup, Section } from '@/components';
import { useCommonText } from '@/core/text/common';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { NewsRow } from './NewsRow';
import { newsApi } from './repository';
import { SiteNotice } from './SiteNotice';

const FIRST_SHOWN = 3;

export function SchoolNews({ school }: { school: SchoolName }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const { dayWithYear } = useFormats();
  const remote = newsApi.useNewsQuery(school.id);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const hasMore = (remote.data?.news.length ?? 0) > shown;
  return (
    <Section
      title={t('title')}
      action={hasMore ? { label: common('seeAll'), onPress: () => setShown(Infinity) } : undefined}
    >
      <SiteNotice kind="news" schoolId={school.id} />
      <Loaded remote={remote} rows={1} brief>
        {({ news, sites }) =>
          news.length === 0 ? (
            sites[0]?.news.state === 'ok' && <NothingYet message={t('none')} />
          ) : (
            <RowGroup>
              {news.slice(0, shown).map((item) => (
                <NewsRow
                  key={item.id}
                  item={item}
                  detail={item.publishedAt ? dayWithYear(item.publishedAt) : undefined}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Section>
  );
}

const useText = defineTexts({
  title: { ja: 'ニュース', en: 'News' },
  none: { ja: '公式サイトに新着のお知らせはありません', en: 'The school has announced no news' },
});
