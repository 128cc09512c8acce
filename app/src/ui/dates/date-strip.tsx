import { formatDate, formatWeekday } from '@stylist/domain/text/format';
import {
  getDateParts,
  getJstDate,
  getWeekday,
  listDates,
  type IsoDate,
} from '@stylist/domain/time/jst';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useNow } from '../../core/clock/use-now';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useLanguage } from '../../core/i18n/language';
import { Touchable } from '../controls/touchable';
import { Text } from '../text';
import { createThemedStyles, RADIUS, SPACE, WITHOUT_PAINT_LAYER } from '../theme';
import { getDayColor, isPublicHoliday } from './day-color';

const TARGET_DAY_WIDTH = 52;

/** Returns the width at which a whole number of days fills the strip. */
function fitDayWidth(stripWidth: number): number {
  const dayCount = Math.round(stripWidth / TARGET_DAY_WIDTH);
  return dayCount > 0 ? stripWidth / dayCount : TARGET_DAY_WIDTH;
}

interface DateStripProps {
  firstDate: IsoDate;
  lastDate: IsoDate;
  value: IsoDate;
  /** Keep it stable: the strip is memoized because it renders every date. */
  onChange: (date: IsoDate) => void;
}

/** Only the selected date is a tab stop; keyboard users choose another one in a `CalendarSheet`. */
export const DateStrip = memo(function DateStrip({
  firstDate,
  lastDate,
  value,
  onChange,
}: DateStripProps): ReactNode {
  const t = useCommonTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const today = getJstDate(useNow());
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const alignedWidth = useRef(0);
  const [width, setWidth] = useState(0);
  const dates = listDates(firstDate, lastDate);
  const dayWidth = fitDayWidth(width);
  const selectedOffset = dates.indexOf(value) * dayWidth;
  const todayOffset = Math.max(0, dates.indexOf(today)) * dayWidth;

  useEffect(() => {
    const distance = selectedOffset - scrollOffset.current;
    const isSelectionVisible =
      Math.round(distance) >= 0 && Math.floor(distance + dayWidth) <= width;
    if (width === 0 || (isSelectionVisible && width === alignedWidth.current)) return;
    alignedWidth.current = width;
    const previousDayOffset = Math.max(0, selectedOffset - dayWidth);
    const isVisibleFromToday =
      selectedOffset > todayOffset && selectedOffset + dayWidth / 2 < todayOffset + width;
    scrollOffset.current = isVisibleFromToday ? todayOffset : previousDayOffset;
    scrollView.current?.scrollTo({ x: scrollOffset.current, animated: false });
  }, [selectedOffset, todayOffset, dayWidth, width]);

  function getCaption(date: IsoDate): string {
    if (date === today) return t('today');
    return isPublicHoliday(date) ? t('holiday') : formatWeekday(getWeekday(date), language);
  }

  return (
    <ScrollView
      ref={scrollView}
      role="radiogroup"
      aria-label={t('chooseDate')}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.x)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map((date) => {
        const isSelected = date === value;
        const color = isSelected ? 'onPrimary' : getDayColor(date);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatDate(date, language)}
            aria-checked={isSelected}
            tabIndex={isSelected ? 0 : -1}
            onPress={() => onChange(date)}
            style={[styles.day, { width: dayWidth }, isSelected && styles.selected]}
          >
            <Text
              variant="caption"
              color={color ?? 'muted'}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {getCaption(date)}
            </Text>
            <Text variant="heading" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
              {getDateParts(date).day}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: SPACE.md },
  content: { paddingBottom: SPACE.sm },
  day: {
    ...WITHOUT_PAINT_LAYER,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    paddingBottom: 2,
    paddingTop: 6,
  },
  label: { ...WITHOUT_PAINT_LAYER },
  selected: { backgroundColor: colors.primary },
}));
