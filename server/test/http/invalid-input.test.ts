import { describe, expect } from 'vitest';
import { buildSignature } from '../support/builders';
import { matchFieldError, matchRefusal } from '../support/responses';
import {
  PASSWORD,
  SAMPLE_CONTRACT_DETAILS,
  SAMPLE_PROFILE,
  SAMPLE_SALON,
} from '../support/sample-inputs';
import { toJst } from '../support/test-clock';
import { test } from './refusal-fixtures';

const CREDENTIALS = { email: 'new@example.com', password: PASSWORD };
const SEAT_TIME = { seatId: '{seat}', startAt: toJst('2027-01-15 15:00'), slots: 4 };

const VALID_REQUESTS = [
  ['POST /auth/sign-up', 'anonymous', { ...CREDENTIALS, role: 'hairdresser', language: 'en' }],
  ['POST /auth/sign-in', 'anonymous', CREDENTIALS],
  ['POST /auth/refresh', 'anonymous', { refreshToken: 'token' }],
  ['PATCH /me', 'renter', { language: 'en' }],
  ['PUT /me/profile', 'renter', { ...SAMPLE_PROFILE, photoUrl: null, contractDetails: null }],
  ['POST /salons', 'staffWithoutSalon', { ...SAMPLE_SALON, photos: [] }],
  ['PATCH /salons/{salon}', 'staff', SAMPLE_SALON],
  ['POST /salons/{salon}/seats', 'staff', { label: 'C' }],
  ['PATCH /seats/{seat}', 'staff', { label: 'C', active: true }],
  ['POST /applications', 'renter', { salonIds: ['{salon}'] }],
  ['POST /applications/{application}/decline', 'staff', { voidContract: true }],
  ['POST /applications/{application}/contract', 'staff', { terms: '特約' }],
  ['POST /contracts/{contract}/sign', 'renter', { ...buildSignature(), saveDetails: true }],
  ['POST /contracts/{contract}/void', 'staff', { expectedStatus: 'signed' }],
  ['POST /bookings', 'renter', { ...SEAT_TIME, expectedPriceYen: 2000 }],
  ['POST /bookings/{booking}/cancel', 'staff', { reason: '点検' }],
  ['POST /blocks', 'staff', { ...SEAT_TIME, note: '点検' }],
] as const;

describe.for(VALID_REQUESTS)('%s', ([request, clientName, validBody]) => {
  test.for(Object.entries(validBody))(
    'names %s if it has a wrong type or size',
    async ([field, validValue], { sendExpectingNoWrites }) => {
      const invalidValues = [null, 1.5, 'x'.repeat(30_001)].filter((value) => value !== validValue);
      for (const value of invalidValues) {
        const response = await sendExpectingNoWrites(clientName, request, {
          ...validBody,
          [field]: value,
        });

        expect(response).toMatchObject(
          matchRefusal(422, 'validation_failed', { errors: [{ field }] }),
        );
      }
    },
  );
});

test.for([
  ['startAt', '2027-01-15T15:10:00+09:00', 'not_slot_boundary'],
  ['startAt', '2027-01-15T15:00:01+09:00', 'not_slot_boundary'],
  ['startAt', '2027-01-15T15:00:00', 'invalid'],
  ['startAt', '2027-02-30T15:00:00+09:00', 'invalid'],
  ['slots', 0, 'invalid'],
  ['slots', 97, 'invalid'],
  ['slots', '4', 'invalid'],
  ['seatId', undefined, 'required'],
] as const)(
  'refuses a booking with %s %j as %s',
  async ([field, value, code], { sendExpectingNoWrites }) => {
    const response = await sendExpectingNoWrites('renter', 'POST /bookings', {
      ...SEAT_TIME,
      [field]: value,
    });

    expect(response).toMatchObject(matchFieldError(field, code));
  },
);

test.for([
  ['a NUL', '見本\u0000'],
  ['a lone surrogate', '見本\uD842'],
])('refuses %s, which PostgreSQL cannot store', async ([, address], { sendExpectingNoWrites }) => {
  const body = { ...SAMPLE_PROFILE, contractDetails: { ...SAMPLE_CONTRACT_DETAILS, address } };

  const response = await sendExpectingNoWrites('renter', 'PUT /me/profile', body);

  expect(response).toMatchObject(matchFieldError('contractDetails.address', 'control_character'));
});

test.for([
  ['/salons?prefecture=Tokyo', 'prefecture'],
  ['/salons?city=%00', 'city'],
  ['/salons?city=a&city=b', 'city'],
  ['/salons?date=2027-02-30', 'date'],
  ['/salons?start=10:00', 'date'],
  ['/salons?date=2027-01-15&start=10:10', 'start'],
  ['/salons?date=2027-01-15&slots=97', 'slots'],
  ['/salons?date=2027-01-15&slots=four', 'slots'],
  ['/salons/1', 'id'],
  ['/salons/{salon}/availability', 'date'],
  ['/salons/{salon}/availability?date=9999-12-31', 'date'],
  ['/bookings?cursor=2', 'cursor'],
  ['/bookings?period=all', 'period'],
])('GET %s names %s', async ([path, field], { sendExpectingNoWrites }) => {
  const response = await sendExpectingNoWrites('renter', `GET ${path}`);

  expect(response).toMatchObject(matchRefusal(422, 'validation_failed', { errors: [{ field }] }));
});

test.for([
  ['truncated JSON', '{"name":', 'application/json', 400, 'malformed_request'],
  ['an empty body', '', 'application/json', 400, 'malformed_request'],
  ['null', 'null', 'application/json', 422, 'validation_failed'],
  ['a string', '"name"', 'application/json', 422, 'validation_failed'],
  ['an array', '[{"name":"x"}]', 'application/json', 422, 'validation_failed'],
  ['a form', 'name=x', 'application/x-www-form-urlencoded', 415, 'unsupported_media_type'],
  ['plain text', '{"name":"x"}', 'text/plain', 415, 'unsupported_media_type'],
  ['an image', 'x', 'image/png', 415, 'unsupported_media_type'],
  ['300 kB', `{"name":"${'x'.repeat(300_000)}"}`, 'application/json', 413, 'payload_too_large'],
] as const)(
  'answers %s with a problem document',
  async ([, body, contentType, status, code], { sendExpectingNoWrites }) => {
    const response = await sendExpectingNoWrites('staff', 'PATCH /salons/{salon}', body, {
      'content-type': contentType,
    });

    expect(response).toMatchObject(matchRefusal(status, code));
    expect(response.headers.get('content-type')).toContain('application/problem+json');
  },
);

test.for([
  ['GET /unknown', 404, 'not_found'],
  ['GET /salons/00000000-0000-4000-8000-000000000000', 404, 'not_found'],
  ['GET /salons/%E3%81', 400, 'malformed_request'],
] as const)('%s gets %i %s', async ([request, status, code], { sendExpectingNoWrites }) => {
  expect(await sendExpectingNoWrites('renter', request)).toMatchObject(matchRefusal(status, code));
});

test('names an oversize Idempotency-Key', async ({ sendExpectingNoWrites }) => {
  const response = await sendExpectingNoWrites('renter', 'POST /bookings', SEAT_TIME, {
    'idempotency-key': 'k'.repeat(201),
  });

  expect(response).toMatchObject(matchFieldError('Idempotency-Key', 'invalid'));
});

test('ignores undeclared properties that are named like columns', async ({
  sendExpectingNoWrites,
}) => {
  const body = { id: '{seat}', ownerId: '{seat}', createdAt: toJst('2020-01-01 00:00') };

  const response = await sendExpectingNoWrites('staff', 'PATCH /salons/{salon}', body);

  expect(response.status).toBe(200);
});
