import { type } from 'arktype';
import { IsoDateField } from '../validation/time-fields';

export const RosterRecordInput = type({
  licenceSeenOn: IsoDateField.or('null'),
  noticeFiledOn: IsoDateField.or('null'),
});
export type RosterRecordInput = typeof RosterRecordInput.infer;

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
});
export type RosterEntry = typeof RosterEntry.infer;
