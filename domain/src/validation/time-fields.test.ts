import { expect, test } from 'vitest';
import { EndTimeField, SlotInstantField, StartTimeField } from './time-fields';
import { createValidator } from './validate';

const validateStartTime = createValidator(StartTimeField);
const validateInstant = createValidator(SlotInstantField);

test.each(['09:15', '9:15', '９：１５', ' 9:15 '])('reads the time %j as 09:15', (input) => {
  expect(validateStartTime(input)).toEqual({ isValid: true, value: '09:15' });
});

test.each([
  ['', 'required'],
  ['9:10', 'not_slot_boundary'],
  ['9:60', 'time_format'],
  [':15', 'time_format'],
  ['24:00', 'time_format'],
])('refuses the start time %j as %s', (input, code) => {
  expect(validateStartTime(input)).toMatchObject({ errors: [{ code }] });
});

test('an end time may be 24:00 but no later', () => {
  const validateEndTime = createValidator(EndTimeField);

  expect(validateEndTime('24:00').isValid).toBe(true);
  expect(validateEndTime('24:15').isValid).toBe(false);
});

test.each(['2027-01-08T10:00+09:00', '2027-01-08T01:00:00.000Z', '2027-01-08T06:45:00+05:45'])(
  'converts %s to JST',
  (input) => {
    expect(validateInstant(input)).toEqual({ isValid: true, value: '2027-01-08T10:00:00+09:00' });
  },
);

test.each(['2027-01-08', '2027-01-08T10:00', '2027-01-08T25:00Z', '2027-01-08T10:00:00.001Z'])(
  'refuses %s as the start of a slot',
  (input) => {
    expect(validateInstant(input).isValid).toBe(false);
  },
);
