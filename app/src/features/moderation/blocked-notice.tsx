import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/feedback/notice';
import type { Contact } from './contact';
import { useIsBlocked } from './queries';
import { useModerationTranslation } from './translations';
import { UnblockButton } from './unblock-button';

/** Renders nothing unless the user has blocked `contact`. */
export function BlockedNotice({ contact }: { contact: Contact }): ReactNode {
  const t = useModerationTranslation();
  if (!useIsBlocked(contact.pairId)) return null;
  return (
    <Notice
      tone="warn"
      icon={Ban}
      message={t('blockedNotice')}
      action={<UnblockButton contact={contact} />}
    />
  );
}
