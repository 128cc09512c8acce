import { Language } from '@stylist/domain/text/language';
import { getLocales } from 'expo-localization';
import type { KeyValueStorage } from '../services';
import { useStore } from '../store';
import { i18n, languageStore } from './i18n';

const STORAGE_KEY = 'language';

function getInitialLanguage(storage: KeyValueStorage): Language {
  const candidates = [
    storage.getString(STORAGE_KEY),
    ...getLocales().map((locale) => locale.languageCode),
  ];
  return candidates.find((candidate) => Language.allows(candidate)) ?? 'en';
}

/** Selects the language chosen in Settings, or else the first supported device language. */
export function initializeI18n(storage: KeyValueStorage): void {
  void i18n.changeLanguage(getInitialLanguage(storage));
}

export function chooseLanguage(storage: KeyValueStorage, language: Language): void {
  storage.set(STORAGE_KEY, language);
  void i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  return useStore(languageStore);
}
