import { test, type Locator, type Page } from '@playwright/test';
import { storeSession } from '../support/fixtures';
import { EMPTY_PAGE_PATH } from '../support/page-pool';
import type { CatalogueEntry, CatalogueSection } from './entry';
import type { Scenario } from './scenario';
import {
  closeSheets,
  countPendingRequests,
  findControl,
  openEntry,
  waitUntilSettled,
} from './screen-driver';

interface Visitor {
  /** Called in each state, with a name such as `hairdresser-booking-cancel`. */
  onState: (name: string, entry: CatalogueEntry) => Promise<void>;
  /** Called with the first control of a state after its sheets close, if that control remains. */
  onSheetClose?: (opener: Locator) => Promise<void>;
}

/** Signs in once, and shows each screen of `section` in each of its states. */
export async function visitSection(
  page: Page,
  section: CatalogueSection,
  scenario: Scenario,
  visitor: Visitor,
) {
  await page.context().grantPermissions(['camera', 'microphone']);
  const initScript = await page.addInitScript(countPendingRequests);
  await page.goto(EMPTY_PAGE_PATH);
  await page.evaluate(() => localStorage.clear());
  if (section.user) await storeSession(page, scenario.users[section.user].email);

  for (const entry of section.entries) {
    const entryName = `${section.name}-${entry.name}`;
    await test.step(entryName, async () => {
      await openEntry(page, entry, scenario);
      await visitor.onState(entryName, entry);

      for (const [stateName, controls] of Object.entries(entry.states ?? {})) {
        for (const control of controls) {
          await (await findControl(page, control)).click();
          await waitUntilSettled(page, entry);
        }
        await visitor.onState(`${entryName}-${stateName}`, entry);
        const hadSheet = await closeSheets(page);
        const opener = await findControl(page, controls[0]);
        if (hadSheet && (await opener.isVisible())) await visitor.onSheetClose?.(opener);
      }
    });
  }
  await initScript.dispose();
}
