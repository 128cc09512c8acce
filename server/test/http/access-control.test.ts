import { describe, expect } from 'vitest';
import { buildSignature } from '../support/builders';
import { matchRefusal } from '../support/responses';
import { toJst } from '../support/test-clock';
import { test } from './refusal-fixtures';

type Requests = [request: string, body?: object][];

const PARTY_REQUESTS: Requests = [
  ['GET /applications/{application}'],
  ['GET /contracts/{contract}'],
  ['GET /contracts/{contract}/pdf'],
  ['POST /contracts/{contract}/void'],
  ['GET /bookings/{booking}'],
  ['POST /bookings/{booking}/cancel', { reason: '都合により' }],
];

const HAIRDRESSER_REQUESTS: Requests = [
  ['POST /applications/{application}/withdraw'],
  ['POST /contracts/{contract}/sign', buildSignature()],
];

const STAFF_REQUESTS: Requests = [
  ['PATCH /salons/{salon}', { pricePerSlotYen: 1 }],
  ['POST /salons/{salon}/seats', { label: 'C' }],
  ['PATCH /seats/{seat}', { label: 'C' }],
  ['GET /salons/{salon}/schedule?date=2027-01-15'],
  ['GET /salons/{salon}/bookings-outside-hours'],
  ['POST /applications/{application}/contract'],
  ['POST /applications/{application}/decline', { voidContract: true }],
  ['POST /blocks', { seatId: '{seat}', startAt: toJst('2027-01-15 15:00'), slots: 1 }],
  ['DELETE /blocks/{block}'],
];

const OWNED_RESOURCE_REQUESTS = [...PARTY_REQUESTS, ...HAIRDRESSER_REQUESTS, ...STAFF_REQUESTS];

const HAIRDRESSER_ONLY_REQUESTS: Requests = [
  ...HAIRDRESSER_REQUESTS,
  ['GET /me/profile'],
  ['PUT /me/profile'],
  ['POST /resume-photos'],
  ['POST /applications'],
];

const STAFF_ONLY_REQUESTS: Requests = [...STAFF_REQUESTS, ['POST /salons'], ['POST /salon-photos']];

describe.for([
  ['anonymous', 401, 'unauthenticated', OWNED_RESOURCE_REQUESTS],
  ['otherRenter', 404, 'not_found', [...PARTY_REQUESTS, ...HAIRDRESSER_REQUESTS]],
  ['otherStaff', 404, 'not_found', [...PARTY_REQUESTS, ...STAFF_REQUESTS]],
  ['staffWithoutSalon', 403, 'salon_required', [...PARTY_REQUESTS, ...STAFF_REQUESTS]],
  ['staff', 403, 'wrong_role', HAIRDRESSER_ONLY_REQUESTS],
  ['renter', 403, 'wrong_role', STAFF_ONLY_REQUESTS],
] as const)('%s gets %i %s', ([clientName, status, code, requests]) => {
  test.for(requests)('from %s', async ([request, body], { sendExpectingNoWrites }) => {
    const response = await sendExpectingNoWrites(clientName, request, body);

    expect(response).toMatchObject(matchRefusal(status, code));
  });
});
