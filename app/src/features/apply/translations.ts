import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '応募内容の確認',
  recipients: '応募先',
  resume: {
    title: '送信する履歴書',
    description: '住所や口座などの契約情報は送信されません。',
  },
  send: '{{count}}件のサロンに送信',
  resumeRequired: {
    title: '応募には履歴書が必要です',
    body: '一度書けば、どのサロンにも送れます。',
    action: '履歴書を作成する',
  },
  results: {
    title: '応募の結果',
    sent: '応募を送信しました',
    nextStep: 'サロンからの返答は「応募」タブで確認できます。',
    done: '完了',
  },
  outcomes: { sent: '送信済み', already_applied: 'すでに応募中', salon_unavailable: '受付停止中' },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Review your application',
  recipients: 'Sending to',
  resume: {
    title: 'Your résumé',
    description: 'Your address and bank details aren’t sent.',
  },
  send: 'Send to {{count}} salons',
  send_one: 'Send to {{count}} salon',
  resumeRequired: {
    title: 'You need a résumé to apply',
    body: 'Write it once and send it to any salon.',
    action: 'Write your résumé',
  },
  results: {
    title: 'Application results',
    sent: 'Your résumé is on its way',
    nextStep: 'Replies appear in the Applications tab.',
    done: 'Done',
  },
  outcomes: {
    sent: 'Sent',
    already_applied: 'Already applied',
    salon_unavailable: 'Not accepting',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    apply: typeof ja;
  }
}

export const useApplyTranslation = registerTranslations('apply', { ja, en });
