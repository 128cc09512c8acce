import { type } from 'arktype';
import { ContractDetails, ContractDetailsInput } from '../profiles/contract-details';
import { ContractTerms } from '../salons/schema';
import { removeSpaces } from '../text/normalize';
import { rejectField } from '../validation/field-errors';
import { defineText } from '../validation/text-fields';

export const ContractStatus = type("'offered' | 'signed' | 'void'");
export type ContractStatus = typeof ContractStatus.infer;

/** Omitting `terms` offers the salon's standard terms. */
export const OfferInput = type({ 'terms?': ContractTerms });
export type OfferInput = typeof OfferInput.infer;

/** `expectedStatus` keeps a request to retract an offer from voiding it after it was signed. */
export const VoidInput = type({ 'expectedStatus?': "'offered' | 'signed'" });
export type VoidInput = typeof VoidInput.infer;

export const SignatureInput = type({
  agreed: type.boolean.pipe(
    (agreed, traversal) => agreed || rejectField(traversal, { code: 'agreement_required' }),
  ),
  signedName: defineText({ maxLength: 200 }),
  details: ContractDetailsInput,
  /** Copies `details` to the profile. A hairdresser's first signature always does. */
  'saveDetails?': 'boolean',
}).pipe((input, traversal) =>
  removeSpaces(input.signedName) === removeSpaces(input.details.legalName)
    ? input
    : rejectField(traversal, { code: 'signature_mismatch' }, ['signedName']),
);
export type SignatureInput = typeof SignatureInput.infer;

export const ContractSummary = type({
  id: 'string',
  status: ContractStatus,
  offeredAt: 'string',
  signedAt: 'string | null',
  voidedAt: 'string | null',
});

export const Contract = ContractSummary.merge({
  applicationId: 'string',
  salonId: 'string',
  hairdresserId: 'string',
  salonName: 'string',
  salonAddress: 'string',
  termsSnapshot: 'string',
  detailsSnapshot: ContractDetails.or('null'),
  signedName: 'string | null',
  signerEmail: 'string | null',
  contentSha256: 'string | null',
  /** Null until the contract is signed and its PDF has been rendered. */
  pdfUrl: 'string | null',
  /** True for a hairdresser who has never signed: signing will save the details to the profile. */
  isFirstSignature: 'boolean',
});
export type Contract = typeof Contract.infer;
