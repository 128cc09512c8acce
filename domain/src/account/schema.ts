import { type } from 'arktype';

/** A link is null if the operator has not configured it. */
export const LegalLinks = type({
  termsUrl: 'string | null',
  privacyUrl: 'string | null',
  supportUrl: 'string | null',
});
export type LegalLinks = typeof LegalLinks.infer;

/** What deleting the account would do. Every count is 0 for staff whose salon continues. */
export const DeletionPreview = type({
  /** Deletion is refused until the owner has handed the salon over to a colleague. */
  requiresHandover: 'boolean',
  closesSalon: 'boolean',
  futureBookingCount: 'number.integer',
  pendingApplicationCount: 'number.integer',
  signedContractCount: 'number.integer',
  /** What a hairdresser still owes, or a salon is still owed. Deletion does not cancel it. */
  unbilledYen: 'number.integer',
  unpaidYen: 'number.integer',
});
export type DeletionPreview = typeof DeletionPreview.infer;
