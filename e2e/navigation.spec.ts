import { expect, type Page } from '@playwright/test';
import { API_PREFIX } from '@stylist/domain/api';
import { CATALOGUE, SECTION_GROUPS } from './catalogue/catalogue';
import type { CatalogueEntry } from './catalogue/entry';
import { createScenario } from './catalogue/scenario';
import { getEntryPath } from './catalogue/screen-driver';
import { visitSection } from './catalogue/visit-section';
import { test } from './support/party-fixtures';

const HOME_URL = /\/(search|profile|schedule|salon|sign-in)$/;
const ALL_ENTRIES = CATALOGUE.flatMap(({ entries }) => entries);

/** Omits the unread count, which changes as screens are read. */
async function readScreenTitle(page: Page) {
  return (await page.title()).replace(/^\(\d+\) /, '');
}

function isFirstOfItsRoute(entry: CatalogueEntry) {
  const [pathname] = entry.route.split('?');
  return (
    pathname !== '/' && entry === ALL_ENTRIES.find(({ route }) => route.split('?')[0] === pathname)
  );
}

/** `page` has loaded `path` as a deep link. */
async function expectReloadAndBack(page: Page, path: string) {
  const [pathname] = path.split('?');
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  await expect(page).toHaveTitle(/. \| Stylist Booking$/);
  const title = await readScreenTitle(page);
  const hasBackButton = await backButton.isVisible();

  await page.reload();

  await expect.poll(() => readScreenTitle(page)).toBe(title);
  await expect(page).toHaveURL((url) => decodeURIComponent(url.pathname) === pathname);
  if (!hasBackButton) return;

  await backButton.click();

  await expect(page).toHaveURL(HOME_URL);
}

for (const [groupName, sections] of Object.entries(SECTION_GROUPS)) {
  test(`deep links, reload and back work on the ${groupName} routes`, async ({
    server,
    openPage,
  }) => {
    test.slow();
    const scenario = await createScenario(server);
    const page = await openPage();

    for (const section of sections) {
      const entries = section.entries
        .filter(isFirstOfItsRoute)
        .map((entry) => ({ ...entry, states: {} }));
      await visitSection(page, { ...section, entries }, scenario, {
        onState: (_name, entry) => expectReloadAndBack(page, getEntryPath(entry, scenario)),
      });
    }
  });
}

test('the browser’s back button restores the previous screen and its title', async ({
  openAppAs,
  hairdresser,
  salon,
}) => {
  const page = await openAppAs(hairdresser);
  const salonCard = page.getByRole('button', { name: salon.name });
  await salonCard.click();
  await expect(page).toHaveTitle(`${salon.name} | Stylist Booking`);

  await page.goBack();

  await expect(salonCard).toBeVisible();
  await expect(page).toHaveTitle('Search | Stylist Booking');
});

test('a route of the other role says who it is for, and leads home', async ({
  openAppAs,
  salon,
}) => {
  const page = await openAppAs(salon.staff, '/profile/edit');
  await expect(page.getByText('This page is for hairdressers')).toBeVisible();

  await page.getByRole('button', { name: 'Go to the home screen' }).click();

  await expect(page).toHaveURL('/schedule');
});

test('a tab of the other role says who it is for, beside the user’s own tabs', async ({
  openAppAs,
  hairdresser,
}) => {
  const page = await openAppAs(hairdresser, '/schedule');
  await expect(page.getByText('This page is for salon staff')).toBeVisible();

  await page.getByRole('tab', { name: 'Bookings' }).click();

  await expect(page).toHaveURL('/bookings');
});

test.describe('a screen that fails to render', () => {
  const crashTest = test.extend<{ crashedPage: Page }>({
    async crashedPage({ openAppAs, hairdresser, salon }, use) {
      const page = await openAppAs(hairdresser);
      await page.route(`**${API_PREFIX}/salons/${salon.id}`, (route) =>
        route.fulfill({ json: {} }),
      );
      await page.goto(`/salons/${salon.id}`);
      await expect(page.getByText('This screen couldn’t be shown')).toBeVisible();
      await use(page);
    },
  });

  crashTest('recovers on a retry once the cause is gone', async ({ crashedPage }) => {
    await crashedPage.unrouteAll();

    await crashedPage.getByRole('button', { name: /^(Retry|Try again)$/ }).click();

    await expect(crashedPage.getByRole('button', { name: 'Apply', exact: true })).toBeVisible();
  });

  crashTest('leads home while the cause remains', async ({ crashedPage }) => {
    await crashedPage.getByRole('button', { name: 'Go to the home screen' }).click();

    await expect(crashedPage.getByRole('tab', { name: 'Search' })).toBeVisible();
  });
});
