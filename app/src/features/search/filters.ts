import { isInsideBookingWindow } from '@stylist/domain/bookings/availability';
import { getAllowedStartRange } from '@stylist/domain/bookings/rules';
import { PREFECTURE_ENGLISH_NAMES, Prefecture } from '@stylist/domain/directory/prefectures';
import type { SalonSummary } from '@stylist/domain/salons/schema';
import { formatDuration, formatTimeOfDay, formatWeekday } from '@stylist/domain/text/format';
import type { Language } from '@stylist/domain/text/language';
import {
  combineDateAndTime,
  getDateParts,
  getJstDate,
  getJstTimeOfDay,
  getWeekday,
  type EpochMs,
  type IsoDate,
  type TimeOfDay,
} from '@stylist/domain/time/jst';
import { SLOT_MINUTES } from '@stylist/domain/time/slots';
import { IsoDateField, SlotCount, StartTimeField } from '@stylist/domain/validation/time-fields';
import { type } from 'arktype';
import type { SearchedTimeParams } from '../salons/salon-paths';

const TYPICAL_START: TimeOfDay = '10:00';

const SearchArea = type({ prefecture: Prefecture, 'city?': 'string' });
export type SearchArea = typeof SearchArea.infer;

const SearchTime = type({ date: IsoDateField, 'start?': StartTimeField, 'slots?': SlotCount });
export type SearchTime = typeof SearchTime.infer;

export const SearchFilters = type({
  area: SearchArea.or('null'),
  time: SearchTime.or('null'),
  isContractedOnly: 'boolean',
});
export type SearchFilters = typeof SearchFilters.infer;

export const NO_FILTERS: SearchFilters = { area: null, time: null, isContractedOnly: false };

export function hasFilters(filters: SearchFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function toTimeParams(time: SearchTime | null): SearchedTimeParams {
  return { ...time, slots: time?.slots?.toString() };
}

/** Today, or tomorrow once the last start of today is too soon to book. */
export function getFirstSearchDate(now: EpochMs): IsoDate {
  return getJstDate(getAllowedStartRange(now).start);
}

/** Returns `TYPICAL_START`, or the earliest bookable start on `date` if that is later. */
export function getDefaultStart(date: IsoDate, now: EpochMs): TimeOfDay {
  const typicalStart = combineDateAndTime(date, TYPICAL_START);
  return getJstTimeOfDay(Math.max(typicalStart, getAllowedStartRange(now).start));
}

export function isSearchableTime({ date, start, slots = 1 }: SearchTime, now: EpochMs): boolean {
  return isInsideBookingWindow({ date, start, slots }, now);
}

export function dropPastTime(filters: SearchFilters, now: EpochMs): SearchFilters {
  const { time } = filters;
  const hasPassed = time && (time.date < getFirstSearchDate(now) || !isSearchableTime(time, now));
  return hasPassed ? { ...filters, time: null } : filters;
}

export function isInArea({ prefecture, city }: SalonSummary, area: SearchArea | null): boolean {
  return !area || (area.prefecture === prefecture && city.startsWith(area.city ?? ''));
}

export function formatSearchArea({ prefecture, city }: SearchArea, language: Language): string {
  return city ?? (language === 'ja' ? prefecture : PREFECTURE_ENGLISH_NAMES[prefecture]);
}

/** `1/8(金)` or `Fri 1/8`: short enough for the filter chips to share one line. */
function formatShortDate(date: IsoDate, language: Language): string {
  const { month, day } = getDateParts(date);
  const weekday = formatWeekday(getWeekday(date), language);
  return language === 'ja' ? `${month}/${day}(${weekday})` : `${weekday} ${month}/${day}`;
}

/** `1/8(金) 10:00・75分`, without the parts that are not set. */
export function formatSearchTime({ date, start, slots }: SearchTime, language: Language): string {
  const dateText = formatShortDate(date, language);
  const startText = start === undefined ? dateText : `${dateText} ${formatTimeOfDay(start)}`;
  if (slots === undefined) return startText;
  const separator = language === 'ja' ? '・' : ' · ';
  return startText + separator + formatDuration(slots * SLOT_MINUTES, language);
}
