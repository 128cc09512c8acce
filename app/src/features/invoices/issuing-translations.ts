import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '請求書を発行',
  submit: '{{count}}件の請求書を発行する',
  issued: '{{count}}件の請求書を発行しました',
  issuedWithEditsLeft: '発行しました。{{month}}分の調整はまだ発行されていません',
  total: '合計（税込）',
  confirm: {
    title: '{{month}}分を発行しますか？',
    message:
      '合計{{total}}、支払期限は{{dueDate}}です。美容師には通知とメールでお知らせします。発行後に内容を変えるには、訂正が必要です。',
    submit: '発行して送る',
  },
  empty: {
    title: '未請求の予約はありません',
    body: '発行後に登録した予約や利用中の予約は、翌月分の請求書に記載されます。',
  },
  draft: {
    bookings: '席利用料 {{count}}件',
    carriedOver: '前月以前からの繰越 {{count}}件を含む',
    replaces: '{{number}} の再発行',
    negativeTotal: '{{name}}さんの値引きが請求額を超えています',
  },
  adjustment: {
    add: '材料費・値引きを追加',
    title: '{{name}}さんの調整',
    kind: '調整の種類',
    charge: '追加請求',
    deduction: '値引き',
    description: '内容',
    placeholder: { charge: '例：カラー剤', deduction: '例：無断キャンセル分の免除' },
    amount: '金額（税込）',
    unit: '円',
    submit: '明細に追加する',
    remove: 'この行を削除',
  },
  correction: {
    title: '請求書を訂正',
    confirmTitle: '{{number}} を訂正しますか？',
    confirmMessage:
      'この請求書を取り消し、{{name}}さんにお知らせします。次の画面で予約や調整を直し、新しい番号で再発行します。どちらの請求書も記録に残ります。',
    paidNotice:
      '入金済みの{{amount}}は新しい請求書に引き継ぎます。差額だけを請求し、過入金は返金額として記載します。',
    start: '取り消して訂正へ進む',
    resume: '訂正を続ける',
    guide: '{{number}} を取り消しました。予約や調整をタップして直し、再発行してください。',
    submit: '再発行する',
  },
  details: {
    title: '請求情報',
    promptTitle: '請求情報を登録しましょう',
    promptBody: '請求書に記載する名称と振込先を、オーナーが登録します。',
    required: '先に請求情報を登録してください',
    ownerOnly: '請求情報を登録・変更できるのは、オーナーのみです。',
    appliesToNew: '変更は、これから発行する請求書に反映されます。',
    legalName: '事業者名',
    legalNameHint: '法人名、または個人事業主の氏名',
    registrationNo: 'インボイス登録番号',
    registrationNoHint: 'Tと13桁の数字。入力すると適格請求書（インボイス）になります。',
    bankAccount: '振込先',
    accountHolder: '口座名義',
    accountHolderPlaceholder: '例：カ）ミホンビヨウ',
    dueDay: '支払期限',
    dueDayHint: '発行日の翌日以降で、最も近い指定日が期限になります。',
    dayOfMonth: '毎月{{day}}日',
    endOfMonth: '毎月末日',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Issue invoices',
  submit: 'Issue {{count}} invoices',
  submit_one: 'Issue 1 invoice',
  issued: '{{count}} invoices issued',
  issued_one: 'Invoice issued',
  issuedWithEditsLeft: 'Issued. Your adjustments for {{month}} are still to be issued',
  total: 'Total to invoice',
  confirm: {
    title: 'Issue for {{month}}?',
    message:
      'The total is {{total}}, due on {{dueDate}}. Each hairdresser gets a notification and an email. After that, any change needs a correction.',
    submit: 'Issue and send',
  },
  empty: {
    title: 'Nothing left to invoice',
    body: 'A booking that is entered late or is still running goes on the next month’s invoice.',
  },
  draft: {
    bookings: '{{count}} bookings',
    bookings_one: '1 booking',
    carriedOver: 'Includes {{count}} carried over from earlier months',
    replaces: 'Replaces {{number}}',
    negativeTotal: 'Deductions for {{name}} are larger than the invoice',
  },
  adjustment: {
    add: 'Add a charge or deduction',
    title: 'Adjustment for {{name}}',
    kind: 'Kind of adjustment',
    charge: 'Charge',
    deduction: 'Deduction',
    description: 'Description',
    placeholder: { charge: 'e.g. Hair colour', deduction: 'e.g. Waived no-show' },
    amount: 'Amount, tax included',
    unit: 'yen',
    submit: 'Put on the invoice',
    remove: 'Remove this line',
  },
  correction: {
    title: 'Correct invoice',
    confirmTitle: 'Correct {{number}}?',
    confirmMessage:
      'This cancels the invoice and tells {{name}}. On the next screen, fix the bookings or adjustments and reissue it with a new number. Both invoices stay on record.',
    paidNotice:
      'The {{amount}} already paid carries over. The new invoice asks only for the difference, or shows a refund.',
    start: 'Cancel it and continue',
    resume: 'Continue the correction',
    guide: '{{number}} is cancelled. Tap a booking or adjustment to fix it, then reissue.',
    submit: 'Reissue',
  },
  details: {
    title: 'Billing details',
    promptTitle: 'Enter your billing details',
    promptBody: 'The owner enters the name and bank account that invoices show.',
    required: 'Enter the billing details first',
    ownerOnly: 'Only the owner can enter or change the billing details.',
    appliesToNew: 'Changes apply to invoices issued from now on.',
    legalName: 'Legal name',
    legalNameHint: 'The company’s name, or the sole proprietor’s',
    registrationNo: 'Registration number',
    registrationNoHint: 'T and 13 digits. With it, your invoices are qualified invoices.',
    bankAccount: 'Bank account',
    accountHolder: 'Account holder',
    accountHolderPlaceholder: 'e.g. カ）ミホンビヨウ',
    dueDay: 'Due day',
    dueDayHint: 'An invoice is due on the first such day after it is issued.',
    dayOfMonth: 'Day {{day}} of the month',
    endOfMonth: 'End of the month',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    issuing: typeof ja;
  }
}

export const useIssuingTranslation = registerTranslations('issuing', { ja, en });
