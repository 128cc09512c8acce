import { describe, expect, test } from 'vitest';
import { DISPLAYED_WEEKDAYS, groupWeeklyHours, replaceDailyHours } from './weekly-hours';

const DAYTIME = { open: '09:00', close: '21:00' };
const OVERNIGHT = { open: '18:00', close: '02:00' };

function buildHours(weekdays: number[], hours = DAYTIME) {
  return weekdays.map((weekday) => ({ weekday, ...hours }));
}

describe('groupWeeklyHours', () => {
  test('joins consecutive weekdays with equal hours, from Monday to Sunday', () => {
    const weeklyHours = [...buildHours([1, 2, 3, 4, 5]), ...buildHours([0, 6], OVERNIGHT)];

    expect(groupWeeklyHours(weeklyHours)).toEqual([
      { firstWeekday: 1, lastWeekday: 5, hours: DAYTIME },
      { firstWeekday: 6, lastWeekday: 0, hours: OVERNIGHT },
    ]);
  });

  test('does not join equal hours across a closed weekday', () => {
    expect(groupWeeklyHours(buildHours([0, 1, 3, 4, 5, 6]))).toEqual([
      { firstWeekday: 1, lastWeekday: 1, hours: DAYTIME },
      { firstWeekday: 2, lastWeekday: 2, hours: null },
      { firstWeekday: 3, lastWeekday: 0, hours: DAYTIME },
    ]);
  });
});

describe('replaceDailyHours', () => {
  test('removes the entry of a weekday that is set to null', () => {
    expect(replaceDailyHours(buildHours([1, 2]), [1], null)).toEqual(buildHours([2]));
  });

  test('inserts a reopened weekday in weekday order', () => {
    expect(replaceDailyHours(buildHours([0, 2]), [1], DAYTIME)).toEqual(buildHours([0, 1, 2]));
  });

  test('sets open and closed weekdays alike when given every weekday', () => {
    expect(replaceDailyHours(buildHours([1]), DISPLAYED_WEEKDAYS, OVERNIGHT)).toEqual(
      buildHours([0, 1, 2, 3, 4, 5, 6], OVERNIGHT),
    );
  });
});
