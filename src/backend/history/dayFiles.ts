import {existsSync} from 'node:fs';
import {mkdir, readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import {gunzip, gzipSync} from 'node:zlib';
import pLimit from 'p-limit';
import {seoulDate, seoulIso} from '../../core/seoulTime';
import {groupBy} from '../collections';
import type {Db} from '../db/queries';
import {reasonOf} from '../errors';
import type {Log} from '../log';
import {setAside} from '../setAside';
import type {Settings} from '../settings';
import {exportHistory} from './exportHistory';
import {HEADER_LINE} from './historyHeader';
import {importHistory} from './importHistory';
import type {Measurement} from './measurement';
import {UnreadableHistory} from './readHistoryFile';
import {replaceFile} from './replaceFile';

const FILE_NAME = /^(\d{4}-\d\d-\d\d)\.csv\.gz$/;

/** A sweep and the housekeeping may want the same file. */
const inTurn = pLimit(1);

const textOf = async (bytes: Buffer) =>
  (await promisify(gunzip)(bytes)).toString();

export type DayFiles = ReturnType<typeof dayFilesIn>;

/** A folder with a history file for each date. A file is only ever replaced by a whole one. */
function dayFilesIn(folder: string, log: Log) {
  const pathOf = (date: string) => join(folder, `${date}.csv.gz`);

  async function discard(path: string, reason: string) {
    log(
      `${path} is damaged: ${reason}. It is set aside as ${await setAside(path)}.`,
    );
  }

  async function contentOf(path: string) {
    if (existsSync(path)) {
      const bytes = await readFile(path);
      try {
        return {bytes, text: await textOf(bytes)};
      } catch (error) {
        await discard(path, reasonOf(error));
      }
    }
    return {bytes: gzipSync(HEADER_LINE), text: HEADER_LINE};
  }

  async function addToDay(path: string, rows: Measurement[]) {
    const {bytes, text} = await contentOf(path);
    const lines = [...groupBy(rows, row => row.observedAt)].flatMap(
      ([observedAt, sweep]) => {
        const time = seoulIso(observedAt);
        const mayRepeat = text.includes(time);
        return sweep
          .filter(
            row =>
              !(mayRepeat && text.includes(`\n${row.neighborhoodId},${time}`)),
          )
          .map(
            row =>
              `${[row.neighborhoodId, time, row.level, row.popMin, row.popMax]}\n`,
          );
      },
    );
    if (lines.length === 0) return;
    // Gzip files may be joined end to end, so the day is not compressed again.
    const pieces = [bytes, gzipSync(lines.join(''))];
    await replaceFile(path, draft => pipeline(pieces, draft));
  }

  async function importInto(db: Db, date: string) {
    try {
      return await importHistory(db, [pathOf(date)]);
    } catch (error) {
      if (!(error instanceof UnreadableHistory)) throw error;
      await discard(pathOf(date), error.reason);
      return {read: 0, stored: 0};
    }
  }

  const makeFolder = () => mkdir(folder, {recursive: true});
  const has = (date: string) => existsSync(pathOf(date));

  return {
    folder,
    pathOf,
    has,
    importInto,

    async dates() {
      const names = existsSync(folder) ? await readdir(folder) : [];
      return names.flatMap(name => FILE_NAME.exec(name)?.[1] ?? []).sort();
    },

    /** Undefined when the file is missing or does not unzip. */
    countOf: (date: string) =>
      readFile(pathOf(date))
        .then(textOf)
        .then(text => text.trimEnd().split('\n').length - 1)
        .catch(() => undefined),

    /** Once this resolves, the readings are on the disk. Those already there are left out. */
    add: (rows: readonly Measurement[]) =>
      inTurn(async () => {
        await makeFolder();
        const days = groupBy(rows, row => seoulDate(row.observedAt));
        for (const [date, some] of days) await addToDay(pathOf(date), some);
      }),

    /** Leaves the file and the database each with the readings of both, and counts them. */
    merge: (db: Db, date: string) =>
      inTurn(async () => {
        await makeFolder();
        if (has(date)) await importInto(db, date);
        return exportHistory(db, pathOf(date), [date]);
      }),
  };
}

type Place = {settings: Settings; log: Log};

/** The city keeps no history and the embedded database does not fsync, so its readings are also kept in files. */
export function archiveOf({settings, log}: Place) {
  if (settings.source !== 'live' || settings.DATABASE_URL) return undefined;
  return dayFilesIn(join(settings.DATA_DIR, 'history'), log);
}

/** Where readings wait for the next start when the server stops while PostgreSQL is away. */
export function waitingRoomOf({settings, log}: Place) {
  if (settings.source !== 'live' || !settings.DATABASE_URL) return undefined;
  return dayFilesIn(join(settings.DATA_DIR, 'backlog'), log);
}
