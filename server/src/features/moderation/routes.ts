import { definePage, toSinglePage } from '@stylist/domain/api';
import { BlockedContact, ReportInput } from '@stylist/domain/moderation/schema';
import { PairParams } from '@stylist/domain/parties';
import { defineRoute, type Route } from '../../core/http/route';
import { listBlockedContacts, setContactBlocked } from './contact-blocks';
import { createReport } from './reports';

export const moderationRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/reports',
    summary: 'Report a salon or hairdresser to the operator',
    access: 'party',
    rateLimits: ['reportPerUser'],
    body: ReportInput,
    idempotent: true,
    handle: ({ deps, actor, body, idempotencyKey }) =>
      createReport(deps, actor, body, idempotencyKey),
  }),
  defineRoute({
    method: 'GET',
    path: '/blocked-contacts',
    summary: 'List the blocked salons or hairdressers',
    access: 'party',
    response: definePage(BlockedContact),
    handle: ({ deps, actor }) => listBlockedContacts(deps.db, actor).then(toSinglePage),
  }),
  defineRoute({
    method: 'PUT',
    path: '/blocked-contacts/:id',
    summary: 'Stop chat and applications with the other party of a pair',
    access: 'party',
    params: PairParams,
    handle: ({ deps, actor, params }) => setContactBlocked(deps, actor, params.id, true),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/blocked-contacts/:id',
    summary: 'Unblock the other party of a pair',
    access: 'party',
    params: PairParams,
    handle: ({ deps, actor, params }) => setContactBlocked(deps, actor, params.id, false),
  }),
];
