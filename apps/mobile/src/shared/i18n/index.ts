// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance, type Resource, type ResourceKey } from 'i18next';
import { initReactI18next } from 'react-i18next';

export const LANGUAGES = ['pt-BR', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'pt-BR';

type Namespace<Messages = ResourceKey> = Record<Language, Messages>;

export const i18n = createInstance().use(initReactI18next);

/** Pairs a namespace's two locale files. A key missing from `english` is a type error. */
export function defineNamespace<Messages extends ResourceKey>(
  portuguese: Messages,
  english: NoInfer<Messages>,
): Namespace<Messages> {
  return { 'pt-BR': portuguese, en: english };
}

export function getLanguage(): Language {
  return LANGUAGES.find((language) => language === i18n.language) ?? DEFAULT_LANGUAGE;
}

function groupByLanguage(namespaces: Record<string, Namespace>): Resource {
  const selectMessages = (language: Language) =>
    Object.fromEntries(Object.entries(namespaces).map(([name, messages]) => [name, messages[language]]));
  return Object.fromEntries(LANGUAGES.map((language) => [language, selectMessages(language)]));
}

export function initializeI18n(namespaces: Record<string, Namespace>, language: Language): void {
  void i18n.init({
    resources: groupByLanguage(namespaces),
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
}
