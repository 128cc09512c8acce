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
import { listenOnPort } from './core/http/listen-on-port';
import { createBufferedOutput, createLogger } from './core/logger';
import { createMetricsApp } from './core/metrics';
import { runCommand } from './core/setup-error';
import { createTokenCodec } from './core/tokens';
import { buildServer } from './server';
import { startServer } from './start';

/** Below the 30 seconds after which process supervisors commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** The listeners stay registered, because npm and the terminal each deliver the same Ctrl-C. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runCommand(async () => {
  const environment = parseEnvironment(process.env);
  const { DATABASE_URL: databaseUrl, HOST: host, PORT: port } = environment;
  await migrateDatabase(databaseUrl);

  const log = createLogger(environment.LOG_LEVEL, createBufferedOutput());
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
  const app = await buildServer(deps);
  const { METRICS_HOST: metricsHost, METRICS_PORT: metricsPort } = environment;
  if (metricsPort !== undefined) {
    const metricsApp = createMetricsApp(app, deps, pool);
    app.addHook('onClose', () => metricsApp.close());
    await listenOnPort(metricsApp, { host: metricsHost, port: metricsPort }, 'METRICS_PORT');
  }
  const stopSignal = waitForStopSignal();
  const stopServer = await startServer(app, deps, { databaseUrl, host, port });

  log.info({ signal: await stopSignal }, 'shutting down');
  setTimeout(() => {
    log.error(`shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await stopServer();
});
