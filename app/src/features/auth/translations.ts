import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  tagline: '働きたい場所で、15分から。',
  introduction: '履歴書ひとつで全国のサロンに応募。面談も契約も席の予約も、アプリで完結します。',
  email: 'メールアドレス',
  password: 'パスワード',
  passwordHint: '{{min}}文字以上',
  showPassword: 'パスワードを表示',
  hidePassword: 'パスワードを隠す',
  unreachable: 'ログインサーバーに接続できません。もう一度お試しください',
  offline: 'オフラインです。',
  signIn: { title: 'ログイン', submit: 'ログイン', toSignUp: 'アカウントを作成' },
  signUp: { title: 'アカウントを作成', submit: '登録する', role: 'ご利用の目的' },
  roles: {
    hairdresser: { label: '美容師', description: 'サロンの席を借りて働く' },
    salon_staff: { label: 'サロンスタッフ', description: 'サロンの席を貸し出す' },
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  tagline: 'A chair where you want it, from 15 minutes.',
  introduction:
    'Apply to salons across Japan with one résumé. Interview, sign and book, all in the app.',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least {{min}} characters',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  unreachable: "Can't reach sign-in, try again",
  offline: 'You’re offline.',
  signIn: { title: 'Sign in', submit: 'Sign in', toSignUp: 'Create an account' },
  signUp: { title: 'Create an account', submit: 'Sign up', role: 'I am joining as' },
  roles: {
    hairdresser: { label: 'Hairdresser', description: 'I rent seats at salons' },
    salon_staff: { label: 'Salon staff', description: 'We rent out our seats' },
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    auth: typeof ja;
  }
}

export const useAuthTranslation = registerTranslations('auth', { ja, en });
