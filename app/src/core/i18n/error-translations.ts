import type { RefusalCode } from '@stylist/domain/refusals';
import { getProblem, NetworkError } from '../api/errors';
import { registerTranslations } from './i18n';

type ErrorTranslation = Record<RefusalCode | 'network_error', string>;

const ja: ErrorTranslation = {
  network_error: 'サーバーに接続できません。通信環境を確認して、もう一度お試しください。',
  malformed_request: '送信できませんでした。アプリを更新して、もう一度お試しください。',
  validation_failed: '入力内容を確認してください。',
  unauthenticated: 'もう一度ログインしてください。',
  wrong_role: 'このアカウントでは利用できません。別のアカウントでログインしてください。',
  salon_required: '先にサロンを登録してください。',
  not_found: '見つかりませんでした。削除されたか、閲覧できない可能性があります。',
  payload_too_large: 'データが大きすぎて送信できません。サイズを小さくしてください。',
  unsupported_media_type: 'この形式のファイルは送信できません。別のファイルを選んでください。',
  idempotency_key_reused: '送信できませんでした。画面を開き直してください。',
  rate_limited: '操作が続いたため、一時的に制限しています。しばらくしてからお試しください。',
  internal_error: 'エラーが発生しました。もう一度お試しください。',
  service_unavailable: 'ただいまつながりにくくなっています。少し待ってからお試しください。',

  invalid_credentials: 'メールアドレスまたはパスワードが違います。入力し直してください。',
  email_taken:
    'このメールアドレスはすでに登録されています。そのアカウントでログインするか、別のアドレスを入力してください。',

  unsupported_image: 'この写真は読み込めません。JPEG・PNG・WebPの画像を選んでください。',
  image_too_large: '写真の解像度が高すぎます。縮小するか、別の写真を選んでください。',

  already_in_salon: 'すでにサロンに所属しています。「サロン」タブを確認してください。',
  seat_limit_reached:
    'これ以上、席を追加できません。停止中の席があれば、名前を変えて再開してください。',

  resume_required: '応募する前に、履歴書を保存してください。',
  application_status_conflict: '応募の状況が変わりました。最新の内容を確認してください。',
  void_confirmation_required: '契約が締結されました。最新の内容を確認してください。',
  contract_status_conflict: '契約の状況が変わりました。最新の内容を確認してください。',
  pdf_not_ready: 'PDFを作成しています。しばらくお待ちください。',

  contract_required: '予約には有効な契約が必要です。契約の状況を確認してください。',
  seat_inactive: 'この席は現在利用できません。別の席を選んでください。',
  outside_opening_hours: '営業時間外です。別の時間を選んでください。',
  start_too_soon: '予約できるのは、今から15分後以降です。',
  start_too_far: '予約できるのは、60日先までです。',
  slot_taken: 'その時間は、たった今埋まりました',
  price_changed: '料金が変更されました。新しい合計を確認してください。',
  cancel_deadline_changed: 'キャンセル期限が早まりました。新しい期限を確認してください。',
  cancel_deadline_passed: 'キャンセル期限を過ぎています。サロンにご相談ください。',
  booking_already_cancelled: 'この予約はすでにキャンセルされています。',
  conflicting_bookings: '重なる予約があります。予約表を確認してください。',

  contact_unavailable: 'この相手には、現在メッセージを送れません。',

  interview_status_conflict: 'この面談は、すでに終了またはキャンセルされています。',
  room_not_open: 'まだ入室できません',
  room_closed: 'この面談は終了しました',
  room_occupied: 'ほかのスタッフが入室しています',

  invalid_code:
    'コードが正しくないか、有効期限が切れています。入力し直すか、新しいコードをお使いください。',
  birth_date_required: '本人確認のため、登録した生年月日を入力してください。',
  salon_name_required: '本人確認のため、登録したサロン名を入力してください。',
  recovery_fact_mismatch:
    '登録されている内容と一致しません。入力し直してください。登録に心当たりがない場合は、運営にお問い合わせください。',
  account_suspended: 'このアカウントは利用停止中です。運営にお問い合わせください。',
  party_unavailable: '相手のアカウントは現在利用できません。',
  owner_required: 'この操作ができるのはオーナーのみです。オーナーに依頼してください。',
  handover_required: '先に、ほかのスタッフへオーナーを引き継いでください。',

  start_too_old: '登録できるのは、60日前までです。',
  booking_ended: '終了した予約は延長できません。サロンにご相談ください。',
  booking_changed: '予約の内容が変更されています。最新の内容を確認してください。',
  watch_limit_reached: '空き待ちの登録が上限に達しています。不要なものを解除してください。',

  booking_invoiced: '請求済みの予約は変更できません。先に請求書を訂正してください。',
  billing_details_required: '先に請求情報を登録してください。',
  month_not_finished: '請求書は、月が終わってから発行できます。',
  nothing_to_invoice: 'この月に未請求の予約はありません。すでに発行済みの可能性があります。',
  invoice_preview_outdated: '確認後に予約が変更されました。最新の金額を確認してください。',
  invoice_total_negative: '値引きが請求額を超えています。値引きの金額を減らしてください。',
  invoice_cancelled: 'この請求書は取り消されています。最新の内容を確認してください。',
};

const en: ErrorTranslation = {
  network_error: 'Can’t reach the server. Check your connection and try again.',
  malformed_request: 'That couldn’t be sent. Update the app and try again.',
  validation_failed: 'Check what you entered.',
  unauthenticated: 'Sign in again.',
  wrong_role: 'This isn’t available for your account. Sign in with another one.',
  salon_required: 'Set up your salon first.',
  not_found: 'We couldn’t find this. It may have been removed, or it isn’t yours to see.',
  payload_too_large: 'That’s too large to send. Make it smaller and try again.',
  unsupported_media_type: 'That kind of file can’t be sent. Choose another file.',
  idempotency_key_reused: 'That couldn’t be sent. Open this screen again.',
  rate_limited: 'Too many attempts. Wait a little and try again.',
  internal_error: 'Something went wrong. Try again.',
  service_unavailable: 'The service is busy right now. Try again in a moment.',

  invalid_credentials: 'The email or password is incorrect. Check both and try again.',
  email_taken: 'This email already has an account. Sign in to it, or use another email.',

  unsupported_image: 'That photo can’t be read. Choose a JPEG, PNG or WebP image.',
  image_too_large: 'That photo’s resolution is too high. Resize it or choose another.',

  already_in_salon: 'You already belong to a salon. Open the Salon tab.',
  seat_limit_reached:
    'No more seats can be added. If one is deactivated, rename it and use it again.',

  resume_required: 'Save your résumé before you apply.',
  application_status_conflict: 'This application has changed. Check its latest status.',
  void_confirmation_required: 'The contract has just been signed. Check its latest status.',
  contract_status_conflict: 'This contract has changed. Check its latest status.',
  pdf_not_ready: 'The PDF is being prepared. Try again in a moment.',

  contract_required: 'Booking needs a signed contract. Check the contract’s status.',
  seat_inactive: 'This seat is no longer available. Choose another seat.',
  outside_opening_hours: 'That’s outside the opening hours. Choose another time.',
  start_too_soon: 'A booking must start at least 15 minutes from now.',
  start_too_far: 'You can book up to 60 days ahead.',
  slot_taken: 'That time was just taken',
  price_changed: 'The price has changed. Check the new total.',
  cancel_deadline_changed: 'The cancellation deadline is now earlier. Check the new deadline.',
  cancel_deadline_passed: 'The cancellation deadline has passed. Contact the salon.',
  booking_already_cancelled: 'This booking has already been cancelled.',
  conflicting_bookings: 'There are bookings at that time. Check the schedule.',

  contact_unavailable: 'Messages can’t be sent in this chat right now.',

  interview_status_conflict: 'This interview has already ended or been cancelled.',
  room_not_open: 'Room not open yet',
  room_closed: 'This interview has ended',
  room_occupied: 'A colleague is already in the room',

  invalid_code: 'That code is wrong or has expired. Check it, or get a new one.',
  birth_date_required: 'To confirm it’s you, enter the birth date on your résumé.',
  salon_name_required: 'To confirm it’s you, enter your salon’s name.',
  recovery_fact_mismatch:
    'That doesn’t match what we have on file. Check it and try again. If you didn’t create this account, contact the service’s operator.',
  account_suspended: 'This account is suspended. Contact the service’s operator.',
  party_unavailable: 'The other party’s account isn’t available right now.',
  owner_required: 'Only the salon’s owner can do this. Ask them to do it.',
  handover_required: 'Hand ownership over to a colleague first.',

  start_too_old: 'You can enter bookings up to 60 days back.',
  booking_ended: 'This booking has ended. Ask the salon to add the extra time.',
  booking_changed: 'This booking has just changed. Check its latest details.',
  watch_limit_reached: 'Your waiting list is full. Remove a time from it first.',

  booking_invoiced: 'This booking has been invoiced. Correct the invoice first.',
  billing_details_required: 'Enter the salon’s billing details first.',
  month_not_finished: 'Invoices can be issued once the month has ended.',
  nothing_to_invoice:
    'There’s nothing left to invoice for this month. It may have been issued already.',
  invoice_preview_outdated: 'Bookings changed after the preview. Check the new amounts.',
  invoice_total_negative: 'Deductions are larger than the invoice. Reduce them.',
  invoice_cancelled: 'This invoice has been cancelled. Check its latest status.',
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    errors: typeof ja;
  }
}

const useErrorTranslation = registerTranslations('errors', { ja, en });

/** Returns a function that describes any thrown value in the user's language, never as a code. */
export function useErrorFormatter(): (error: unknown) => string {
  const t = useErrorTranslation();
  return (error) =>
    t(
      error instanceof NetworkError
        ? 'network_error'
        : (getProblem(error)?.code ?? 'internal_error'),
    );
}
