import { randomUUID } from 'node:crypto';
import { Refusal } from '@stylist/domain/refusals';
import type { EpochMs, Instant } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { Actor } from '../actor';
import type { Deps } from '../deps';
import type { Transaction } from './database';
import { precompileQuery, type Placeholders } from './precompile-query';
import { buildSessionLock, runTransaction, runWithSessionLock } from './transaction';

export interface IdempotencyKey {
  userId: string;
  key: string;
  /** A hash of the request's URL and body. */
  requestHash: string;
  createdAt: Instant;
}

interface IdempotentRequest {
  /** Whether the same request has committed before. If so, `work` must not write. */
  isRepeat: boolean;
  /** The id of the row that the request creates, or that it created before. */
  rowId: string;
  /** For a request that creates several rows. A repeat skips `create` and gets the same ids. */
  createRowsOnce: (create: () => Promise<string[]>) => Promise<string[]>;
}

type KeyValues = IdempotencyKey & { sessionId: string; rowId: string };

const lockSessionAndInsertKey = precompileQuery(
  (db, { sessionId, rowId, userId, key, requestHash, createdAt }: Placeholders<KeyValues>) =>
    sql<{ isRepeat: boolean }>`
      with session as ${buildSessionLock(db, sessionId)},
        inserted as (
          insert into idempotency_keys (user_id, key, request_hash, result_ids, created_at)
          select ${userId}, ${key}, ${requestHash}, array[${rowId}::uuid], ${createdAt}
          from session
          on conflict do nothing
          returning key)
      select not exists (select from inserted) as is_repeat from session`,
);

async function loadRepeatedRequest(
  tx: Transaction,
  { userId, key, requestHash, rowId }: KeyValues,
): Promise<IdempotentRequest> {
  const stored = await tx
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'resultIds'])
    .where((eb) => eb.and({ userId, key }))
    .executeTakeFirstOrThrow();
  if (stored.requestHash !== requestHash) throw new Refusal('idempotency_key_reused');
  return {
    isRepeat: true,
    // The list is empty only after `createRowsOnce`, whose callers do not use `rowId`.
    rowId: stored.resultIds[0] ?? rowId,
    createRowsOnce: () => Promise.resolve(stored.resultIds),
  };
}

function createFirstRequest(tx: Transaction, { userId, key, rowId }: KeyValues): IdempotentRequest {
  return {
    isRepeat: false,
    rowId,
    async createRowsOnce(create) {
      const resultIds = await create();
      await tx
        .updateTable('idempotencyKeys')
        .set({ resultIds })
        .where((eb) => eb.and({ userId, key }))
        .execute();
      return resultIds;
    },
  };
}

/**
 * Like `runTransaction`, for a request that the client may send again with the same key.
 * A concurrent repeat blocks on the key's row until the first transaction ends. A refusal rolls
 * the key back, so the corrected request may reuse it.
 */
export function runIdempotentTransaction<Result>(
  deps: Deps,
  actor: Actor,
  idempotencyKey: IdempotencyKey | null,
  work: (tx: Transaction, now: EpochMs, request: IdempotentRequest) => Promise<Result>,
): Promise<Result> {
  const rowId = randomUUID();
  if (!idempotencyKey) {
    return runTransaction(deps, actor, (tx, now) =>
      work(tx, now, { isRepeat: false, rowId, createRowsOnce: (create) => create() }),
    );
  }

  const values = { sessionId: actor.sessionId, rowId, ...idempotencyKey };
  return runWithSessionLock(
    deps,
    (tx) => lockSessionAndInsertKey(tx, values),
    async (tx, now, { isRepeat }) => {
      const request = isRepeat
        ? await loadRepeatedRequest(tx, values)
        : createFirstRequest(tx, values);
      return work(tx, now, request);
    },
  );
}
