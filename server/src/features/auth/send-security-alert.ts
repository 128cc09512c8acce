import type { Language } from '@stylist/domain/text/language';
import type { Transaction } from '../../core/db/database';
import type { SecurityAlertKind } from '../../core/db/db-types.gen';
import { enqueueJob, type Job } from '../../core/jobs/job';
import { MAIL_MAX_ATTEMPTS, sendMail, type MailContent } from '../../core/mail/send-mail';
import { getUser } from './get-user';

// An email change is reported to the previous address, which can no longer reset the password.
const ALERT_MAILS: Record<Language, Record<SecurityAlertKind, MailContent>> = {
  ja: {
    password_changed: {
      subject: 'パスワードが変更されました',
      paragraphs: [
        'Stylist Bookingのパスワードが変更されました。',
        'お心当たりがない場合は、すぐにログイン画面からパスワードを再設定してください。',
      ],
    },
    email_changed: {
      subject: 'メールアドレスが変更されました',
      paragraphs: [
        'Stylist Bookingのメールアドレスが変更されました。このアドレスではログインできなくなります。',
        'お心当たりがない場合は、すぐに運営にお問い合わせください。',
      ],
    },
  },
  en: {
    password_changed: {
      subject: 'Your password was changed',
      paragraphs: [
        'Your Stylist Booking password was changed.',
        'If this wasn’t you, reset it on the sign-in screen right away.',
      ],
    },
    email_changed: {
      subject: 'Your email address was changed',
      paragraphs: [
        'Your Stylist Booking email was changed. You can no longer sign in with this address.',
        'If this wasn’t you, contact the service’s operator right away.',
      ],
    },
  },
};

const CONTACT_LABELS: Record<Language, string> = { ja: 'お問い合わせ：', en: 'Contact:' };

export const sendSecurityAlertJob: Job<{ alertId: string }> = {
  name: 'send_security_alert',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(deps, { alertId }) {
    const alert = await deps.db
      .selectFrom('securityAlerts')
      .innerJoin('users', 'users.id', 'userId')
      .select(['securityAlerts.email', 'kind', 'language'])
      .where('securityAlerts.id', '=', alertId)
      .executeTakeFirst();
    if (!alert) return;
    const { subject, paragraphs } = ALERT_MAILS[alert.language][alert.kind];
    const { supportUrl } = deps.config.legalLinks;
    const contactParagraphs = supportUrl ? [`${CONTACT_LABELS[alert.language]} ${supportUrl}`] : [];
    await sendMail(deps, alert, { subject, paragraphs: [...paragraphs, ...contactParagraphs] });
    await deps.db.deleteFrom('securityAlerts').where('id', '=', alertId).execute();
  },
};

/** Mails the address that the user has at the time of this call. */
export async function enqueueSecurityAlert(
  tx: Transaction,
  userId: string,
  kind: SecurityAlertKind,
): Promise<void> {
  const { email } = await getUser(tx, userId);
  const { id } = await tx
    .insertInto('securityAlerts')
    .values({ userId, kind, email })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(tx, sendSecurityAlertJob, { alertId: id });
}
