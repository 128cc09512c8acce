import { DAY_MS, SECOND_MS } from '@stylist/domain/time/jst';
import { describe, expect } from 'vitest';
import { listItems, sendChatMessage } from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import { applyToSalon, createSalon, signUpUser, type TestUser } from '../support/builders';
import { findTablesContaining } from '../support/database-rows';
import { interleaveRequests } from '../support/interleave-requests';
import { test as rentalTest } from '../support/rental-fixtures';
import { getOutcome } from '../support/responses';
import { PASSWORD } from '../support/sample-inputs';

const test = rentalTest.extend<{
  /** Staff without a salon. */
  newcomer: TestUser;
  invitation: { id: string; code: string };
}>({
  newcomer: async ({ server }, use) => use(await signUpUser(server, 'salon_staff')),
  invitation: async ({ salon }, use) =>
    use(await requireSuccess(salon.staff.post('/team/invitations'))),
});

function requestJoin(user: TestUser, code: string) {
  return user.post('/team/join', { code, displayName: '見本 次郎' });
}

function requestHandover(owner: TestUser, { id: userId }: TestUser) {
  return owner.put('/team/owner', { userId, password: PASSWORD });
}

function requestRemoval(user: TestUser, member: TestUser) {
  return user.delete(`/team/members/${member.id}`);
}

describe('an invitation', () => {
  test('adds a member, also when typed in lower case', async ({ salon, newcomer, invitation }) => {
    await requireSuccess(requestJoin(newcomer, invitation.code.toLowerCase()));

    expect((await newcomer.get('/team')).body).toMatchObject({
      members: [
        { id: salon.staff.id, isOwner: true },
        { id: newcomer.id, isOwner: false, displayName: '見本 次郎' },
      ],
      invitations: [],
    });
  });

  test('admits only one of two concurrent users', async ({ server, newcomer, invitation }) => {
    const otherNewcomer = await signUpUser(server, 'salon_staff');

    const outcomes = await interleaveRequests(server, {
      pauseAtTable: 'invitations',
      first: () => requestJoin(newcomer, invitation.code),
      second: () => requestJoin(otherNewcomer, invitation.code),
    });

    expect(outcomes).toEqual(['success', 'invalid_code']);
  });

  test('cannot be reused after a removal', async ({ salon, newcomer, invitation }) => {
    await requireSuccess(requestJoin(newcomer, invitation.code));
    await requireSuccess(requestRemoval(salon.staff, newcomer));

    expect(getOutcome(await requestJoin(newcomer, invitation.code))).toBe('invalid_code');
  });

  test.for([
    [3 * DAY_MS - SECOND_MS, 'success'],
    [3 * DAY_MS, 'invalid_code'],
  ] as const)(
    'after %i ms gives %s',
    async ([ageMs, outcome], { server, newcomer, invitation }) => {
      server.clock.advanceBy(ageMs);

      expect(getOutcome(await requestJoin(newcomer, invitation.code))).toBe(outcome);
    },
  );

  test('can be revoked', async ({ salon, newcomer, invitation }) => {
    await requireSuccess(salon.staff.delete(`/team/invitations/${invitation.id}`));

    expect(getOutcome(await requestJoin(newcomer, invitation.code))).toBe('invalid_code');
  });

  test('refuses staff of another salon and stays valid', async ({
    server,
    newcomer,
    invitation,
  }) => {
    const { staff } = await createSalon(server);

    expect(getOutcome(await requestJoin(staff, invitation.code))).toBe('already_in_salon');
    expect(getOutcome(await requestJoin(newcomer, invitation.code))).toBe('success');
  });

  test('is not stored in plain text', async ({ server, invitation: { code } }) => {
    expect(await findTablesContaining(server, code)).toEqual([]);
    expect(await findTablesContaining(server, code.replaceAll('-', ''))).toEqual([]);
  });
});

test('only the owner manages the team', async ({ salon, colleague, invitation }) => {
  const responses = [
    await colleague.post('/team/invitations'),
    await colleague.delete(`/team/invitations/${invitation.id}`),
    await requestRemoval(colleague, salon.staff),
    await requestHandover(colleague, colleague),
  ];

  expect(responses.map(getOutcome)).toEqual(Array(4).fill('owner_required'));
});

test('chat shows which colleague wrote', async ({ server, salon, colleague, renter }) => {
  const threadId = `${salon.id}:${renter.id}`;

  await sendChatMessage(server, colleague, threadId);

  expect(await listItems(renter, `/threads/${threadId}/messages`)).toMatchObject([
    { senderName: '受付 見本' },
  ]);
});

describe('removal', () => {
  test('leaves the account signed in, without the salon or its notifications', async ({
    salon,
    colleague,
    hairdresser,
  }) => {
    await applyToSalon(hairdresser, salon);

    await requireSuccess(requestRemoval(salon.staff, colleague));

    expect((await colleague.get('/me')).body).toMatchObject({ id: colleague.id, salonId: null });
    expect(await listItems(colleague, '/notifications')).toEqual([]);
  });

  test('of oneself is allowed for a colleague', async ({ colleague }) => {
    expect(getOutcome(await requestRemoval(colleague, colleague))).toBe('success');
  });

  test('of oneself is refused for the owner', async ({ salon: { staff } }) => {
    expect(getOutcome(await requestRemoval(staff, staff))).toBe('handover_required');
  });
});

describe('a handover', () => {
  test('moves the rights of the owner', async ({ salon, colleague }) => {
    await requireSuccess(requestHandover(salon.staff, colleague));

    expect(getOutcome(await salon.staff.post('/team/invitations'))).toBe('owner_required');
    expect(getOutcome(await requestRemoval(colleague, salon.staff))).toBe('success');
  });

  test('revokes the invitations of the previous owner', async ({
    salon,
    colleague,
    newcomer,
    invitation,
  }) => {
    await requireSuccess(requestHandover(salon.staff, colleague));

    expect(getOutcome(await requestJoin(newcomer, invitation.code))).toBe('invalid_code');
  });

  test('to a colleague who is leaving is refused', async ({ server, salon, colleague }) => {
    const outcomes = await interleaveRequests(server, {
      pauseAtTable: 'notifications',
      first: () => requestRemoval(colleague, colleague),
      second: () => requestHandover(salon.staff, colleague),
    });

    expect(outcomes).toEqual(['success', 'not_found']);
  });
});
