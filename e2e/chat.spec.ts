import { expect, type Page, type Route } from '@playwright/test';
import { buildMessageTexts } from '@stylist/server/test/support/chat';
import {
  expectBubbles,
  getComposer,
  getSendButton,
  interceptSocket,
  sendText,
  test,
} from './support/chat-fixture';
import { DESKTOP } from './support/viewports';

function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

async function scrollUpTo(page: Page, text: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('two browsers hold a conversation', async ({ chat, openAppAs }) => {
  const staffPage = await openAppAs(chat.staff, '/chat', { viewport: DESKTOP });
  const page = await openAppAs(chat.hairdresser, `/salons/${chat.salon.id}`);
  await page.getByRole('button', { name: 'Chat' }).click();

  await sendText(page, 'May I bring my own colour?');
  await expect(page.getByText('sent', { exact: true })).toHaveCount(2);
  await expect(staffPage.getByRole('tab', { name: 'Chat, 2 unread' })).toBeVisible();
  await staffPage.getByRole('button', { name: 'May I bring my own colour?' }).click();
  await expect(staffPage.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
  await getComposer(staffPage).fill('Yes');
  await getComposer(staffPage).press('Enter');

  await expectBubbles(page, ['Hello', 'May I bring my own colour?', 'Yes']);
  await expect(getComposer(staffPage)).toHaveValue('');
});

test.describe('with an intercepted socket', () => {
  test.use({ requiresNewPages: true });

  test('a message whose acknowledgement is lost has one bubble', async ({ chat, openAppAs }) => {
    const page = await openAppAs(chat.hairdresser, chat.path);
    const socket = await interceptSocket(page);
    await page.waitForLoadState('networkidle');
    socket.discardServerFrames();
    await sendText(page, 'Once');
    await expect(page.getByText('sending…')).toBeVisible();
    await expect.poll(async () => (await chat.staff.get(chat.path)).body.lastSequence).toBe(2);

    await socket.close();

    await expect(page.getByText('sent', { exact: true })).toHaveCount(2);
    await expectBubbles(page, ['Hello', 'Once']);
  });
});

test('a failed message can be retried after a restart', async ({ server, chat, openAppAs }) => {
  const page = await openAppAs(chat.hairdresser, chat.path);
  await expectBubbles(page, ['Hello']);
  await server.stopListening();
  await sendText(page, 'Later');
  await page.goto('about:blank');
  await server.resumeListening();

  await page.goto(chat.path);
  await page.getByRole('button', { name: 'Not sent, Retry' }).click();

  await expect(page.getByText('sent', { exact: true })).toHaveCount(2);
  await expectBubbles(page, ['Hello', 'Later']);
});

test('a draft survives a restart', async ({ chat, openAppAs }) => {
  const page = await openAppAs(chat.hairdresser, chat.path);
  await getComposer(page).fill('書きかけ');

  await page.reload();

  await expect(getComposer(page)).toHaveValue('書きかけ');
});

test('the Enter that confirms a Japanese conversion does not send', async ({ chat, openAppAs }) => {
  const page = await openAppAs(chat.hairdresser, chat.path);
  await getComposer(page).fill('よろしく');

  await getComposer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await getComposer(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });

  await expect(getComposer(page)).toHaveValue('よろしく');
});

test('a message above the length limit cannot be sent', async ({ chat, openAppAs }) => {
  const page = await openAppAs(chat.hairdresser, chat.path);

  await getComposer(page).fill('𠮷'.repeat(2001));

  await expect(page.getByText('1 character over the limit')).toBeVisible();
  await expect(getSendButton(page)).toBeDisabled();
});

test('a long thread opens at its end and pages in on scroll', async ({ chat, openAppAs }) => {
  await chat.sendAsStaff(...buildMessageTexts(70));
  const page = await openAppAs(chat.hairdresser, chat.path);
  await expect(page.getByText('message 70', { exact: true })).toBeInViewport();

  await scrollUpTo(page, 'Hello');

  await expect(page.getByText('Show earlier messages')).toBeHidden();
});

test("an older page does not move the reader's position", async ({ chat, openAppAs }) => {
  await chat.sendAsStaff(...buildMessageTexts(70));
  const page = await openAppAs(chat.hairdresser, chat.path);
  await page.getByText('message 70', { exact: true }).hover();
  const olderPageRoute = new Promise<Route>((resolve) =>
    page.route('**/messages?cursor=*', resolve),
  );
  await scrollUpTo(page, 'message 21');

  await (await olderPageRoute).continue();

  await expect(page.getByText('Show earlier messages')).toBeHidden();
  await expect(page.getByText('message 21')).toBeInViewport();
});

test('an older page that fails to load is reported', async ({ chat, openAppAs }) => {
  await chat.sendAsStaff(...buildMessageTexts(70));
  const page = await openAppAs(chat.hairdresser, chat.path);
  await page.getByText('message 70', { exact: true }).hover();
  await page.route('**/messages?cursor=*', (route) => route.abort());

  await scrollUpTo(page, 'message 21');

  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
});

test('a message stays unread while the reader is scrolled up', async ({ chat, openAppAs }) => {
  await chat.sendAsStaff(...buildMessageTexts(30));
  const page = await openAppAs(chat.hairdresser, chat.path);
  await page.getByText('message 30', { exact: true }).hover();
  await page.mouse.wheel(0, -600);
  await expect(page.getByRole('button', { name: /(Latest|New) messages/ })).toBeVisible();

  await chat.sendAsStaff('Newest');
  await expect(page).toHaveTitle(/^\(1\)/);
  await page.getByRole('button', { name: 'New messages' }).click();

  await expect(page.getByText('Newest')).toBeInViewport();
  await expect(page).not.toHaveTitle(/^\(\d+\)/);
});

test('a message stays unread while the tab is hidden', async ({ chat, openAppAs }) => {
  const page = await openAppAs(chat.hairdresser, chat.path);
  const secondDevice = await openAppAs(chat.hairdresser, '/chat');
  await setVisibility(page, 'hidden');

  await chat.sendAsStaff('Unseen');
  await expectBubbles(page, ['Hello', 'Unseen']);
  await expect(secondDevice.getByRole('tab', { name: 'Chat, 1 unread' })).toBeVisible();
  await setVisibility(page, 'visible');

  await expect(secondDevice.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('messages that arrived while offline appear after reconnecting', async ({
  chat,
  openAppAs,
}) => {
  const page = await openAppAs(chat.hairdresser, chat.path);
  await expectBubbles(page, ['Hello']);
  await page.context().setOffline(true);
  await expect(getComposer(page)).not.toBeEditable();
  await chat.sendAsStaff(...buildMessageTexts(60));

  await page.context().setOffline(false);

  await expect(page.getByText('message 60', { exact: true })).toBeInViewport();
});

test('blocking replaces the composer on both sides', async ({ chat, openAppAs }) => {
  const page = await openAppAs(chat.hairdresser, chat.path);
  const staffPage = await openAppAs(chat.staff, chat.path);

  await chat.staff.put(`/blocked-contacts/${chat.threadId}`);

  await expect(staffPage.getByText('You’ve blocked this contact.')).toBeVisible();
  await expect(page.getByText('Messages can’t be sent in this chat right now.')).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
});
