import { readdirSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { MINUTE_MS } from '@stylist/domain/time/jst';
import { requireSuccess } from '@stylist/server/test/support/api-client';
import { PASSWORD, SAMPLE_CONTRACT_DETAILS } from '@stylist/server/test/support/sample-inputs';
import { TODAY, toJst } from '@stylist/server/test/support/test-clock';
import type { TestServer } from '@stylist/server/test/support/test-server';
import { CATALOGUE, SECTION_GROUPS } from './catalogue/catalogue';
import type { CatalogueSection } from './catalogue/entry';
import { createScenario } from './catalogue/scenario';
import { visitSection } from './catalogue/visit-section';
import { listColorViolations, listViolations } from './support/axe';
import { test } from './support/interview-fixtures';
import { activateByKeyboard, tabTo, typeByKeyboard } from './support/keyboard';
import { getCell, getConfirmButton } from './support/seat-grid';
import { DESKTOP } from './support/viewports';

/** The routes that have the side rail or a detail pane in the wide layout. */
const WIDE_LAYOUT_ROUTE =
  /^\/(search|bookings|applications|chat|profile|schedule|applicants|salon|statements|invoices)(\?|$)/;

/** Leaves the page in the other color scheme, because each switch renders the whole screen again. */
async function expectNoViolations(page: Page, stateName: string) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [scheme, otherScheme] = isDark ? ['dark', 'light'] : ['light', 'dark'];
  expect.soft(await listViolations(page), `${stateName}, ${scheme}`).toEqual([]);
  await page.emulateMedia({ colorScheme: otherScheme });
  expect.soft(await listColorViolations(page), `${stateName}, ${otherScheme}`).toEqual([]);
}

async function checkSections(page: Page, server: TestServer, sections: CatalogueSection[]) {
  test.setTimeout(10 * MINUTE_MS);
  const scenario = await createScenario(server);
  for (const section of sections) {
    await visitSection(page, section, scenario, {
      onState: (stateName) => expectNoViolations(page, stateName),
      onSheetClose: (opener) => expect.soft(opener).toBeFocused(),
    });
  }
}

test.describe('WCAG 2.2 AA in light and dark', () => {
  for (const [groupName, sections] of Object.entries(SECTION_GROUPS)) {
    test(`the ${groupName} screens`, async ({ server, openPage }) => {
      await checkSections(await openPage(), server, sections);
    });
  }

  test('the wide layout, in Japanese', async ({ server, openPage }) => {
    const page = await openPage({ locale: 'ja-JP', viewport: DESKTOP });
    const sections = [...SECTION_GROUPS.hairdresser, ...SECTION_GROUPS.salon].map((section) => ({
      ...section,
      entries: section.entries.filter(({ route }) => WIDE_LAYOUT_ROUTE.test(route)),
    }));

    await checkSections(page, server, sections);
  });

  test('a video call', async ({ call: { hairdresserPage, staffPage } }) => {
    await expectNoViolations(hairdresserPage, 'call');

    await hairdresserPage.getByRole('button', { name: 'Mute' }).click();
    await hairdresserPage.getByRole('button', { name: 'Stop video' }).click();
    await expect(staffPage.getByText('Their camera is off')).toBeVisible();

    await expectNoViolations(staffPage, 'call-muted');
  });
});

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
  server,
  hairdresser,
  salon,
  openApp,
}) => {
  server.clock.setTime(toJst(`${TODAY} 09:05`));
  const page = await openApp();
  const details = SAMPLE_CONTRACT_DETAILS;
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  const getField = (name: string) => page.getByRole('textbox', { name });
  const sheet = page.getByRole('dialog');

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
