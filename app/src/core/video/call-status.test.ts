import { expect, test } from 'vitest';
import { getCallStatus } from './call-status';

const NEW = { isConnected: false, isCongested: false, hasEverConnected: false, hasTimedOut: false };
const INTERRUPTED = { ...NEW, hasEverConnected: true };
const CONNECTED = { ...INTERRUPTED, isConnected: true };

test.each([
  ['an empty room', 'waiting', {}],
  ['an empty room without a socket', 'reconnecting', { isSocketConnected: false }],
  ['a first negotiation', 'connecting', { peer: NEW }],
  ['a first negotiation that timed out', 'reconnecting', { peer: { ...NEW, hasTimedOut: true } }],
  ['flowing media without a socket', 'connected', { peer: CONNECTED, isSocketConnected: false }],
  ['congestion', 'reconnecting', { peer: { ...CONNECTED, isCongested: true } }],
  [
    'a peer that disconnected before the call',
    'waiting',
    { peer: NEW, isPeerSocketConnected: false },
  ],
  [
    'a peer that just disconnected',
    'reconnecting',
    { peer: INTERRUPTED, isPeerSocketConnected: false },
  ],
  [
    'a peer that stays disconnected',
    'waiting',
    { peer: { ...INTERRUPTED, hasTimedOut: true }, isPeerSocketConnected: false },
  ],
])('%s has the status %s', (_description, expected, conditions) => {
  expect(
    getCallStatus({ isSocketConnected: true, isPeerSocketConnected: true, ...conditions }),
  ).toBe(expected);
});
