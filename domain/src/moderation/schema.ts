import { type } from 'arktype';
import { PairId } from '../parties';
import { defineText } from '../validation/text-fields';

export const REPORT_CATEGORIES = ['harassment', 'fraud', 'spam', 'inappropriate', 'other'] as const;
export const REPORT_DETAILS_MAX_LENGTH = 2000;

/** Reports the other party of `pairId`. */
export const ReportInput = type({
  pairId: PairId,
  category: type.enumerated(...REPORT_CATEGORIES),
  details: defineText({ maxLength: REPORT_DETAILS_MAX_LENGTH, allowEmpty: true, multiline: true }),
});
export type ReportInput = typeof ReportInput.infer;

/** `id` is the pair's id. `name` is null for a hairdresser without a résumé. */
export const BlockedContact = type({ id: 'string', name: 'string | null' });
export type BlockedContact = typeof BlockedContact.infer;
