import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSecret } from '@stylist/server/core/crypto';

/** Generates the secret on first use and keeps it, so that issued tokens survive a restart. */
export function loadJwtSecret(cacheDirectory: string): string {
  const secretPath = path.join(cacheDirectory, 'jwt-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(cacheDirectory, { recursive: true });
    writeFileSync(secretPath, generateSecret(), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}
