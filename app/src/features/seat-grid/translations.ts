import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  label: '席と時間',
  gap: '{{range}} 営業時間外',
  states: {
    free: '空き',
    selected: '選択中',
    taken: '予約済み',
    closed: '営業時間外',
    too_soon: '受付終了',
    seat_inactive: '停止中',
  },
  limits: {
    stopped_at_taken: 'この先は埋まっているため、延ばせません',
    stopped_at_closing: '営業終了のため、これ以上延ばせません',
    stopped_at_max_length: '一度に選べるのは24時間までです',
    taken: 'その時間は埋まっています',
    closed: 'その時間は営業時間外です',
    too_soon: '予約できるのは、今から15分後以降です',
    too_far: '予約できるのは、60日先までです',
    seat_inactive: 'この席は現在利用できません',
  },
  summary: {
    label: '選択中の時間',
    empty: '時間を選択',
    details: '{{date}}・{{count}}枠・{{seat}}',
    shorten: '15分短くする',
    extend: '15分延ばす',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  label: 'Seats and times',
  gap: 'Closed {{range}}',
  states: {
    free: 'Free',
    selected: 'Selected',
    taken: 'Taken',
    closed: 'Closed',
    too_soon: 'No longer bookable',
    seat_inactive: 'Unavailable',
  },
  limits: {
    stopped_at_taken: 'Can’t extend: the next slot is taken',
    stopped_at_closing: 'Can’t extend past closing time',
    stopped_at_max_length: 'Can’t extend beyond 24 hours',
    taken: 'That time is taken',
    closed: 'The salon is closed at that time',
    too_soon: 'A booking must start at least 15 minutes from now',
    too_far: 'You can book up to 60 days ahead',
    seat_inactive: 'This seat is no longer available',
  },
  summary: {
    label: 'Selected time',
    empty: 'Choose a time',
    details: '{{date}} · {{count}} slots · {{seat}}',
    details_one: '{{date}} · 1 slot · {{seat}}',
    shorten: 'Shorten by 15 minutes',
    extend: 'Extend by 15 minutes',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    seatGrid: typeof ja;
  }
}

export const useSeatGridTranslation = registerTranslations('seatGrid', { ja, en });
