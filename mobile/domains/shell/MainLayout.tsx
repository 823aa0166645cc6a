import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '@/components';
import { AlertReceiver } from '../notification/AlertReceiver';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { ProfileContext, useRemoteProfile } from '../profile/hooks';
import { KeepFresh } from './KeepFresh';
import { renderScreenLayout, STACK_PRESENTATION } from './navigator-config';

/** Everything behind sign-in. Its screens can count on a profile. */
export function MainLayout(): ReactNode {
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
          <Stack
            screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
            screenLayout={renderScreenLayout}
          />
          <AlertReceiver />
        </>
      ) : (
        <OnboardingScreen />
      )}
    </ProfileContext>
  );
}
