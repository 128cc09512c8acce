import { expect, type Page } from '@playwright/test';
import { TODAY, toJst } from '@stylist/server/test/support/test-clock';
import { joinInterview, test } from './support/interview-fixtures';
import { expectVideoFlow, getActiveTrackKinds, MEDIA_TIMEOUT } from './support/webrtc';

/** Advances the app's timers a second at a time, instead of waiting for them in real time. */
async function advanceClockUntil(page: Page, predicate: () => Promise<boolean>) {
  await expect(async () => {
    await page.clock.fastForward(1000);
    expect(await predicate()).toBe(true);
  }).toPass({ ...MEDIA_TIMEOUT, intervals: [50] });
}

test('mute and camera-off reach the other side', async ({
  call: { hairdresserPage, staffPage },
}) => {
  await hairdresserPage.getByRole('button', { name: 'Mute' }).click();
  await hairdresserPage.getByRole('button', { name: 'Stop video' }).click();

  await expect(staffPage.getByText('They’re muted')).toBeVisible();
  await expect(staffPage.getByText('Their camera is off')).toBeVisible();
  expect(await getActiveTrackKinds(hairdresserPage)).toEqual([]);

  await hairdresserPage.getByRole('button', { name: 'Start video' }).click();
  await expect(staffPage.getByText('Their camera is off')).toBeHidden();
  expect(await getActiveTrackKinds(hairdresserPage)).toEqual(['video']);
});

test('video flows again after a reload', async ({ call: { hairdresserPage, staffPage } }) => {
  await hairdresserPage.reload();

  await expectVideoFlow(hairdresserPage, staffPage);
});

test('a call continues through a server restart, and delivers a mute made during it', async ({
  server,
  call: { hairdresserPage, staffPage },
}) => {
  await server.stopListening();
  await hairdresserPage.getByRole('button', { name: 'Mute' }).click();
  await server.resumeListening();

  await expect(staffPage.getByText('They’re muted')).toBeVisible(MEDIA_TIMEOUT);
  await expectVideoFlow(hairdresserPage, staffPage);
});

test.describe('on a failing network', () => {
  test.use({ hasPageClock: true, requiresNewPages: true });

  test('a connection that fails shows “Reconnecting…” and is rebuilt', async ({
    call: { hairdresserPage, staffPage },
  }) => {
    const isStaffOfferer = await staffPage.evaluate(
      () => window.peerConnections.at(-1).localDescription.type === 'offer',
    );
    const [offerer, answerer] = isStaffOfferer
      ? [staffPage, hairdresserPage]
      : [hairdresserPage, staffPage];

    await answerer.evaluate(() => window.peerConnections.at(-1).close());

    await expect(offerer.getByText('Reconnecting…')).toBeVisible(MEDIA_TIMEOUT);
    await advanceClockUntil(offerer, () =>
      offerer.evaluate(() => window.peerConnections.length > 1),
    );
    await expectVideoFlow(offerer, answerer);
  });

  test('packet loss lowers the quality and shows “Reconnecting…” until it ends', async ({
    call: { hairdresserPage: page },
  }) => {
    function reportPacketLoss(fractionLost: number) {
      const stats = [
        { type: 'transport', selectedCandidatePairId: 'pair' },
        { type: 'candidate-pair', id: 'pair' },
        { type: 'remote-inbound-rtp', fractionLost },
      ];
      return page.evaluate((entries) => {
        RTCPeerConnection.prototype.getStats = async () => new Map(Object.entries(entries));
      }, stats);
    }
    function getMaxBitrate() {
      return page.evaluate(() => {
        const sender = window.peerConnections
          .at(-1)
          .getSenders()
          .find(({ track }) => track.kind === 'video');
        return sender.getParameters().encodings[0].maxBitrate ?? Infinity;
      });
    }

    await reportPacketLoss(0.3);
    await advanceClockUntil(page, () => page.getByText('Reconnecting…').isVisible());
    await expect.poll(getMaxBitrate).toBeLessThan(1_200_000);

    await reportPacketLoss(0);
    await advanceClockUntil(page, async () => (await getMaxBitrate()) === 1_200_000);
    await expect(page.getByText('Reconnecting…')).toBeHidden();
  });
});

test('leaving releases the devices, and the other side waits', async ({
  call: { hairdresserPage, staffPage },
}) => {
  await hairdresserPage.getByRole('button', { name: 'Leave' }).click();

  await expect(staffPage.getByText('Waiting for 見本 花子 to join')).toBeVisible();
  expect(await getActiveTrackKinds(hairdresserPage)).toEqual([]);
});

test('a call continues past the closing time, until one side leaves', async ({
  server,
  salon,
  interview,
  call: { hairdresserPage, staffPage },
}) => {
  server.clock.setTime(toJst(`${TODAY} 10:06`));
  // The offer makes the app refetch the interview, and with it the server's time.
  const refetched = staffPage.waitForResponse(
    (response) => response.url().endsWith(interview.id) && response.ok(),
  );
  await salon.staff.post(`/applications/${interview.applicationId}/contract`);
  await refetched;
  await expectVideoFlow(hairdresserPage, staffPage);

  await hairdresserPage.getByRole('button', { name: 'Leave' }).click();

  await expect(staffPage.getByText('This interview has ended')).toBeVisible();
});

test('staff without a camera join with audio and still see the applicant', async ({
  hairdresser,
  salon,
  openApplicationAs,
}) => {
  const staffPage = await openApplicationAs(salon.staff, { permissions: ['microphone'] });
  const hairdresserPage = await openApplicationAs(hairdresser);
  await Promise.all([joinInterview(staffPage), joinInterview(hairdresserPage)]);

  await staffPage.getByRole('button', { name: 'Join with audio only' }).click();

  await expectVideoFlow(staffPage);
  await expect(hairdresserPage.getByText('Their camera is off')).toBeVisible();
});
