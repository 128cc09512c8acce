import { createHash, randomBytes } from 'node:crypto';

export function hashSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Returns 256 random bits. At that entropy an unsalted fast hash is sufficient for storage. */
export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}
