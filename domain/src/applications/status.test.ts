import { expect, test } from 'vitest';
import { canTransition } from './status';

const STATUSES = [
  'sent',
  'interview_scheduled',
  'offered',
  'contracted',
  'declined',
  'withdrawn',
] as const;

test.each([
  ['sent', ['interview_scheduled', 'offered', 'declined', 'withdrawn']],
  ['interview_scheduled', ['sent', 'interview_scheduled', 'offered', 'declined', 'withdrawn']],
  ['offered', ['sent', 'interview_scheduled', 'contracted', 'declined', 'withdrawn']],
  ['contracted', ['declined']],
  ['declined', []],
  ['withdrawn', []],
] as const)('%s may become %j', (status, expected) => {
  expect(STATUSES.filter((target) => canTransition(status, target))).toEqual(expected);
});
