// A Vitest setup file. Tests sign up thousands of users, so they run argon2id at its lowest cost.

import type * as Argon2 from '@node-rs/argon2';
import { vi } from 'vitest';

vi.mock('@node-rs/argon2', async (importOriginal) => {
  const { hash, verify } = await importOriginal<typeof Argon2>();
  return { verify, hash: (password: string) => hash(password, { memoryCost: 8, timeCost: 1 }) };
});
