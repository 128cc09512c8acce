import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '席を探す',
  filter: { submit: 'この条件で探す', clear: '条件をクリア' },
  contracted: '契約済み',
  area: {
    title: 'エリア',
    prefecture: '都道府県',
    anyPrefecture: '全国',
    city: '市区町村',
    anyCity: 'すべての市区町村',
    clearCity: '市区町村の指定を外す',
  },
  time: {
    title: '日時',
    date: '日付',
    start: '開始時刻',
    startModes: { any: 'いつでも', exact: '時刻を指定' },
    duration: '利用時間',
    anyDuration: '指定なし',
    shorten: '15分短くする',
    lengthen: '15分長くする',
    tooSoon: '今から15分後以降の時刻を選んでください',
  },
  free: {
    from: '{{start}}から空きあり',
    range: '{{start}}–{{end}} 空きあり',
    total: '合計 {{price}}',
  },
  multiSelect: {
    start: 'まとめて応募',
    cancel: 'キャンセル',
    submit: '{{count}}件のサロンに応募',
    empty: '応募するサロンを選んでください',
    limit: '一度に応募できるのは{{max}}件までです。',
  },
  noMatches: {
    title: '条件に合うサロンがありません',
    body: 'エリアを広げるか、日時を変えてお試しください。',
    action: 'すべての条件をクリア',
  },
  noSalons: {
    title: '掲載中のサロンはまだありません',
    body: 'サロンが掲載されると、ここに表示されます。',
  },
  nextStep: {
    resume: { title: 'まずは履歴書を作成', body: '1通で、どのサロンにも送れます。' },
    apply: {
      title: '気になるサロンに応募しましょう',
      body: '契約を結ぶと、15分単位で席を予約できます。',
    },
    sign: { title: '契約書が届いています' },
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Search',
  filter: { submit: 'Show salons', clear: 'Clear filter' },
  contracted: 'Contracted',
  area: {
    title: 'Area',
    prefecture: 'Prefecture',
    anyPrefecture: 'All of Japan',
    city: 'City',
    anyCity: 'All cities',
    clearCity: 'Search all cities',
  },
  time: {
    title: 'When',
    date: 'Date',
    start: 'Start time',
    startModes: { any: 'Any time', exact: 'Set a time' },
    duration: 'Duration',
    anyDuration: 'Any',
    shorten: '15 minutes shorter',
    lengthen: '15 minutes longer',
    tooSoon: 'Choose a time at least 15 minutes from now',
  },
  free: {
    from: 'Available from {{start}}',
    range: 'Available {{start}}–{{end}}',
    total: '{{price}} total',
  },
  multiSelect: {
    start: 'Apply to several',
    cancel: 'Cancel',
    submit: 'Apply to {{count}} salons',
    submit_one: 'Apply to {{count}} salon',
    empty: 'Choose the salons to apply to',
    limit: 'You can apply to {{max}} salons at a time.',
  },
  noMatches: {
    title: 'No salons match',
    body: 'Widen the filters: try a larger area or another time.',
    action: 'Clear all filters',
  },
  noSalons: { title: 'No salons are listed yet', body: 'Salons appear here as soon as they join.' },
  nextStep: {
    resume: { title: 'Start with your résumé', body: 'Write it once and send it to any salon.' },
    apply: {
      title: 'Next, apply to a salon',
      body: 'With a contract, you can book its seats in 15-minute slots.',
    },
    sign: { title: 'A contract is ready to sign' },
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    search: typeof ja;
  }
}

export const useSearchTranslation = registerTranslations('search', { ja, en });
