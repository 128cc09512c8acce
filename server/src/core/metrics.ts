import { SECOND_MS } from '@stylist/domain/time/jst';
import { fastify, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Deps } from './deps';

const QUEUE_QUERY = sql<{ task: string; failedCount: number; delaySeconds: number }>`
  select task_identifier as task,
    count(*) filter (where attempts >= max_attempts and last_error is not null) as failed_count,
    greatest(0, date_part('epoch', now() - min(run_at) filter (where attempts < max_attempts)))
      as delay_seconds
  from graphile_worker.jobs group by task_identifier`;

function observeRequests(app: FastifyInstance, registry: Registry): void {
  const histogram = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from receiving a request to sending its response.',
    labelNames: ['method', 'route', 'status_code'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    // The route pattern is the label, because URLs are unbounded and can contain secrets.
    const labels = {
      method,
      route: routeOptions.url ?? 'unmatched',
      status_code: reply.statusCode,
    };
    histogram.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });
}

/**
 * Instruments `app`, which must not have started. Returns a separate instance that serves
 * `/metrics`, so that the metrics cannot be reached through the public port.
 */
export function createMetricsApp(app: FastifyInstance, deps: Deps, pool: pg.Pool): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  observeRequests(app, registry);

  const createGauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const sockets = createGauge('websocket_connections', 'Open WebSocket connections.');
  const poolBusy = createGauge('database_pool_busy', 'Pooled connections that are in use.');
  const poolWaiting = createGauge('database_pool_waiting', 'Callers waiting for a connection.');
  const databaseUp = createGauge('database_up', '1 if the database answered this scrape.');
  const failedJobs = createGauge('jobs_failed', 'Jobs that have used all attempts.', 'task');
  const jobDelay = createGauge('job_delay_seconds', 'Age of the oldest due job.', 'task');

  async function updateGauges(): Promise<void> {
    sockets.set(app.websocketServer.clients.size);
    poolBusy.set(pool.totalCount - pool.idleCount);
    poolWaiting.set(pool.waitingCount);

    const queue = await QUEUE_QUERY.execute(deps.db).catch(() => null);
    databaseUp.set(queue ? 1 : 0);
    failedJobs.reset();
    jobDelay.reset();
    for (const { task, failedCount, delaySeconds } of queue?.rows ?? []) {
      failedJobs.set({ task }, failedCount);
      jobDelay.set({ task }, delaySeconds);
    }
  }

  return fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) => {
    await updateGauges();
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
