import { isRefusal } from '../api/errors';
import type { EndReason } from './video-room';

const ROOM_REFUSALS = ['room_not_open', 'room_closed', 'room_occupied'] as const;

export class CallError extends Error {
  override readonly name = 'CallError';

  constructor(
    readonly reason: EndReason,
    options?: ErrorOptions,
  ) {
    super(`The call ended with reason ${reason}`, options);
  }
}

export function getEndReason(error: unknown): EndReason {
  if (error instanceof CallError) return error.reason;
  return ROOM_REFUSALS.find((code) => isRefusal(error, code)) ?? 'join_failed';
}
