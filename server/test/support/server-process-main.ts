// The entry point of the child process that `startServerProcess` forks.
import { createTokenCodec } from '../../src/core/tokens';
import { buildServer } from '../../src/server';
import { createLocalDeps } from '../../tools/local-deps';

// The IPC channel closes when the test runner dies, which must not leave an orphan process.
process.on('disconnect', () => process.exit(1));

const { databaseUrl, jwtSecret, now } = JSON.parse(process.env.TEST_SERVER_SETTINGS ?? '');
const deps = createLocalDeps(databaseUrl, {
  clock: { now: () => now },
  tokens: createTokenCodec(jwtSecret),
});
const app = await buildServer(deps);
const origin = await app.listen({ host: '127.0.0.1', port: 0 });
process.send?.(origin);
