import { dayOf } from '@kayoeru/contract/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded, NothingYet, RowGroup, Section } from '@/components';
import { useRefreshOnReturn } from '@/core/network/refresh';
import { useNow } from '@/core/now';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { SchoolTile } from '../school/SchoolTile';
import { newsByDay } from './days';
import { NewsRow } from './NewsRow';
import { newsApi } from './repository';

export function TodaysNews(): ReactNode {
  const t = useText();
  const common = useCommonText();
  const today = dayOf(useNow());
  const remote = newsApi.useNewsQuery();
  useRefreshOnReturn(remote);
  return (
    <Section title={t('title')} action={{ label: common('seeAll'), onPress: () => router.push('/news') }}>
      <Loaded remote={remote} rows={2} brief>
        {({ news }) => {
          const items = newsByDay(news, today).find(({ day }) => day === today)?.items;
          if (!items) return <NothingYet message={t('none')} />;
          return (
            <RowGroup>
              {items.map((item) => (
                <NewsRow
                  key={item.id}
                  item={item}
                  detail={item.school.name}
                  leading={<SchoolTile school={item.school} scale="small" />}
                />
              ))}
            </RowGroup>
          );
        }}
      </Loaded>
    </Section>
  );
}

const useText = defineTexts({
  title: { ja: '今日のニュース', en: "Today's news" },
  none: { ja: '今日の新着はまだありません', en: 'Nothing new today yet' },
});
