import { registerTranslations, type EnglishTranslation } from '../../core/i18n/i18n';

const ja = {
  title: 'アカウントを削除',
  proceed: '削除に進む',
  handover: {
    title: '先にオーナーを引き継いでください',
    body: 'サロンにほかのスタッフがいます。引き継ぎが済むと、アカウントを削除できます。',
    disabledReason: 'オーナーの引き継ぎが必要です',
  },
  balance: { title: '未精算の利用料', unbilledYen: '未請求', unpaidYen: '請求済み・未払い' },
  cancelled: {
    title: '取り消されるもの',
    futureBookingCount: '今後の予約',
    pendingApplicationCount: '選考中の応募',
    signedContractCount: '有効な契約',
    count: '{{count}}件',
  },
  erased: '消去されるもの',
  kept: '残るもの',
  scopes: {
    hairdresser: {
      warning:
        '削除すると元に戻せません。同じメールアドレスで再登録しても、データは引き継がれません。',
      balance: '削除後もお支払いは必要です。請求書は、契約時のメールアドレスに届きます。',
      cancelled: 'サロンには自動でお知らせします。',
      erased: 'ログイン情報、プロフィールと写真、応募時に送った履歴書',
      kept: '署名済みの契約書、過去の予約、請求書、チャットの履歴は、記録としてサロン側に残ります。',
    },
    salon: {
      warning:
        'あなたはこのサロンの最後のスタッフです。削除するとサロンは閉鎖され、検索に表示されなくなります。元には戻せません。',
      balance: '削除すると、請求書の発行や入金の記録ができなくなります。',
      cancelled: '美容師には自動でお知らせします。',
      erased: 'ログイン情報と表示名、サロンの掲載と写真、請求情報',
      kept: '署名済みの契約書、過去の予約、請求書、チャットの履歴は、記録として美容師側に残ります。',
    },
    staff: {
      warning: '削除すると元に戻せません。サロンの予約や契約には影響しません。',
      erased: 'ログイン情報と表示名',
      kept: 'これまでに送ったメッセージは、チャットに残ります。',
    },
  },
  confirm: {
    title: 'アカウントを削除しますか？',
    message: 'この操作は取り消せません。本人確認のため、パスワードを入力してください。',
    action: '完全に削除する',
  },
  done: 'アカウントを削除しました',
} as const;

const en: EnglishTranslation<typeof ja> = {
  title: 'Delete account',
  proceed: 'Continue to delete',
  handover: {
    title: 'Hand over your salon first',
    body: 'Your colleagues need an owner. Once one takes over, you can delete your account.',
    disabledReason: 'You still own the salon',
  },
  balance: { title: 'Money owed', unbilledYen: 'Not yet invoiced', unpaidYen: 'Invoiced, unpaid' },
  cancelled: {
    title: 'What will be cancelled',
    futureBookingCount: 'Future bookings',
    pendingApplicationCount: 'Open applications',
    signedContractCount: 'Active contracts',
    count: '{{count}}',
  },
  erased: 'What is erased',
  kept: 'What is kept',
  scopes: {
    hairdresser: {
      warning: 'This can’t be undone. Signing up again with the same email restores nothing.',
      balance: 'You still owe this afterwards. Invoices go to the email that you signed with.',
      cancelled: 'We’ll tell the salons.',
      erased: 'Your sign-in details, profile and photo, and the résumés that you sent',
      kept: 'Salons keep signed contracts, past bookings, invoices and chats as their records.',
    },
    salon: {
      warning:
        'You are the salon’s last staff member. Deleting your account closes the salon and removes it from search. This can’t be undone.',
      balance: 'Afterwards, you can’t issue invoices or record payments.',
      cancelled: 'We’ll tell the hairdressers.',
      erased:
        'Your sign-in details and display name, the listing and its photos, and the billing details',
      kept: 'Hairdressers keep signed contracts, past bookings, invoices and chats as their records.',
    },
    staff: {
      warning: 'This can’t be undone. No salon’s bookings or contracts are affected.',
      erased: 'Your sign-in details and display name',
      kept: 'The messages that you sent stay in their chats.',
    },
  },
  confirm: {
    title: 'Delete your account?',
    message: 'This can’t be undone. Enter your password to confirm it’s you.',
    action: 'Delete permanently',
  },
  done: 'Your account has been deleted',
};

declare module 'i18next' {
  interface ResourceNamespaceMap {
    accountDeletion: typeof ja;
  }
}

export const useDeletionTranslation = registerTranslations('accountDeletion', { ja, en });
