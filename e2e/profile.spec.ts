import { expect, type Page } from '@playwright/test';
import {
  SAMPLE_CONTRACT_DETAILS,
  SAMPLE_PROFILE,
} from '@stylist/server/test/support/sample-inputs';
import { fillContractDetails } from './support/contract-screens';
import { test as partyTest } from './support/party-fixtures';

const test = partyTest.extend<{ editor: Page }>({
  async editor({ hairdresser, openAppAs }, use) {
    const page = await openAppAs(hairdresser, '/profile');
    await page.getByRole('button', { name: 'Edit résumé' }).click();
    await use(page);
  },
});

async function saveProfile(editor: Page) {
  await editor.getByRole('button', { name: 'Save' }).click();
  await expect(editor.getByText('Résumé version 2')).toBeVisible();
}

async function pickPhoto(editor: Page, buffer: Buffer) {
  const fileChooser = editor.waitForEvent('filechooser');
  await editor.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('typed Japanese input is normalized on save', async ({ editor, hairdresser }) => {
  await editor.getByLabel('Name', { exact: true }).fill(' 見本 髙子 ');
  await editor.getByLabel('Name in katakana').fill('みほん　ﾀｶｺ');
  await editor.getByLabel('Birth date').fill('平成2年4月1日');
  await editor.getByLabel('Experience').fill('１２年');
  await editor.getByLabel('Beautician licence number').fill('第０１２３４５号');
  await expect(editor.getByLabel('Name in katakana')).toHaveValue('みほん　ﾀｶｺ');

  await saveProfile(editor);

  expect((await hairdresser.get('/me/profile')).body).toMatchObject({
    name: '見本 髙子',
    nameKana: 'ミホン タカコ',
    birthDate: '1990-04-01',
    yearsExperience: 12,
    licenceNo: '012345',
  });
});

test('a picked photo appears on the saved résumé', async ({ editor }) => {
  const photo = editor.locator('img[src^="data:image/jpeg"]');
  await pickPhoto(editor, await editor.screenshot());
  await expect(photo).toBeVisible();

  await saveProfile(editor);

  await expect(photo).toBeVisible();
});

test('saving is disabled while a photo is being uploaded', async ({ editor }) => {
  // A handler that neither continues nor fulfills the request keeps it pending.
  await editor.route('**/resume-photos', () => undefined);

  await pickPhoto(editor, await editor.screenshot());

  await expect(editor.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a file that is not an image is refused', async ({ editor }) => {
  await pickPhoto(editor, Buffer.from('not an image'));

  await expect(editor.getByRole('alert')).toContainText('That photo can’t be read');
});

test('work history entries are added and removed', async ({ editor, hairdresser }) => {
  await editor.getByRole('button', { name: 'Add a job' }).click();
  await editor.getByLabel('Workplace').nth(1).fill('見本ヘアー');
  await editor.getByLabel('Role').nth(1).fill('店長');
  await editor.getByLabel('From').nth(1).fill('2024年4月');
  await editor.getByRole('button', { name: 'Remove job 1' }).click();

  await saveProfile(editor);

  expect((await hairdresser.get('/me/profile')).body.history).toEqual([
    { place: '見本ヘアー', role: '店長', from: '2024-04-01', to: null },
  ]);
});

test('contract details are normalized and saved', async ({ editor, hairdresser }) => {
  await editor.getByRole('button', { name: 'Enter contract details' }).click();
  await editor.getByLabel('Legal name').fill(SAMPLE_CONTRACT_DETAILS.legalName);
  await fillContractDetails(editor, { accountNo: '７６５-４３２１' });
  await editor.getByRole('radio', { name: 'Checking' }).click();
  await editor.getByLabel('Invoice registration number').fill('t1234-5678-9012-3');

  await saveProfile(editor);

  expect((await hairdresser.get('/me/profile')).body.contractDetails).toEqual({
    ...SAMPLE_CONTRACT_DETAILS,
    accountType: 'checking',
    invoiceNo: 'T1234567890123',
  });
});

test('a field error from the server is shown on its field', async ({ editor }) => {
  await editor.getByRole('button', { name: 'Enter contract details' }).click();
  // Only the server knows which characters the PDF font has.
  await editor.getByLabel('Legal name').fill('見本 花子😀');
  await fillContractDetails(editor);

  await editor.getByRole('button', { name: 'Save' }).click();

  await expect(editor.getByRole('alert')).toContainText('“😀” can’t be printed');
  await expect(editor.getByLabel('Legal name')).toHaveAttribute('aria-invalid', 'true');
  await expect(editor.getByLabel('Legal name')).toBeFocused();
});

test.describe('leaving with unsaved changes', () => {
  const EDITED_INTRO = 'カラーが得意です。';

  test.beforeEach(async ({ editor }) => {
    await editor.getByLabel('Self-introduction').fill(EDITED_INTRO);
    await editor.getByRole('button', { name: 'Back' }).click();
  });

  test('"Keep editing" keeps the typed text', async ({ editor }) => {
    await editor.getByRole('button', { name: 'Keep editing' }).click();

    await expect(editor.getByLabel('Self-introduction')).toHaveValue(EDITED_INTRO);
  });

  test('"Discard changes" returns to the saved résumé', async ({ editor }) => {
    await editor.getByRole('button', { name: 'Discard changes' }).click();

    await expect(editor.getByText(SAMPLE_PROFILE.intro)).toBeVisible();
  });
});
