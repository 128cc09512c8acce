import type { DailyHours } from '@stylist/domain/salons/opening-hours';
import { formatWeekday } from '@stylist/domain/text/format';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { Checkbox } from '../../ui/controls/checkbox';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { EndTimeSelect, StartTimeSelect } from '../../ui/dates/time-select';
import { FieldFrame } from '../../ui/forms/field-frame';
import { FieldRow } from '../../ui/forms/field-row';
import { Sheet } from '../../ui/sheets/sheet';
import { ALL_DAY_HOURS, DISPLAYED_WEEKDAYS, isAllDay } from '../salons/weekly-hours';
import { useSalonFormTranslation } from './form-translations';
import { DEFAULT_DAILY_HOURS } from './salon-form';

const DAY_MODES = ['timed', 'allDay', 'closed'] as const;
type DayMode = (typeof DAY_MODES)[number];

interface DailyHoursSheetProps {
  weekday: number;
  /** Null for a closed day. */
  hours: DailyHours | null;
  onSubmit: (weekdays: number[], hours: DailyHours | null) => void;
  onClose: () => void;
}

function getDayMode(hours: DailyHours | null): DayMode {
  if (!hours) return 'closed';
  return isAllDay(hours) ? 'allDay' : 'timed';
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
  const [mode, setMode] = useState(getDayMode(hours));
  const [times, setTimes] = useState(hours && !isAllDay(hours) ? hours : DEFAULT_DAILY_HOURS);
  const [isForEveryDay, setIsForEveryDay] = useState(false);

  function submitHours(): void {
    const hoursByMode = { timed: times, allDay: ALL_DAY_HOURS, closed: null };
    onSubmit(isForEveryDay ? DISPLAYED_WEEKDAYS : [weekday], hoursByMode[mode]);
    onClose();
  }

  return (
    <Sheet
      title={t('hours.sheetTitle', { weekday: formatWeekday(weekday, language) })}
      onClose={onClose}
      footer={<Button variant="filled" label={t('hours.submit')} onPress={submitHours} />}
    >
      <SegmentedControl
        label={t('hours.title')}
        options={DAY_MODES.map((value) => ({ value, label: t(`hours.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'timed' && (
        <FieldFrame hint={t('hours.overnightHint')}>
          <FieldRow>
            <StartTimeSelect
              label={t('hours.open')}
              value={times.open}
              onChange={(open) => setTimes({ ...times, open })}
            />
            <EndTimeSelect
              label={t('hours.close')}
              start={times.open}
              value={times.close}
              onChange={(close) => setTimes({ ...times, close })}
            />
          </FieldRow>
        </FieldFrame>
      )}
      <Checkbox
        label={t('hours.copyToEveryDay')}
        isChecked={isForEveryDay}
        onChange={setIsForEveryDay}
      />
    </Sheet>
  );
}
