import type { SchoolEvent } from '@kayoeru/contract/event';
import { dayOf, shiftDay } from '@kayoeru/contract/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded, NothingYet, OfflineNotice, Screen, Section, TabHeader } from '@/components';
import { api } from '@/core/network/api';
import { useNow } from '@/core/now';
import { useAppDispatch } from '@/core/store/hooks';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { EntryRow } from '../event/EntryRow';
import { entriesOf } from '../event/entries';
import { useFavoriteEvents } from '../event/hooks';
import { NoFavorites } from '../favorite/NoFavorites';
import { useFavorites } from '../favorite/hooks';
import { TodaysNews } from '../news/TodaysNews';
import { NotificationsButton } from '../notification/NotificationsButton';
import { FictionNotice } from '../school/FictionNotice';
import { NextBookingCard } from './NextBookingCard';
import { nextBooking } from './next-booking';

export function HomeScreen(): ReactNode {
  const t = useText();
  const { day } = useFormats();
  const now = useNow();
  const remote = useFavoriteEvents();
  const schools = useFavorites().data?.map(({ school }) => school);
  const dispatch = useAppDispatch();

  function refresh(): unknown {
    dispatch(api.util.invalidateTags(['Notification']));
    return remote.refetch();
  }

  return (
    <Screen
      header={<TabHeader title={t('title')} subtitle={day(now)} actions={<NotificationsButton />} />}
      onRefresh={refresh}
    >
      <OfflineNotice />
      {schools?.length === 0 ? (
        <NoFavorites message={t('noFavorites')} />
      ) : (
        <Loaded remote={remote}>
          {(events) => (
            <>
              <Bookings events={events} now={now} />
              <TodaysNews />
              <FictionNotice schools={schools ?? []} />
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}

function Bookings({ events, now }: { events: readonly SchoolEvent[]; now: Date }): ReactNode {
  const t = useText();
  const bookings = entriesOf(events).filter(({ kind }) => kind === 'booking');
  const next = nextBooking(bookings, now);

  function rowsIn(days: number, whenEmpty: string): ReactNode {
    const wanted = shiftDay(dayOf(now), days);
    const entries = bookings.filter(({ day }) => day === wanted);
    if (entries.length === 0) return <NothingYet message={whenEmpty} />;
    return entries.map((entry) => <EntryRow key={entry.key} entry={entry} now={now} />);
  }

  return (
    <>
      {next && <NextBookingCard entry={next} now={now} />}
      <Section title={t('today')} action={{ label: t('calendar'), onPress: () => router.navigate('/calendar') }}>
        {rowsIn(0, t('noneToday'))}
      </Section>
      <Section title={t('tomorrow')}>{rowsIn(1, t('noneTomorrow'))}</Section>
    </>
  );
}

const useText = defineTexts({
  title: { ja: '今日', en: 'Today' },
  today: { ja: '今日 予約開始', en: 'Booking opens today' },
  tomorrow: { ja: '明日 予約開始', en: 'Booking opens tomorrow' },
  calendar: { ja: 'カレンダー', en: 'Calendar' },
  noneToday: { ja: '今日、予約が始まるイベントはありません', en: 'Nothing opens today.' },
  noneTomorrow: { ja: '明日、予約が始まるイベントはありません', en: 'Nothing opens tomorrow.' },
  noFavorites: {
    ja: '通える学校をさがしてお気に入りに追加すると、説明会の予約開始や新着ニュースがここに届きます。',
    en: 'Find schools within reach and add them. Their news, and the bookings about to open, will appear here.',
  },
});
