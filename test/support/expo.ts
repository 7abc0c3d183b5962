import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export` on a project, given from the repository's root, into a new folder. */
export async function exportApp(project, options, environment = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'glosa-export-'));
  await promisify(execFile)(process.execPath, [CLI, 'export', ...options, '--output-dir', folder], {
    cwd: new URL(`../../${project}`, import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
  return folder;
}
