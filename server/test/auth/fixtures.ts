import { signUpUser, type TestUser } from '../support/builders';
import { test as rentalTest } from '../support/rental-fixtures';
import type { TestServer } from '../support/test-server';

export const test = rentalTest.extend<{
  /** A hairdresser who reads English and has no résumé, so no birth date is on file. */
  user: TestUser;
}>({
  user: async ({ server }, use) => use(await signUpUser(server, 'hairdresser', { language: 'en' })),
});

/** Runs the pending jobs, and returns the subjects of all mails to `email`. */
export async function listMailSubjects(server: TestServer, email: string) {
  await server.runJobs();
  return server.sentMails.filter(({ to }) => to === email).map(({ subject }) => subject);
}
