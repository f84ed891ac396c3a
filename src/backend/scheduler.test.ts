import {expect, onTestFinished, test, vi} from 'vitest';
import {DAY, HOUR, MINUTE} from '../core/seoulTime';
import {runScheduler} from './scheduler';
import {createDatabaseWatch} from './status/databaseWatch';

const wait = ms => new Promise(resolve => setTimeout(resolve, ms));
const pass = ms => vi.advanceTimersByTimeAsync(ms);

/** Runs the jobs on fake timers, and notes the minute of each start. */
function schedule(jobs) {
  vi.useFakeTimers();
  const stop = new AbortController();
  onTestFinished(() => {
    stop.abort();
    vi.useRealTimers();
  });
  const database = {leads: async () => true, assertRoom() {}};
  const context = {log: vi.fn(), stopping: stop.signal};
  const starts = {};
  for (const [name, job] of Object.entries(jobs)) {
    const {run = async () => {}} = job;
    starts[name] = [];
    job.run = () => {
      starts[name].push(Math.floor(performance.now() / MINUTE));
      return run();
    };
  }
  const watch = createDatabaseWatch(context, database, async () => {});
  void runScheduler(context, watch, jobs);
  return {starts, database, log: context.log};
}

test('a job that reports failure waits for afterFailure, and then keeps its own pace', async () => {
  const outcomes = [false, false, true];
  const {starts} = schedule({
    forecasts: {
      every: 15 * MINUTE,
      afterFailure: 2 * HOUR,
      run: async () => outcomes.shift(),
    },
  });
  await pass(4.6 * HOUR);
  expect(starts.forecasts).toEqual([0, 120, 240, 255, 270]);
});

test('a job that throws is logged and tried again in a minute', async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error('no luck'));
  const {starts, log} = schedule({grid: {every: DAY, run}});
  await pass(HOUR);
  expect(starts.grid).toEqual([0, 1]);
  expect(log.mock.calls).toEqual([['The grid job failed: no luck']]);
});

test('followedBy starts a job once when the first ends, even if it was running then', async () => {
  const {starts} = schedule({
    sweep: {
      every: 10 * MINUTE,
      followedBy: 'alerts',
      run: () => wait(2 * MINUTE),
    },
    alerts: {every: DAY, run: () => wait(3 * MINUTE)},
  });
  await pass(25 * MINUTE);
  expect(starts).toEqual({sweep: [0, 10, 20], alerts: [0, 3, 12, 22]});
});

test('a change of the clock moves no job', async () => {
  const {starts} = schedule({sweep: {every: 5 * MINUTE}});
  for (const jump of [-DAY, 2 * DAY]) {
    await pass(6 * MINUTE);
    vi.setSystemTime(Date.now() + jump);
  }
  await pass(4 * MINUTE);
  expect(starts.sweep).toEqual([0, 5, 10, 15]);
});

test('while the database hangs only the sweeps go on, and they end when another server leads', async () => {
  const {starts, database} = schedule({
    sweep: {every: 5 * MINUTE, runsWithoutDatabase: true},
    housekeeping: {every: 5 * MINUTE},
  });
  await pass(MINUTE);
  database.leads = () =>
    wait(7000).then(() => Promise.reject(new Error('hung')));
  await pass(11 * MINUTE);
  database.leads = async () => false;
  await pass(HOUR);
  expect(starts).toEqual({sweep: [0, 5, 10], housekeeping: [0]});
});
