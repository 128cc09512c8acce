import { expect } from '@playwright/test';
import { joinInterview, test } from '../support/interview-fixtures';
import { expectVideoFlow } from '../support/webrtc';

for (const firstRole of ['hairdresser', 'staff']) {
  test(`5 minutes before the start, each sees the other’s video: ${firstRole} first`, async ({
    hairdresser,
    salon,
    openApplicationAs,
  }) => {
    const users = firstRole === 'staff' ? [salon.staff, hairdresser] : [hairdresser, salon.staff];
    const [firstPage, secondPage] = await Promise.all(users.map((user) => openApplicationAs(user)));

    await joinInterview(firstPage);
    await expect(firstPage.getByText(/^Waiting for .+ to join$/)).toBeVisible();
    await joinInterview(secondPage);

    await expectVideoFlow(firstPage, secondPage);
  });
}

test('5 minutes before the start, each sees the other’s video: both at once', async ({ call }) => {
  await expectVideoFlow(call.hairdresserPage, call.staffPage);
});

test('denying the camera shows the settings message until it is allowed', async ({
  hairdresser,
  openApplicationAs,
}) => {
  const page = await openApplicationAs(hairdresser, { permissions: ['microphone'] });

  await joinInterview(page);
  await expect(page.getByText('Allow the camera and microphone')).toBeVisible();
  await expect(page.getByText('Open the site settings')).toBeVisible();

  await page.context().grantPermissions(['camera', 'microphone']);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('img', { name: 'Your video' })).toBeVisible();
});
