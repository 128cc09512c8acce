import type { DailyHours } from '@stylist/domain/salons/opening-hours';
import { formatWeekday } from '@stylist/domain/text/format';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { Checkbox } from '../../ui/controls/checkbox';
import { Sheet } from '../../ui/sheets/sheet';
import { DISPLAYED_WEEKDAYS } from '../salons/weekly-hours';
import { DailyHoursFields } from './daily-hours-fields';
import { useSalonFormTranslation } from './form-translations';

interface DailyHoursSheetProps {
  weekday: number;
  /** Null for a closed day. */
  hours: DailyHours | null;
  onSubmit: (weekdays: number[], hours: DailyHours | null) => void;
  onClose: () => void;
}

/** Edits the hours of one weekday, and optionally copies them to every weekday. */
export function DailyHoursSheet({
  weekday,
  hours,
  onSubmit,
  onClose,
}: DailyHoursSheetProps): ReactNode {
  const t = useSalonFormTranslation();
  const language = useLanguage();
  const [draft, setDraft] = useState(hours);
  const [isForEveryDay, setIsForEveryDay] = useState(false);

  function submitHours(): void {
    onSubmit(isForEveryDay ? DISPLAYED_WEEKDAYS : [weekday], draft);
    onClose();
  }

  return (
    <Sheet
      title={t('hours.sheetTitle', { weekday: formatWeekday(weekday, language) })}
      onClose={onClose}
      hasUnsavedInput={draft !== hours || isForEveryDay}
      footer={<Button variant="filled" label={t('hours.submit')} onPress={submitHours} />}
    >
      <DailyHoursFields
        initialHours={hours}
        closedLabel={t('hours.modes.closed')}
        onChange={setDraft}
      />
      <Checkbox
        label={t('hours.copyToEveryDay')}
        isChecked={isForEveryDay}
        onChange={setIsForEveryDay}
      />
    </Sheet>
  );
}
