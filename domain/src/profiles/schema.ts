import { type } from 'arktype';
import { definePhotoUrl } from '../files/schema';
import { removeSpaces, toHalfWidth, toKatakana } from '../text/normalize';
import { rejectField } from '../validation/field-errors';
import { defineInteger, definePatternText, defineText } from '../validation/text-fields';
import { defineTypedDate, OptionalTypedMonth } from '../validation/time-fields';
import { ContractDetails, ContractDetailsInput } from './contract-details';

export const INTRO_MAX_LENGTH = 1000;
export const MAX_HISTORY_ENTRIES = 30;

const Name = defineText({ maxLength: 100 });

const KanaName = definePatternText({
  normalize: toKatakana,
  // U+30A1 to U+30FE: katakana including ヴ and ヶ, then ・, ー and the iteration marks.
  pattern: /^[ァ-ヾ ]+$/,
  errorCode: 'kana_format',
}).pipe(Name);

const LicenceNo = definePatternText({
  normalize: (input) => removeSpaces(toHalfWidth(input)).replace(/^第|号$/g, ''),
  pattern: /^\d{1,10}$/,
  errorCode: 'licence_format',
});

const HistoryEntryInput = type({
  place: defineText({ maxLength: 100 }),
  role: defineText({ maxLength: 100 }),
  from: defineTypedDate('month'),
  'to?': OptionalTypedMonth,
}).pipe(({ place, role, from, to = null }, traversal) =>
  to !== null && to < from
    ? rejectField(traversal, { code: 'end_before_start' }, ['to'])
    : { place, role, from, to },
);

export const ProfileInput = type({
  name: Name,
  nameKana: KanaName,
  birthDate: defineTypedDate('day'),
  licenceNo: LicenceNo,
  yearsExperience: defineInteger({ min: 0, max: 80, unit: /(年|years?)$/ }),
  specialties: defineText({ maxLength: 30 }).array().atMostLength(20),
  history: HistoryEntryInput.array().atMostLength(MAX_HISTORY_ENTRIES),
  intro: defineText({ maxLength: INTRO_MAX_LENGTH, allowEmpty: true, multiline: true }),
  /** Omitting `photoUrl` or `contractDetails` keeps the stored value; null removes it. */
  'photoUrl?': definePhotoUrl('resume_photo').or('null'),
  'contractDetails?': ContractDetailsInput.or('null'),
});
export type ProfileInput = typeof ProfileInput.infer;

export const HistoryEntry = type({
  place: 'string',
  role: 'string',
  from: 'string',
  to: 'string | null',
});
export type HistoryEntry = typeof HistoryEntry.infer;

/** The part of a profile that salons receive with an application. */
export const Resume = type({
  name: 'string',
  nameKana: 'string',
  birthDate: 'string',
  licenceNo: 'string',
  yearsExperience: 'number.integer',
  specialties: 'string[]',
  history: HistoryEntry.array(),
  intro: 'string',
  photoUrl: 'string | null',
});
export type Resume = typeof Resume.infer;

export const Profile = Resume.merge({
  resumeVersion: 'number.integer',
  contractDetails: ContractDetails.or('null'),
});
export type Profile = typeof Profile.infer;
