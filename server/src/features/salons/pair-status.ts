import type { Side } from '@stylist/domain/parties';
import { sql, type Expression, type RawBuilder } from 'kysely';

// Both expressions refer to `salons` in the enclosing query.

/** False if the salon or the hairdresser has been deleted or suspended. */
export function isPairActive(hairdresserId: string | Expression<string>): RawBuilder<boolean> {
  return sql`(salons.closed_at is null and salons.suspended_at is null and exists (
    select from users where id = ${hairdresserId} and deleted_at is null and suspended_at is null))`;
}

/** The sides that have blocked the other. A block stops chat and applications only. */
export function selectBlockingSides(
  hairdresserId: string | Expression<string>,
): RawBuilder<Side[]> {
  return sql`array(
    select blocked_by::text from contact_blocks
    where salon_id = salons.id and hairdresser_id = ${hairdresserId})`;
}
