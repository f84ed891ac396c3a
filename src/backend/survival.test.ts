import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {MINUTE, seoulClock} from '../core/seoulTime';
import {getJson, phoneAt, starOf} from './testing/client';
import {command, database, providers, server, tempDir} from './testing/perTest';
import {hasPostgres, startPostgres} from './testing/startPostgres';

const eventually = check => vi.waitFor(check, {timeout: 40_000, interval: 100});
const levelOf = async (url, id = 'POI001') =>
  (await getJson(url, '/snapshots')).find(row => row.neighborhoodId === id)
    ?.level;
const crowdCalls = city =>
  city.requests.filter(url => url.includes('citydata')).length;

async function liveSettings(options) {
  const city = await providers({areaCount: 6});
  const db = await database('live', options);
  return {
    city,
    db,
    env: {...city.env, ...db.env, TOUR_API_KEY: '', POLL_SECONDS: '3'},
  };
}

test('a first start needs no setting, holds its folder, and stops cleanly on SIGTERM', async () => {
  const DATA_DIR = await tempDir();
  const first = command({DATA_DIR});
  const url = await first.ready();
  expect(await getJson(url, '/snapshots')).toHaveLength(121);
  expect(await command({DATA_DIR}).ended).toEqual({
    code: 1,
    output: expect.stringContaining('in use by another process'),
  });
  expect(await first.kill('SIGTERM')).toEqual({
    code: 0,
    output: expect.stringMatching(/Stopped\.\n$/),
  });
});

test('a start that cannot work names the cause', async () => {
  const {env} = await liveSettings();
  await writeFile(join(env.DATA_DIR, '.env'), 'TRUST_PROXY=everyone');
  const start = async changes =>
    (await command({...env, TRUST_PROXY: 'loopback', ...changes}).ended).output;
  expect((await command(env).ended).output).toMatch(/TRUST_PROXY must/);
  expect(await start({AREAS_FILE: ''})).toMatch(
    /needs the city's boundary file.*OA-21778/,
  );
  expect(await start({PORT: new URL(env.SEOUL_API_URL).port})).toMatch(
    /Cannot listen.*EADDRINUSE/,
  );
  expect(
    await start({SEOUL_API_KEY: '', DATABASE_URL: '', RECORDING: 'absent.csv'}),
  ).toMatch(/Cannot read RECORDING/);
});

test('after kill -9 during a sweep the last snapshot is served at once, and SIGTERM ends a hung sweep', async () => {
  const {city, env} = await liveSettings();
  const first = command(env);
  const firstUrl = await first.ready();
  await eventually(async () =>
    expect(
      (await getJson(firstUrl, '/status')).history.readings,
    ).toBeGreaterThan(5),
  );
  city.override(() => 'hang');
  const calls = crowdCalls(city);
  await eventually(() => expect(crowdCalls(city)).toBeGreaterThan(calls + 2));
  const before = await getJson(firstUrl, '/snapshots');
  await first.kill();

  const second = command({...env, POLL_SECONDS: '300'});
  const callsAtRestart = crowdCalls(city);
  expect(await getJson(await second.ready(), '/snapshots')).toEqual(before);
  await eventually(() =>
    expect(crowdCalls(city)).toBeGreaterThan(callsAtRestart),
  );
  expect((await second.kill('SIGTERM')).code).toBe(0);
});

describe.skipIf(!hasPostgres)('on PostgreSQL (needs it installed)', () => {
  let postgres;
  beforeAll(async () => void (postgres = await startPostgres()));
  afterAll(() => postgres.remove());

  test('a database made under one source refuses another', async () => {
    const {city, db} = await liveSettings({postgres: postgres.url});
    await server({database: db, history: 'none'});
    await expect(server({database: db, env: city.env})).rejects.toThrow(
      /live source, but .* holds sample data/,
    );
  });

  test('the last snapshot is served through a restart of the database, and the sweeps resume', async () => {
    const {city, env} = await liveSettings({postgres: postgres.url});
    city.setLevel('POI001', 'busy');
    const running = command(env);
    const url = await running.ready();
    const phone = phoneAt({url});
    await eventually(async () => expect(await levelOf(url)).toBe('busy'));

    await postgres.stop();
    await running.printed(/not answering/);
    expect(await levelOf(url)).toBe('busy');
    expect((await getJson(url, '/status')).source).toBe('live');
    expect((await phone.call('PUT', '/stars', [])).status).toBe(500);

    await postgres.start();
    city.setLevel('POI001', 'crowded');
    await eventually(async () => expect(await levelOf(url)).toBe('crowded'));
    expect((await phone.call('PUT', '/stars', [])).status).toBe(204);
    expect(running.output()).not.toMatch(new RegExp(`${phone.id}|TESTKEY`));
  });

  test('two servers share one sweep and one of each alert, and the second takes over', async () => {
    const {city, db, env} = await liveSettings({postgres: postgres.url});
    // A briefing goes at any hour, so it suits servers on the real clock.
    const earlier = await server({
      database: db,
      env: city.env,
      now: Date.now() - 10 * MINUTE,
    });
    const {id, register} = phoneAt(earlier);
    await register([
      starOf('POI001', {
        briefing: true,
        briefingTime: seoulClock(Date.now() - MINUTE),
      }),
    ]);
    await earlier.close();

    // Each has a city of its own, which shows who is sweeping.
    const cities = [city, await providers({areaCount: 6})];
    cities[0].setLevel('POI001', 'busy');
    cities[1].setLevel('POI001', 'crowded');
    const servers = cities.map(at =>
      command({...env, SEOUL_API_URL: at.env.SEOUL_API_URL}),
    );
    const urls = await Promise.all(servers.map(at => at.ready()));
    await eventually(() =>
      expect(Math.max(...cities.map(crowdCalls))).toBeGreaterThan(6),
    );
    const [leader, follower] = crowdCalls(city) > 0 ? [0, 1] : [1, 0];
    expect(cities[follower].requests).toEqual([]);
    await eventually(async () =>
      expect(await levelOf(urls[follower])).toBe(['busy', 'crowded'][leader]),
    );
    const phone = phoneAt({url: urls[follower]}, id);
    await eventually(async () =>
      expect(await phone.messages()).toHaveLength(1),
    );
    const messages = await phone.messages();

    await servers[leader].kill();
    await eventually(async () =>
      expect(await levelOf(urls[follower])).toBe(['busy', 'crowded'][follower]),
    );
    await sleep(1500);
    expect(await phone.messages()).toEqual(messages);
  });
});
