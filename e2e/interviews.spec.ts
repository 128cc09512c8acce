import { expect } from '@playwright/test';
import { createColleague } from '@stylist/server/test/support/builders';
import { createInterview } from '@stylist/server/test/support/interview-builders';
import { TODAY, toJst } from '@stylist/server/test/support/test-clock';
import { joinInterview, test } from './support/interview-fixtures';
import { selectOption } from './support/select-option';
import { getActiveTrackKinds } from './support/webrtc';

const WAITING_TEXT = /^Waiting for .+ to join$/;

test('before its window, the room says when it opens', async ({
  hairdresser,
  salon,
  openAppAs,
}) => {
  const { id } = await createInterview(hairdresser, salon, toJst(`${TODAY} 14:00`));

  const page = await openAppAs(hairdresser, `/interviews/${id}`);

  await expect(page.getByText('Room not open yet')).toBeVisible();
  await expect(page.getByText('You can join from Thu, Jan 7 13:50.')).toBeVisible();
});

test('staff move an interview, but not into the past', async ({ salon, openApplicationAs }) => {
  const page = await openApplicationAs(salon.staff);
  await page.getByRole('button', { name: 'Change time' }).click();

  await selectOption(page, 'Hour', '08');
  await page.getByRole('button', { name: 'Move interview' }).click();
  await expect(page.getByRole('alert')).toHaveText('Choose a time in the future');

  await selectOption(page, 'Hour', '11');
  await page.getByRole('button', { name: 'Move interview' }).click();
  await expect(page.getByRole('list', { name: 'Progress' })).toContainText(
    'Thu, Jan 7 11:05–11:35',
  );
});

test('cancelling ends the call of a hairdresser who is waiting', async ({
  hairdresser,
  salon,
  openApplicationAs,
}) => {
  const staffPage = await openApplicationAs(salon.staff);
  const hairdresserPage = await openApplicationAs(hairdresser);
  await joinInterview(hairdresserPage);
  await expect(hairdresserPage.getByText(WAITING_TEXT)).toBeVisible();

  await staffPage.getByRole('button', { name: 'Cancel interview' }).click();
  await staffPage.getByRole('dialog').getByRole('button', { name: 'Cancel interview' }).click();

  await expect(hairdresserPage.getByText('This interview was cancelled')).toBeVisible();
  await expect.poll(() => getActiveTrackKinds(hairdresserPage)).toEqual([]);
});

test('joining on a second device ends the call on the first', async ({
  hairdresser,
  openApplicationAs,
}) => {
  const firstPage = await openApplicationAs(hairdresser);
  const secondPage = await openApplicationAs(hairdresser);
  await joinInterview(firstPage);
  await expect(firstPage.getByText(WAITING_TEXT)).toBeVisible();

  await joinInterview(secondPage);

  await expect(firstPage.getByText('You joined somewhere else')).toBeVisible();
  await expect(secondPage.getByText(WAITING_TEXT)).toBeVisible();
});

test('a second staff member is told that a colleague is in the room', async ({
  server,
  salon,
  openApplicationAs,
}) => {
  const firstPage = await openApplicationAs(salon.staff);
  const secondPage = await openApplicationAs(await createColleague(server, salon));
  await joinInterview(firstPage);
  await expect(firstPage.getByText(WAITING_TEXT)).toBeVisible();

  await joinInterview(secondPage);

  await expect(secondPage.getByText('A colleague is already in the room')).toBeVisible();
});

test('a missing camera is explained, with the choice of joining without it', async ({
  hairdresser,
  openApplicationAs,
}) => {
  const page = await openApplicationAs(hairdresser);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Requested device not found', 'NotFoundError'));
  });

  await joinInterview(page);

  await expect(page.getByText('No camera or microphone available')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join with audio only' })).toBeVisible();
});

test('staff read the résumé without leaving the room', async ({ salon, openApplicationAs }) => {
  const page = await openApplicationAs(salon.staff);
  await joinInterview(page);

  await page.getByRole('button', { name: 'Résumé' }).click();

  await expect(page.getByText('ミホン ハナコ').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your video' })).toBeVisible();
});
