import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useAppDispatch, useAppSelector, useAppStore } from '@/core/store/hooks';
import { defineRemembered } from '@/core/store/remembered';
import { selectIsRestored } from '@/core/store/runtime';
import { selectToken } from '@/core/store/session';

const HOME = '/';

// It is stored, because the mail's link opens in another tab.
const wantedPage = defineRemembered('wantedPage', z.string(), HOME);

/** Notes the page that the app was opened on, such as an alert's event, if signing in stands in the way. */
export function useNoteWantedPage(): void {
  const store = useAppStore();
  const isRestored = useAppSelector(selectIsRestored);
  const [firstPage] = useState(usePathname());
  const [needsSignIn] = useState(useSegments()[0] === '(main)');
  useEffect(() => {
    if (isRestored && needsSignIn && !selectToken(store.getState())) store.dispatch(wantedPage.set(firstPage));
  }, [store, isRestored, needsSignIn, firstPage]);
}

export function useLeaveForWantedPage(isDone: boolean): void {
  const dispatch = useAppDispatch();
  // Signing in as someone new clears what is remembered, so it is read beforehand.
  const [page] = useState(useAppSelector(wantedPage.select));
  useEffect(() => {
    if (!isDone) return;
    dispatch(wantedPage.set(HOME));
    router.dismissTo(page, { withAnchor: true });
  }, [dispatch, isDone, page]);
}
