import { expect } from '@playwright/test';
import { expectBubbles, getComposer, getSendButton, test } from '../support/chat-fixture';
import { restartOffline } from '../support/offline';

test.use({ serviceWorkers: 'allow' });

test('offline, a thread shows its history and sending is disabled', async ({ chat, openAppAs }) => {
  await chat.sendAsStaff('Welcome');
  const page = await openAppAs(chat.hairdresser);

  await restartOffline(page, '/chat', 'lastMessageText', 'Hello');
  await page.getByRole('button', { name: chat.salon.name }).click();

  await expectBubbles(page, ['Hello', 'Welcome']);
  await expect(page.getByText('You’re offline. You can send once you’re connected.')).toBeVisible();
  await expect(getComposer(page)).not.toBeEditable();
  await expect(getSendButton(page)).toBeDisabled();
});
