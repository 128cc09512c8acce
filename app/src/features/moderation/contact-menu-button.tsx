import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/controls/icon-button';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Sheet } from '../../ui/sheets/sheet';
import type { Contact } from './contact';
import { ContactBlockSheet, type BlockAction } from './contact-block-sheet';
import { useIsBlocked } from './queries';
import { ReportSheet } from './report-sheet';
import { useModerationTranslation } from './translations';

/** A header button that offers to report, block or unblock `contact`. */
export function ContactMenuButton({ contact }: { contact: Contact }): ReactNode {
  const t = useModerationTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu')} onPress={() => setIsOpen(true)} />
      {isOpen && <ContactMenu contact={contact} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ContactMenu({ contact, onClose }: { contact: Contact; onClose: () => void }): ReactNode {
  const t = useModerationTranslation();
  const blockAction = useIsBlocked(contact.pairId) ? 'unblock' : 'block';
  const [action, setAction] = useState<'report' | BlockAction | null>(null);
  const sheetProps = { contact, onDone: onClose, onClose: () => setAction(null) };
  return (
    <Sheet title={contact.name} onClose={onClose}>
      <CardList>
        <ListRow icon={Flag} label={t('report.action')} onPress={() => setAction('report')} />
        <ListRow
          icon={Ban}
          label={t(`${blockAction}.action`)}
          destructive={blockAction === 'block'}
          onPress={() => setAction(blockAction)}
        />
      </CardList>
      {action === 'report' && <ReportSheet {...sheetProps} />}
      {action && action !== 'report' && <ContactBlockSheet {...sheetProps} action={action} />}
    </Sheet>
  );
}
