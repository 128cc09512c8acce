import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '請求書',
  invoiceTitle: '{{month}}分の請求書',
  monthAndNumber: '{{month}}分・{{number}}',
  filter: '表示する請求書',
  outstanding: {
    label: '未精算',
    emptyTitle: '未精算の請求書はありません',
    emptyBody: '入金待ちや訂正中の請求書が、古い順にここに並びます。',
  },
  all: {
    label: 'すべて',
    emptyTitle: '請求書はまだありません',
    emptyBody: '月が終わると、サロンがその月の請求書を発行します。',
  },
  showAll: 'すべての請求書を見る',
  dueOn: '支払期限 {{date}}',
  paidOn: '{{date}} 入金確認',
  cancelledOn: '{{date}} 取消',
  amounts: {
    total: '合計（税込）',
    tax: 'うち消費税（{{rate}}%）',
    prepaid: '訂正前の入金',
    balance: '差引請求額',
    refund: 'サロンからの返金額',
  },
  items: '明細',
  transfer: { title: 'お振込先', amount: '振込額', account: '口座', holder: '口座名義' },
  record: {
    title: '請求書の情報',
    number: '請求番号',
    replaces: '訂正対象',
    issuedOn: '発行日',
    issuer: '発行者',
    registrationNo: '登録番号',
    recipient: '請求先',
  },
  notices: {
    overdue: '支払期限を過ぎていますが、入金が確認されていません。',
    correcting: 'この請求書は訂正のため取り消されました。新しい請求書はまだ発行されていません。',
    cancelled: 'この請求書は取り消され、再発行されました。',
    refund: '入金額が請求額を上回っています。差額の{{amount}}はサロンから返金します。',
  },
  openReplacement: '新しい請求書を見る',
  pdf: { open: 'PDFを開く', title: '請求書（PDF）', cancelledTitle: '請求書（PDF・取消済み）' },
  payment: {
    markPaid: '入金済みにする',
    markUnpaid: '未入金に戻す',
    markedPaid: '入金済みにしました',
    markedUnpaid: '未入金に戻しました',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Invoices',
  invoiceTitle: 'Invoice for {{month}}',
  monthAndNumber: '{{month}} · {{number}}',
  filter: 'Invoices to show',
  outstanding: {
    label: 'Outstanding',
    emptyTitle: 'Nothing outstanding',
    emptyBody: 'Invoices that await payment or correction are listed here, oldest first.',
  },
  all: {
    label: 'All',
    emptyTitle: 'No invoices yet',
    emptyBody: 'The salon issues each month’s invoices once the month has ended.',
  },
  showAll: 'Show all invoices',
  dueOn: 'Due {{date}}',
  paidOn: 'Marked paid {{date}}',
  cancelledOn: 'Cancelled {{date}}',
  amounts: {
    total: 'Total, tax included',
    tax: 'Of which tax ({{rate}}%)',
    prepaid: 'Already paid',
    balance: 'Balance due',
    refund: 'Refund from the salon',
  },
  items: 'Items',
  transfer: {
    title: 'Where to transfer',
    amount: 'Amount to transfer',
    account: 'Bank account',
    holder: 'Account holder',
  },
  record: {
    title: 'About this invoice',
    number: 'Number',
    replaces: 'Replaces',
    issuedOn: 'Issued',
    issuer: 'Issuer',
    registrationNo: 'Registration number',
    recipient: 'Recipient',
  },
  notices: {
    overdue: 'The due date has passed, and no payment has been confirmed.',
    correcting: 'This invoice was cancelled for a correction. The new one hasn’t been issued yet.',
    cancelled: 'This invoice was cancelled and reissued.',
    refund: 'More was paid than is due. The salon refunds the difference of {{amount}}.',
  },
  openReplacement: 'View the new invoice',
  pdf: { open: 'Open the PDF', title: 'Invoice PDF', cancelledTitle: 'Invoice PDF (cancelled)' },
  payment: {
    markPaid: 'Mark as paid',
    markUnpaid: 'Mark as unpaid',
    markedPaid: 'Marked as paid',
    markedUnpaid: 'Marked as unpaid',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    invoices: typeof ja;
  }
}

export const useInvoicesTranslation = registerTranslations('invoices', { ja, en });
