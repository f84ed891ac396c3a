import {existsSync} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {and, desc, eq, lt, ne} from 'drizzle-orm';
import {HOUR, seoulDate} from '../../core/seoulTime';
import type {Context} from '../context';
import {recordedDays} from '../db/schema';
import {exportHistory} from './exportHistory';
import {importHistory} from './importHistory';

/** The city keeps no history and the embedded database does not fsync, so each finished day gets a file. */
export async function archiveDays({db, settings, now, stopping}: Context) {
  const folder = join(settings.DATA_DIR, 'history');
  // A day's last readings arrive half an hour after midnight.
  const firstUnfinished = seoulDate(now() - HOUR);
  const days = await db
    .select()
    .from(recordedDays)
    .where(
      and(
        lt(recordedDays.date, firstUnfinished),
        ne(recordedDays.archivedCount, recordedDays.readingCount),
      ),
    )
    // Newest first, so that a damaged old file holds up no later day.
    .orderBy(desc(recordedDays.date));

  for (const {date} of days) {
    stopping.throwIfAborted();
    await mkdir(folder, {recursive: true});
    const path = join(folder, `${date}.csv.gz`);
    // After the loss of a database, the file may hold readings that the new one lacks.
    if (existsSync(path)) await importHistory(db, [path]);
    const archivedCount = await exportHistory(db, path, [date]);
    await db
      .update(recordedDays)
      .set({archivedCount})
      .where(eq(recordedDays.date, date));
  }
}
