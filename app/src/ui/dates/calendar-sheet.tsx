import { formatFullDate, formatWeekday } from '@stylist/domain/text/format';
import {
  addDays,
  getDateParts,
  getMonth,
  getWeekday,
  listDates,
  type IsoDate,
  type YearMonth,
} from '@stylist/domain/time/jst';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { Touchable } from '../controls/touchable';
import { Row } from '../layout/flex';
import { Sheet } from '../sheets/sheet';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '../theme';
import { getDayColor, getWeekdayColor } from './day-color';
import { MonthSwitcher } from './month-switcher';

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
      <MonthSwitcher
        month={month}
        minMonth={getMonth(minDate)}
        maxMonth={getMonth(maxDate)}
        onChange={setMonth}
      />
      <Row role="radiogroup" aria-label={title} wrap>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.weekday}>
            <Text
              variant="caption"
              color={getWeekdayColor(weekday) ?? 'muted'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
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
