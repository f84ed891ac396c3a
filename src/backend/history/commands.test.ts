import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {expect, test} from 'vitest';
import {LEVELS} from '../../core/levels';
import {HOUR, MINUTE, seoulIso} from '../../core/seoulTime';
import {getJson, seoul} from '../testing/client';
import {
  command,
  database,
  liveServer,
  providers,
  server,
  tempDir,
} from '../testing/perTest';
import {typicalHour} from '../testing/readings';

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
  expect((await history('import', good).ended).output).toContain('30 new');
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

test('on the embedded database each finished day gets a file, which never loses a reading', async () => {
  const db = await database('live', {postgres: null});
  const now = seoul('2027-01-08 23:50');
  const {live} = await liveServer({now, areaCount: 2, database: db});
  const folder = join(db.env.DATA_DIR, 'history');
  const file = join(folder, '2027-01-08.csv.gz');
  const rowCount = async () =>
    (await unzipped(file)).trim().split('\n').length - 1;

  for (const later of [0, 20 * MINUTE, 2 * HOUR]) {
    live.setNow(now + later);
    await live.sweep();
  }
  expect(await readdir(folder)).toEqual(['2027-01-08.csv.gz']);
  expect(await rowCount()).toBe(4);

  await writeFile(file, `${HEADER}POI001,2027-01-08 09:00,busy,1,2\n`);
  await live.addReadings(typicalHour('POI001', '2027-01-08 12:00', 'busy'));
  await live.sweep();
  expect(await rowCount()).toBe(4 + 1 + 6);
});
