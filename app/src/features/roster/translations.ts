import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '利用者名簿',
  subtitle: '保健所への従業者の届出を記録',
  warning: '予約が入っているのに、保健所への届出が記録されていない方が{{count}}名います。',
  noticeDue: '未届出',
  noticeDueCount: '未届出 {{count}}名',
  nextBooking: '次の予約 {{time}}',
  summary: { active: '契約済み・今月 {{count}}件', ended: '契約終了・今月 {{count}}件' },
  hairdresser: '美容師',
  contract: { active: '現在の契約書', ended: '終了した契約書' },
  contractPeriod: { active: '{{start}}〜', ended: '{{start}}〜{{end}}' },
  licenceNo: '免許番号',
  accountDeleted: '退会済み',
  licenceSeenOn: '免許証の確認日',
  noticeFiledOn: '保健所への届出日',
  notRecorded: '未記録',
  clearDate: '{{label}}を削除',
  datesOnly: '記録するのは日付だけです。診断書などの内容は保存しません。未記録でも予約はできます。',
  empty: {
    title: '契約した美容師はまだいません',
    body: '契約が結ばれると、自動で名簿に追加されます。',
    action: '応募者を見る',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Renter roster',
  subtitle: 'For your notices to the health centre',
  warning: '{{count}} renters have a booking ahead and no notice filed.',
  warning_one: '1 renter has a booking ahead and no notice filed.',
  noticeDue: 'No notice filed',
  noticeDueCount: '{{count}} to file',
  nextBooking: 'Next booking {{time}}',
  summary: {
    active: 'Contracted · {{count}} bookings this month',
    active_one: 'Contracted · 1 booking this month',
    ended: 'Contract ended · {{count}} bookings this month',
    ended_one: 'Contract ended · 1 booking this month',
  },
  hairdresser: 'Hairdresser',
  contract: { active: 'Current contract', ended: 'Ended contract' },
  contractPeriod: { active: 'Since {{start}}', ended: '{{start}} – {{end}}' },
  licenceNo: 'Licence number',
  accountDeleted: 'Account deleted',
  licenceSeenOn: 'Licence seen',
  noticeFiledOn: 'Notice filed',
  notRecorded: 'Not recorded',
  clearDate: 'Clear “{{label}}”',
  datesOnly: 'Only dates are recorded, never medical certificates. Renters can book either way.',
  empty: {
    title: 'No renters yet',
    body: 'Hairdressers are listed here once they sign a contract.',
    action: 'View applicants',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    roster: typeof ja;
  }
}

export const useRosterTranslation = registerTranslations('roster', { ja, en });
