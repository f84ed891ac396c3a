import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import type {Context} from '../context';
import {claimMeta, takeTurn, type Db} from '../db/queries';
import {OperatorError, reasonOf} from '../errors';
import type {RowRules} from './historyRow';
import {readHistoryFile} from './readHistoryFile';
import {storeReadings} from './storeReadings';

type ImportOptions = RowRules & {onProgress?: (rowsRead: number) => void};

/** All or nothing. A reading that is already there is left as it is. */
export function importHistory(
  db: Db,
  paths: string[],
  {onProgress, ...rules}: ImportOptions = {},
) {
  return db.transaction(async transaction => {
    await takeTurn(transaction, 'import');
    const counts = {read: 0, stored: 0};
    for (const path of paths) {
      for await (const batch of readHistoryFile(path, rules)) {
        counts.stored += await storeReadings(transaction, batch);
        counts.read += batch.length;
        onProgress?.(counts.read);
      }
    }
    return counts;
  });
}

/** Imports RECORDING unless this very file has been imported before. */
export async function importRecording(
  {db, log}: Pick<Context, 'db' | 'log'>,
  path: string,
) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash).catch(error => {
    throw new OperatorError(`Cannot read RECORDING: ${reasonOf(error)}`);
  });
  const key = `recording ${hash.digest('hex')}`;
  await db.transaction(async transaction => {
    if (!(await claimMeta(transaction, key, 'imported'))) return;
    log(`Importing ${path} (only this once)…`);
    const {read} = await importHistory(transaction, [path]);
    if (read === 0) throw new OperatorError(`${path} holds no readings.`);
  });
}
