import type { ContractDetails } from '@stylist/domain/profiles/contract-details';
import type { Instant } from '@stylist/domain/time/jst';
import { hashSha256 } from '../../core/crypto';

/** Everything that a signature covers. */
export interface SignedContent {
  id: string;
  salonName: string;
  salonAddress: string;
  termsSnapshot: string;
  detailsSnapshot: ContractDetails;
  signedName: string;
  signerEmail: string;
  signedAt: Instant;
}

/**
 * Hashes a JSON array, whose order is fixed, unlike the keys of a jsonb object. The format is
 * documented in docs/security.md; changing it would invalidate the hash in every issued PDF.
 */
export function hashSignedContent(content: SignedContent): string {
  const details = content.detailsSnapshot;
  return hashSha256(
    JSON.stringify([
      content.id,
      content.salonName,
      content.salonAddress,
      content.termsSnapshot,
      details.legalName,
      details.address,
      details.bankName,
      details.branch,
      details.accountType,
      details.accountNo,
      details.invoiceNo ?? null,
      content.signedName,
      content.signerEmail,
      new Date(content.signedAt).toISOString(),
    ]),
  );
}
