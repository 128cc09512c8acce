import type { Application } from '@stylist/domain/applications/schema';
import type { ApplicationStatus } from '@stylist/domain/applications/status';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { ListRow } from '../../ui/layout/list-row';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { useDeclineApplication } from './queries';
import { useApplicationsTranslation } from './translations';

export function DeclineRow({ application }: { application: Application }): ReactNode {
  const t = useApplicationsTranslation();
  const declineApplication = useDeclineApplication(application.id);
  // Captured when the sheet opens, so that a signature that arrives meanwhile is not voided unseen.
  const [shownStatus, setShownStatus] = useState<ApplicationStatus | null>(null);
  const voidContract = shownStatus === 'contracted';

  async function confirmDecline(): Promise<void> {
    await declineApplication.mutateAsync({ voidContract });
    showToast(t('decline.done'));
  }

  return (
    <>
      <ListRow
        icon={UserX}
        label={t('decline.action')}
        destructive
        onPress={() => setShownStatus(application.status)}
      />
      {shownStatus && (
        <ConfirmSheet
          title={t('decline.title')}
          message={t('decline.message')}
          confirmLabel={t(voidContract ? 'decline.confirmWithVoid' : 'decline.confirm')}
          onConfirm={confirmDecline}
          onClose={() => setShownStatus(null)}
        >
          {shownStatus === 'offered' && <Notice tone="warn" message={t('decline.offerNote')} />}
          {voidContract && <Notice tone="warn" message={t('decline.contractNote')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
