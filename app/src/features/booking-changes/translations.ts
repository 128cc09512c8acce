import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  extend: {
    action: '15分延長',
    title: '予約を延長',
    addedTime: '延長する時間',
    price: '追加料金 {{addedPrice}}・合計 {{total}}',
    cutoffApplies: '延長すると、通常のキャンセル期限（{{deadline}}）が適用されます。',
    cutoffPassed: '通常のキャンセル期限を過ぎているため、延長するとキャンセルできなくなります。',
    confirm: '{{end}} まで延長する',
    done: '{{end}} まで延長しました',
  },
  change: {
    action: '時間・席を変更',
    original: '変更前：{{range}}',
    deadlinePassed: '変更期限を過ぎています',
    unchanged: '新しい時間か席を選んでください',
    done: '予約を変更しました',
  },
  enter: {
    action: '予約を登録',
    renter: '美容師',
    renterRequired: '美容師を選んでください',
    noRenters: '契約中の美容師が見つかりません。',
    confirm: '{{total}} で登録する',
    done: '予約を登録しました',
  },
  contractEnded: {
    upcoming:
      'このサロンとの契約が終了しているため、延長、時間・席の変更、毎週の繰り返しはできません。短縮とキャンセルは期限まで可能です。',
    past: 'このサロンとの契約は終了しています。もう一度予約するには、新しい契約が必要です。',
    staff:
      'この美容師との契約が終了しているため、延長や時間・席の変更はできません。短縮とキャンセルは可能です。',
    cannotExtend: '契約が終了しています',
    cannotMove: '契約が終了しているため、短縮のみ可能です',
    shorten: '時間を短縮',
  },
  staffNote: '美容師に通知されます。開始前であれば、美容師は期限に関係なくキャンセルできます。',
  occupied: 'ほかの予約やブロックと重なっています。別の時間か席を選んでください。',
  history: {
    title: '変更履歴',
    salon: 'サロン',
    namedStaff: 'サロン（{{name}}）',
    created: '{{author}}が予約',
    extended: '{{author}}が延長',
    shortened: '{{author}}が短縮',
    moved: '{{author}}が変更',
    cancelled: '{{author}}がキャンセル',
    state: '{{range}}・{{seat}}・{{total}}',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  extend: {
    action: 'Add 15 min',
    title: 'Extend this booking',
    addedTime: 'Extra time',
    price: '{{addedPrice}} more · {{total}} total',
    cutoffApplies: 'If you extend it, the usual cancellation deadline applies: {{deadline}}.',
    cutoffPassed: 'The usual deadline has passed. If you extend it, you can no longer cancel it.',
    confirm: 'Extend until {{end}}',
    done: 'Extended until {{end}}',
  },
  change: {
    action: 'Change time or seat',
    original: 'Now: {{range}}',
    deadlinePassed: 'Too late to change',
    unchanged: 'Choose a new time or seat',
    done: 'Booking changed',
  },
  enter: {
    action: 'Add booking',
    renter: 'Hairdresser',
    renterRequired: 'Choose a hairdresser',
    noRenters: 'No hairdresser with a contract was found.',
    confirm: 'Add for {{total}}',
    done: 'Booking added',
  },
  contractEnded: {
    upcoming:
      'Your contract with this salon has ended, so this booking can’t be extended, moved or repeated. You can shorten or cancel it until the deadline.',
    past: 'Your contract with this salon has ended. Booking again needs a new contract.',
    staff:
      'The contract with this hairdresser has ended, so this booking can’t be extended or moved. You can shorten or cancel it.',
    cannotExtend: 'The contract has ended',
    cannotMove: 'The contract has ended, so it can only be shortened',
    shorten: 'Shorten booking',
  },
  staffNote:
    'The hairdresser is notified, and can cancel until the start, whatever the usual deadline.',
  occupied: 'That overlaps another booking or a block. Choose another time or seat.',
  history: {
    title: 'History',
    salon: 'the salon',
    namedStaff: 'the salon ({{name}})',
    created: 'Booked by {{author}}',
    extended: 'Extended by {{author}}',
    shortened: 'Shortened by {{author}}',
    moved: 'Moved by {{author}}',
    cancelled: 'Cancelled by {{author}}',
    state: '{{range}} · {{seat}} · {{total}}',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    bookingChanges: typeof ja;
  }
}

export const useBookingChangesTranslation = registerTranslations('bookingChanges', { ja, en });
