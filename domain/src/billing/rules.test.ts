import { expect, test } from 'vitest';
import { getDueDate, getReceivedYen } from './rules';

test.for([
  { issueDate: '2027-01-07', dueDay: 25, expected: '2027-01-25' },
  { issueDate: '2027-01-25', dueDay: 25, expected: '2027-02-25' },
  { issueDate: '2027-02-01', dueDay: 31, expected: '2027-02-28' },
  { issueDate: '2028-01-31', dueDay: 30, expected: '2028-02-29' },
  { issueDate: '2027-12-20', dueDay: 5, expected: '2028-01-05' },
])(
  'issued on $issueDate with due day $dueDay is due on $expected',
  ({ issueDate, dueDay, expected }) => {
    expect(getDueDate(issueDate, dueDay)).toBe(expected);
  },
);

test('an overpayment counts as received in full', () => {
  const invoice = {
    totalYen: 1100,
    taxYen: 100,
    prepaidYen: 2000,
    paidAt: '2027-01-07T09:00:00+09:00',
  };

  expect(getReceivedYen(invoice)).toBe(2000);
});
