import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '利用者名簿',
  subtitle: '保健所への従業者の届出に',
  warning: '予約が入っているのに、保健所への届出が記録されていない方が{{count}}名います。',
  noticeDue: '未届出',
  noticeDueCount: '未届出 {{count}}名',
  nextBooking: '次の予約 {{time}}',
  licenceNo: '免許番号',
  accountDeleted: '退会済み',
  contractSigned: '契約日',
  contractEnded: '契約終了日',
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
  licenceNo: 'Licence number',
  accountDeleted: 'Account deleted',
  contractSigned: 'Contract signed',
  contractEnded: 'Contract ended',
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
