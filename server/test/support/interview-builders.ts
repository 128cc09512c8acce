import { requireSuccess } from './api-client';
import { applyToSalon, type TestSalon, type TestUser } from './builders';
import { TODAY, toJst } from './test-clock';

/** Applies and schedules an interview, by default 5 minutes after `TEST_START`, so its room is open. */
export async function createInterview(
  hairdresser: TestUser,
  salon: TestSalon,
  startAt = toJst(`${TODAY} 09:05`),
) {
  const applicationId = await applyToSalon(hairdresser, salon);
  return requireSuccess(
    salon.staff.post(`/applications/${applicationId}/interviews`, { startAt, durationMin: 30 }),
  );
}
