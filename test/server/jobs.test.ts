import { HOUR } from '@sikka/contract/time';
import { setImmediate } from 'node:timers/promises';
import { createJobs } from '../../server/src/core/jobs';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const { db } = await serverForFile();
db.run('CREATE TABLE steps (num INTEGER PRIMARY KEY)');
const countSteps = () => db.number('SELECT count(*) FROM steps');
const insertStep = () => db.run('INSERT INTO steps DEFAULT VALUES');

let jobs, loggedErrors;

beforeEach(() => {
  db.run('DELETE FROM steps');
  loggedErrors = [];
  jobs = createJobs(db, { error: fields => loggedErrors.push(fields) });
});
afterEach(() => jobs.stop());

test('a batch ends when its time budget is spent', async () => {
  const stepCountsAtBatchStart = [];
  await jobs.run({
    name: 'insert steps',
    timeBudgetMs: 0,
    runBatch(batch) {
      stepCountsAtBatchStart.push(countSteps());
      return batch.runSteps(() => insertStep() && countSteps() < 3);
    },
  });
  expect(stepCountsAtBatchStart).toEqual([0, 1, 2]);
});

test('a request that needs many turns of the event loop does not wait for a batch in each', async () => {
  let batchCount = 0;
  const job = jobs.run({ name: 'count batches', runBatch: () => ++batchCount < 100 });
  for (let turn = 0; turn < 100; turn++) await setImmediate();
  expect(batchCount).toBeLessThan(50);
  await job;
});

test('a job finishes while the event loop stays busy', async () => {
  const job = jobs.run({ name: 'insert steps', runBatch: () => insertStep() && countSteps() < 3 });
  while (countSteps() < 3) await setImmediate();
  await expect(job).resolves.toBeUndefined();
});

test('a failed step rolls back its batch', async () => {
  function runStep() {
    insertStep();
    if (countSteps() === 2) throw new Error('Step failed');
    return true;
  }
  const job = { name: 'fail', timeBudgetMs: HOUR, runBatch: batch => batch.runSteps(runStep) };
  await expect(jobs.run(job)).rejects.toThrow('Step failed');
  expect(countSteps()).toBe(0);
});

test('a scheduled job runs again after each interval', async () => {
  jobs.schedule({ name: 'insert a step', intervalMs: 1, runBatch: () => !insertStep() });
  await waitUntil(() => expect(countSteps()).toBeGreaterThan(1));
});

test('a job does not queue behind low-priority jobs', async () => {
  let scheduledBatchCount = 0;
  const runBatch = () => ++scheduledBatchCount > 0;
  for (let index = 0; index < 20; index++) {
    void jobs.schedule({ name: 'endless', intervalMs: HOUR, isLowPriority: true, runBatch })();
  }
  await waitUntil(() => expect(scheduledBatchCount).toBeGreaterThan(20));

  scheduledBatchCount = 0;
  await jobs.run({ name: 'insert steps', runBatch: () => insertStep() && countSteps() <= 5 });
  expect(scheduledBatchCount).toBeLessThan(5 * 20);
});

test('a scheduled job that fails is logged by name, and runs again', async () => {
  const runBatch = () => Promise.reject(new Error('Batch failed'));
  const trigger = jobs.schedule({ name: 'fail', intervalMs: HOUR, runBatch });
  await trigger();
  await trigger();
  expect(loggedErrors).toMatchObject([{ job: 'fail' }, { job: 'fail' }]);
});

test('a request whose job is cut short by a stop fails instead of giving a partial result', async () => {
  const result = jobs.run({ name: 'endless', runBatch: () => true });
  void jobs.stop();
  await expect(result).rejects.toMatchObject({ status: 503 });
});

describe('tryItem', () => {
  const tryFailingItem = error =>
    jobs.tryItem(() => {
      insertStep();
      throw error;
    });

  test('rolls back and logs only the item that throws', () => {
    db.transaction(() => {
      tryFailingItem(new Error('Item failed'));
      jobs.tryItem(insertStep);
    });
    expect(countSteps()).toBe(1);
    expect(loggedErrors).toMatchObject([{ err: { message: 'Item failed' } }]);
  });

  test('fails the batch on a full disk', () => {
    const error = Object.assign(new Error('Disk full'), { code: 'SQLITE_FULL' });
    expect(() => db.transaction(() => tryFailingItem(error))).toThrow('Disk full');
  });
});
