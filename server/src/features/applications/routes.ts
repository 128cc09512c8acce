import { definePage, IdParams, toSinglePage } from '@stylist/domain/api';
import {
  Application,
  ApplicationQuery,
  ApplyInput,
  ApplyResult,
  DeclineInput,
} from '@stylist/domain/applications/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { applyToSalons } from './apply-to-salons';
import { declineApplication, withdrawApplication } from './close-application';
import { getApplication, listApplications } from './list-applications';

export const applicationRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/applications',
    summary: 'Send the current résumé to one or more salons',
    access: 'hairdresser',
    rateLimits: ['applyPerUser'],
    body: ApplyInput,
    idempotent: true,
    status: 201,
    response: definePage(ApplyResult),
    handle: ({ deps, actor, body, idempotencyKey }) =>
      applyToSalons(deps, actor, body, idempotencyKey).then(toSinglePage),
  }),
  defineRoute({
    method: 'GET',
    path: '/applications',
    summary: 'List sent or received applications, newest first',
    access: 'party',
    query: ApplicationQuery,
    response: definePage(Application),
    handle: ({ deps, actor, query }) => listApplications(deps, actor, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/applications/:id',
    summary: 'Get an application',
    access: 'party',
    params: IdParams,
    response: Application,
    handle: ({ deps, actor, params }) =>
      getApplication(deps.db, actor, params.id, deps.clock.now()),
  }),
  defineRoute({
    method: 'POST',
    path: '/applications/:id/decline',
    summary: 'Decline an application',
    access: 'salon',
    params: IdParams,
    body: DeclineInput,
    response: Application,
    handle: ({ deps, actor, params, body }) => declineApplication(deps, actor, params.id, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/applications/:id/withdraw',
    summary: 'Withdraw an application',
    access: 'hairdresser',
    params: IdParams,
    response: Application,
    handle: ({ deps, actor, params }) => withdrawApplication(deps, actor, params.id),
  }),
];
