import { getJstDate, type EpochMs } from '../time/jst';
import type { FieldError } from '../validation/field-errors';
import type { Resume } from './schema';

/** Reports résumé dates after today. It is separate from the schema because it depends on `now`. */
export function findFutureDateErrors(
  resume: Pick<Resume, 'birthDate' | 'history'>,
  now: EpochMs,
): FieldError[] {
  const today = getJstDate(now);
  return [
    { field: 'birthDate', date: resume.birthDate },
    ...resume.history.map(({ from }, index) => ({ field: `history.${index}.from`, date: from })),
  ]
    .filter(({ date }) => date > today)
    .map(({ field }) => ({ field, code: 'date_in_future' }));
}
