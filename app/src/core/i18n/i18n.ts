import type { Language } from '@stylist/domain/text/language';
import { createInstance, type Namespace, type TFunction } from 'i18next';
import { useStore, type ReadonlyStore } from '../store';

export const i18n = createInstance();
void i18n.init({
  lng: 'ja',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  // React renders every translation as text, so HTML escaping would only corrupt it.
  interpolation: { escapeValue: false },
});

export const languageStore: ReadonlyStore<Language> = {
  getState: () => (i18n.language === 'ja' ? 'ja' : 'en'),
  subscribe(listener) {
    i18n.on('languageChanged', listener);
    return () => i18n.off('languageChanged', listener);
  },
};

/**
 * The keys of `Japanese`, no more and no fewer. A key that takes `count` may additionally have an
 * English singular form, suffixed `_one`.
 */
export type EnglishTranslation<Japanese> = {
  [Key in keyof Japanese]: Japanese[Key] extends string
    ? string
    : EnglishTranslation<Japanese[Key]>;
} & { [Key in keyof Japanese & string as `${Key}_one`]?: string };

/** Registers one namespace and returns the hook that provides its typed `t` function. */
export function registerTranslations<Name extends Namespace & string>(
  namespace: Name,
  { ja, en }: { ja: object; en: object },
): () => TFunction<Name> {
  i18n.addResourceBundle('ja', namespace, ja);
  i18n.addResourceBundle('en', namespace, en);
  const translators = { ja: i18n.getFixedT('ja', namespace), en: i18n.getFixedT('en', namespace) };
  return function useNamespaceTranslation() {
    return translators[useStore(languageStore)] as TFunction<Name>;
  };
}
