import { getDateParts, getJstDate, getMonth, type YearMonth } from '@stylist/domain/time/jst';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { MonthSwitcher } from '../../ui/dates/month-switcher';
import { ErrorNotice } from '../../ui/feedback/notice';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { useCsvExport, type CsvKind } from './queries';
import { useStatementsTranslation } from './translations';

const PERIODS = ['month', 'year'] as const;

interface CsvExportProps {
  kind: CsvKind;
  initialMonth: YearMonth;
}

export function CsvExportButton(props: CsvExportProps): ReactNode {
  const t = useStatementsTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Download} label={t('csv.open')} onPress={() => setIsOpen(true)} />
      {isOpen && <CsvExportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function CsvExportSheet({
  kind,
  initialMonth,
  onClose,
}: CsvExportProps & { onClose: () => void }): ReactNode {
  const t = useStatementsTranslation();
  const currentMonth = getMonth(getJstDate(useNow()));
  const csvExport = useCsvExport(kind);
  const [month, setMonth] = useState(initialMonth);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const { year } = getDateParts(month);
  const ranges = {
    month: { firstMonth: month, lastMonth: month },
    year: { firstMonth: `${year}-01`, lastMonth: `${year}-12` },
  };
  return (
    <Sheet
      title={t(`csv.${kind}.title`)}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={csvExport.error} />
          <Button
            variant="filled"
            icon={Download}
            label={t('csv.submit')}
            isLoading={csvExport.isPending}
            requiresConnection
            onPress={() => csvExport.mutate(ranges[period], { onSuccess: onClose })}
          />
        </>
      }
    >
      <Text color="muted">{t(`csv.${kind}.body`)}</Text>
      <MonthSwitcher month={month} maxMonth={currentMonth} onChange={setMonth} />
      <SegmentedControl
        label={t('csv.period')}
        options={PERIODS.map((value) => ({ value, label: t(`csv.${value}`, { year }) }))}
        value={period}
        onChange={setPeriod}
      />
    </Sheet>
  );
}
