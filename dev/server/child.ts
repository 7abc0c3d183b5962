import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a Node script that never outlives this process. */
export function startChild(args: string[], options: SpawnOptions) {
  const child = spawn(process.execPath, args, options);
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());
  return {
    child,
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
