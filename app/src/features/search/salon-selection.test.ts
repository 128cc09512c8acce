import { MAX_SALONS_PER_APPLY } from '@stylist/domain/applications/schema';
import { expect, test } from 'vitest';
import { toggleSalon } from './salon-selection';

const FULL_SELECTION = Array.from({ length: MAX_SALONS_PER_APPLY }, (_salon, index) => ({
  id: String(index),
}));

test('appends a salon that is not selected', () => {
  expect(toggleSalon([{ id: 'a' }], { id: 'b' })).toEqual([{ id: 'a' }, { id: 'b' }]);
});

test('adds nothing to a full selection', () => {
  expect(toggleSalon(FULL_SELECTION, { id: 'extra' })).toEqual(FULL_SELECTION);
});

test('removes a selected salon, also from a full selection', () => {
  expect(toggleSalon(FULL_SELECTION, { id: '0' })).toEqual(FULL_SELECTION.slice(1));
});
