import { SECOND_MS } from '@stylist/domain/time/jst';
import { requireSuccess } from '@stylist/server/test/support/api-client';
import { applyToSalon, createHairdresser, signUpUser } from '@stylist/server/test/support/builders';
import { sendMessages } from '@stylist/server/test/support/chat';
import { test } from '@stylist/server/test/support/fixtures';
import { SAMPLE_SALON } from '@stylist/server/test/support/sample-inputs';
import type { TestServer } from '@stylist/server/test/support/test-server';
import { expect, vi } from 'vitest';
import { answerThreads, offerDueContracts, startReceptionist } from './receptionist';
import { toSampleEmail } from './samples/accounts';

const OFFER_DELAY_MS = 30 * SECOND_MS;

async function createApplication(server: TestServer, ownerEmail = toSampleEmail('omotesando')) {
  const owner = await signUpUser(server, 'salon_staff', { email: ownerEmail });
  const salon = await requireSuccess(owner.post('/salons', SAMPLE_SALON));
  const hairdresser = await createHairdresser(server);
  const path = `/applications/${await applyToSalon(hairdresser, salon)}`;
  return {
    getStatus: async () => (await hairdresser.get(path)).body.status,
    withdraw: () => requireSuccess(hairdresser.post(`${path}/withdraw`)),
  };
}

test('no contract is offered before 30 seconds', async ({ isolatedServer: server }) => {
  const application = await createApplication(server);
  server.clock.advanceBy(OFFER_DELAY_MS - 1);

  await offerDueContracts(server.deps, vi.fn());

  expect(await application.getStatus()).toBe('sent');
});

test('an application from before the start gets its offer at 30 seconds', async ({
  isolatedServer: server,
}) => {
  const application = await createApplication(server);
  const stopReceptionist = startReceptionist(server.deps, vi.fn());

  server.clock.advanceBy(OFFER_DELAY_MS);

  await expect.poll(application.getStatus).toBe('offered').finally(stopReceptionist);
});

test('an offer is printed once', async ({ isolatedServer: server }) => {
  await createApplication(server);
  server.clock.advanceBy(OFFER_DELAY_MS);
  const printLine = vi.fn();

  await offerDueContracts(server.deps, printLine);
  await offerDueContracts(server.deps, printLine);

  expect(printLine).toHaveBeenCalledExactlyOnceWith(expect.stringContaining(SAMPLE_SALON.name));
});

test("an application to a user's own salon gets no offer", async ({ isolatedServer: server }) => {
  const application = await createApplication(server, 'owner@example.com');
  server.clock.advanceBy(OFFER_DELAY_MS);

  await offerDueContracts(server.deps, vi.fn());

  expect(await application.getStatus()).toBe('sent');
});

test('a withdrawn application gets no offer', async ({ isolatedServer: server }) => {
  const application = await createApplication(server);
  await application.withdraw();
  server.clock.advanceBy(OFFER_DELAY_MS);

  await offerDueContracts(server.deps, vi.fn());

  expect(await application.getStatus()).toBe('withdrawn');
});

async function listMessagesAfterTwoPolls(server: TestServer, ownerEmail: string) {
  const owner = await signUpUser(server, 'salon_staff', { email: ownerEmail });
  const salon = await requireSuccess(owner.post('/salons', SAMPLE_SALON));
  const hairdresser = await signUpUser(server, 'hairdresser', { language: 'en' });
  const threadId = `${salon.id}:${hairdresser.id}`;
  await sendMessages(server, hairdresser, threadId, ['Hello']);
  await answerThreads(server.deps);
  await answerThreads(server.deps);
  return (await hairdresser.get(`/threads/${threadId}/messages`)).body.items;
}

test("a message to a sample salon gets one reply in the sender's language", async ({
  isolatedServer: server,
}) => {
  const messages = await listMessagesAfterTwoPolls(server, toSampleEmail('omotesando'));

  expect(messages).toMatchObject([
    { text: 'Hello' },
    { text: expect.stringMatching(/^Thank you/) },
  ]);
});

test("a message to a user's own salon gets no reply", async ({ isolatedServer: server }) => {
  const messages = await listMessagesAfterTwoPolls(server, 'owner@example.com');

  expect(messages).toHaveLength(1);
});
