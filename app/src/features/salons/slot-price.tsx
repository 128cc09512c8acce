import { formatYen } from '@stylist/domain/text/format';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { useSalonsTranslation } from './translations';

interface SlotPriceProps {
  priceYen: number;
  variant: 'heading' | 'title';
}

/** `¥500 /15分` */
export function SlotPrice({ priceYen, variant }: SlotPriceProps): ReactNode {
  const t = useSalonsTranslation();
  return (
    <Row gap="xs" align="baseline">
      <Text variant={variant}>{formatYen(priceYen)}</Text>
      <Text variant="support" color="muted">
        {t('perSlot')}
      </Text>
    </Row>
  );
}
