import { describe, expect } from 'vitest';
import { RENTER_BANK } from '../support/populated-salon';
import { getOutcome } from '../support/responses';
import { SIGNED_IN_OUTSIDERS, SIGNED_OUT_OUTSIDERS, test, WRONG_SECRETS } from './access-scenario';
import { CLASSIFIED_ROUTES, type Audience } from './route-classification';

const OUTSIDERS = [...SIGNED_OUT_OUTSIDERS, ...SIGNED_IN_OUTSIDERS];

const ROLE_REFUSALS: Record<string, Partial<Record<Audience, string>> | undefined> = {
  otherRenter: { staff: 'wrong_role', salon: 'wrong_role' },
  otherStaff: { hairdresser: 'wrong_role' },
  removedColleague: { hairdresser: 'wrong_role', salon: 'salon_required', party: 'salon_required' },
};

/** Private requests that are refused with another code than `not_found`. */
const PRIVATE_REFUSALS: Record<string, string | undefined> = {
  'POST /interviews/{interview}/token': 'room_not_open',
};

/** Returns undefined if `outsider` may send the request. */
function getExpectedRefusal(
  { request, audience, scope }: (typeof CLASSIFIED_ROUTES)[number],
  outsider: string,
) {
  if (audience === 'public') return undefined;
  const roleRefusals = ROLE_REFUSALS[outsider];
  if (!roleRefusals) return 'unauthenticated';
  if (scope !== 'private') return roleRefusals[audience];
  return roleRefusals[audience] ?? PRIVATE_REFUSALS[request] ?? 'not_found';
}

/** `GET /salons/{salon}?date=2027-01-15` becomes `GET /salons/{}`. */
function toOperationKey(request: string) {
  return request.replace(/\?.*/, '').replace(/\{\w+\}/g, '{}');
}

test('classifies exactly the operations of the OpenAPI document', async ({ server }) => {
  const { paths } = await (await fetch(`${server.origin}/api/openapi.json`)).json();
  const operations = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => toOperationKey(`${method.toUpperCase()} ${path}`)),
  );

  const classified = CLASSIFIED_ROUTES.map(({ request }) => toOperationKey(request));

  expect(classified.sort()).toEqual(operations.sort());
});

describe.for(CLASSIFIED_ROUTES.map((route) => [route.request, route] as const))(
  '%s',
  ([, route]) => {
    test.for(route.owners)('succeeds for %s', async (owner, { scenario }) => {
      expect(getOutcome(await scenario.sendRequest(owner, route))).toBe('success');
    });

    for (const outsider of OUTSIDERS) {
      const expectedRefusal = getExpectedRefusal(route, outsider);
      if (expectedRefusal) {
        test(`refuses ${outsider} with ${expectedRefusal} and writes nothing`, async ({
          scenario,
        }) => {
          const { body, changedRows } = await scenario.sendRequest(outsider, route);

          expect(body).toEqual({
            code: expectedRefusal,
            status: expect.any(Number),
            title: expect.any(String),
          });
          expect(changedRows).toEqual([]);
        });
      } else if (route.scope === 'secret') {
        test(`refuses ${outsider} with a wrong secret and writes nothing`, async ({ scenario }) => {
          const { status, changedRows } = await scenario.sendRequest(
            outsider,
            route,
            WRONG_SECRETS,
          );

          expect([401, 404, 422]).toContain(status);
          expect(changedRows).toEqual([]);
        });
      } else {
        test(`lets ${outsider} neither read nor write the data of others`, async ({ scenario }) => {
          const response = await scenario.sendRequest(outsider, route);

          expect(response.status).toBeLessThan(500);
          expect(scenario.findViolations(outsider, response)).toEqual([]);
        });
      }
    }
  },
);

describe('the violation check', () => {
  test('detects a read of protected data', async ({ scenario }) => {
    const response = await scenario.sendRequest('renter', { request: 'GET /me/profile' });

    expect(scenario.findViolations('otherRenter', response)).toContain(RENTER_BANK.accountNo);
  });

  test('detects a write of protected data', async ({ scenario }) => {
    const response = await scenario.sendRequest('staff', { request: 'DELETE /blocks/{block}' });

    expect(scenario.findViolations('otherStaff', response)).toContainEqual(
      expect.stringMatching(/^seat_times /),
    );
  });
});

test('of all responses to a salon, only the signed contract has the bank details of its renter', async ({
  scenario,
}) => {
  const revealingRequests = [];
  for (const route of CLASSIFIED_ROUTES.filter(({ scope }) => scope !== 'secret')) {
    const { text } = await scenario.sendRequest('staff', route);
    if (Object.values(RENTER_BANK).some((value) => text.includes(value)))
      revealingRequests.push(route.request);
  }

  expect(revealingRequests).toEqual([
    'GET /contracts/{contract}',
    'GET /contracts/{contract}/pdf',
    'POST /contracts/{contract}/void',
  ]);
});
