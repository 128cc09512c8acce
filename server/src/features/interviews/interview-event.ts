import { getInterviewRange } from '@stylist/domain/interviews/rules';
import type { Language } from '@stylist/domain/text/language';
import { ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { Deps } from '../../core/deps';
import type { InterviewRow } from './get-interview';

const TITLES: Record<Language, string> = { ja: 'ビデオ面談', en: 'Video interview' };

export function toInterviewEvent(
  { config, clock }: Deps,
  interview: InterviewRow & { salonName: string },
  language: Language,
): ICalEventData {
  const { start, end } = getInterviewRange(interview);
  const url = `${config.publicUrl}/interviews/${interview.id}`;
  return {
    id: interview.id,
    sequence: interview.revision,
    stamp: new Date(clock.now()),
    start: new Date(start),
    end: new Date(end),
    summary: `${TITLES[language]}: ${interview.salonName}`,
    status:
      interview.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    url,
    description: url,
  };
}
