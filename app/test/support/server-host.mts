// Runs in a process of its own, because the server cannot load under React Native's globals.
// Each TCP connection gets a server on an empty database, which lives until the connection ends.
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { startWorker } from '@stylist/server/core/jobs/worker';
import { JOBS } from '@stylist/server/server';
import createTemplateDatabase from '@stylist/server/test/support/create-template-database';
import { startTestServer } from '@stylist/server/test/support/test-server';

async function serveConnection(socket: Socket) {
  const closed = once(socket.resume(), 'close');
  const server = await startTestServer();
  const queuedJobs = JOBS.filter(({ cron }) => !cron);
  const worker = await startWorker(server.deps, server.pool, queuedJobs);
  socket.write(server.origin);

  await closed;
  await worker.stop();
  await server.stop();
}

const dropTemplateDatabase = await createTemplateDatabase();
const host = createServer(serveConnection).listen(0, '127.0.0.1');
await once(host, 'listening');
process.send?.((host.address() as AddressInfo).port);

await once(process, 'disconnect');
host.close();
await dropTemplateDatabase();
