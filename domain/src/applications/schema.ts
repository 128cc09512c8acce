import { type } from 'arktype';
import { Id, PageQuery } from '../api';
import { ContractSummary } from '../contracts/schema';
import { Interview } from '../interviews/schema';
import { Resume } from '../profiles/schema';
import { SalonSummary } from '../salons/schema';
import { ApplicationStatus } from './status';

export const MAX_SALONS_PER_APPLY = 20;

export const ApplyInput = type({
  salonIds: Id.array().atLeastLength(1).atMostLength(MAX_SALONS_PER_APPLY),
});
export type ApplyInput = typeof ApplyInput.infer;

/** The outcome for one salon of an `ApplyInput`. */
export const ApplyResult = type({
  salonId: 'string',
  salonName: 'string',
  outcome: "'sent' | 'already_applied' | 'salon_unavailable'",
  /** The new application; null unless `outcome` is `sent`. */
  applicationId: 'string | null',
});
export type ApplyResult = typeof ApplyResult.infer;

/** `voidContract` confirms that declining a contracted application voids its contract. */
export const DeclineInput = type({ 'voidContract?': 'boolean' });
export type DeclineInput = typeof DeclineInput.infer;

/** `pending` precedes the signature. `closed` is declined, withdrawn, or contracted and voided. */
export const ApplicationStage = type("'pending' | 'contracted' | 'closed'");
export type ApplicationStage = typeof ApplicationStage.infer;

export const ApplicationQuery = PageQuery.merge({ 'stage?': ApplicationStage });
export type ApplicationQuery = typeof ApplicationQuery.infer;

export const Application = type({
  id: 'string',
  hairdresserId: 'string',
  salonId: 'string',
  status: ApplicationStatus,
  stage: ApplicationStage,
  resumeVersion: 'number.integer',
  /** Null once the hairdresser has deleted their account. */
  resumeSnapshot: Resume.or('null'),
  createdAt: 'string',
  salon: SalonSummary,
  /** The most recent interview, which may be cancelled. */
  interview: Interview.or('null'),
  /** The most recent contract, which may be void. */
  contract: ContractSummary.or('null'),
});
export type Application = typeof Application.infer;
