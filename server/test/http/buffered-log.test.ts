import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

const LOGGER_URL = new URL('../../src/core/logger.ts', import.meta.url);

test.for(['process.exit(1)', 'throw new Error()'])('writes buffered lines on %s', (statement) => {
  const script = `
    import { createBufferedOutput } from '${LOGGER_URL.href}';
    createBufferedOutput().write('last line');
    ${statement}`;

  const { stdout } = spawnSync(process.execPath, ['--import=tsx', '--input-type=module'], {
    input: script,
    encoding: 'utf8',
  });

  expect(stdout).toBe('last line');
});
