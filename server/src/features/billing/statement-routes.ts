import {
  MonthlyStatements,
  MonthQuery,
  MonthRangeQuery,
  Statement,
  UsageReport,
} from '@stylist/domain/billing/statement-schema';
import { PairParams } from '@stylist/domain/parties';
import { defineRoute, type BinaryContent, type Route } from '../../core/http/route';
import { exportBookingsCsv, exportInvoicesCsv } from './export-csv';
import { getUsageReport } from './get-usage-report';
import { getMonthlyStatements, getStatement } from './statements';

const CSV_CONTENT: BinaryContent = { contentType: 'text/csv; charset=utf-8' };

export const statementRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/statements',
    summary: 'Get the totals of a month for each salon or renter',
    access: 'party',
    query: MonthQuery,
    response: MonthlyStatements,
    handle: ({ deps, actor, query }) => getMonthlyStatements(deps, actor, query.month),
  }),
  defineRoute({
    method: 'GET',
    path: '/statements/:id',
    summary: 'Get the statement of one salon and renter; 404 if they never had a booking',
    access: 'party',
    params: PairParams,
    query: MonthQuery,
    response: Statement,
    handle: ({ deps, actor, params, query }) => getStatement(deps, actor, params.id, query.month),
  }),
  defineRoute({
    method: 'GET',
    path: '/usage-report',
    summary: "Get the salon's revenue by month and seat use by weekday and hour",
    access: 'salon',
    query: MonthQuery,
    response: UsageReport,
    handle: ({ deps, actor, query }) => getUsageReport(deps, actor, query.month),
  }),
  defineRoute({
    method: 'GET',
    path: '/exports/bookings.csv',
    summary: 'Download completed bookings as CSV',
    access: 'party',
    rateLimits: ['exportPerUser'],
    query: MonthRangeQuery,
    binaryResponse: CSV_CONTENT,
    handle: ({ deps, actor, query }) => exportBookingsCsv(deps, actor, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/exports/invoices.csv',
    summary: 'Download invoices as CSV',
    access: 'party',
    rateLimits: ['exportPerUser'],
    query: MonthRangeQuery,
    binaryResponse: CSV_CONTENT,
    handle: ({ deps, actor, query }) => exportInvoicesCsv(deps, actor, query),
  }),
];
