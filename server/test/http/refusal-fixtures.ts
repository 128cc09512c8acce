import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createBooking, createRenter, createSalon, signUpUser } from '../support/builders';
import { snapshotTables } from '../support/database-state';
import { test as serverTest } from '../support/fixtures';
import { requestBlock } from '../support/rental-fixtures';
import type { TestServer } from '../support/test-server';

async function createScenario(server: TestServer) {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  const clients = {
    renter,
    staff: salon.staff,
    staffWithoutSalon: await signUpUser(server, 'salon_staff'),
    anonymous: server.anonymous,
  };
  const ids: Record<string, string> = {
    salon: salon.id,
    seat: salon.seatId,
    application: renter.applicationId,
    contract: renter.contractId,
    booking: (await createBooking(renter, salon.seatId, '2027-01-15 10:00')).id,
    block: (await requireSuccess(requestBlock(salon, '2027-01-15 12:00'))).id,
  };
  let latestTables = await snapshotTables(server);

  const substituteIds = (text: string) => text.replace(/\{(\w+)\}/g, (_match, name) => ids[name]);

  /**
   * Sends `request`, such as `GET /salons/{salon}`, and asserts that it changed no table.
   * Placeholders in the path and in `body` are replaced by the ids of the scenario.
   */
  return async (
    clientName: keyof typeof clients,
    request: string,
    body?: unknown,
    headers = {},
  ) => {
    const [method, path] = substituteIds(request).split(' ');
    const bodyText = typeof body === 'object' ? substituteIds(JSON.stringify(body)) : body;
    const tablesBefore = latestTables;
    const response = await clients[clientName].send(method, path, bodyText, headers);
    latestTables = await snapshotTables(server);
    expect(latestTables).toEqual(tablesBefore);
    return response;
  };
}

/** One scenario serves a whole file, because refused requests leave it unchanged. */
export const test = serverTest.extend<{
  sendExpectingNoWrites: Awaited<ReturnType<typeof createScenario>>;
}>({
  sendExpectingNoWrites: [
    async ({ fileServer }, use) => use(await createScenario(fileServer)),
    { scope: 'file' },
  ],
});
