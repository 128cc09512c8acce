import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { loadJwtSecret } from './jwt-secret';

function createCachePath() {
  const parentDirectory = mkdtempSync(path.join(tmpdir(), 'jwt-secret-'));
  onTestFinished(() => rmSync(parentDirectory, { recursive: true }));
  return path.join(parentDirectory, '.cache');
}

test('the secret is the same on the next start', () => {
  const cacheDirectory = createCachePath();
  const firstSecret = loadJwtSecret(cacheDirectory);

  expect(loadJwtSecret(cacheDirectory)).toBe(firstSecret);
});

test('each checkout has its own secret', () => {
  expect(loadJwtSecret(createCachePath())).not.toBe(loadJwtSecret(createCachePath()));
});
