import { createContext, use } from 'react';
import { createApi, type Api } from './api/create-api';
import { createTransport } from './api/transport';
import { createServerClock, type ServerClock } from './clock/server-clock';
import type { Services } from './services';
import { createSession, type Session } from './session/session';

/** The long-lived objects of the app. They are plain objects that React subscribes to. */
export interface Runtime {
  services: Services;
  clock: ServerClock;
  session: Session;
  /** Sends the access token, and refreshes it when necessary. */
  api: Api;
  /** For routes that need no sign-in. */
  publicApi: Api;
}

export function createRuntime(services: Services): Runtime {
  const clock = createServerClock(services.storage);
  const transport = createTransport(clock);
  const publicApi = createApi(services.apiOrigin, transport);
  const session = createSession(services, publicApi);
  const api = createApi(services.apiOrigin, (request) =>
    session.runAuthorized((accessToken) => {
      // A request body can be sent only once, and this function may run twice.
      const attempt = request.clone();
      attempt.headers.set('authorization', `Bearer ${accessToken}`);
      return transport(attempt);
    }),
  );
  return { services, clock, session, api, publicApi };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}
