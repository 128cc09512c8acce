import { fork } from 'node:child_process';
import path from 'node:path';

export default async function startServerHost() {
  const host = fork(path.join(__dirname, 'server-host.mts'), { execArgv: ['--import', 'tsx'] });
  const port = await new Promise((resolve, reject) => {
    host.once('message', resolve);
    host.once('exit', (code) => reject(new Error(`server-host.mts exited with code ${code}`)));
  });
  process.env.TEST_SERVER_HOST_PORT = String(port);
  globalThis.serverHost = host;
}
