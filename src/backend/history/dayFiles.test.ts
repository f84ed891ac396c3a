import {statfsSync} from 'node:fs';
import {
  cp,
  mkdir,
  readdir,
  readFile,
  rm,
  truncate,
  writeFile,
} from 'node:fs/promises';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {sql} from 'drizzle-orm';
import {expect, onTestFinished, test, vi} from 'vitest';
import {DAY, HOUR, MINUTE} from '../../core/seoulTime';
import {getJson, phoneAt, seoul, starOf} from '../testing/client';
import {megabytesIn} from '../testing/diskUse';
import {command, database, liveServer, tempDir} from '../testing/perTest';
import {typicalHour} from '../testing/readings';
import {HEADER_LINE} from './historyHeader';

vi.mock('node:fs', async original => {
  const fs = await original();
  return {...fs, statfsSync: vi.fn(fs.statfsSync)};
});

const now = seoul('2026-01-08 23:50');
const statusOf = ({url}) => getJson(url, '/status');

/** A live server of two areas on an embedded database, which can be started again. */
async function embedded() {
  const db = await database('live', {postgres: null});
  const start = time => liveServer({now: time, areaCount: 2, database: db});
  const {city, live} = await start(now);
  const history = join(db.env.DATA_DIR, 'history');
  const fileOf = date => join(history, `${date}.csv.gz`);
  return {
    live,
    env: {...city.env, ...db.env},
    folder: join(db.env.DATA_DIR, 'live'),
    history,
    fileOf,
    restart: async () => (await start(live.now())).live,
    rowsIn: async date =>
      gunzipSync(await readFile(fileOf(date)))
        .toString()
        .trim()
        .split('\n').length - 1,
    async sweepAt(...delays) {
      for (const delay of delays) {
        live.setNow(now + delay);
        await live.sweep();
      }
    },
  };
}

test("a sweep is in its day's file when it ends, once, and a file never loses a reading", async () => {
  const {live, fileOf, rowsIn, sweepAt} = await embedded();
  await live.jobs.sweep.run();
  expect(await rowsIn('2026-01-08')).toBe(2);
  await sweepAt(MINUTE, 20 * MINUTE, 2 * HOUR);
  expect([await rowsIn('2026-01-08'), await rowsIn('2026-01-09')]).toEqual([
    4, 2,
  ]);

  await writeFile(
    fileOf('2026-01-08'),
    `${HEADER_LINE}POI001,2026-01-08 09:00,busy,1,2\n`,
  );
  await live.addReadings(typicalHour('POI001', '2026-01-08 12:00', 'busy'));
  await live.sweep();
  expect(await rowsIn('2026-01-08')).toBe(4 + 1 + 6);
});

test('damaged day files are set aside and written again, and hold up nothing else', async () => {
  const {live, history, fileOf, rowsIn, sweepAt} = await embedded();
  await sweepAt(0, DAY);
  await live.addReadings(typicalHour('POI001', '2026-01-07 12:00', 'busy'));
  await truncate(fileOf('2026-01-08'), 30);
  await truncate(fileOf('2026-01-09'), 30);
  await live.addReadings(typicalHour('POI001', '2026-01-08 12:00', 'busy'));
  await sweepAt(DAY + 5 * MINUTE);

  const dates = ['2026-01-07', '2026-01-08', '2026-01-09'];
  expect(await Promise.all(dates.map(rowsIn))).toEqual([6, 8, 4]);
  expect((await readdir(history)).join().match(/damaged/g)).toHaveLength(2);
  expect(live.logs.join().match(/is damaged: .*? set aside/g)).toHaveLength(2);
});

const empty = relation => async (folder, pathOf) =>
  truncate(join(folder, pathOf[relation]));

test.each([
  [
    'an empty pg_control',
    folder => truncate(join(folder, 'global/pg_control')),
  ],
  ['no PG_VERSION', folder => rm(join(folder, 'PG_VERSION'))],
  ['its readings emptied', empty('readings')],
  ['its totals emptied', empty('day_totals')],
  ['an index emptied', empty('pg_attribute_relid_attnam_index')],
])(
  'a database with %s is set aside and rebuilt from the day files',
  async (_, damage) => {
    const {live, env, folder, restart, sweepAt} = await embedded();
    await sweepAt(0, 5 * MINUTE, DAY);
    const before = await statusOf(live);
    const patterns = await getJson(live.url, '/patterns?neighborhoodId=POI001');
    const {rows} = await live.services.db.execute(
      sql`select json_object_agg(relname, pg_relation_filepath(oid)) as paths from pg_class`,
    );
    await live.close();
    await damage(folder, rows[0].paths);

    const again = await restart();
    expect(again.logs.join('\n')).toMatch(
      /is damaged: .*set aside[^]*Restored 6 readings/,
    );
    const after = await statusOf(again);
    expect(after.history).toEqual(before.history);
    expect(after.database.id).not.toBe(before.database.id);
    expect(await getJson(again.url, '/patterns?neighborhoodId=POI001')).toEqual(
      patterns,
    );
    expect((await readdir(env.DATA_DIR)).join()).toContain('live.damaged-');
  },
);

test('an export from a damaged database rebuilds it first', async () => {
  const {live, env, folder, sweepAt} = await embedded();
  await sweepAt(0, DAY);
  await live.close();
  await truncate(join(folder, 'global/pg_control'));
  expect(await command(env, ['history', 'export', 'all.csv']).ended).toEqual({
    code: 0,
    output: expect.stringMatching(/is damaged[^]*Wrote 4 rows/),
  });
});

test('a whole database keeps its id; one that lost its last writes gets them back, with a new id', async () => {
  const {live, folder, restart, sweepAt} = await embedded();
  const phone = phoneAt(live);
  await phone.register([starOf('POI001')]);
  await sweepAt(0);
  const {id} = (await statusOf(live)).database;
  await live.close();
  const copy = join(await tempDir(), 'live');
  await cp(folder, copy, {recursive: true});

  const second = await restart();
  second.setNow(now + 5 * MINUTE);
  await second.sweep();
  expect((await statusOf(second)).database.id).toBe(id);
  await second.close();
  await rm(folder, {recursive: true});
  await cp(copy, folder, {recursive: true});

  const third = await restart();
  const status = await statusOf(third);
  expect(status.history.readings).toBe(4);
  expect(status.database.id).not.toBe(id);
  expect(third.logs.join()).toContain('Restored 2 readings');
  const {body} = await phoneAt(third, phone.id).call('GET', '/device');
  expect(body.stars).toHaveLength(1);
});

test('on a full disk it stops writing, says so, keeps serving, and catches up', async () => {
  const {live, history, rowsIn} = await embedded();
  const {databaseWatch} = live.services;
  const sweep = async () => {
    await live.jobs.sweep.run();
    await databaseWatch.check();
  };
  onTestFinished(() => statfsSync.mockReset());
  statfsSync.mockReturnValue({bavail: 1, bsize: 4096});
  // A file in the folder's place refuses the day's file, as the disk would.
  await writeFile(history, '');

  await sweep();
  expect(await getJson(live.url, '/snapshots')).toHaveLength(2);
  expect((await statusOf(live)).database).toMatchObject({
    lastError: expect.stringContaining('under 64 MB free'),
    backlog: 2,
  });
  const putStars = () =>
    phoneAt(live).call('PUT', '/stars', [starOf('POI001')]);
  expect((await putStars()).status).toBe(500);

  statfsSync.mockReset();
  await rm(history);
  await mkdir(history);
  live.setNow(now + 5 * MINUTE);
  await sweep();
  expect(await statusOf(live)).toMatchObject({
    history: {readings: 4},
    database: {lastError: null, backlog: 0},
  });
  expect(await rowsIn('2026-01-08')).toBe(4);
  expect((await putStars()).status).toBe(204);
});

test('housekeeping keeps the write-ahead log to a segment or two', async () => {
  const {live, folder} = await embedded();
  for (let segment = 0; segment < 4; segment++) {
    await live.addReadings(
      typicalHour('POI001', `2026-01-0${segment + 1} 12:00`, 'busy'),
    );
    await live.services.db.execute(sql`select pg_switch_wal()`);
  }
  expect(await megabytesIn(join(folder, 'pg_wal'))).toBeGreaterThan(60);
  await live.jobs.housekeeping.run();
  expect(await megabytesIn(join(folder, 'pg_wal'))).toBeLessThan(35);
});
