import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  status: {
    hairdresser: {
      sent: '送信済み',
      interview_scheduled: '面談予定',
      offered: '署名待ち',
      contracted: '契約済み',
      ended: '契約終了',
      declined: '見送り',
      withdrawn: '取り下げ',
    },
    salon_staff: {
      sent: '未対応',
      interview_scheduled: '面談予定',
      offered: '署名待ち',
      contracted: '契約済み',
      ended: '契約終了',
      declined: '見送り',
      withdrawn: '辞退',
    },
  },
  appliedOn: '{{date}}に応募',
  list: {
    title: '応募',
    signPrompt: '契約書への署名をお願いします',
    emptyTitle: 'まだ応募していません',
    emptyBody: '気になるサロンに履歴書を送ると、契約までの状況をここで確認できます。',
    findSalons: 'サロンを探す',
  },
  detail: {
    title: '応募の状況',
    sentResume: '送信した履歴書',
    snapshotNote: '応募した時点の内容です。履歴書を編集しても変わりません。',
    salon: 'サロンの詳細',
    sign: '契約書を確認して署名',
    applyAgain: 'もう一度応募する',
    openCurrent: '現在の応募を見る',
    salonUnavailable: 'このサロンは現在、応募を受け付けていません',
  },
  withdraw: {
    action: '応募を取り下げる',
    title: '応募を取り下げますか？',
    message: '{{salonName}}に通知され、この応募は終了します。あとで、あらためて応募できます。',
    offerNote: '届いている契約書は無効になり、署名できなくなります。',
    done: '応募を取り下げました',
  },
  applicants: {
    title: '応募者',
    stageLabel: '応募の状況',
    stages: { pending: '選考中', contracted: '契約済み', closed: '終了' },
    experience: '経験{{count}}年',
    checkListing: '掲載内容を確認',
    deletedName: '退会したユーザー',
    deletedNote: '応募者が退会したため、履歴書は削除されました。',
    empty: {
      pending: {
        title: '選考中の応募はありません',
        body: '美容師から応募が届くと、履歴書と一緒にここに表示されます。',
      },
      contracted: {
        title: '契約済みの美容師はいません',
        body: '応募者が契約書に署名すると、ここに表示されます。',
      },
      closed: {
        title: '終了した応募はありません',
        body: '見送り、辞退、契約終了の履歴がここに残ります。',
      },
    },
  },
  decline: {
    action: '応募を見送る',
    title: 'この応募を見送りますか？',
    message: '応募者に通知され、この応募は終了します。元には戻せません。',
    offerNote: '送信済みの契約書は無効になります。',
    contractNote:
      '締結済みの契約が無効になり、新しい予約はできなくなります。すでに入っている予約と契約書のPDFは残ります。',
    confirm: '応募を見送る',
    confirmWithVoid: '契約を無効にして見送る',
    done: '応募を見送りました',
  },
  offer: {
    title: '契約書を送る',
    recipient: '宛先：{{name}}',
    note: 'ここでの変更は、この契約書だけに適用されます。送信後は編集できません。',
    terms: '契約条項',
    restoreTerms: 'サロンの契約条項に戻す',
    submit: 'この内容で送る',
    alreadyOffered: '契約書はすでに送信されています',
    closed: 'この応募は終了しています',
    done: '契約書を送りました',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  status: {
    hairdresser: {
      sent: 'Sent',
      interview_scheduled: 'Interview scheduled',
      offered: 'Ready to sign',
      contracted: 'Contracted',
      ended: 'Contract ended',
      declined: 'Declined',
      withdrawn: 'Withdrawn',
    },
    salon_staff: {
      sent: 'To review',
      interview_scheduled: 'Interview scheduled',
      offered: 'Offered',
      contracted: 'Contracted',
      ended: 'Contract ended',
      declined: 'Declined',
      withdrawn: 'Withdrawn',
    },
  },
  appliedOn: 'Applied {{date}}',
  list: {
    title: 'Applications',
    signPrompt: 'Review and sign the contract',
    emptyTitle: 'No applications yet',
    emptyBody: 'Send your résumé to salons you like, and follow each one here up to the contract.',
    findSalons: 'Find salons',
  },
  detail: {
    title: 'Your application',
    sentResume: 'The résumé you sent',
    snapshotNote: 'This is what the salon received. Editing your résumé doesn’t change it.',
    salon: 'About the salon',
    sign: 'Review and sign contract',
    applyAgain: 'Apply again',
    openCurrent: 'See your current application',
    salonUnavailable: 'This salon isn’t taking applications right now',
  },
  withdraw: {
    action: 'Withdraw application',
    title: 'Withdraw this application?',
    message: '{{salonName}} will be told, and this application closes. You can apply again later.',
    offerNote: 'The contract you were offered becomes void, and can no longer be signed.',
    done: 'Application withdrawn',
  },
  applicants: {
    title: 'Applicants',
    stageLabel: 'Stage',
    stages: { pending: 'In review', contracted: 'Contracted', closed: 'Closed' },
    experience: '{{count}} years’ experience',
    experience_one: '{{count}} year’s experience',
    checkListing: 'Check your listing',
    deletedName: 'Deleted account',
    deletedNote: 'The applicant deleted their account, so the résumé has been erased.',
    empty: {
      pending: {
        title: 'No applications to review',
        body: 'When a hairdresser applies, they appear here with their résumé.',
      },
      contracted: {
        title: 'No one is under contract',
        body: 'Applicants move here once they sign your contract.',
      },
      closed: {
        title: 'No closed applications',
        body: 'Declined and withdrawn applications and ended contracts are kept here.',
      },
    },
  },
  decline: {
    action: 'Decline',
    title: 'Decline this application?',
    message: 'The applicant will be told, and this application closes. This can’t be undone.',
    offerNote: 'The contract you offered becomes void.',
    contractNote:
      'This voids the signed contract, so they can’t make new bookings. Existing bookings and the PDF stay.',
    confirm: 'Decline application',
    confirmWithVoid: 'Decline and void contract',
    done: 'Application declined',
  },
  offer: {
    title: 'Offer contract',
    recipient: 'To {{name}}',
    note: 'Changes here apply to this offer only. The terms can’t be edited once sent.',
    terms: 'Contract terms',
    restoreTerms: 'Restore the salon’s terms',
    submit: 'Send offer',
    alreadyOffered: 'A contract has already been sent',
    closed: 'This application is closed',
    done: 'Offer sent',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    applications: typeof ja;
  }
}

export const useApplicationsTranslation = registerTranslations('applications', { ja, en });
