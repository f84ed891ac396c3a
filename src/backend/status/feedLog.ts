import {seoulIso} from '../../core/seoulTime';
import type {Status} from '../../core/wire/status';
import type {Context} from '../context';
import {feeds} from '../db/schema';
import type {Redact} from '../log';

export type FeedName = keyof Status['feeds'];
export type FeedLog = ReturnType<typeof createFeedLog>;

/** How each feed last fared. It is stored, so that every server tells the same. */
export function createFeedLog({db, now, log}: Context, redact: Redact) {
  const held = new Map<string, typeof feeds.$inferSelect>();
  const unsaved = new Set<string>();

  /** Stores what this server has noted, and takes what another has. */
  async function refresh() {
    for (const row of [...unsaved].flatMap(name => held.get(name) ?? [])) {
      await db
        .insert(feeds)
        .values(row)
        .onConflictDoUpdate({target: feeds.name, set: row});
      if (held.get(row.name) === row) unsaved.delete(row.name);
    }
    for (const row of await db.select().from(feeds)) {
      if (!unsaved.has(row.name)) held.set(row.name, row);
    }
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
    record(name: FeedName, outcome: {updated: boolean; error?: string}) {
      const lastError = outcome.error ? redact(outcome.error) : null;
      logChange(name, lastError);
      const updatedAt = outcome.updated
        ? now()
        : (held.get(name)?.updatedAt ?? null);
      held.set(name, {name, updatedAt, lastError});
      unsaved.add(name);
    },
    statusOf(name: FeedName): Status['feeds'][FeedName] {
      const {updatedAt = null, lastError = null} = held.get(name) ?? {};
      if (updatedAt === null) return {updatedAt, ageSeconds: null, lastError};
      return {
        updatedAt: seoulIso(updatedAt),
        ageSeconds: Math.max(0, Math.floor((now() - updatedAt) / 1000)),
        lastError,
      };
    },
  };
}
