import { memoize } from '../memoize';

/** Milliseconds since the Unix epoch. Rules do arithmetic on this type. */
export type EpochMs = number;
/** An ISO 8601 timestamp with an offset. The API and database rows carry this type. */
export type Instant = string;
/** A JST calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;
/** A JST calendar month as `YYYY-MM`. */
export type YearMonth = string;
/** A JST time as `HH:MM`, from `00:00` to `24:00`. */
export type TimeOfDay = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// JST has no daylight saving time. A fixed offset avoids `Intl` time zones, which Hermes has
// implemented incorrectly, and makes every result independent of the process time zone.
const JST_OFFSET_MS = 9 * HOUR_MS;

function padNumber(value: number, digitCount = 2): string {
  return String(value).padStart(digitCount, '0');
}

// A grid or a search converts the same few dates many times, and `Date` is slow at it.
const formatEpochDay = memoize((epochDay: number): IsoDate => {
  const date = new Date(epochDay * DAY_MS);
  const year = padNumber(date.getUTCFullYear(), 4);
  return `${year}-${padNumber(date.getUTCMonth() + 1)}-${padNumber(date.getUTCDate())}`;
});
const formatMinuteOfDay = memoize(
  (minute: number): TimeOfDay => `${padNumber(Math.floor(minute / 60))}:${padNumber(minute % 60)}`,
);
const parseDate = memoize(Date.parse);

export function toInstant(time: EpochMs): Instant {
  const timeOfMinute = (time - roundDownToDay(time)) % MINUTE_MS;
  const milliseconds = Math.floor(timeOfMinute % SECOND_MS);
  const seconds = padNumber(Math.floor(timeOfMinute / SECOND_MS));
  const fraction = milliseconds === 0 ? '' : `.${padNumber(milliseconds, 3)}`;
  return `${getJstDate(time)}T${getJstTimeOfDay(time)}:${seconds}${fraction}+09:00`;
}

export function getJstDate(time: EpochMs): IsoDate {
  return formatEpochDay(Math.floor((time + JST_OFFSET_MS) / DAY_MS));
}

export function getJstTimeOfDay(time: EpochMs): TimeOfDay {
  return formatMinuteOfDay(Math.floor((time - roundDownToDay(time)) / MINUTE_MS));
}

export function getStartOfDay(date: IsoDate): EpochMs {
  return parseDate(date) - JST_OFFSET_MS;
}

export function roundDownToDay(time: EpochMs): EpochMs {
  return Math.floor((time + JST_OFFSET_MS) / DAY_MS) * DAY_MS - JST_OFFSET_MS;
}

export function combineDateAndTime(date: IsoDate, timeOfDay: TimeOfDay): EpochMs {
  const hours = Number(timeOfDay.slice(0, 2));
  const minutes = Number(timeOfDay.slice(3));
  return getStartOfDay(date) + hours * HOUR_MS + minutes * MINUTE_MS;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getJstDate(getStartOfDay(date) + dayCount * DAY_MS);
}

/** Lists the dates from `firstDate` through `lastDate`. */
export function listDates(firstDate: IsoDate, lastDate: IsoDate): IsoDate[] {
  const dayCount = (getStartOfDay(lastDate) - getStartOfDay(firstDate)) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_date, index) => addDays(firstDate, index));
}

export function getMonth(date: IsoDate): YearMonth {
  return date.slice(0, 7);
}

export function addMonths(yearMonth: YearMonth, monthCount: number): YearMonth {
  const { year, month } = getDateParts(yearMonth);
  return getMonth(getJstDate(Date.UTC(year, month - 1 + monthCount)));
}

export function getLastDateOfMonth(month: YearMonth): IsoDate {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(parseDate(date)).getUTCDay();
}

export function getDateParts(date: IsoDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function isValidDate(text: string): boolean {
  // `Date.parse` rolls February 30 over into March, so the round trip is the actual check.
  const startOfDay = getStartOfDay(text);
  return !Number.isNaN(startOfDay) && getJstDate(startOfDay) === text;
}
