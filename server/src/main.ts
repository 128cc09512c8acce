import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createExpoPushSender } from './adapters/expo-push-sender';
import { postgresFileStore } from './adapters/postgres-file-store';
import { createPostgresRateLimiter } from './adapters/postgres-rate-limiter';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createThreadedPdfRenderer } from './adapters/threaded-pdf-renderer';
import { parseEnvironment, toConfig } from './core/config';
import { createDatabase, createPool } from './core/db/database';
import { migrateDatabase } from './core/db/migrate';
import type { Deps } from './core/deps';
import { createLogger } from './core/logger';
import { runCommand } from './core/setup-error';
import { createTokenCodec } from './core/tokens';
import { buildServer } from './server';
import { startServer } from './start';

await runCommand(async () => {
  const environment = parseEnvironment(process.env);
  const { DATABASE_URL: databaseUrl, HOST: host, PORT: port } = environment;
  await migrateDatabase(databaseUrl);

  const log = createLogger(environment.LOG_LEVEL);
  const pool = createPool(databaseUrl, log, environment.DATABASE_POOL_SIZE);
  // The relative URLs below refer to what `npm run build` writes beside the bundle of this file.
  const deps: Deps = {
    config: toConfig(environment, fileURLToPath(new URL('../../app/dist/web', import.meta.url))),
    db: createDatabase(pool),
    clock: { now: Date.now },
    log,
    tokens: createTokenCodec(environment.JWT_SECRET),
    rateLimiter: createPostgresRateLimiter(pool),
    mailer: createSmtpMailer(environment.SMTP_URL),
    push: createExpoPushSender(log, environment.EXPO_ACCESS_TOKEN),
    files: postgresFileStore,
    pdf: createThreadedPdfRenderer(new URL('pdfkit-renderer.js', import.meta.url)),
  };
  const stopServer = await startServer(await buildServer(deps), deps, { databaseUrl, host, port });

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info('shutting down');
  await stopServer();
});
