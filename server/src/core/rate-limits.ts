const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

export type RateLimitScope = 'address' | 'addressAndEmail' | 'session' | 'user';

/**
 * Each allows `points` uses per `duration` seconds. Limits per address leave room for a salon or a
 * mobile carrier that shares one. None is keyed by an email alone, so a stranger cannot exhaust it.
 */
export const RATE_LIMITS = {
  signUpPerAddress: { scope: 'address', points: 60, duration: HOUR_SECONDS },
  signInPerAddress: { scope: 'address', points: 300, duration: 15 * MINUTE_SECONDS },
  signInPerAddressAndEmail: { scope: 'addressAndEmail', points: 15, duration: 15 * MINUTE_SECONDS },
  resetPerAddress: { scope: 'address', points: 100, duration: HOUR_SECONDS },
  resetPerAddressAndEmail: { scope: 'addressAndEmail', points: 5, duration: HOUR_SECONDS },
  passwordCheckPerSession: { scope: 'session', points: 15, duration: 15 * MINUTE_SECONDS },
  codePerUser: { scope: 'user', points: 20, duration: HOUR_SECONDS },
  applyPerUser: { scope: 'user', points: 30, duration: HOUR_SECONDS },
  uploadPerUser: { scope: 'user', points: 60, duration: HOUR_SECONDS },
  messagePerUser: { scope: 'user', points: 120, duration: MINUTE_SECONDS },
  reportPerUser: { scope: 'user', points: 20, duration: HOUR_SECONDS },
  exportPerUser: { scope: 'user', points: 30, duration: HOUR_SECONDS },
} satisfies Record<string, { scope: RateLimitScope; points: number; duration: number }>;
export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one use of the limit by `key`, and throws `rate_limited` if none was left. */
  consume: (name: RateLimitName, key: string) => Promise<void>;
}
