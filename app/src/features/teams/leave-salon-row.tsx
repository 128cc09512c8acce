import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { ListRow } from '../../ui/layout/list-row';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { useRemoveMember } from './queries';
import { useTeamsTranslation } from './translations';

export function LeaveSalonRow(): ReactNode {
  const t = useTeamsTranslation();
  const leaveSalon = useRemoveMember(useCurrentUser().id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        label={t('leave.action')}
        destructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('leave.title')}
          message={t('leave.message')}
          confirmLabel={t('leave.confirm')}
          onConfirm={leaveSalon.mutateAsync}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
