import type { Invitation } from '@stylist/domain/teams/schema';
import { formatDateTime } from '@stylist/domain/text/format';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { useRevokeInvitation } from './queries';
import { useTeamsTranslation } from './translations';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const t = useTeamsTranslation();
  const expiry = formatDateTime(Date.parse(invitation.expiresAt), useLanguage());
  const revokeInvitation = useRevokeInvitation(invitation.id);
  const [isRevoking, setIsRevoking] = useState(false);
  return (
    <>
      <ListRow
        icon={Ticket}
        label={t('invitation.unused')}
        description={t('invitation.expiry', { expiry })}
        accessory={
          <Button variant="text" label={t('revoke.action')} onPress={() => setIsRevoking(true)} />
        }
      />
      {isRevoking && (
        <ConfirmSheet
          title={t('revoke.title')}
          message={t('revoke.message')}
          confirmLabel={t('revoke.confirm')}
          onConfirm={revokeInvitation.mutateAsync}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
