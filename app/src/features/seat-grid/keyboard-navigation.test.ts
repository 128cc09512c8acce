import { expect, test } from 'vitest';
import { buildDay, toTime } from '../../../test/support/grid-builders';
import { buildRows, findRowIndex } from './grid-rows';
import { getNextPosition } from './keyboard-navigation';

const day = buildDay({ windows: ['00:00-02:00', '18:00-23:00'], taken: ['19:00-20:00'] });
const rows = buildRows(day);

function getPosition(time: string) {
  return { rowIndex: findRowIndex(rows, toTime(time)), columnIndex: 0 };
}

test.each([
  ['ArrowDown', 'skips a closed period', '01:45', '18:00'],
  ['ArrowUp', 'skips a closed period', '18:00', '01:45'],
  ['ArrowDown', 'leaves an entry in one step', '19:00', '20:00'],
  ['ArrowUp', 'leaves an entry in one step', '19:45', '18:45'],
  ['ArrowUp', 'stays on the first row', '00:00', '00:00'],
  ['ArrowLeft', 'stays in the first column', '18:00', '18:00'],
  ['End', 'moves to the last row', '00:00', '22:45'],
])('%s %s', (key, _name, time, expectedTime) => {
  expect(getNextPosition(day.seats, rows, getPosition(time), key)).toEqual(
    getPosition(expectedTime),
  );
});

test('Tab is left to the browser', () => {
  expect(getNextPosition(day.seats, rows, getPosition('18:00'), 'Tab')).toBeNull();
});
