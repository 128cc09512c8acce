import type {
  InvoiceIssuer,
  InvoiceSummary,
  IssueInput,
} from '@stylist/domain/billing/invoice-schema';
import {
  adjustDraft,
  getBalanceYen,
  getDueDate,
  sumAmounts,
  type AdjustedDraft,
} from '@stylist/domain/billing/rules';
import { Refusal } from '@stylist/domain/refusals';
import { formatAddress } from '@stylist/domain/salons/address';
import { getJstDate, toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { SalonActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { assertPrintable } from '../../core/pdf/font';
import { notify } from '../notifications/notify';
import { lockSalon } from '../salons/lock-salon';
import { lockAllSeats } from '../salons/seats';
import { findBillingDetails } from './billing-details';
import { buildDrafts, type Draft } from './build-drafts';
import { invoicePdf } from './invoice-pdf';
import { selectInvoiceSummaries, addInvoiceStatus } from './list-invoices';

/** What all invoices of one run have in common. */
interface InvoiceHeader {
  salonId: string;
  month: string;
  issuedAt: string;
  dueDate: string;
  issuer: InvoiceIssuer;
}

function applyAdjustments(
  drafts: Draft[],
  { adjustments = [], expectedTotalYen }: IssueInput,
): (Draft & AdjustedDraft)[] {
  if (drafts.length === 0) throw new Refusal('nothing_to_invoice');
  for (const [index, { description, hairdresserId }] of adjustments.entries()) {
    assertPrintable({ description }, `adjustments.${index}.`);
    if (!drafts.some((draft) => draft.hairdresserId === hairdresserId))
      throw new Refusal('invoice_preview_outdated');
  }
  const runTotalYen = sumAmounts([...drafts.flatMap(({ lines }) => lines), ...adjustments]);
  if (expectedTotalYen !== undefined && expectedTotalYen !== runTotalYen)
    throw new Refusal('invoice_preview_outdated');

  return drafts.map((draft) => {
    const ownAdjustments = adjustments
      .filter(({ hairdresserId }) => hairdresserId === draft.hairdresserId)
      .map(({ description, amountYen }) => ({ description, amountYen }));
    const adjusted = adjustDraft(draft, ownAdjustments);
    if (adjusted.totalYen < 0) throw new Refusal('invoice_total_negative');
    return { ...adjusted, contractId: draft.contractId };
  });
}

async function insertInvoice(
  tx: Transaction,
  header: InvoiceHeader,
  draft: Draft & AdjustedDraft,
  now: EpochMs,
): Promise<string> {
  const { hairdresserId, contractId, recipient, replacesNumber, totalYen, taxYen, prepaidYen } =
    draft;
  const invoice = await tx
    .insertInto('invoices')
    .values({
      ...header,
      hairdresserId,
      contractId,
      recipient,
      replacesNumber,
      // A sequence would leave a gap after a rollback. The salon's lock makes this safe.
      number: sql`(select coalesce(max(number), 0) + 1 from invoices where salon_id = ${header.salonId})`,
      lines: JSON.stringify(draft.lines),
      adjustments: JSON.stringify(draft.adjustments),
      totalYen,
      taxYen,
      prepaidYen,
      paidAt: getBalanceYen(draft) <= 0 ? header.issuedAt : null,
    })
    .returning(['id', 'salonId', 'hairdresserId'])
    .executeTakeFirstOrThrow();

  const bookingIds = draft.lines.map(({ bookingId }) => bookingId);
  await tx
    .updateTable('seatTimes')
    .set({ invoiceId: invoice.id })
    .where(isAnyOf('id', bookingIds))
    .execute();
  await notify(tx, { kind: 'invoice_issued', subject: invoice, audience: 'hairdresser', now });
  await invoicePdf.enqueueRender(tx, invoice.id);
  return invoice.id;
}

/** Issues every draft of `input.month`, or none. */
export function issueInvoices(
  deps: Deps,
  actor: SalonActor,
  input: IssueInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<InvoiceSummary[]> {
  const { salonId } = actor;
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    const invoiceIds = await request.createRowsOnce(async () => {
      const salon = await lockSalon(tx, salonId);
      // No booking can change between being listed and being marked as invoiced.
      await lockAllSeats(tx, salonId);
      const billingDetails = await findBillingDetails(tx, salonId);
      if (!billingDetails) throw new Refusal('billing_details_required');

      const { dueDay, ...payee } = billingDetails;
      const header = {
        salonId,
        month: input.month,
        issuedAt: toInstant(now),
        dueDate: getDueDate(getJstDate(now), dueDay),
        issuer: { ...payee, salonName: salon.name, address: formatAddress(salon) },
      };
      const drafts = await buildDrafts(tx, salonId, input, now);
      const ids: string[] = [];
      for (const draft of applyAdjustments(drafts, input)) {
        ids.push(await insertInvoice(tx, header, draft, now));
      }
      return ids;
    });
    const rows = await selectInvoiceSummaries(tx, actor)
      .where(isAnyOf('id', invoiceIds))
      .orderBy('number')
      .execute();
    return rows.map((row) => addInvoiceStatus(row, now));
  });
}
