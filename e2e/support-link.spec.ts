import { expect } from '@playwright/test';
import { runOperatorCommand } from '@stylist/server/features/moderation/run-operator-command';
import { interceptOpenedUrls } from './support/external-apps';
import { submitSignIn } from './support/fixtures';
import { test } from './support/party-fixtures';

test('Settings links to the contact page', async ({ server, hairdresser, openAppAs }) => {
  const page = await openAppAs(hairdresser, '/settings');
  const listOpenedUrls = await interceptOpenedUrls(page);

  await page.getByRole('button', { name: 'Contact the operator' }).click();

  await expect.poll(listOpenedUrls).toEqual([server.deps.config.legalLinks.supportUrl]);
});

test('a suspended user is offered the contact page', async ({ server, hairdresser, openApp }) => {
  await runOperatorCommand(server.deps, ['suspend-user', hairdresser.id]);
  const page = await openApp();

  await submitSignIn(page, hairdresser.email);

  await expect(page.getByRole('button', { name: 'Contact the operator' })).toBeVisible();
});
