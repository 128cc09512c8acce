import type { Invoice } from '@stylist/domain/billing/invoice-schema';
import { getBalanceYen } from '@stylist/domain/billing/rules';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { SalonActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, getPartyChannels, publishEvents } from '../../core/realtime/publish';
import { notify } from '../notifications/notify';
import { lockSalon } from '../salons/lock-salon';
import { lockAllSeats } from '../salons/seats';
import { getInvoice } from './list-invoices';

async function lockLiveInvoice(
  tx: Transaction,
  actor: SalonActor,
  invoiceId: string,
  now: EpochMs,
): Promise<Invoice> {
  await lockSalon(tx, actor.salonId);
  const invoice = await getInvoice(tx, actor, invoiceId, now);
  if (invoice.cancelledAt) throw new Refusal('invoice_cancelled');
  return invoice;
}

export function setInvoicePaid(
  deps: Deps,
  actor: SalonActor,
  invoiceId: string,
  isPaid: boolean,
): Promise<Invoice> {
  return runTransaction(deps, actor, async (tx, now) => {
    const invoice = await lockLiveInvoice(tx, actor, invoiceId, now);
    // An invoice with nothing to transfer must never become overdue.
    const isSettled = isPaid || getBalanceYen(invoice) <= 0;
    const paidAt = isSettled ? (invoice.paidAt ?? toInstant(now)) : null;
    await tx.updateTable('invoices').set({ paidAt }).where('id', '=', invoiceId).execute();
    await publishEvents(tx, createChangeEvent(getPartyChannels(invoice), 'billing'));
    return getInvoice(tx, actor, invoiceId, now);
  });
}

/** Starts a correction: the bookings can change again, and issuing the month replaces the invoice. */
export function cancelInvoice(deps: Deps, actor: SalonActor, invoiceId: string): Promise<Invoice> {
  return runTransaction(deps, actor, async (tx, now) => {
    const invoice = await lockLiveInvoice(tx, actor, invoiceId, now);
    await lockAllSeats(tx, actor.salonId);
    await tx
      .updateTable('invoices')
      .set({ cancelledAt: toInstant(now) })
      .where('id', '=', invoiceId)
      .execute();
    await tx
      .updateTable('seatTimes')
      .set({ invoiceId: null })
      .where('invoiceId', '=', invoiceId)
      .execute();
    await notify(tx, { kind: 'invoice_cancelled', subject: invoice, audience: 'hairdresser', now });
    return getInvoice(tx, actor, invoiceId, now);
  });
}
