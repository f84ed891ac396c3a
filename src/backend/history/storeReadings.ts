import {sql} from 'drizzle-orm';
import {LEVELS} from '../../core/levels';
import {column, type Db} from '../db/queries';
import type {Measurement} from './measurement';

const byHour = (aggregate: string) =>
  sql.raw(
    `array[${Array.from({length: 24}, (_, hour) => `coalesce(${aggregate} filter (where hour = ${hour}), 0)`)}]`,
  );

const added = (name: string) =>
  sql.raw(
    `${name} = array(select a + b from unnest(day_totals.${name}, excluded.${name}) as pair (a, b))`,
  );

/**
 * Keeps the readings that are new, adds those to their days' totals, and
 * counts them. It is one statement, so the totals never drift from the readings.
 */
export async function storeReadings(
  db: Db,
  rows: readonly Measurement[],
): Promise<number> {
  const result = await db.execute<{stored: number}>(sql`
    with stored as (
      insert into readings (neighborhood_id, observed_at, level, pop_min, pop_max)
      select * from unnest(
        ${column(rows, 'text', row => row.neighborhoodId)},
        ${column(rows, 'timestamptz', row => row.observedAt)},
        ${column(rows, 'text', row => row.level)},
        ${column(rows, 'int', row => row.popMin)},
        ${column(rows, 'int', row => row.popMax)})
      on conflict do nothing
      returning neighborhood_id, level,
        observed_at at time zone interval '09:00' as in_seoul
    ), hours as materialized (
      select in_seoul::date as date, date_part('hour', in_seoul)::int as hour, neighborhood_id,
        sum(array_position(${column(LEVELS, 'text', level => level)}, level))::int as score_sum,
        count(*)::int as sample_count
      from stored group by 1, 2, 3
    ), totals as (
      insert into day_totals (date, neighborhood_id, score_sums, sample_counts)
      select date, neighborhood_id, ${byHour('sum(score_sum)')}, ${byHour('sum(sample_count)')}
      from hours group by 1, 2
      on conflict (date, neighborhood_id)
      do update set ${added('score_sums')}, ${added('sample_counts')}
    ), days as (
      insert into recorded_days (date, weekday, reading_count)
      select date, date_part('dow', date), sum(sample_count) from hours group by 1
      on conflict (date)
      do update set reading_count = recorded_days.reading_count + excluded.reading_count
    )
    select count(*)::int as stored from stored`);
  return result.rows[0]?.stored ?? 0;
}
