import {sql, type SQL} from 'drizzle-orm';
import {spelled} from '../log';
import type {Db} from './queries';

async function numberFrom(db: Db, query: SQL) {
  const {rows} = await db.execute<{value: number}>(
    sql`select coalesce((${query}), 0)::float8 as value`,
  );
  return rows[0]?.value ?? 0;
}

/** Each table's count of rows, the system's included, with the planner kept from one kind of scan. */
function countRowsWithout(db: Db, scan: 'seqscan' | 'indexscan') {
  return db.transaction(async transaction => {
    const {rows: tables} = await transaction.execute<{
      name: string;
      isOurs: boolean;
    }>(sql`
      select tablename as name, schemaname = 'public' as "isOurs"
      from pg_tables where schemaname in ('public', 'pg_catalog')`);
    await transaction.execute(sql.raw(`set local enable_${scan} = off`));
    const counts = new Map<string, number>();
    for (const {name, isOurs} of tables) {
      // Long values are stored apart, and a cast reads them. A reading has none.
      const readsValues = scan === 'indexscan' && isOurs && name !== 'readings';
      const query = sql`select count(${sql.raw(readsValues ? 'whole::text' : '*')}) from ${sql.identifier(name)} as whole`;
      counts.set(name, await numberFrom(transaction, query));
    }
    return counts;
  });
}

async function countRows(db: Db) {
  const inTables = await countRowsWithout(db, 'indexscan');
  for (const [name, inIndex] of await countRowsWithout(db, 'seqscan')) {
    if (inIndex !== inTables.get(name)) {
      throw new Error(`the table ${name} and its index disagree`);
    }
  }
  return inTables;
}

/** Throws when a database that opens has lost part of what it holds, as after a power cut. */
export async function assertWhole(db: Db) {
  const held = (await countRows(db)).get('readings') ?? 0;
  const recorded = await numberFrom(
    db,
    sql`select sum(reading_count) from recorded_days`,
  );
  if (held !== recorded) {
    throw new Error(
      `it holds ${spelled(held)} readings where ${spelled(recorded)} were recorded`,
    );
  }
  // Older days' totals are dropped once they count for no typical value.
  const latestDaysAmiss = sql`
    select count(*) from (select * from recorded_days order by date desc limit 7) as day
    where reading_count is distinct from (
      select sum(samples) from day_totals, unnest(sample_counts) as samples where date = day.date)`;
  if ((await numberFrom(db, latestDaysAmiss)) > 0) {
    throw new Error('its daily totals do not add up to its readings');
  }
}
