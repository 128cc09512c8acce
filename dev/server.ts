// The entry point of `npm run dev`: the production server with local stand-ins, and Metro.
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { migrateDatabase } from '@stylist/server/core/db/migrate';
import { createLogger } from '@stylist/server/core/logger';
import { runCommand } from '@stylist/server/core/setup-error';
import { createTokenCodec } from '@stylist/server/core/tokens';
import { buildServer } from '@stylist/server/server';
import { startServer } from '@stylist/server/start';
import { createLocalDeps, createLocalPushSender } from '@stylist/server/tools/local-deps';
import { ensureDatabase } from '@stylist/server/tools/local-postgres';
import { allowAppOrigin } from './cors';
import { loadJwtSecret } from './jwt-secret';
import { createMailbox } from './mailbox';
import { startMetro } from './metro';
import { OFFER_DELAY_SECONDS, startReceptionist } from './receptionist';
import { seedSampleData } from './samples/seed-sample-data';
import { isLoopbackHost, LOOPBACK_HOST, resolveSettings, type DevSettings } from './settings';

const CACHE_DIRECTORY = fileURLToPath(new URL('.cache', import.meta.url));
const PARENT_PID = process.ppid;
const PARENT_POLL_INTERVAL_MS = 500;

/** Starts the API, the job worker, the mailbox and the receptionist. Returns their stop function. */
async function startBackend(settings: DevSettings): Promise<() => Promise<void>> {
  const databaseUrl = await ensureDatabase(settings.databaseName);
  await migrateDatabase(databaseUrl);

  const publicUrl = `http://localhost:${settings.appPort}`;
  const clock = { now: Date.now };
  const { mailer, viewer } = createMailbox(clock, publicUrl);
  const deps = createLocalDeps(databaseUrl, {
    config: { publicUrl },
    clock,
    mailer,
    push: createLocalPushSender(({ title, body, data }) =>
      console.log(`Push (not sent): ${title} | ${body} | ${data.path}`),
    ),
    log: createLogger('warn'),
    tokens: createTokenCodec(loadJwtSecret(CACHE_DIRECTORY)),
  });
  if (await seedSampleData(deps, databaseUrl)) console.log('Added the sample salons.');

  const api = await buildServer(deps);
  await allowAppOrigin(api, settings.appPort);
  const { host, apiPort: port } = settings;
  const stopServer = await startServer(api, deps, { databaseUrl, host, port });
  await viewer.listen({ host: LOOPBACK_HOST, port: settings.mailboxPort });
  const stopReceptionist = startReceptionist(deps, console.log);

  return async () => {
    await stopReceptionist();
    const stopped = Promise.all([stopServer(), viewer.close()]);
    // A browser's preconnected sockets would delay the exit until they time out.
    api.server.closeAllConnections();
    await stopped;
  };
}

function describePhoneAddress({ host, appPort }: DevSettings): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface && !isLoopbackHost(host)
    ? `http://${lanInterface.address}:${appPort} (enter it in the development build)`
    : 'not reachable from the network';
}

function printAddresses(settings: DevSettings): void {
  const { apiPort, appPort, mailboxPort, databaseName } = settings;
  console.log(`
  App       http://localhost:${appPort}
  Phone     ${describePhoneAddress(settings)}
  Mailbox   http://localhost:${mailboxPort}
  API       http://localhost:${apiPort}/api/openapi.json
  Database  ${databaseName}

Open the app and sign up. A stand-in receptionist offers a contract ${OFFER_DELAY_SECONDS} seconds
after you apply to a sample salon. Ctrl-C stops everything.
`);
}

function waitForStopRequest(): Promise<void> {
  return new Promise((resolve) => {
    // The listeners stay registered, because Ctrl-C arrives twice: from the terminal and from npm.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
    // npm forwards SIGTERM only to the shell that runs this process, and dash then exits alone.
    setInterval(() => {
      if (process.ppid !== PARENT_PID) resolve();
    }, PARENT_POLL_INTERVAL_MS).unref();
  });
}

await runCommand(async () => {
  const settings = await resolveSettings(process.env);
  const stopBackend = await startBackend(settings);
  const metro = startMetro(settings);
  void metro.waitUntilReady().then((isReady) => {
    if (isReady) printAddresses(settings);
  });

  const exitCode = await Promise.race([waitForStopRequest().then(() => 0), metro.exited]);
  if (exitCode !== 0) console.error('Metro exited unexpectedly; stopping the server.');
  await Promise.all([metro.stop(), stopBackend()]);
  process.exitCode = exitCode;
});
