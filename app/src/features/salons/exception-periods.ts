import type { DailyHours, HoursException } from '@stylist/domain/salons/opening-hours';
import { formatDate } from '@stylist/domain/text/format';
import type { Language } from '@stylist/domain/text/language';
import { addDays, type IsoDate } from '@stylist/domain/time/jst';
import { areHoursEqual } from './weekly-hours';

export interface ExceptionPeriod {
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** Null if the salon is closed on these dates. */
  hours: DailyHours | null;
}

/** Joins consecutive dates with the same hours, from `today` on. `exceptions` is sorted by date. */
export function groupExceptions(exceptions: HoursException[], today: IsoDate): ExceptionPeriod[] {
  const periods: ExceptionPeriod[] = [];
  for (const { date, hours } of exceptions.filter((exception) => exception.date >= today)) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.lastDate === addDays(date, -1) && areHoursEqual(lastPeriod.hours, hours)) {
      lastPeriod.lastDate = date;
    } else {
      periods.push({ firstDate: date, lastDate: date, hours });
    }
  }
  return periods;
}

/** `1月8日(金)` or `1月8日(金) – 1月11日(月)` */
export function formatPeriod({ firstDate, lastDate }: ExceptionPeriod, language: Language): string {
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
  return dates.map((date) => formatDate(date, language)).join(' – ');
}
