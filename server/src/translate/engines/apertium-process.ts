import { spawn } from 'node:child_process';

import { SENTENCE_TIMEOUT_MS } from '@glosa/core/translate-api';
import PQueue from 'p-queue';

const MODE_FILE = '"$(dirname "$(command -v apertium)")/../share/apertium/modes/spa-eng.mode"';
// The `apertium` script holds each answer back until the next, so its pipeline is run directly.
const COMMAND = `set -- -g; eval "$(apertium-wblank-mode -z ${MODE_FILE})"`;
/** Apertium passes what is in brackets through untouched, and answers as soon as it reads a NUL. */
const END = '[end]';

function startProcess() {
  const { stdin, stdout } = spawn(COMMAND, { shell: true, stdio: ['pipe', 'pipe', 'ignore'] }).on(
    'error',
    (error) => stdout.destroy(error),
  );
  // A broken pipe shows as the end of the output.
  stdin.on('error', () => {});
  const output: AsyncIterator<string> = stdout.setEncoding('utf8')[Symbol.asyncIterator]();

  return {
    async exchange(text: string): Promise<string> {
      stdin.write(`${text}${END}\0`);
      let answer = '';
      while (!answer.includes('\0')) {
        const { done, value } = await output.next();
        if (done) break;
        answer += value;
      }
      if (!answer.includes(END)) throw new Error('Apertium did not answer');
      return answer.replace(END, '').replaceAll('\0', '');
    },
    stop() {
      stdin.end();
      stdout.destroy();
    },
  };
}

/** Keeps Apertium's programs running, since starting them takes far longer than a sentence does. */
export function createApertiumProcess() {
  const turns = new PQueue({ concurrency: 1, timeout: SENTENCE_TIMEOUT_MS });
  let running: ReturnType<typeof startProcess> | undefined;

  function stop(): void {
    running?.stop();
    running = undefined;
  }

  // What is left in a failed pipeline must not become the next sentence's answer.
  turns.on('error', stop);
  return {
    exchange: (text: string) => turns.add(() => (running ??= startProcess()).exchange(text)),
    stop,
  };
}
