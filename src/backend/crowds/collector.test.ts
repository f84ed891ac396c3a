import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {currentReadings, feedAge} from '../../core/freshness';
import {DAY, HOUR, MINUTE} from '../../core/seoulTime';
import {parseReply} from '../providers/request';
import {BAD_KEY_REPLY, crowdReply} from '../standIn/seoulProtocol';
import {getJson, phoneAt, seoul, starOf} from '../testing/client';
import {liveServer} from '../testing/perTest';

const now = seoul('2026-11-22 14:40');
const REFUSAL = {body: {'RESULT.CODE': 'ERROR-500'}};
const snapshots = live => getJson(live.url, '/snapshots');
const feed = async live => (await getJson(live.url, '/status')).feeds.crowds;
const feedLines = live =>
  live.logs.filter(line => line.includes('crowds feed'));
const areaIn = url => url.split('/').at(-1);

test('a live server shows nothing until the city answers, then the whole sweep at once', async () => {
  const {city, live} = await liveServer({now});
  expect(await snapshots(live)).toEqual([]);

  let release;
  const held = new Promise(resolve => (release = resolve));
  let inFlight = 0;
  let most = 0;
  city.override(async url => {
    most = Math.max(most, ++inFlight);
    await (url.endsWith('POI001') ? held : sleep(5));
    inFlight--;
  });
  const sweep = live.sweep();
  await vi.waitFor(() => expect(city.requests).toHaveLength(30), 8000);
  expect(await snapshots(live)).toEqual([]);
  release();
  await sweep;

  expect(await snapshots(live)).toHaveLength(30);
  expect(most).toBeLessThanOrEqual(3);
  expect(city.requests).toHaveLength(30);
});

test('a frozen feed goes stale, sends no alert, and is stored once', async () => {
  const {city, live} = await liveServer({now});
  const phone = phoneAt(live);
  await phone.register([starOf('POI007', {quietAlert: true})]);
  city.setLevel('POI007', 'crowded');
  await live.sweep();
  city.setLevel('POI007', 'quiet');
  await live.sweep();
  city.freeze();

  for (const time of ['2026-11-22 18:00', '2026-11-23 03:00']) {
    live.setNow(seoul(time));
    await live.sweep();
    expect(await live.evaluateAlerts()).toBe(0);
  }
  expect((await feed(live)).lastError).toMatch(/over an hour old/);
  const age = feedAge(currentReadings(await snapshots(live), live.now()));
  expect(age).toEqual({
    delayed: true,
    measuredAt: seoul('2026-11-22 14:10'),
    updatedAt: seoul('2026-11-22 14:10'),
  });
  expect((await getJson(live.url, '/status')).history.readings).toBe(30);
});

test('18:25 in the feed is 09:25Z, and counts under Sunday 18:00 once the day is over', async () => {
  const {live} = await liveServer({now: seoul('2026-11-22 18:55')});
  await live.sweep();
  const [{observedAt}] = await snapshots(live);
  expect(new Date(observedAt).toISOString()).toBe('2026-11-22T09:25:00.000Z');
  expect(await getJson(live.url, '/patterns?neighborhoodId=POI001')).toEqual(
    [],
  );

  live.setNow(seoul('2026-11-23 09:00'));
  await live.sweep();
  expect(
    await getJson(live.url, '/patterns?neighborhoodId=POI001'),
  ).toMatchObject([
    {weekday: 0, hour: 18, sampleCount: 1, dayCount: 1, level: null},
  ]);
});

test('a sweep whose calls all hang is cut off, and the next starts with the areas left out', async () => {
  const {city, live} = await liveServer({now, env: {POLL_SECONDS: '5'}});
  await live.sweep();
  const before = await snapshots(live);

  city.override(() => 'hang');
  city.requests.length = 0;
  live.setNow(now + 5 * MINUTE);
  await live.sweep();
  const asked = city.requests.splice(0).map(areaIn);
  expect(asked.length).toBeLessThan(10);
  expect(await snapshots(live)).toEqual(before);
  expect((await feed(live)).lastError).toMatch(/no answer in time/);

  city.override(() => undefined);
  city.setLevel('POI002', null);
  city.setLevel('POI007', null);
  live.setNow(now + 10 * MINUTE);
  await live.sweep();
  expect(asked).not.toContain(areaIn(city.requests[0]));
  const unchanged = (await snapshots(live)).filter(
    row => row.fetchedAt === before[0].fetchedAt,
  );
  expect(unchanged.map(row => row.neighborhoodId)).toEqual([
    'POI002',
    'POI007',
  ]);
  expect((await feed(live)).lastError).toBeNull();
});

test.each([
  ['ECONNREFUSED', city => city.stopListening()],
  [
    'HTTP 502',
    city =>
      city.override(url => ({
        status: 502,
        body: `<html>Cannot reach ${url}</html>`,
      })),
  ],
])('after %s the key is in no log and no reply', async (cause, breakCity) => {
  const {city, live} = await liveServer({now});
  await breakCity(city);
  await Promise.all([
    live.sweep(),
    live.jobs.grid.run(),
    live.jobs.forecasts.run(),
  ]);
  const status = await getJson(live.url, '/status');
  expect(Object.values(status.feeds).map(at => at.lastError)).toEqual(
    Array(3).fill(expect.stringContaining(cause)),
  );
  expect(JSON.stringify([status, live.logs])).not.toContain('TESTKEY');
});

test('a bad key stops the sweep, backs off, and is logged once', async () => {
  const {city, live} = await liveServer({now, env: {SEOUL_API_KEY: 'WRONG'}});
  const sweepsThatCalled = [];
  for (let minutes = 0; minutes <= 30; minutes += 5) {
    live.setNow(now + minutes * MINUTE);
    await live.sweep();
    if (city.requests.length > 0) sweepsThatCalled.push(minutes);
    expect(city.requests.splice(0).length).toBeLessThanOrEqual(3);
    await sleep(20);
    city.requests.length = 0;
  }
  expect(sweepsThatCalled).toEqual([0, 10, 30]);
  expect((await feed(live)).lastError).toMatch(/refused SEOUL_API_KEY/);
  expect(feedLines(live)).toHaveLength(1);
});

test('a clock that is put back does not prolong a pause', async () => {
  const {city, live} = await liveServer({now});
  city.override(() => ({body: BAD_KEY_REPLY}));
  await live.sweep();
  city.override(() => undefined);
  live.setNow(now - DAY);
  await live.sweep();
  await live.sweep();
  expect(await snapshots(live)).toHaveLength(30);
});

test('through 90 minutes of refusals one call is made each interval, and the first answer brings a full sweep', async () => {
  const {city, live} = await liveServer({now});
  const retired = city.areaIds.slice(0, 5);
  city.fail(...retired);
  await live.sweep();
  const callsAt = async minutes => {
    city.requests.length = 0;
    live.setNow(now + minutes * MINUTE);
    await live.sweep();
    await sleep(20);
    return city.requests.length;
  };

  city.override(() => REFUSAL);
  expect(await callsAt(5)).toBeLessThan(20);
  for (let minutes = 10; minutes <= 95; minutes += 5) {
    expect(await callsAt(minutes)).toBe(1);
  }
  city.override(() => undefined);
  expect(await callsAt(100)).toBe(30);
  const readings = currentReadings(await snapshots(live), live.now());
  expect([...readings.values()].filter(at => !at.stale)).toHaveLength(25);
});

test.each([
  [{AREA_CONGEST_LVL: '혼잡'}, 'the level "혼잡" is unknown (29 of 30 areas)'],
  [{PPLTN_TIME: '2026-11-22 23:10'}, 'clock may be behind (29 of 30 areas)'],
  [{REPLACE_YN: 'Y'}, 'has no measurement (29 of 30 areas)'],
])(
  'replies with %j are named and counted in the status',
  async (changes, error) => {
    const {city, live} = await liveServer({now});
    city.override(async url => {
      if (areaIn(url) === 'POI001') return;
      const body = crowdReply(await city.data.crowd(areaIn(url)));
      Object.assign(body['SeoulRtd.citydata_ppltn'][0], changes);
      return {body};
    });
    await live.sweep();
    expect(await snapshots(live)).toHaveLength(1);
    expect((await feed(live)).lastError).toContain(error);
  },
);

test('a 14 MB web page is refused unparsed', async () => {
  const {city, live} = await liveServer({now, areaCount: 2});
  const body = `<html>${'<div>'.repeat(2_800_000)}`;
  city.override(() => ({body}));
  await live.sweep();
  await live.jobs.grid.run();
  const {crowds, grid} = (await getJson(live.url, '/status')).feeds;
  expect(crowds.lastError).toContain('the reply is over 256 KB (2 of 2 areas)');
  expect(grid.lastError).toContain('the reply is over 4096 KB');
  expect(() => parseReply(body)).toThrow('a web page');
});

test('a quota stops the sweep, and the feed recovers when it lifts', async () => {
  const {city, live} = await liveServer({now, areaCount: 60});
  city.override(() => (city.requests.length > 5 ? REFUSAL : undefined));
  await live.sweep();
  expect(city.requests.length).toBeLessThan(30);
  expect(await snapshots(live)).toHaveLength(5);
  expect((await feed(live)).lastError).toMatch(/backing off.*quota/);

  city.override(() => undefined);
  live.setNow(now + 10 * MINUTE);
  await live.sweep();
  expect(await snapshots(live)).toHaveLength(60);
  expect(feedLines(live)).toEqual([
    expect.stringContaining('quota'),
    expect.stringContaining('working again'),
  ]);
});

test('bad replies, even many in a row, cost no other area its reading', async () => {
  const {city, live} = await liveServer({now});
  const retired = city.areaIds.slice(5, 20);
  const junk = [REFUSAL, {body: '<html>Please wait'}, {status: 500, body: ''}];
  city.override(url => junk[retired.indexOf(areaIn(url)) % 3]);
  await live.sweep();
  expect((await snapshots(live)).map(row => row.neighborhoodId)).toEqual(
    city.areaIds.filter(id => !retired.includes(id)),
  );
});

test('an older reading is kept in the history but does not replace a newer one', async () => {
  const {city, live} = await liveServer({now, areaCount: 1});
  await live.sweep();
  const before = await snapshots(live);
  const newer = await city.data.crowd('POI001');
  city.data.crowd = async () => ({
    ...newer,
    observedAt: newer.observedAt - HOUR,
  });
  await live.sweep();
  expect(await snapshots(live)).toEqual(before);
  expect((await getJson(live.url, '/status')).history.readings).toBe(2);
});
