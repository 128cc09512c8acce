import type { Application } from '@stylist/domain/applications/schema';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { ListRow } from '../../ui/layout/list-row';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { useWithdrawApplication } from './queries';
import { useApplicationsTranslation } from './translations';

export function WithdrawRow({ application }: { application: Application }): ReactNode {
  const t = useApplicationsTranslation();
  const withdrawApplication = useWithdrawApplication(application.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Undo2}
        label={t('withdraw.action')}
        destructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('withdraw.title')}
          message={t('withdraw.message', { salonName: application.salon.name })}
          confirmLabel={t('withdraw.action')}
          onConfirm={() =>
            withdrawApplication.mutateAsync().then(() => showToast(t('withdraw.done')))
          }
          onClose={() => setIsConfirming(false)}
        >
          {application.status === 'offered' && (
            <Notice tone="warn" message={t('withdraw.offerNote')} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
