import { type SchoolEvent, isPast } from '@kayoeru/contract/event';
import type { SchoolDetail } from '@kayoeru/contract/school';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { type ReactNode, useState } from 'react';
import { LinkButton, Loaded, NothingYet, Row, Section } from '@/components';
import { useNow } from '@/core/now';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useFavorite } from '../favorite/hooks';
import { SiteNotice, useSiteState } from '../news/SiteNotice';
import { DatedRow } from './DatedRow';
import { FavoriteRemedy } from './Remedies';
import { splitByTime } from './entries';
import { useSchoolEvents } from './hooks';
import type { Status } from './statuses';

export function SchoolEvents({ school }: { school: SchoolDetail }): ReactNode {
  const t = useText();
  const remote = useSchoolEvents(school.id);
  return (
    <Section title={t('events')}>
      <SiteNotice kind="events" schoolId={school.id} />
      <Loaded remote={remote} rows={2} brief>
        {(events) => <Timeline schoolId={school.id} events={events} />}
      </Loaded>
    </Section>
  );
}

function Timeline({ schoolId, events }: { schoolId: string; events: readonly SchoolEvent[] }): ReactNode {
  const t = useText();
  const { shortDay } = useFormats();
  const now = useNow();
  const isFavorite = useFavorite(schoolId) !== undefined;
  const isSiteRead = useSiteState('events', schoolId) === 'ok';
  const [showsPast, setShowsPast] = useState(false);
  const { coming, past } = splitByTime(events, now);

  function bookingToCome({ bookingOpensAt: opens, capacityStatus }: SchoolEvent): Status[] {
    if (!opens || capacityStatus === 'cancelled_event' || isPast({ startsAt: opens, endsAt: null }, now)) return [];
    return [{ label: t('opens', { day: shortDay(opens) }), tint: 'blue', icon: AlarmClock }];
  }

  return (
    <>
      {coming.length === 0 && <NothingYet message={t(isSiteRead ? 'noneAnnounced' : 'noneKnown')} />}
      {coming.map((event) => (
        <DatedRow key={event.id} event={event} now={now} remarks={bookingToCome(event)} />
      ))}
      {coming.length > 0 && !isFavorite && <FavoriteRemedy schoolId={schoolId} />}
      {past.length > 0 && (
        <Row justify="center">
          <LinkButton
            label={t(showsPast ? 'hidePast' : 'showPast', { count: past.length })}
            onPress={() => setShowsPast(!showsPast)}
          />
        </Row>
      )}
      {showsPast && past.map((event) => <DatedRow key={event.id} event={event} now={now} />)}
    </>
  );
}

const useText = defineTexts({
  events: { ja: 'イベント', en: 'Events' },
  noneKnown: { ja: 'アプリで確認できている今後のイベントはありません', en: 'No coming events are known here.' },
  noneAnnounced: { ja: '今後のイベントは発表されていません', en: 'No events have been announced.' },
  opens: { ja: '{{day}} 予約開始', en: 'Booking opens {{day}}' },
  showPast: {
    ja: '終了したイベント（{{count}}件）を見る',
    en: 'Show {{count}} past events',
    enOne: 'Show 1 past event',
  },
  hidePast: { ja: '終了したイベントを隠す', en: 'Hide past events' },
});
