import type { BrowserContextOptions, Page } from '@playwright/test';
import { createInterview } from '@stylist/server/test/support/interview-builders';
import { test as partyTest } from './party-fixtures';
import { expectVideoFlow, recordWebRtcObjects } from './webrtc';

interface Fixtures {
  /** Installs `page.clock`, which runs in real time and can be advanced. Needs `requiresNewPages`. */
  hasPageClock: boolean;
  /** Starts 5 minutes after the server's time. */
  interview: { id: string; applicationId: string };
  /** Opens the application of `interview`, by default with the camera and microphone allowed. */
  openApplicationAs: (user: { email: string }, options?: BrowserContextOptions) => Promise<Page>;
  /** Both participants, in a call with video flowing. */
  call: { hairdresserPage: Page; staffPage: Page };
}

export function joinInterview(page: Page) {
  return page.getByRole('button', { name: 'Join interview' }).click();
}

export const test = partyTest.extend<Fixtures>({
  hasPageClock: [false, { option: true }],

  interview: async ({ hairdresser, salon }, use) => use(await createInterview(hairdresser, salon)),

  async openApplicationAs({ openAppAs, interview, hasPageClock }, use, testInfo) {
    // Two browsers encode and decode video in software.
    testInfo.slow();
    const initScripts = [];
    await use(async (user, options = {}) => {
      const page = await openAppAs(user, `/applications/${interview.applicationId}`, {
        permissions: ['camera', 'microphone'],
        ...options,
      });
      if (hasPageClock) await page.clock.install();
      await page.evaluate(recordWebRtcObjects);
      initScripts.push(await page.addInitScript(recordWebRtcObjects));
      return page;
    });
    for (const initScript of initScripts) await initScript.dispose();
  },

  async call({ openApplicationAs, hairdresser, salon }, use) {
    const [hairdresserPage, staffPage] = await Promise.all([
      openApplicationAs(hairdresser),
      openApplicationAs(salon.staff),
    ]);
    await Promise.all([joinInterview(hairdresserPage), joinInterview(staffPage)]);
    await expectVideoFlow(hairdresserPage, staffPage);
    await use({ hairdresserPage, staffPage });
  },
});
