import { type Commute, LONGEST_COMMUTE } from '@kayoeru/contract/commute';
import type { SchoolDetail } from '@kayoeru/contract/school';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import TrainFront from 'lucide-react-native/icons/train-front';
import { type ReactNode, useState } from 'react';
import { Card, Fact, Notice, Section, Segmented } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { useSchoolWord, useTransfersText } from '../school/vocabulary';
import { RouteTimeline } from './RouteTimeline';

/** The way to a school, and what its times rest on. */
export function SchoolCommute({ school }: { school: SchoolDetail }): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const transfersText = useTransfersText();
  const { facts, dayWithYear } = useFormats();
  const [prefersFewer, setPrefersFewer] = useState(false);
  const { commute: fastest, fewerTransfersCommute: fewer, classStart } = school;

  if (!fastest) {
    return (
      <Section title={t('title')}>
        <Notice icon={TrainFront} message={word('noRoute', { count: LONGEST_COMMUTE })} />
      </Section>
    );
  }
  const commute = prefersFewer && fewer ? fewer : fastest;
  const nameOf = ({ minutes, transfers }: Commute): string =>
    facts(word('minutes', { count: minutes }), transfersText(transfers));
  const choices = fewer && [
    { value: false, label: nameOf(fastest) },
    { value: true, label: nameOf(fewer) },
  ];

  return (
    <Section title={t('title')}>
      {choices && <Segmented label={t('title')} options={choices} value={prefersFewer} onChange={setPrefersFewer} />}
      <Card gap="md">
        <RouteTimeline commute={commute} />
        <Fact quiet icon={Clock}>
          {t(classStart ? 'ownStart' : 'usualStart', { time: commute.startTime })}
        </Fact>
      </Card>
      {commute.estimated && <Notice message={t('estimated')} />}
      {commute.timetableExpiredOn && (
        <Notice
          tint="amber"
          icon={CalendarClock}
          message={t('expired', { day: dayWithYear(commute.timetableExpiredOn) })}
        />
      )}
    </Section>
  );
}

const useText = defineTexts({
  title: { ja: '平日朝の通学', en: 'Weekday commute' },
  ownStart: {
    ja: 'この学校の始業 {{time}} に間に合う、最も遅い経路',
    en: 'The latest route for this school’s {{time}} start',
  },
  usualStart: {
    ja: '始業時刻が未登録のため、設定の {{time}} で計算',
    en: 'This school’s start time is not known, so your usual {{time}} is used',
  },
  estimated: {
    ja: 'この経路は目安です。バスや時刻表のない区間、学校の位置などに推定を含みます。',
    en: 'This route is an estimate. A bus, a line with no timetable or the school’s position is approximate.',
  },
  expired: {
    ja: '{{day}}までの時刻表で計算しています。現在のダイヤと異なることがあります。',
    en: 'These times are from a timetable that ended on {{day}}. Trains may have changed.',
  },
});
