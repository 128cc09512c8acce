import { toContractDetailsValues, type ContractDetailsValues } from '../profiles/profile-form';
import type { CachedProfile } from '../profiles/queries';

interface SignatureValues {
  details: ContractDetailsValues;
  saveDetails: boolean;
  agreed: boolean;
  signedName: string;
}

/** Prefills the details only: the agreement and the signature must come from the signer. */
export function toSignatureValues(
  profile: Pick<CachedProfile, 'name' | 'contractDetails'> | null,
): SignatureValues {
  const details = toContractDetailsValues(profile?.contractDetails);
  const legalName = profile?.contractDetails?.legalName ?? profile?.name ?? '';
  return { details: { ...details, legalName }, saveDetails: false, agreed: false, signedName: '' };
}
