import {
  addDays,
  combineDateAndTime,
  getJstDate,
  getJstTimeOfDay,
  toInstant,
  type EpochMs,
  type Instant,
  type IsoDate,
} from '@stylist/domain/time/jst';

/** The start of an interview in JST, as its three pickers hold it. */
export interface StartParts {
  date: IsoDate;
  hour: string;
  minute: string;
}

function listTwoDigitOptions(optionCount: number): { value: string; label: string }[] {
  return Array.from({ length: optionCount }, (_, index) => {
    const value = String(index).padStart(2, '0');
    return { value, label: value };
  });
}

export const HOUR_OPTIONS = listTwoDigitOptions(24);
export const MINUTE_OPTIONS = listTwoDigitOptions(60);

export function splitStart(startAt: Instant): StartParts {
  const start = Date.parse(startAt);
  const timeOfDay = getJstTimeOfDay(start);
  return { date: getJstDate(start), hour: timeOfDay.slice(0, 2), minute: timeOfDay.slice(3) };
}

export function joinStartParts({ date, hour, minute }: StartParts): Instant {
  return toInstant(combineDateAndTime(date, `${hour}:${minute}`));
}

export function getDefaultStart(now: EpochMs): Instant {
  return joinStartParts({ date: addDays(getJstDate(now), 1), hour: '10', minute: '00' });
}
