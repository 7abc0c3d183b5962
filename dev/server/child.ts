import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a Node script that never outlives this process. */
export function startChild(args: string[], options: SpawnOptions) {
  const child = spawn(process.execPath, args, options);
  const exited = once(child, 'exit');
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  return {
    child,
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
