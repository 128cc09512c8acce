import { expect, type Page, type WebSocketRoute } from '@playwright/test';
import { createChatPair, sendMessages } from '@stylist/server/test/support/chat';
import { test as baseTest } from './fixtures';

type Chat = Awaited<ReturnType<typeof createChatPair>> & {
  path: string;
  sendAsStaff: (...texts: string[]) => Promise<void>;
};

/** `chat` is a thread in which the hairdresser has written "Hello". */
export const test = baseTest.extend<{ chat: Chat }>({
  async chat({ server }, use) {
    const pair = await createChatPair(server);
    await sendMessages(server, pair.hairdresser, pair.threadId, ['Hello']);
    await use({
      ...pair,
      path: `/threads/${pair.threadId}`,
      sendAsStaff: (...texts) => sendMessages(server, pair.staff, pair.threadId, texts),
    });
  },
});

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: /^(Message|メッセージ)$/ });
}

export function getSendButton(page: Page) {
  return page.getByRole('button', { name: /^(Send|送信)$/ });
}

/** FlashList recycles its rows, so their order in the document is not their order on screen. */
export async function expectBubbles(page: Page, expectedTexts: string[]) {
  const readTexts = () =>
    page
      .getByTestId('message-bubble')
      .evaluateAll((bubbles) =>
        bubbles
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((bubble) => bubble.textContent),
      );
  await expect.poll(readTexts).toEqual(expectedTexts);
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getSendButton(page).click();
}

/** Reloads `page` with its sockets passing through a relay that can discard the server's frames. */
export async function interceptSocket(page: Page) {
  let currentSocket: WebSocketRoute;
  let isDiscarding = false;
  let frameCount = 0;
  await page.routeWebSocket('**/socket', (socket) => {
    currentSocket = socket;
    isDiscarding = false;
    socket.connectToServer().onMessage((frame) => {
      frameCount += 1;
      if (!isDiscarding) socket.send(frame);
    });
  });
  await page.reload();
  await expect.poll(() => frameCount).toBeGreaterThan(0);
  return {
    /** Lasts until the app reconnects. */
    discardServerFrames: () => void (isDiscarding = true),
    close: () => currentSocket.close(),
  };
}
