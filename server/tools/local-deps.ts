import { renderPdf } from '../src/adapters/pdfkit-renderer';
import { postgresFileStore } from '../src/adapters/postgres-file-store';
import type { Config } from '../src/core/config';
import { generateSecret } from '../src/core/crypto';
import { createDatabase, createPool } from '../src/core/db/database';
import type { Deps } from '../src/core/deps';
import { createLogger } from '../src/core/logger';
import { createTokenCodec } from '../src/core/tokens';

export type DepsOverrides = Partial<Omit<Deps, 'config'>> & { config?: Partial<Config> };

/** Returns dependencies for development, tests and tools. None of them sends anything outward. */
export function createLocalDeps(
  databaseUrl: string,
  { config, ...overrides }: DepsOverrides = {},
): Deps {
  const log = overrides.log ?? createLogger('error');
  return {
    config: {
      publicUrl: 'http://localhost',
      mailFrom: 'Freelance Stylist Booking <no-reply@example.com>',
      webDirectory: null,
      ...config,
    },
    db: createDatabase(createPool(databaseUrl, log)),
    clock: { now: Date.now },
    log,
    tokens: createTokenCodec(generateSecret()),
    mailer: { send: () => Promise.resolve() },
    files: postgresFileStore,
    pdf: { render: renderPdf },
    ...overrides,
  };
}
