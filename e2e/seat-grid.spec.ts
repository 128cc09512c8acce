import { expect, type Locator } from '@playwright/test';
import { createBooking } from '@stylist/server/test/support/builders';
import { buildDailyHours } from '@stylist/server/test/support/sample-inputs';
import { TODAY, toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { test } from './support/picker-fixture';
import { getCell, getSummary } from './support/seat-grid';

const ROW_HEIGHT = 44;
const LARGE_SALON = {
  hours: buildDailyHours('00:00', '24:00'),
  seatLabels: Array.from({ length: 30 }, (_label, index) => `Seat ${index + 1}`),
};

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function swipeUp(locator: Locator, rowCount: number) {
  const { x, y } = await getCenter(locator);
  const devTools = await locator.page().context().newCDPSession(locator.page());
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= rowCount; step++) {
    const touchPoints = [{ x, y: y - step * ROW_HEIGHT }];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a touch selects a cell', async ({ openPicker }) => {
  const { page } = await openPicker({ context: { hasTouch: true } });

  await getCell(page, 'A', '9:30').tap();

  await expect(getSummary(page)).toContainText('9:30–9:45');
});

test('a swipe that starts on a cell scrolls without selecting it', async ({ openPicker }) => {
  const { page } = await openPicker({ context: { hasTouch: true } });

  await swipeUp(getCell(page, 'A', '10:30'), 4);

  await expect(getCell(page, 'A', '9:00')).not.toBeInViewport();
  await expect(getCell(page, 'A', '10:30')).toHaveAccessibleName(/free$/i);
});

test('a cell below a booking is level with the same time of the next seat', async ({
  openPicker,
}) => {
  const { page, salon, renter } = await openPicker();

  await createBooking(renter, salon.seatId, `${TOMORROW} 09:30`);

  await expect(getCell(page, 'A', '9:30')).toHaveAccessibleName(/9:30–10:30/);
  const { y } = await getCenter(getCell(page, 'B', '10:30'));
  expect(await getCenter(getCell(page, 'A', '10:30'))).toMatchObject({ y });
});

test('dragging the handle with a mouse extends the selection', async ({ openPicker }) => {
  const { page } = await openPicker();
  await getCell(page, 'A', '9:30').click();
  const { x, y } = await getCenter(page.getByTestId('resize-handle'));

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 3 * ROW_HEIGHT, { steps: 6 });
  await page.mouse.up();

  await expect(getSummary(page)).toContainText('9:30–10:30');
});

test('dragging the handle by touch shortens the selection without scrolling', async ({
  openPicker,
}) => {
  const { page } = await openPicker({
    params: { start: '09:00', slots: '8' },
    context: { hasTouch: true },
  });

  await swipeUp(page.getByTestId('resize-handle'), 4);

  await expect(getSummary(page)).toContainText('9:00–10:00');
  await expect(getCell(page, 'A', '9:00')).toBeInViewport({ ratio: 1 });
});

test('the stepper changes the length and says why it stops', async ({ openPicker }) => {
  const { page } = await openPicker({ params: { start: '20:30' } });

  await page.getByRole('button', { name: 'Extend by 15 minutes' }).click({ clickCount: 2 });
  await expect(getSummary(page)).toContainText('20:30–21:00');
  await expect(page.getByText('Can’t extend past closing time')).toBeVisible();

  await page.getByRole('button', { name: 'Shorten by 15 minutes' }).click();
  await expect(getSummary(page)).toContainText('20:30–20:45');
});

test('the grid keeps its size when a selection appears', async ({ openPicker }) => {
  const { page } = await openPicker({ context: { viewport: { width: 320, height: 568 } } });
  const expectedBox = await page.getByTestId('seat-grid').boundingBox();

  await getCell(page, 'A', '9:15').click();

  await expect(getSummary(page)).toContainText('1 slot');
  expect(await page.getByTestId('seat-grid').boundingBox()).toEqual(expectedBox);
});

test('the grid is one tab stop, inside which arrow keys move and Enter selects', async ({
  openPicker,
}) => {
  const { page } = await openPicker();
  await getCell(page, 'A', '9:00').waitFor();
  await page.getByRole('radio', { name: 'Fri, Jan 8' }).focus();

  for (const key of ['Tab', 'ArrowRight', 'ArrowDown', 'Enter', 'ArrowDown', 'Enter', 'Tab']) {
    await page.keyboard.press(key);
  }

  await expect(getSummary(page)).toContainText('2 slots · B');
  await expect(getSummary(page)).toContainText('9:15–9:45');
  await expect(page.getByRole('button', { name: 'Shorten by 15 minutes' })).toBeFocused();
});

test('30 seats by 96 rows mount only nearby cells and keep both axes in view', async ({
  openPicker,
}) => {
  const { page } = await openPicker({ salonFields: LARGE_SALON });
  await getCell(page, 'Seat 2', '1:00').hover();

  await page.mouse.wheel(5000, 88 * ROW_HEIGHT);

  await expect(getCell(page, 'Seat 30', '23:00')).toBeInViewport();
  await expect(page.getByText('Seat 30', { exact: true })).toBeInViewport();
  await expect(page.getByText('23:00', { exact: true })).toBeInViewport();
  expect(await page.getByTestId('seat-grid').getByRole('button').count()).toBeLessThan(300);
});

test('the keyboard focus reaches a cell that was not mounted', async ({ openPicker }) => {
  const { page } = await openPicker({ salonFields: { seatLabels: LARGE_SALON.seatLabels } });

  await getCell(page, 'Seat 1', '9:00').press('End');

  await expect(getCell(page, 'Seat 1', '20:45')).toBeFocused();
  await expect(getCell(page, 'Seat 1', '20:45')).toBeInViewport();
});

test('a slot inside the lead time is unavailable, and a tap says why', async ({
  server,
  openPicker,
}) => {
  server.clock.setTime(toJst(`${TODAY} 09:05`));
  const { page } = await openPicker({ params: { date: TODAY } });

  await page.getByRole('button', { name: 'A, 9:15–9:30, No longer bookable' }).click();

  await expect(page.getByText('must start at least 15 minutes from now')).toBeVisible();
  await expect(getCell(page, 'A', '9:30')).toHaveAccessibleName(/Free$/);
  await expect(page.getByTestId('now-line')).toBeInViewport();
});

test('an overnight salon’s closed daytime collapses to one separator', async ({ openPicker }) => {
  const { page } = await openPicker({ salonFields: { hours: buildDailyHours('18:00', '02:00') } });

  await expect(page.getByText('Closed 2:00–18:00')).toBeInViewport();
  await expect(getCell(page, 'A', '1:45')).toBeInViewport();
  await expect(getCell(page, 'A', '18:00')).toBeInViewport();
});
