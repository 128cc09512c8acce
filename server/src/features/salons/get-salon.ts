import { requireFound } from '@stylist/domain/refusals';
import type { Salon } from '@stylist/domain/salons/schema';
import type { Actor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import {
  IS_SALON_LISTED,
  SALON_SUMMARY_COLUMNS,
  selectOpenApplication,
  selectSeats,
} from './salon-columns';

export async function getSalon(db: Database, actor: Actor, salonId: string): Promise<Salon> {
  const salon = await db
    .selectFrom('salons')
    .select(SALON_SUMMARY_COLUMNS)
    .select(['addressText', 'hours', 'rules', 'contractTerms', 'cancelCutoffHours'])
    .select([
      IS_SALON_LISTED.as('active'),
      selectSeats().as('seats'),
      selectOpenApplication(actor.userId).as('application'),
    ])
    .where('id', '=', salonId)
    .executeTakeFirst()
    .then(requireFound);
  if (actor.salonId === salonId) return salon;
  return { ...salon, contractTerms: null, seats: salon.seats.filter((seat) => seat.active) };
}
