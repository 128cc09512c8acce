import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  required: {
    title: 'まずはサロンを登録しましょう',
    body: '登録すると、美容師からの応募と席の予約を受け付けられます。',
    action: 'サロンを登録する',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  required: {
    title: 'Set up your salon first',
    body: 'Once it’s listed, hairdressers can apply and book your seats.',
    action: 'Set up your salon',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    salonSetup: typeof ja;
  }
}

export const useSalonSetupTranslation = registerTranslations('salonSetup', { ja, en });
