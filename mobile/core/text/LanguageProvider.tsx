import type { Language } from '@kayoeru/contract/language';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { selectLanguage } from '../store/device';
import { useAppSelector } from '../store/hooks';
import { LanguageContext } from './texts';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const language: Language = useAppSelector(selectLanguage);
  useEffect(() => {
    // Screen readers pick their voice, and browsers their line breaks, by this.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}
