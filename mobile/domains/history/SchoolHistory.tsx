import type { SchoolDetail } from '@kayoeru/contract/school';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { ActionButton, Prompt } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useOpenLink } from '../browser/links';
import { openComparison } from '../compare/links';
import { useSchoolWord } from '../school/vocabulary';
import { PassRate } from './PassRate';
import { PlacementSection } from './PlacementSection';
import { ScoreSection } from './ScoreSection';

/** Whether a school is getting harder to enter, and whether its results are improving. */
export function SchoolHistory({ school }: { school: SchoolDetail }): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const openLink = useOpenLink();
  const site = school.officialUrl;
  return (
    <>
      {school.scoreHistory.length + school.placementHistory.length > 0 ? (
        <>
          <ScoreSection school={school} />
          <PlacementSection school={school} />
        </>
      ) : (
        <>
          <PassRate school={school} />
          <Prompt
            icon={ChartLine}
            title={t('none')}
            message={t('whereElse')}
            action={site ? { label: word('officialSite'), onPress: () => openLink(site) } : undefined}
          />
        </>
      )}
      <ActionButton kind="soft" label={t('compare')} onPress={() => openComparison([school.id])} />
    </>
  );
}

const useText = defineTexts({
  none: { ja: '推移はまだ登録されていません', en: 'No history is listed yet' },
  whereElse: {
    ja: '登録されると、6年分の偏差値と大学合格実績がグラフになります。合格実績は多くの学校が公式サイトで公開しています。',
    en: 'Six years of scores and university results appear here once they are listed. Most schools publish their results on their own site.',
  },
  compare: { ja: 'お気に入りと比べる', en: 'Compare with favourites' },
});
