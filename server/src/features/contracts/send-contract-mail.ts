import type { Language } from '@stylist/domain/text/language';
import type { NotNull } from 'kysely';
import type { Job } from '../../core/jobs/job';
import { MAIL_MAX_ATTEMPTS, sendMail, type MailContent } from '../../core/mail/send-mail';
import { findUser } from '../auth/get-user';
import type { SignedContent } from './signed-content';

// The PDF holds bank details, so it is never attached: the link leads through sign-in.
function buildContractMail({
  id,
  salonName,
  signedName,
}: Pick<SignedContent, 'id' | 'salonName' | 'signedName'>): Record<Language, MailContent> {
  const path = `/contracts/${id}/pdf`;
  return {
    ja: {
      subject: `【契約締結】${salonName}・${signedName} 様`,
      paragraphs: [
        `${salonName} と ${signedName} 様の契約が締結されました。`,
        '契約書（PDF）は、ログイン後にご覧いただけます。',
      ],
      link: { label: '契約書を開く', path },
    },
    en: {
      subject: `Contract signed: ${salonName} and ${signedName}`,
      paragraphs: [
        `The contract between ${salonName} and ${signedName} has been signed.`,
        'Sign in to read the PDF.',
      ],
      link: { label: 'Open the contract', path },
    },
  };
}

export const sendContractMailJob: Job<{ contractId: string; userId: string }> = {
  name: 'send_contract_mail',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(deps, { contractId, userId }) {
    const recipient = await findUser(deps.db, userId);
    if (!recipient) return;
    const contract = await deps.db
      .selectFrom('contracts')
      .select(['id', 'salonName', 'signedName'])
      .where('id', '=', contractId)
      .$narrowType<{ signedName: NotNull }>()
      .executeTakeFirstOrThrow();
    await sendMail(deps, recipient, buildContractMail(contract)[recipient.language]);
  },
};
