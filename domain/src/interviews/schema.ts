import { type } from 'arktype';
import { MINUTE_MS } from '../time/jst';
import { rejectField } from '../validation/field-errors';
import { InstantField } from '../validation/time-fields';

export const INTERVIEW_DURATIONS = [30, 45, 60] as const;

export const InterviewInput = type({
  startAt: InstantField.pipe((instant, traversal) =>
    Date.parse(instant) % MINUTE_MS === 0
      ? instant
      : rejectField(traversal, { code: 'time_format', detail: 'must be a whole minute' }),
  ),
  durationMin: type.enumerated(...INTERVIEW_DURATIONS),
});
export type InterviewInput = typeof InterviewInput.infer;

export const Interview = type({
  id: 'string',
  applicationId: 'string',
  startAt: 'string',
  durationMin: 'number.integer',
  roomName: 'string',
  status: "'scheduled' | 'done' | 'cancelled'",
});
export type Interview = typeof Interview.infer;

export const IceServer = type({ urls: 'string[]', 'username?': 'string', 'credential?': 'string' });
export type IceServer = typeof IceServer.infer;

export const RoomGrant = type({
  roomName: 'string',
  roomToken: 'string',
  iceServers: IceServer.array(),
});
export type RoomGrant = typeof RoomGrant.infer;

/** The other participant. Media may continue to flow while `isConnected` is false. */
export interface RoomPeer {
  peerId: string;
  isConnected: boolean;
}
