import { formatTimeOnDate, formatTimeRange } from '@stylist/domain/text/format';
import type { Language } from '@stylist/domain/text/language';
import { getJstDate, type IsoDate } from '@stylist/domain/time/jst';
import type { TimeRange } from '@stylist/domain/time/ranges';

/** Marks a range that starts after `date`, because one grid can show 1:00 of two days. */
export function formatGridRange(range: TimeRange, date: IsoDate, language: Language): string {
  if (getJstDate(range.start) <= date) return formatTimeRange(range, language);
  return [range.start, range.end].map((time) => formatTimeOnDate(time, date, language)).join('–');
}
