import { randomInt } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '@stylist/domain/auth/recovery-schema';
import type { Language } from '@stylist/domain/text/language';
import { toInstant } from '@stylist/domain/time/jst';
import type { EmailChallengePurpose } from '../../core/db/db-types.gen';
import type { Job } from '../../core/jobs/job';
import { MAIL_MAX_ATTEMPTS, sendMail } from '../../core/mail/send-mail';

const TEXTS: Record<Language, Record<EmailChallengePurpose | 'instruction' | 'warning', string>> = {
  ja: {
    password_reset: 'パスワード再設定の確認コード',
    email_confirmation: 'メールアドレスの確認コード',
    instruction: `次のコードをStylist Bookingに入力してください。有効期限は${EMAIL_CODE_LIFETIME_MINUTES}分です。`,
    warning:
      'コードは誰にも教えないでください。お心当たりがない場合は、このメールを破棄してください。',
  },
  en: {
    password_reset: 'Your password reset code',
    email_confirmation: 'Your email confirmation code',
    instruction: `Enter this code in Stylist Booking within ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
    warning: 'Never share this code. If you didn’t ask for it, you can ignore this email.',
  },
};

/** Generates the code here, so that its plain text is never written to the job queue. */
export const sendEmailCodeJob: Job<{ challengeId: string }> = {
  name: 'send_email_code',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(deps, { challengeId }) {
    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
    const challenge = await deps.db
      .updateTable('emailChallenges')
      .from('users')
      .set({ codeHash: await hash(code) })
      .whereRef('users.id', '=', 'userId')
      .where('emailChallenges.id', '=', challengeId)
      .where('expiresAt', '>', toInstant(deps.clock.now()))
      .returning(['emailChallenges.email', 'purpose', 'language'])
      .executeTakeFirst();
    if (!challenge) return;
    const texts = TEXTS[challenge.language];
    await sendMail(deps, challenge, {
      subject: texts[challenge.purpose],
      paragraphs: [texts.instruction, code, texts.warning],
    });
  },
};
