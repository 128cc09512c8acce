import type { BillingDetails, BillingDetailsInput } from '@stylist/domain/billing/invoice-schema';
import type { SalonActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { assertPrintable } from '../../core/pdf/font';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { lockOwnedSalon } from '../teams/lock-owned-salon';

export function findBillingDetails(
  db: Database,
  salonId: string,
): Promise<BillingDetails | undefined> {
  return db
    .selectFrom('billingDetails')
    .select(['legalName', 'registrationNo', 'bankAccount', 'accountHolder', 'dueDay'])
    .where('salonId', '=', salonId)
    .executeTakeFirst();
}

/** Only the owner may change them, because they decide where renters send their money. */
export function saveBillingDetails(
  deps: Deps,
  actor: SalonActor,
  input: BillingDetailsInput,
): Promise<BillingDetails> {
  const details = { registrationNo: null, accountHolder: '', ...input };
  return runTransaction(deps, actor, async (tx) => {
    await lockOwnedSalon(tx, actor);
    assertPrintable({ legalName: details.legalName, accountHolder: details.accountHolder });
    assertPrintable(input.bankAccount, 'bankAccount.');
    await tx
      .insertInto('billingDetails')
      .values({ ...details, salonId: actor.salonId })
      .onConflict((conflict) => conflict.column('salonId').doUpdateSet(details))
      .execute();
    await publishEvents(tx, createChangeEvent([`staff:${actor.salonId}`], 'billing'));
    return details;
  });
}
