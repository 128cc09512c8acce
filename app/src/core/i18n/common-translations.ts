import { registerTranslations, type EnglishTranslation } from './i18n';

const ja = {
  back: '戻る',
  close: '閉じる',
  save: '保存',
  saved: '保存しました',
  edit: '編集',
  retry: '再試行',
  optional: '任意',
  loading: '読み込み中',
  choose: '選択してください',
  search: '検索',
  noMatches: '該当する項目がありません',
  useTypedValue: '「{{text}}」を使う',
  today: '今日',
  holiday: '祝',
  chooseDate: '日付を選ぶ',
  previousMonth: '前の月',
  nextMonth: '次の月',
  selectItem: '詳細はここに表示されます',
  unreadCount: '未読{{count}}件',
  offline: {
    banner: 'オフラインです。接続後に更新します。',
    action: '接続すると操作できます',
    title: 'インターネット接続が必要です',
    body: '接続が戻ると、自動で表示されます。',
  },
  noAppForLink: 'この端末には、対応するアプリがありません。',
  loadFailed: '読み込めませんでした',
  unsaved: {
    title: '変更を破棄しますか？',
    body: '入力した内容はまだ保存されていません。',
    discard: '変更を破棄する',
    keepEditing: '編集を続ける',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  back: 'Back',
  close: 'Close',
  save: 'Save',
  saved: 'Saved',
  edit: 'Edit',
  retry: 'Try again',
  optional: 'Optional',
  loading: 'Loading',
  choose: 'Choose',
  search: 'Search',
  noMatches: 'Nothing matches',
  useTypedValue: 'Use “{{text}}”',
  today: 'Today',
  holiday: 'Hol',
  chooseDate: 'Choose a date',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  selectItem: 'Details appear here',
  unreadCount: '{{count}} unread',
  offline: {
    banner: 'You’re offline. Updates are paused.',
    action: 'Available when you’re back online',
    title: 'This needs a connection',
    body: 'It will load as soon as you’re back online.',
  },
  noAppForLink: 'No app on this device can open that.',
  loadFailed: 'Couldn’t load this',
  unsaved: {
    title: 'Discard your changes?',
    body: 'What you entered hasn’t been saved.',
    discard: 'Discard changes',
    keepEditing: 'Keep editing',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    common: typeof ja;
  }
}

export const useCommonTranslation = registerTranslations('common', { ja, en });
