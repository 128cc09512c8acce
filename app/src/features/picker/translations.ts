import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '席を予約',
  subtitle: '{{month}}・{{price}} /15分（税込）',
  entries: { taken: '予約済み', ownBooking: '自分の予約' },
  confirm: '予約する',
  confirmTotal: '{{total}} で予約する',
  change: '変更する',
  changeTotal: '{{total}} で変更する',
  noSelection: '空いている枠をタップ',
  deadline: '{{deadline}} までキャンセル可能',
  deadlinePassed: '期限後のため、予約するとキャンセル不可',
  overlapsOwnBooking: '同じ時間に、別の席も予約しています',
  alreadyBooked: 'この時間には、すでに自分の予約があります',
  noResponse:
    '予約の結果を確認できませんでした。もう一度お試しください。二重に予約されることはありません。',
  offline: 'オフラインです。予約には接続が必要です。',
  booked: '予約しました',
  closed: { title: 'この日は休業日です', body: '別の日付を選んでください。', action: '翌日を見る' },
  noSeats: {
    title: '予約できる席がありません',
    body: 'サロンが席を追加すると、ここから予約できます。',
  },
  noContract: {
    title: '予約には契約が必要です',
    body: 'このサロンと契約を結ぶと、席を予約できます。',
    action: 'サロンを見る',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Book a seat',
  subtitle: '{{month}} · {{price}} / 15 min incl. tax',
  entries: { taken: 'Taken', ownBooking: 'Your booking' },
  confirm: 'Confirm',
  confirmTotal: 'Confirm for {{total}}',
  change: 'Change',
  changeTotal: 'Change for {{total}}',
  noSelection: 'Tap a free slot to start',
  deadline: 'You can cancel until {{deadline}}',
  deadlinePassed: 'Past the deadline: you can’t cancel this',
  overlapsOwnBooking: 'You also have another seat at this time',
  alreadyBooked: 'You have already booked this time',
  noResponse: 'No reply from the server. Confirm again: you won’t be booked twice.',
  offline: 'You’re offline. Booking needs a connection.',
  booked: 'Seat booked',
  closed: { title: 'Closed on this day', body: 'Choose another date.', action: 'See the next day' },
  noSeats: { title: 'No seats to book', body: 'You can book here once the salon adds a seat.' },
  noContract: {
    title: 'Booking needs a contract',
    body: 'Sign a contract with this salon to book its seats.',
    action: 'View the salon',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    picker: typeof ja;
  }
}

export const usePickerTranslation = registerTranslations('picker', { ja, en });
