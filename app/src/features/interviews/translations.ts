import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: 'ビデオ面談',
  join: '面談に入室する',
  roomOpen: '入室できます',
  opensLater: 'まだ入室できません。開始10分前から入室できます。',
  form: {
    description:
      '応募者には、通知とメール（カレンダーの招待付き）でお知らせします。時刻は日本時間です。',
    date: '日付',
    hour: '時',
    minute: '分',
    duration: '所要時間',
    minutes: '{{count}}分',
  },
  schedule: { action: '面談を設定', submit: '案内を送る', done: '面談の案内を送りました' },
  move: { action: '日時を変更', submit: 'この日時に変更する', done: '面談の日時を変更しました' },
  cancel: {
    action: '面談をキャンセル',
    title: '面談をキャンセルしますか？',
    message: '{{time}} の面談をキャンセルし、応募者にお知らせします。',
    done: '面談をキャンセルしました',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Video interview',
  join: 'Join interview',
  roomOpen: 'Room open',
  opensLater: 'Room not open yet. It opens 10 minutes before the start.',
  form: {
    description:
      'The applicant gets a notification and an email with a calendar entry. Times are in Japan time.',
    date: 'Date',
    hour: 'Hour',
    minute: 'Minute',
    duration: 'Length',
    minutes: '{{count}} min',
  },
  schedule: { action: 'Schedule interview', submit: 'Send invitation', done: 'Invitation sent' },
  move: { action: 'Change time', submit: 'Move interview', done: 'Interview moved' },
  cancel: {
    action: 'Cancel interview',
    title: 'Cancel this interview?',
    message: 'The applicant will be told that the interview on {{time}} is cancelled.',
    done: 'Interview cancelled',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    interviews: typeof ja;
  }
}

export const useInterviewsTranslation = registerTranslations('interviews', { ja, en });
