import type { Schedule } from '@stylist/domain/bookings/grid-schema';
import { getLastBookableDate } from '@stylist/domain/bookings/rules';
import {
  addDays,
  getJstDate,
  getLastDateOfMonth,
  getMonth,
  getStartOfDay,
  type EpochMs,
  type IsoDate,
} from '@stylist/domain/time/jst';
import { parseRange, subtractRanges } from '@stylist/domain/time/ranges';
import type { GridDay, GridEntry } from '../seat-grid/grid-day';

const STRIP_PAST_DAY_COUNT = 14;

interface ScheduleLabels {
  blocked: string;
  formatInactiveSeat: (label: string) => string;
}

function listEntries({ bookings, blocks }: Schedule, labels: ScheduleLabels): GridEntry[] {
  return [
    ...bookings.map((booking): GridEntry => ({
      id: booking.id,
      kind: 'booking',
      seatId: booking.seatId,
      range: parseRange(booking),
      title: booking.hairdresserName,
    })),
    ...blocks.map((block): GridEntry => ({
      id: block.id,
      kind: 'block',
      seatId: block.seatId,
      range: parseRange(block),
      title: block.note || labels.blocked,
      description: block.note ? `${labels.blocked}: ${block.note}` : undefined,
    })),
  ];
}

/** The booking window does not apply to staff, who may select any open time of an active seat. */
export function buildScheduleDay(schedule: Schedule, labels: ScheduleLabels): GridDay {
  const windows = schedule.windows.map(parseRange);
  const allEntries = listEntries(schedule, labels);
  return {
    date: schedule.date,
    end: Date.parse(schedule.dayEndAt),
    windows,
    allowedStarts: { start: -Infinity, end: Infinity },
    seats: schedule.seats.map(({ id, label, active }) => {
      const entries = allEntries.filter(({ seatId }) => seatId === id);
      if (!active) return { id, label: labels.formatInactiveSeat(label), entries, freeRanges: [] };
      const occupiedRanges = entries.map(({ range }) => range);
      return { id, label, entries, freeRanges: subtractRanges(windows, occupiedRanges) };
    }),
  };
}

/** A booking near midnight is drawn on two dates, and counts only on its business date. */
export function calculateDayTotals({ date, bookings }: Schedule): {
  count: number;
  totalYen: number;
} {
  const counted = bookings.filter(({ businessDate }) => businessDate === date);
  return {
    count: counted.length,
    totalYen: counted.reduce((sum, { priceYen }) => sum + priceYen, 0),
  };
}

/** The grid opens at `now` today, and at the first entry on any other date. */
export function getInitialTime(day: GridDay, now: EpochMs): EpochMs {
  if (day.date === getJstDate(now)) return now;
  const firstStart = Math.min(
    ...day.seats.flatMap(({ entries }) => entries.map(({ range }) => range.start)),
  );
  return firstStart < day.end ? firstStart : getStartOfDay(day.date);
}

/** The strip covers recent and bookable dates, or the month of a `date` outside those. */
export function getStripBounds(
  date: IsoDate,
  now: EpochMs,
): { firstDate: IsoDate; lastDate: IsoDate } {
  const firstDate = addDays(getJstDate(now), -STRIP_PAST_DAY_COUNT);
  const lastDate = getLastBookableDate(now);
  if (firstDate <= date && date <= lastDate) return { firstDate, lastDate };
  const month = getMonth(date);
  return { firstDate: `${month}-01`, lastDate: getLastDateOfMonth(month) };
}
