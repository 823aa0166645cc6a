import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useAppSelector } from '@/core/store/hooks';
import { openAppStore } from '@/core/store/instance';
import { selectIsRestored } from '@/core/store/runtime';
import { selectToken } from '@/core/store/session';
import { useTypeface } from '@/core/theme/fonts';
import { useNoteWantedPage } from '../auth/wanted-page';
import { LanguageFollower } from '../profile/language';
import { renderScreenLayout, STACK_PRESENTATION } from './navigator-config';
import { Providers } from './Providers';

void preventAutoHideAsync();

export function RootLayout(): ReactNode {
  return (
    <Providers store={openAppStore().store}>
      <RootStack />
    </Providers>
  );
}

function RootStack(): ReactNode {
  const isSignedIn = useAppSelector(selectToken) !== null;
  const hasTypeface = useTypeface();
  const isReady = useAppSelector(selectIsRestored) && hasTypeface;
  useNoteWantedPage();
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }} screenLayout={renderScreenLayout}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(main)" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Screen name="sign-in" />
      </Stack>
      {isSignedIn && <LanguageFollower />}
    </>
  );
}
