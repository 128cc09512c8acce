import { postgresFileStore } from './adapters/postgres-file-store';
import { createDatabase, createPool } from './core/db/database';
import { rethrowWithSetupAdvice } from './core/db/errors';
import { createLogger } from './core/logger';
import { runCommand, SetupError } from './core/setup-error';
import { runOperatorCommand } from './features/moderation/run-operator-command';

await runCommand(async () => {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new SetupError('Set DATABASE_URL to a postgres:// URL.');
  const db = createDatabase(createPool(databaseUrl, createLogger('error')));
  const output = await runOperatorCommand(
    { db, clock: { now: Date.now }, files: postgresFileStore },
    process.argv.slice(2),
  ).catch(rethrowWithSetupAdvice);
  process.stdout.write(`${output}\n`);
  await db.destroy();
});
