import type { PushService } from '@stylist/app/src/core/push';

function doNothing(): void {
  // The server prints each push instead of sending it, so none arrives to show, tap or dismiss.
}

/** Registers a made-up token, so that the server prints the pushes of the signed-in user. */
export const pushStandIn: PushService = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve(),
  subscribeToDevice(listener) {
    listener({ pushToken: `ExpoPushToken[dev-${Date.now()}]`, platform: 'android' });
    return doNothing;
  },
  subscribeToTaps: () => doNothing,
  setForegroundFilter: () => doNothing,
  dismissNotifications: doNothing,
};
