import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  tagline: '働きたい場所で、15分から。',
  introduction: '履歴書ひとつで全国のサロンに応募。面談も契約も席の予約も、アプリで完結します。',
  email: 'メールアドレス',
  password: 'パスワード',
  newPassword: '新しいパスワード',
  passwordHint: '{{min}}文字以上',
  showPassword: 'パスワードを表示',
  hidePassword: 'パスワードを隠す',
  unreachable: 'サーバーに接続できません。もう一度お試しください。',
  offline: 'オフラインです。',
  signIn: {
    title: 'ログイン',
    submit: 'ログイン',
    toSignUp: 'アカウントを作成',
    toReset: 'パスワードをお忘れの方',
    endedRemotely:
      'ログアウトされました。ほかの端末やタブでの操作、パスワードの変更、有効期限切れなどが考えられます。もう一度ログインしてください。',
  },
  signUp: { title: 'アカウントを作成', submit: '登録する', role: 'ご利用の目的' },
  roles: {
    hairdresser: { label: '美容師', description: 'サロンの席を借りて働く' },
    salon_staff: { label: 'サロンスタッフ', description: 'サロンの席を貸し出す' },
  },
  legal: {
    consent: '登録すると、以下に同意したものとみなされます。',
    termsUrl: '利用規約',
    privacyUrl: 'プライバシーポリシー',
  },
  code: {
    label: '確認コード',
    hint: '{{length}}桁の数字・{{minutes}}分間有効',
    send: '確認コードを送信',
    missing: '届かない場合は、迷惑メールフォルダもご確認ください。',
    resend: 'コードを再送信',
    resent: '再送信しました。最新のメールのコードを入力してください。',
  },
  reset: {
    title: 'パスワードの再設定',
    introduction: 'ご登録のメールアドレスを入力してください。再設定用の確認コードをお送りします。',
    sent: '{{email}} が登録されている場合、確認コードが届きます。',
    changeEmail: '変更',
    birthDate: {
      label: '生年月日',
      hint: '本人確認のため、履歴書に登録した生年月日を入力してください',
    },
    salonName: {
      label: 'サロン名',
      hint: '本人確認のため、所属するサロンの名前を入力してください',
    },
    submit: '再設定してログイン',
    done: 'パスワードを再設定しました',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  tagline: 'Your chair, from 15 minutes.',
  introduction:
    'Apply to salons across Japan with one résumé. Interview, sign and book, all in the app.',
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{min}} characters',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  unreachable: "Can't reach sign-in, try again",
  offline: 'You’re offline.',
  signIn: {
    title: 'Sign in',
    submit: 'Sign in',
    toSignUp: 'Create an account',
    toReset: 'Forgot your password?',
    endedRemotely:
      'You were signed out. This usually means that your sign-in was ended from another device or tab, your password changed, or the sign-in expired. Sign in again.',
  },
  signUp: { title: 'Create an account', submit: 'Sign up', role: 'I am joining as' },
  roles: {
    hairdresser: { label: 'Hairdresser', description: 'I rent seats at salons' },
    salon_staff: { label: 'Salon staff', description: 'We rent out our seats' },
  },
  legal: {
    consent: 'By signing up, you agree to the following.',
    termsUrl: 'Terms of service',
    privacyUrl: 'Privacy policy',
  },
  code: {
    label: 'Confirmation code',
    hint: '{{length}} digits, valid for {{minutes}} minutes',
    send: 'Send code',
    missing: 'No email? Check your spam folder.',
    resend: 'Send a new code',
    resent: 'Sent again. Use the code in the newest email.',
  },
  reset: {
    title: 'Reset your password',
    introduction: 'Enter the email of your account, and we’ll send you a code.',
    sent: 'If {{email}} has an account, a code is on its way.',
    changeEmail: 'Change',
    birthDate: { label: 'Birth date', hint: 'To confirm it’s you, enter the date on your résumé' },
    salonName: { label: 'Salon name', hint: 'To confirm it’s you, enter the name of your salon' },
    submit: 'Reset password',
    done: 'Your password has been reset',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    auth: typeof ja;
  }
}

export const useAuthTranslation = registerTranslations('auth', { ja, en });
