import { formatMonth } from '@stylist/domain/text/format';
import { addMonths, type YearMonth } from '@stylist/domain/time/jst';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useLanguage } from '../../core/i18n/language';
import { IconButton } from '../controls/icon-button';
import { Row } from '../layout/flex';
import { Text } from '../text';
import type { MonthSelection } from './use-month-param';

interface MonthSwitcherProps extends MonthSelection {
  minMonth?: YearMonth;
}

export function MonthSwitcher({
  month,
  minMonth,
  maxMonth,
  onChange,
}: MonthSwitcherProps): ReactNode {
  const t = useCommonTranslation();
  const language = useLanguage();
  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        tone="primary"
        label={t('previousMonth')}
        disabled={minMonth !== undefined && month <= minMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="heading" align="center" aria-live="polite" fill>
        {formatMonth(month, language)}
      </Text>
      <IconButton
        icon={ChevronRight}
        tone="primary"
        label={t('nextMonth')}
        disabled={month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
