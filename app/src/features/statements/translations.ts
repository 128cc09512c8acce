import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '利用明細',
  monthTotal: 'この月の合計（税込）',
  yearTotal: '{{year}}年の合計',
  usage: '{{count}}件・{{duration}}',
  staffAdded: 'サロン追加 {{duration}}',
  carriedOver: '繰越',
  unbilled: '未請求',
  openInvoice: '請求書を見る',
  openOtherInvoice: '残りの予約の請求書を見る',
  completedOnly:
    '利用が終わった予約の集計です。深夜営業の利用は、開店した日の分に含めます。材料費などの調整は請求書に記載されます。',
  empty: { title: 'この月の利用はありません', body: '利用が終わった予約が、ここに集計されます。' },
  csv: {
    open: 'CSVを書き出す',
    period: '期間',
    month: 'この月',
    year: '{{year}}年すべて',
    submit: '書き出す',
    bookings: {
      title: '予約のCSV',
      body: '利用が終わった予約を1行ずつ書き出します。Excelでそのまま開けます。',
    },
    invoices: {
      title: '請求書のCSV',
      body: '対象月の請求書を1行ずつ書き出します。Excelでそのまま開けます。',
    },
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Statements',
  monthTotal: 'Month total, tax included',
  yearTotal: 'Total for {{year}}',
  usage: '{{count}} bookings · {{duration}}',
  usage_one: '1 booking · {{duration}}',
  staffAdded: '{{duration}} added by salon',
  carriedOver: 'Carried over',
  unbilled: 'Not invoiced yet',
  openInvoice: 'View the invoice',
  openOtherInvoice: 'View the invoice for the rest',
  completedOnly:
    'Only completed bookings count. Overnight hours belong to the day the salon opened. Adjustments such as materials appear on the invoice.',
  empty: {
    title: 'Nothing in this month',
    body: 'Bookings are added up here once they have ended.',
  },
  csv: {
    open: 'Export CSV',
    period: 'Period',
    month: 'This month',
    year: 'All of {{year}}',
    submit: 'Export',
    bookings: {
      title: 'Bookings CSV',
      body: 'One row for each completed booking. It opens in Excel.',
    },
    invoices: {
      title: 'Invoices CSV',
      body: 'One row for each invoice, by the month that it bills. It opens in Excel.',
    },
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    statements: typeof ja;
  }
}

export const useStatementsTranslation = registerTranslations('statements', { ja, en });
