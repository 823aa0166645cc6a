import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '@/components';
import { AlertReceiver } from '../notification/AlertReceiver';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { ProfileContext, useRemoteProfile } from '../profile/hooks';
import { KeepFresh } from './KeepFresh';
import { useStackOptions } from './stack-options';

/** Everything behind sign-in. Its screens can count on a profile. */
export function MainLayout(): ReactNode {
  const options = useStackOptions();
  const profile = useRemoteProfile();
  if (!profile.data) {
    return (
      <Screen>
        <Loaded remote={profile}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <ProfileContext value={profile.data}>
      {profile.data.homeStation ? (
        <>
          <KeepFresh />
          <Stack screenOptions={options} />
          <AlertReceiver />
        </>
      ) : (
        <OnboardingScreen />
      )}
    </ProfileContext>
  );
}
