// `Intl` is not used here: its ja-JP currency format prints a full-width ￥, and its output
// differs between Node, browsers and Hermes.
import type { DailyHours } from '../salons/opening-hours';
import {
  addDays,
  DAY_MS,
  getDateParts,
  getJstDate,
  getJstTimeOfDay,
  getStartOfDay,
  getWeekday,
  type EpochMs,
  type IsoDate,
  type TimeOfDay,
} from '../time/jst';
import type { TimeRange } from '../time/ranges';
import type { Language } from './language';

const WEEKDAY_NAMES: Record<Language, string[]> = {
  ja: '日 月 火 水 木 金 土'.split(' '),
  en: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
};
const ENGLISH_MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function getEnglishMonthName(month: number): string {
  return ENGLISH_MONTH_NAMES[month - 1] ?? '';
}

/** `¥2,500` */
export function formatYen(amount: number): string {
  const digits = String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amount < 0 ? '-' : ''}¥${digits}`;
}

/** `金` or `Fri` */
export function formatWeekday(weekday: number, language: Language): string {
  return WEEKDAY_NAMES[language][weekday] ?? '';
}

/** `2027年1月` or `Jan 2027` */
export function formatMonth(date: IsoDate, language: Language): string {
  const { year, month } = getDateParts(date);
  return language === 'ja' ? `${year}年${month}月` : `${getEnglishMonthName(month)} ${year}`;
}

/** `1月8日(金)` or `Fri, Jan 8` */
export function formatDate(date: IsoDate, language: Language): string {
  const { month, day } = getDateParts(date);
  const weekday = formatWeekday(getWeekday(date), language);
  return language === 'ja'
    ? `${month}月${day}日(${weekday})`
    : `${weekday}, ${getEnglishMonthName(month)} ${day}`;
}

/** `2027年1月8日` or `Jan 8, 2027` */
export function formatFullDate(date: IsoDate, language: Language): string {
  const { year, month, day } = getDateParts(date);
  return language === 'ja'
    ? `${year}年${month}月${day}日`
    : `${getEnglishMonthName(month)} ${day}, ${year}`;
}

/** `今日`, `昨日`, `1月6日(水)`, or the full date if its year is not that of `today`. */
export function formatRecentDate(date: IsoDate, today: IsoDate, language: Language): string {
  if (date === today) return language === 'ja' ? '今日' : 'Today';
  if (date === addDays(today, -1)) return language === 'ja' ? '昨日' : 'Yesterday';
  const isThisYear = getDateParts(date).year === getDateParts(today).year;
  return isThisYear ? formatDate(date, language) : formatFullDate(date, language);
}

/** `9:30` */
export function formatTimeOfDay(timeOfDay: TimeOfDay): string {
  return timeOfDay.replace(/^0/, '');
}

export function formatTime(time: EpochMs): string {
  return formatTimeOfDay(getJstTimeOfDay(time));
}

/** The time of day if `time` is today, and otherwise its date. */
export function formatRecentTime(time: EpochMs, now: EpochMs, language: Language): string {
  const date = getJstDate(time);
  const today = getJstDate(now);
  return date === today ? formatTime(time) : formatRecentDate(date, today, language);
}

function markAsNextDay(timeText: string, language: Language): string {
  return language === 'ja' ? `翌${timeText}` : `${timeText} (+1)`;
}

/** `21:00`, or `翌2:00` if `close` is before `open`. */
export function formatClosingTime({ open, close }: DailyHours, language: Language): string {
  const timeText = formatTimeOfDay(close);
  return close < open ? markAsNextDay(timeText, language) : timeText;
}

/** `9:00–21:00` or `18:00–翌2:00` */
export function formatDailyHours(hours: DailyHours, language: Language): string {
  return `${formatTimeOfDay(hours.open)}–${formatClosingTime(hours, language)}`;
}

/** Formats `time` relative to `date`: `23:00`, then `24:00`, then `翌2:00` or `2:00 (+1)`. */
export function formatTimeOnDate(time: EpochMs, date: IsoDate, language: Language): string {
  const endOfDay = getStartOfDay(date) + DAY_MS;
  if (time < endOfDay) return formatTime(time);
  if (time === endOfDay) return '24:00';
  return markAsNextDay(formatTime(time), language);
}

/** `10:00–11:15` or `23:00–翌1:00` */
export function formatTimeRange({ start, end }: TimeRange, language: Language): string {
  return `${formatTime(start)}–${formatTimeOnDate(end, getJstDate(start), language)}`;
}

/** `1月8日(金) 10:00` */
export function formatDateTime(time: EpochMs, language: Language): string {
  return `${formatDate(getJstDate(time), language)} ${formatTime(time)}`;
}

/** `1月8日(金) 10:00–11:15` */
export function formatDateTimeRange(range: TimeRange, language: Language): string {
  return `${formatDate(getJstDate(range.start), language)} ${formatTimeRange(range, language)}`;
}

/** `75分` below two hours, `2時間30分` from two hours on. */
export function formatDuration(totalMinutes: number, language: Language): string {
  if (totalMinutes < 120) return language === 'ja' ? `${totalMinutes}分` : `${totalMinutes} min`;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return language === 'ja' ? `${hours}時間` : `${hours} h`;
  return language === 'ja' ? `${hours}時間${minutes}分` : `${hours} h ${minutes} min`;
}
