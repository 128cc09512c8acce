import { renderPdf } from '../src/adapters/pdfkit-renderer';
import { postgresFileStore } from '../src/adapters/postgres-file-store';
import type { Config } from '../src/core/config';
import { generateSecret } from '../src/core/crypto';
import { createDatabase, createPool } from '../src/core/db/database';
import type { Deps } from '../src/core/deps';
import { createLogger } from '../src/core/logger';
import type { PushMessage, PushSender } from '../src/core/push';
import { createTokenCodec } from '../src/core/tokens';

export type DepsOverrides = Partial<Omit<Deps, 'config'>> & { config?: Partial<Config> };

/** Accepts every message and passes it to `onMessage` instead of a push service. */
export function createLocalPushSender(onMessage: (message: PushMessage) => unknown): PushSender {
  return {
    send(messages) {
      for (const message of messages) onMessage(message);
      return Promise.resolve(
        messages.map(() => ({ status: 'accepted', receiptId: generateSecret() })),
      );
    },
    getReceipts: (receiptIds) =>
      Promise.resolve(new Map(receiptIds.map((id) => [id, 'delivered']))),
  };
}

/** Returns dependencies for development, tests and tools. None of them sends anything outward. */
export function createLocalDeps(
  databaseUrl: string,
  { config, ...overrides }: DepsOverrides = {},
): Deps {
  const log = overrides.log ?? createLogger('error');
  return {
    config: {
      databaseUrl,
      publicUrl: 'http://localhost',
      mailFrom: 'Freelance Stylist Booking <no-reply@example.com>',
      webDirectory: null,
      trustedProxies: ['loopback'],
      legalLinks: {
        termsUrl: 'https://example.com/terms',
        privacyUrl: 'https://example.com/privacy',
        supportUrl: 'https://example.com/support',
      },
      stunUrls: [],
      turn: null,
      ...config,
    },
    db: createDatabase(createPool(databaseUrl, log)),
    clock: { now: Date.now },
    log,
    tokens: createTokenCodec(generateSecret()),
    // Tests create hundreds of users from one address. Those of the limits pass in the real one.
    rateLimiter: { consume: () => Promise.resolve() },
    mailer: { send: () => Promise.resolve() },
    push: createLocalPushSender(() => undefined),
    files: postgresFileStore,
    pdf: { render: renderPdf },
    ...overrides,
  };
}
