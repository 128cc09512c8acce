import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  menu: '通報・ブロック',
  blockedNotice: 'ブロック中のため、メッセージの送信と応募はできません。',
  report: {
    action: '運営に通報',
    explanation: '「{{name}}」について、運営が確認します。通報したことは、相手には通知されません。',
    category: '理由',
    categoryRequired: '理由を選んでください',
    categories: {
      harassment: '嫌がらせ',
      fraud: '詐欺・なりすまし',
      spam: '宣伝・勧誘',
      inappropriate: '不適切な内容',
      other: 'その他',
    },
    details: '詳しい状況',
    detailsPlaceholder: 'いつ、何があったかを教えてください',
    submit: '通報する',
    done: '通報を受け付けました',
  },
  block: {
    action: 'ブロック',
    title: '「{{name}}」をブロックしますか？',
    message:
      'お互いにメッセージを送れなくなり、新しい応募もできなくなります。契約と予約はそのまま残ります。設定からいつでも解除できます。',
    confirm: 'ブロックする',
    done: 'ブロックしました',
  },
  unblock: {
    action: 'ブロックを解除',
    shortAction: '解除',
    title: '「{{name}}」のブロックを解除しますか？',
    message: 'メッセージのやり取りと応募が、再びできるようになります。',
    confirm: '解除する',
    done: 'ブロックを解除しました',
  },
  list: {
    title: { hairdresser: 'ブロック中のサロン', salon_staff: 'ブロック中の美容師' },
    unnamed: '美容師（氏名未登録）',
    empty: {
      title: 'ブロック中の相手はいません',
      body: '困ったときは、チャット右上のメニューから通報やブロックができます。',
    },
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  menu: 'Report or block',
  blockedNotice: 'Messages and applications are off while you block this contact.',
  report: {
    action: 'Report a problem',
    explanation: 'The service’s operator reads your report. {{name}} isn’t told.',
    category: 'Reason',
    categoryRequired: 'Choose a reason',
    categories: {
      harassment: 'Harassment',
      fraud: 'Fraud or impersonation',
      spam: 'Spam',
      inappropriate: 'Inappropriate content',
      other: 'Other',
    },
    details: 'Details',
    detailsPlaceholder: 'What happened, and when?',
    submit: 'Send report',
    done: 'Report sent',
  },
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    message:
      'Messages and new applications stop in both directions. Contracts and bookings stay as they are. You can unblock in Settings at any time.',
    confirm: 'Block contact',
    done: 'Contact blocked',
  },
  unblock: {
    action: 'Unblock',
    shortAction: 'Unblock',
    title: 'Unblock {{name}}?',
    message: 'Messages and applications will be possible again.',
    confirm: 'Unblock contact',
    done: 'Contact unblocked',
  },
  list: {
    title: { hairdresser: 'Blocked salons', salon_staff: 'Blocked hairdressers' },
    unnamed: 'Hairdresser (no name)',
    empty: {
      title: 'You haven’t blocked anyone',
      body: 'To report or block someone, use the menu at the top of their chat.',
    },
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    moderation: typeof ja;
  }
}

export const useModerationTranslation = registerTranslations('moderation', { ja, en });
