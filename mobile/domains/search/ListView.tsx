import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  Column,
  FailureNotice,
  Loaded,
  Row,
  Screen,
  SearchField,
  Spinner,
  TabHeader,
  useIsSlow,
} from '@/components';
import { useCommonText } from '@/core/text/common';
import { useFormats } from '@/core/text/format';
import { gutter, space } from '@/tokens';
import { openComparison } from '../compare/links';
import { type Picks, usePicks } from '../compare/picks';
import { useProfile } from '../profile/hooks';
import { FictionNotice } from '../school/FictionNotice';
import { openSchool } from '../school/links';
import { useScaleName, useSchoolWord } from '../school/vocabulary';
import { FilterButton, FilterChips } from './FilterChips';
import { useSearchFilters, useSearchResults } from './hooks';
import type { AnsweredSearch } from './repository';
import { ResultList } from './ResultList';
import { ResultsBar } from './ResultsBar';
import { useSearchText } from './texts';

interface Props {
  viewSwitch: ReactNode;
  onShowMap: () => void;
}

export function ListView({ viewSwitch, onShowMap }: Props): ReactNode {
  const { query } = useSearchFilters();
  const remote = useSearchResults(query);
  const { data: results, error, isFetching } = remote;
  const isSlow = useIsSlow(isFetching);
  const [isPicking, setPicking] = useState(false);
  const picks = usePicks([]);

  function stopPicking(): void {
    picks.clear();
    setPicking(false);
  }

  return (
    <Screen
      scrolls={false}
      header={<Head results={results} viewSwitch={viewSwitch} />}
      footer={isPicking && <CompareBar picks={picks} onCancel={stopPicking} />}
    >
      {results ? (
        <ResultList
          results={results}
          picked={isPicking ? picks.ids : null}
          onPress={isPicking ? picks.toggle : openSchool}
          header={
            <Column style={styles.aboveList}>
              <FailureNotice error={error} />
              {isSlow && <Spinner />}
              <FictionNotice schools={results.schools} />
              <ResultsBar
                results={results}
                onShowMap={onShowMap}
                onCompare={isPicking ? undefined : () => setPicking(true)}
              />
            </Column>
          }
        />
      ) : (
        <Column grow style={styles.waiting}>
          <Loaded remote={remote} rows={5}>
            {() => null}
          </Loaded>
        </Column>
      )}
    </Screen>
  );
}

function Head({ results, viewSwitch }: { results: AnsweredSearch | undefined; viewSwitch: ReactNode }): ReactNode {
  const t = useSearchText();
  const word = useSchoolWord();
  const scaleName = useScaleName();
  const { facts } = useFormats();
  const { homeStation } = useProfile();
  const { query, change } = useSearchFilters();
  const subtitle = facts(
    homeStation && word('fromStation', { station: homeStation.name }),
    results && word('schools', { count: results.schools.length }),
    results?.schools.some(({ score }) => score !== null) && scaleName(results.scale),
  );
  return (
    <>
      <TabHeader title={t('title')} subtitle={subtitle} actions={viewSwitch} />
      <Row style={styles.field}>
        <Column grow>
          <SearchField label={t('name')} value={query.q ?? ''} onChange={(q) => change({ q: q || undefined })} />
        </Column>
        <FilterButton />
      </Row>
      <FilterChips except="name" />
    </>
  );
}

function CompareBar({ picks, onCancel }: { picks: Picks; onCancel: () => void }): ReactNode {
  const common = useCommonText();
  return (
    <Row style={styles.compare}>
      <ActionButton kind="plain" label={common('cancel')} onPress={onCancel} />
      <ActionButton flex={1} {...picks.button} onPress={() => openComparison(picks.ids)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: gutter, paddingBottom: space.xs },
  aboveList: { minHeight: space.sm, paddingTop: space.xs },
  waiting: { paddingHorizontal: gutter, paddingTop: space.sm },
  // Clear of the tab bar's raised button.
  compare: { paddingBottom: space.sm },
});
