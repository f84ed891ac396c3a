import {pipeline} from 'node:stream/promises';
import {PassThrough} from 'node:stream';
import {createGzip} from 'node:zlib';
import {sql} from 'drizzle-orm';
import {DAY, seoulInstant, seoulIso} from '../../core/seoulTime';
import type {Db} from '../db/queries';
import {OperatorError} from '../errors';
import {spelled} from '../log';
import {HEADER_LINE} from './historyHeader';
import {replaceFile} from './replaceFile';

/** No value can hold a comma or a quote, so the database writes the lines. */
async function linesOfDay(db: Db, date: string) {
  const start = seoulInstant(date);
  const {rows} = await db.execute<{
    lines: string | null;
    count: number;
    recorded: number;
  }>(sql`
    select (select reading_count from recorded_days where date = ${date}) as recorded,
      count(*)::int as count, string_agg(
      concat_ws(',', neighborhood_id,
        to_char(observed_at at time zone interval '09:00', 'YYYY-MM-DD"T"HH24:MI:SS"+09:00"'),
        level, pop_min, pop_max) || chr(10),
      '' order by observed_at, neighborhood_id) as lines
    from readings
    where observed_at >= ${seoulIso(start)} and observed_at < ${seoulIso(start + DAY)}`);
  const {lines, count = 0, recorded = 0} = rows[0] ?? {};
  if (count !== recorded) {
    throw new OperatorError(
      `The database is damaged: it holds ${spelled(count)} of the ${spelled(recorded)} readings recorded on ${date}. Nothing was written.`,
    );
  }
  return {lines: lines ?? '', count};
}

/** Writes the dates' readings, gzipped if the name ends in .gz. The file appears whole or not at all. */
export async function exportHistory(
  db: Db,
  path: string,
  dates: string[],
  onProgress?: (rowsWritten: number) => void,
): Promise<number> {
  let written = 0;
  async function* text() {
    yield HEADER_LINE;
    for (const date of dates) {
      const {lines, count} = await linesOfDay(db, date);
      yield lines;
      written += count;
      onProgress?.(written);
    }
  }

  await replaceFile(path, draft =>
    pipeline(
      text,
      /\.gz$/i.test(path) ? createGzip() : new PassThrough(),
      draft,
    ),
  );
  return written;
}
