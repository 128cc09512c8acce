import { findPastStartErrors, getRoomPhase } from '@stylist/domain/interviews/rules';
import type { Interview, InterviewInput } from '@stylist/domain/interviews/schema';
import { assertNoFieldErrors, Refusal } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { Updateable } from 'kysely';
import type { SalonActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import type { Interviews } from '../../core/db/db-types.gen';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import {
  lockApplication,
  transitionApplication,
  type LockedApplication,
} from '../applications/application-status';
import { findPendingInterview, getInterview, type InterviewRow } from './get-interview';
import { notifyOfInterview } from './notify-of-interview';
import { enqueueInterviewMail } from './send-interview-mail';

async function lockScheduledInterview(
  tx: Transaction,
  actor: SalonActor,
  interviewId: string,
  now: EpochMs,
): Promise<LockedApplication> {
  const { applicationId } = await getInterview(tx, actor, interviewId, now);
  const application = await lockApplication(tx, actor, applicationId);
  const pending = await findPendingInterview(tx, applicationId, now);
  if (pending?.id !== interviewId) throw new Refusal('interview_status_conflict');
  return application;
}

/** Applies `changes` and mails the hairdresser the calendar entry that replaces the previous one. */
async function reviseInterview(
  tx: Transaction,
  interviewId: string,
  changes: Updateable<Interviews>,
  now: EpochMs,
): Promise<InterviewRow> {
  await enqueueInterviewMail(tx, interviewId);
  const interview = await tx
    .updateTable('interviews')
    .set((eb) => ({ ...changes, revision: eb('revision', '+', 1) }))
    .where('id', '=', interviewId)
    .returningAll()
    .executeTakeFirstOrThrow();
  // Participants may resume a call outside the room's window, so they have to be removed.
  if (getRoomPhase(interview, now) !== 'open') {
    await tx.deleteFrom('roomParticipants').where('interviewId', '=', interviewId).execute();
  }
  return interview;
}

export function moveInterview(
  deps: Deps,
  actor: SalonActor,
  interviewId: string,
  input: InterviewInput,
): Promise<Interview> {
  return runTransaction(deps, actor, async (tx, now) => {
    await lockScheduledInterview(tx, actor, interviewId, now);
    assertNoFieldErrors(findPastStartErrors(input, now));
    const changes = { ...input, remindedAt: null, metAt: null };
    const interview = await reviseInterview(tx, interviewId, changes, now);
    await notifyOfInterview(tx, interview, 'moved', now);
    return interview;
  });
}

export function cancelInterview(
  deps: Deps,
  actor: SalonActor,
  interviewId: string,
): Promise<Interview> {
  return runTransaction(deps, actor, async (tx, now) => {
    const application = await lockScheduledInterview(tx, actor, interviewId, now);
    const interview = await reviseInterview(tx, interviewId, { status: 'cancelled' }, now);
    if (application.status === 'interview_scheduled') {
      await transitionApplication(tx, application.id, 'sent', now);
    }
    await notifyOfInterview(tx, interview, 'cancelled', now);
    return interview;
  });
}

/** For an application that is being closed. An interview that has taken place counts as done. */
export async function endPendingInterview(
  tx: Transaction,
  applicationId: string,
  now: EpochMs,
): Promise<void> {
  const interview = await findPendingInterview(tx, applicationId, now);
  if (interview?.metAt) {
    await tx
      .updateTable('interviews')
      .set({ status: 'done' })
      .where('id', '=', interview.id)
      .execute();
  } else if (interview) {
    await reviseInterview(tx, interview.id, { status: 'cancelled' }, now);
  }
}
