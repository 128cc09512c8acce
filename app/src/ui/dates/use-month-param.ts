import { getLastFinishedMonth } from '@stylist/domain/billing/rules';
import { getJstDate, getMonth, type YearMonth } from '@stylist/domain/time/jst';
import { YearMonthField } from '@stylist/domain/validation/time-fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useNow } from '../../core/clock/use-now';

export interface MonthSelection {
  month: YearMonth;
  maxMonth: YearMonth;
  onChange: (month: YearMonth) => void;
}

/** Keeps a month in the route's `month` parameter. It defaults to, and is capped at, the maximum. */
export function useMonthParam(maximum: 'current' | 'lastFinished' = 'current'): MonthSelection {
  const now = useNow();
  const maxMonth = maximum === 'current' ? getMonth(getJstDate(now)) : getLastFinishedMonth(now);
  const { month = maxMonth } = useLocalSearchParams<{ month?: string }>();
  return {
    month: YearMonthField.allows(month) && month < maxMonth ? month : maxMonth,
    maxMonth,
    onChange: (nextMonth) => router.setParams({ month: nextMonth }),
  };
}
