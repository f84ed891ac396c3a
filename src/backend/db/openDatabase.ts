import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {OperatorError} from '../errors';
import type {Settings} from '../settings';
import {openEmbedded} from './embedded';
import {openPostgres} from './postgres';
import {claimMeta, readMeta, type Database} from './queries';

/** A database belongs to one source, so that invented readings never meet real ones. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const {DATABASE_URL, DATA_DIR, source} = settings;
  const database = DATABASE_URL
    ? await openPostgres(DATABASE_URL)
    : await openEmbedded(join(DATA_DIR, source));

  await claimMeta(database.db, 'source', source);
  await claimMeta(database.db, 'id', randomUUID());
  const owner = await readMeta(database.db, 'source');
  if (owner === source) return database;
  await database.close();
  throw new OperatorError(
    `These settings choose the ${source} source, but ${database.name} holds ${owner} data. Give each source its own database.`,
  );
}
