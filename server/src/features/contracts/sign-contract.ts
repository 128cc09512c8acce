import type { Contract, SignatureInput } from '@stylist/domain/contracts/schema';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { HairdresserActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { assertPrintable } from '../../core/pdf/font';
import { lockApplication, transitionApplication } from '../applications/application-status';
import { getUser } from '../auth/get-user';
import { notify } from '../notifications/notify';
import { saveContractDetails } from '../profiles/save-profile';
import { contractPdf } from './contract-pdf';
import { getContract, getContractRow, hasSignedContract } from './get-contract';
import { hashSignedContent } from './signed-content';

async function recordSignature(
  tx: Transaction,
  actor: HairdresserActor,
  contractId: string,
  { details, signedName, saveDetails = false }: SignatureInput,
  now: EpochMs,
): Promise<void> {
  const contract = await getContractRow(tx, actor, contractId);
  assertPrintable(details, 'details.');
  await lockApplication(tx, actor, contract.applicationId);
  // A suspended salon must not receive bank details through an offer that it made earlier.
  const salon = await tx
    .selectFrom('salons')
    .select('suspendedAt')
    .where('id', '=', contract.salonId)
    .executeTakeFirstOrThrow();
  if (salon.suspendedAt) throw new Refusal('party_unavailable');

  if (saveDetails || !(await hasSignedContract(tx, actor.userId))) {
    await saveContractDetails(tx, actor.userId, details);
  }

  const { email } = await getUser(tx, actor.userId);
  const signature = {
    detailsSnapshot: details,
    signedName,
    signerEmail: email,
    signedAt: toInstant(now),
  };
  const contentSha256 = hashSignedContent({ ...contract, ...signature });
  const { numUpdatedRows } = await tx
    .updateTable('contracts')
    .set({ ...signature, contentSha256, status: 'signed' })
    .where((eb) => eb.and({ id: contractId, status: 'offered' }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Refusal('contract_status_conflict');

  await transitionApplication(tx, contract.applicationId, 'contracted', now);
  await notify(tx, { kind: 'contract_signed', subject: contract, audience: 'salon', now });
  await contractPdf.enqueueRender(tx, contractId);
}

export function signContract(
  deps: Deps,
  actor: HairdresserActor,
  contractId: string,
  input: SignatureInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Contract> {
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    if (!request.isRepeat) await recordSignature(tx, actor, contractId, input, now);
    return getContract(tx, actor, contractId);
  });
}
