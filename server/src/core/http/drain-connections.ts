import type { FastifyInstance } from 'fastify';

const POLL_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 10_000;

/**
 * `app.close()` waits for every connection, but closes only those that are idle at that moment.
 * One with a request in progress would then stay open for the keep-alive timeout of 72 seconds.
 */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  app.addHook('preClose', (done) => {
    const { server } = app;
    const poll = setInterval(() => server.closeIdleConnections(), POLL_INTERVAL_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    server.once('close', () => {
      clearInterval(poll);
      clearTimeout(deadline);
    });
    done();
  });
}
