import { expect, type Page } from '@playwright/test';
import {
  applyToSalon,
  createBooking,
  createHairdresser,
  createOffer,
  createRenter,
  createSalon,
  signUpUser,
} from '@stylist/server/test/support/builders';
import { buildDailyHours, SAMPLE_SALON } from '@stylist/server/test/support/sample-inputs';
import { TOMORROW } from '@stylist/server/test/support/test-clock';
import { test } from './support/fixtures';
import { selectOption } from './support/select-option';
import { submitTimeFilter } from './support/time-filter';
import { DESKTOP } from './support/viewports';

function getSalonCards(page: Page) {
  return page.getByRole('button', { name: '/15 min' });
}

test.describe('filters', () => {
  test('a search by time drops a salon when its last seat is taken', async ({
    server,
    openAppAs,
  }) => {
    const salon = await createSalon(server, { seatLabels: ['A'] });
    const page = await openAppAs(await createHairdresser(server));
    await submitTimeFilter(page);
    await expect(page.getByRole('button', { name: salon.name })).toContainText('10:00');

    await createBooking(await createRenter(server, salon), salon.seatId, `${TOMORROW} 10:00`);

    await expect(page.getByText('No salons match')).toBeVisible();
  });

  test('the area filter lists only the salons of a city', async ({ server, openAppAs }) => {
    await createSalon(server);
    await createSalon(server, { name: 'サンプルサロン 中目黒', city: '目黒区' });
    const page = await openAppAs(await createHairdresser(server));

    await page.getByRole('button', { name: 'Area' }).click();
    await selectOption(page, 'Prefecture', 'Tokyo');
    await selectOption(page, 'City', '目黒区');
    await page.getByRole('button', { name: 'Show salons' }).click();

    await expect(getSalonCards(page)).toHaveText([/中目黒/]);
  });

  test('the time filter lists only the salons with a free seat', async ({ server, openAppAs }) => {
    await createSalon(server);
    await createSalon(server, {
      name: 'サンプルサロン 夜間',
      hours: buildDailyHours('18:00', '02:00'),
    });
    const page = await openAppAs(await createHairdresser(server));

    await submitTimeFilter(page);

    await expect(getSalonCards(page)).toHaveText([/表参道/]);
    await expect(page.getByText('Available 10:00–11:15')).toBeVisible();
    await expect(page.getByText('¥2,500 total')).toBeVisible();
  });

  test('an empty result offers to clear the filters', async ({ server, openAppAs }) => {
    await createSalon(server, { hours: buildDailyHours('18:00', '02:00') });
    const page = await openAppAs(await createHairdresser(server));
    await submitTimeFilter(page);
    await expect(page.getByText('Widen the filters')).toBeVisible();

    await page.getByRole('button', { name: 'Clear all filters' }).click();

    await expect(getSalonCards(page)).toHaveCount(1);
  });
});

test.describe('salon detail', () => {
  test('opens beside the list in a wide layout', async ({ server, openAppAs }) => {
    const salon = await createSalon(server, {
      hours: [{ weekday: 5, open: '18:00', close: '02:00' }],
      seatLabels: ['窓側 A'],
    });
    const page = await openAppAs(await createHairdresser(server), '/search', {
      locale: 'ja-JP',
      viewport: DESKTOP,
    });

    await page.getByRole('button', { name: salon.name }).click();

    for (const text of [
      '東京都渋谷区見本町4-5-6',
      '18:00–翌2:00',
      '窓側 A',
      '開始の24時間前まで',
      SAMPLE_SALON.rules,
    ]) {
      await expect(page.getByText(text)).toBeVisible();
    }
    await expect(page.getByRole('heading', { name: '席を探す' })).toBeVisible();
  });

  test('Sign contract opens the offered contract', async ({ server, openAppAs }) => {
    const salon = await createSalon(server);
    const hairdresser = await createHairdresser(server);
    const contract = await createOffer(hairdresser, salon);
    const page = await openAppAs(hairdresser, `/salons/${salon.id}`);

    await page.getByRole('button', { name: 'Sign contract' }).click();

    await expect(page).toHaveURL(`/contracts/${contract.id}`);
  });

  test('Book carries the searched time to the picker', async ({ server, openAppAs }) => {
    const salon = await createSalon(server);
    const page = await openAppAs(await createRenter(server, salon));
    await submitTimeFilter(page);
    await page.getByRole('button', { name: 'Contracted' }).click();

    await page.getByRole('button', { name: 'Book', exact: true }).click();

    await expect(page).toHaveURL(`/salons/${salon.id}/book?date=${TOMORROW}&start=10%3A00&slots=5`);
  });
});

test.describe('apply sheet', () => {
  test('leads to the editor if there is no résumé', async ({ server, openAppAs }) => {
    const salon = await createSalon(server);
    const page = await openAppAs(await signUpUser(server, 'hairdresser'), `/salons/${salon.id}`);
    await page.getByRole('button', { name: 'Apply', exact: true }).click();

    await page.getByRole('button', { name: 'Write your résumé' }).click();

    await expect(page.getByLabel('Beautician licence number')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('reports an application that was sent from another device', async ({
    server,
    openAppAs,
  }) => {
    const salon = await createSalon(server);
    const hairdresser = await createHairdresser(server);
    const page = await openAppAs(hairdresser, `/salons/${salon.id}`);
    await page.getByRole('button', { name: 'Apply', exact: true }).click();
    await applyToSalon(hairdresser, salon);

    await page.getByRole('button', { name: 'Send to 1 salon' }).click();

    await expect(page.getByRole('dialog')).toContainText(`${salon.name}Already applied`);
  });
});
