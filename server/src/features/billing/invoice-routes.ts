import { definePage, IdParams, toSinglePage } from '@stylist/domain/api';
import {
  BillingDetails,
  BillingDetailsInput,
  DraftScope,
  Invoice,
  InvoiceDraft,
  InvoiceQuery,
  InvoiceSummary,
  IssueInput,
  PaymentInput,
} from '@stylist/domain/billing/invoice-schema';
import { requireFound } from '@stylist/domain/refusals';
import { defineRoute, type Route } from '../../core/http/route';
import { findBillingDetails, saveBillingDetails } from './billing-details';
import { buildDrafts } from './build-drafts';
import { cancelInvoice, setInvoicePaid } from './change-invoice';
import { issueInvoices } from './issue-invoices';
import { getInvoice, listInvoices, readInvoicePdf } from './list-invoices';

export const invoiceRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/billing-details',
    summary: "Get the salon's billing details; 404 until the first save",
    access: 'salon',
    response: BillingDetails,
    handle: ({ deps, actor }) => findBillingDetails(deps.db, actor.salonId).then(requireFound),
  }),
  defineRoute({
    method: 'PUT',
    path: '/billing-details',
    summary: "Save the salon's billing details, as the owner",
    access: 'salon',
    body: BillingDetailsInput,
    response: BillingDetails,
    handle: ({ deps, actor, body }) => saveBillingDetails(deps, actor, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/invoice-drafts',
    summary: 'Preview the invoices that issuing a finished month would create',
    access: 'salon',
    query: DraftScope,
    response: definePage(InvoiceDraft),
    handle: ({ deps, actor, query }) =>
      buildDrafts(deps.db, actor.salonId, query, deps.clock.now()).then(toSinglePage),
  }),
  defineRoute({
    method: 'POST',
    path: '/invoices',
    summary: 'Issue all invoices of a finished month',
    access: 'salon',
    body: IssueInput,
    idempotent: true,
    status: 201,
    response: definePage(InvoiceSummary),
    handle: ({ deps, actor, body, idempotencyKey }) =>
      issueInvoices(deps, actor, body, idempotencyKey).then(toSinglePage),
  }),
  defineRoute({
    method: 'GET',
    path: '/invoices',
    summary: 'List all invoices newest first, or outstanding ones oldest first',
    access: 'party',
    query: InvoiceQuery,
    response: definePage(InvoiceSummary),
    handle: ({ deps, actor, query }) => listInvoices(deps, actor, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/invoices/:id',
    summary: 'Get an invoice',
    access: 'party',
    params: IdParams,
    response: Invoice,
    handle: ({ deps, actor, params }) => getInvoice(deps.db, actor, params.id, deps.clock.now()),
  }),
  defineRoute({
    method: 'GET',
    path: '/invoices/:id/pdf',
    summary: 'Get the PDF of an invoice',
    access: 'party',
    params: IdParams,
    binaryResponse: { contentType: 'application/pdf' },
    handle: ({ deps, actor, params }) => readInvoicePdf(deps, actor, params.id),
  }),
  defineRoute({
    method: 'PUT',
    path: '/invoices/:id/payment',
    summary: 'Mark an invoice as paid or unpaid',
    access: 'salon',
    params: IdParams,
    body: PaymentInput,
    response: Invoice,
    handle: ({ deps, actor, params, body }) => setInvoicePaid(deps, actor, params.id, body.isPaid),
  }),
  defineRoute({
    method: 'POST',
    path: '/invoices/:id/cancel',
    summary: 'Cancel an invoice and release its bookings for a correction',
    access: 'salon',
    params: IdParams,
    response: Invoice,
    handle: ({ deps, actor, params }) => cancelInvoice(deps, actor, params.id),
  }),
];
