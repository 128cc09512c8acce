import type { Contract, VoidInput } from '@stylist/domain/contracts/schema';
import type { Side } from '@stylist/domain/parties';
import { Refusal, requireFound } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { getOtherSide, type PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import {
  closeContractedApplication,
  lockApplication,
  transitionApplication,
  type LockedApplication,
} from '../applications/application-status';
import { endPendingInterview } from '../interviews/change-interview';
import { findPendingInterview } from '../interviews/get-interview';
import { notify } from '../notifications/notify';
import { getContract, getContractRow } from './get-contract';

/** Voids the offered or signed contract of a locked application, and returns its id if any. */
export async function voidLiveContract(
  tx: Transaction,
  applicationId: string,
  now: EpochMs,
): Promise<string | null> {
  const contract = await tx
    .updateTable('contracts')
    .set({ status: 'void', voidedAt: toInstant(now) })
    .where('applicationId', '=', applicationId)
    .where('status', '<>', 'void')
    .returning('id')
    .executeTakeFirst();
  return contract?.id ?? null;
}

/** Voiding a signed contract closes `application`. Voiding an offer moves it back a step. */
export async function endContract(
  tx: Transaction,
  application: LockedApplication,
  audience: Side,
  now: EpochMs,
): Promise<void> {
  const contractId = requireFound(await voidLiveContract(tx, application.id, now));
  if (application.status === 'contracted') {
    await closeContractedApplication(tx, application.id, now);
    await endPendingInterview(tx, application.id, now);
  } else {
    const interview = await findPendingInterview(tx, application.id, now);
    const status = interview ? 'interview_scheduled' : 'sent';
    await transitionApplication(tx, application.id, status, now);
  }
  const subject = { ...application, id: contractId };
  await notify(tx, { kind: 'contract_voided', subject, audience, now });
}

/** Bookings and the PDF stay. */
export function voidContract(
  deps: Deps,
  actor: PartyActor,
  contractId: string,
  { expectedStatus }: VoidInput,
): Promise<Contract> {
  return runTransaction(deps, actor, async (tx, now) => {
    const { applicationId } = await getContractRow(tx, actor, contractId);
    const application = await lockApplication(tx, actor, applicationId);
    // Read again, because the status can change until the lock is held.
    const contract = await getContractRow(tx, actor, contractId);
    if (contract.status === 'void' || (expectedStatus && contract.status !== expectedStatus)) {
      throw new Refusal('contract_status_conflict');
    }

    await endContract(tx, application, getOtherSide(actor), now);
    return getContract(tx, actor, contractId);
  });
}
