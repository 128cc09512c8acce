import pg from 'pg';
import { SetupError } from '../setup-error';

const NETWORK_ERROR_CODES = new Set([
  'ENOENT',
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
]);

// Connection exceptions (08), deadlock (40P01), exhausted resources (53), lock timeout (55P03),
// and statement timeout or shutdown (57).
const TRANSIENT_SQL_STATE = /^(08|40P01|53|55P03|57)/;

// `pg` raises these errors without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Client was closed)/;

function getErrorCode(error: Error): string {
  return 'code' in error ? String(error.code) : '';
}

/**
 * Whether the connection that raised `error` must be discarded. After a client-side timeout, its
 * transaction is still open. After a migration has added a column, its prepared `select *` fails.
 */
export function isConnectionUnusable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return error.routine === 'RevalidateCachedQuery';
  return error instanceof Error && error.message === 'Query read timeout';
}

/** Whether `error` means that the database is unreachable or busy, so that a retry can succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (isConnectionUnusable(error)) return true;
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(getErrorCode(error));
  return (
    error instanceof Error &&
    (NETWORK_ERROR_CODES.has(getErrorCode(error)) || CONNECTION_ERROR_MESSAGE.test(error.message))
  );
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

function getSetupAdvice(error: Error): string | null {
  const code = getErrorCode(error);
  if (NETWORK_ERROR_CODES.has(code)) {
    return 'Cannot reach PostgreSQL: start it, or set DATABASE_URL to its address.';
  }
  if (code === '28000') {
    return 'PostgreSQL does not accept this role: run `sudo -u postgres createuser --createdb "$USER"`, or set DATABASE_URL.';
  }
  if (code === '28P01' || error.message.includes('client password must be a')) {
    return 'PostgreSQL needs a valid role and password: set DATABASE_URL=postgres://USER:PASSWORD@localhost/postgres.';
  }
  if (code === '42501') {
    return `PostgreSQL: ${error.message}. Use a role that owns the database, or run \`sudo -u postgres psql -c "alter role \\"$USER\\" createdb"\`.`;
  }
  return code === '3D000' ? `PostgreSQL: ${error.message}. Create it, or fix DATABASE_URL.` : null;
}

/** Rethrows `error`, as a `SetupError` if it has a known fix. */
export function rethrowWithSetupAdvice(error: unknown): never {
  const advice = error instanceof Error ? getSetupAdvice(error) : null;
  throw advice ? new SetupError(advice) : error;
}
