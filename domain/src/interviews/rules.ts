import type { ApplicationStatus } from '../applications/status';
import { MINUTE_MS, type EpochMs } from '../time/jst';
import type { TimeRange } from '../time/ranges';
import type { FieldError } from '../validation/field-errors';
import type { Interview } from './schema';

export const ROOM_OPENS_BEFORE_MS = 10 * MINUTE_MS;
export const ROOM_CLOSES_AFTER_MS = 60 * MINUTE_MS;

type InterviewState = Pick<Interview, 'startAt' | 'status'>;

/** Both the opening and the closing instant count as `open`. */
export function getRoomPhase(
  { startAt, status }: InterviewState,
  now: EpochMs,
): 'not_open' | 'open' | 'closed' {
  const start = Date.parse(startAt);
  if (status !== 'scheduled' || now > start + ROOM_CLOSES_AFTER_MS) return 'closed';
  return now < start - ROOM_OPENS_BEFORE_MS ? 'not_open' : 'open';
}

/** Returns `interview` with the status `done` if its room has closed. */
export function applyCurrentStatus<Value extends InterviewState>(
  interview: Value,
  now: EpochMs,
): Value {
  const hasEnded = interview.status === 'scheduled' && getRoomPhase(interview, now) === 'closed';
  return hasEnded ? { ...interview, status: 'done' } : interview;
}

/** An application has one pending interview at most, and gets no new one after an offer. */
export function canScheduleInterview(
  status: ApplicationStatus,
  latestInterview: Pick<Interview, 'status'> | null,
): boolean {
  const isInReview = status === 'sent' || status === 'interview_scheduled';
  return isInReview && latestInterview?.status !== 'scheduled';
}

export function getInterviewRange({
  startAt,
  durationMin,
}: Pick<Interview, 'startAt' | 'durationMin'>): TimeRange {
  const start = Date.parse(startAt);
  return { start, end: start + durationMin * MINUTE_MS };
}

export function findPastStartErrors(
  { startAt }: Pick<Interview, 'startAt'>,
  now: EpochMs,
): FieldError[] {
  return Date.parse(startAt) > now ? [] : [{ field: 'startAt', code: 'time_in_past' }];
}
