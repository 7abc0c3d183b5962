/* Bundles the API into dist/api.js. Loading its modules through tsx would double the start-up time. */
import { readFile, rename } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const serverDirectory = fileURLToPath(new URL('.', import.meta.url));
const outputDirectory = join(serverDirectory, 'dist');
const temporaryPath = join(outputDirectory, `api-${process.pid}.js`);

/** Modules locate data files from `import.meta.url`, so it must still name the source file. */
const preserveModuleUrls = {
  name: 'preserve-module-urls',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const relativePath = JSON.stringify(relative(outputDirectory, path));
      const sourceUrl = `new URL(${relativePath}, import.meta.url).href`;
      const source = await readFile(path, 'utf8');
      return { contents: source.replaceAll('import.meta.url', sourceUrl), loader: 'ts' };
    });
  },
};

/** Unlike `packages: 'external'`, this drops the imports of packages that only workers use. */
const externalizePackages = {
  name: 'externalize-packages',
  setup({ onResolve }) {
    onResolve({ filter: /^[@\w]/ }, ({ path }) =>
      path.startsWith('@glosa/') ? undefined : { external: true, sideEffects: false },
    );
  },
};

await build({
  absWorkingDir: serverDirectory,
  entryPoints: ['./src/bin/api.ts'],
  outfile: temporaryPath,
  bundle: true,
  platform: 'node',
  target: 'node20.19',
  // Otherwise each literal with \p{…} becomes a RegExp call that runs on every evaluation.
  supported: { 'regexp-unicode-property-escapes': true },
  format: 'esm',
  plugins: [preserveModuleUrls, externalizePackages],
});
// A rename is atomic, so an API process that starts meanwhile never reads a partial file.
await rename(temporaryPath, join(outputDirectory, 'api.js'));
