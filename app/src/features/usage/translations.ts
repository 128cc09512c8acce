import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '売上と稼働',
  empty: {
    title: 'この期間の売上はありません',
    body: '利用が終わった予約から、売上と席の稼働率を集計します。',
  },
  revenue: {
    title: '月別の売上',
    description: '利用が終わった予約の合計（税込）。請求書の調整は含みません。',
    showTable: '数値で見る',
    showChart: 'グラフで見る',
  },
  seatUse: {
    title: '曜日・時間帯別の稼働率',
    description: '現在の席数と営業時間に対する、予約された時間の割合（%）。',
    average: '{{month}}の平均',
    cell: '{{weekday}}曜 {{hour}}時台 {{percent}}%',
    empty: 'この月には、集計できる営業時間がまだありません。',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Revenue and seat use',
  empty: {
    title: 'No revenue in this period',
    body: 'Revenue and seat use are charted from completed bookings.',
  },
  revenue: {
    title: 'Revenue by month',
    description: 'Completed bookings, tax included, without invoice adjustments.',
    showTable: 'Show as figures',
    showChart: 'Show as a chart',
  },
  seatUse: {
    title: 'Seat use by weekday and hour',
    description: 'Booked time as a percentage of your current seats and hours.',
    average: 'Average for {{month}}',
    cell: '{{weekday}} {{hour}}:00, {{percent}}%',
    empty: 'This month has had no opening hours yet.',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    usage: typeof ja;
  }
}

export const useUsageTranslation = registerTranslations('usage', { ja, en });
