import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: 'スタッフ',
  summary: { withName: 'メンバーと招待', withoutName: 'チャットの表示名が未設定です' },
  ownerOnly: 'スタッフを招待・削除できるのはオーナーのみです',
  membershipEnded: 'サロンへの所属が終了しました',
  welcome: 'ようこそ',
  createOrJoin: 'サロンの登録・参加',
  create: {
    title: '新しくサロンを登録',
    body: 'オーナーの方はこちら。席を掲載して、美容師を募集できます。',
  },
  join: {
    title: '招待コードで参加',
    body: 'スタッフの方はこちら。オーナーが登録したサロンに参加できます。',
    codeHint: 'サロンのオーナーから受け取ってください',
    submit: '参加する',
    done: 'サロンに参加しました',
  },
  displayName: {
    label: '表示名',
    title: '表示名を設定',
    hint: 'チャットで、美容師とほかのスタッフに表示されます',
    placeholder: '例：受付 見本',
    missing: '未設定',
    reason: 'チャットで、誰からのメッセージかが伝わります。',
  },
  members: {
    title: 'メンバー',
    description: '全員が予約・応募・チャットに対応できます。',
    owner: 'オーナー',
    you: '{{name}}（自分）',
    unnamed: '表示名なし',
  },
  invitation: {
    create: 'スタッフを招待',
    code: '招待コード',
    listTitle: '招待中',
    unused: '未使用のコード',
    expiry: '{{expiry}}まで',
    instructions:
      '「サロンスタッフ」として登録し、「招待コードで参加」から入力してもらってください。1つのコードで参加できるのは1人です。',
    warning: '閉じると再表示できません。参加した人は、応募者の履歴書や契約書も閲覧できます。',
    share: '招待を共有',
    copied: 'コピーしました。メールやLINEに貼り付けて送ってください。',
    message:
      '{{salonName}}のスタッフに招待します。Stylist Bookingに「サロンスタッフ」として登録し、次の招待コードを入力してください。\n{{code}}\n（{{expiry}}まで有効）',
  },
  revoke: {
    action: '取り消す',
    title: '招待を取り消しますか？',
    message: 'このコードでは参加できなくなります。',
    confirm: '招待を取り消す',
  },
  remove: {
    action: 'サロンから外す',
    title: '{{name}}さんをサロンから外しますか？',
    message:
      'このスタッフは、外した時点で予約・応募・チャットを閲覧できなくなります。本人のアカウントと、送信済みのメッセージは残ります。',
    confirm: 'このスタッフを外す',
    done: '{{name}}さんをサロンから外しました',
  },
  handover: {
    action: 'オーナーを引き継ぐ',
    title: '{{name}}さんをオーナーにしますか？',
    message:
      'あなたはスタッフとして残りますが、スタッフの招待や削除はできなくなります。未使用の招待コードは無効になります。',
    confirm: 'オーナーにする',
    done: '{{name}}さんがオーナーになりました',
  },
  leave: {
    action: 'サロンから抜ける',
    title: 'サロンから抜けますか？',
    message: '予約・応募・チャットを閲覧できなくなります。戻るには、新しい招待コードが必要です。',
    confirm: 'このサロンから抜ける',
    ownerHint: 'サロンから抜けるには、先にほかのメンバーを選んでオーナーを引き継いでください。',
  },
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Team',
  summary: { withName: 'Members and invitations', withoutName: 'Set the name that chat shows' },
  ownerOnly: 'Only the owner can invite or remove colleagues',
  membershipEnded: 'You no longer belong to the salon',
  welcome: 'Welcome',
  createOrJoin: 'Create or join a salon',
  create: { title: 'Create a salon', body: 'For owners. List your seats and find hairdressers.' },
  join: {
    title: 'Join with a code',
    body: 'For staff whose salon is already here.',
    codeHint: 'Ask the salon’s owner for one',
    submit: 'Join salon',
    done: 'You’ve joined the salon',
  },
  displayName: {
    label: 'Display name',
    title: 'Set your display name',
    hint: 'Hairdressers and colleagues see it in chat',
    placeholder: 'e.g. Mihon',
    missing: 'Not set',
    reason: 'Chat shows who wrote each message.',
  },
  members: {
    title: 'Members',
    description: 'Everyone handles bookings, applicants and chat.',
    owner: 'Owner',
    you: '{{name}} (you)',
    unnamed: 'No name',
  },
  invitation: {
    create: 'Invite a colleague',
    code: 'Invitation code',
    listTitle: 'Open invitations',
    unused: 'Unused code',
    expiry: 'Expires {{expiry}}',
    instructions:
      'Your colleague signs up as salon staff and chooses “Join with a code”. Each code admits one person.',
    warning: 'The code is shown only once. Whoever joins can also read résumés and contracts.',
    share: 'Share invitation',
    copied: 'Copied. Paste it into an email or a message.',
    message:
      'You’re invited to join {{salonName}}. Sign up to Stylist Booking as salon staff and enter this code:\n{{code}}\n(Expires {{expiry}})',
  },
  revoke: {
    action: 'Revoke',
    title: 'Revoke this invitation?',
    message: 'Its code will stop working.',
    confirm: 'Revoke invitation',
  },
  remove: {
    action: 'Remove from the salon',
    title: 'Remove {{name}}?',
    message:
      'They lose access to bookings, applicants and chat at once. Their account and the messages they sent remain.',
    confirm: 'Remove colleague',
    done: '{{name}} was removed',
  },
  handover: {
    action: 'Hand over ownership',
    title: 'Make {{name}} the owner?',
    message:
      'You stay on as staff, but can no longer invite or remove colleagues. Unused invitation codes stop working.',
    confirm: 'Make owner',
    done: '{{name}} is now the owner',
  },
  leave: {
    action: 'Leave the salon',
    title: 'Leave the salon?',
    message:
      'You lose access to its bookings, applicants and chat. To return, you need a new code.',
    confirm: 'Leave this salon',
    ownerHint: 'To leave the salon, first choose another member and hand over ownership.',
  },
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    teams: typeof ja;
  }
}

export const useTeamsTranslation = registerTranslations('teams', { ja, en });
