import { expect, type Page } from '@playwright/test';
import { PASSWORD } from '@stylist/server/test/support/sample-inputs';
import type { TestServer } from '@stylist/server/test/support/test-server';

/** Waits until `email` has received `codeCount` codes, and returns the last one. */
export async function waitForMailedCode(server: TestServer, email: string, codeCount = 1) {
  const listCodes = () =>
    server.sentMails
      .filter(({ to }) => to === email)
      .flatMap(({ text }) => text.match(/^\d{8}$/m) ?? []);
  await expect.poll(listCodes).toHaveLength(codeCount);
  return listCodes().at(-1);
}

/** Fills in and submits the open password sheet. */
export async function confirmWithPassword(page: Page, buttonName: string, password = PASSWORD) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: 'Password' }).fill(password);
  await sheet.getByRole('button', { name: buttonName }).click();
}

export async function getSignInStatus(server: TestServer, email: string, password = PASSWORD) {
  return (await server.anonymous.post('/auth/sign-in', { email, password })).status;
}
