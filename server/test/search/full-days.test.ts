import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createSalon, type TestSalon } from '../support/builders';
import { test } from '../support/fixtures';
import { requestBlock, updateSalon } from '../support/rental-fixtures';
import { toJst, TOMORROW } from '../support/test-clock';

const THURSDAY = 4;

async function findEarliestStart(salon: TestSalon) {
  const { city } = await updateSalon(salon, { city: randomUUID() });
  const { items } = await requireSuccess(salon.staff.get(`/salons?city=${city}&date=${TOMORROW}`));
  return items[0]?.bookableTime.startAt;
}

test('a salon whose opening hours are all taken is not listed', async ({ server }) => {
  const salon = await createSalon(server, { seatLabels: ['A'] });
  await requireSuccess(requestBlock(salon, `${TOMORROW} 09:00`, { slots: 48 }));

  expect(await findEarliestStart(salon)).toBeUndefined();
});

test('a salon with one full seat is listed with its other seat', async ({ server }) => {
  const salon = await createSalon(server, { seatLabels: ['A', 'B'] });
  await requireSuccess(requestBlock(salon, `${TOMORROW} 09:00`, { slots: 48 }));

  expect(await findEarliestStart(salon)).toBe(toJst(`${TOMORROW} 09:00`));
});

test('an exception adds time to a day whose weekly hours are all taken', async ({ server }) => {
  const salon = await createSalon(server, { seatLabels: ['A'] });
  await requireSuccess(requestBlock(salon, `${TOMORROW} 09:00`, { slots: 48 }));
  const hours = { open: '09:00', close: '22:00' };
  const exception = { firstDate: TOMORROW, lastDate: TOMORROW, hours };
  await requireSuccess(salon.staff.put(`/salons/${salon.id}/exceptions`, exception));

  expect(await findEarliestStart(salon)).toBe(toJst(`${TOMORROW} 21:00`));
});

test('a closed weekday has the hours that the previous day runs past midnight', async ({
  server,
}) => {
  const hours = [{ weekday: THURSDAY, open: '20:00', close: '02:00' }];
  const salon = await createSalon(server, { hours });

  expect(await findEarliestStart(salon)).toBe(toJst(`${TOMORROW} 00:00`));
});
