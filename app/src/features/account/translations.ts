import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  currentPassword: '現在のパスワード',
  changePassword: {
    title: 'パスワードを変更',
    notice: '変更すると、この端末以外はすべてログアウトされます。',
    forgotten: '現在のパスワードをお忘れの場合は、ログアウト後のログイン画面から再設定できます。',
    submit: '変更する',
    done: 'パスワードを変更しました',
  },
  confirmEmail: {
    title: 'メールアドレスを確認',
    reason: '契約書や面談のご案内が届くか、確認コードで確かめましょう。',
    sent: '{{email}} に確認コードを送信しました。',
    submit: '確認する',
    done: 'メールアドレスを確認しました',
  },
  changeEmail: {
    title: 'メールアドレスを変更',
    currentEmail: '現在のメールアドレス',
    newEmail: '新しいメールアドレス',
    notice: '新しいアドレスに届く確認コードを入力すると、変更が完了します。',
    done: 'メールアドレスを変更しました',
  },
  devices: {
    title: 'ログイン中の端末',
    current: 'この端末',
    others: 'ほかの端末',
    noOthers: 'ほかの端末ではログインしていません。',
    advice: '心当たりのない端末があれば、パスワードを変更してください。',
    names: {
      phoneApp: '{{platform}}アプリ',
      browser: '{{platform}}の{{browser}}',
      unknown: '不明な端末',
    },
    signedIn: 'ログイン：{{date}}',
    lastUsed: '最終利用：{{time}}',
    endOne: '{{name}}からログアウト',
    endAll: 'ほかのすべての端末からログアウト',
    end: {
      message:
        '対象の端末はすぐにログアウトされます。本人確認のため、パスワードを入力してください。',
      confirm: 'ログアウトさせる',
      done: 'ログアウトさせました',
    },
  },
  exportData: { label: 'データをダウンロード', description: '登録情報と利用履歴（JSON形式）' },
} as const;

const en: EnglishTranslation<typeof ja> = {
  currentPassword: 'Current password',
  changePassword: {
    title: 'Change password',
    notice: 'Every device except this one will be signed out.',
    forgotten: 'Forgotten your current password? Sign out, then reset it on the sign-in screen.',
    submit: 'Change password',
    done: 'Password changed',
  },
  confirmEmail: {
    title: 'Confirm your email',
    reason: 'Get a code to check that our emails reach you.',
    sent: 'We’ve sent a code to {{email}}.',
    submit: 'Confirm',
    done: 'Email confirmed',
  },
  changeEmail: {
    title: 'Change email',
    currentEmail: 'Current email',
    newEmail: 'New email',
    notice: 'Your email changes once you enter the code that we send to the new address.',
    done: 'Email changed',
  },
  devices: {
    title: 'Signed-in devices',
    current: 'This device',
    others: 'Other devices',
    noOthers: 'You aren’t signed in anywhere else.',
    advice: 'If you don’t recognise one, change your password.',
    names: {
      phoneApp: '{{platform}} app',
      browser: '{{browser}} on {{platform}}',
      unknown: 'Unknown device',
    },
    signedIn: 'Signed in {{date}}',
    lastUsed: 'Last used {{time}}',
    endOne: 'Sign out {{name}}',
    endAll: 'Sign out all other devices',
    end: {
      message: 'Access ends at once. Enter your password to confirm it’s you.',
      confirm: 'Sign out',
      done: 'Signed out',
    },
  },
  exportData: { label: 'Download my data', description: 'Your details and history, as JSON' },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    account: typeof ja;
  }
}

export const useAccountTranslation = registerTranslations('account', { ja, en });
