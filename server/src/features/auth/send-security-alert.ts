import type { Language } from '@stylist/domain/text/language';
import type { Transaction } from '../../core/db/database';
import type { SecurityAlertKind } from '../../core/db/db-types.gen';
import { enqueueJob, type Job } from '../../core/jobs/job';
import { MAIL_MAX_ATTEMPTS, sendMail } from '../../core/mail/send-mail';
import { getUser } from './get-user';

const TEXTS: Record<Language, Record<SecurityAlertKind | 'advice', string>> = {
  ja: {
    password_changed: 'パスワードが変更されました',
    email_changed: 'メールアドレスが変更されました',
    advice: 'お心当たりがない場合は、すぐにパスワードを再設定するか、運営者にご連絡ください。',
  },
  en: {
    password_changed: 'Your password was changed',
    email_changed: 'Your email address was changed',
    advice: 'If this wasn’t you, reset your password or contact the service’s operator right away.',
  },
};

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
    const { [alert.kind]: subject, advice } = TEXTS[alert.language];
    await sendMail(deps, alert, { subject, paragraphs: [subject, advice] });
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
