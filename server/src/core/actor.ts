import type { Role } from '@stylist/domain/auth/schema';
import type { Parties, Side } from '@stylist/domain/parties';

/** The authenticated user on whose behalf an action runs. */
export interface Actor {
  userId: string;
  sessionId: string;
  role: Role;
  salonId: string | null;
}

export interface HairdresserActor extends Actor {
  role: 'hairdresser';
}

/** A staff member who belongs to a salon. */
export interface SalonActor extends Actor {
  role: 'salon_staff';
  salonId: string;
}

/** Either side of an application, contract, booking or thread. */
export type PartyActor = HairdresserActor | SalonActor;

export function getSide(actor: PartyActor): Side {
  return actor.role === 'hairdresser' ? 'hairdresser' : 'salon';
}

export function getOtherSide(actor: PartyActor): Side {
  return actor.role === 'hairdresser' ? 'salon' : 'hairdresser';
}

/** The column and value that restrict a table of `Parties` to one hairdresser or salon. */
export interface PartyFilter {
  column: keyof Parties;
  id: string;
}

export function getPartyFilter(actor: PartyActor): PartyFilter {
  return actor.role === 'hairdresser'
    ? { column: 'hairdresserId', id: actor.userId }
    : { column: 'salonId', id: actor.salonId };
}
