import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: 'カレンダー連携',
  off: {
    title: '予約と面談を、いつものカレンダーに',
    body: '一度登録すると、追加や変更も自動で反映されます。',
    action: '連携を始める',
  },
  subscribe: {
    title: 'カレンダーに登録',
    description: '反映までの時間は、アプリによって異なります。',
    calendarApp: 'カレンダーアプリに登録',
    google: 'Google カレンダーに登録',
  },
  address: {
    title: '連携用URL',
    description: 'このURLを知っている人は、予定を見られます。ほかの人には教えないでください。',
    copy: 'URLをコピー',
    copied: 'URLをコピーしました',
  },
  replace: {
    action: 'URLを再発行する',
    title: 'URLを再発行しますか？',
    body: '現在のURLは使えなくなります。新しいURLをカレンダーに登録し直してください。',
    confirm: '新しいURLにする',
  },
  disable: {
    action: '連携を解除する',
    title: '連携を解除しますか？',
    body: '現在のURLは使えなくなり、カレンダーは更新されなくなります。',
    confirm: 'URLを無効にする',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Calendar feed',
  off: {
    title: 'See bookings and interviews in your calendar',
    body: 'Subscribe once, and it keeps itself up to date.',
    action: 'Turn on the feed',
  },
  subscribe: {
    title: 'Subscribe',
    description: 'How soon a change appears depends on your calendar app.',
    calendarApp: 'Add to your calendar app',
    google: 'Add to Google Calendar',
  },
  address: {
    title: 'Feed address',
    description: 'Anyone with this address can see your schedule. Keep it to yourself.',
    copy: 'Copy the address',
    copied: 'Address copied',
  },
  replace: {
    action: 'Replace the address',
    title: 'Replace the address?',
    body: 'The current address stops working. Subscribe again with the new one.',
    confirm: 'Create a new address',
  },
  disable: {
    action: 'Turn off the feed',
    title: 'Turn off the feed?',
    body: 'The address stops working, and your calendar is no longer updated.',
    confirm: 'Disable the address',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    calendarFeed: typeof ja;
  }
}

export const useCalendarFeedTranslation = registerTranslations('calendarFeed', { ja, en });
