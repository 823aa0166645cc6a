import { DIGEST_TIME, type NewsItem } from '@kayoeru/contract/news';
import { type Day, dayOf } from '@kayoeru/contract/time';
import { uniqBy } from 'es-toolkit/array';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, BackHeader, Loaded, OfflineNotice, Prompt, RowGroup, Screen, Section } from '@/components';
import { useNow } from '@/core/now';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { space } from '@/tokens';
import { NoFavorites } from '../favorite/NoFavorites';
import { FictionNotice } from '../school/FictionNotice';
import { SchoolBand } from '../school/SchoolBand';
import { type NewsDay, newsByDay } from './days';
import { NewsRow } from './NewsRow';
import { newsApi } from './repository';
import { SiteNotice } from './SiteNotice';

const DAYS_AT_A_TIME = 7;

export function NewsScreen(): ReactNode {
  const t = useText();
  const remote = newsApi.useNewsQuery();
  return (
    <Screen
      header={<BackHeader title={t('title')} subtitle={t('subtitle', { time: DIGEST_TIME })} />}
      onRefresh={remote.refetch}
    >
      <OfflineNotice />
      <SiteNotice kind="news" />
      <Loaded remote={remote}>
        {({ news, sites }) =>
          sites.length === 0 ? <NoFavorites message={t('noFavorites')} /> : <Digests news={news} />
        }
      </Loaded>
    </Screen>
  );
}

function Digests({ news }: { news: NewsItem[] }): ReactNode {
  const t = useText();
  const today = dayOf(useNow());
  const [shown, setShown] = useState(DAYS_AT_A_TIME);
  const days = newsByDay(news, today);
  if (days.length === 0) return <Prompt icon={Newspaper} tint="cyan" title={t('none')} message={t('willAppear')} />;
  return (
    <>
      {days.slice(0, shown).map((digest) => (
        <Digest key={digest.day ?? ''} {...digest} today={today} />
      ))}
      {days.length > shown && (
        <ActionButton kind="plain" label={t('more')} onPress={() => setShown(shown + DAYS_AT_A_TIME)} />
      )}
      <FictionNotice schools={news.map(({ school }) => school)} />
    </>
  );
}

function Digest({ day, items, today }: NewsDay & { today: Day }): ReactNode {
  const t = useText();
  const formats = useFormats();
  return (
    <Section title={day ? formats.facts(day === today && t('today'), formats.day(day)) : t('earlier')}>
      {uniqBy(items, ({ schoolId }) => schoolId).map(({ school }) => (
        <RowGroup key={school.id} role="group" aria-label={school.name}>
          <SchoolBand school={school} style={styles.band} />
          {items
            .filter(({ schoolId }) => schoolId === school.id)
            .map((item) => (
              <NewsRow key={item.id} item={item} />
            ))}
        </RowGroup>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ band: { paddingHorizontal: space.md, paddingVertical: space.sm } });

const useText = defineTexts({
  title: { ja: 'ニュース', en: 'News' },
  subtitle: {
    ja: '公式サイトの新着を毎朝 {{time}} にお届け',
    en: 'From official sites, daily at {{time}}',
  },
  today: { ja: '今日', en: 'Today' },
  earlier: { ja: 'それ以前', en: 'Earlier' },
  more: { ja: 'もっと前のニュース', en: 'Older news' },
  none: { ja: 'ニュースはまだありません', en: 'No news yet' },
  willAppear: {
    ja: 'お気に入り校の公式サイトに新着があると、ここに届きます。',
    en: 'What your favourites post on their sites will appear here.',
  },
  noFavorites: {
    ja: '学校をお気に入りに入れると、公式サイトの新着が毎朝ここに届きます。',
    en: 'Favourite a school to get its news here every morning.',
  },
});
