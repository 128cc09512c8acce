import { ROOM_OPENS_BEFORE_MS } from '@stylist/domain/interviews/rules';
import type { Interview } from '@stylist/domain/interviews/schema';
import { formatDateTime, formatDuration } from '@stylist/domain/text/format';
import type { Language } from '@stylist/domain/text/language';

const SEPARATORS: Record<Language, string> = { ja: '・', en: ' · ' };

export function formatInterviewTime(
  { startAt, durationMin }: Interview,
  language: Language,
): string {
  const start = formatDateTime(Date.parse(startAt), language);
  return start + SEPARATORS[language] + formatDuration(durationMin, language);
}

export function formatRoomOpeningTime({ startAt }: Interview, language: Language): string {
  return formatDateTime(Date.parse(startAt) - ROOM_OPENS_BEFORE_MS, language);
}
