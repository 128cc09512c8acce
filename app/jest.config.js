// A zone that is neither JST nor UTC exposes any use of the device's time zone.
process.env.TZ = 'America/Los_Angeles';

/** Prefixes of the packages that are published as ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?ark',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

function defineProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx', `**/*.test.${platform}.tsx`],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-phone.ts'],
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  globalSetup: '<rootDir>/test/support/start-server-host.ts',
  globalTeardown: '<rootDir>/test/support/stop-server-host.ts',
  testTimeout: 300_000,
};
