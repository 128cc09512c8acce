import type { Salon } from '@stylist/domain/salons/schema';
import { getJstDate } from '@stylist/domain/time/jst';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListSkeleton } from '../../ui/feedback/skeleton';
import { Screen } from '../../ui/layout/screen';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { OutsideHoursNotice } from '../salon-setup/outside-hours-notice';
import { OwnSalon } from '../salon-setup/own-salon';
import { ExceptionList } from '../salons/exception-list';
import { formatPeriod, groupExceptions, type ExceptionPeriod } from '../salons/exception-periods';
import { useSalonsTranslation } from '../salons/translations';
import { ExceptionSheet } from './exception-sheet';
import { useRemoveExceptions } from './queries';
import { useHoursExceptionsTranslation } from './translations';

export function ExceptionsScreen(): ReactNode {
  const title = useSalonsTranslation()('exceptions.title');
  return (
    <OwnSalon title={title} skeleton={<ListSkeleton />}>
      {(salon) => <SalonExceptions title={title} salon={salon} />}
    </OwnSalon>
  );
}

function SalonExceptions({ title, salon }: { title: string; salon: Salon }): ReactNode {
  const t = useHoursExceptionsTranslation();
  const language = useLanguage();
  const today = getJstDate(useNow());
  const periods = groupExceptions(salon.exceptions, today);
  const removal = useRemoveExceptions(salon.id);
  const [isAdding, setIsAdding] = useState(false);
  const [periodToRemove, setPeriodToRemove] = useState<ExceptionPeriod | null>(null);

  return (
    <Screen
      title={title}
      footer={
        <Button
          variant="filled"
          icon={Plus}
          label={t('add')}
          requiresConnection
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {periods.length === 0 ? (
        <EmptyState icon={CalendarOff} title={t('empty.title')} body={t('empty.body')} />
      ) : (
        <ExceptionList
          periods={periods}
          renderAccessory={(period) => (
            <IconButton
              icon={X}
              label={t('remove.action', { period: formatPeriod(period, language) })}
              onPress={() => setPeriodToRemove(period)}
            />
          )}
        />
      )}
      <OutsideHoursNotice salonId={salon.id} />
      {isAdding && (
        <ExceptionSheet salonId={salon.id} today={today} onClose={() => setIsAdding(false)} />
      )}
      {periodToRemove && (
        <ConfirmSheet
          title={t('remove.title')}
          variant="filled"
          confirmLabel={t('remove.confirm')}
          onConfirm={() => removal.mutateAsync(periodToRemove)}
          onClose={() => setPeriodToRemove(null)}
        >
          <ExceptionList periods={[periodToRemove]} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
