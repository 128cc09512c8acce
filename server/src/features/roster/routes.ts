import { definePage, IdParams, toSinglePage } from '@stylist/domain/api';
import { RosterEntry, RosterRecordInput } from '@stylist/domain/roster/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { listRoster, saveRosterRecord } from './roster';

export const rosterRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/roster',
    summary: "List the salon's present and former renters",
    access: 'salon',
    response: definePage(RosterEntry),
    handle: ({ deps, actor }) => listRoster(deps, actor).then(toSinglePage),
  }),
  defineRoute({
    method: 'PUT',
    path: '/roster/:id',
    summary: "Record when a renter's licence was seen and the health centre notified",
    access: 'salon',
    params: IdParams,
    body: RosterRecordInput,
    handle: ({ deps, actor, params, body }) => saveRosterRecord(deps, actor, params.id, body),
  }),
];
