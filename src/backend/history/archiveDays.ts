import {desc, eq} from 'drizzle-orm';
import {HOUR, seoulDate} from '../../core/seoulTime';
import type {Context} from '../context';
import type {Db} from '../db/queries';
import {recordedDays} from '../db/schema';
import {reasonOf} from '../errors';
import {archiveOf} from './dayFiles';

export function noteArchived(db: Db, date: string, archivedCount: number) {
  return db
    .update(recordedDays)
    .set({archivedCount})
    .where(eq(recordedDays.date, date));
}

/** Completes the day files: with imported readings, and wherever one was lost or damaged. */
export async function archiveDays(
  context: Pick<Context, 'db' | 'settings' | 'now' | 'log'>,
  stopping?: AbortSignal,
) {
  const {db, now, log} = context;
  const files = archiveOf(context);
  if (!files) return;
  // A day's last readings arrive half an hour after midnight.
  const firstUnfinished = seoulDate(now() - HOUR);
  const days = await db
    .select()
    .from(recordedDays)
    .orderBy(desc(recordedDays.date));

  for (const {date, readingCount, archivedCount} of days) {
    if (stopping?.aborted) return;
    const isComplete =
      date < firstUnfinished
        ? archivedCount === readingCount && files.has(date)
        : ((await files.countOf(date)) ?? 0) >= readingCount;
    if (isComplete) continue;
    try {
      await noteArchived(db, date, await files.merge(db, date));
    } catch (error) {
      log(`${files.pathOf(date)} was not written: ${reasonOf(error)}`);
    }
  }
}
