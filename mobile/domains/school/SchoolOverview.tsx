import { SCORE_SCALES } from '@kayoeru/contract/exam';
import type { SchoolDetail } from '@kayoeru/contract/school';
import BusFront from 'lucide-react-native/icons/bus-front';
import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactNode, useState } from 'react';
import { Column, FigureStrip, ListRow, Notice, RowGroup, Section, Text } from '@/components';
import { useCommonText } from '@/core/text/common';
import { NO_FIGURE } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useLegWords, useModeName } from '../commute/texts';
import { useScaleChoiceText } from '../history/texts';
import { useSchoolWord, useScoreSourceText } from './vocabulary';

interface Props {
  school: SchoolDetail;
}

/** Whatever may rule the school out comes before the rest. */
export function SchoolCaveats({ school: { note, type } }: Props): ReactNode {
  const t = useText();
  if (!note && type === 'private') return null;
  return (
    <Column gap="sm">
      {note ? <Notice tint="amber" message={note} /> : null}
      {type !== 'private' && (
        <Text variant="caption" tone="muted">
          {t('catchment')}
        </Text>
      )}
    </Column>
  );
}

export function SchoolRatings({ school: { ratings } }: Props): ReactNode {
  const word = useSchoolWord();
  const scaleName = useScaleChoiceText();
  const sourceText = useScoreSourceText();
  if (Object.keys(ratings).length === 0) return null;
  const figures = SCORE_SCALES.map((scale) => {
    const rating = ratings[scale];
    return {
      label: scaleName(scale),
      value: String(rating?.score ?? NO_FIGURE),
      note: rating && sourceText(rating.source),
    };
  });
  return (
    <Section title={word('score')}>
      <FigureStrip figures={figures} />
    </Section>
  );
}

const NEAREST = 3;

export function NearestStations({ school: { stations } }: Props): ReactNode {
  const t = useText();
  const common = useCommonText();
  const modeName = useModeName();
  const { durationOf } = useLegWords();
  const [shown, setShown] = useState(NEAREST);
  if (stations.length === 0) return null;
  const seeAll = { label: common('seeAll'), onPress: () => setShown(stations.length) };
  return (
    <Section title={t('stations')} action={stations.length > shown ? seeAll : undefined}>
      <RowGroup>
        {stations.slice(0, shown).map((access) => (
          <ListRow
            key={`${access.stationId} ${access.mode}`}
            icon={access.mode === 'bus' ? BusFront : Footprints}
            tint={access.mode === 'bus' ? 'amber' : 'green'}
            title={access.name}
            value={`${modeName(access.mode)} ${durationOf(access)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function SchoolFacts({ school }: Props): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const { kana, address, classStart, ratings, hasReturneeExam, topUniPassRate } = school;
  const unlisted = t('unlisted');
  return (
    <Section title={t('facts')}>
      <RowGroup>
        {kana ? <ListRow title={t('reading')} value={kana} /> : null}
        <ListRow title={t('address')} value={address ?? unlisted} />
        <ListRow title={t('classStart')} value={classStart ?? unlisted} />
        {Object.keys(ratings).length === 0 && <ListRow title={word('score')} value={unlisted} />}
        <ListRow
          title={word('returneeExam')}
          value={hasReturneeExam === null ? unlisted : word(hasReturneeExam ? 'yes' : 'no')}
        />
        <ListRow
          title={word('passRate')}
          value={topUniPassRate === null ? unlisted : `${topUniPassRate.toFixed(1)}%`}
        />
      </RowGroup>
    </Section>
  );
}

const useText = defineTexts({
  catchment: {
    ja: '国公立の学校は、出願できる居住地を限っていることがあります。募集要項でご確認ください。',
    en: 'National and public schools may limit where their pupils live. Check the admission rules.',
  },
  stations: { ja: '学校の最寄り駅', en: 'Nearest stations' },
  facts: { ja: '基本情報', en: 'Facts' },
  reading: { ja: 'よみ', en: 'Reading' },
  address: { ja: '所在地', en: 'Address' },
  classStart: { ja: '始業時刻', en: 'Classes start' },
  unlisted: { ja: '未登録', en: 'Not known' },
});
