import { type ExamSession, SCORE_SCALES, seasonOf } from '@kayoeru/contract/exam';
import { type SchoolDetail, appliesToChild } from '@kayoeru/contract/school';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { Badge, Card, Column, Prompt, Row, Section, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useOpenLink } from '../browser/links';
import { useScaleChoiceText } from '../history/texts';
import { useProfile } from '../profile/hooks';
import { LeadingFigure } from './LeadingFigure';
import { useGenderName, useSchoolWord, useSlotName, useSubjectsName } from './vocabulary';

/** The sittings that the child could take, by date. */
export function SchoolExams({ school }: { school: SchoolDetail }): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const openLink = useOpenLink();
  const { childSex } = useProfile();
  const sittings = school.examSessions.filter(appliesToChild(childSex, school.gender));
  const [first] = sittings;
  const site = school.officialUrl;

  if (!first) {
    const action = site ? { label: word('officialSite'), onPress: () => openLink(site) } : undefined;
    return <Prompt icon={PencilLine} title={t('none')} message={t('check')} action={action} />;
  }
  return (
    <Section title={t('season', { year: seasonOf(first.date) })}>
      <Column role="list" gap="sm">
        {sittings.map((sitting) => (
          <SittingCard key={sitting.id} sitting={sitting} />
        ))}
      </Column>
      <Text variant="caption" tone="muted">
        {t('check')}
      </Text>
    </Section>
  );
}

/** Its score on the user's own scale is the large one. */
function SittingCard({ sitting }: { sitting: ExamSession }): ReactNode {
  const word = useSchoolWord();
  const slotName = useSlotName();
  const sexName = useGenderName();
  const scaleName = useScaleChoiceText();
  const subjectsName = useSubjectsName();
  const { day, facts } = useFormats();
  const { scoreScale } = useProfile();
  const { date, slot, sex, returnee, label, subjects, scores } = sitting;
  const others = SCORE_SCALES.filter((scale) => scale !== scoreScale && scale in scores);
  return (
    <Card role="listitem" padding="md" gap="sm">
      <Row>
        <Column grow>
          <Row wrap gap="xs">
            <Text variant="heading">{day(date)}</Text>
            {slot && <Badge label={slotName(slot)} tint={slot === 'am' ? 'blue' : 'amber'} />}
            {returnee && <Badge label={word('returnee')} tint="violet" />}
          </Row>
          <Text variant="small" tone="muted">
            {facts(label, sex && sexName(sex), subjects.map((subject) => subjectsName(subject)).join(' / '))}
          </Text>
        </Column>
        {scoreScale in scores && <LeadingFigure value={String(scores[scoreScale])} caption={scaleName(scoreScale)} />}
      </Row>
      {others.length > 0 && (
        <Row wrap gap="xs">
          {others.map((scale) => (
            <Badge key={scale} label={`${scaleName(scale)} ${scores[scale]}`} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useText = defineTexts({
  season: { ja: '{{year}}年度入試', en: 'Exams for entry in {{year}}' },
  none: { ja: '入試日程はまだ登録されていません', en: 'No exam dates are listed yet' },
  check: {
    ja: '最新の日程と科目は、学校の募集要項でご確認ください。',
    en: 'The school’s admission guide has the latest dates and subjects.',
  },
});
