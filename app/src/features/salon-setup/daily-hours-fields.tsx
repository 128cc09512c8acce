import type { DailyHours } from '@stylist/domain/salons/opening-hours';
import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { EndTimeSelect, StartTimeSelect } from '../../ui/dates/time-select';
import { FieldFrame } from '../../ui/forms/field-frame';
import { FieldRow } from '../../ui/forms/field-row';
import { ALL_DAY_HOURS, isAllDay } from '../salons/weekly-hours';
import { useSalonFormTranslation } from './form-translations';
import { DEFAULT_DAILY_HOURS } from './salon-form';

type DayMode = 'timed' | 'allDay' | 'closed';

interface DailyHoursFieldsProps {
  /** Null for a closed day. */
  initialHours: DailyHours | null;
  closedLabel: string;
  error?: string;
  onChange: (hours: DailyHours | null) => void;
}

function getDayMode(hours: DailyHours | null): DayMode {
  if (!hours) return 'closed';
  return isAllDay(hours) ? 'allDay' : 'timed';
}

/** Edits the hours of one day. The chosen times survive a switch to another mode and back. */
export function DailyHoursFields({
  initialHours,
  closedLabel,
  error,
  onChange,
}: DailyHoursFieldsProps): ReactNode {
  const t = useSalonFormTranslation();
  const [mode, setMode] = useState(getDayMode(initialHours));
  const [times, setTimes] = useState(
    initialHours && !isAllDay(initialHours) ? initialHours : DEFAULT_DAILY_HOURS,
  );

  function changeHours(newMode: DayMode, newTimes: DailyHours): void {
    const hoursByMode = { timed: newTimes, allDay: ALL_DAY_HOURS, closed: null };
    setMode(newMode);
    setTimes(newTimes);
    onChange(hoursByMode[newMode]);
  }

  return (
    <>
      <FieldFrame error={error}>
        <SegmentedControl
          label={t('hours.title')}
          options={[
            { value: 'timed', label: t('hours.modes.timed') },
            { value: 'allDay', label: t('hours.modes.allDay') },
            { value: 'closed', label: closedLabel },
          ]}
          value={mode}
          onChange={(newMode) => changeHours(newMode, times)}
        />
      </FieldFrame>
      {mode === 'timed' && (
        <FieldFrame hint={t('hours.overnightHint')}>
          <FieldRow>
            <StartTimeSelect
              label={t('hours.open')}
              value={times.open}
              onChange={(open) => changeHours(mode, { ...times, open })}
            />
            <EndTimeSelect
              label={t('hours.close')}
              start={times.open}
              value={times.close}
              onChange={(close) => changeHours(mode, { ...times, close })}
            />
          </FieldRow>
        </FieldFrame>
      )}
    </>
  );
}
