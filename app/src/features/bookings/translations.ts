import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '予約',
  period: '表示する予約',
  upcoming: {
    label: 'これから',
    emptyTitle: 'これからの予約はありません',
    emptyBody: '契約したサロンの席を、15分単位で予約できます。',
  },
  past: {
    label: '履歴',
    emptyTitle: '予約の履歴はありません',
    emptyBody: '利用した予約とキャンセルした予約が、ここに表示されます。',
  },
  findSeat: '席を探す',
  weeks: { last: '先週', this: '今週', next: '来週', dated: '{{date}}の週' },
  nameAndSeat: '{{name}} / {{seat}}',
  inProgress: '利用中・あと{{duration}}',
  statuses: {
    confirmed: '確定',
    completed: '利用済み',
    cancelled_by_hairdresser: 'キャンセル済み',
    cancelled_by_salon: 'サロンがキャンセル',
  },
  detail: {
    title: '予約の詳細',
    length: '{{count}}枠・{{duration}}',
    staffSummary: '{{seat}}・{{count}}枠・{{total}}',
    salon: '住所・利用ルールを見る',
    seat: '席',
    price: '{{price}} /15分（税込）',
    deadline: 'キャンセル期限',
    hairdresserDeadline: '美容師のキャンセル期限',
    cancelReason: 'キャンセルの理由：{{reason}}',
  },
  marks: { enteredBySalon: 'サロンが登録', changedBySalon: 'サロンが変更', weekly: '毎週' },
  memo: {
    add: 'メモを追加',
    title: '自分用のメモ',
    label: 'メモ',
    privacy: 'サロンには表示されません',
    placeholder: '例：見本様 カット＋カラー',
  },
  share: { action: '日時と場所を共有', copied: '日時と場所をコピーしました' },
  invoiced: {
    hairdresser: '請求済みのため、この予約は変更できません。誤りがあれば、サロンにご連絡ください。',
    salon_staff:
      '請求済みのため、この予約は変更できません。変更するには、先に請求書を訂正してください。',
    open: '請求書を見る',
  },
  cancel: {
    action: '予約をキャンセル',
    staffAction: '理由を添えてキャンセル',
    deadlinePassed: 'キャンセル期限を過ぎています。サロンにご相談ください。',
    title: 'この予約を取り消しますか？',
    reason: 'キャンセルの理由',
    reasonHint: '美容師に通知されます。',
    reasonPlaceholder: '例：設備の点検のため',
    includeLaterRepeats: '翌週以降の繰り返しも取り消す',
    confirm: '予約を取り消す',
    confirmSeries: 'この回以降をすべて取り消す',
    done: '予約を取り消しました',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Bookings',
  period: 'Bookings to show',
  upcoming: {
    label: 'Upcoming',
    emptyTitle: 'No upcoming bookings',
    emptyBody: 'Book a seat in 15-minute slots at any salon you have a contract with.',
  },
  past: {
    label: 'History',
    emptyTitle: 'No past bookings',
    emptyBody: 'Completed and cancelled bookings appear here.',
  },
  findSeat: 'Find a seat',
  weeks: { last: 'Last week', this: 'This week', next: 'Next week', dated: 'Week of {{date}}' },
  nameAndSeat: '{{name}} · {{seat}}',
  inProgress: 'In progress · {{duration}} left',
  statuses: {
    confirmed: 'Confirmed',
    completed: 'Completed',
    cancelled_by_hairdresser: 'Cancelled',
    cancelled_by_salon: 'Cancelled by salon',
  },
  detail: {
    title: 'Booking',
    length: '{{count}} slots · {{duration}}',
    length_one: '1 slot · {{duration}}',
    staffSummary: '{{seat}} · {{count}} slots · {{total}}',
    staffSummary_one: '{{seat}} · 1 slot · {{total}}',
    salon: 'See the address and rules',
    seat: 'Seat',
    price: '{{price}} / 15 min incl. tax',
    deadline: 'Cancellation deadline',
    hairdresserDeadline: 'Hairdresser’s cancellation deadline',
    cancelReason: 'Reason: {{reason}}',
  },
  marks: {
    enteredBySalon: 'Entered by salon',
    changedBySalon: 'Changed by salon',
    weekly: 'Weekly',
  },
  memo: {
    add: 'Add a memo',
    title: 'Private memo',
    label: 'Memo',
    privacy: 'The salon never sees this',
    placeholder: 'e.g. Ms Mihon, cut and colour',
  },
  share: { action: 'Share time and place', copied: 'Time and place copied' },
  invoiced: {
    hairdresser:
      'This booking has been invoiced and can’t be changed. Tell the salon if it’s wrong.',
    salon_staff: 'This booking has been invoiced. To change it, correct the invoice first.',
    open: 'View the invoice',
  },
  cancel: {
    action: 'Cancel',
    staffAction: 'Cancel with a reason',
    deadlinePassed: 'The cancellation deadline has passed. Contact the salon.',
    title: 'Cancel this booking?',
    reason: 'Reason for cancelling',
    reasonHint: 'The hairdresser will see this.',
    reasonPlaceholder: 'e.g. Repairs',
    includeLaterRepeats: 'Also cancel the later weeks',
    confirm: 'Cancel booking',
    confirmSeries: 'Cancel this and the later weeks',
    done: 'Booking cancelled',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    bookings: typeof ja;
  }
}

export const useBookingsTranslation = registerTranslations('bookings', { ja, en });
