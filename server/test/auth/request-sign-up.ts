import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/sample-inputs';
import type { TestServer } from '../support/test-server';

/** Signs up a new hairdresser, unless `fields` differ. Returns the response. */
export function requestSignUp(server: TestServer, fields = {}) {
  const email = `${randomUUID()}@example.com`;
  const body = { email, password: PASSWORD, role: 'hairdresser', ...fields };
  return server.anonymous.post('/auth/sign-up', body);
}
