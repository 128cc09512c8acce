import type { Contract } from '@stylist/domain/contracts/schema';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileX from 'lucide-react-native/icons/file-x';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { CardList } from '../../ui/layout/card';
import { Column } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { TONES, useColors } from '../../ui/theme';
import { CONTRACT_STATUS_TONES, ContractPdfRow } from './contract-rows';
import { useContractsTranslation } from './translations';

const STATUS_ICONS = { offered: PenLine, signed: BadgeCheck, void: FileX };

export function ContractStatusCard({ contract }: { contract: Contract }): ReactNode {
  const t = useContractsTranslation();
  const colors = useColors();
  const { id, status } = contract;
  const wasSigned = contract.signedAt !== null;
  const summaryKey = status === 'void' && !wasSigned ? 'voidOffer' : status;
  const { foreground, background } = TONES[CONTRACT_STATUS_TONES[status]];
  return (
    <CardList>
      <Column
        role="status"
        align="center"
        gap="xs"
        padding="lg"
        style={{ backgroundColor: colors[background] }}
      >
        <Icon icon={STATUS_ICONS[status]} color={foreground} size={40} />
        <Text variant="heading" color={foreground} align="center">
          {t(`summary.${summaryKey}.title`)}
        </Text>
        <Text variant="support" color={foreground} align="center">
          {t(`summary.${summaryKey}.body`)}
        </Text>
      </Column>
      {wasSigned && <ContractPdfRow contractId={id} />}
    </CardList>
  );
}
