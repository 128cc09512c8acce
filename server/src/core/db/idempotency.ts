import { randomUUID } from 'node:crypto';
import { Refusal } from '@stylist/domain/refusals';
import type { EpochMs, Instant } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { Actor } from '../actor';
import type { Deps } from '../deps';
import type { Transaction } from './database';
import { precompileQuery, type Placeholders } from './precompile-query';
import { buildSessionLock, runTransaction } from './transaction';

export interface IdempotencyKey {
  userId: string;
  key: string;
  /** A hash of the request's URL and body. */
  requestHash: string;
  createdAt: Instant;
}

/**
 * Runs `create` and returns the ids of the rows that it created. For a repeated request, it only
 * returns those ids. `reservedId` is stored with the key, so using it for a single row saves a write.
 */
type CreateOnce = <Ids extends string[]>(
  create: (reservedId: string) => Promise<[...Ids]>,
) => Promise<Ids>;

type KeyValues = IdempotencyKey & { sessionId: string; reservedId: string };

const lockSessionAndInsertKey = precompileQuery(
  (db, { sessionId, reservedId, userId, key, requestHash, createdAt }: Placeholders<KeyValues>) =>
    sql<{ isRepeat: boolean }>`
      with session as ${buildSessionLock(db, sessionId)},
        inserted as (
          insert into idempotency_keys (user_id, key, request_hash, result_ids, created_at)
          select ${userId}, ${key}, ${requestHash}, array[${reservedId}::uuid], ${createdAt}
          from session
          on conflict do nothing
          returning key)
      select not exists (select from inserted) as is_repeat from session`,
);

async function readResultIds(
  tx: Transaction,
  { userId, key, requestHash }: IdempotencyKey,
): Promise<string[]> {
  const stored = await tx
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'resultIds'])
    .where((eb) => eb.and({ userId, key }))
    .executeTakeFirstOrThrow();
  if (stored.requestHash !== requestHash) throw new Refusal('idempotency_key_reused');
  return stored.resultIds;
}

async function storeResultIds(
  tx: Transaction,
  { userId, key }: IdempotencyKey,
  resultIds: string[],
): Promise<void> {
  await tx
    .updateTable('idempotencyKeys')
    .set({ resultIds })
    .where((eb) => eb.and({ userId, key }))
    .execute();
}

/**
 * Like `runTransaction`, for `work` that does its writes inside one call of `createOnce`.
 * A concurrent repeat blocks on the key's row until the first transaction ends. A refusal rolls
 * the key back, so the corrected request may reuse it.
 */
export function runIdempotentTransaction<Result>(
  deps: Deps,
  actor: Actor,
  idempotencyKey: IdempotencyKey | null,
  work: (tx: Transaction, now: EpochMs, createOnce: CreateOnce) => Promise<Result>,
): Promise<Result> {
  const reservedId = randomUUID();
  if (!idempotencyKey) {
    return runTransaction(deps, actor, (tx, now) => work(tx, now, (create) => create(reservedId)));
  }

  return deps.db.transaction().execute(async (tx) => {
    const values = { sessionId: actor.sessionId, reservedId, ...idempotencyKey };
    const [session] = await lockSessionAndInsertKey(tx, values);
    if (!session) throw new Refusal('unauthenticated');

    return work(
      tx,
      deps.clock.now(),
      async <Ids extends string[]>(create: (reservedId: string) => Promise<[...Ids]>) => {
        if (session.isRepeat) return (await readResultIds(tx, idempotencyKey)) as Ids;
        const resultIds = await create(reservedId);
        if (resultIds.join() !== reservedId) await storeResultIds(tx, idempotencyKey, resultIds);
        return resultIds;
      },
    );
  });
}
