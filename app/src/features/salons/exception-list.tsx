import { formatDailyHours } from '@stylist/domain/text/format';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { formatPeriod, type ExceptionPeriod } from './exception-periods';
import { useSalonsTranslation } from './translations';

interface ExceptionListProps {
  periods: ExceptionPeriod[];
  renderAccessory?: (period: ExceptionPeriod) => ReactNode;
}

export function ExceptionList({ periods, renderAccessory }: ExceptionListProps): ReactNode {
  const t = useSalonsTranslation();
  const language = useLanguage();
  return (
    <CardList>
      {periods.map((period) => (
        <ListRow
          key={period.firstDate}
          icon={period.hours ? Clock : CalendarOff}
          label={formatPeriod(period, language)}
          description={
            period.hours ? formatDailyHours(period.hours, language) : t('exceptions.closed')
          }
          accessory={renderAccessory?.(period)}
        />
      ))}
    </CardList>
  );
}
