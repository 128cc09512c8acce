import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from '@stylist/server/core/setup-error';
import { MAINTENANCE_DATABASE_NAME } from '@stylist/server/tools/local-postgres';

export interface DevSettings {
  databaseName: string;
  /** The interface of the API. The default lets a phone on the same network connect. */
  host: string;
  apiPort: number;
  appPort: number;
  mailboxPort: number;
}

export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_DATABASE_NAME = 'stylist_dev';
const MAX_PORT = 65_535;

export function isLoopbackHost(host: string): boolean {
  return host === LOOPBACK_HOST || host === 'localhost';
}

/** A URL that names no database, or only the maintenance database, selects just the server. */
export function getDatabaseName({ DATABASE_URL, PGDATABASE }: NodeJS.ProcessEnv): string {
  if (DATABASE_URL && !(/^postgres(ql)?:\/\//.test(DATABASE_URL) && URL.canParse(DATABASE_URL))) {
    throw new SetupError('Set DATABASE_URL to a URL such as postgres://USER:PASSWORD@localhost.');
  }
  const name = DATABASE_URL ? decodeURI(new URL(DATABASE_URL).pathname.slice(1)) : PGDATABASE;
  return name && name !== MAINTENANCE_DATABASE_NAME ? name : DEFAULT_DATABASE_NAME;
}

async function assertCanListen(host: string, port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((error: unknown) => {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop the other process, or set ${variableName}.`
        : `Cannot listen (${message}): set HOST or ${variableName} to another value.`,
    );
  });
  await once(server.close(), 'close');
}

/** Checks every port up front, so that a conflict is reported before anything has started. */
export async function resolveSettings(variables: NodeJS.ProcessEnv): Promise<DevSettings> {
  const host = variables.HOST ?? '0.0.0.0';

  async function resolvePort(variableName: string, defaultPort: number): Promise<number> {
    const port = Number(variables[variableName] ?? defaultPort);
    if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
      throw new SetupError(`Set ${variableName} to a port number from 1 to ${MAX_PORT}.`);
    }
    await assertCanListen(host, port, variableName);
    return port;
  }

  const apiPort = await resolvePort('PORT', 3000);
  const appPort = await resolvePort('APP_PORT', 8081);
  const mailboxPort = await resolvePort('MAILBOX_PORT', 8025);
  if (apiPort === appPort || apiPort === mailboxPort || appPort === mailboxPort) {
    throw new SetupError('Set PORT, APP_PORT and MAILBOX_PORT to three different ports.');
  }
  return { databaseName: getDatabaseName(variables), host, apiPort, appPort, mailboxPort };
}
