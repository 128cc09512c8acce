import { type } from 'arktype';
import { UUID_PATTERN } from './api';

/** The two parties of an application, contract, booking, thread or invoice. */
export interface Parties {
  salonId: string;
  hairdresserId: string;
}

export const Side = type("'hairdresser' | 'salon'");
export type Side = typeof Side.infer;

/** `salonId:hairdresserId`. It is also the id of the pair's chat thread. */
export const PairId = type.string
  .matching(new RegExp(`^${UUID_PATTERN}:${UUID_PATTERN}$`))
  .describe('salonId:hairdresserId');

export const PairParams = type({ id: PairId });

export function toPairId({ salonId, hairdresserId }: Parties): string {
  return `${salonId}:${hairdresserId}`;
}

export function parsePairId(pairId: string): Parties {
  const [salonId = '', hairdresserId = ''] = pairId.split(':');
  return { salonId, hairdresserId };
}
