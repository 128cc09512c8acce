import { setUpTestServer } from './test-server';

/** The server of the suites in `screens/`, which create their own users and salons. */
export const server = setUpTestServer();
