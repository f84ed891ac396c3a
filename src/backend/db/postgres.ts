import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {OperatorError, reasonOf} from '../errors';
import {MIGRATIONS_DIR} from '../paths';
import type {Database} from './queries';

const MIGRATION_LOCK = 1;
const LEADER_LOCK = 2;
const CONNECT_WITHIN_MS = 5000;
const ANSWER_WITHIN_MS = 10_000;

function createPool(options: pg.PoolConfig) {
  const pool = new pg.Pool(options);
  // A lost connection fails its next query, which reports it. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/**
 * Cuts a connection that one query or transaction has held for too long. The
 * driver's own timeout would hand it back with its transaction still open.
 */
function cutHungConnections(pool: pg.Pool) {
  const deadlines = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  function cut(client: pg.PoolClient) {
    const error = new Error(`no answer in ${ANSWER_WITHIN_MS / 1000} s`);
    client.connection.stream.destroy(error);
    // Drizzle never releases a connection on which `begin` failed.
    client.release(error);
    client.release = () => {};
  }
  pool.on('acquire', client =>
    deadlines.set(client, setTimeout(cut, ANSWER_WITHIN_MS, client)),
  );
  pool.on('release', (_, client) => clearTimeout(deadlines.get(client)));
}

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
  const tryLock = {
    text: `select pg_try_advisory_lock(${LEADER_LOCK}) as held`,
    query_timeout: CONNECT_WITHIN_MS,
  };
  let connection: pg.PoolClient | undefined;
  function resign() {
    connection?.release(true);
    connection = undefined;
  }
  async function leads() {
    try {
      connection ??= await pool.connect();
      const {rows} = await connection.query<{held: boolean}>(tryLock);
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
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // Frees the leader's lock within a minute if its machine vanishes.
    options:
      '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3',
  };
  const {host, port, database} = new pg.Client(options);
  const name = `PostgreSQL at ${host}:${port}/${database}`;

  const bulkPool = createPool(options);
  try {
    await migrateAlone(bulkPool);
  } catch (error) {
    await bulkPool.end();
    throw new OperatorError(`Cannot use ${name}: ${reasonOf(error)}`);
  }

  // The database gives up too, or a statement that waits on a lock would outlive its connection.
  const pool = createPool({...options, statement_timeout: ANSWER_WITHIN_MS});
  cutHungConnections(pool);
  const {leads, resign} = createLeadership(bulkPool);
  return {
    db: drizzle({client: pool, casing: 'snake_case'}),
    bulkDb: drizzle({client: bulkPool, casing: 'snake_case'}),
    name,
    leads,
    // PostgreSQL sees to both itself.
    assertRoom() {},
    async tidy() {},
    async close() {
      resign();
      await Promise.all([pool.end(), bulkPool.end()]);
    },
  };
}
