import { expect, type Page } from '@playwright/test';
import { applyToSalon, createColleague, signUpUser } from '@stylist/server/test/support/builders';
import { SAMPLE_PROFILE } from '@stylist/server/test/support/sample-inputs';
import { sendText } from './support/chat-fixture';
import { CLIPBOARD_ACCESS, readClipboard, removeWebShareApi } from './support/external-apps';
import { test } from './support/party-fixtures';

/** Returns the code that the team screen shows. */
async function createInvitation(page: Page) {
  await page.getByRole('button', { name: 'Invite a colleague' }).click();
  return page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
}

async function joinSalon(page: Page, code: string) {
  await page.getByRole('button', { name: 'Join with a code' }).click();
  await page.getByLabel('Invitation code').fill(code);
  await page.getByLabel('Display name').fill('受付 見本');
  await page.getByRole('button', { name: 'Join salon' }).click();
}

test('an invited colleague answers a chat under their own name', async ({
  server,
  hairdresser,
  salon,
  openAppAs,
}) => {
  const hairdresserPage = await openAppAs(hairdresser, `/threads/${salon.id}:${hairdresser.id}`);
  await sendText(hairdresserPage, '見学はできますか？');
  const code = await createInvitation(await openAppAs(salon.staff, '/salon/team'));
  const colleaguePage = await openAppAs(await signUpUser(server, 'salon_staff'));

  await joinSalon(colleaguePage, code.toLowerCase());
  await colleaguePage.getByRole('tab', { name: 'Chat' }).click();
  await colleaguePage.getByRole('button', { name: SAMPLE_PROFILE.name }).click();
  await sendText(colleaguePage, 'はい、いつでもどうぞ。');

  await expect(hairdresserPage.getByText('はい、いつでもどうぞ。')).toBeVisible();
  await expect(hairdresserPage.getByText('受付 見本')).toBeVisible();
});

test('an owner without colleagues is not told to hand over to one', async ({
  salon,
  openAppAs,
}) => {
  const page = await openAppAs(salon.staff, '/salon/team');

  await expect(page.getByText(salon.staff.email)).toBeVisible();
  await expect(page.getByText('hand over ownership')).toBeHidden();
});

test('a shared invitation states the code and its expiry', async ({ salon, openAppAs }) => {
  const page = await openAppAs(salon.staff, '/salon/team', CLIPBOARD_ACCESS);
  await removeWebShareApi(page);
  const code = await createInvitation(page);

  await page.getByRole('button', { name: 'Share invitation' }).click();

  await expect(page.getByText('Copied.')).toBeVisible();
  expect(await readClipboard(page)).toContain(`${code}\n(Expires Sun, Jan 10 9:00)`);
});

test('a revoked code is refused', async ({ server, salon, openAppAs }) => {
  const { code } = (await salon.staff.post('/team/invitations')).body;
  const ownerPage = await openAppAs(salon.staff, '/salon/team');
  await ownerPage.getByRole('button', { name: 'Revoke' }).click();
  await ownerPage.getByRole('button', { name: 'Revoke invitation' }).click();
  await expect(ownerPage.getByText('Unused code')).toBeHidden();

  const page = await openAppAs(await signUpUser(server, 'salon_staff'));
  await joinSalon(page, code);

  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');
});

test('the salon’s data is deleted from a removed colleague’s device', async ({
  server,
  hairdresser,
  salon,
  openAppAs,
}) => {
  await applyToSalon(hairdresser, salon);
  const colleague = await createColleague(server, salon);
  const page = await openAppAs(colleague, '/applicants');
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.getByRole('button', { name: SAMPLE_PROFILE.name }).click();
  await page.getByRole('button', { name: 'Chat with the hairdresser' }).click();
  await sendText(page, 'ご応募ありがとうございます。');
  await expect.poll(readStorage).toContain(SAMPLE_PROFILE.name);

  const ownerPage = await openAppAs(salon.staff, '/salon/team');
  await ownerPage.getByRole('button', { name: colleague.email }).click();
  await ownerPage.getByRole('button', { name: 'Remove from the salon' }).click();
  await ownerPage.getByRole('button', { name: 'Remove colleague' }).click();

  await expect(page.getByRole('heading', { name: 'Create or join a salon' })).toBeVisible();
  for (const value of [SAMPLE_PROFILE.name, salon.name, salon.id]) {
    expect(await page.content()).not.toContain(value);
    expect(await readStorage()).not.toContain(value);
  }
});

test('a colleague cannot invite, but can leave', async ({ server, salon, openAppAs }) => {
  const page = await openAppAs(await createColleague(server, salon), '/salon/team');
  await expect(page.getByRole('button', { name: 'Invite a colleague' })).toBeDisabled();
  await expect(page.getByText('Only the owner can invite')).toBeVisible();

  await page.getByRole('button', { name: 'Leave the salon' }).click();
  await page.getByRole('button', { name: 'Leave this salon' }).click();

  await expect(page.getByRole('heading', { name: 'Create or join a salon' })).toBeVisible();
});

test('an owner without a display name is prompted to set one', async ({ salon, openAppAs }) => {
  const page = await openAppAs(salon.staff, '/salon');
  await page.getByRole('button', { name: 'Set the name that chat shows' }).click();

  await page.getByRole('button', { name: 'Set your display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('店長 見本');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('店長 見本 (you)')).toBeVisible();
});

test('a paused salon takes no applications', async ({ hairdresser, salon, openAppAs }) => {
  const staffPage = await openAppAs(salon.staff, '/salon');

  await staffPage.getByRole('switch', { name: 'Show in search' }).click();

  await expect(staffPage.getByText('Not listed')).toBeVisible();
  const page = await openAppAs(hairdresser, `/salons/${salon.id}`);
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
  await expect(page.getByText('This salon isn’t taking applications')).toBeVisible();
});
