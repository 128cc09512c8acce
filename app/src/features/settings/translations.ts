import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '設定',
  language: '言語',
  account: 'アカウント',
  privacy: 'プライバシー',
  signOut: {
    action: 'ログアウト',
    title: 'ログアウトしますか？',
    message:
      'この端末に保存された予約やチャットは消去されます。再ログインすると元どおり表示されます。',
    confirm: 'ログアウトする',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Settings',
  language: 'Language',
  account: 'Account',
  privacy: 'Privacy',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Bookings and chats saved on this device are erased. They return when you sign in again.',
    confirm: 'Sign out',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    settings: typeof ja;
  }
}

export const useSettingsTranslation = registerTranslations('settings', { ja, en });
