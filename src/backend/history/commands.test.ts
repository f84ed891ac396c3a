import {readdir, readFile, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {LEVELS} from '../../core/levels';
import {MINUTE, seoulIso} from '../../core/seoulTime';
import {readings} from '../db/schema';
import {getJson, seoul} from '../testing/client';
import {megabytesIn} from '../testing/diskUse';
import {
  command,
  database,
  providers,
  server,
  tempDir,
} from '../testing/perTest';
import {typicalHour} from '../testing/readings';
import {exportHistory} from './exportHistory';

const HEADER = 'area_code,observed_at,level,pop_min,pop_max\n';
const unzipped = async path => gunzipSync(await readFile(path)).toString();

/** Rows in the order and spelling of an export, for three areas of which one is not listed. */
const csvOf = count =>
  HEADER +
  Array.from({length: count}, (_, row) => {
    const time = seoulIso(
      seoul('2024-01-01 00:00') + Math.floor(row / 3) * 10 * MINUTE,
    );
    return `${['POI001', 'POI002', 'POI999'][row % 3]},${time},${LEVELS[((row * row) % 7) % 4]},${row},${row + 100}\n`;
  }).join('');

async function liveHistory() {
  const city = await providers({areaCount: 2});
  const db = await database('live');
  const env = {...city.env, ...db.env};
  return {
    history: (...args) => command(env, ['history', ...args]),
    async patterns() {
      const app = await server({env: city.env, database: db});
      const rows = await getJson(app.url, '/patterns?neighborhoodId=POI999');
      await app.close();
      return rows;
    },
  };
}

async function fileOf(content) {
  const path = join(await tempDir(), 'history.csv');
  await writeFile(path, content);
  return path;
}

test('an import is safe to repeat, and an export imports back to the same typical values', async () => {
  const [first, second] = [await liveHistory(), await liveHistory()];
  const source = await fileOf(csvOf(6000));
  const {output} = await first.history('import', source).ended;
  expect(output).toMatch(/Using the live history: .+\n.*6,000 new, 0 already/);
  expect(output).toContain('Typical hours filled: 504 of 504');
  expect((await first.history('import', source).ended).output).toContain(
    '0 new, 6,000 already',
  );

  const copy = `${source}.gz`;
  expect((await first.history('export', copy).ended).code).toBe(0);
  expect(await unzipped(copy)).toBe(csvOf(6000));
  await second.history('import', copy).ended;
  const patterns = await first.patterns();
  expect(patterns).toHaveLength(168);
  expect(await second.patterns()).toEqual(patterns);
});

test('a bad row, or kill -9, part of the way through leaves nothing imported', async () => {
  const {history} = await liveHistory();
  const good = await fileOf(csvOf(30));
  const bad = await fileOf(`${csvOf(12_000)}POI001,yesterday,busy,1,2\n`);
  expect(await history('import', good, bad).ended).toEqual({
    code: 1,
    output: expect.stringMatching(
      /line 12002: observed_at "yesterday".*Nothing was imported/,
    ),
  });

  const importing = history('import', await fileOf(csvOf(250_000)));
  await importing.printed(/100,000 rows/);
  expect((await importing.kill()).output).not.toContain('Read ');

  expect((await history('export', good).ended).output).toContain('no readings');
  expect(await readFile(good, 'utf8')).toBe(csvOf(30));
  expect((await history('import', good).ended).output).toMatch(
    /30 new.*\nTypical hours filled: 3 of 504.*\n +3 have fewer than the 6 readings.*\n +498 have no reading/,
  );
}, 120_000);

test('the sample history is refused', async () => {
  const DATA_DIR = await tempDir();
  for (const action of ['import', 'export']) {
    const {code, output} = await command({DATA_DIR}, [
      'history',
      action,
      'any.csv',
    ]).ended;
    expect([code, output]).toEqual([
      1,
      expect.stringContaining('sample source'),
    ]);
  }
  expect(await readdir(DATA_DIR)).toEqual([]);
});

test('a failed import gives its room back', async () => {
  const city = await providers({areaCount: 2});
  const {env} = await database('live', {postgres: null});
  const tables = join(env.DATA_DIR, 'live/base');
  const before = await megabytesIn(tables);
  const bad = await fileOf(`${csvOf(100_000)}POI001,yesterday,busy,1,2\n`);
  await command({...city.env, ...env}, ['history', 'import', bad]).ended;
  // The table's 7 MB go back to the disk; its index keeps 4 MB for the next rows.
  expect((await megabytesIn(tables)) - before).toBeLessThan(6);
});

test('an export that finds readings missing fails, and leaves the file as it was', async () => {
  const app = await server({history: 'none'});
  await app.addReadings(typicalHour('POI001', '2026-01-08 12:00', 'busy'));
  const {db} = app.services;
  await db
    .delete(readings)
    .where(eq(readings.observedAt, seoul('2026-01-08 12:05')));
  const path = await fileOf('good');
  await expect(exportHistory(db, path, ['2026-01-08'])).rejects.toThrow(
    'holds 5 of the 6 readings recorded on 2026-01-08',
  );
  expect(await readFile(path, 'utf8')).toBe('good');
  expect(await readdir(dirname(path))).toEqual(['history.csv']);
});
