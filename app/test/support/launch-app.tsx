import { readdirSync } from 'node:fs';
import { jest } from '@jest/globals';
import type { TestUser } from '@stylist/server/test/support/builders';
import { PASSWORD } from '@stylist/server/test/support/sample-inputs';
import { render } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { useEffect, type PropsWithChildren } from 'react';
import { createServices } from '../../src/adapters/create-services';
import { readData } from '../../src/core/api/create-api';
import { initializeI18n } from '../../src/core/i18n/language';
import { createRuntime, RuntimeContext } from '../../src/core/runtime';
import type { TestServer } from './test-server';

const ROUTE_DIRECTORY = `${__dirname}/../../src/app`;
const ROUTE_FILES = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => `./${file.replaceAll('\\', '/')}`);

/**
 * The real files of src/app, in the form that Metro's `require.context` returns. expo-router's
 * `getMockContext` is not used because its module loads all of Reanimated.
 */
export const routeModules = Object.assign(
  (file: string) => jest.requireActual(`${ROUTE_DIRECTORY}/${file}`),
  { keys: () => ROUTE_FILES },
);

let currentPath: string;

function PathRecorder({ children }: PropsWithChildren) {
  const path = usePathname();
  useEffect(() => {
    currentPath = path;
  }, [path]);
  return children;
}

/**
 * Cold-starts the app at `path` with the phone's adapters. expo-router's `renderRouter` is not used
 * because it installs fake timers, under which requests to a real server time out.
 */
export function launchApp(server: TestServer, path = '/') {
  const services = createServices(server.origin);
  initializeI18n(services.storage);
  render(
    <RuntimeContext value={createRuntime(services)}>
      <ExpoRoot context={routeModules} location={path} wrapper={PathRecorder} />
    </RuntimeContext>,
  );
}

/** Cold-starts the app on a phone where `user` signed in earlier. */
export async function launchAppAs(server: TestServer, user: TestUser, path = '/') {
  const { publicApi, session } = createRuntime(createServices(server.origin));
  const body = { email: user.email, password: PASSWORD, refreshTokenDelivery: 'body' } as const;
  await session.start(await readData(publicApi.POST('/auth/sign-in', { body })));
  launchApp(server, path);
}

export function getCurrentPath() {
  return currentPath;
}
