import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../core/runtime';
import { ListRow } from '../../ui/layout/list-row';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { useSettingsTranslation } from './translations';

export function SignOutRow(): ReactNode {
  const t = useSettingsTranslation();
  const { api, session } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon={LogOut} label={t('signOut.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.confirm')}
          onConfirm={() => api.POST('/auth/sign-out').then(session.end)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
