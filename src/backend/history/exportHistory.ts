import {createWriteStream} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {PassThrough} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import {sql} from 'drizzle-orm';
import {DAY, seoulInstant, seoulIso} from '../../core/seoulTime';
import type {Db} from '../db/queries';
import {HISTORY_COLUMNS} from './historyRow';

/** No value can hold a comma or a quote, so the database writes the lines. */
async function linesOfDay(db: Db, date: string) {
  const start = seoulInstant(date);
  const {rows} = await db.execute<{lines: string | null; count: number}>(sql`
    select count(*)::int as count, string_agg(
      concat_ws(',', neighborhood_id,
        to_char(observed_at at time zone interval '09:00', 'YYYY-MM-DD"T"HH24:MI:SS"+09:00"'),
        level, pop_min, pop_max) || chr(10),
      '' order by observed_at, neighborhood_id) as lines
    from readings
    where observed_at >= ${seoulIso(start)} and observed_at < ${seoulIso(start + DAY)}`);
  return {lines: rows[0]?.lines ?? '', count: rows[0]?.count ?? 0};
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
    yield `${HISTORY_COLUMNS.join(',')}\n`;
    for (const date of dates) {
      const {lines, count} = await linesOfDay(db, date);
      yield lines;
      written += count;
      onProgress?.(written);
    }
  }

  const draft = `${path}.${process.pid}.part`;
  try {
    await pipeline(
      text,
      /\.gz$/i.test(path) ? createGzip() : new PassThrough(),
      createWriteStream(draft, {flush: true}),
    );
    await rename(draft, path);
  } finally {
    await rm(draft, {force: true});
  }
  return written;
}
