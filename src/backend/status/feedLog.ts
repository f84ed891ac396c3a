import {seoulIso} from '../../core/seoulTime';
import type {Status} from '../../core/wire/status';
import type {Context} from '../context';
import {feeds} from '../db/schema';
import type {Redact} from '../log';

export type FeedName = keyof Status['feeds'];
export type FeedLog = ReturnType<typeof createFeedLog>;

/** How each feed last fared. It is stored, so that every server tells the same. */
export function createFeedLog({db, now, log}: Context, redact: Redact) {
  let rows: (typeof feeds.$inferSelect)[] = [];
  const rowOf = (name: FeedName) => rows.find(row => row.name === name);

  async function refresh() {
    rows = await db.select().from(feeds);
  }

  const logged = new Map<FeedName, string | null>();
  function logChange(name: FeedName, error: string | null) {
    // A count that differs from sweep to sweep is not a new error.
    const causes = error?.replace(/\(\d+ of /g, '') ?? null;
    if (causes === (logged.get(name) ?? null)) return;
    logged.set(name, causes);
    log(`The ${name} feed${error ? `: ${error}` : ' is working again.'}`);
  }

  return {
    refresh,
    async record(name: FeedName, outcome: {updated: boolean; error?: string}) {
      const lastError = outcome.error ? redact(outcome.error) : null;
      logChange(name, lastError);
      const set = {lastError, ...(outcome.updated && {updatedAt: now()})};
      await db
        .insert(feeds)
        .values({name, ...set})
        .onConflictDoUpdate({target: feeds.name, set});
      await refresh();
    },
    statusOf(name: FeedName): Status['feeds'][FeedName] {
      const {updatedAt = null, lastError = null} = rowOf(name) ?? {};
      if (updatedAt === null) return {updatedAt, ageSeconds: null, lastError};
      return {
        updatedAt: seoulIso(updatedAt),
        ageSeconds: Math.max(0, Math.floor((now() - updatedAt) / 1000)),
        lastError,
      };
    },
  };
}
