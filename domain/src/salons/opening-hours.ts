import {
  addDays,
  combineDateAndTime,
  DAY_MS,
  getJstDate,
  getStartOfDay,
  getWeekday,
  type EpochMs,
  type IsoDate,
  type TimeOfDay,
} from '../time/jst';
import {
  containsRange,
  containsTime,
  mergeRanges,
  overlapsRange,
  type TimeRange,
} from '../time/ranges';

export interface DailyHours {
  open: TimeOfDay;
  /** A value before `open` means that time on the next day. */
  close: TimeOfDay;
}

export interface WeekdayHours extends DailyHours {
  weekday: number;
}

export interface HoursException {
  date: IsoDate;
  /** Null if the salon does not open on `date`. */
  hours: DailyHours | null;
}

/** Everything that determines when a salon is open. A weekday without an entry is closed. */
export interface OpeningCalendar {
  hours: readonly WeekdayHours[];
  /** The first exception for a date replaces its weekly hours. */
  exceptions?: readonly HoursException[];
}

export function toDailyWindow(date: IsoDate, { open, close }: DailyHours): TimeRange {
  const end = combineDateAndTime(date, close);
  return { start: combineDateAndTime(date, open), end: close < open ? end + DAY_MS : end };
}

/** Returns the window that opens on `date`, or null if the salon does not open that day. */
export function getDailyWindow(calendar: OpeningCalendar, date: IsoDate): TimeRange | null {
  const weekday = getWeekday(date);
  const exception = calendar.exceptions?.find((entry) => entry.date === date);
  const hours = exception
    ? exception.hours
    : calendar.hours.find((entry) => entry.weekday === weekday);
  return hours ? toDailyWindow(date, hours) : null;
}

export function overlapsNextDay(calendar: OpeningCalendar, date: IsoDate): boolean {
  const window = getDailyWindow(calendar, date);
  const nextWindow = getDailyWindow(calendar, addDays(date, 1));
  return window !== null && nextWindow !== null && overlapsRange(window, nextWindow);
}

/** Returns the open time inside `range`. Windows of consecutive days that touch are merged. */
export function getOpenWindows(calendar: OpeningCalendar, range: TimeRange): TimeRange[] {
  const windows: TimeRange[] = [];
  // Iteration starts a day early because the previous day's window can run past midnight.
  const firstDate = getJstDate(range.start - DAY_MS);
  for (let date = firstDate; getStartOfDay(date) < range.end; date = addDays(date, 1)) {
    const window = getDailyWindow(calendar, date);
    if (window && overlapsRange(window, range)) {
      windows.push({
        start: Math.max(window.start, range.start),
        end: Math.min(window.end, range.end),
      });
    }
  }
  return mergeRanges(windows);
}

export function isInsideOpeningHours(calendar: OpeningCalendar, range: TimeRange): boolean {
  return getOpenWindows(calendar, range).some((window) => containsRange(window, range));
}

/**
 * Returns the time that the grid and the search attribute to `date`: the calendar day, extended
 * to closing time when that is after midnight. Hours after midnight thus appear on both dates.
 */
export function getDayRange(calendar: OpeningCalendar, date: IsoDate): TimeRange {
  const start = getStartOfDay(date);
  return { start, end: Math.max(start + DAY_MS, getDailyWindow(calendar, date)?.end ?? start) };
}

/** Returns the date on which the window containing `time` opened. */
export function getBusinessDate(calendar: OpeningCalendar, time: EpochMs): IsoDate {
  const previousDate = getJstDate(time - DAY_MS);
  const previousWindow = getDailyWindow(calendar, previousDate);
  return previousWindow && containsTime(previousWindow, time) ? previousDate : getJstDate(time);
}
