import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: '契約書',
  terms: '契約条項',
  signature: '同意と署名',
  book: '席を予約する',
  status: { offered: '未署名', signed: '締結済み', void: '無効' },
  summary: {
    offered: { title: '署名を待っています', body: '応募者が署名すると、契約が成立します。' },
    signed: { title: '契約は締結済みです', body: '署名した内容は、どちらからも変更できません。' },
    void: {
      title: 'この契約は終了しました',
      body: '新しい予約はできません。予約済みの分と、契約書のPDFは残ります。',
    },
    voidOffer: {
      title: 'この契約書は無効です',
      body: '署名の前に取り消されたため、契約は成立していません。',
    },
  },
  pdf: { title: '契約書（PDF）', open: '署名済みのPDFを開く' },
  sign: {
    title: '契約書の確認と署名',
    details: 'あなたの契約情報',
    emptyDetails: '契約書に記載され、このサロンにだけ伝わります。',
    prefilledDetails: 'プロフィールから自動で入力しました。',
    firstSignatureNote:
      '署名すると、この内容がプロフィールに保存され、次の契約から自動で入ります。',
    saveDetails: 'この内容をプロフィールにも保存する',
    saveDetailsHint: '保存しない変更は、この契約だけに使われます。',
    lockNote: '署名すると内容が確定し、PDFが作成されます。',
    agree: '契約条項を確認し、同意します',
    signedName: '署名（氏名を入力）',
    signedNameHint: '「{{legalName}}」と入力してください',
    submit: '署名して契約する',
    offline: 'オフラインです。接続すると署名できます。',
    done: '契約を締結しました',
  },
  record: {
    title: '記録',
    details: '契約者の情報',
    signedName: '署名',
    signerEmail: '署名者のメールアドレス',
    offeredAt: '送信日時',
    signedAt: '署名日時',
    voidedAt: '無効になった日時',
    id: '契約ID',
    instant: '{{date}} {{time}}',
  },
  void: {
    offered: {
      action: '契約書を取り消す',
      title: '送った契約書を取り消しますか？',
      message: '応募者に通知され、この契約書には署名できなくなります。',
      retained: '応募は選考中に戻ります。条件を変えて、送り直すこともできます。',
      done: '契約書を取り消しました',
    },
    signed: {
      action: '契約を終了する',
      title: '契約を終了しますか？',
      message:
        '契約が終了し、相手に通知されます。新しい予約や、予約の延長・変更はできなくなります。元には戻せません。',
      retained: '予約済みの分と、契約書のPDFは残ります。',
      done: '契約を終了しました',
    },
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Contract',
  terms: 'Terms',
  signature: 'Agree and sign',
  book: 'Book',
  status: { offered: 'Not signed', signed: 'Signed', void: 'Void' },
  summary: {
    offered: {
      title: 'Waiting for a signature',
      body: 'The contract takes effect when the applicant signs.',
    },
    signed: { title: 'This contract is signed', body: 'Neither party can change what was signed.' },
    void: {
      title: 'This contract has ended',
      body: 'No new bookings can be made. Existing ones and the PDF stay.',
    },
    voidOffer: {
      title: 'This offer is void',
      body: 'It was never signed, and can’t be signed now.',
    },
  },
  pdf: { title: 'Contract PDF', open: 'Open the signed PDF' },
  sign: {
    title: 'Review and sign',
    details: 'Your contract details',
    emptyDetails: 'They are printed in the contract, and only this salon sees them.',
    prefilledDetails: 'Filled in from your profile. Check that they are still right.',
    firstSignatureNote:
      'Signing saves these details to your profile, so later contracts are filled in for you.',
    saveDetails: 'Save these details to my profile',
    saveDetailsHint: 'Otherwise your changes apply to this contract only.',
    lockNote: 'Signing locks the contract and produces a PDF.',
    agree: 'I agree to the terms above',
    signedName: 'Signature (type your full name)',
    signedNameHint: 'Type “{{legalName}}”',
    submit: 'Sign contract',
    offline: 'You’re offline. You can sign once you’re back online.',
    done: 'Your contract is signed',
  },
  record: {
    title: 'Record',
    details: 'Hairdresser’s details',
    signedName: 'Signed by',
    signerEmail: 'Signer’s email',
    offeredAt: 'Offered on',
    signedAt: 'Signed on',
    voidedAt: 'Voided on',
    id: 'Contract ID',
    instant: '{{date}}, {{time}} JST',
  },
  void: {
    offered: {
      action: 'Retract offer',
      title: 'Retract this offer?',
      message: 'The applicant will be told, and can no longer sign it.',
      retained: 'The application stays open, so you can offer different terms.',
      done: 'Offer retracted',
    },
    signed: {
      action: 'End contract',
      title: 'End this contract?',
      message:
        'The contract becomes void and the other party is told. Bookings can no longer be made, extended or moved. This can’t be undone.',
      retained: 'Existing bookings and the signed PDF stay.',
      done: 'The contract has ended',
    },
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    contracts: typeof ja;
  }
}

export const useContractsTranslation = registerTranslations('contracts', { ja, en });
