import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { startChild } from '../../dev/server/child';
import { TEST_ENVIRONMENT } from './test-api';

/** Starts one of the production commands as a process of its own. */
export function startCommand(name, environment) {
  const script = fileURLToPath(new URL(`../../server/src/bin/${name}.ts`, import.meta.url));
  const command = startChild(['--import', 'tsx', script], {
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

  return { ...command, log, logged };
}

export async function startApiProcess(environment) {
  const api = startCommand('api', environment);
  const [, port] = await api.logged(/listening on port (\d+)/);
  return { ...api, url: `http://127.0.0.1:${port}` };
}
