import { Refusal } from '@stylist/domain/refusals';
import type { Instant } from '@stylist/domain/time/jst';
import type { Transaction } from './database';

export interface IdempotencyKey {
  userId: string;
  key: string;
  /** A hash of the request's URL and body. */
  requestHash: string;
  createdAt: Instant;
}

/**
 * Runs `create` once per key and returns the ids of the rows that it created, also on a repeat.
 * A concurrent repeat blocks on the key's row until the first transaction ends. A refusal rolls
 * the key back, so the corrected request may reuse it.
 */
export async function createOnce<Ids extends string[]>(
  tx: Transaction,
  idempotencyKey: IdempotencyKey | null,
  create: () => Promise<[...Ids]>,
): Promise<Ids> {
  if (!idempotencyKey) return create();
  const { userId, key, requestHash } = idempotencyKey;

  const inserted = await tx
    .insertInto('idempotencyKeys')
    .values(idempotencyKey)
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!inserted) {
    const stored = await tx
      .selectFrom('idempotencyKeys')
      .select(['requestHash', 'resultIds'])
      .where((eb) => eb.and({ userId, key }))
      .executeTakeFirstOrThrow();
    if (stored.requestHash !== requestHash) throw new Refusal('idempotency_key_reused');
    return stored.resultIds as Ids;
  }

  const resultIds = await create();
  await tx
    .updateTable('idempotencyKeys')
    .set({ resultIds })
    .where((eb) => eb.and({ userId, key }))
    .execute();
  return resultIds;
}
