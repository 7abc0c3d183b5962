import { execFileSync } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { startChild } from '../../dev/server/child';
import { TEST_ENVIRONMENT } from './test-api';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

let isApiBuilt = false;

/** Builds the API once per process, as `npm start` does, and returns the bundle's path. */
function buildApi() {
  if (!isApiBuilt) execFileSync(process.execPath, [resolvePath('../../server/build.js')]);
  isApiBuilt = true;
  return resolvePath('../../server/dist/api.js');
}

/** Starts one of the production commands as a process of its own. */
export function startCommand(name, environment) {
  const args =
    name === 'api'
      ? [buildApi()]
      : ['--import', 'tsx', resolvePath(`../../server/src/bin/${name}.ts`)];
  const command = startChild(args, {
    env: { ...process.env, ...TEST_ENVIRONMENT, LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const log = [];
  const lines = createInterface(command.child.stderr).on('line', (line) => log.push(line));

  /** Resolves to the match in the first log line that fits. */
  const logged = (pattern) =>
    new Promise((resolve, reject) => {
      const check = (line) => pattern.test(line) && resolve(line.match(pattern));
      log.forEach(check);
      lines.on('line', check).on('close', () => reject(new Error(log.join('\n'))));
    });

  async function kill() {
    command.child.kill('SIGKILL');
    await command.exited;
  }

  return { ...command, log, logged, kill };
}

export async function startApiProcess(environment) {
  const api = startCommand('api', environment);
  const [, port] = await api.logged(/listening on port (\d+)/);
  return { ...api, port, url: `http://127.0.0.1:${port}` };
}
