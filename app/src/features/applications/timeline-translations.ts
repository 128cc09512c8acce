import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  label: '進捗',
  sentWithResume: '{{time}}・履歴書 第{{version}}版',
  states: { done: '完了', current: '進行中', upcoming: 'これから', stopped: '終了' },
  hairdresser: {
    titles: {
      sent: '応募を送信',
      interview: 'ビデオ面談',
      interviewCancelled: '面談はキャンセルされました',
      review: 'サロンが選考中',
      contract: '契約',
      offered: '契約書を受領',
      offerVoided: '契約書が無効になりました',
      signature: '契約書が届きました',
      signed: '契約を締結',
      booking: '席を予約',
      bookable: '席を予約できます',
      ended: '契約が終了しました',
      declined: '今回は見送りとなりました',
      withdrawn: '応募を取り下げました',
    },
    descriptions: {
      review: 'サロンからの連絡をお待ちください',
      contract: '契約書が届いたら、アプリで署名できます',
      signature: '内容を確認して署名してください',
      booking: '署名後すぐに予約できます',
      bookable: '15分単位で、いつでも予約できます',
      declined: 'この応募は終了しています',
      withdrawn: 'この応募は終了しています',
    },
  },
  salon_staff: {
    titles: {
      sent: '応募を受付',
      interview: 'ビデオ面談',
      interviewCancelled: '面談はキャンセルされました',
      review: '選考中',
      contract: '契約',
      offered: '契約書を送信',
      offerVoided: '契約書が無効になりました',
      signature: '契約書を送信しました',
      signed: '契約を締結',
      booking: '利用開始',
      bookable: '予約を受付中',
      ended: '契約が終了しました',
      declined: '応募を見送りました',
      withdrawn: '応募者が辞退しました',
    },
    descriptions: {
      review: '履歴書を確認して、契約するか決めましょう',
      contract: '契約書を送ると、応募者がアプリで署名します',
      signature: '応募者の署名を待っています',
      booking: '署名後すぐに予約できるようになります',
      bookable: '予約が入ると、予約表に表示されます',
      declined: 'この応募は終了しています',
      withdrawn: 'この応募は終了しています',
    },
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  label: 'Progress',
  sentWithResume: '{{time}} · Résumé v{{version}}',
  states: { done: 'Done', current: 'Current step', upcoming: 'Upcoming', stopped: 'Stopped' },
  hairdresser: {
    titles: {
      sent: 'Application sent',
      interview: 'Video interview',
      interviewCancelled: 'The interview was cancelled',
      review: 'The salon is reviewing it',
      contract: 'Sign a contract',
      offered: 'Contract received',
      offerVoided: 'The offer was voided',
      signature: 'Your contract has arrived',
      signed: 'Contract signed',
      booking: 'Book a seat',
      bookable: 'Ready to book',
      ended: 'The contract was ended',
      declined: 'The salon declined',
      withdrawn: 'You withdrew',
    },
    descriptions: {
      review: 'They’ll be in touch',
      contract: 'You sign it here once the salon sends it',
      signature: 'Read it through and sign',
      booking: 'You can book as soon as you sign',
      bookable: 'At any hour, in 15-minute slots',
      declined: 'This application is closed',
      withdrawn: 'This application is closed',
    },
  },
  salon_staff: {
    titles: {
      sent: 'Application received',
      interview: 'Video interview',
      interviewCancelled: 'The interview was cancelled',
      review: 'Your review',
      contract: 'Contract',
      offered: 'Contract offered',
      offerVoided: 'The offer was voided',
      signature: 'Contract offered',
      signed: 'Contract signed',
      booking: 'Bookings',
      bookable: 'Open for bookings',
      ended: 'The contract was ended',
      declined: 'Your salon declined',
      withdrawn: 'The applicant withdrew',
    },
    descriptions: {
      review: 'Read the résumé and decide',
      contract: 'You send the terms, and they sign online',
      signature: 'Waiting for the applicant to sign',
      booking: 'They can book once they sign',
      bookable: 'Their bookings appear on your schedule',
      declined: 'This application is closed',
      withdrawn: 'This application is closed',
    },
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    timeline: typeof ja;
  }
}

export const useTimelineTranslation = registerTranslations('timeline', { ja, en });
