import { expect, type Page } from '@playwright/test';
import { API_PREFIX } from '@stylist/domain/api';
import type { CatalogueEntry, Control } from './entry';
import type { Scenario } from './scenario';
import { getLabelPattern } from './translate';

const SEARCH_URL = new RegExp(`${API_PREFIX}/salons(\\?|$)`);

declare const window: Window & { pendingRequestCount: number };

/** Runs in the page, before the app. `waitUntilSettled` requires it. */
export function countPendingRequests() {
  const nativeFetch = window.fetch;
  window.pendingRequestCount = 0;
  window.fetch = (...parameters) => {
    window.pendingRequestCount++;
    return nativeFetch(...parameters).finally(() => window.pendingRequestCount--);
  };
}

/** Runs in the page. It checks several frames, because one response can start the next request. */
async function isPageIdle(isStalled: boolean) {
  const IDLE_FRAME_COUNT = 3;
  const isLoading = () =>
    window.pendingRequestCount > 0 ||
    document.querySelector('[aria-busy=true], [role=progressbar]');
  const isAnimating = () =>
    document.getAnimations().some(({ playState }) => playState === 'running');
  const hasPendingImage = () =>
    [...document.images].some(({ complete, loading }) => !complete && loading !== 'lazy');

  for (let frameIndex = 0; frameIndex < IDLE_FRAME_COUNT; frameIndex++) {
    await new Promise(requestAnimationFrame);
    if ((!isStalled && isLoading()) || isAnimating() || hasPendingImage()) return false;
  }
  return true;
}

/** Waits until the screen has its data and images, and has stopped moving. */
export async function waitUntilSettled(page: Page, { network }: CatalogueEntry) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect
    .poll(() => page.evaluate(isPageIdle, network === 'stalled'), { intervals: [50] })
    .toBe(true);
}

export function getEntryPath({ route, getId }: CatalogueEntry, scenario: Scenario) {
  return getId ? route.replace('[id]', getId(scenario)) : route;
}

/** Loads the entry's URL, as a deep link does. */
export async function openEntry(page: Page, entry: CatalogueEntry, scenario: Scenario) {
  await page.context().setOffline(false);
  await page.unroute(SEARCH_URL);
  if (entry.network === 'stalled') await page.route(SEARCH_URL, () => {});
  if (entry.network === 'failing') await page.route(SEARCH_URL, (route) => route.abort());
  if (entry.network === 'malformed') {
    await page.route(SEARCH_URL, (route) => route.fulfill({ json: { items: [null] } }));
  }

  await page.goto(getEntryPath(entry, scenario));
  await waitUntilSettled(page, entry);
  for (const [label, text] of Object.entries(entry.fields ?? {})) {
    await (await findControl(page, label)).fill(text);
  }
  if (entry.network === 'offline') await page.context().setOffline(true);
}

/** Finds `control` in the topmost sheet, or on the screen if no sheet is open. */
export async function findControl(page: Page, control: Control) {
  const language = (await page.locator('html').getAttribute('lang')) ?? '';
  const name = typeof control === 'string' ? getLabelPattern(control, language) : control;
  const sheets = page.getByRole('dialog');
  const scope = (await sheets.count()) > 0 ? sheets.last() : page;
  return scope
    .getByRole('button', { name })
    .or(scope.getByRole('radio', { name }))
    .or(scope.getByRole('checkbox', { name }))
    .or(scope.getByRole('switch', { name }))
    .or(scope.getByRole('textbox', { name }))
    .first();
}

/** Closes every open sheet with the Escape key. Returns whether there was one. */
export async function closeSheets(page: Page) {
  const sheets = page.locator('[aria-modal]');
  const sheetCount = await sheets.count();
  for (let remainingCount = sheetCount - 1; remainingCount >= 0; remainingCount--) {
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(sheets).toHaveCount(remainingCount);
  }
  return sheetCount > 0;
}
