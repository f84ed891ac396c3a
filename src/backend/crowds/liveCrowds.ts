import {sql} from 'drizzle-orm';
import {calmedAtAfter} from '../../core/alertRules';
import {MINUTE, seoulIso} from '../../core/seoulTime';
import {trendOf} from '../../core/trend';
import type {AreaReading, LiveSnapshot} from '../../core/wire/crowds';
import type {Context} from '../context';
import {column, type Db} from '../db/queries';
import {snapshots} from '../db/schema';
import type {Measurement} from '../history/measurement';
import type {RecentReadings} from './recentReadings';

type Snapshot = typeof snapshots.$inferSelect;

function saveSnapshots(db: Db, rows: Snapshot[]) {
  return db.execute(sql`
    insert into snapshots (neighborhood_id, observed_at, level, pop_min, pop_max, fetched_at, calmed_at)
    select * from unnest(
      ${column(rows, 'text', row => row.neighborhoodId)},
      ${column(rows, 'timestamptz', row => row.observedAt)},
      ${column(rows, 'text', row => row.level)},
      ${column(rows, 'int', row => row.popMin)},
      ${column(rows, 'int', row => row.popMax)},
      ${column(rows, 'timestamptz', row => row.fetchedAt)},
      ${column(rows, 'timestamptz', row => row.calmedAt)})
    on conflict (neighborhood_id) do update
    set (observed_at, level, pop_min, pop_max, fetched_at, calmed_at) =
      (excluded.observed_at, excluded.level, excluded.pop_min, excluded.pop_max, excluded.fetched_at, excluded.calmed_at)
    where excluded.observed_at >= snapshots.observed_at`);
}

function toWire(row: Measurement): AreaReading {
  return {
    neighborhoodId: row.neighborhoodId,
    level: row.level,
    popMin: row.popMin,
    popMax: row.popMax,
    observedAt: seoulIso(row.observedAt),
  };
}

export type LiveCrowds = ReturnType<typeof createLiveCrowds>;

/** Each area's latest reading. It is served from memory, so it outlasts the database. */
export function createLiveCrowds(
  {db, areas, now}: Context,
  recent: RecentReadings,
) {
  const latest = new Map<string, Snapshot>();
  const unsaved = new Set<string>();

  function show(rows: Snapshot[]) {
    for (const row of rows) latest.set(row.neighborhoodId, row);
    if (rows.length > 0) recent.add(rows);
  }

  const snapshotOf = (row: Snapshot): LiveSnapshot => ({
    ...toWire(row),
    // Whole minutes are all that is shown, and they compress far better.
    fetchedAt: seoulIso(row.fetchedAt - (row.fetchedAt % MINUTE)),
    trend: trendOf(row, recent.of(row.neighborhoodId)),
  });

  /** By the city's clock first, as a server's own may have been put back. */
  function isNewer(row: Snapshot) {
    const shown = latest.get(row.neighborhoodId);
    if (!shown) return true;
    return (
      (row.observedAt - shown.observedAt || row.fetchedAt - shown.fetchedAt) > 0
    );
  }

  return {
    version: recent.version,
    calmedAt: (id: string) => latest.get(id)?.calmedAt ?? null,
    rows: () =>
      [...areas.keys()].flatMap(id => latest.get(id) ?? []).map(snapshotOf),
    readingsOf: (id: string) => recent.of(id).map(toWire),

    /** Serves a whole sweep at once, so that no reply is half old and half new. */
    publish(sweep: readonly Measurement[]) {
      const fetchedAt = now();
      const rows = sweep.flatMap(measurement => {
        const previous = latest.get(measurement.neighborhoodId);
        if (previous && previous.observedAt > measurement.observedAt) return [];
        const seen = {...measurement, fetchedAt};
        return {...seen, calmedAt: calmedAtAfter(previous, seen)};
      });
      show(rows);
      for (const row of rows) unsaved.add(row.neighborhoodId);
    },

    async save() {
      const rows = [...unsaved].flatMap(id => latest.get(id) ?? []);
      if (rows.length === 0) return;
      await saveSnapshots(db, rows);
      for (const row of rows) {
        const id = row.neighborhoodId;
        if (latest.get(id) === row) unsaved.delete(id);
      }
    },

    /** Takes what an earlier run or another server has stored. */
    async refresh() {
      show((await db.select().from(snapshots)).filter(isNewer));
    },
  };
}
