import {
  AdjustmentInput,
  MAX_ADJUSTMENT_YEN,
  type Adjustment,
} from '@stylist/domain/billing/invoice-schema';
import { defineInteger, YEN_UNIT } from '@stylist/domain/validation/text-fields';
import { type } from 'arktype';

export const ADJUSTMENT_KINDS = ['charge', 'deduction'] as const;

interface AdjustmentValues {
  kind: (typeof ADJUSTMENT_KINDS)[number];
  description: string;
  amountYen: string;
}

/** `kind` sets the sign, because the numeric keypad of iOS has no minus key. */
export const AdjustmentForm = AdjustmentInput.merge({
  kind: type.enumerated(...ADJUSTMENT_KINDS),
  amountYen: defineInteger({ min: 1, max: MAX_ADJUSTMENT_YEN, unit: YEN_UNIT }),
}).pipe(({ kind, description, amountYen }): Adjustment => ({
  description,
  amountYen: kind === 'deduction' ? -amountYen : amountYen,
}));

export function toAdjustmentValues(adjustment: Adjustment | undefined): AdjustmentValues {
  if (!adjustment) return { kind: 'charge', description: '', amountYen: '' };
  const { description, amountYen } = adjustment;
  return {
    kind: amountYen < 0 ? 'deduction' : 'charge',
    description,
    amountYen: String(Math.abs(amountYen)),
  };
}
