import { expect } from '@playwright/test';
import { MINUTE_MS, toInstant } from '@stylist/domain/time/jst';
import { createInterview } from '@stylist/server/test/support/interview-builders';
import { test as interviewTest } from '../support/interview-fixtures';
import { expectVideoFlow, getConnectionStats, MEDIA_TIMEOUT } from '../support/webrtc';
import { startCoturn } from './coturn';

/** Runs in the page. It removes the direct paths, as the NAT of a mobile network does. */
function forceRelay() {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy: 'relay' });
    }
  };
}

const test = interviewTest.extend<{ coturn: Awaited<ReturnType<typeof startCoturn>> }>({
  async coturn({}, use, testInfo) {
    const coturn = await startCoturn(testInfo);
    await use(coturn);
    await coturn.stop();
  },

  async server({ server, coturn }, use) {
    await coturn.waitUntilListening();
    server.deps.config.turn = coturn.settings;
    // coturn checks the expiry of a credential against the real time.
    server.clock.setTime(toInstant(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS));
    await use(server);
  },

  async interview({ server, hairdresser, salon }, use) {
    await use(
      await createInterview(hairdresser, salon, toInstant(server.clock.now() + 5 * MINUTE_MS)),
    );
  },

  openApplicationAs: ({ openApplicationAs }, use) =>
    use(async (user) => {
      const page = await openApplicationAs(user);
      await page.evaluate(forceRelay);
      return page;
    }),
});

test('video flows both ways through the relay alone', async ({ call }) => {
  for (const page of [call.hairdresserPage, call.staffPage]) {
    const stats = await getConnectionStats(page);
    const { selectedCandidatePairId } = stats.find(({ type }) => type === 'transport');
    const { localCandidateId } = stats.find(({ id }) => id === selectedCandidatePairId);

    expect(stats.find(({ id }) => id === localCandidateId).candidateType).toBe('relay');
  }
});

test('an outage of the path shows “Reconnecting…”, and then both directions return', async ({
  coturn,
  call: { hairdresserPage, staffPage },
}) => {
  const getIceUsername = () =>
    staffPage.evaluate(
      () => window.peerConnections.at(-1).localDescription?.sdp.match(/ice-ufrag:(\S+)/)[1],
    );
  const initialUsername = await getIceUsername();

  coturn.suspend();
  await expect(hairdresserPage.getByText('Reconnecting…')).toBeVisible(MEDIA_TIMEOUT);
  // An ICE restart generates a new username.
  await expect.poll(getIceUsername, MEDIA_TIMEOUT).not.toBe(initialUsername);
  coturn.resume();

  await expect(hairdresserPage.getByText('Reconnecting…')).toBeHidden(MEDIA_TIMEOUT);
  await expectVideoFlow(hairdresserPage, staffPage);
});
