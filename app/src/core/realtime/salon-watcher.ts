import { MAX_WATCHED_SALONS } from '@stylist/domain/realtime/frames';
import type { RealtimeSocket } from './realtime-socket';

/** Calls `onWatching` once the server sends the salons' changes. Returns the function that stops. */
export type WatchSalons = (salonIds: string[], onWatching: () => void) => () => void;

/** `watch_salons` replaces the socket's whole set, so the lists of all visible screens are joined. */
export function createSalonWatcher(socket: Pick<RealtimeSocket, 'sendRequest'>): WatchSalons {
  const idLists = new Set<string[]>();

  function sendWatchedSalons(onWatching?: () => void): void {
    const newestFirst = new Set([...idLists].reverse().flat());
    const salonIds = [...newestFirst].slice(0, MAX_WATCHED_SALONS);
    // The request fails if the socket closes, and the screens watch again after it has reconnected.
    socket.sendRequest('watch_salons', { salonIds }).then(onWatching, () => undefined);
  }

  return (salonIds, onWatching) => {
    idLists.add(salonIds);
    sendWatchedSalons(onWatching);
    return () => {
      idLists.delete(salonIds);
      sendWatchedSalons();
    };
  };
}
