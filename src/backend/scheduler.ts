import {setTimeout as sleep} from 'node:timers/promises';
import type {Database} from './db/queries';
import {reasonOf} from './errors';
import type {Services} from './services';

export type Job = {
  /** Milliseconds from one start to the next. A job never overlaps itself. */
  every: number;
  /** Used instead when `run` resolves to false. */
  afterFailure?: number;
  /** A job that falls due as soon as this one ends. */
  followedBy?: string;
  run(): Promise<unknown>;
};

const TICK_MS = 1000;
const AFTER_FAULT_MS = 60_000;

/** Until the server stops: keeps in step with the database, and runs the jobs while it leads. */
export async function runScheduler(
  {
    synchronize,
    log,
    stopping,
  }: Pick<Services, 'synchronize' | 'log' | 'stopping'>,
  database: Pick<Database, 'leads'>,
  jobs: Record<string, Job>,
) {
  const dueAt = new Map<string, number>();
  const running = new Map<string, Promise<void>>();

  async function run(name: string, job: Job) {
    const startedAt = performance.now();
    let wait = job.every;
    try {
      if ((await job.run()) === false) wait = job.afterFailure ?? wait;
    } catch (error) {
      wait = Math.min(wait, AFTER_FAULT_MS);
      if (!stopping.aborted) log(`The ${name} job failed: ${reasonOf(error)}`);
    }
    dueAt.set(name, startedAt + wait);
    if (job.followedBy) dueAt.delete(job.followedBy);
    running.delete(name);
  }

  async function tick() {
    const leads = await database.leads();
    // After taking the lead, so that the jobs start from all that the last leader stored.
    await synchronize();
    for (const [name, job] of leads ? Object.entries(jobs) : []) {
      const isDue = performance.now() >= (dueAt.get(name) ?? 0);
      if (isDue && !running.has(name) && !stopping.aborted) {
        running.set(name, run(name, job));
      }
    }
  }

  let isCutOff = false;
  while (!stopping.aborted) {
    try {
      await tick();
      if (isCutOff) log('The database is back.');
      isCutOff = false;
    } catch (error) {
      if (!isCutOff) {
        log(
          `The database is not answering (${reasonOf(error)}). Serving the last data.`,
        );
      }
      isCutOff = true;
    }
    await sleep(TICK_MS, null, {signal: stopping}).catch(() => {});
  }
  await Promise.all(running.values());
}
