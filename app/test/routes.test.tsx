// Opens every file of src/app. A new route needs no change here, unless it has a new kind of id.
import { beforeAll, expect, test } from '@jest/globals';
import { cancelInvoice, createInvoice } from '@stylist/server/test/support/billing-builders';
import {
  createBooking,
  createHairdresser,
  createRenter,
  createSalon,
  type TestUser,
} from '@stylist/server/test/support/builders';
import { createInterview } from '@stylist/server/test/support/interview-builders';
import { TOMORROW } from '@stylist/server/test/support/test-clock';
import { screen, waitFor } from '@testing-library/react-native';
import { getCurrentPath, launchApp, launchAppAs, routeModules } from './support/launch-app';
import { setUpTestServer, waitForNetworkIdle } from './support/test-server';

const server = setUpTestServer();
let users: TestUser[];
/** The value of a dynamic segment, by the name of the segment before it. */
let idsByCollection: Record<string, string>;

beforeAll(async () => {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  const interview = await createInterview(await createHairdresser(server), salon);
  const invoice = await createInvoice(salon, renter);
  // Only an invoice that awaits its replacement has a correction screen.
  await cancelInvoice(salon, invoice.id);
  users = [renter, salon.staff];
  idsByCollection = {
    applicants: renter.applicationId,
    applications: renter.applicationId,
    bookings: booking.id,
    contracts: renter.contractId,
    interviews: interview.id,
    invoices: invoice.id,
    salons: salon.id,
    statements: `${salon.id}:${renter.id}`,
    threads: `${salon.id}:${renter.id}`,
  };
});

const routeFiles = routeModules.keys().filter((file) => !/_layout|\/\+/.test(file));
const requiresSignIn = (file: string) => file.startsWith('./(signed-in)');

function toPath(routeFile: string) {
  const pattern = routeFile.replace(/^\.|\/\([\w-]+\)|(\/index)?\.tsx$/g, '');
  return pattern.replace(/([\w-]+)\/\[\w+\]/g, (_segments, collection) => {
    if (!idsByCollection[collection]) throw new Error(`idsByCollection lacks "${collection}"`);
    return `${collection}/${idsByCollection[collection]}`;
  });
}

/** A string outside a `Text` is an error on a phone, although a browser shows it. */
function findUnwrappedStrings() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

/** Returns the path at which the app has settled, or null if it failed to load or was refused. */
async function waitForLoadedPath() {
  await waitFor(async () => {
    await waitForNetworkIdle();
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
  });
  expect(findUnwrappedStrings()).toEqual([]);
  return screen.queryByText(/Couldn’t load this|You can’t open this page/)
    ? null
    : getCurrentPath();
}

// A route redirects or refuses the role that it is not for, but must not crash for it.
test.each(routeFiles.filter(requiresSignIn).filter((file) => file !== './(signed-in)/index.tsx'))(
  '%s renders for at least one role',
  async (routeFile) => {
    const path = toPath(routeFile);
    const loadedPaths = [];
    for (const user of users) {
      await launchAppAs(server, user, path);
      loadedPaths.push(await waitForLoadedPath());
      screen.unmount();
    }

    expect(loadedPaths).toContain(path);
  },
);

test.each(routeFiles.filter((file) => !requiresSignIn(file)))(
  '%s renders without a sign-in',
  async (routeFile) => {
    launchApp(server, toPath(routeFile));

    expect(await waitForLoadedPath()).toBe(toPath(routeFile));
  },
);

test('an unknown link renders the not-found screen', async () => {
  launchApp(server, '/no-such-route');

  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});
