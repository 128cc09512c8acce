import { expect, test } from 'vitest';
import { SAMPLE_TERMS } from './sample-terms';
import { findSetupStep } from './setup-step';

const SEAT = { id: 'seat', salonId: 'salon', label: 'A', active: true };
const COMPLETE_SALON = {
  seats: [SEAT],
  hours: [{ weekday: 1, open: '09:00', close: '21:00' }],
  photos: ['/photo'],
  contractTerms: 'Our own terms',
};

test.each([
  ['nothing', { seats: [], hours: [], photos: [] }, 'seats'],
  ['only a deactivated seat', { seats: [{ ...SEAT, active: false }] }, 'seats'],
  ['no hours and no photo', { hours: [], photos: [] }, 'hours'],
  ['no photo', { photos: [] }, 'photos'],
  ['the sample terms', { contractTerms: SAMPLE_TERMS.ja }, 'terms'],
  ['everything', {}, null],
])('finds the setup step of a salon with %s', (_description, fields, expected) => {
  expect(findSetupStep({ ...COMPLETE_SALON, ...fields })).toBe(expected);
});
