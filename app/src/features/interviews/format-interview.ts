import { getInterviewRange, ROOM_OPENS_BEFORE_MS } from '@stylist/domain/interviews/rules';
import type { Interview } from '@stylist/domain/interviews/schema';
import { formatDateTime, formatDateTimeRange } from '@stylist/domain/text/format';
import type { Language } from '@stylist/domain/text/language';

export function formatInterviewTime(interview: Interview, language: Language): string {
  return formatDateTimeRange(getInterviewRange(interview), language);
}

export function formatRoomOpeningTime({ startAt }: Interview, language: Language): string {
  return formatDateTime(Date.parse(startAt) - ROOM_OPENS_BEFORE_MS, language);
}
