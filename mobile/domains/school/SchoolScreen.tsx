import type { SchoolDetail } from '@kayoeru/contract/school';
import { router, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, Loaded, OfflineNotice, PillTabs, Screen, optionsOf } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { themedStyles } from '@/core/theme/theme';
import { gutter, space } from '@/tokens';
import { SchoolCommute } from '../commute/SchoolCommute';
import { SchoolEvents } from '../event/SchoolEvents';
import { MemoEditor } from '../favorite/MemoEditor';
import { SchoolHistory } from '../history/SchoolHistory';
import { SchoolInterviews } from '../interview/SchoolInterviews';
import { SchoolNews } from '../news/SchoolNews';
import { FictionNotice } from './FictionNotice';
import { useGlimpse } from './glimpse';
import { KeyFigures } from './KeyFigures';
import { SCHOOL_TABS, type SchoolTab } from './links';
import { schoolApi } from './repository';
import { SchoolExams } from './SchoolExams';
import { LongName, SchoolHeader } from './SchoolHeader';
import { NearestStations, SchoolCaveats, SchoolFacts, SchoolRatings } from './SchoolOverview';

const PARTS: Record<SchoolTab, ComponentType<{ school: SchoolDetail }>[]> = {
  overview: [SchoolCaveats, SchoolCommute, SchoolRatings, NearestStations, SchoolFacts, SchoolNews, SchoolInterviews],
  history: [SchoolHistory],
  exams: [SchoolExams],
  events: [SchoolEvents],
  memo: [MemoEditor],
};

export function SchoolScreen(): ReactNode {
  const styles = useStyles();
  const t = useText();
  const page = useRef<ScrollView>(null);

  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const tab = SCHOOL_TABS.find((name) => name === params.tab) ?? 'overview';
  const remote = schoolApi.useSchoolQuery(params.id);
  const glimpse = useGlimpse(params.id);
  const summary = remote.data ?? glimpse?.school;

  function showTab(chosen: SchoolTab): void {
    router.setParams({ tab: chosen });
    page.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen scrolls={false} header={<SchoolHeader school={summary} site={remote.data?.officialUrl} />}>
      <ScrollView ref={page} tabIndex={0} stickyHeaderIndices={[1]} keyboardShouldPersistTaps="handled">
        <View style={styles.figures}>
          {summary && <LongName school={summary} />}
          {summary && <KeyFigures school={remote.data || glimpse?.hasOwnFigures ? summary : undefined} />}
        </View>
        <View style={styles.tabs}>
          {summary && <PillTabs label={t('tabs')} options={optionsOf(SCHOOL_TABS, t)} value={tab} onChange={showTab} />}
        </View>
        <Column gap="xl" style={styles.content}>
          <Loaded remote={remote}>
            {(school) => (
              <>
                <OfflineNotice />
                {PARTS[tab].map((Part, index) => (
                  <Part key={`${tab} ${index}`} school={school} />
                ))}
                <FictionNotice schools={[school]} />
              </>
            )}
          </Loaded>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useText = defineTexts({
  tabs: { ja: '学校の情報', en: 'About the school' },
  overview: { ja: '概要', en: 'About' },
  history: { ja: '推移', en: 'History' },
  exams: { ja: '入試', en: 'Exams' },
  events: { ja: 'イベント', en: 'Events' },
  memo: { ja: 'メモ', en: 'Memo' },
});

const useStyles = themedStyles((palette) => ({
  figures: { gap: space.sm, paddingHorizontal: gutter, paddingBottom: space.xs },
  tabs: { paddingVertical: space.xs, backgroundColor: palette.page },
  content: { paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom: space.huge },
}));
