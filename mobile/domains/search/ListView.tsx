import type { ReactNode } from 'react';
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
import { COMPARED, openComparison } from '../compare/links';
import { useProfile } from '../profile/hooks';
import { FictionNotice } from '../school/FictionNotice';
import { openSchool } from '../school/links';
import { useScaleName, useSchoolWord } from '../school/vocabulary';
import { FilterButton, FilterChips } from './FilterChips';
import { useSearchFilters, useSearchResults } from './hooks';
import { usePicking } from './picking';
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
  const { picked, start, toggle, stop } = usePicking();

  return (
    <Screen
      scrolls={false}
      header={<Head results={results} viewSwitch={viewSwitch} />}
      footer={picked && <CompareBar picked={picked} onCancel={stop} />}
    >
      {results ? (
        <ResultList
          results={results}
          picked={picked}
          onPress={picked ? toggle : openSchool}
          header={
            <Column style={styles.aboveList}>
              <FailureNotice error={error} />
              {isSlow && <Spinner />}
              <FictionNotice schools={results.schools} />
              <ResultsBar results={results} onShowMap={onShowMap} onCompare={picked ? undefined : start} />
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

function CompareBar({ picked, onCancel }: { picked: readonly string[]; onCancel: () => void }): ReactNode {
  const t = useSearchText();
  const common = useCommonText();
  const isEnough = picked.length >= COMPARED.min;
  return (
    <Row style={styles.compare}>
      <ActionButton kind="plain" label={common('cancel')} onPress={onCancel} />
      <ActionButton
        flex={1}
        label={isEnough ? t('comparePicked', { count: picked.length }) : t('pickSchools', COMPARED)}
        disabled={!isEnough}
        onPress={() => openComparison(picked)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: gutter, paddingBottom: space.xs },
  aboveList: { minHeight: space.sm },
  waiting: { paddingHorizontal: gutter, paddingTop: space.sm },
  // Clear of the tab bar's raised button.
  compare: { paddingBottom: space.sm },
});
