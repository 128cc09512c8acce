import { Id } from '@stylist/domain/api';
import { Refusal, requireFound } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { Transaction } from '../../core/db/database';
import type { Deps } from '../../core/deps';
import { SetupError } from '../../core/setup-error';
import { endAllSessions, endUserSessions } from '../auth/end-sessions';
import { findUser } from '../auth/get-user';
import { listOpenReports, resolveReport } from './reports';
import { restoreSalon, restoreUser, suspendSalon, suspendUser } from './suspensions';

async function signOutUser(tx: Transaction, userId: string): Promise<void> {
  requireFound(await findUser(tx, userId));
  await endUserSessions(tx, userId);
}

const COMMANDS = new Map<string, (tx: Transaction, id: string, now: EpochMs) => Promise<void>>([
  ['resolve-report', resolveReport],
  ['sign-out-user', signOutUser],
  ['suspend-user', suspendUser],
  ['restore-user', restoreUser],
  ['suspend-salon', suspendSalon],
  ['restore-salon', restoreSalon],
]);

const USAGE = `Usage: npm run operator -- reports | sign-out-everyone | (${[...COMMANDS.keys()].join(' | ')}) UUID`;

/** Returns the text to print. Reports are JSON, which escapes control characters in users' text. */
export async function runOperatorCommand(
  { db, clock }: Pick<Deps, 'db' | 'clock'>,
  [name = '', id]: string[],
): Promise<string> {
  if (name === 'reports') return JSON.stringify(await listOpenReports(db), null, 2);
  if (name === 'sign-out-everyone') {
    await db.transaction().execute(endAllSessions);
    return `${name}: done`;
  }
  const runStep = COMMANDS.get(name);
  if (!runStep || !Id.allows(id)) throw new SetupError(USAGE);
  try {
    await db.transaction().execute((tx) => runStep(tx, id, clock.now()));
  } catch (error) {
    throw error instanceof Refusal ? new SetupError(`${name} ${id}: ${error.message}`) : error;
  }
  return `${name} ${id}: done`;
}
