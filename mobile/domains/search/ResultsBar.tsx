import { BAND_MINUTES, COMMUTE_LIMIT } from '@kayoeru/contract/commute';
import type { SearchResults } from '@kayoeru/contract/search';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { Fact, LinkButton, Row } from '@/components';
import { useSearchFilters } from './hooks';
import { useSearchText } from './texts';

interface Props {
  results: SearchResults;
  onShowMap: () => void;
  /** Left out while schools are being picked. */
  onCompare?: () => void;
}

/** Above the list: what ten more minutes would add, comparing, and the order. */
export function ResultsBar({ results: { schools, band }, onShowMap, onCompare }: Props): ReactNode {
  const t = useSearchText();
  const { query, change } = useSearchFilters();
  const sort = query.sort ?? 'score';
  const widened = (query.maxMinutes ?? 0) + BAND_MINUTES;
  // Beyond the longest limit, only the map can show the band.
  const showBand = widened > COMMUTE_LIMIT.max ? onShowMap : (): void => change({ maxMinutes: widened });

  return (
    <Row gap="lg">
      <Row grow>
        {band.length > 0 && (
          <LinkButton label={t('band', { minutes: BAND_MINUTES, count: band.length })} onPress={showBand} />
        )}
      </Row>
      {onCompare && schools.length > 1 && (
        <LinkButton tone="muted" icon={ListChecks} label={t('compare')} onPress={onCompare} />
      )}
      {schools.some(({ score }) => score !== null) ? (
        <LinkButton
          tone="muted"
          icon={ArrowDownUp}
          label={t(sort)}
          onPress={() => change({ sort: sort === 'score' ? 'commute' : 'score' })}
        />
      ) : (
        schools.length > 1 && (
          <Fact quiet icon={ArrowDownUp}>
            {t('commute')}
          </Fact>
        )
      )}
    </Row>
  );
}
