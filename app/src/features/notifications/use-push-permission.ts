import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PushPermission } from '../../core/push';
import { useRuntime } from '../../core/runtime';
import { useCurrentUser } from '../../core/session/user-scope';

const QUERY_KEY = ['pushPermission'];
const HAS_PROMPTED_STORAGE_KEY = 'hasPromptedForPush';

interface PushPermissionControls {
  /** Undefined until it has been read, and on a platform without push notifications. */
  permission: PushPermission | undefined;
  requestPermission: () => void;
  /** For a prompt that the user did not ask for. It is shown at most once on a device. */
  requestPermissionOnce: () => void;
}

/** The permission is read again on each return to the foreground, such as from system settings. */
export function usePushPermission(): PushPermissionControls {
  const { push, storage } = useRuntime().services;
  const { pushEnabled } = useCurrentUser();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: push?.getPermission ?? skipToken,
    networkMode: 'always',
  });
  const { mutate: requestPermission } = useMutation({
    async mutationFn() {
      storage.set(HAS_PROMPTED_STORAGE_KEY, 'true');
      await push?.requestPermission();
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
  });

  function requestPermissionOnce(): void {
    const hasPrompted = storage.getString(HAS_PROMPTED_STORAGE_KEY) !== undefined;
    if (pushEnabled && permission === 'requestable' && !hasPrompted) requestPermission();
  }

  return { permission, requestPermission, requestPermissionOnce };
}
