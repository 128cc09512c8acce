import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = { contact: '運営に問い合わせる' } as const;

const en: EnglishTranslation<typeof ja> = { contact: 'Contact the operator' };

declare module 'i18next' {
  interface ResourceNamespaceMap {
    support: typeof ja;
  }
}

export const useSupportTranslation = registerTranslations('support', { ja, en });
