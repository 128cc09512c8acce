import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  menuDescription: '年末年始など、日付を指定して設定',
  add: '日付を追加',
  empty: {
    title: '予定はありません',
    body: '年末年始の休業や短縮営業を、日付を指定して設定できます。',
  },
  firstDate: '開始日',
  lastDate: '終了日',
  closed: '休業',
  cancelAndClose: '予約をキャンセルして休業にする',
  remove: {
    action: '{{period}} を通常営業に戻す',
    title: '通常の営業時間に戻しますか？',
    confirm: '通常営業に戻す',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  menuDescription: 'New Year and other single dates',
  add: 'Add dates',
  empty: {
    title: 'Nothing planned',
    body: 'Close for a holiday, or open for other hours on certain dates.',
  },
  firstDate: 'First day',
  lastDate: 'Last day',
  closed: 'Closed',
  cancelAndClose: 'Cancel bookings and close',
  remove: {
    action: 'Restore the usual hours on {{period}}',
    title: 'Restore the usual hours?',
    confirm: 'Restore usual hours',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    hoursExceptions: typeof ja;
  }
}

export const useHoursExceptionsTranslation = registerTranslations('hoursExceptions', { ja, en });
