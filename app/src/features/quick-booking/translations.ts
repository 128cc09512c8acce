import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  action: '{{range}} を予約・{{total}}',
  title: 'この内容で予約しますか？',
  openPicker: '席や時間を選び直す',
  suggestions: {
    title: '近い時間の空き',
    description: '契約済みのサロンで、この時間なら予約できます。',
    watch: '空きを待つ席を選ぶ',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  action: 'Book {{range}} · {{total}}',
  title: 'Book this seat?',
  openPicker: 'Choose another seat or time',
  suggestions: {
    title: 'Nearest free times',
    description: 'Your contracted salons are free at these times instead.',
    watch: 'Choose a seat to wait for',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    quickBooking: typeof ja;
  }
}

export const useQuickBookingTranslation = registerTranslations('quickBooking', { ja, en });
