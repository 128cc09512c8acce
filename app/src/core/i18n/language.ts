import { Language } from '@stylist/domain/text/language';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import type { KeyValueStorage } from '../services';
import { i18n } from './i18n';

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
  return useTranslation('common', { i18n }).i18n.language === 'ja' ? 'ja' : 'en';
}
