import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: 'プロフィール',
  version: '履歴書 第{{version}}版',
  editor: {
    createTitle: '履歴書を作成',
    createSubtitle: '一度書けば、どのサロンにも送れます',
    editTitle: '履歴書を編集',
    editSubtitle: '第{{version}}版・送信済みの応募は変わりません',
    created: '履歴書を保存しました。サロンを探しましょう',
  },
  photo: {
    add: '写真を追加',
    change: '写真を変更',
    remove: '写真を削除',
    uploading: '写真を追加しています',
  },
  name: '氏名',
  nameKana: 'フリガナ',
  birthDate: '生年月日',
  yearsExperience: '経験年数',
  yearsUnit: '年',
  yearCount: '{{count}}年',
  licenceNo: '美容師免許番号',
  intro: '自己紹介',
  specialties: '得意な技術',
  specialtyNames: {
    cut: 'カット',
    color: 'カラー',
    perm: 'パーマ',
    straightening: '縮毛矯正',
    bleach: 'ブリーチ',
    treatment: 'トリートメント',
    head_spa: 'ヘッドスパ',
    styling: 'ヘアセット',
    extensions: 'エクステ',
    makeup: 'メイク',
    kimono: '着付け',
  },
  history: {
    title: '職歴',
    entryTitle: '職歴 {{number}}',
    add: '職歴を追加',
    remove: '職歴 {{number}} を削除',
    place: '勤務先',
    role: '役職・担当',
    from: '開始年月',
    to: '終了年月',
    present: '在籍中',
  },
  details: {
    title: '契約情報',
    description: '契約書に使う情報です。履歴書には含まれず、契約したサロンにだけ伝わります。',
    empty: '最初の契約のときに入力すると、次回から自動で入ります。',
    add: '契約情報を入力',
    remove: '契約情報を削除',
    legalName: '契約者の氏名（本名）',
    address: '住所',
    bankAccount: '精算口座',
    bankName: '金融機関',
    branch: '支店',
    accountType: '口座種別',
    accountNo: '口座番号',
    invoiceNo: 'インボイス登録番号',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Profile',
  version: 'Résumé version {{version}}',
  editor: {
    createTitle: 'Your résumé',
    createSubtitle: 'Write it once and send it to any salon',
    editTitle: 'Edit résumé',
    editSubtitle: 'Version {{version}} · Sent copies won’t change',
    created: 'Résumé saved. Now find a salon',
  },
  photo: {
    add: 'Add a photo',
    change: 'Change photo',
    remove: 'Remove photo',
    uploading: 'Adding the photo',
  },
  name: 'Name',
  nameKana: 'Name in katakana',
  birthDate: 'Birth date',
  yearsExperience: 'Experience',
  yearsUnit: 'years',
  yearCount: '{{count}} years',
  yearCount_one: '{{count}} year',
  licenceNo: 'Beautician licence number',
  intro: 'Self-introduction',
  specialties: 'Specialties',
  specialtyNames: {
    cut: 'Cut',
    color: 'Colour',
    perm: 'Perm',
    straightening: 'Straightening',
    bleach: 'Bleach',
    treatment: 'Treatment',
    head_spa: 'Head spa',
    styling: 'Styling',
    extensions: 'Extensions',
    makeup: 'Make-up',
    kimono: 'Kimono dressing',
  },
  history: {
    title: 'Work history',
    entryTitle: 'Job {{number}}',
    add: 'Add a job',
    remove: 'Remove job {{number}}',
    place: 'Workplace',
    role: 'Role',
    from: 'From',
    to: 'To',
    present: 'Present',
  },
  details: {
    title: 'Contract details',
    description:
      'Used in contracts. They are not part of your résumé: only salons you sign with see them.',
    empty: 'Enter them with your first contract, and later ones are filled in for you.',
    add: 'Enter contract details',
    remove: 'Remove contract details',
    legalName: 'Legal name',
    address: 'Address',
    bankAccount: 'Bank account for settlements',
    bankName: 'Bank',
    branch: 'Branch',
    accountType: 'Account type',
    accountNo: 'Account number',
    invoiceNo: 'Invoice registration number',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    profiles: typeof ja;
  }
}

/** The specialties that the editor offers. The API accepts any other text as well. */
export const SUGGESTED_SPECIALTIES = Object.keys(
  ja.specialtyNames,
) as (keyof typeof ja.specialtyNames)[];

export const useProfilesTranslation = registerTranslations('profiles', { ja, en });
