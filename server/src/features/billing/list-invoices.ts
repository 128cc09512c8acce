import type { Page } from '@stylist/domain/api';
import type {
  Invoice,
  InvoiceQuery,
  InvoiceStatus,
  InvoiceSummary,
} from '@stylist/domain/billing/invoice-schema';
import { getInvoiceStatus } from '@stylist/domain/billing/rules';
import { Refusal, requireFound } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import { sql, type SelectQueryBuilder } from 'kysely';
import { getPartyFilter, type PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { DB } from '../../core/db/db-types.gen';
import { followsCursor, PAGE_QUERY_LIMIT, toPage } from '../../core/db/pagination';
import type { Deps } from '../../core/deps';

type InvoiceRow = Omit<InvoiceSummary, 'status'>;

export const REPLACEMENT_ID = sql<string | null>`(
  select id from invoices as replacement
  where replacement.salon_id = invoices.salon_id and replacement.replaces_number = invoices.number)`;

const IS_OUTSTANDING = sql<boolean>`
  case when cancelled_at is null then paid_at is null else ${REPLACEMENT_ID} is null end`;

export function selectInvoiceSummaries(
  db: Database,
  actor: PartyActor,
): SelectQueryBuilder<DB, 'invoices', InvoiceRow> {
  const party = getPartyFilter(actor);
  return db
    .selectFrom('invoices')
    .select(['id', 'salonId', 'hairdresserId', 'number', 'month', 'issuer', 'recipient'])
    .select([
      'totalYen',
      'taxYen',
      'prepaidYen',
      'replacesNumber',
      REPLACEMENT_ID.as('replacementId'),
    ])
    .select(['issuedAt', 'dueDate', 'paidAt', 'cancelledAt'])
    .where(party.column, '=', party.id);
}

export function addInvoiceStatus<Row extends InvoiceRow>(
  row: Row,
  now: EpochMs,
): Row & { status: InvoiceStatus } {
  return { ...row, status: getInvoiceStatus(row, now) };
}

export async function getInvoice(
  db: Database,
  actor: PartyActor,
  invoiceId: string,
  now: EpochMs,
): Promise<Invoice> {
  const row = await selectInvoiceSummaries(db, actor)
    .select(['lines', 'adjustments'])
    .where('id', '=', invoiceId)
    .executeTakeFirst();
  return addInvoiceStatus(requireFound(row), now);
}

export async function listInvoices(
  { db, clock }: Deps,
  actor: PartyActor,
  { month, outstanding, cursor }: InvoiceQuery,
): Promise<Page<InvoiceSummary>> {
  const isOutstandingOnly = outstanding === 'true';
  // Ascending order puts overdue invoices on the first page.
  const direction = isOutstandingOnly ? 'asc' : 'desc';
  let query = selectInvoiceSummaries(db, actor)
    .orderBy('sortOrder', direction)
    .limit(PAGE_QUERY_LIMIT);
  if (month) query = query.where('month', '=', month);
  if (isOutstandingOnly) query = query.where(IS_OUTSTANDING);
  if (cursor) query = query.where(followsCursor('invoices', cursor, direction));
  const rows = await query.execute();
  return toPage(rows.map((row) => addInvoiceStatus(row, clock.now())));
}

export async function readInvoicePdf(
  { db, files }: Deps,
  actor: PartyActor,
  invoiceId: string,
): Promise<Buffer> {
  const { pdfFileId } = await selectInvoiceSummaries(db, actor)
    .select('pdfFileId')
    .where('id', '=', invoiceId)
    .executeTakeFirst()
    .then(requireFound);
  if (!pdfFileId) throw new Refusal('pdf_not_ready');
  return requireFound(await files.read(db, pdfFileId));
}
