import type { ApplyResult } from '@stylist/domain/applications/schema';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StatusBadge } from '../../ui/feedback/badge';
import { Icon } from '../../ui/icon';
import { CardList } from '../../ui/layout/card';
import { Column } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { useApplyTranslation } from './translations';

const OUTCOME_TONES: Record<ApplyResult['outcome'], Tone> = {
  sent: 'good',
  already_applied: 'neutral',
  salon_unavailable: 'warn',
};

export function ApplyResults({ results }: { results: ApplyResult[] }): ReactNode {
  const t = useApplyTranslation();
  return (
    <>
      {results.some(({ outcome }) => outcome === 'sent') && (
        <Column role="status" align="center" gap="xs">
          <Icon icon={CircleCheck} color="good" size={48} />
          <Text variant="heading" align="center">
            {t('results.sent')}
          </Text>
          <Text variant="support" color="muted" align="center">
            {t('results.nextStep')}
          </Text>
        </Column>
      )}
      <CardList>
        {results.map(({ salonId, salonName, outcome }) => (
          <ListRow
            key={salonId}
            label={salonName}
            accessory={
              <StatusBadge label={t(`outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
            }
          />
        ))}
      </CardList>
    </>
  );
}
