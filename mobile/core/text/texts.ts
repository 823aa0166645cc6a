import { LANGUAGES, type Language, type Localized } from '@kayoeru/contract/language';
import { createInstance } from 'i18next';
import { createContext, use } from 'react';

/** `{{name}}` stands for a value. `enOne` is the English for a `count` of one. */
export type Wording = Localized & { enOne?: string };
export type Translate<Key extends string> = (key: Key, values?: Record<string, string | number>) => string;

export interface Texts<Key extends string> {
  (): Translate<Key>;
  /** For code that runs outside a component. */
  in: Localized<Translate<Key>>;
}

export const LanguageContext = createContext<Language>('ja');

export function useLanguage(): Language {
  return use(LanguageContext);
}

const i18n = createInstance();
// React shows values as text, so nothing needs escaping.
void i18n.init({ resources: {}, fallbackLng: false, initAsync: false, interpolation: { escapeValue: false } });

let namespaces = 0;

/** Declares words in both languages beside the code that shows them, and gives the hook that reads them. */
export function defineTexts<Key extends string>(wordings: Record<Key, Wording>): Texts<Key> {
  const ns = `texts${++namespaces}`;
  for (const [key, wording] of Object.entries<Wording>(wordings)) {
    for (const language of LANGUAGES) i18n.addResource(language, ns, key, wording[language]);
    if (wording.enOne) i18n.addResource('en', ns, `${key}_one`, wording.enOne);
  }
  const translator =
    (lng: Language): Translate<Key> =>
    (key: string, values) =>
      i18n.t(key, { lng, ns, replace: values, count: values?.count as number | undefined });
  const translators = { ja: translator('ja'), en: translator('en') };
  return Object.assign(() => translators[useLanguage()], { in: translators });
}
