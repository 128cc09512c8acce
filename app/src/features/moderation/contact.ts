/** The other party of a pair: the salon for a hairdresser, and the hairdresser for staff. */
export interface Contact {
  pairId: string;
  name: string;
}
