import { randomUUID } from 'node:crypto';
import { Refusal } from '@stylist/domain/refusals';
import type { Instant } from '@stylist/domain/time/jst';
import type { Transaction } from './database';
import { precompileQuery, type Placeholders } from './precompile-query';

export interface IdempotencyKey {
  userId: string;
  key: string;
  /** A hash of the request's URL and body. */
  requestHash: string;
  createdAt: Instant;
}

const insertKey = precompileQuery(
  (db, values: Placeholders<IdempotencyKey & { resultIds: string[] }>) =>
    db
      .insertInto('idempotencyKeys')
      .values(values)
      .onConflict((conflict) => conflict.doNothing())
      .returning('key'),
);

const storeResultIds = precompileQuery(
  (
    db,
    {
      resultIds,
      ...primaryKey
    }: Placeholders<{ userId: string; key: string; resultIds: string[] }>,
  ) =>
    db
      .updateTable('idempotencyKeys')
      .set({ resultIds })
      .where((eb) => eb.and(primaryKey)),
);

/**
 * Runs `create` once per key and returns the ids of the rows that it created, also on a repeat.
 * A concurrent repeat blocks on the key's row until the first transaction ends. A refusal rolls
 * the key back, so the corrected request may reuse it.
 *
 * `reservedId` is stored with the key, so giving it to the only created row saves a statement.
 */
export async function createOnce<Ids extends string[]>(
  tx: Transaction,
  idempotencyKey: IdempotencyKey | null,
  create: (reservedId: string) => Promise<[...Ids]>,
): Promise<Ids> {
  const reservedId = randomUUID();
  if (!idempotencyKey) return create(reservedId);
  const { userId, key, requestHash } = idempotencyKey;

  const [inserted] = await insertKey(tx, { resultIds: [reservedId], ...idempotencyKey });
  if (!inserted) {
    const stored = await tx
      .selectFrom('idempotencyKeys')
      .select(['requestHash', 'resultIds'])
      .where((eb) => eb.and({ userId, key }))
      .executeTakeFirstOrThrow();
    if (stored.requestHash !== requestHash) throw new Refusal('idempotency_key_reused');
    return stored.resultIds as Ids;
  }

  const resultIds = await create(reservedId);
  if (resultIds.join() !== reservedId) await storeResultIds(tx, { userId, key, resultIds });
  return resultIds;
}
