import { fileURLToPath } from 'node:url';
import { CATALOGUE } from '../catalogue/catalogue';
import type { CatalogueSection } from '../catalogue/entry';
import { createScenario } from '../catalogue/scenario';
import { visitSection } from '../catalogue/visit-section';
import { test } from '../support/fixtures';
import { DESKTOP, PHONE } from '../support/viewports';
import { writeFigure } from './write-figure';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../docs/images', import.meta.url));

/** The catalogue states of each figure, from left to right. `@desktop` selects the wide layout. */
const FIGURES = {
  overview: ['hairdresser-search', 'hairdresser-picker', 'salon-schedule@desktop'],
  'hairdresser-apply': [
    'hairdresser-profile-editor',
    'hairdresser-search-selection',
    'hairdresser-search-apply',
  ],
  'hairdresser-sign': ['hairdresser-applications', 'hairdresser-application', 'hairdresser-offer'],
  'hairdresser-book': ['hairdresser-search-time', 'hairdresser-picker', 'hairdresser-picker-watch'],
  'hairdresser-change': [
    'hairdresser-bookings',
    'hairdresser-booking',
    'hairdresser-booking-repeat',
  ],
  'hairdresser-pay': ['hairdresser-statement', 'hairdresser-invoice', 'hairdresser-thread'],
  'salon-set-up': ['new-staff-home', 'salon-hub', 'salon-seats'],
  'salon-applicants': ['salon-applicants@desktop', 'salon-applicant-interview'],
  'salon-schedule': ['salon-schedule@desktop', 'salon-schedule-selection'],
  'salon-invoices': ['salon-issue-invoices', 'salon-invoice', 'salon-usage'],
};
const VIEWPORTS = { '': PHONE, '@desktop': DESKTOP };

/** Returns the entries of `section` that have a state in some figure. */
function selectEntries(section: CatalogueSection, suffix: string) {
  const figureStates = Object.values(FIGURES).flat();
  return section.entries.filter(({ name, states = {} }) =>
    [name, ...Object.keys(states).map((state) => `${name}-${state}`)].some((state) =>
      figureStates.includes(`${section.name}-${state}${suffix}`),
    ),
  );
}

test.use({ locale: 'ja', deviceScaleFactor: 2 });

test('write the figures of the README and the guides', async ({ browser, page, server }) => {
  const scenario = await createScenario(server);
  const screenshots: Record<string, Buffer> = {};

  for (const [suffix, viewport] of Object.entries(VIEWPORTS)) {
    for (const section of CATALOGUE) {
      const entries = selectEntries(section, suffix);
      if (entries.length === 0) continue;
      const appPage = await browser.newPage({ viewport });
      await visitSection(appPage, { ...section, entries }, scenario, {
        async onState(stateName) {
          screenshots[stateName + suffix] = await appPage.screenshot();
        },
      });
      await appPage.close();
    }
  }

  for (const [name, states] of Object.entries(FIGURES)) {
    await writeFigure(
      page,
      states.map((state) => screenshots[state]),
      `${OUTPUT_DIRECTORY}/${name}.webp`,
    );
  }
});
