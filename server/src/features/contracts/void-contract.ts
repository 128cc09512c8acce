import type { Contract, VoidInput } from '@stylist/domain/contracts/schema';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { getOtherSide, type PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import {
  closeContractedApplication,
  lockApplication,
  transitionApplication,
} from '../applications/application-status';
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

/** Bookings and the PDF stay. Voiding an unsigned offer moves the application back a step. */
export function voidContract(
  deps: Deps,
  actor: PartyActor,
  contractId: string,
  { expectedStatus }: VoidInput,
): Promise<Contract> {
  return runTransaction(deps, actor, async (tx, now) => {
    const { applicationId } = await getContractRow(tx, actor, contractId);
    await lockApplication(tx, actor, applicationId);
    // Read again, because the status can change until the lock is held.
    const contract = await getContractRow(tx, actor, contractId);
    if (contract.status === 'void' || (expectedStatus && contract.status !== expectedStatus)) {
      throw new Refusal('contract_status_conflict');
    }

    await voidLiveContract(tx, applicationId, now);
    if (contract.status === 'signed') {
      await closeContractedApplication(tx, applicationId, now);
    } else {
      const interview = await findPendingInterview(tx, applicationId, now);
      const status = interview ? 'interview_scheduled' : 'sent';
      await transitionApplication(tx, applicationId, status, now);
    }

    const audience = getOtherSide(actor);
    await notify(tx, { kind: 'contract_voided', subject: contract, audience, now });
    return getContract(tx, actor, contractId);
  });
}
