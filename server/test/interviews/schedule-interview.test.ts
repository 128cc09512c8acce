import { expect } from 'vitest';
import { applyToSalon, createHairdresser, createSalon } from '../support/builders';
import { test } from '../support/fixtures';
import { toJst } from '../support/test-clock';

test('scheduling an interview moves the application to interview_scheduled', async ({ server }) => {
  const salon = await createSalon(server);
  const hairdresser = await createHairdresser(server);
  const applicationId = await applyToSalon(hairdresser, salon);
  const input = { startAt: toJst('2027-01-08 14:05'), durationMin: 45 };

  await salon.staff.post(`/applications/${applicationId}/interviews`, input);

  const response = await hairdresser.get(`/applications/${applicationId}`);
  expect(response.body).toMatchObject({
    status: 'interview_scheduled',
    interview: { ...input, status: 'scheduled' },
  });
});
