import { DAY_MS } from '@stylist/domain/time/jst';
import { describe, expect, test } from 'vitest';
import { buildDay, toRange, toTime } from '../../../test/support/grid-builders';
import type { GridDay } from './grid-day';
import { EMPTY_SELECTION_STATE, reduceSelection, type SelectionAction } from './selection';

function tapCell(time: string, seatId = 'A'): SelectionAction {
  return { type: 'tap', seatId, time: toTime(time) };
}

function resizeTo(slots: number): SelectionAction {
  return { type: 'resize', slots };
}

function applyActions(day: GridDay, ...actions: SelectionAction[]) {
  return actions.reduce(
    (state, action) => reduceSelection(day, state, action),
    EMPTY_SELECTION_STATE,
  );
}

function buildState(range: string, limit: string | null = null, seatId = 'A') {
  return { selection: { seatId, range: toRange(range) }, limit };
}

const day = buildDay({ taken: ['12:00-13:00'] });
const alwaysOpenDay = buildDay({ windows: ['00:00-47:45'] });

describe('a tap', () => {
  test.each([
    ['on a free cell selects one slot', ['10:00'], buildState('10:00-10:15')],
    ['on a later cell extends through it', ['10:00', '11:00'], buildState('10:00-11:15')],
    ['inside the selection shortens it', ['10:00', '11:00', '10:15'], buildState('10:00-10:30')],
    ['on an earlier cell starts again', ['10:00', '09:30'], buildState('09:30-09:45')],
    ['just before taken time reports no limit', ['11:00', '11:45'], buildState('11:00-12:00')],
    [
      'beyond taken time stops there',
      ['11:00', '14:00'],
      buildState('11:00-12:00', 'stopped_at_taken'),
    ],
    [
      'repeated beyond taken time starts again',
      ['11:00', '14:00', '14:00'],
      buildState('14:00-14:15'),
    ],
    [
      'on earlier taken time keeps the selection',
      ['14:00', '12:00'],
      buildState('14:00-14:15', 'taken'),
    ],
    ['on closed time selects nothing', ['08:00'], { selection: null, limit: 'closed' }],
  ])('%s', (_name, times, expected) => {
    expect(applyActions(day, ...times.map((time) => tapCell(time)))).toEqual(expected);
  });

  test('on another seat starts again', () => {
    expect(applyActions(day, tapCell('10:00'), tapCell('11:00', 'B'))).toEqual(
      buildState('11:00-11:15', null, 'B'),
    );
  });

  test.each([
    ['09:00', 'too_soon'],
    ['09:15', null],
  ])('at 8:50 on %s has the limit %s', (time, expected) => {
    expect(applyActions(buildDay({ now: toTime('08:50') }), tapCell(time)).limit).toBe(expected);
  });

  test('starts again if the selection has been taken meanwhile', () => {
    const state = applyActions(day, tapCell('10:00'));
    const refetchedDay = buildDay({ taken: ['10:00-10:30'] });

    expect(reduceSelection(refetchedDay, state, tapCell('11:00'))).toEqual(
      buildState('11:00-11:15'),
    );
  });
});

describe('on the last bookable date', () => {
  const lastDay = buildDay({ windows: ['18:00-26:00'], now: toTime('12:00') - 60 * DAY_MS });

  test('a selection extends past midnight', () => {
    expect(applyActions(lastDay, tapCell('23:00'), tapCell('24:45'))).toEqual(
      buildState('23:00-25:00'),
    );
  });

  test('a selection cannot start after midnight', () => {
    expect(applyActions(lastDay, tapCell('24:00'))).toEqual({ selection: null, limit: 'too_far' });
  });
});

describe('resizing', () => {
  test('keeps at least one slot', () => {
    expect(applyActions(day, tapCell('10:00'), resizeTo(-3))).toEqual(buildState('10:00-10:15'));
  });

  test('stops at closing time', () => {
    expect(applyActions(day, tapCell('20:00'), resizeTo(8))).toEqual(
      buildState('20:00-21:00', 'stopped_at_closing'),
    );
  });

  test('stops at 96 slots', () => {
    expect(applyActions(alwaysOpenDay, tapCell('23:45'), resizeTo(97))).toEqual(
      buildState('23:45-47:45', 'stopped_at_max_length'),
    );
  });
});

describe('a move', () => {
  function moveTo(time: string): SelectionAction {
    return { type: 'move', seatId: 'A', time: toTime(time), defaultSlots: 4 };
  }

  test('selects the default length without a selection', () => {
    expect(applyActions(day, moveTo('10:00'))).toEqual(buildState('10:00-11:00'));
  });

  test('keeps the length of the selection', () => {
    const state = applyActions(day, moveTo('10:00'), resizeTo(2), moveTo('10:15'));

    expect(state).toEqual(buildState('10:15-10:45'));
  });

  test('is shortened by taken time, and reports the limit', () => {
    const expected = buildState('11:30-12:00', 'stopped_at_taken');

    expect(applyActions(day, moveTo('11:30'))).toEqual(expected);
  });
});
