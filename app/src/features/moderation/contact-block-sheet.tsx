import type { ReactNode } from 'react';
import { showToast } from '../../ui/feedback/toast';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import type { Contact } from './contact';
import { useSetContactBlocked } from './queries';
import { useModerationTranslation } from './translations';

export type BlockAction = 'block' | 'unblock';

interface ContactBlockSheetProps {
  contact: Contact;
  action: BlockAction;
  onDone?: () => void;
  onClose: () => void;
}

export function ContactBlockSheet({
  contact: { pairId, name },
  action,
  onDone,
  onClose,
}: ContactBlockSheetProps): ReactNode {
  const t = useModerationTranslation();
  const setContactBlocked = useSetContactBlocked(pairId);
  return (
    <ConfirmSheet
      title={t(`${action}.title`, { name })}
      message={t(`${action}.message`)}
      confirmLabel={t(`${action}.confirm`)}
      variant={action === 'block' ? 'danger' : 'filled'}
      onConfirm={async () => {
        await setContactBlocked.mutateAsync(action === 'block');
        showToast(t(`${action}.done`));
        onDone?.();
      }}
      onClose={onClose}
    />
  );
}
