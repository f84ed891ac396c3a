import {sql, type SQL} from 'drizzle-orm';
import {spelled} from '../log';
import type {Db} from './queries';

async function numberFrom(db: Db, query: SQL) {
  const {rows} = await db.execute<{value: number}>(
    sql`select coalesce((${query}), 0)::float8 as value`,
  );
  return rows[0]?.value ?? 0;
}

/** The planner is told which way to go, so that the rows and their index are each read. */
function countWithout(db: Db, scan: 'seqscan' | 'indexscan', query: SQL) {
  return db.transaction(async transaction => {
    await transaction.execute(sql.raw(`set local enable_${scan} = off`));
    return numberFrom(transaction, query);
  });
}

/** Reads every table through, and returns each one's count of rows. */
async function countRows(db: Db) {
  const {rows: tables} = await db.execute<{name: string}>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const counts = new Map<string, number>();
  for (const {name} of tables) {
    const count = (what: string) =>
      sql`select count(${sql.raw(what)}) from ${sql.identifier(name)} as whole`;
    // Long values are stored apart, and a cast reads them. A reading has none.
    const everyValue = name === 'readings' ? '*' : 'whole::text';
    const inTable = await countWithout(db, 'indexscan', count(everyValue));
    if (inTable !== (await countWithout(db, 'seqscan', count('*')))) {
      throw new Error(`the table ${name} and its index disagree`);
    }
    counts.set(name, inTable);
  }
  return counts;
}

/** Throws when a database that opens has lost part of what it holds, as after a power cut. */
export async function assertWhole(
  db: Db,
  {hasReadings}: {hasReadings: boolean},
) {
  const held = (await countRows(db)).get('readings') ?? 0;
  if (!hasReadings) return;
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
