import type { ContractDetails } from '@stylist/domain/profiles/contract-details';
import type { ProfileInput } from '@stylist/domain/profiles/schema';
import type { IsoDate } from '@stylist/domain/time/jst';
import type { Control } from 'react-hook-form';
import type { CachedProfile } from './queries';

export type ContractDetailsValues = Omit<ContractDetails, 'invoiceNo'> & { invoiceNo: string };

export interface ProfileValues {
  photoUrl: string | null;
  name: string;
  nameKana: string;
  birthDate: string;
  yearsExperience: string;
  licenceNo: string;
  specialties: string[];
  history: { place: string; role: string; from: string; to: string }[];
  intro: string;
  /** `unknown` if the stored details were not loaded; saving then leaves them unchanged. */
  contractDetailsState: 'entered' | 'absent' | 'unknown';
  contractDetails: ContractDetailsValues;
}

export type ProfileControl = Control<ProfileValues, unknown, ProfileInput>;

export function toContractDetailsValues(
  details: ContractDetails | null | undefined,
): ContractDetailsValues {
  return {
    legalName: '',
    address: '',
    bankName: '',
    branch: '',
    accountType: 'ordinary',
    accountNo: '',
    ...details,
    invoiceNo: details?.invoiceNo ?? '',
  };
}

function toDateText(date: IsoDate | null | undefined): string {
  return date?.replaceAll('-', '/') ?? '';
}

function toMonthText(date: IsoDate | null): string {
  return toDateText(date).replace(/\/01$/, '');
}

function getContractDetailsState(
  profile: CachedProfile | null,
): ProfileValues['contractDetailsState'] {
  if (profile && profile.contractDetails === undefined) return 'unknown';
  return profile?.contractDetails ? 'entered' : 'absent';
}

export function toProfileValues(profile: CachedProfile | null): ProfileValues {
  return {
    photoUrl: profile?.photoUrl ?? null,
    name: profile?.name ?? '',
    nameKana: profile?.nameKana ?? '',
    birthDate: toDateText(profile?.birthDate),
    yearsExperience: String(profile?.yearsExperience ?? ''),
    licenceNo: profile?.licenceNo ?? '',
    specialties: profile?.specialties ?? [],
    history:
      profile?.history.map((entry) => ({
        ...entry,
        from: toMonthText(entry.from),
        to: toMonthText(entry.to),
      })) ?? [],
    intro: profile?.intro ?? '',
    contractDetailsState: getContractDetailsState(profile),
    contractDetails: toContractDetailsValues(profile?.contractDetails),
  };
}

export function toProfileInput({
  contractDetailsState,
  contractDetails,
  ...resume
}: ProfileValues): unknown {
  const detailsByState = { entered: contractDetails, absent: null };
  return contractDetailsState === 'unknown'
    ? resume
    : { ...resume, contractDetails: detailsByState[contractDetailsState] };
}
