import { Id } from '@stylist/domain/api';
import { Email } from '@stylist/domain/auth/schema';
import { Refusal } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { Transaction } from '../../core/db/database';
import type { Deps } from '../../core/deps';
import { SetupError } from '../../core/setup-error';
import { endAllSessions } from '../auth/end-sessions';
import {
  deleteUnconfirmedUser,
  getUserSummary,
  makeSalonOwner,
  signOutUser,
} from './account-commands';
import { listOpenReports, resolveReport } from './reports';
import { restoreSalon, restoreUser, suspendSalon, suspendUser } from './suspensions';

type OperatorDeps = Pick<Deps, 'db' | 'clock' | 'files'>;
type Step = (tx: Transaction, id: string, now: EpochMs, deps: OperatorDeps) => Promise<void>;

/** The commands that change the one row whose id is their argument. */
const ID_COMMANDS = new Map<string, Step>([
  ['resolve-report', resolveReport],
  ['sign-out-user', signOutUser],
  ['suspend-user', suspendUser],
  ['restore-user', restoreUser],
  ['suspend-salon', suspendSalon],
  ['restore-salon', restoreSalon],
  ['make-owner', makeSalonOwner],
  ['delete-unconfirmed-user', (tx, id, now, deps) => deleteUnconfirmedUser(deps, tx, id, now)],
]);

const USAGE = [
  'Usage: npm run operator -- COMMAND',
  'reports',
  'show-user EMAIL',
  'sign-out-everyone',
  ...[...ID_COMMANDS.keys()].map((name) => `${name} UUID`),
].join('\n  ');

/** JSON escapes control characters in users' text, which a terminal would interpret. */
function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2);
}

async function dispatchCommand(
  deps: OperatorDeps,
  [name = '', argument]: string[],
): Promise<string> {
  const { db, clock } = deps;
  if (name === 'reports') return formatJson(await listOpenReports(db));
  if (name === 'show-user') {
    const email = Email(argument);
    if (typeof email !== 'string') throw new SetupError(USAGE);
    return formatJson(await getUserSummary(deps, email));
  }
  if (name === 'sign-out-everyone') {
    await db.transaction().execute(endAllSessions);
    return `${name}: done`;
  }
  const runStep = ID_COMMANDS.get(name);
  if (!runStep || !Id.allows(argument)) throw new SetupError(USAGE);
  await db.transaction().execute((tx) => runStep(tx, argument, clock.now(), deps));
  return `${name} ${argument}: done`;
}

/** Returns the text to print. */
export async function runOperatorCommand(
  deps: OperatorDeps,
  commandArguments: string[],
): Promise<string> {
  try {
    return await dispatchCommand(deps, commandArguments);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new SetupError(`${commandArguments.join(' ')}: ${error.message}`);
  }
}
