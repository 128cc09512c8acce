import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '毎週繰り返す',
  description: '同じ席・同じ時間（{{range}}）を、60日先まで予約できます。',
  statuses: { booked: '自分の予約あり', taken: '空きなし', closed: '営業時間外' },
  notCancellable: '{{date}}（キャンセル不可）',
  noWeeks: '翌週以降は、まだ予約を受け付けていません。',
  firstDeadline: '初回のキャンセル期限：{{deadline}}',
  noSelection: '空いている日を選んでください',
  confirm: '{{count}}件を {{total}} で予約する',
  done: '{{count}}件予約しました',
  bookAgain: 'もう一度予約',
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Repeat weekly',
  description: 'Book the same seat at {{range}}, up to 60 days ahead.',
  statuses: { booked: 'Already yours', taken: 'Taken', closed: 'Closed' },
  notCancellable: '{{date}} (can’t be cancelled)',
  noWeeks: 'The following weeks can’t be booked yet.',
  firstDeadline: 'First cancellation deadline: {{deadline}}',
  noSelection: 'Choose a free date',
  confirm: 'Book {{count}} weeks for {{total}}',
  confirm_one: 'Book 1 week for {{total}}',
  done: '{{count}} weeks booked',
  done_one: '1 week booked',
  bookAgain: 'Book again',
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    repeats: typeof ja;
  }
}

export const useRepeatsTranslation = registerTranslations('repeats', { ja, en });
