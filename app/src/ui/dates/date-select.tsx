import { formatDate } from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { PickerBox } from '../forms/picker-box';
import type { SelectValueProps } from '../forms/select';
import { CalendarSheet, type DateBounds } from './calendar-sheet';

/** `value` is an `IsoDate`, or empty while nothing is chosen. */
export function DateSelect({
  value,
  onChange,
  minDate,
  maxDate,
  ...pickerProps
}: SelectValueProps & DateBounds): ReactNode {
  const language = useLanguage();
  const today = getJstDate(useNow());
  return (
    <PickerBox
      {...pickerProps}
      icon={Calendar}
      valueText={value && formatDate(value, language)}
      renderSheet={(closeSheet) => (
        <CalendarSheet
          title={pickerProps.label}
          value={value || today}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
