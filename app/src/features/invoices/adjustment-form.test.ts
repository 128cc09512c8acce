import { createValidator } from '@stylist/domain/validation/validate';
import { expect, test } from 'vitest';
import { AdjustmentForm, toAdjustmentValues } from './adjustment-form';

const validate = createValidator(AdjustmentForm);

test.for([800, -800])(
  'an adjustment of %i yen survives a round trip through the form',
  (amountYen) => {
    const adjustment = { description: '材料費', amountYen };

    expect(validate(toAdjustmentValues(adjustment))).toEqual({ isValid: true, value: adjustment });
  },
);

test('a typed minus sign is refused, so that it cannot turn a deduction into a charge', () => {
  expect(validate({ kind: 'deduction', description: '値引き', amountYen: '-500' })).toMatchObject({
    errors: [{ field: 'amountYen', code: 'out_of_range' }],
  });
});
