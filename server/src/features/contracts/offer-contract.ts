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
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, createOnce) => {
    const [contractId] = await createOnce(async () => {
      const { salonId, hairdresserId } = await lockApplication(tx, actor, applicationId);
      assertPrintable({ terms });
      await transitionApplication(tx, applicationId, 'offered', now);

      const salon = await tx
        .selectFrom('salons')
        .select(['name', 'prefecture', 'city', 'addressText', 'contractTerms'])
        .where('id', '=', salonId)
        .executeTakeFirstOrThrow();
      const contract = await tx
        .insertInto('contracts')
        .values({
          applicationId,
          salonId,
          hairdresserId,
          salonName: salon.name,
          salonAddress: formatAddress(salon),
          termsSnapshot: terms ?? salon.contractTerms,
          offeredAt: toInstant(now),
        })
        .returning(['id', 'salonId', 'hairdresserId'])
        .executeTakeFirstOrThrow();
      await notify(tx, {
        kind: 'contract_offered',
        subject: contract,
        audience: 'hairdresser',
        now,
      });
      return [contract.id];
    });
    return getContract(tx, actor, contractId);
  });
}
