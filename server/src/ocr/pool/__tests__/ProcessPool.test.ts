import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { isRunning } from '../../../__tests__/isRunning';
import { ProcessPool } from '../ProcessPool';

async function startPool(t, options) {
  const entryUrl = new URL('fakeProcessMain.ts', import.meta.url);
  const pool = await ProcessPool.start({ maxProcessCount: 1, entryUrl, ...options });
  t.after(() => pool.close());
  return pool;
}

const openJob = (pool) => pool.openJob(new AbortController().signal);

it("spreads one job's tasks over several processes", async (t) => {
  const pool = await startPool(t, { maxProcessCount: 2 });
  const runTask = openJob(pool);
  const firstPid = await runTask('getPid');

  runTask('sleep', 600_000).catch(() => {});

  assert.notEqual(await runTask('getPid'), firstPid);
});

it("runs an older job's task before a newer job's", async (t) => {
  const pool = await startPool(t);
  const [runOlderTask, runNewerTask] = [openJob(pool), openJob(pool)];
  const finishedJobs = [];

  await Promise.all([
    runNewerTask('getPid'),
    runNewerTask('getPid').then(() => finishedJobs.push('newer')),
    runOlderTask('getPid').then(() => finishedJobs.push('older')),
  ]);

  assert.deepEqual(finishedJobs, ['older', 'newer']);
});

it("rejects an aborted job's tasks and never runs the queued ones", async (t) => {
  const pool = await startPool(t);
  const job = new AbortController();
  const runTask = pool.openJob(job.signal);
  const pid = await runTask('getPid');
  const tasks = [runTask('getPid'), runTask('crash')];

  job.abort(new Error('client disconnected'));

  await Promise.all([...tasks, runTask('crash')].map((task) => assert.rejects(task, /client disconnected/)));
  assert.equal(await openJob(pool)('getPid'), pid);
});

it('keeps a process whose task failed', async (t) => {
  const runTask = openJob(await startPool(t));
  const pid = await runTask('getPid');

  await assert.rejects(runTask('fail'), RangeError);

  assert.equal(await runTask('getPid'), pid);
});

for (const [fault, message] of [
  ['crash', /exited with SIGKILL/],
  ['hang', /did not answer within 2000 ms/],
]) {
  it(`fails one job on a ${fault} and runs the next in a new process`, async (t) => {
    const pool = await startPool(t, { taskTimeoutMs: 2000 });
    const firstPid = await openJob(pool)('getPid');

    const [faultyTask, nextTask] = [openJob(pool)(fault), openJob(pool)('getPid')];

    await assert.rejects(faultyTask, message);
    assert.notEqual(await nextTask, firstPid);
    assert.equal(isRunning(firstPid), false);
  });
}

it('fails no job when an idle process is killed', async (t) => {
  const runTask = openJob(await startPool(t));
  const firstPid = await runTask('getPid');

  process.kill(firstPid, 'SIGKILL');
  while (isRunning(firstPid)) await delay(10);

  assert.notEqual(await runTask('getPid'), firstPid);
});

it('stops its processes on close', async (t) => {
  const pool = await startPool(t);
  const pid = await openJob(pool)('getPid');

  await pool.close();

  assert.equal(isRunning(pid), false);
});

it('rejects start when the first process exits before it is ready', async (t) => {
  await assert.rejects(
    startPool(t, { entryUrl: new URL('../../../worker/messages.ts', import.meta.url) }),
    /exited with 0/,
  );
});
