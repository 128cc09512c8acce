import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { QueryScreen } from '../../ui/layout/query-screen';
import { ContractRecordScreen } from './contract-record-screen';
import { useContract } from './queries';
import { SignContractScreen } from './sign-contract-screen';
import { useContractsTranslation } from './translations';

export function ContractScreen({ contractId }: { contractId: string }): ReactNode {
  const t = useContractsTranslation();
  const { role } = useCurrentUser();
  const query = useContract(contractId);
  return (
    <QueryScreen
      title={t('title')}
      query={query}
      skeleton={<CardSkeleton cardCount={2} lineCount={6} />}
    >
      {(contract) =>
        role === 'hairdresser' && contract.status === 'offered' ? (
          <SignContractScreen key={contract.id} contract={contract} />
        ) : (
          <ContractRecordScreen contract={contract} onRefresh={query.refetch} />
        )
      }
    </QueryScreen>
  );
}
