import { formatFullDate, formatMonth, formatWeekday } from '@stylist/domain/text/format';
import {
  addDays,
  addMonths,
  getDateParts,
  getMonth,
  getWeekday,
  listDates,
  type IsoDate,
  type YearMonth,
} from '@stylist/domain/time/jst';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useLanguage } from '../../core/i18n/language';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { Row } from '../layout/flex';
import { Sheet } from '../sheets/sheet';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { getDayColor } from './day-color';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
// Every month gets six rows, so that the sheet keeps its height when the month changes.
const CELL_COUNT = 6 * WEEKDAYS.length;

export interface DateBounds {
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

interface CalendarSheetProps extends DateBounds {
  title: string;
  value: IsoDate;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

function listCellDates(month: YearMonth): IsoDate[] {
  const firstDate = `${month}-01`;
  const firstSunday = addDays(firstDate, -getWeekday(firstDate));
  return listDates(firstSunday, addDays(firstSunday, CELL_COUNT - 1));
}

/**
 * A month view on JST date strings. Platform and library date pickers work on instants in the
 * device's time zone, where today and the bounds can be off by a day.
 */
export function CalendarSheet({
  title,
  value,
  minDate = '2000-01-01',
  maxDate = '2099-12-31',
  onSelect,
  onClose,
}: CalendarSheetProps): ReactNode {
  const t = useCommonTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const [month, setMonth] = useState(getMonth(value));

  function renderDay(date: IsoDate): ReactNode {
    const isSelected = date === value;
    const isDisabled = date < minDate || date > maxDate;
    const unselectedColor = isDisabled ? 'edge' : getDayColor(date);
    return (
      <Touchable
        role="radio"
        aria-label={formatFullDate(date, language)}
        aria-checked={isSelected}
        disabled={isDisabled}
        style={[styles.day, isSelected && styles.selected]}
        onPress={() => {
          onSelect(date);
          onClose();
        }}
      >
        <Text
          color={isSelected ? 'onPrimary' : unselectedColor}
          bold={!isDisabled}
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {getDateParts(date).day}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          disabled={month <= getMonth(minDate)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading" align="center" fill aria-live="polite">
          {formatMonth(month, language)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          disabled={month >= getMonth(maxDate)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row role="radiogroup" aria-label={title} wrap>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.weekday}>
            <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.5}>
              {formatWeekday(weekday, language)}
            </Text>
          </View>
        ))}
        {listCellDates(month).map((date) => (
          <View key={date} style={styles.cell}>
            {getMonth(date) === month && renderDay(date)}
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weekday: { width: '14.28%', minHeight: 24 },
  cell: { width: '14.28%', height: MIN_TOUCH_SIZE },
  day: { borderRadius: RADIUS.control, flex: 1, justifyContent: 'center' },
  selected: { backgroundColor: colors.primary },
}));
