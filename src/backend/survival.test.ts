import {mkdir, readdir, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {MINUTE, seoulClock, seoulIso} from '../core/seoulTime';
import {getJson, phoneAt, starOf} from './testing/client';
import {command, database, providers, server, tempDir} from './testing/perTest';
import {readingsFrom} from './testing/readings';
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

  await rm(join(env.DATA_DIR, '.env'));
  await mkdir(join(env.DATA_DIR, '.env'));
  expect(await start({})).toMatch(/Cannot read .*\.env: EISDIR/);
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

  /** A running server whose city has a new reading of POI001 whenever `measure` is called. */
  async function sweepingServer() {
    const {city, env} = await liveSettings({postgres: postgres.url});
    const start = Math.floor(Date.now() / MINUTE - 30) * MINUTE;
    let reading;
    let count = 0;
    const measure = level =>
      (reading = readingsFrom(
        'POI001',
        seoulIso(start + count++ * MINUTE).slice(0, 16),
        [level],
      )[0]);
    measure('busy');
    city.data.crowd = async id => (id === 'POI001' ? reading : null);
    const running = command(env);
    const url = await running.ready();
    const status = () => getJson(url, '/status');
    await eventually(async () =>
      expect((await status()).history.readings).toBe(1),
    );
    return {env, running, url, status, measure};
  }

  test.each([
    ['stopped', () => postgres.stop(), () => postgres.start()],
    [
      'hung',
      () => postgres.signal('SIGSTOP'),
      () => postgres.signal('SIGCONT'),
    ],
  ])(
    'while it is %s the sweeps go on, and their readings are stored afterwards',
    async (_, breakIt, mendIt) => {
      const {running, url, status, measure} = await sweepingServer();
      const phone = phoneAt({url});

      await breakIt();
      try {
        const refused = phone.call('PUT', '/stars', [starOf('POI001')]);
        for (const level of ['crowded', 'quiet']) {
          measure(level);
          await eventually(async () => expect(await levelOf(url)).toBe(level));
        }
        await running.printed(/not answering/);
        expect((await status()).database).toMatchObject({
          lastError: 'The database is not answering.',
          backlog: expect.toSatisfy(count => count >= 2),
        });
        expect((await refused).status).toBe(500);
      } finally {
        await mendIt();
      }

      await eventually(async () =>
        expect(await status()).toMatchObject({
          history: {readings: 3},
          database: {lastError: null, backlog: 0},
        }),
      );
      expect((await phone.call('PUT', '/stars', [])).status).toBe(204);
      expect(running.output()).not.toMatch(new RegExp(`${phone.id}|TESTKEY`));
    },
  );

  test('readings that are waiting at a stop are stored at the next start', async () => {
    const {env, running, url, measure} = await sweepingServer();
    await postgres.stop();
    try {
      measure('quiet');
      await eventually(async () => expect(await levelOf(url)).toBe('quiet'));
      expect((await running.kill('SIGTERM')).code).toBe(0);
    } finally {
      await postgres.start();
    }
    const again = await command({...env, SEOUL_API_KEY: 'WRONG'}).ready();
    expect((await getJson(again, '/status')).history.readings).toBe(2);
    expect(await readdir(join(env.DATA_DIR, 'backlog'))).toEqual([]);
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
    const ids = async () => (await phone.messages()).map(({id}) => id);
    const sent = await ids();

    await servers[leader].kill();
    await eventually(async () =>
      expect(await levelOf(urls[follower])).toBe(['busy', 'crowded'][follower]),
    );
    await sleep(1500);
    expect(await ids()).toEqual(sent);
  });
});
