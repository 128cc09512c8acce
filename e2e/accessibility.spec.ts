import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { requireSuccess } from '@stylist/server/test/support/api-client';
import { PASSWORD, SAMPLE_CONTRACT_DETAILS } from '@stylist/server/test/support/sample-inputs';
import { TODAY, toJst } from '@stylist/server/test/support/test-clock';
import { CATALOGUE } from './catalogue/catalogue';
import { createScenario } from './catalogue/scenario';
import { visitSection } from './catalogue/visit-section';
import { activateByKeyboard, tabTo, typeByKeyboard } from './support/keyboard';
import { test } from './support/party-fixtures';
import { getCell, getConfirmButton } from './support/seat-grid';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page) {
  // The default mode opens a blank page for every analysis, only to support cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

for (const section of CATALOGUE) {
  test(`the ${section.name} screens meet WCAG 2.2 AA in light and dark`, async ({
    page,
    server,
  }) => {
    test.setTimeout(10 * 60_000);
    await visitSection(page, section, await createScenario(server), {
      async onState(stateName) {
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(() => new Promise(requestAnimationFrame));
          expect.soft(await listViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
        }
      },
      onSheetClose: (opener) => expect.soft(opener).toBeFocused(),
    });
  });
}

test('the catalogue has every route', () => {
  const routeFiles = readdirSync(new URL('../app/src/app', import.meta.url), {
    recursive: true,
    encoding: 'utf8',
  });
  const routes = routeFiles
    .map((file) => `/${file.replaceAll('\\', '/')}`)
    .filter((file) => /\/[^/_+][^/]*\.tsx$/.test(file))
    .map((file) => file.replace(/\/\([\w-]+\)|(\/index)?\.tsx$/g, '') || '/');
  const listedRoutes = CATALOGUE.flatMap(({ entries }) =>
    entries.map(({ route }) => route.split('?')[0]),
  );

  expect(routes).toContain('/bookings/[id]');
  expect(routes.filter((route) => !listedRoutes.includes(route))).toEqual([]);
});

test('a hairdresser signs in, applies, signs and books by keyboard alone', async ({
  page,
  server,
  hairdresser,
  salon,
}) => {
  server.clock.setTime(toJst(`${TODAY} 09:05`));
  const details = SAMPLE_CONTRACT_DETAILS;
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  const getField = (name: string) => page.getByRole('textbox', { name });
  const sheet = page.getByRole('dialog');
  await page.goto('/');

  await test.step('sign in', async () => {
    await typeByKeyboard(getField('Email'), hairdresser.email);
    await typeByKeyboard(getField('Password'), PASSWORD);
    await page.keyboard.press('Enter');
  });

  await test.step('apply', async () => {
    await activateByKeyboard(getButton(salon.name));
    await activateByKeyboard(getButton(/^Apply$/));
    await activateByKeyboard(sheet.getByRole('button', { name: 'Send' }));
    await activateByKeyboard(getButton('Done'));
  });

  const { items: applications } = await requireSuccess(hairdresser.get('/applications'));
  await requireSuccess(salon.staff.post(`/applications/${applications[0].id}/contract`));

  await test.step('sign', async () => {
    await activateByKeyboard(getButton('Sign contract'));
    await typeByKeyboard(getField('Address'), details.address);
    for (const [label, option] of [
      ['Bank:', details.bankName],
      ['Branch:', details.branch],
    ]) {
      await activateByKeyboard(getButton(label));
      await typeByKeyboard(sheet.getByRole('textbox'), option);
      await activateByKeyboard(sheet.getByRole('radio', { name: option, exact: true }), 'Space');
    }
    await typeByKeyboard(getField('Account number'), details.accountNo);
    await activateByKeyboard(page.getByRole('checkbox', { name: 'I agree' }), 'Space');
    await typeByKeyboard(getField('Signature'), details.legalName);
    await activateByKeyboard(getButton('Sign contract'));
  });

  await test.step('book', async () => {
    await activateByKeyboard(getButton(/^Book/));
    await tabTo(getCell(page, 'A', '9:30'));
    for (const key of ['Enter', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
    await activateByKeyboard(getConfirmButton(page));
  });

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  expect((await hairdresser.get('/bookings')).body.items).toMatchObject([
    { startAt: toJst(`${TODAY} 09:30`), slots: 2 },
  ]);
});
