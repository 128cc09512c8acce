import { canScheduleInterview, findPastStartErrors } from '@stylist/domain/interviews/rules';
import type { Interview, InterviewInput } from '@stylist/domain/interviews/schema';
import { assertNoFieldErrors, Refusal } from '@stylist/domain/refusals';
import type { SalonActor } from '../../core/actor';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { lockApplication, transitionApplication } from '../applications/application-status';
import { findPendingInterview, getInterview } from './get-interview';
import { notifyOfInterview } from './notify-of-interview';
import { enqueueInterviewMail } from './send-interview-mail';

export function scheduleInterview(
  deps: Deps,
  actor: SalonActor,
  applicationId: string,
  input: InterviewInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Interview> {
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    const id = request.rowId;
    if (request.isRepeat) return getInterview(tx, actor, id, now);

    const { salonId, hairdresserId, status } = await lockApplication(tx, actor, applicationId);
    assertNoFieldErrors(findPastStartErrors(input, now));
    if (!canScheduleInterview(status, await findPendingInterview(tx, applicationId, now))) {
      throw new Refusal('application_status_conflict');
    }
    await transitionApplication(tx, applicationId, 'interview_scheduled', now);

    // An earlier interview whose room has closed is still stored as scheduled.
    await tx
      .updateTable('interviews')
      .set({ status: 'done' })
      .where((eb) => eb.and({ applicationId, status: 'scheduled' }))
      .execute();
    const interview = await tx
      .insertInto('interviews')
      .values({ ...input, id, applicationId, salonId, hairdresserId })
      .returningAll()
      .executeTakeFirstOrThrow();
    await notifyOfInterview(tx, interview, 'scheduled', now);
    await enqueueInterviewMail(tx, interview.id);
    return getInterview(tx, actor, id, now);
  });
}
