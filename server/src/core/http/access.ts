import { Refusal } from '@stylist/domain/refusals';
import type { Actor, HairdresserActor, PartyActor, SalonActor } from '../actor';

/** Each access level of a route, with the actor that its handler receives. */
export interface ActorByAccess {
  public: null;
  /** Anyone who is signed in. */
  user: Actor;
  hairdresser: HairdresserActor;
  /** Staff, with or without a salon. */
  staff: Actor;
  /** Staff who belong to a salon. */
  salon: SalonActor;
  /** A hairdresser, or staff who belong to a salon. */
  party: PartyActor;
}
export type Access = keyof ActorByAccess;

export function assertAccess<Level extends Exclude<Access, 'public'>>(
  actor: Actor,
  access: Level,
): asserts actor is ActorByAccess[Level] {
  if (actor.role === 'hairdresser') {
    if (access === 'staff' || access === 'salon') throw new Refusal('wrong_role');
    return;
  }
  if (access === 'hairdresser') throw new Refusal('wrong_role');
  if ((access === 'salon' || access === 'party') && actor.salonId === null) {
    throw new Refusal('salon_required');
  }
}

/** Another salon's private data is reported as missing, like any resource of someone else. */
export function assertOwnSalon(actor: SalonActor, salonId: string): void {
  if (actor.salonId !== salonId) throw new Refusal('not_found');
}
