import {rm} from 'node:fs/promises';
import {asc} from 'drizzle-orm';
import {DAY, seoulDate, seoulInstant} from '../../core/seoulTime';
import {openDatabase, renewDatabaseId} from '../db/openDatabase';
import type {Database, Db} from '../db/queries';
import {recordedDays} from '../db/schema';
import {spelled, type Log} from '../log';
import type {Settings} from '../settings';
import {noteArchived} from './archiveDays';
import {archiveOf, waitingRoomOf, type DayFiles} from './dayFiles';

const DAYS_BETWEEN_LINES = 30;

/** The dates whose files may hold readings that the database lacks. */
async function datesToRestore(db: Db, files: DayFiles) {
  const rows = await db
    .select()
    .from(recordedDays)
    .orderBy(asc(recordedDays.date));
  const days = new Map(rows.map(day => [day.date, day]));
  // A database that lost its last writes still takes its last two days' files for finished.
  const latest = rows.at(-1)?.date;
  const unsureFrom = latest ? seoulDate(seoulInstant(latest) - DAY) : '';

  const dates = [];
  for (const date of await files.dates()) {
    const day = days.get(date);
    if (day && date < unsureFrom && day.archivedCount === day.readingCount) {
      continue;
    }
    const inFile = day && (await files.countOf(date));
    if (!day || inFile === undefined || inFile > day.readingCount)
      dates.push(date);
  }
  return dates;
}

async function restore({db, tidy}: Database, files: DayFiles, log: Log) {
  const dates = await datesToRestore(db, files);
  if (dates.length === 0) return;
  // Whatever lost readings may have lost stars too.
  await renewDatabaseId(db);
  let restored = 0;
  for (const [done, date] of dates.entries()) {
    if (done % DAYS_BETWEEN_LINES === 0) {
      log(
        `Restoring from ${files.folder}: file ${done + 1} of ${dates.length}…`,
      );
    }
    const {read, stored} = await files.importInto(db, date);
    restored += stored;
    await noteArchived(db, date, read);
    await tidy();
  }
  log(`Restored ${spelled(restored)} readings that the database lacked.`);
}

async function storeWaiting(db: Db, files: DayFiles, log: Log) {
  for (const date of await files.dates()) {
    const {stored} = await files.importInto(db, date);
    await rm(files.pathOf(date), {force: true});
    log(`Stored ${spelled(stored)} readings of ${date} that had been waiting.`);
  }
}

/** Opens the database, and gives it every reading that so far is only in a file. */
export async function openHistory(settings: Settings, log: Log) {
  const database = await openDatabase(settings, log);
  const archive = archiveOf({settings, log});
  const waitingRoom = waitingRoomOf({settings, log});
  try {
    if (archive) await restore(database, archive, log);
    if (waitingRoom) await storeWaiting(database.bulkDb, waitingRoom, log);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
