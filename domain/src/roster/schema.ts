import { type } from 'arktype';
import { IsoDateField } from '../validation/time-fields';

export const RosterRecordInput = type({
  licenceSeenOn: IsoDateField.or('null'),
  noticeFiledOn: IsoDateField.or('null'),
});
export type RosterRecordInput = typeof RosterRecordInput.infer;

const RosterContract = type({ id: 'string', signedAt: 'string', endedAt: 'string | null' });
export type RosterContract = typeof RosterContract.infer;

/** A present or former renter, by their most recently signed contract. */
export const RosterEntry = type({
  /** The hairdresser's id. */
  id: 'string',
  contractId: 'string',
  legalName: 'string',
  /** These two are null once the hairdresser has deleted their account. */
  name: 'string | null',
  licenceNo: 'string | null',
  contractSignedAt: 'string',
  contractEndedAt: 'string | null',
  licenceSeenOn: 'string | null',
  noticeFiledOn: 'string | null',
  nextBookingAt: 'string | null',
  /** Completed and upcoming bookings whose business date is in the current month. */
  monthBookingCount: 'number.integer',
  /** Every contract that the renter has signed with the salon, newest first. */
  contracts: RosterContract.array(),
});
export type RosterEntry = typeof RosterEntry.infer;
