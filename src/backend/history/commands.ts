import {asc} from 'drizzle-orm';
import type {Database} from '../db/queries';
import {recordedDays} from '../db/schema';
import {OperatorError} from '../errors';
import {spelled, type Log} from '../log';
import type {Settings} from '../settings';
import {archiveDays} from './archiveDays';
import {describeFill} from './describeFill';
import {exportHistory} from './exportHistory';
import {importHistory} from './importHistory';
import {openHistory} from './openHistory';
import type {DateOrder} from './timeCell';

const PROGRESS_STEP = 100_000;

function progressTo(log: Log) {
  let shown = 0;
  return (rows: number) => {
    if (rows - shown < PROGRESS_STEP) return;
    shown = rows;
    log(`  ${spelled(rows)} rows…`);
  };
}

async function withHistory(
  settings: Settings,
  log: Log,
  work: (database: Database) => Promise<void>,
) {
  if (settings.source === 'sample') {
    throw new OperatorError(
      'These settings choose the sample source, whose history is invented. Set SEOUL_API_KEY for the live history, or RECORDING for a replayed one.',
    );
  }
  const database = await openHistory(settings, log);
  log(`Using the ${settings.source} history: ${database.name}`);
  try {
    await work(database);
  } finally {
    await database.close();
  }
}

export function importCommand(
  settings: Settings,
  log: Log,
  paths: string[],
  dateOrder?: DateOrder,
) {
  return withHistory(settings, log, async ({bulkDb: db, tidy}) => {
    let averages = 0;
    const {read, stored} = await importHistory(db, paths, {
      dateOrder,
      notAfter: Date.now(),
      onProgress: progressTo(log),
      onCityAverage: () => averages++,
    }).catch(async error => {
      // The rows that were rolled back still take up room.
      await tidy().catch(() => {});
      throw error;
    });
    log(
      `Read ${spelled(read)} rows: ${spelled(stored)} new, ${spelled(read - stored)} already there.`,
    );
    if (averages > 0) {
      log(
        `Left out ${spelled(averages)} rows that are the city's averages (REPLACE_YN).`,
      );
    }
    await archiveDays({db, settings, log, now: Date.now});
    log(await describeFill({db, now: Date.now}));
  });
}

export function exportCommand(settings: Settings, log: Log, path: string) {
  return withHistory(settings, log, ({bulkDb: db}) =>
    db.transaction(
      async transaction => {
        const days = await transaction
          .select()
          .from(recordedDays)
          .orderBy(asc(recordedDays.date));
        // With the wrong settings, an empty file would replace a good backup.
        if (days.length === 0) {
          throw new OperatorError(
            'It has no readings, so nothing was written.',
          );
        }
        const dates = days.map(day => day.date);
        const progress = progressTo(log);
        const rows = await exportHistory(transaction, path, dates, progress);
        log(`Wrote ${spelled(rows)} rows to ${path}`);
      },
      {isolationLevel: 'repeatable read', accessMode: 'read only'},
    ),
  );
}
