import { uniq } from 'es-toolkit/array';
import { router, useLocalSearchParams } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BackHeader, Column, LoadFailure, Notice, OfflineNotice, RoundButton, Screen, Waiting } from '@/components';
import { useCommonText } from '@/core/text/common';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { space } from '@/tokens';
import { useProfile } from '../profile/hooks';
import { FictionNotice } from '../school/FictionNotice';
import { useSchoolWord } from '../school/vocabulary';
import { ColumnHeads } from './ColumnHeads';
import { entrantsOf } from './entrants';
import { FactTable } from './FactTable';
import { useComparedSchools } from './hooks';
import { COMPARED } from './links';
import { Memos } from './Memos';
import { PlacementComparison } from './PlacementComparison';
import { SchoolPicker } from './SchoolPicker';
import { ScoreComparison } from './ScoreComparison';
import { SittingTable } from './SittingTable';

export function CompareScreen(): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const common = useCommonText();
  const { facts } = useFormats();
  const { homeStation } = useProfile();
  const [isPicking, setPicking] = useState(false);

  const params = useLocalSearchParams<{ ids?: string | string[] }>();
  const ids = uniq(
    String(params.ids ?? '')
      .split(',')
      .filter(Boolean),
  ).slice(0, COMPARED.max);
  const { schools, isWaiting, error, retry } = useComparedSchools(ids);

  function compare(schoolIds: readonly string[]): void {
    router.setParams({ ids: schoolIds.join(',') });
    setPicking(false);
  }

  if (isPicking) return <SchoolPicker initial={schools} onBack={() => setPicking(false)} onDone={compare} />;
  if (ids.length < COMPARED.min && !isWaiting) return <SchoolPicker initial={schools} onDone={compare} />;

  const change = <RoundButton icon={ListChecks} label={t('change')} onPress={() => setPicking(true)} />;
  const subtitle = facts(
    word('schools', { count: ids.length }),
    word('fromStation', { station: homeStation?.name ?? '' }),
  );
  const header = <BackHeader title={t('title')} subtitle={subtitle} actions={change} />;
  if (isWaiting || schools.length < COMPARED.min) {
    return <Screen header={header}>{isWaiting ? <Waiting /> : <LoadFailure error={error} onRetry={retry} />}</Screen>;
  }

  const entrants = entrantsOf(schools);
  return (
    <Screen
      header={
        <>
          {header}
          <ColumnHeads entrants={entrants} />
        </>
      }
    >
      <Column gap="xl" style={styles.content}>
        <OfflineNotice />
        {schools.length < ids.length && (
          <Notice
            tint="amber"
            message={t('leftOut', { count: ids.length - schools.length })}
            action={{ label: common('retry'), onPress: retry }}
          />
        )}
        <ScoreComparison entrants={entrants} />
        <PlacementComparison entrants={entrants} />
        <FactTable schools={schools} />
        <SittingTable schools={schools} />
        <Memos schools={schools} />
        <FictionNotice schools={schools} />
      </Column>
    </Screen>
  );
}

const useText = defineTexts({
  title: { ja: '学校を比べる', en: 'Compare schools' },
  change: { ja: '比べる学校を変える', en: 'Change schools' },
  leftOut: {
    ja: '{{count}}校を読み込めませんでした。',
    en: '{{count}} schools could not be loaded.',
    enOne: 'One school could not be loaded.',
  },
});

const styles = StyleSheet.create({ content: { paddingTop: space.md } });
