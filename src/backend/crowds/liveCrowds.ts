import {sql} from 'drizzle-orm';
import pLimit from 'p-limit';
import {calmedAtAfter} from '../../core/alertRules';
import {MINUTE, seoulIso} from '../../core/seoulTime';
import {trendOf} from '../../core/trend';
import type {AreaReading, LiveSnapshot} from '../../core/wire/crowds';
import type {Context} from '../context';
import {column, type Db} from '../db/queries';
import {snapshots} from '../db/schema';
import type {Measurement} from '../history/measurement';
import {storeReadings} from '../history/storeReadings';
import {createRecentReadings} from './recentReadings';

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
export function createLiveCrowds({db, areas, now, settings}: Context) {
  const latest = new Map<string, Snapshot>();
  const unsaved: Measurement[] = [];
  let version = 0;
  const inTurn = pLimit(1);

  const recent = createRecentReadings(now);

  const snapshotOf = (row: Snapshot): LiveSnapshot => ({
    ...toWire(row),
    // Whole minutes are all that is shown, and they compress far better.
    fetchedAt: seoulIso(row.fetchedAt - (row.fetchedAt % MINUTE)),
    trend: trendOf(row, recent.of(row.neighborhoodId)),
  });

  function show(row: Snapshot) {
    recent.add(row);
    latest.set(row.neighborhoodId, row);
    version++;
  }

  async function save() {
    const batch = [...unsaved];
    if (batch.length === 0) return;
    const ids = new Set(batch.map(row => row.neighborhoodId));
    await saveSnapshots(
      db,
      [...ids].flatMap(id => latest.get(id) ?? []),
    );
    if (settings.source !== 'recording') await storeReadings(db, batch);
    unsaved.splice(0, batch.length);
  }

  return {
    version: () => version,
    calmedAt: (id: string) => latest.get(id)?.calmedAt ?? null,
    rows: () =>
      [...areas.keys()].flatMap(id => latest.get(id) ?? []).map(snapshotOf),
    readingsOf: (id: string) => recent.of(id).map(toWire),

    /** Serves the reading at once; `save` stores it. */
    receive(measurement: Measurement) {
      unsaved.push(measurement);
      const previous = latest.get(measurement.neighborhoodId);
      if (previous && previous.observedAt > measurement.observedAt) return;
      const seen = {...measurement, fetchedAt: now()};
      show({...seen, calmedAt: calmedAtAfter(previous, seen)});
    },
    save: () => inTurn(save),

    /** Takes what an earlier run or another server has stored. */
    async refresh() {
      for (const row of await db.select().from(snapshots)) {
        const shown = latest.get(row.neighborhoodId);
        if (!shown || row.fetchedAt > shown.fetchedAt) show(row);
      }
    },
  };
}
