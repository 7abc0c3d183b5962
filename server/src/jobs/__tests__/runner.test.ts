import { once } from 'node:events';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { uploadEpub } from '../../../../test/support/epub';
import { startCommand } from '../../../../test/support/processes';
import { startTestApi } from '../../../../test/support/test-api';
import { importJobs } from '../../imports/jobs';
import { beat } from '../heartbeat';
import { enqueue } from '../queue';
import { runJobs } from '../runner';

let api;
let user;
let cleanUps;
beforeEach(async () => {
  api = await startTestApi();
  user = await api.signUp({ premium: true });
  cleanUps = [api.stop];
});
afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

const eventually = (read) => expect.poll(read, { timeout: 50_000 });
const sql = async (query, options?) => (await api.db.sequelize.query(query, options))[0];
const statuses = async () =>
  (await user.call('GET', '/library')).body.items?.map((item) => item.status);
const lockedJobs = async () =>
  (
    await sql(
      'SELECT task_identifier AS task FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
    )
  ).map(({ task }) => task);

const ageLocks = () =>
  sql("UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'");

function startWorkerProcess() {
  const worker = startCommand('worker', {
    DATABASE_URL: api.settings.DATABASE_URL,
    PGAPPNAME: 'worker',
  });
  cleanUps.push(worker.stop);
  return worker;
}

/** Runs `disturb` while a worker process is in the middle of storing an import. */
async function duringImport(disturb) {
  await uploadEpub(user);
  await api.db.sequelize.transaction(async (transaction) => {
    await sql('LOCK import_parts IN SHARE MODE', { transaction });
    const worker = startWorkerProcess();
    const waiting =
      "SELECT 1 FROM pg_locks WHERE relation = 'import_parts'::regclass AND NOT granted";
    await eventually(() => sql(waiting)).toHaveLength(1);
    await disturb(worker);
  });
}

async function startBesideEndlessJob() {
  const ending = new AbortController();
  const endless = {
    tasks: { endless: async () => void (await once(ending.signal, 'abort')) },
    onStart: () => enqueue(api.db, { task: 'endless', key: 'endless', priority: 0, payload: {} }),
  };
  const runner = await runJobs(api.context, [importJobs(api.context), endless]);
  cleanUps.push(runner.stop, () => ending.abort());
  await eventually(lockedJobs).toEqual(['endless']);
}

test("an import does not wait behind another feature's job", async () => {
  await startBesideEndlessJob();
  await uploadEpub(user);
  await eventually(statuses).toEqual(['ready']);
});

test('a long job stays with a worker that is alive', async () => {
  await startBesideEndlessJob();
  await eventually(() => sql('SELECT 1 FROM worker_heartbeats')).toHaveLength(2);
  const holder = 'SELECT locked_by FROM graphile_worker.jobs';
  const before = await sql(holder);
  await ageLocks();
  await beat(api.db, []);
  expect(await sql(holder)).toEqual(before);
});

test("a killed worker's import is taken up by another once its heartbeat is old", async () => {
  await duringImport(({ child }) => child.kill('SIGKILL') && once(child, 'exit'));
  expect(await lockedJobs()).toContain('import-book');

  await ageLocks();
  await sql("UPDATE worker_heartbeats SET seen_at = seen_at - interval '1 minute'");
  await api.startWorker();
  await eventually(statuses).toEqual(['ready']);
});

test('a worker whose connections are cut in mid-import finishes it', async () => {
  await duringImport(async () => {
    const cut = await sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'worker'`);
    expect(cut.length).toBeGreaterThan(1);
  });
  await eventually(statuses).toEqual(['ready']);
});
