import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];
const SHEET_SELECTOR = '[aria-modal]';

/** Checks the open sheets, or the whole page if there are none. */
async function runAxe(page: Page, runOnly: { type: 'tag' | 'rule'; values: string[] }) {
  // The app renders a change of the color scheme in the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  // AxeBuilder evaluates `axeSource`, by default all of axe, twice for each analysis.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const builder = new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    // The default mode opens a blank page for every analysis, only to support cross-origin frames.
    .setLegacyMode()
    // The only frame is the browser's PDF viewer.
    .options({ runOnly, resultTypes: ['violations'], iframes: false });
  if ((await page.locator(SHEET_SELECTOR).count()) > 0) builder.include(SHEET_SELECTOR);
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

export function listViolations(page: Page) {
  return runAxe(page, { type: 'tag', values: WCAG_22_AA_TAGS });
}

/** Runs only the rules whose result depends on the theme. */
export function listColorViolations(page: Page) {
  return runAxe(page, { type: 'rule', values: COLOR_RULES });
}
