import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '空き待ち',
  count: '空き待ち {{count}}件',
  sheet: {
    title: 'この時間は埋まっています',
    hint: '選んだ時間がすべて空いたら、1回だけお知らせします。必要な時間に絞ると、見つかりやすくなります。',
    confirm: '空いたら通知する',
    done: '空いたらお知らせします',
  },
  remove: '{{range}} の空き待ちを解除',
  empty: {
    title: '空き待ちはありません',
    body: '予約画面で埋まっている時間をタップすると、空いたときに通知を受け取れます。',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Waiting list',
  count: 'Waiting list ({{count}})',
  sheet: {
    title: 'That time is taken',
    hint: 'You get one notification when all of this time is free. Narrow it to what you need for a better chance.',
    confirm: 'Tell me if this frees up',
    done: 'We’ll tell you if it frees up',
  },
  remove: 'Stop waiting for {{range}}',
  empty: {
    title: 'Your waiting list is empty',
    body: 'Tap a taken time while booking, and we’ll tell you if it frees up.',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    seatWatches: typeof ja;
  }
}

export const useSeatWatchesTranslation = registerTranslations('seatWatches', { ja, en });
