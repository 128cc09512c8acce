import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '予約表',
  totals: '予約 {{count}}件・{{total}}',
  datedTotals: '{{date}}・{{count}}件・{{total}}',
  inactiveSeat: '{{seat}}（停止中）',
  closed: { title: '休業日です', body: 'この日の予約はありません。' },
  noSeats: {
    title: '席がまだありません',
    body: '席を追加すると、予約がここに表示されます。',
    action: '席を追加する',
  },
  clearSelection: '選択解除',
  fields: { seat: '席', date: '日付', start: '開始', end: '終了' },
  block: {
    action: 'ブロック',
    title: '時間をブロック',
    description: 'ブロックした時間は予約できなくなります。',
    selection: 'この時間をブロック',
    note: 'メモ',
    noteHint: '清掃、修理など。美容師には表示されません。',
    submit: 'ブロックする',
    cancelAndSubmit: '予約をキャンセルしてブロック',
    overlapsBlock: 'すでにブロックした時間と重なっています。時間を変更してください。',
    created: 'ブロックしました',
    state: 'ブロック中',
    remove: 'ブロックを解除',
    removeTitle: 'ブロックを解除しますか？',
    removeBody: 'この時間の予約を再び受け付けます。',
    seatAndNote: '{{seat}}・{{note}}',
    removed: 'ブロックを解除しました',
  },
  conflict: {
    title: '予約が{{count}}件入っています',
    body: '続けるには、次の予約をキャンセルする必要があります。',
    changed: '対象の予約が変わりました。一覧をもう一度確認してください。',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Schedule',
  totals: '{{count}} bookings · {{total}}',
  totals_one: '1 booking · {{total}}',
  datedTotals: '{{date}} · {{count}} bookings · {{total}}',
  datedTotals_one: '{{date}} · 1 booking · {{total}}',
  inactiveSeat: '{{seat}} (deactivated)',
  closed: { title: 'Closed on this day', body: 'There are no bookings.' },
  noSeats: {
    title: 'No seats yet',
    body: 'Add a seat, and its bookings will appear here.',
    action: 'Add a seat',
  },
  clearSelection: 'Clear',
  fields: { seat: 'Seat', date: 'Date', start: 'Start', end: 'End' },
  block: {
    action: 'Block',
    title: 'Block time',
    description: 'Nobody can book blocked time.',
    selection: 'Block this time',
    note: 'Note',
    noteHint: 'Cleaning or repairs, for example. Hairdressers don’t see it.',
    submit: 'Block time',
    cancelAndSubmit: 'Cancel bookings and block',
    overlapsBlock: 'Part of that time is already blocked. Change the start or end.',
    created: 'Time blocked',
    state: 'Blocked',
    remove: 'Remove block',
    removeTitle: 'Remove this block?',
    removeBody: 'The time can then be booked again.',
    seatAndNote: '{{seat}} · {{note}}',
    removed: 'Block removed',
  },
  conflict: {
    title: '{{count}} bookings are affected',
    title_one: '1 booking is affected',
    body: 'To continue, the following must be cancelled.',
    changed: 'The affected bookings have changed. Check the list again.',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    schedule: typeof ja;
  }
}

export const useScheduleTranslation = registerTranslations('schedule', { ja, en });
