import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { rethrowWithSetupAdvice } from '../../src/core/db/errors';
import { migrateDatabase } from '../../src/core/db/migrate';
import { runCommand, SetupError } from '../../src/core/setup-error';
import { createTemporaryDatabase } from '../../tools/local-postgres';

function matchOneLineAdvice(fix: string) {
  return expect.objectContaining({
    name: 'SetupError',
    message: expect.stringMatching(`^.*${fix}.*$`),
  });
}

test('advises to start PostgreSQL when its socket does not exist', async () => {
  const emptyDirectory = await mkdtemp(path.join(tmpdir(), 'stylist-'));
  onTestFinished(() => rm(emptyDirectory, { recursive: true }));

  const migration = migrateDatabase(`postgres:///stylist?host=${emptyDirectory}`);

  await expect(migration).rejects.toEqual(matchOneLineAdvice('start it'));
});

test('advises to create a database that does not exist', async () => {
  const { url, drop } = await createTemporaryDatabase();
  await drop();

  await expect(migrateDatabase(url)).rejects.toEqual(matchOneLineAdvice('Create it'));
});

// Provoking these errors takes a role or an authentication method that tests may not configure.
test.for([
  ['connect ECONNREFUSED', 'ECONNREFUSED', 'start it'],
  ['role "mihon" does not exist', '28000', 'createuser --createdb'],
  ['password authentication failed', '28P01', 'USER:PASSWORD'],
  [
    'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string',
    undefined,
    'USER:PASSWORD',
  ],
  ['permission denied to create database', '42501', 'alter role'],
] as const)('turns `%s` into one line that names the fix', ([message, code, fix]) => {
  const error = Object.assign(new Error(message), { code });

  expect(() => rethrowWithSetupAdvice(error)).toThrow(matchOneLineAdvice(fix));
});

test('rethrows an error without a known fix unchanged', () => {
  const error = new TypeError('unexpected');

  expect(() => rethrowWithSetupAdvice(error)).toThrow(error);
});

test('a command prints a SetupError without a stack trace and exits with 1', async () => {
  const write = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  const exit = vi.spyOn(process, 'exit').mockReturnValue(undefined as never);
  onTestFinished(() => void vi.restoreAllMocks());

  await runCommand(() => Promise.reject(new SetupError('Start PostgreSQL.')));

  expect(write).toHaveBeenCalledExactlyOnceWith('Start PostgreSQL.\n');
  expect(exit).toHaveBeenCalledWith(1);
});

test('concurrent migrations of an empty database all succeed', async () => {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);

  const results = await Promise.allSettled([migrateDatabase(url), migrateDatabase(url)]);

  expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});
