import { describe, expect, test } from 'vitest';
import { buildTimeline, getDisplayStatus, type ApplicationProgress } from './progress';

const createdAt = '2027-01-04T10:00:00+09:00';
const offeredAt = '2027-01-05T10:00:00+09:00';
const signedAt = '2027-01-06T10:00:00+09:00';
const voidedAt = '2027-01-07T10:00:00+09:00';

const OFFER = { id: 'id', status: 'offered', offeredAt, signedAt: null, voidedAt: null } as const;
const VOID_OFFER = { ...OFFER, status: 'void', voidedAt } as const;
const SIGNED_CONTRACT = { ...OFFER, status: 'signed', signedAt } as const;
const VOID_CONTRACT = { ...SIGNED_CONTRACT, status: 'void', voidedAt } as const;

function listSteps(
  status: ApplicationProgress['status'],
  contract: ApplicationProgress['contract'],
  interview = null,
) {
  return buildTimeline({ status, contract, createdAt, interview }).map(
    ({ kind, state }) => `${kind}:${state}`,
  );
}

describe('getDisplayStatus', () => {
  test.each([
    ['contracted', SIGNED_CONTRACT, 'contracted'],
    ['contracted', VOID_CONTRACT, 'ended'],
    ['declined', VOID_CONTRACT, 'declined'],
    ['sent', VOID_OFFER, 'sent'],
  ] as const)('maps status %s with contract %j to %s', (status, contract, expected) => {
    expect(getDisplayStatus({ status, contract })).toBe(expected);
  });
});

describe('buildTimeline', () => {
  test('a new application is in review', () => {
    expect(listSteps('sent', null)).toEqual([
      'sent:done',
      'review:current',
      'contract:upcoming',
      'booking:upcoming',
    ]);
  });

  test.each([
    ['interview_scheduled', 'scheduled', ['interview:current', 'contract:upcoming']],
    ['interview_scheduled', 'done', ['interview:done', 'review:current']],
    ['sent', 'cancelled', ['interviewCancelled:stopped', 'review:current']],
  ] as const)(
    'status %s with a %s interview continues with %j',
    (status, interviewStatus, expected) => {
      expect(listSteps(status, null, { status: interviewStatus }).slice(1, 3)).toEqual(expected);
    },
  );

  test('an offer makes the signature the current step', () => {
    expect(listSteps('offered', OFFER)).toEqual([
      'sent:done',
      'signature:current',
      'booking:upcoming',
    ]);
  });

  test('a signature makes booking the current step', () => {
    expect(listSteps('contracted', SIGNED_CONTRACT)).toEqual([
      'sent:done',
      'offered:done',
      'signed:done',
      'bookable:current',
    ]);
  });

  test('a retracted offer stays in the history, and the review resumes', () => {
    expect(listSteps('sent', VOID_OFFER).slice(1, 4)).toEqual([
      'offered:done',
      'offerVoided:stopped',
      'review:current',
    ]);
  });

  test.each(['declined', 'withdrawn'] as const)(
    'a %s application has no upcoming step',
    (status) => {
      expect(listSteps(status, null)).toEqual(['sent:done', `${status}:stopped`]);
    },
  );

  test('an ended contract lists each event with its own time', () => {
    expect(
      buildTimeline({ status: 'contracted', contract: VOID_CONTRACT, createdAt, interview: null }),
    ).toEqual([
      { kind: 'sent', state: 'done', occurredAt: createdAt },
      { kind: 'offered', state: 'done', occurredAt: offeredAt },
      { kind: 'signed', state: 'done', occurredAt: signedAt },
      { kind: 'ended', state: 'stopped', occurredAt: voidedAt },
    ]);
  });
});
