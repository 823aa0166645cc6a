import { dayOf } from '@kayoeru/contract/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Loaded, OfflineNotice, Prompt, Screen, Segmented, TabHeader } from '@/components';
import { useNow } from '@/core/now';
import { defineRemembered, useRemembered } from '@/core/store/remembered';
import { defineTexts } from '@/core/text/texts';
import { entriesOf } from '../event/entries';
import { useFavoriteEvents } from '../event/hooks';
import { NoFavorites } from '../favorite/NoFavorites';
import { useFavorites } from '../favorite/hooks';
import { SiteNotice } from '../news/SiteNotice';
import { FictionNotice } from '../school/FictionNotice';
import { AgendaView } from './AgendaView';
import { FilterBar } from './FilterBar';
import { MonthView } from './MonthView';
import { NO_FILTER, isFiltering, passes } from './filter';

const lastView = defineRemembered('calendarView', z.enum(['month', 'agenda']), 'month');

export function CalendarScreen(): ReactNode {
  const t = useText();
  const now = useNow();
  const today = dayOf(now);
  const remote = useFavoriteEvents();
  const schools = useFavorites().data?.map(({ school }) => school) ?? [];
  const [view] = useRemembered(lastView);
  const [chosen, setFilter] = useState(NO_FILTER);
  // A school that is no longer a favourite could not be unticked.
  const filter = { ...chosen, schoolIds: chosen.schoolIds.filter((id) => schools.some((school) => school.id === id)) };
  const entries = entriesOf(remote.data ?? []).filter(({ event }) => passes(event, filter));
  const coming = entries.filter(({ day }) => day >= today);

  if (remote.data && schools.length === 0) {
    return (
      <Screen header={<TabHeader title={t('title')} />}>
        <NoFavorites message={t('noFavorites')} />
      </Screen>
    );
  }

  const header = (
    <>
      <TabHeader
        title={t('title')}
        subtitle={remote.data && t('schools', { count: schools.length })}
        actions={<ViewSwitch />}
      />
      <FilterBar schools={schools} filter={filter} onChange={setFilter} />
    </>
  );
  const notes = (
    <>
      <OfflineNotice />
      <SiteNotice kind="events" />
      <FictionNotice schools={schools} />
    </>
  );

  if (view === 'agenda' && coming.length > 0) {
    return (
      <Screen header={header} scrolls={false}>
        <AgendaView entries={coming} now={now} notes={notes} />
      </Screen>
    );
  }
  const clearFilter = isFiltering(filter) ? () => setFilter(NO_FILTER) : undefined;
  return (
    <Screen header={header} onRefresh={remote.refetch}>
      <Loaded remote={remote}>
        {() =>
          view === 'month' ? <MonthView entries={entries} now={now} /> : <EmptyAgenda onClearFilter={clearFilter} />
        }
      </Loaded>
      {notes}
    </Screen>
  );
}

function ViewSwitch(): ReactNode {
  const t = useText();
  const [view, setView] = useRemembered(lastView);
  const views = [
    { value: 'month', label: t('month'), icon: CalendarDays },
    { value: 'agenda', label: t('agenda'), icon: List },
  ] as const;
  return <Segmented label={t('view')} options={views} value={view} onChange={setView} />;
}

function EmptyAgenda({ onClearFilter }: { onClearFilter?: () => void }): ReactNode {
  const t = useText();
  const action = onClearFilter && { label: t('clearFilter'), onPress: onClearFilter };
  return (
    <Prompt icon={CalendarSearch} title={t('empty')} message={t(action ? 'filtered' : 'whenAdded')} action={action} />
  );
}

const useText = defineTexts({
  title: { ja: 'カレンダー', en: 'Calendar' },
  schools: { ja: 'お気に入り {{count}}校のイベント', en: '{{count}} favourite schools', enOne: '1 favourite school' },
  view: { ja: '表示', en: 'View' },
  month: { ja: '月表示', en: 'Month' },
  agenda: { ja: 'リスト表示', en: 'Agenda' },
  empty: { ja: 'これからの予定はありません', en: 'Nothing is coming up' },
  filtered: { ja: '絞り込みの条件に合うイベントがありません。', en: 'No event matches the filters.' },
  clearFilter: { ja: '絞り込みを解除', en: 'Clear the filters' },
  whenAdded: {
    ja: '学校のサイトでイベントが見つかると、自動で追加されます。',
    en: 'Events are added as they are found on the schools’ sites.',
  },
  noFavorites: {
    ja: 'お気に入りに追加すると、説明会や文化祭の開催日と予約開始日がここに並びます。',
    en: 'Add a school, and its events and booking dates appear here.',
  },
});
