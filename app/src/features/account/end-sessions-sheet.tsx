import type { ReactNode } from 'react';
import { showToast } from '../../ui/feedback/toast';
import { PasswordSheet } from '../auth/password-sheet';
import { useEndSessions } from './queries';
import { useAccountTranslation } from './translations';

interface EndSessionsSheetProps {
  title: string;
  /** Omitting it ends every session except the current one. */
  sessionId?: string;
  onClose: () => void;
}

export function EndSessionsSheet({ title, sessionId, onClose }: EndSessionsSheetProps): ReactNode {
  const t = useAccountTranslation();
  const endSessions = useEndSessions();
  return (
    <PasswordSheet
      title={title}
      message={t('devices.end.message')}
      confirmLabel={t('devices.end.confirm')}
      onConfirm={async (password) => {
        await endSessions.mutateAsync({ password, sessionId });
        showToast(t('devices.end.done'));
      }}
      onClose={onClose}
    />
  );
}
