import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  name: 'サロン名',
  prefecture: '都道府県',
  city: '市区町村',
  choose: '選択',
  addressText: '町名・番地・建物名',
  photos: {
    title: '写真',
    description: '1枚目が検索結果に表示されます。',
    coverHint: '検索結果に出すカバーを☆で選べます。',
    add: '写真を追加',
    cover: 'カバー',
    makeCover: '{{number}}枚目をカバーにする',
    remove: '{{number}}枚目を削除',
    limit: '写真は{{max}}枚までです',
    uploading: '写真を追加しています',
  },
  hours: {
    title: '営業時間',
    description: 'この時間内で席の予約を受け付けます。',
    weekday: '{{weekday}}曜日',
    sheetTitle: '{{weekday}}曜日の営業時間',
    modes: { timed: '時間を指定', allDay: '24時間', closed: '定休日' },
    open: '開店',
    close: '閉店',
    overnightHint: '深夜営業は、閉店に「翌2:00」などを選びます。',
    copyToEveryDay: 'すべての曜日にコピー',
    submit: '決定',
  },
  pricing: {
    title: '料金とキャンセル',
    price: '15分あたりの料金',
    priceUnit: '円',
    priceHint: '税込の金額を入力してください。',
    cutoff: 'キャンセル期限',
    cutoffUnit: '時間前まで',
    cutoffHint: '0にすると、開始時刻までキャンセルできます。',
  },
  renters: {
    title: '契約者へのご案内',
    description: '契約中か、これからの予約がある美容師にだけ表示されます。',
    phone: '電話番号',
    entryInstructions: '入店方法',
    entryPlaceholder: '例：ビル右手のエレベーターで3階へ。鍵はドア横のキーボックスにあります。',
  },
  terms: {
    title: 'ルールと契約',
    rules: '利用ルール',
    rulesPlaceholder: '例：薬剤の持ち込み可。タオルは無料で使えます。',
    contractTerms: '契約条項',
    contractTermsHint: '契約書を送るときに、相手ごとに調整できます。',
    sampleNotice:
      'この契約条項はサンプルです。サロンの実情に合わせて書き換え、必要に応じて専門家に確認してください。',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  name: 'Salon name',
  prefecture: 'Prefecture',
  city: 'City',
  choose: 'Choose',
  addressText: 'Street address',
  photos: {
    title: 'Photos',
    description: 'Search shows the first photo.',
    coverHint: 'Star a photo to make it the cover in search.',
    add: 'Add a photo',
    cover: 'Cover',
    makeCover: 'Make photo {{number}} the cover',
    remove: 'Remove photo {{number}}',
    limit: 'You can have up to {{max}} photos',
    uploading: 'Adding the photo',
  },
  hours: {
    title: 'Opening hours',
    description: 'Seats can be booked within these hours.',
    weekday: '{{weekday}}',
    sheetTitle: 'Hours on {{weekday}}',
    modes: { timed: 'Set hours', allDay: '24 hours', closed: 'Closed' },
    open: 'Opens',
    close: 'Closes',
    overnightHint: 'To close after midnight, choose a time marked (+1).',
    copyToEveryDay: 'Copy to every day',
    submit: 'Done',
  },
  pricing: {
    title: 'Price and cancellation',
    price: 'Price per 15 minutes',
    priceUnit: 'yen',
    priceHint: 'Include tax.',
    cutoff: 'Cancellation deadline',
    cutoffUnit: 'hours before',
    cutoffHint: 'With 0, a booking can be cancelled until it starts.',
  },
  renters: {
    title: 'For your renters',
    description: 'Only hairdressers with a contract or an upcoming booking see this.',
    phone: 'Phone number',
    entryInstructions: 'Entry instructions',
    entryPlaceholder: 'e.g. Take the lift to the third floor. The key box is by the door.',
  },
  terms: {
    title: 'Rules and contract',
    rules: 'Rules',
    rulesPlaceholder: 'e.g. Bring your own products. Towels are provided.',
    contractTerms: 'Contract terms',
    contractTermsHint: 'You can adjust them for each offer.',
    sampleNotice:
      'These terms are a sample. Adapt them to your salon, and get legal advice if you need it.',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    salonForm: typeof ja;
  }
}

export const useSalonFormTranslation = registerTranslations('salonForm', { ja, en });
