/* Writes the database and phone storage of this release to fixtures/VERSION. Needs pg_dump. */
import { execFileSync } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';

import { createSampleAccount } from '../support/sample-account';
import { readServerState } from './server-state';

/** Comments, psql commands and session settings differ between PostgreSQL versions. */
const NON_PORTABLE_LINE = /^(--|\\(un)?restrict |SET |SELECT pg_catalog\.set_config).*\n/gm;

function dumpDatabase(databaseUrl) {
  // graphile-worker creates and migrates its own schema.
  const options = ['--inserts', '--no-owner', '--no-acl', '--exclude-schema=graphile_worker'];
  const sql = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' });
  return sql
    .replace(NON_PORTABLE_LINE, '')
    .replace(/\n{3,}/g, '\n\n')
    .trimStart();
}

const formatJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

const { version } = JSON.parse(
  await readFile(new URL('../../package.json', import.meta.url), 'utf8'),
);
const outputDirectory = new URL(`fixtures/${version}/`, import.meta.url);
const { api, user, unsent } = await createSampleAccount();
try {
  const expected = { server: await readServerState(user.call), phone: unsent.state };
  const files = {
    'database.sql': dumpDatabase(api.settings.DATABASE_URL),
    'phone.generated.json': formatJson(unsent.snapshot),
    'expected.generated.json': formatJson({
      createdAt: new Date(),
      token: user.token,
      ...expected,
    }),
  };
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, text] of Object.entries(files))
    await writeFile(new URL(name, outputDirectory), text);
  console.log(`Wrote test/stored-data/fixtures/${version}`);
} finally {
  await api.stop();
}
