import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { applyToSalon, createOffer } from '../support/builders';
import { countOutcomes, matchFieldError, matchRefusal } from '../support/responses';
import { TEST_START, TODAY, toJst } from '../support/test-clock';
import { test as interviewTest, listNotificationKinds, TOMORROW_INPUT } from './fixtures';

const test = interviewTest.extend<{ applicationId: string }>({
  applicationId: async ({ hairdresser, salon }, use) => use(await applyToSalon(hairdresser, salon)),
});

function requestInterview(user, applicationId, fields = {}, headers = {}) {
  return user.post(
    `/applications/${applicationId}/interviews`,
    { ...TOMORROW_INPUT, ...fields },
    headers,
  );
}

test('scheduling moves the application to interview_scheduled', async ({
  salon,
  hairdresser,
  applicationId,
}) => {
  await requestInterview(salon.staff, applicationId);

  const response = await hairdresser.get(`/applications/${applicationId}`);
  expect(response.body).toMatchObject({
    status: 'interview_scheduled',
    interview: { ...TOMORROW_INPUT, status: 'scheduled' },
  });
});

test('scheduling notifies the hairdresser', async ({ salon, hairdresser, applicationId }) => {
  await requestInterview(salon.staff, applicationId);

  expect(await listNotificationKinds(hairdresser)).toEqual(['interview_scheduled']);
});

test('an interview may start at the next minute', async ({ salon, applicationId }) => {
  const response = await requestInterview(salon.staff, applicationId, {
    startAt: toJst(`${TODAY} 09:01`),
  });

  expect(response.status).toBe(201);
});

test.for([
  [TEST_START, 'time_in_past'],
  [toJst(`${TODAY} 12:00:30`), 'time_format'],
])('startAt %s is refused with %s', async ([startAt, code], { salon, applicationId }) => {
  const response = await requestInterview(salon.staff, applicationId, { startAt });

  expect(response).toMatchObject(matchFieldError('startAt', code));
});

test('a duration other than 30, 45 or 60 minutes is refused', async ({ salon, applicationId }) => {
  const response = await requestInterview(salon.staff, applicationId, { durationMin: 40 });

  expect(response.body.errors).toMatchObject([{ field: 'durationMin' }]);
});

test('two simultaneous requests schedule one interview', async ({ salon, applicationId }) => {
  const responses = await Promise.all([
    requestInterview(salon.staff, applicationId),
    requestInterview(salon.staff, applicationId),
  ]);

  expect(countOutcomes(responses)).toEqual({ success: 1, application_status_conflict: 1 });
});

test('a repeated Idempotency-Key returns the first interview', async ({ salon, applicationId }) => {
  const headers = { 'idempotency-key': randomUUID() };
  const first = await requestInterview(salon.staff, applicationId, {}, headers);

  const second = await requestInterview(salon.staff, applicationId, {}, headers);

  expect(second).toMatchObject({ status: 201, body: first.body });
});

test('an application with an offer gets no interview', async ({ salon, hairdresser }) => {
  const { applicationId } = await createOffer(hairdresser, salon);

  const response = await requestInterview(salon.staff, applicationId);

  expect(response).toMatchObject(matchRefusal(409, 'application_status_conflict'));
});

test('a second interview may follow one that is done', async ({ server, salon, interview }) => {
  server.clock.setTime(toJst(`${TODAY} 11:00`));

  expect((await requestInterview(salon.staff, interview.applicationId)).status).toBe(201);
});
