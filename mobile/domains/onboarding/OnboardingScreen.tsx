import type { Station } from '@kayoeru/contract/station';
import { pick } from 'es-toolkit/object';
import { type ReactNode, useState } from 'react';
import { Screen } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useSignOut } from '../auth/hooks';
import { CRITERIA } from '../profile/CriterionField';
import { useProfile } from '../profile/hooks';
import { StationPicker } from '../station/StationPicker';
import { CriteriaStep } from './CriteriaStep';
import { StepHeader } from './StepHeader';

/** Nothing is saved until the last step, since a home station is what ends onboarding. */
export function OnboardingScreen(): ReactNode {
  const t = useText();
  const signOut = useSignOut();
  const profile = useProfile();
  const [station, setStation] = useState<Station>();
  const [criteria, setCriteria] = useState(pick(profile, CRITERIA));

  if (station) {
    return (
      <CriteriaStep station={station} criteria={criteria} onChange={setCriteria} onBack={() => setStation(undefined)} />
    );
  }
  const wayOut = { label: t('signOut'), onPress: signOut };
  return (
    <Screen scrolls={false} header={<StepHeader step={1} title={t('title')} lead={t('lead')} action={wayOut} />}>
      <StationPicker onPick={setStation} />
    </Screen>
  );
}

const useText = defineTexts({
  title: { ja: '最寄り駅はどこですか', en: 'Your home station' },
  lead: { ja: 'この駅から各校までの通学時間を調べます。', en: 'Every commute is timed from here.' },
  signOut: { ja: 'ログアウト', en: 'Sign out' },
});
