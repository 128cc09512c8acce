import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: 'お知らせ',
  unread: '未読',
  markAllRead: 'すべて既読にする',
  empty: {
    title: 'お知らせはまだありません',
    body: '応募、契約、予約、メッセージの動きがここに届きます。',
  },
  settings: {
    title: '通知',
    push: 'プッシュ通知',
    phoneHint: 'オフにしても、アプリ内のお知らせとバッジは表示されます。',
    browserHint: 'スマートフォンのアプリに届きます。ブラウザではバッジでお知らせします。',
  },
  requestable: { message: 'この端末では、通知がまだ許可されていません。', action: '許可する' },
  denied: { message: '端末の設定で通知がオフになっています。', action: '設定を開く' },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Notifications',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'No notifications yet',
    body: 'News about applications, contracts, bookings and messages arrives here.',
  },
  settings: {
    title: 'Notifications',
    push: 'Push notifications',
    phoneHint: 'Badges and the list in the app keep working when this is off.',
    browserHint: 'Sent to the phone app. In a browser, badges show what’s new.',
  },
  requestable: { message: 'This device doesn’t allow notifications yet.', action: 'Allow' },
  denied: { message: 'Notifications are off in your device’s settings.', action: 'Open settings' },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    notifications: typeof ja;
  }
}

export const useNotificationsTranslation = registerTranslations('notifications', { ja, en });
