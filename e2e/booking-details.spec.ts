import { expect } from '@playwright/test';
import { createBooking } from '@stylist/server/test/support/builders';
import { TODAY, toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { countTaps, tapButton } from './support/count-taps';
import {
  CLIPBOARD_ACCESS,
  interceptOpenedUrls,
  readClipboard,
  removeWebShareApi,
} from './support/external-apps';
import { restartOffline } from './support/offline';
import { test as baseTest } from './support/rental-fixture';

const ADDRESS = '東京都渋谷区見本町4-5-6';
const MAP_URL = `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(ADDRESS)}`;

const test = baseTest.extend<{ bookingPath: string }>({
  async bookingPath({ salon, renter }, use) {
    const { id } = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
    await use(`/bookings/${id}`);
  },
});

test('a memo is saved in two taps and appears in the list', async ({
  renter,
  bookingPath,
  openAppAs,
}) => {
  const page = await openAppAs(renter, bookingPath);

  const tapCount = await countTaps(page, async () => {
    await tapButton(page, 'Add a memo');
    await page.getByRole('textbox', { name: 'Memo' }).fill('見本様 カラー');
    await tapButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  expect(tapCount).toBe(2);
  await page.goto('/bookings');
  await expect(page.getByRole('button', { name: '10:00–11:00' })).toContainText('見本様 カラー');
});

test('one tap on the deadline reminder opens its booking', async ({
  server,
  salon,
  renter,
  openAppAs,
}) => {
  const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 15:00`);
  server.clock.setTime(toJst(`${TODAY} 13:00`));
  await server.runCronJobs();
  const page = await openAppAs(renter, '/notifications');

  expect(await countTaps(page, () => tapButton(page, 'The cancellation deadline is near'))).toBe(1);

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test('one tap shares the time and place, without the price or the memo', async ({
  salon,
  renter,
  bookingPath,
  openAppAs,
}) => {
  await renter.put(`${bookingPath}/memo`, { memo: '見本様 カラー' });
  const page = await openAppAs(renter, bookingPath, CLIPBOARD_ACCESS);
  await removeWebShareApi(page);

  expect(await countTaps(page, () => tapButton(page, 'Share time and place'))).toBe(1);

  await expect
    .poll(() => readClipboard(page))
    .toBe(`Fri, Jan 8 10:00–11:00\n${salon.name}\n${ADDRESS}\n${MAP_URL}`);
});

test('one tap on the address opens a map', async ({ renter, bookingPath, openAppAs }) => {
  const page = await openAppAs(renter, bookingPath);
  const listOpenedUrls = await interceptOpenedUrls(page);

  expect(await countTaps(page, () => tapButton(page, ADDRESS))).toBe(1);

  await expect.poll(listOpenedUrls).toEqual([MAP_URL]);
});

test('the phone number and entry instructions that staff saved are readable offline', async ({
  salon,
  renter,
  bookingPath,
  openAppAs,
}) => {
  const staffPage = await openAppAs(salon.staff, '/salon/edit');
  await staffPage.getByLabel('Phone number').fill('０３（００００）００００');
  await staffPage.getByLabel('Entry instructions').fill('Key box 0000');
  await tapButton(staffPage, 'Save');
  await expect(staffPage).toHaveURL('/salon');
  const page = await openAppAs(renter, '/search', { serviceWorkers: 'allow' });

  await restartOffline(page, bookingPath, 'Key box 0000', 'cancelDeadlineAt');

  await expect(page.getByText('Key box 0000')).toBeVisible();
  await expect(page.getByRole('button', { name: '03-0000-0000' })).toBeEnabled();
});

test.describe('the calendar feed', () => {
  test('is turned on and subscribed to in three taps from a booking', async ({
    renter,
    bookingPath,
    openAppAs,
  }) => {
    const page = await openAppAs(renter, bookingPath);
    const listOpenedUrls = await interceptOpenedUrls(page);

    const tapCount = await countTaps(page, async () => {
      await tapButton(page, 'Calendar feed');
      await tapButton(page, 'Turn on the feed');
      await tapButton(page, 'Add to your calendar app');
    });

    expect(tapCount).toBe(3);
    const { url } = (await renter.get('/me/calendar-feed')).body;
    await expect.poll(listOpenedUrls).toEqual([url.replace(/^https?/, 'webcal')]);
  });

  test('has its address replaced and copied in three taps', async ({ renter, openAppAs }) => {
    const oldUrl = (await renter.post('/me/calendar-feed')).body.url;
    const page = await openAppAs(renter, '/settings/calendar', CLIPBOARD_ACCESS);

    const tapCount = await countTaps(page, async () => {
      await tapButton(page, 'Replace the address');
      await tapButton(page, 'Create a new address');
      await expect(page.getByText(oldUrl)).toBeHidden();
      await tapButton(page, 'Copy the address');
    });

    expect(tapCount).toBe(3);
    const { url } = (await renter.get('/me/calendar-feed')).body;
    await expect.poll(() => readClipboard(page)).toBe(url);
  });

  test('is turned off in two taps', async ({ renter, openAppAs }) => {
    await renter.post('/me/calendar-feed');
    const page = await openAppAs(renter, '/settings/calendar');

    const tapCount = await countTaps(page, async () => {
      await tapButton(page, 'Turn off the feed');
      await tapButton(page, 'Disable the address');
      await expect(page.getByRole('button', { name: 'Turn on the feed' })).toBeVisible();
    });

    expect(tapCount).toBe(2);
  });
});
