import type { ThreadDetail } from '@stylist/domain/chat/schema';
import { parsePairId, type Parties } from '@stylist/domain/parties';
import { Refusal } from '@stylist/domain/refusals';
import { sql } from 'kysely';
import { getPartyFilter, getSide, type PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';
import { isPairActive, selectBlockingSides } from '../salons/pair-status';
import { IS_SALON_LISTED } from '../salons/salon-columns';

/** Throws `not_found` unless `actor` is one of the two parties in `pairId`. */
export function assertOwnPair(actor: PartyActor, pairId: string): void {
  const party = getPartyFilter(actor);
  if (parsePairId(pairId)[party.column] !== party.id) throw new Refusal('not_found');
}

const selectPair = precompileQuery(
  (db, { threadId, salonId, hairdresserId }: Placeholders<Parties & { threadId: string }>) =>
    db
      .selectFrom(['salons', 'users'])
      .select([
        IS_SALON_LISTED.as('isSalonListed'),
        isPairActive(hairdresserId).as('isActive'),
        selectBlockingSides(hairdresserId).as('blockingSides'),
        sql<boolean>`exists (select from threads where id = ${threadId})
          or exists (select from applications where salon_id = salons.id and hairdresser_id = users.id)
        `.as('hasHistory'),
      ])
      .where('salons.id', '=', salonId)
      .where('users.id', '=', hairdresserId),
);

/**
 * Returns whether `actor` can write in a thread. A hairdresser may start one with any listed
 * salon. To a salon, a hairdresser who has neither applied nor written does not exist.
 */
export async function getContactStatus(
  db: Database,
  actor: PartyActor,
  threadId: string,
): Promise<ThreadDetail['contactStatus']> {
  assertOwnPair(actor, threadId);
  const [pair] = await selectPair(db, { threadId, ...parsePairId(threadId) });
  if (!pair || (actor.role === 'salon_staff' && !pair.hasHistory)) throw new Refusal('not_found');
  if (pair.blockingSides.includes(getSide(actor))) return 'blocked_by_you';
  if (!pair.isActive || pair.blockingSides.length > 0) return 'unavailable';
  return pair.hasHistory || pair.isSalonListed ? 'open' : 'unavailable';
}
