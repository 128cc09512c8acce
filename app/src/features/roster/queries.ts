import { RosterRecordInput, type RosterEntry } from '@stylist/domain/roster/schema';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { usePagedQuery, type PagedQuery } from '../../core/query/use-paged-query';

export function useRoster(): PagedQuery<RosterEntry> {
  return usePagedQuery(['/roster'], (api) => api.GET('/roster'));
}

export function useSaveRosterRecord(id: string): ApiMutation<RosterRecordInput, unknown> {
  return useApiMutation(['billing'], (api, body) =>
    api.PUT('/roster/{id}', { params: { path: { id } }, body }),
  );
}

/** Undefined until the roster has loaded. */
export function useRosterEntry(hairdresserId: string): RosterEntry | undefined {
  return useRoster().data?.find(({ id }) => id === hairdresserId);
}

/** False while the roster loads; the server checks again. */
export function useIsRenterContractEnded(hairdresserId: string): boolean {
  return Boolean(useRosterEntry(hairdresserId)?.contractEndedAt);
}
