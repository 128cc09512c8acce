import type { DailyHours, WeekdayHours } from '@stylist/domain/salons/opening-hours';

/** Monday comes first, so that the weekend is one run of days. */
export const DISPLAYED_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const ALL_DAY_HOURS: DailyHours = { open: '00:00', close: '24:00' };

export interface HoursGroup {
  firstWeekday: number;
  lastWeekday: number;
  /** Null if the salon is closed on these days. */
  hours: DailyHours | null;
}

export function areHoursEqual(left: DailyHours | null, right: DailyHours | null): boolean {
  return left?.open === right?.open && left?.close === right?.close;
}

export function isAllDay(hours: DailyHours): boolean {
  return areHoursEqual(hours, ALL_DAY_HOURS);
}

export function findDailyHours(weeklyHours: WeekdayHours[], weekday: number): DailyHours | null {
  const entry = weeklyHours.find((candidate) => candidate.weekday === weekday);
  return entry ? { open: entry.open, close: entry.close } : null;
}

/** Joins consecutive weekdays that have the same hours. */
export function groupWeeklyHours(weeklyHours: WeekdayHours[]): HoursGroup[] {
  const groups: HoursGroup[] = [];
  for (const weekday of DISPLAYED_WEEKDAYS) {
    const hours = findDailyHours(weeklyHours, weekday);
    const lastGroup = groups.at(-1);
    if (lastGroup && areHoursEqual(lastGroup.hours, hours)) lastGroup.lastWeekday = weekday;
    else groups.push({ firstWeekday: weekday, lastWeekday: weekday, hours });
  }
  return groups;
}

/** Returns `weeklyHours` with `weekdays` set to `hours`, or closed if `hours` is null. */
export function replaceDailyHours(
  weeklyHours: WeekdayHours[],
  weekdays: number[],
  hours: DailyHours | null,
): WeekdayHours[] {
  const keptEntries = weeklyHours.filter(({ weekday }) => !weekdays.includes(weekday));
  const newEntries = hours ? weekdays.map((weekday) => ({ ...hours, weekday })) : [];
  return [...keptEntries, ...newEntries].sort((left, right) => left.weekday - right.weekday);
}
