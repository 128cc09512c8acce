import type { BlockedContact } from '@stylist/domain/moderation/schema';
import { parsePairId, toPairId } from '@stylist/domain/parties';
import { getPartyFilter, getSide, type PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, getPartyChannels, publishEvents } from '../../core/realtime/publish';
import { getContactStatus } from '../chat/thread-access';

export function setContactBlocked(
  deps: Deps,
  actor: PartyActor,
  pairId: string,
  isBlocked: boolean,
): Promise<void> {
  const block = { ...parsePairId(pairId), blockedBy: getSide(actor) };
  return runTransaction(deps, actor, async (tx) => {
    // Refuses a pair that `actor` is not part of or has no contact with.
    await getContactStatus(tx, actor, pairId);
    if (isBlocked) {
      await tx
        .insertInto('contactBlocks')
        .values(block)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      await tx
        .deleteFrom('contactBlocks')
        .where((eb) => eb.and(block))
        .execute();
    }
    await publishEvents(tx, createChangeEvent(getPartyChannels(block), 'threads'));
  });
}

export async function listBlockedContacts(
  db: Database,
  actor: PartyActor,
): Promise<BlockedContact[]> {
  const party = getPartyFilter(actor);
  const rows = await db
    .selectFrom('contactBlocks')
    .innerJoin('salons', 'salons.id', 'salonId')
    .leftJoin('profiles', 'profiles.userId', 'hairdresserId')
    .select([
      'salonId',
      'hairdresserId',
      'salons.name as salonName',
      'profiles.name as hairdresserName',
    ])
    .where(party.column, '=', party.id)
    .where('blockedBy', '=', getSide(actor))
    .execute();
  return rows.map((row) => ({
    id: toPairId(row),
    name: actor.role === 'hairdresser' ? row.salonName : row.hairdresserName,
  }));
}
