import type { Localized } from '@kayoeru/contract/language';
import { useEffect } from 'react';
import { useAppDispatch } from '@/core/store/hooks';
import { useLanguage } from '@/core/text/texts';
import { useRemoteProfile } from './hooks';
import { preferencesChanged } from './repository';

export const LANGUAGE_NAMES: Localized = { ja: '日本語', en: 'English' };

/** Keeps the profile's language, in which mail and notifications are written, the same as the app's. */
export function LanguageFollower(): null {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const stored = useRemoteProfile().data?.language;
  useEffect(() => {
    if (stored && stored !== language) dispatch(preferencesChanged({ language }));
  }, [dispatch, stored, language]);
  return null;
}
