import { fileURLToPath } from 'node:url';
import { CATALOGUE } from '../catalogue/catalogue';
import { createScenario } from '../catalogue/scenario';
import { waitUntilSettled } from '../catalogue/screen-driver';
import { visitSection } from '../catalogue/visit-section';
import { test } from '../support/fixtures';
import { DESKTOP, PHONE, SMALL_PHONE } from '../support/viewports';
import { enableFontScaling, setFontScale } from './font-scale';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../.cache/screenshots', import.meta.url));

/** The last one is also the display on which controls are pressed. */
const DISPLAYS = [
  { name: '390-dark', viewport: PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: '390-large-text', viewport: PHONE, colorScheme: 'light', fontScale: 2 },
  { name: '320', viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: '1280', viewport: DESKTOP, colorScheme: 'light', fontScale: 1 },
  { name: '390', viewport: PHONE, colorScheme: 'light', fontScale: 1 },
] as const;

for (const locale of ['ja', 'en']) {
  for (const nameLength of ['typical', 'long'] as const) {
    const variant = `${locale}-${nameLength}`;

    test.describe(variant, () => {
      test.use({ locale });

      for (const section of CATALOGUE) {
        test(section.name, async ({ page, server }) => {
          await enableFontScaling(page);
          await visitSection(page, section, await createScenario(server, nameLength), {
            async onState(stateName, entry) {
              for (const { name, viewport, colorScheme, fontScale } of DISPLAYS) {
                await page.setViewportSize(viewport);
                await page.emulateMedia({ colorScheme });
                await setFontScale(page, fontScale);
                await waitUntilSettled(page, entry);
                await page.screenshot({
                  path: `${OUTPUT_DIRECTORY}/${variant}/${name}/${stateName}.png`,
                });
              }
            },
          });
        });
      }
    });
  }
}
