import type { Parties } from '@stylist/domain/parties';
import type { EventFrame } from '@stylist/domain/realtime/frames';
import type { Topic } from '@stylist/domain/realtime/topics';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';

export const POSTGRES_CHANNEL = 'realtime';
const MAX_NOTIFY_BYTES = 7999;

/** A set of sockets. `staff` and `watchers` take the id of a salon. */
export type Channel = `${'user' | 'session' | 'connection' | 'staff' | 'watchers'}:${string}`;

export interface RealtimeEvent {
  channels: Channel[];
  /** `disconnect` closes the sockets, so that their clients have to authenticate again. */
  frame: EventFrame | 'disconnect';
}

export function getPartyChannels({ salonId, hairdresserId }: Parties): Channel[] {
  return [`staff:${salonId}`, `user:${hairdresserId}`];
}

export function createChangeEvent(channels: Channel[], ...topics: Topic[]): RealtimeEvent {
  return { channels, frame: { type: 'changed', topics } };
}

/** Returns the payload for `events`. If NOTIFY cannot carry them, it refers to a stored copy. */
export async function createPayload(db: Database, events: RealtimeEvent[]): Promise<string> {
  const payload = JSON.stringify(events);
  if (Buffer.byteLength(payload) <= MAX_NOTIFY_BYTES) return payload;
  const reference = await db
    .insertInto('oversizedEvents')
    .values({ payload })
    .returning('id')
    .executeTakeFirstOrThrow();
  return JSON.stringify(reference);
}

/** Publishes the result of `createPayload` as part of another statement. */
export function buildPublishCall(payload: string | Expression<string>): RawBuilder<void> {
  return sql`pg_notify(${POSTGRES_CHANNEL}, ${payload})`;
}

/**
 * Sends `events` to the sockets of every server process. In a transaction, PostgreSQL delivers
 * them on commit and in commit order, and drops them on rollback.
 */
export async function publishEvents(db: Database, ...events: RealtimeEvent[]): Promise<void> {
  await sql`select ${buildPublishCall(await createPayload(db, events))}`.execute(db);
}

/** The inverse of `createPayload`. */
export async function readEvents(db: Database, payload: string): Promise<RealtimeEvent[]> {
  const content = JSON.parse(payload) as RealtimeEvent[] | { id: string };
  if (Array.isArray(content)) return content;
  const row = await db
    .selectFrom('oversizedEvents')
    .select('payload')
    .where('id', '=', content.id)
    .executeTakeFirstOrThrow();
  return JSON.parse(row.payload) as RealtimeEvent[];
}
