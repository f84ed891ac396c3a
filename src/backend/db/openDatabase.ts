import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {eq} from 'drizzle-orm';
import {OperatorError} from '../errors';
import type {Log} from '../log';
import type {Settings} from '../settings';
import {assertWhole} from './assertWhole';
import {openEmbedded} from './embedded';
import {openPostgres} from './postgres';
import {claimMeta, readMeta, type Database, type Db} from './queries';
import {meta} from './schema';

export const readDatabaseId = async (db: Db) =>
  (await readMeta(db, 'id')) ?? null;

/** Phones send their stars again when the id changes. */
export function renewDatabaseId(db: Db) {
  return db.update(meta).set({value: randomUUID()}).where(eq(meta.key, 'id'));
}

/** A database belongs to one source, so that invented readings never meet real ones. */
export async function openDatabase(
  settings: Settings,
  log: Log,
): Promise<Database> {
  const {DATABASE_URL, DATA_DIR, source} = settings;
  const database = DATABASE_URL
    ? await openPostgres(DATABASE_URL)
    : await openEmbedded(join(DATA_DIR, source), {
        log,
        // The sample has no history to lose.
        check: source === 'sample' ? undefined : assertWhole,
      });

  await claimMeta(database.db, 'source', source);
  await claimMeta(database.db, 'id', randomUUID());
  const owner = await readMeta(database.db, 'source');
  if (owner === source) return database;
  await database.close();
  throw new OperatorError(
    `These settings choose the ${source} source, but ${database.name} holds ${owner} data. Give each source its own database.`,
  );
}
