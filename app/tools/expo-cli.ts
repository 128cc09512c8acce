import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const SAMPLE_STORE_SETTINGS = {
  APP_VARIANT: 'store',
  APPLICATION_ID: 'com.example.stylistbooking',
  EAS_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
  EXPO_PUBLIC_API_URL: 'https://booking.example.com',
};

/** Runs Expo's CLI offline with the settings of a store build, and returns its standard output. */
export function runExpoForStore(args: string[], settings: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'app'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      ...SAMPLE_STORE_SETTINGS,
      ...settings,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
