import type { IsoDate } from '@stylist/domain/time/jst';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { IconButton } from '../../ui/controls/icon-button';
import { CalendarSheet, type DateBounds } from '../../ui/dates/calendar-sheet';

interface CalendarButtonProps extends DateBounds {
  value: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** The header action that chooses the grid's date from a month view. */
export function CalendarButton(props: CalendarButtonProps): ReactNode {
  const t = useCommonTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Calendar} label={t('chooseDate')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CalendarSheet {...props} title={t('chooseDate')} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
