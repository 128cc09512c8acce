import type { Page } from '@playwright/test';

/** Counts the presses that the page itself receives while `interact` runs. */
export async function countTaps(page: Page, interact: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await interact();
  return counter.evaluate(({ tapCount }) => tapCount);
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}
