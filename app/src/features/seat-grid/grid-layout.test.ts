import { expect, test } from 'vitest';
import { createLayout, getInitialOffset, getRevealingOffset, ROW_HEIGHT } from './grid-layout';

const PHONE_SIZE = { width: 320, height: 480 };
const layout = createLayout(PHONE_SIZE, 30, 96);

test.each([
  [1, 264],
  [3, 88],
  [4, 96],
])('%i seats on a small phone are %i px wide', (seatCount, expected) => {
  expect(createLayout(PHONE_SIZE, seatCount, 48).columnWidth).toBe(expected);
});

test('the grid opens two rows above the initial cell', () => {
  expect(getInitialOffset(layout, { rowIndex: 40, columnIndex: 0 })).toEqual({
    x: 0,
    y: 38 * ROW_HEIGHT,
  });
});

test('revealing a visible cell does not scroll', () => {
  const offset = { x: 50, y: 50 };
  expect(getRevealingOffset(layout, offset, { rowIndex: 5, columnIndex: 1 })).toEqual(offset);
});

test('revealing a distant cell brings it to the nearest edges', () => {
  expect(getRevealingOffset(layout, { x: 0, y: 0 }, { rowIndex: 19, columnIndex: 9 })).toEqual({
    x: 10 * layout.columnWidth - layout.viewport.width,
    y: 20 * ROW_HEIGHT - layout.viewport.height,
  });
});
