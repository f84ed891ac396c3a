import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {describe, expect, test} from 'vitest';
import {DAY, seoulDate, slotOf} from '../../core/seoulTime';
import {unpackWeek, unpackWeeks} from '../../core/typical';
import {getJson, seoul} from '../testing/client';
import {database, server, tempDir} from '../testing/perTest';
import {readingsFrom, typicalHour} from '../testing/readings';
import {hasSharedData, sharedPath, sharedRows} from '../testing/sharedData';

const now = seoul('2027-01-08 19:02');
const weeksAgo = weeks => seoulDate(now - weeks * 7 * DAY);
const patternsOf = ({url}, id) =>
  getJson(url, `/patterns?neighborhoodId=${id}`);

test('a value needs 6 distinct readings from before today, and x.5 rounds up', async () => {
  const app = await server({now, history: 'none'});
  const six = readingsFrom('POI007', '2027-01-01 19:00', [
    'normal',
    'busy',
    'normal',
    'busy',
    'normal',
    'busy',
  ]);
  await app.addReadings([
    ...six.slice(0, 5),
    six[0],
    ...typicalHour('POI007', '2027-01-08 10:00', 'busy'),
  ]);
  expect(await patternsOf(app, 'POI007')).toMatchObject([
    {sampleCount: 5, level: null},
  ]);

  await app.addReadings(six);
  expect(await patternsOf(app, 'POI007')).toEqual([
    {
      neighborhoodId: 'POI007',
      weekday: 5,
      hour: 19,
      meanScore: 2.5,
      level: 'busy',
      sampleCount: 6,
      dayCount: 1,
      busyDayCount: 1,
    },
  ]);
  const {recordingSince, areas} = await getJson(app.url, '/patterns');
  expect(recordingSince).toBe('2027-01-01');
  expect(unpackWeek(areas.POI007)[slotOf(5, 19)].level).toBe('busy');
});

test('only the latest 12 dates count, in whatever order they arrive, and every reading is kept', async () => {
  const app = await server({now, history: 'none'});
  const before = (await getJson(app.url, '/status')).history.readings;
  for (const weeks of [13, 3, 1, 2, 14, 4, 5, 6, 7, 8, 9, 10, 11, 12, 15]) {
    await app.addReadings(
      typicalHour(
        'POI007',
        `${weeksAgo(weeks)} 19:00`,
        weeks > 12 ? 'crowded' : 'quiet',
      ),
    );
  }
  await app.addReadings(typicalHour('POI007', `${weeksAgo(14)} 08:00`, 'busy'));
  await app.addReadings(typicalHour('POI007', `${weeksAgo(14)} 19:30`, 'busy'));

  expect(await patternsOf(app, 'POI007')).toMatchObject([
    {hour: 8, meanScore: 3, dayCount: 1},
    {hour: 19, meanScore: 1, sampleCount: 72, dayCount: 12},
  ]);
  expect((await getJson(app.url, '/status')).history.readings).toBe(
    before + 17 * 6,
  );
});

test('the busy days of an hour are counted, in the rows and in the whole week', async () => {
  const app = await server({now, history: 'none'});
  await app.addReadings(
    ['quiet', 'busy', 'normal', 'crowded', 'quiet'].flatMap((level, at) =>
      typicalHour('POI007', `${weeksAgo(at + 1)} 19:00`, level),
    ),
  );
  const counts = {level: 'normal', dayCount: 5, busyDayCount: 2};
  expect(await patternsOf(app, 'POI007')).toMatchObject([counts]);
  const weeks = unpackWeeks(await getJson(app.url, '/patterns'));
  expect(weeks.get('POI007')[slotOf(5, 19)]).toMatchObject(counts);
});

test('holidays run from yesterday, and a year without any costs nothing else', async () => {
  const app = await server({now: seoul('2026-12-26 12:00')});
  const {holidays} = await getJson(app.url, '/patterns');
  expect(holidays.slice(0, 2)).toEqual(['2026-12-25', '2027-01-01']);
  const {through, lastError} = (await getJson(app.url, '/status')).holidays;
  expect(lastError).toBeNull();
  expect(holidays.at(-1).slice(0, 4)).toBe(through.slice(0, 4));

  app.setNow(seoul(`${through} 12:00`) + DAY);
  await app.sweep();
  expect((await getJson(app.url, '/status')).holidays.lastError).toMatch(
    /holidays of \d{4} are unknown/,
  );
  const week = await getJson(app.url, '/patterns');
  expect([week.holidays, unpackWeeks(week).size]).toEqual([[], 121]);
  expect(await getJson(app.url, '/snapshots')).toHaveLength(121);
});

test('a recording is imported once, and its replay never enters the history', async () => {
  const recording = join(await tempDir(), 'recording.csv');
  await writeFile(
    recording,
    `area_code,observed_at,level,pop_min,pop_max
POI007,2026-12-25 19:50,붐빔,900,1000
POI007,2027-01-01 19:10,보통,300,400
POI007,2027-01-01 19:20,약간 붐빔,500,600
POI007,2027-01-01 20:00,여유,100,200
POI999,2027-01-01 19:00,여유,100,200`,
  );
  const options = {now, recording, database: await database('recording')};
  await (await server(options)).close();
  const app = await server(options);
  expect(app.logs.join()).not.toContain('Importing');

  expect(await getJson(app.url, '/snapshots')).toMatchObject([
    {
      neighborhoodId: 'POI007',
      level: 'busy',
      popMin: 500,
      observedAt: '2027-01-08T18:30:00+09:00',
    },
  ]);
  expect(await getJson(app.url, '/status')).toMatchObject({
    source: 'recording',
    history: {readings: 5},
  });
  expect(await patternsOf(app, 'POI999')).toHaveLength(1);
});

describe.skipIf(!hasSharedData)('the real recording (needs ../shared)', () => {
  test('gives all 20,328 typical rows, within the size limits', async () => {
    const app = await server({
      now,
      areasFile: sharedPath('seoul/areas-121.zip'),
      recording: sharedPath('seoul/recording.csv.gz'),
    });
    const rows = [];
    for (const {id} of await getJson(app.url, '/neighborhoods')) {
      rows.push(...(await patternsOf(app, id)));
    }
    const expected = sharedRows('seoul/recording-typical.csv.gz');
    const exactPart = ({meanScore, busyDayCount, ...row}) =>
      Object.values(row).join();
    expect(rows).toHaveLength(20_328);
    expect(rows.map(exactPart)).toEqual(expected.map(exactPart));
    expect(
      rows.filter(
        (row, at) => Math.abs(row.meanScore - expected[at].meanScore) > 1e-4,
      ),
    ).toEqual([]);

    const week = await getJson(app.url, '/patterns');
    expect(
      Object.values(week.areas)
        .flatMap(packed => unpackWeek(packed))
        .map(at => at?.level),
    ).toEqual(expected.map(row => row.level));
    expect(JSON.stringify(week.areas).length).toBeLessThan(44_000);

    expect(await getJson(app.url, '/snapshots')).toHaveLength(121);
    for (const encoding of ['br', 'gzip']) {
      const headers = {'accept-encoding': encoding};
      const sizeOf = async path => {
        const reply = await fetch(app.url + path, {method: 'HEAD', headers});
        return Number(reply.headers.get('content-length'));
      };
      expect(await sizeOf('/snapshots')).toBeLessThanOrEqual(1460);
      expect(await sizeOf('/patterns')).toBeLessThanOrEqual(9000);
    }
  }, 120_000);
});
