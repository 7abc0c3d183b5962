import { StartupError } from './startup-error';

export type Running = { stop(): Promise<void> };

const SHUTDOWN_GRACE_MS = 15_000;

function exitWith(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

/** Runs a command. When it leaves something running, a signal stops that cleanly. */
export function runMain(main: () => Promise<Running | void>): void {
  main().then((running) => {
    if (!running) return;
    let stopping = false;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      // npm forwards a terminal's signal, so one Ctrl-C can arrive twice.
      process.on(signal, () => {
        if (stopping) return;
        stopping = true;
        setTimeout(() => exitWith(new Error('Shutdown timed out.')), SHUTDOWN_GRACE_MS).unref();
        running.stop().then(() => process.exit(0), exitWith);
      });
    }
  }, exitWith);
}
