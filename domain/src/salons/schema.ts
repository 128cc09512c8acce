import { type } from 'arktype';
import { ApplicationStatus } from '../applications/status';
import { Prefecture } from '../directory/prefectures';
import { definePhotoUrl } from '../files/schema';
import { toHalfWidth } from '../text/normalize';
import { defineInteger, definePatternText, defineText, YEN_UNIT } from '../validation/text-fields';
import { HoursExceptions, WeeklyHours, WeeklyHoursInput } from './hours-schema';

export const DEFAULT_CANCEL_CUTOFF_HOURS = 24;
export const MAX_SALON_PHOTOS = 10;
/** Counts deactivated seats too. */
export const MAX_SEATS = 100;
export const ENTRY_INSTRUCTIONS_MAX_LENGTH = 2000;
export const RULES_MAX_LENGTH = 5000;
export const CONTRACT_TERMS_MAX_LENGTH = 30_000;

export const City = defineText({ maxLength: 50 });
export const ContractTerms = defineText({ maxLength: CONTRACT_TERMS_MAX_LENGTH, multiline: true });

/** Empty, or a domestic or international number. `03（1234）5678` becomes `03-1234-5678`. */
const Phone = definePatternText({
  normalize: (input) =>
    toHalfWidth(input)
      .replace(/[\s().-]+/g, '-')
      .replace(/^-/, ''),
  pattern: /^(0(-?\d){9,10}|\+\d(-?\d){7,14}|)$/,
  errorCode: 'phone_format',
});

export const SalonInput = type({
  name: defineText({ maxLength: 100 }),
  prefecture: Prefecture,
  city: City,
  addressText: defineText({ maxLength: 200 }),
  'photos?': definePhotoUrl('salon_photo').array().atMostLength(MAX_SALON_PHOTOS),
  hours: WeeklyHoursInput,
  pricePerSlotYen: defineInteger({ min: 0, max: 100_000, unit: YEN_UNIT }),
  rules: defineText({ maxLength: RULES_MAX_LENGTH, allowEmpty: true, multiline: true }),
  contractTerms: ContractTerms,
  'phone?': Phone,
  'entryInstructions?': defineText({
    maxLength: ENTRY_INSTRUCTIONS_MAX_LENGTH,
    allowEmpty: true,
    multiline: true,
  }),
  'cancelCutoffHours?': defineInteger({ min: 0, max: 720, unit: /(時間前?|h|hours?)$/ }),
});
export type SalonInput = typeof SalonInput.infer;

/** Setting `active` to false pauses the listing; renters can still book. */
export const SalonPatch = SalonInput.partial().merge({ 'active?': 'boolean' });
export type SalonPatch = typeof SalonPatch.infer;

export const SeatInput = type({ label: defineText({ maxLength: 30 }) });
export type SeatInput = typeof SeatInput.infer;

export const Seat = type({ id: 'string', salonId: 'string', label: 'string', active: 'boolean' });
export type Seat = typeof Seat.infer;

export const SalonSummary = type({
  id: 'string',
  name: 'string',
  prefecture: Prefecture,
  city: 'string',
  photos: 'string[]',
  pricePerSlotYen: 'number.integer',
});
export type SalonSummary = typeof SalonSummary.infer;

export const SalonListing = SalonSummary.merge({
  /** The requesting hairdresser's open application to the salon. */
  application: type({
    id: 'string',
    status: ApplicationStatus,
    /** The contract that is offered or signed. */
    contractId: 'string | null',
  }).or('null'),
});
export type SalonListing = typeof SalonListing.infer;

export const Salon = SalonListing.merge({
  addressText: 'string',
  hours: WeeklyHours,
  /** From yesterday on, because yesterday's hours can run past midnight. */
  exceptions: HoursExceptions,
  rules: 'string',
  cancelCutoffHours: 'number.integer',
  active: 'boolean',
  /** Deactivated seats are included only for the salon's staff. */
  seats: Seat.array(),
  /** Null except for the salon's staff. */
  contractTerms: 'string | null',
  /** These two are null except for staff and for renters with a contract or an upcoming booking. */
  phone: 'string | null',
  entryInstructions: 'string | null',
});
export type Salon = typeof Salon.infer;
