import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useAppDispatch, useAppSelector, useAppStore } from '@/core/store/hooks';
import { defineRemembered } from '@/core/store/remembered';
import { selectIsRestored } from '@/core/store/runtime';
import { selectHasExpired, selectToken } from '@/core/store/session';

const HOME = '/';

// It is stored, because the mail's link opens in another tab.
const wantedPage = defineRemembered('wantedPage', z.string(), HOME);

/** Notes the page that the app was opened on, such as an alert's event, if signing in stands in the way. */
export function useNoteWantedPage(): void {
  const store = useAppStore();
  const isRestored = useAppSelector(selectIsRestored);
  const hasExpired = useAppSelector(selectHasExpired);
  const [firstPage] = useState(usePathname());
  const [needsSignIn] = useState(useSegments()[0] === '(main)');
  useEffect(() => {
    const isTurnedAway = hasExpired || (isRestored && !selectToken(store.getState()));
    if (needsSignIn && isTurnedAway) store.dispatch(wantedPage.set(firstPage));
  }, [store, isRestored, hasExpired, needsSignIn, firstPage]);
}

export function useLeaveForWantedPage(isDone: boolean): void {
  const dispatch = useAppDispatch();
  const noted = useAppSelector(wantedPage.select);
  // Signing in as someone new clears what is remembered, so the last value before that is kept.
  const [page, setPage] = useState(noted);
  if (!isDone && page !== noted) setPage(noted);
  useEffect(() => {
    if (!isDone) return;
    dispatch(wantedPage.set(HOME));
    router.dismissTo(page, { withAnchor: true });
  }, [dispatch, isDone, page]);
}
