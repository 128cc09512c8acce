import { expect, type Locator } from '@playwright/test';

const MAX_TAB_PRESSES = 40;

/** Presses Tab until `control` has the focus, and throws if it never gets it. */
export async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_PRESSES} presses of Tab did not reach ${control}`);
}

export async function activateByKeyboard(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

export async function typeByKeyboard(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.insertText(text);
}
