import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: 'チャット',
  open: { hairdresser: 'サロンとチャット', salon_staff: '美容師とチャット' },
  unnamedHairdresser: '美容師（氏名未登録）',
  viewSalon: 'サロン情報を見る',
  offline: 'オフラインです。接続すると送信できます。',
  loadOlder: '以前のメッセージを表示',
  jumpToLatest: '最新のメッセージへ',
  jumpToUnread: '新着メッセージ',
  noThreads: {
    title: 'チャットはまだありません',
    hairdresser: {
      body: '応募の前でも、サロンのページから気軽に質問できます。',
      action: 'サロンを探す',
    },
    salon_staff: {
      body: '美容師からのメッセージがここに届きます。応募者には、こちらから連絡することもできます。',
      action: '応募者を見る',
    },
  },
  empty: {
    title: 'メッセージはまだありません',
    hairdresser: '設備や薬剤の持ち込みなど、気になることを聞いてみましょう。',
    salon_staff: '面談の日程や利用の条件などを相談できます。',
  },
  composer: {
    label: 'メッセージ',
    send: '送信',
    tooLong: '文字数の上限を{{count}}文字超えています',
    invalid: '送信できない文字が含まれています',
  },
  status: {
    sending: '送信中…',
    sent: '送信済み',
    failed: '未送信',
    retry: '再送',
    discard: '未送信のメッセージを削除',
  },
  contactStatus: {
    blocked_by_you: 'この相手をブロックしています。解除するとメッセージを送れます。',
    unavailable: 'この相手には、現在メッセージを送れません。',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Chat',
  open: { hairdresser: 'Chat with the salon', salon_staff: 'Chat with the hairdresser' },
  unnamedHairdresser: 'Hairdresser (no name)',
  viewSalon: 'View the salon',
  offline: 'You’re offline. You can send once you’re connected.',
  loadOlder: 'Show earlier messages',
  jumpToLatest: 'Latest messages',
  jumpToUnread: 'New messages',
  noThreads: {
    title: 'No chats yet',
    hairdresser: {
      body: 'You can ask a salon anything from its page, even before you apply.',
      action: 'Find salons',
    },
    salon_staff: {
      body: 'Messages from hairdressers arrive here. You can also write to anyone who has applied.',
      action: 'View applicants',
    },
  },
  empty: {
    title: 'No messages yet',
    hairdresser: 'Ask about equipment, bringing your own products, or anything else.',
    salon_staff: 'Arrange an interview or talk through your terms.',
  },
  composer: {
    label: 'Message',
    send: 'Send',
    tooLong: '{{count}} characters over the limit',
    tooLong_one: '1 character over the limit',
    invalid: 'The message contains a character that can’t be sent',
  },
  status: {
    sending: 'sending…',
    sent: 'sent',
    failed: 'Not sent',
    retry: 'Retry',
    discard: 'Delete the unsent message',
  },
  contactStatus: {
    blocked_by_you: 'You’ve blocked this contact. Unblock them to send messages.',
    unavailable: 'Messages can’t be sent in this chat right now.',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    chat: typeof ja;
  }
}

export const useChatTranslation = registerTranslations('chat', { ja, en });
