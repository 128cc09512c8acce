import type { Contract, ContractStatus } from '@stylist/domain/contracts/schema';
import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { StatusBadge } from '../../ui/feedback/badge';
import { ListRow } from '../../ui/layout/list-row';
import type { Tone } from '../../ui/theme';
import { useContractsTranslation } from './translations';

export const CONTRACT_STATUS_TONES: Record<ContractStatus, Tone> = {
  offered: 'primary',
  signed: 'good',
  void: 'neutral',
};

export function ContractRow({
  contract,
}: {
  contract: Pick<Contract, 'id' | 'status'>;
}): ReactNode {
  const t = useContractsTranslation();
  const { id, status } = contract;
  return (
    <ListRow
      icon={ScrollText}
      label={t('title')}
      accessory={<StatusBadge label={t(`status.${status}`)} tone={CONTRACT_STATUS_TONES[status]} />}
      onPress={() => router.push(`/contracts/${id}`)}
    />
  );
}

export function ContractPdfRow({ contractId }: { contractId: string }): ReactNode {
  const t = useContractsTranslation();
  return (
    <ListRow
      icon={FileCheck}
      label={t('pdf.open')}
      onPress={() => router.push(`/contracts/${contractId}/pdf`)}
    />
  );
}
