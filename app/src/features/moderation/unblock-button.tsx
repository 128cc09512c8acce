import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import type { Contact } from './contact';
import { ContactBlockSheet } from './contact-block-sheet';
import { useModerationTranslation } from './translations';

export function UnblockButton({ contact }: { contact: Contact }): ReactNode {
  const t = useModerationTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t('unblock.shortAction')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ContactBlockSheet
          contact={contact}
          action="unblock"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
