import type { User } from '@stylist/domain/auth/schema';
import type {
  JoinSalonInput,
  NewInvitation,
  OwnershipTransferInput,
  Team,
} from '@stylist/domain/teams/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export function useTeam(): ApiQuery<Team> {
  return useQuery(useRuntime().api.queryOptions('get', '/team'));
}

export function useCreateInvitation(): ApiMutation<void, NewInvitation> {
  return useApiMutation(['account'], (api) => api.POST('/team/invitations'));
}

export function useRevokeInvitation(invitationId: string): ApiMutation<void, unknown> {
  const params = { path: { id: invitationId } };
  return useApiMutation(['account'], (api) => api.DELETE('/team/invitations/{id}', { params }));
}

export function useJoinSalon(): ApiMutation<JoinSalonInput, User> {
  return useApiMutation(['account'], (api, body) => api.POST('/team/join', { body }));
}

/** Removes a colleague, or leaves the salon if `userId` is the signed-in user's. */
export function useRemoveMember(userId: string): ApiMutation<void, unknown> {
  const params = { path: { id: userId } };
  return useApiMutation(['account'], (api) => api.DELETE('/team/members/{id}', { params }));
}

export function useTransferOwnership(): ApiMutation<OwnershipTransferInput, unknown> {
  return useApiMutation(['account'], (api, body) => api.PUT('/team/owner', { body }));
}
