import assert from 'node:assert/strict';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { exportApp } from '../support/expo';

const NOT_FOR_RELEASE = /^\/?(dev|test|server)\/|\/__tests__\/|\/(idb-keyval|react-native-web)\//;

for (const platform of ['android', 'ios']) {
  const build = await exportApp('.', ['--platform', platform, '--source-maps', '--no-bytecode'], {
    GLOSA_API_URL: 'https://api.glosa.example',
  });
  const map = (await readdir(build, { recursive: true })).find((file) => file.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(build, map), 'utf8'));
  await rm(build, { recursive: true });

  assert(sources.includes('/src/app/root.tsx'), `The ${platform} bundle lacks the app.`);
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_RELEASE.test(source)),
    [],
  );
  console.log(`The ${platform} bundle has ${sources.length} modules, and none from dev/ or test/.`);
}
