import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  required: {
    title: 'まずはサロンを登録しましょう',
    body: '登録すると、美容師からの応募と席の予約を受け付けられます。',
    action: 'サロンを登録する',
  },
  create: {
    title: 'サロンを登録',
    subtitle: '内容はあとから変更できます',
    submit: 'この内容で登録',
    done: 'サロンを登録しました',
  },
  edit: {
    title: 'サロン情報を編集',
    subtitle: '確定済みの予約と契約は変わりません',
    savedWithBookings: '保存しました。営業時間外の予約が{{count}}件あります',
  },
  hub: {
    title: 'サロン',
    listed: '掲載中',
    unlisted: '掲載停止中',
    setup: 'サロンの設定',
    records: '請求と記録',
    editDescription: '写真・営業時間・料金など',
    seatCount: '予約できる席：{{count}}席',
  },
  listing: {
    label: '検索に掲載',
    active: 'オフの間は新しい応募を停止',
    paused: '新しい応募を停止中です。契約中の美容師は引き続き予約できます。',
  },
  steps: {
    seats: { title: '次は、席を追加しましょう', body: '予約の受付には席が必要です。' },
    hours: { title: '営業時間を設定しましょう', body: 'すべての曜日が定休日になっています。' },
    photos: { title: '写真を追加しましょう', body: '店内の雰囲気が美容師に伝わります。' },
    terms: { title: '契約条項を見直しましょう', body: 'サンプルのままです。' },
  },
  outsideHours: {
    message: '営業時間外の予約が{{count}}件あります。キャンセルしない限り、予約は有効です。',
    showAll: '{{count}}件すべて表示',
  },
  seats: {
    title: '席の管理',
    add: '席を追加',
    addSubmit: '追加する',
    rename: '「{{label}}」の名前を変更',
    renameTitle: '名前を変更',
    label: '席の名前',
    labelPlaceholder: '例：窓側 A',
    active: '受付中',
    inactive: '停止中',
    limit: '席は、停止中のものを含めて{{max}}席までです',
    empty: { title: '席がまだありません', body: '貸し出すセット面を、1席ずつ追加してください。' },
    cancelAndDeactivate: '予約をキャンセルして受付を停止',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  required: {
    title: 'Set up your salon first',
    body: 'Once it’s listed, hairdressers can apply and book your seats.',
    action: 'Set up your salon',
  },
  create: {
    title: 'List your salon',
    subtitle: 'You can change all of this later',
    submit: 'Create salon',
    done: 'Your salon is listed',
  },
  edit: {
    title: 'Edit salon',
    subtitle: 'Existing bookings don’t change',
    savedWithBookings: 'Saved. Check the {{count}} bookings outside your hours',
    savedWithBookings_one: 'Saved. Check the booking outside your hours',
  },
  hub: {
    title: 'Salon',
    listed: 'Listed',
    unlisted: 'Not listed',
    setup: 'Set-up',
    records: 'Billing and records',
    editDescription: 'Photos, hours, price, terms',
    seatCount: '{{count}} seats open for booking',
    seatCount_one: '{{count}} seat open for booking',
  },
  listing: {
    label: 'Show in search',
    active: 'Turn off to pause new applications.',
    paused: 'New applications are paused. Your renters can still book.',
  },
  steps: {
    seats: { title: 'Next, add your seats', body: 'Hairdressers need a seat to book.' },
    hours: { title: 'Set your opening hours', body: 'Every day is marked as closed.' },
    photos: { title: 'Show your salon', body: 'Add photos for hairdressers to see.' },
    terms: { title: 'Review your contract terms', body: 'They are still the sample text.' },
  },
  outsideHours: {
    message:
      '{{count}} bookings are outside the opening hours. They stay valid unless you cancel them.',
    message_one:
      '{{count}} booking is outside the opening hours. It stays valid unless you cancel it.',
    showAll: 'Show all {{count}}',
  },
  seats: {
    title: 'Seats',
    add: 'Add a seat',
    addSubmit: 'Add',
    rename: 'Rename {{label}}',
    renameTitle: 'Rename seat',
    label: 'Seat name',
    labelPlaceholder: 'e.g. Window A',
    active: 'Active',
    inactive: 'Deactivated',
    limit: 'A salon can have {{max}} seats, including deactivated ones',
    empty: { title: 'No seats yet', body: 'Add each chair that you rent out.' },
    cancelAndDeactivate: 'Cancel bookings and deactivate',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    salonSetup: typeof ja;
  }
}

export const useSalonSetupTranslation = registerTranslations('salonSetup', { ja, en });
