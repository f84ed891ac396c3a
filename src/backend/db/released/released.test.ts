import {cp, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {PGlite} from '@electric-sql/pglite';
import {sql} from 'drizzle-orm';
import * as onPostgres from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import * as onPglite from 'drizzle-orm/pglite';
import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {MIGRATIONS_DIR} from '../../paths';
import {phoneAt} from '../../testing/client';
import {liveServer, tempDir} from '../../testing/perTest';
import {hasPostgres, startPostgres} from '../../testing/startPostgres';
// The rows that version 0.1.0 stored for two invented areas, and what it then answered.
import released from './0.1.0.json';

async function writeAsReleased(db) {
  const migrationsFolder = await tempDir();
  await cp(MIGRATIONS_DIR, migrationsFolder, {recursive: true});
  const path = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(path, 'utf8'));
  await writeFile(
    path,
    JSON.stringify({...journal, entries: [journal.entries[0]]}),
  );
  await migrate(db, {migrationsFolder});

  for (const [name, rows] of Object.entries(released.tables)) {
    const table = sql.identifier(name);
    await db.execute(sql`
      insert into ${table}
      select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`);
  }
  await (db.$client.close?.() ?? db.$client.end());
}

/** An alert is worded when it is read, so its text may have improved since. */
const withoutWording = reply =>
  JSON.parse(JSON.stringify(reply), (key, value) =>
    key === 'title' || key === 'body' ? undefined : value,
  );

async function expectEverything(env) {
  const {live} = await liveServer({
    now: released.now,
    areaCount: 2,
    database: {env},
  });
  await live.jobs.housekeeping.run();
  const phone = phoneAt(live, released.deviceId);
  for (const [path, reply] of Object.entries(released.replies)) {
    expect((await phone.call('GET', path)).body, path).toMatchObject(
      withoutWording(reply),
    );
  }
  expect(live.logs.join()).not.toMatch(/damaged|Restor/);
  await live.close();
}

test('an embedded database of version 0.1.0 opens whole, and its unfinished day gets a file', async () => {
  const DATA_DIR = await tempDir();
  const client = await PGlite.create(join(DATA_DIR, 'live'));
  await writeAsReleased(onPglite.drizzle({client}));
  await expectEverything({DATA_DIR});
  const file = await readFile(join(DATA_DIR, 'history/2026-11-20.csv.gz'));
  expect(gunzipSync(file).toString().match(/^POI/gm)).toHaveLength(4);
});

test.skipIf(!hasPostgres)(
  'a PostgreSQL of version 0.1.0 opens whole (needs it installed)',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    await writeAsReleased(
      onPostgres.drizzle({
        client: new pg.Pool({connectionString: postgres.url}),
      }),
    );
    await expectEverything({
      DATA_DIR: await tempDir(),
      DATABASE_URL: postgres.url,
    });
  },
);
