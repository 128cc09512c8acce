import type { Language } from '../text/language';
import type { NotificationKind } from './schema';

export type SubjectType =
  'application' | 'interview' | 'contract' | 'booking' | 'seat' | 'invoice' | 'message';

/** What each kind of notification refers to, and its title in each language. */
export const NOTIFICATION_TYPES: Record<
  NotificationKind,
  { subject: SubjectType } & Record<Language, string>
> = {
  application_received: {
    subject: 'application',
    ja: '新しい応募が届きました',
    en: 'New application',
  },
  application_declined: {
    subject: 'application',
    ja: '応募は見送りとなりました',
    en: 'Application declined',
  },
  application_withdrawn: {
    subject: 'application',
    ja: '応募者が辞退しました',
    en: 'Application withdrawn',
  },
  contract_offered: {
    subject: 'contract',
    ja: '契約書が届きました',
    en: 'A contract is ready to sign',
  },
  contract_signed: { subject: 'contract', ja: '契約が締結されました', en: 'Contract signed' },
  contract_voided: { subject: 'contract', ja: '契約が無効になりました', en: 'Contract voided' },
  booking_created: { subject: 'booking', ja: '新しい予約が入りました', en: 'New booking' },
  booking_cancelled_by_hairdresser: {
    subject: 'booking',
    ja: '予約がキャンセルされました',
    en: 'Booking cancelled',
  },
  booking_cancelled_by_salon: {
    subject: 'booking',
    ja: 'サロンが予約をキャンセルしました',
    en: 'Booking cancelled by the salon',
  },
  interview_scheduled: {
    subject: 'application',
    ja: 'ビデオ面談の日時が決まりました',
    en: 'Video interview scheduled',
  },
  interview_moved: {
    subject: 'application',
    ja: 'ビデオ面談の日時が変更されました',
    en: 'Video interview moved',
  },
  interview_cancelled: {
    subject: 'application',
    ja: 'ビデオ面談がキャンセルされました',
    en: 'Video interview cancelled',
  },
  interview_room_opened: {
    subject: 'interview',
    ja: 'ビデオ面談に入室できます',
    en: 'The interview room is open',
  },
  booking_entered_by_salon: {
    subject: 'booking',
    ja: 'サロンが予約を登録しました',
    en: 'The salon entered a booking for you',
  },
  booking_repeated: { subject: 'booking', ja: '毎週の予約が入りました', en: 'New weekly bookings' },
  booking_extended: { subject: 'booking', ja: '予約が延長されました', en: 'Booking extended' },
  booking_shortened: { subject: 'booking', ja: '予約が短縮されました', en: 'Booking shortened' },
  booking_moved: { subject: 'booking', ja: '予約の時間・席が変更されました', en: 'Booking moved' },
  booking_deadline_near: {
    subject: 'booking',
    ja: 'まもなくキャンセル期限です',
    en: 'The cancellation deadline is near',
  },
  seat_freed: {
    subject: 'seat',
    ja: 'ご希望の時間に空きが出ました',
    en: 'A time you wanted is free',
  },
  invoice_issued: { subject: 'invoice', ja: '請求書が届きました', en: 'New invoice' },
  invoice_cancelled: {
    subject: 'invoice',
    ja: '請求書が取り消されました',
    en: 'Invoice cancelled',
  },
  message_received: { subject: 'message', ja: '新着メッセージ', en: 'New message' },
};
