import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { isLoopbackHost, type DevSettings } from './settings';

export interface Metro {
  /** Resolves to true once Metro answers requests, or to false if it exits first. */
  waitUntilReady: () => Promise<boolean>;
  /** Resolves to the exit code when the process ends; 1 if a signal killed it. */
  exited: Promise<number>;
  stop: () => Promise<void>;
}

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const STATUS_POLL_INTERVAL_MS = 250;

// The IPC channel closes however this process ends, even by SIGKILL, so Metro is never orphaned.
const EXIT_WITH_PARENT = 'process.on("disconnect", () => process.exit())';

/** Runs `expo start` for dev/app, with its log in this terminal. */
export function startMetro({ host, apiPort, appPort }: DevSettings): Metro {
  const hostType = isLoopbackHost(host) ? 'localhost' : 'lan';
  const cliArguments = ['start', '--dev-client', '--host', hostType, '--port', String(appPort)];
  const child = fork(EXPO_CLI_PATH, cliArguments, {
    cwd: new URL('app', import.meta.url),
    execArgv: ['--import', `data:text/javascript,${EXIT_WITH_PARENT}`],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Skips the download of the desktop debugger, which EXPO_OFFLINE does not cover. It also
      // disables Expo's terminal menu.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Expo would otherwise rewrite the tracked tsconfig.json.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
  const exited = once(child, 'exit').then(() => child.exitCode ?? 1);

  return {
    exited,
    async waitUntilReady() {
      while (child.connected) {
        const response = await fetch(`http://localhost:${appPort}/status`).catch(() => null);
        if (response?.ok) return true;
        await setTimeout(STATUS_POLL_INTERVAL_MS);
      }
      return false;
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
