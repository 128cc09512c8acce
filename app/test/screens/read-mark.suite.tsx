import { expect, jest, test } from '@jest/globals';
import { createRenter, createSalon } from '@stylist/server/test/support/builders';
import { sendMessages } from '@stylist/server/test/support/chat';
import { waitFor } from '@testing-library/react-native';
import { ExpoFetchModule } from '../native-mocks/fetch';
import { launchAppAs } from '../support/launch-app';
import { server } from '../support/shared-server';

function failNextReadMark() {
  const { prototype } = ExpoFetchModule.NativeRequest;
  const startRequest = prototype.start;
  const spy = jest.spyOn(prototype, 'start').mockImplementation(function (url, ...options) {
    if (!url.endsWith('/read')) return startRequest.call(this, url, ...options);
    spy.mockRestore();
    return Promise.reject(new Error('Connection reset'));
  });
}

test('a failed read mark is retried without a new message', async () => {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  const threadId = `${salon.id}:${renter.id}`;
  await sendMessages(server, salon.staff, threadId, ['こんにちは']);
  failNextReadMark();

  await launchAppAs(server, renter, `/threads/${threadId}`);

  await waitFor(async () => {
    expect((await renter.get(`/threads/${threadId}`)).body.unreadCount).toBe(0);
  });
});
