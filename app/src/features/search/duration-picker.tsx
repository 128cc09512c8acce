import { formatDuration } from '@stylist/domain/text/format';
import { MAX_SLOTS, SLOT_MINUTES } from '@stylist/domain/time/slots';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Chip } from '../../ui/controls/chip';
import { Stepper } from '../../ui/controls/stepper';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { useSearchTranslation } from './translations';

const PRESET_SLOT_COUNTS = [4, 6, 8, 12];

interface DurationPickerProps {
  /** Undefined for any duration. */
  slots: number | undefined;
  onChange: (slots: number | undefined) => void;
}

export function DurationPicker({ slots = 0, onChange }: DurationPickerProps): ReactNode {
  const t = useSearchTranslation();
  const language = useLanguage();
  const formatSlots = (count: number): string => formatDuration(count * SLOT_MINUTES, language);
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="support" bold>
          {t('time.duration')}
        </Text>
        <Stepper
          valueText={slots === 0 ? t('time.anyDuration') : formatSlots(slots)}
          decrement={{
            label: t('time.shorten'),
            disabled: slots === 0,
            onPress: () => onChange(slots > 1 ? slots - 1 : undefined),
          }}
          increment={{
            label: t('time.lengthen'),
            disabled: slots === MAX_SLOTS,
            onPress: () => onChange(slots + 1),
          }}
        />
      </Row>
      <Row gap="sm" wrap>
        {PRESET_SLOT_COUNTS.map((count) => (
          <Chip
            key={count}
            label={formatSlots(count)}
            isSelected={count === slots}
            onPress={() => onChange(count === slots ? undefined : count)}
          />
        ))}
      </Row>
    </Column>
  );
}
