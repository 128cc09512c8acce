import fastifyCors from '@fastify/cors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/**
 * Lets the page that Metro serves on `appPort` call the API, under whichever hostname the browser
 * uses for this machine. Production needs no CORS, because one origin serves both.
 */
export async function allowAppOrigin(api: FastifyInstance, appPort: number): Promise<void> {
  await api.register(fastifyCors, {
    delegator: (request: FastifyRequest) =>
      Promise.resolve({
        origin: [`http://${request.hostname}:${appPort}`],
        credentials: true,
        methods: api.supportedMethods,
        exposedHeaders: ['server-time'],
      }),
  });
}
