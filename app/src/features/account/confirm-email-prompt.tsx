import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { showToast } from '../../ui/feedback/toast';
import { Card } from '../../ui/layout/card';
import type { SentCode } from '../auth/email-code';
import { ConfirmEmailSheet } from './confirm-email-sheet';
import { useRequestEmailConfirmation } from './queries';
import { RequestRow } from './request-row';
import { useAccountTranslation } from './translations';

/** Invites the user to confirm their address. Renders nothing once it is confirmed. */
export function ConfirmEmailPrompt(): ReactNode {
  const t = useAccountTranslation();
  const { email, isEmailConfirmed } = useCurrentUser();
  const requestConfirmation = useRequestEmailConfirmation();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  async function sendCode(): Promise<void> {
    const { challengeId } = await requestConfirmation.mutateAsync();
    setSentCode({ challengeId, email });
  }

  if (isEmailConfirmed) return null;
  return (
    <Card flush highlighted>
      <RequestRow
        icon={MailCheck}
        label={t('confirmEmail.title')}
        description={t('confirmEmail.reason')}
        sendRequest={sendCode}
      />
      {sentCode && (
        <ConfirmEmailSheet
          sentCode={sentCode}
          onResend={sendCode}
          onConfirmed={() => showToast(t('confirmEmail.done'))}
          onClose={() => setSentCode(null)}
        />
      )}
    </Card>
  );
}
