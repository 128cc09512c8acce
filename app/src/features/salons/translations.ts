import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: 'サロン',
  perSlot: '/15分',
  hourlyPrice: '1時間 {{price}}・税込',
  relationship: { not_applied: '未応募', applied: '応募済み', contracted: '契約済み' },
  photos: {
    position: '写真 {{number}}/{{total}}',
    previous: '前の写真',
    next: '次の写真',
  },
  access: {
    title: 'アクセス',
    openMap: '地図で見る',
    call: '電話をかける',
    entryInstructions: '入店方法',
  },
  exceptions: { title: '臨時休業・特別営業', closed: '休業' },
  cutoff: {
    title: 'キャンセル期限',
    hours: '開始の{{count}}時間前まで',
    untilStart: '開始時刻まで',
  },
  hours: {
    title: '営業時間',
    closed: '定休日',
    allDay: '24時間営業',
    everyDay: '毎日',
    weekdayRange: '{{first}}〜{{last}}',
  },
  seats: { title: '席', count: '{{count}}席', empty: '予約できる席はまだありません。' },
  rules: '利用ルール',
  actions: {
    apply: '応募する',
    signContract: '契約書に署名する',
    book: '席を予約する',
    viewApplication: '応募の状況',
  },
  hints: {
    apply: '応募して契約すると、席を予約できます',
    awaitReply: '応募済みです。契約の案内をお待ちください',
    blocked: '応募するには、ブロックを解除してください',
    unavailable: 'このサロンは現在、応募を受け付けていません',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Salon',
  perSlot: '/15 min',
  hourlyPrice: '{{price}} an hour, tax included',
  relationship: { not_applied: 'Not applied', applied: 'Applied', contracted: 'Contracted' },
  photos: {
    position: 'Photo {{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
  },
  access: {
    title: 'Getting there',
    openMap: 'Open the map',
    call: 'Call the salon',
    entryInstructions: 'Entry instructions',
  },
  exceptions: { title: 'Closures and special hours', closed: 'Closed' },
  cutoff: {
    title: 'Cancellation',
    hours: 'Until {{count}} hours before the start',
    hours_one: 'Until {{count}} hour before the start',
    untilStart: 'Until the start',
  },
  hours: {
    title: 'Opening hours',
    closed: 'Closed',
    allDay: 'Open 24 hours',
    everyDay: 'Every day',
    weekdayRange: '{{first}}–{{last}}',
  },
  seats: {
    title: 'Seats',
    count: '{{count}} seats',
    count_one: '{{count}} seat',
    empty: 'There are no seats to book yet.',
  },
  rules: 'Rules',
  actions: {
    apply: 'Apply',
    signContract: 'Sign contract',
    book: 'Book',
    viewApplication: 'View application',
  },
  hints: {
    apply: 'Apply and sign a contract to book',
    awaitReply: 'Waiting for the salon’s reply',
    blocked: 'Unblock this salon to apply',
    unavailable: 'This salon isn’t taking applications right now',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    salons: typeof ja;
  }
}

export const useSalonsTranslation = registerTranslations('salons', { ja, en });
