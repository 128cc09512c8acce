import type { ContractStatus } from '@stylist/domain/contracts/schema';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { ListRow } from '../../ui/layout/list-row';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { useVoidContract } from './queries';
import { useContractsTranslation } from './translations';

type VoidableStatus = Exclude<ContractStatus, 'void'>;

interface VoidContractRowProps {
  contractId: string;
  status: VoidableStatus;
}

/** Retracts an offer or ends a signed contract, after a confirmation. */
export function VoidContractRow({ contractId, status }: VoidContractRowProps): ReactNode {
  const t = useContractsTranslation();
  const voidContract = useVoidContract(contractId);
  // Captured when the sheet opens, so that the server refuses to retract an offer signed meanwhile.
  const [expectedStatus, setExpectedStatus] = useState<VoidableStatus | null>(null);
  return (
    <>
      <ListRow
        icon={FileX}
        label={t(`void.${status}.action`)}
        destructive
        onPress={() => setExpectedStatus(status)}
      />
      {expectedStatus && (
        <ConfirmSheet
          title={t(`void.${expectedStatus}.title`)}
          message={t(`void.${expectedStatus}.message`)}
          confirmLabel={t(`void.${expectedStatus}.action`)}
          onConfirm={async () => {
            await voidContract.mutateAsync({ expectedStatus });
            showToast(t(`void.${expectedStatus}.done`));
          }}
          onClose={() => setExpectedStatus(null)}
        >
          <Notice message={t(`void.${expectedStatus}.retained`)} />
        </ConfirmSheet>
      )}
    </>
  );
}
