import {once} from 'node:events';
import type {Context} from './context';
import {reasonOf} from './errors';
import type {DatabaseWatch} from './status/databaseWatch';

export type Job = {
  /** Milliseconds from one start to the next. A job never overlaps itself. */
  every: number;
  /** Used instead when `run` resolves to false. */
  afterFailure?: number;
  /** A job that falls due as soon as this one ends. */
  followedBy?: string;
  runsWithoutDatabase?: boolean;
  run(): Promise<unknown>;
};

const TICK_MS = 1000;
const AFTER_FAULT_MS = 60_000;

/**
 * Until the server stops: keeps in step with the database, and runs the jobs
 * while it leads. Its time is monotonic, so no change of the clock moves a job.
 */
export async function runScheduler(
  {log, stopping}: Pick<Context, 'log' | 'stopping'>,
  database: DatabaseWatch,
  jobs: Record<string, Job>,
) {
  const dueAt = new Map<string, number>();
  const calledFor = new Set<string>();
  const running = new Map<string, Promise<void>>();

  async function run(name: string, job: Job) {
    const startedAt = performance.now();
    calledFor.delete(name);
    let wait = job.every;
    try {
      if ((await job.run()) === false) wait = job.afterFailure ?? wait;
    } catch (error) {
      wait = Math.min(wait, AFTER_FAULT_MS);
      if (!stopping.aborted) log(`The ${name} job failed: ${reasonOf(error)}`);
    }
    dueAt.set(name, startedAt + wait);
    if (job.followedBy) calledFor.add(job.followedBy);
  }

  function startDueJobs() {
    if (stopping.aborted || !database.leads()) return;
    for (const [name, job] of Object.entries(jobs)) {
      const isDue =
        calledFor.has(name) || performance.now() >= (dueAt.get(name) ?? 0);
      const canRun = job.runsWithoutDatabase || !database.lastError();
      if (!isDue || !canRun || running.has(name)) continue;
      running.set(
        name,
        run(name, job).finally(() => running.delete(name)),
      );
    }
  }

  let checking: Promise<void> | undefined;
  function tick() {
    // A check that hangs must not hold up the sweeps.
    if (checking) return startDueJobs();
    checking = database.check().then(() => {
      checking = undefined;
      startDueJobs();
    });
  }

  tick();
  const timer = setInterval(tick, TICK_MS);
  await once(stopping, 'abort');
  clearInterval(timer);
  await Promise.all([checking, ...running.values()]);
}
