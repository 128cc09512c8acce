import { expect } from '@playwright/test';
import { createHairdresser, createSalon } from '@stylist/server/test/support/builders';
import { SAMPLE_PROFILE } from '@stylist/server/test/support/sample-inputs';
import { test } from '../support/fixtures';

const SALON_NAMES = ['サンプルサロン 青山', 'サンプルサロン 恵比寿'];

test('selecting two salons sends each an application with the current résumé', async ({
  server,
  openAppAs,
}) => {
  for (const name of SALON_NAMES) await createSalon(server, { name });
  const hairdresser = await createHairdresser(server);
  await hairdresser.put('/me/profile', { ...SAMPLE_PROFILE, intro: '更新後の自己紹介です。' });
  const page = await openAppAs(hairdresser);
  await page.getByRole('button', { name: 'Apply to several' }).click();
  for (const name of SALON_NAMES) await page.getByRole('checkbox', { name }).check();
  await page.getByRole('button', { name: 'Apply to 2 salons' }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('サンプルサロン')).toHaveText(SALON_NAMES);
  await expect(sheet).toContainText('更新後の自己紹介です。');

  await sheet.getByRole('button', { name: 'Send to 2 salons' }).click();

  await expect(sheet.getByText('Sent', { exact: true })).toHaveCount(2);
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Applied', { exact: true })).toHaveCount(2);
  const expected = { status: 'sent', resumeVersion: 2 };
  expect((await hairdresser.get('/applications')).body.items).toMatchObject([expected, expected]);
});
