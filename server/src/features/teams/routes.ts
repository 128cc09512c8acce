import { IdParams } from '@stylist/domain/api';
import { User } from '@stylist/domain/auth/schema';
import {
  JoinSalonInput,
  NewInvitation,
  OwnershipTransferInput,
  Team,
} from '@stylist/domain/teams/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { getTeam } from './get-team';
import { createInvitation, revokeInvitation } from './invitations';
import { joinSalon } from './join-salon';
import { removeMember } from './remove-member';
import { transferOwnership } from './transfer-ownership';

export const teamRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/team',
    summary: "Get the salon's staff and open invitations",
    access: 'salon',
    response: Team,
    handle: ({ deps, actor }) => getTeam(deps, actor),
  }),
  defineRoute({
    method: 'POST',
    path: '/team/invitations',
    summary: 'Create a single-use invitation code, as the owner',
    access: 'salon',
    rateLimits: ['codePerUser'],
    status: 201,
    response: NewInvitation,
    handle: ({ deps, actor }) => createInvitation(deps, actor),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/team/invitations/:id',
    summary: 'Revoke an invitation, as the owner',
    access: 'salon',
    params: IdParams,
    handle: ({ deps, actor, params }) => revokeInvitation(deps, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    path: '/team/join',
    summary: 'Join a salon with an invitation code',
    access: 'staff',
    rateLimits: ['codePerUser'],
    body: JoinSalonInput,
    response: User,
    handle: ({ deps, actor, body }) => joinSalon(deps, actor, body),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/team/members/:id',
    summary: 'Remove a colleague as the owner, or leave the salon',
    access: 'salon',
    params: IdParams,
    handle: ({ deps, actor, params }) => removeMember(deps, actor, params.id),
  }),
  defineRoute({
    method: 'PUT',
    path: '/team/owner',
    summary: 'Hand ownership over to a colleague',
    access: 'salon',
    body: OwnershipTransferInput,
    handle: ({ deps, actor, body }) => transferOwnership(deps, actor, body),
  }),
];
