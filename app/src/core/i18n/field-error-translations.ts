import type { FieldErrorCode } from '@stylist/domain/validation/field-errors';
import { registerTranslations } from './i18n';

const ja: Record<FieldErrorCode, string> = {
  required: '必須項目です',
  invalid: '入力内容を確認してください',
  too_long: '{{max}}文字以内で入力してください',
  too_short: '{{min}}文字以上で入力してください',
  too_many: '{{max}}件までにしてください',
  out_of_range: '{{min}}〜{{max}}の範囲で入力してください',
  duplicate: 'すでに登録されています',
  control_character: '改行などの使えない文字を削除してください',
  unprintable_character: '「{{character}}」は書類に印字できません。別の文字に置き換えてください',
  integer_format: '整数で入力してください',
  date_format: '正しい日付を入力してください（例：1994/4/1）',
  date_in_future: '今日以前の日付を入力してください',
  end_before_start: '開始より後にしてください',
  time_format: '時刻を入力してください（例：10:00）',
  not_slot_boundary: '15分単位で指定してください',
  email_format: 'メールアドレスの形式を確認してください',
  password_too_common: '推測されやすいパスワードです。別のものにしてください',
  kana_format: 'カタカナで入力してください',
  licence_format: '免許番号を数字（10桁まで）で入力してください',
  account_no_format: '口座番号を7桁の数字で入力してください',
  account_no_too_short: '口座番号は7桁です。7桁未満の場合は先頭に0を付けてください',
  invoice_no_format: 'Tに続けて13桁の数字を入力してください',
  signature_mismatch: '契約者の氏名と同じ表記で入力してください',
  agreement_required: '署名するには、契約内容への同意が必要です',
  hours_empty: '開店と閉店が同じ時刻です。終日営業は0:00〜24:00にしてください',
  hours_overlap: '前後の日の営業時間と重ならないようにしてください',
  photo_not_found: '写真をもう一度追加してください',
  time_in_past: '現在より後の日時を指定してください',
  code_format: 'コードを正しく入力してください',
  password_incorrect: 'パスワードが違います',
  range_too_long: '期間は{{max}}日以内にしてください',
  phone_format: '電話番号を市外局番から入力してください',
};

const en: Record<FieldErrorCode, string> = {
  required: 'This is required',
  invalid: 'Check this entry',
  too_long: 'Use {{max}} characters or fewer',
  too_short: 'Use at least {{min}} characters',
  too_many: 'Add no more than {{max}}',
  out_of_range: 'Enter a number from {{min}} to {{max}}',
  duplicate: 'This is already in use',
  control_character: 'Remove the line break or hidden character',
  unprintable_character: '“{{character}}” can’t be printed on documents. Use another character',
  integer_format: 'Enter a whole number',
  date_format: 'Enter a real date, year first, such as 1994/4/1',
  date_in_future: 'Enter today’s date or an earlier one',
  end_before_start: 'This must be after the start',
  time_format: 'Enter a time such as 10:00',
  not_slot_boundary: 'Use 15-minute steps',
  email_format: 'Enter an address such as name@example.com',
  password_too_common: 'This password is too easy to guess. Choose another',
  kana_format: 'Use katakana only',
  licence_format: 'Enter the licence number as up to 10 digits',
  account_no_format: 'Enter the account number as 7 digits',
  account_no_too_short: 'Account numbers have 7 digits. Add leading zeros to a shorter one',
  invoice_no_format: 'Enter T followed by 13 digits',
  signature_mismatch: 'Type your legal name exactly as it appears above',
  agreement_required: 'You need to agree to the terms to sign',
  hours_empty: 'Opening and closing are the same. For all day, use 0:00 to 24:00',
  hours_overlap: 'Choose hours that don’t overlap the day before or after',
  photo_not_found: 'Add the photo again',
  time_in_past: 'Choose a time in the future',
  code_format: 'Enter the code exactly as you received it',
  password_incorrect: 'That password is incorrect',
  range_too_long: 'Choose {{max}} days or fewer',
  phone_format: 'Enter the phone number with its area code',
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    fieldErrors: typeof ja;
  }
}

export const useFieldErrorTranslation = registerTranslations('fieldErrors', { ja, en });
