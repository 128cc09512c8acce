import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { showToast } from '../../ui/feedback/toast';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Sheet } from '../../ui/sheets/sheet';
import { PasswordSheet } from '../auth/password-sheet';
import { useRemoveMember, useTransferOwnership } from './queries';
import { useTeamsTranslation } from './translations';

interface MemberSheetProps {
  userId: string;
  name: string;
  onClose: () => void;
}

/** The owner's actions on the colleague `userId`. */
export function MemberSheet({ userId, name, onClose }: MemberSheetProps): ReactNode {
  const t = useTeamsTranslation();
  const transferOwnership = useTransferOwnership();
  const removeMember = useRemoveMember(userId);
  const [action, setAction] = useState<'handover' | 'remove' | null>(null);
  return (
    <Sheet title={name} onClose={onClose}>
      <CardList>
        <ListRow icon={Crown} label={t('handover.action')} onPress={() => setAction('handover')} />
        <ListRow
          icon={UserMinus}
          label={t('remove.action')}
          destructive
          onPress={() => setAction('remove')}
        />
      </CardList>
      {action === 'handover' && (
        <PasswordSheet
          title={t('handover.title', { name })}
          message={t('handover.message')}
          confirmLabel={t('handover.confirm')}
          onConfirm={async (password) => {
            await transferOwnership.mutateAsync({ userId, password });
            showToast(t('handover.done', { name }));
            onClose();
          }}
          onClose={() => setAction(null)}
        />
      )}
      {action === 'remove' && (
        <ConfirmSheet
          title={t('remove.title', { name })}
          message={t('remove.message')}
          confirmLabel={t('remove.confirm')}
          onConfirm={async () => {
            await removeMember.mutateAsync();
            showToast(t('remove.done', { name }));
            onClose();
          }}
          onClose={() => setAction(null)}
        />
      )}
    </Sheet>
  );
}
