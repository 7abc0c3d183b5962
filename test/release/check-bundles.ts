import assert from 'node:assert/strict';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { exportApp } from '../support/expo';

const DEVELOPMENT_MODULE =
  /^\/?(dev|test|server)\/|\/__tests__\/|\/(idb-keyval|react-native-web)\//;

// Compiling to bytecode also rejects syntax and regular expressions that Hermes does not support.
// The Linux build of the compiler is for x86-64 only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

/** Exports `project` for `platform`, and returns the paths of the bundled modules. */
async function listBundledModules(project, platform) {
  const options = ['--platform', platform, '--source-maps'];
  if (!canCompileBytecode) options.push('--no-bytecode');
  const outputDirectory = await exportApp(project, options, {
    GLOSA_API_URL: 'https://api.glosa.example',
  });
  const files = await readdir(outputDirectory, { recursive: true });
  const sourceMapFile = files.find((file) => file.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(outputDirectory, sourceMapFile), 'utf8'));
  await rm(outputDirectory, { recursive: true });
  return sources;
}

for (const platform of ['android', 'ios']) {
  const modules = await listBundledModules('.', platform);
  const developmentModules = modules.filter((module) => DEVELOPMENT_MODULE.test(module));

  assert(modules.includes('/src/app/root.tsx'), `The ${platform} bundle lacks src/app/root.tsx.`);
  assert.deepEqual(developmentModules, []);
  console.log(`${platform}: ${modules.length} modules, none from dev/, test/ or server/.`);
}
