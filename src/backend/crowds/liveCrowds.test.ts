import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {currentReadings} from '../../core/freshness';
import {weekAround} from '../../core/holidays';
import {DAY, HOUR, MINUTE, seoulIso} from '../../core/seoulTime';
import {unpackWeeks} from '../../core/typical';
import {verdictFor} from '../../core/verdict';
import {getJson, seoul} from '../testing/client';
import {database, liveServer, server, tempDir} from '../testing/perTest';

const now = seoul('2027-01-08 18:02');
const trends = async ({url}) =>
  (await getJson(url, '/snapshots')).map(row => row.trend);
const readingsOf = ({url}, id) =>
  getJson(url, `/readings?neighborhoodId=${id}`);

test('a trend appears after half an hour, and it and the readings survive a restart', async () => {
  const options = {areaCount: 3, database: await database('live')};
  const {city, live} = await liveServer({now, ...options});
  for (const id of city.areaIds) city.setHeadCount(id, 40_000);
  await live.sweep();
  expect(await trends(live)).toEqual([null, null, null]);

  city.setHeadCount('POI001', 90_000);
  city.setHeadCount('POI002', 10_000);
  live.setNow(now + 30 * MINUTE);
  await live.sweep();
  expect(await trends(live)).toEqual(['rising', 'falling', 'steady']);
  await live.close();

  const again = (await liveServer({now: live.now(), ...options})).live;
  expect(await trends(again)).toEqual(['rising', 'falling', 'steady']);
  expect(await readingsOf(again, 'POI001')).toMatchObject([
    {observedAt: '2027-01-08T17:30:00+09:00', popMin: 40_000},
    {observedAt: '2027-01-08T18:00:00+09:00', popMin: 90_000},
  ]);

  again.setNow(seoul('2027-01-09 17:45'));
  expect(await readingsOf(again, 'POI001')).toMatchObject([{popMin: 90_000}]);
});

test('the sample has 24 hours of readings and every kind of trend from its first start', async () => {
  const app = await server({now});
  const readings = await readingsOf(app, 'POI007');
  expect(readings.map(row => row.observedAt)).toEqual(
    Array.from({length: 282}, (_, step) =>
      seoulIso(seoul('2027-01-07 18:05') + step * 5 * MINUTE),
    ),
  );
  expect(await getJson(app.url, '/snapshots')).toContainEqual(
    expect.objectContaining(readings.at(-1)),
  );
  expect(new Set(await trends(app))).toEqual(
    new Set(['rising', 'falling', 'steady']),
  );
});

test('a recording has 24 replayed hours from its first start, and none enters the history', async () => {
  const recording = join(await tempDir(), 'recording.csv');
  const rows = Array.from({length: 26}, (_, ago) => {
    const time = seoulIso(now - 7 * DAY - ago * HOUR);
    return `POI007,${time},busy,${9000 - ago * 300},${9100 - ago * 300}\n`;
  });
  await writeFile(
    recording,
    `area_code,observed_at,level,pop_min,pop_max\n${rows.join('')}`,
  );
  const app = await server({now, recording});
  await app.sweep();
  const readings = await readingsOf(app, 'POI007');
  expect(readings).toHaveLength(282);
  expect([readings[0].popMin, readings.at(-1).popMin]).toEqual([1800, 9000]);
  expect(await trends(app)).toEqual(['steady']);
  expect((await getJson(app.url, '/status')).history.readings).toBe(26);
});

test('the sample has exactly one unusual crowd at any hour, on a holiday too', async () => {
  const app = await server({now});
  const {sweep, housekeeping} = app.jobs;
  // From a Friday to the Monday of the Lunar New Year.
  const start = seoul('2027-02-05 00:10');
  for (let time = start; time < start + 4 * DAY; time += 115 * MINUTE) {
    app.setNow(time);
    await sweep.run();
    await housekeeping.run();
    await app.services.synchronize();
    const cityWeek = await getJson(app.url, '/patterns');
    const weeks = unpackWeeks(cityWeek);
    const around = weekAround(time, new Set(cityWeek.holidays));
    const unusual = [
      ...currentReadings(await getJson(app.url, '/snapshots'), time),
    ].filter(
      ([id, reading]) =>
        verdictFor(reading, around(weeks.get(id)), time).kind === 'unusual',
    );
    expect(unusual.map(([id]) => id).join(), seoulIso(time)).toMatch(
      /^(POI088|POI109)$/,
    );
  }
});
