import { Refusal } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { Expression, SelectQueryBuilder } from 'kysely';
import type { Actor } from '../actor';
import type { Deps } from '../deps';
import type { Database, Transaction } from './database';
import type { DB } from './db-types.gen';
import { precompileQuery, type Placeholders } from './precompile-query';

export function buildSessionLock(
  db: Database,
  sessionId: Expression<string>,
): SelectQueryBuilder<DB, 'sessions', { id: string }> {
  return db.selectFrom('sessions').select('id').where('id', '=', sessionId).forKeyShare();
}

/** `runLockQuery` must contain `buildSessionLock`, and return a row only if that does. */
export function runWithSessionLock<Row, Result>(
  deps: Deps,
  runLockQuery: (tx: Transaction) => Promise<Row[]>,
  work: (tx: Transaction, now: EpochMs, row: Row) => Promise<Result>,
): Promise<Result> {
  return deps.db.transaction().execute(async (tx) => {
    const [row] = await runLockQuery(tx);
    if (!row) throw new Refusal('unauthenticated');
    return work(tx, deps.clock.now(), row);
  });
}

const lockSession = precompileQuery((db, { id }: Placeholders<{ id: string }>) =>
  buildSessionLock(db, id),
);

/**
 * Runs an action's writes in one transaction that holds a lock on the actor's session. Account
 * deletion and suspension delete sessions first, so they wait for writes in progress and no write
 * commits after them.
 *
 * Lock order: sessions, users, salons, applications, contracts, seats, seat_times.
 */
export function runTransaction<Result>(
  deps: Deps,
  actor: Actor,
  work: (tx: Transaction, now: EpochMs) => Promise<Result>,
): Promise<Result> {
  return runWithSessionLock(deps, (tx) => lockSession(tx, { id: actor.sessionId }), work);
}
