import { migrateDatabase } from '../../src/core/db/migrate';
import { runCommand } from '../../src/core/setup-error';
import { createTemporaryDatabase } from '../../tools/local-postgres';

/** Global setup for Vitest and Playwright: migrates one database that each test server clones. */
export default async function createTemplateDatabase() {
  const template = await runCommand(() => createTemporaryDatabase());
  await migrateDatabase(template.url);
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
