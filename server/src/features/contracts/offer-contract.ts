import type { Contract, OfferInput } from '@stylist/domain/contracts/schema';
import { formatAddress } from '@stylist/domain/salons/address';
import { toInstant } from '@stylist/domain/time/jst';
import type { SalonActor } from '../../core/actor';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { assertPrintable } from '../../core/pdf/font';
import { lockApplication, transitionApplication } from '../applications/application-status';
import { notify } from '../notifications/notify';
import { getContract } from './get-contract';

/** Freezes the terms and the salon's name and address; later edits of the salon do not apply. */
export function offerContract(
  deps: Deps,
  actor: SalonActor,
  applicationId: string,
  { terms }: OfferInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Contract> {
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    const id = request.rowId;
    if (request.isRepeat) return getContract(tx, actor, id);

    const { salonId, hairdresserId } = await lockApplication(tx, actor, applicationId);
    assertPrintable({ terms });
    await transitionApplication(tx, applicationId, 'offered', now);

    const salon = await tx
      .selectFrom('salons')
      .select(['name', 'prefecture', 'city', 'addressText', 'contractTerms'])
      .where('id', '=', salonId)
      .executeTakeFirstOrThrow();
    await tx
      .insertInto('contracts')
      .values({
        id,
        applicationId,
        salonId,
        hairdresserId,
        salonName: salon.name,
        salonAddress: formatAddress(salon),
        termsSnapshot: terms ?? salon.contractTerms,
        offeredAt: toInstant(now),
      })
      .execute();
    const subject = { id, salonId, hairdresserId };
    await notify(tx, { kind: 'contract_offered', subject, audience: 'hairdresser', now });
    return getContract(tx, actor, id);
  });
}
