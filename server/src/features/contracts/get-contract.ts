import { API_PREFIX } from '@stylist/domain/api';
import type { Contract } from '@stylist/domain/contracts/schema';
import { Refusal, requireFound } from '@stylist/domain/refusals';
import type { Selectable } from 'kysely';
import { getPartyFilter, type PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { Contracts } from '../../core/db/db-types.gen';
import type { Deps } from '../../core/deps';

export function getContractRow(
  db: Database,
  actor: PartyActor,
  contractId: string,
): Promise<Selectable<Contracts>> {
  const party = getPartyFilter(actor);
  return db
    .selectFrom('contracts')
    .selectAll()
    .where('id', '=', contractId)
    .where(party.column, '=', party.id)
    .executeTakeFirst()
    .then(requireFound);
}

export async function hasSignedContract(db: Database, hairdresserId: string): Promise<boolean> {
  const contract = await db
    .selectFrom('contracts')
    .select('id')
    .where('hairdresserId', '=', hairdresserId)
    .where('signedAt', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return contract !== undefined;
}

export async function getContract(
  db: Database,
  actor: PartyActor,
  contractId: string,
): Promise<Contract> {
  const { pdfFileId, ...contract } = await getContractRow(db, actor, contractId);
  return {
    ...contract,
    pdfUrl: pdfFileId && `${API_PREFIX}/contracts/${contractId}/pdf`,
    isFirstSignature: actor.role === 'hairdresser' && !(await hasSignedContract(db, actor.userId)),
  };
}

export async function readContractPdf(
  deps: Deps,
  actor: PartyActor,
  contractId: string,
): Promise<Buffer> {
  const { signedAt, pdfFileId } = await getContractRow(deps.db, actor, contractId);
  if (!signedAt) throw new Refusal('not_found');
  if (!pdfFileId) throw new Refusal('pdf_not_ready');
  return requireFound(await deps.files.read(deps.db, pdfFileId));
}
