import { setTimeout } from 'node:timers/promises';
import { SECOND_MS, toInstant } from '@stylist/domain/time/jst';
import { isAnyOf } from '@stylist/server/core/db/expressions';
import type { Deps } from '@stylist/server/core/deps';
import { offerContract } from '@stylist/server/features/contracts/offer-contract';
import { runAsUser, toSampleEmail } from './samples/accounts';
import { SAMPLE_SALONS } from './samples/salons';

export const OFFER_DELAY_SECONDS = 30;

const POLL_INTERVAL_MS = 500;
const SAMPLE_OWNER_EMAILS = SAMPLE_SALONS.map(({ key }) => toSampleEmail(key));

type PrintLine = (line: string) => void;

/** Offers the standard terms for every application to a sample salon that is old enough. */
export async function offerDueContracts(deps: Deps, printLine: PrintLine): Promise<void> {
  const latestCreatedAt = toInstant(deps.clock.now() - OFFER_DELAY_SECONDS * SECOND_MS);
  const applications = await deps.db
    .selectFrom('applications')
    .innerJoin('salons', 'salons.id', 'applications.salonId')
    .innerJoin('users', 'users.id', 'salons.ownerId')
    .select(['applications.id', 'salons.ownerId', 'salons.name as salonName'])
    .where(isAnyOf('users.email', SAMPLE_OWNER_EMAILS))
    .where('applications.status', '=', 'sent')
    .where('applications.createdAt', '<=', latestCreatedAt)
    .execute();

  for (const { id, ownerId, salonName } of applications) {
    await runAsUser(deps, ownerId, 'salon', (actor) => offerContract(deps, actor, id, {}));
    printLine(`Stand-in receptionist: ${salonName} offered a contract.`);
  }
}

/**
 * Acts as the staff of the sample salons until the returned function is called. It polls the
 * database and keeps no state, so it also answers applications from before a restart.
 */
export function startReceptionist(deps: Deps, printLine: PrintLine): () => Promise<void> {
  let isStopped = false;

  async function pollUntilStopped(): Promise<void> {
    while (!isStopped) {
      await offerDueContracts(deps, printLine).catch((error: unknown) =>
        deps.log.warn({ err: error }, 'offerDueContracts failed; the next poll retries'),
      );
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  const polling = pollUntilStopped();
  return () => {
    isStopped = true;
    return polling;
  };
}
