import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  appName: 'Stylist Booking',
  tabs: {
    search: '探す',
    bookings: '予約',
    applications: '応募',
    chat: 'チャット',
    profile: 'プロフィール',
    schedule: '予約表',
    applicants: '応募者',
    salon: 'サロン',
  },
  notFound: {
    title: 'ページが見つかりません',
    body: 'リンクが古いか、アドレスが間違っている可能性があります。',
    goHome: 'ホームへ戻る',
  },
  otherRole: {
    title: 'このページは開けません',
    hairdresser: '美容師向けのページです',
    salon_staff: 'サロンスタッフ向けのページです',
    body: '別のアカウントをお持ちの場合は、設定からログアウトして、ログインし直してください。',
  },
  crash: {
    title: '画面を表示できませんでした',
    body: '予約や契約など、保存済みの内容には影響ありません。',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  appName: 'Stylist Booking',
  tabs: {
    search: 'Search',
    bookings: 'Bookings',
    applications: 'Applications',
    chat: 'Chat',
    profile: 'Profile',
    schedule: 'Schedule',
    applicants: 'Applicants',
    salon: 'Salon',
  },
  notFound: {
    title: 'Page not found',
    body: 'The link may be out of date, or the address mistyped.',
    goHome: 'Go to the home screen',
  },
  otherRole: {
    title: 'You can’t open this page',
    hairdresser: 'This page is for hairdressers',
    salon_staff: 'This page is for salon staff',
    body: 'If you have another account, sign out in Settings and sign in with that one.',
  },
  crash: {
    title: 'This screen couldn’t be shown',
    body: 'Your bookings, contracts and everything else you saved are unaffected.',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    navigation: typeof ja;
  }
}

export const useNavigationTranslation = registerTranslations('navigation', { ja, en });
