import type { BookableTime } from '@stylist/domain/search/schema';
import { formatYen } from '@stylist/domain/text/format';
import type { IsoDate } from '@stylist/domain/time/jst';
import { parseRange } from '@stylist/domain/time/ranges';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { formatGridRange } from '../seat-grid/format-grid-range';
import { useQuickBookingTranslation } from './translations';

interface QuickBookButtonProps {
  time: BookableTime;
  searchedDate: IsoDate;
  onPress: () => void;
}

export function QuickBookButton({ time, searchedDate, onPress }: QuickBookButtonProps): ReactNode {
  const t = useQuickBookingTranslation();
  const range = formatGridRange(parseRange(time), searchedDate, useLanguage());
  return (
    <Button
      label={t('action', { range, total: formatYen(time.priceYen) })}
      requiresConnection
      onPress={onPress}
    />
  );
}
