const { availableParallelism } = require('node:os');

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
  // Without `engine`, Babel transforms far more syntax than Metro does for a phone.
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  const transformer = ['babel-jest', { caller }];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-phone.ts'],
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  globalSetup: '<rootDir>/test/support/start-server-host.ts',
  globalTeardown: '<rootDir>/test/support/stop-server-host.ts',
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: Math.min(4, availableParallelism()),
  // A worker that has run the app holds a large heap, and would exceed Jest's exit timeout.
  workerIdleMemoryLimit: '300MB',
  testTimeout: 300_000,
};
