import {eq, sql, type SQL} from 'drizzle-orm';
import type {PgDatabase, PgQueryResultHKT} from 'drizzle-orm/pg-core';
import {meta} from './schema';

type Rows<Row> = {rows: Row[]};

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** Either driver's connection, or a transaction on it. */
export type Db = PgDatabase<RowsResult>;

export type Database = {
  db: Db;
  /** For imports and exports, which may take as long as they need. */
  bulkDb: Db;
  /** For people to read; it holds no password. */
  name: string;
  /** Whether this process is the one that runs the jobs. */
  leads(): Promise<boolean>;
  /** Throws while the disk is too full to write to. */
  assertRoom(): void;
  /** Frees the space of dead rows and of the write-ahead log. */
  tidy(): Promise<void>;
  close(): Promise<void>;
};

/** One value of each row as a typed array, for `unnest`: far faster than a VALUES list. */
export function column<Row>(
  rows: readonly Row[],
  type: 'text' | 'int' | 'uuid' | 'date' | 'timestamptz',
  valueOf: (row: Row) => string | number | null,
): SQL {
  const values = rows.map(valueOf);
  if (type !== 'timestamptz') {
    return sql`${sql.param(values)}::${sql.raw(type)}[]`;
  }
  // A batch holds few distinct times, and spelling one is slow.
  const spelled = new Map(
    [...new Set(values)].map(time => [
      time,
      time === null ? null : new Date(time).toISOString(),
    ]),
  );
  return sql`${sql.param(values.map(time => spelled.get(time)))}::timestamptz[]`;
}

export async function readMeta(db: Db, key: string) {
  const [row] = await db.select().from(meta).where(eq(meta.key, key));
  return row?.value;
}

/** False when the key was already set, in which case it keeps its value. */
export async function claimMeta(db: Db, key: string, value: string) {
  const claimed = await db
    .insert(meta)
    .values({key, value})
    .onConflictDoNothing()
    .returning();
  return claimed.length > 0;
}

/** Makes other transactions that name the same lock wait for this one. */
export async function takeTurn(transaction: Db, name: string) {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
}
