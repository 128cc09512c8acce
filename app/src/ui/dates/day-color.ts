import { holidays } from '@holiday-jp/holiday_jp';
import { getWeekday, type IsoDate } from '@stylist/domain/time/jst';
import type { ColorName } from '../theme';

const SUNDAY = 0;
const SATURDAY = 6;

export function isPublicHoliday(date: IsoDate): boolean {
  return date in holidays;
}

export function getWeekdayColor(weekday: number): ColorName | undefined {
  if (weekday === SUNDAY) return 'danger';
  return weekday === SATURDAY ? 'primary' : undefined;
}

/** Japanese calendars print Saturdays in blue, and Sundays and public holidays in red. */
export function getDayColor(date: IsoDate): ColorName | undefined {
  return getWeekdayColor(isPublicHoliday(date) ? SUNDAY : getWeekday(date));
}
