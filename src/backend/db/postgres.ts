import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {OperatorError, reasonOf} from '../errors';
import {MIGRATIONS_DIR} from '../paths';
import type {Database} from './queries';

const MIGRATION_LOCK = 1;
const LEADER_LOCK = 2;

async function migrateAlone(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({client}), {migrationsFolder: MIGRATIONS_DIR});
  } finally {
    client.release(true);
  }
}

/** The lock belongs to one connection, so it passes on when its holder dies. */
function createLeadership(pool: pg.Pool) {
  let connection: pg.PoolClient | undefined;
  function resign() {
    connection?.release(true);
    connection = undefined;
  }
  async function leads() {
    try {
      connection ??= await pool.connect();
      const {rows} = await connection.query<{held: boolean}>(
        'select pg_try_advisory_lock($1) as held',
        [LEADER_LOCK],
      );
      return rows[0]?.held === true;
    } catch (error) {
      resign();
      throw error;
    }
  }
  return {leads, resign};
}

export async function openPostgres(url: string): Promise<Database> {
  const options = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // Frees the leader's lock within a minute if its machine vanishes.
    options:
      '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3',
  };
  const {host, port, database} = new pg.Client(options);
  const name = `PostgreSQL at ${host}:${port}/${database}`;

  const pool = new pg.Pool(options);
  // A lost connection fails its next query, which reports it. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  try {
    await migrateAlone(pool);
  } catch (error) {
    await pool.end();
    throw new OperatorError(`Cannot use ${name}: ${reasonOf(error)}`);
  }

  const {leads, resign} = createLeadership(pool);
  return {
    db: drizzle({client: pool, casing: 'snake_case'}),
    name,
    leads,
    async close() {
      resign();
      await pool.end();
    },
  };
}
