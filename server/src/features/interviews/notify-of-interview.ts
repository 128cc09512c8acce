import { getInterviewRange } from '@stylist/domain/interviews/rules';
import type { EpochMs } from '@stylist/domain/time/jst';
import { serializeRange } from '@stylist/domain/time/ranges';
import type { Transaction } from '../../core/db/database';
import { notify } from '../notifications/notify';
import type { InterviewRow } from './get-interview';

/** The notification's subject is the application, whose screen shows the interview. */
export function notifyOfInterview(
  tx: Transaction,
  interview: InterviewRow,
  change: 'scheduled' | 'moved' | 'cancelled',
  now: EpochMs,
): Promise<void> {
  const range = serializeRange(getInterviewRange(interview));
  const subject = { ...interview, ...range, id: interview.applicationId };
  return notify(tx, { kind: `interview_${change}`, subject, audience: 'hairdresser', now });
}
