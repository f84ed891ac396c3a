import {once} from 'node:events';
import {request} from 'node:http';
import {sql} from 'drizzle-orm';
import * as v from 'valibot';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {DAY, HOUR, seoulIso} from '../../core/seoulTime';
import {DeviceRecordSchema} from '../../core/wire/device';
import {deletedDevices, devices} from '../db/schema';
import {
  ADDRESS_REQUESTS_A_MINUTE,
  DEVICE_REQUESTS_A_MINUTE,
} from '../http/rateLimits';
import {getJson, phoneAt, seoul, starOf} from '../testing/client';
import {server as ownServer} from '../testing/perTest';
import {startTestServer} from '../testing/startTestServer';

const now = seoul('2027-01-08 08:00');
const SETTINGS = {pushToken: 'token', platform: 'ios', language: 'ko'};
let server;
beforeAll(
  async () => void (server = await startTestServer({now, history: 'none'})),
);
afterAll(() => server.close());

test("stars and settings may come in either order, and the phone's list replaces the server's", async () => {
  const phone = phoneAt(server);
  const stars = [
    starOf('POI099'),
    starOf('POI007', {briefing: true, briefingTime: '07:30'}),
  ];
  expect((await phone.call('PUT', '/stars', [starOf('POI001')])).status).toBe(
    204,
  );
  expect((await phone.call('PUT', '/device', SETTINGS)).status).toBe(204);
  await Promise.all([1, 2, 3].map(() => phone.call('PUT', '/stars', stars)));

  const {body, headers} = await phoneAt(server, phone.id.toUpperCase()).call(
    'GET',
    '/device',
  );
  expect(v.parse(DeviceRecordSchema, body)).toMatchObject({...SETTINGS, stars});
  expect(headers.get('cache-control')).toBe('private, no-store');
});

test("check 11: deleting a device leaves no row of it in any table, and touches no other's", async () => {
  const [leaving, staying] = [phoneAt(server), phoneAt(server)];
  const report = {
    id: crypto.randomUUID(),
    neighborhoodId: 'POI003',
    level: 'busy',
    createdAt: new Date(now).toISOString(),
  };
  for (const phone of [leaving, staying]) {
    await phone.register([starOf('POI007', {briefing: true})]);
    await phone.call('POST', '/reports', report);
  }
  await server.evaluateAlerts();
  const before = (await staying.call('GET', '/device')).body;
  expect(
    (await getJson(server.url, '/reports?neighborhoodId=POI003')).busy,
  ).toBe(2);

  async function tablesHolding({id}) {
    const {db} = server.services;
    const {rows} = await db.execute(
      sql`select table_name as name from information_schema.columns where column_name = 'device_id' order by 1`,
    );
    const holding = [];
    for (const {name} of rows) {
      const found = await db.execute(
        sql`select 1 from ${sql.identifier(name)} where device_id = ${id}`,
      );
      if (found.rows.length > 0) holding.push(name);
    }
    return holding;
  }
  expect(await tablesHolding(leaving)).toEqual([
    'devices',
    'outbox',
    'reports',
    'sent_alerts',
    'stars',
  ]);
  expect((await leaving.call('DELETE', '/device')).status).toBe(204);
  expect(await tablesHolding(leaving)).toEqual([]);

  expect((await leaving.call('GET', '/device')).status).toBe(404);
  expect((await leaving.call('DELETE', '/device')).status).toBe(204);
  expect((await staying.call('GET', '/device')).body).toEqual(before);
  expect(
    (await getJson(server.url, '/reports?neighborhoodId=POI003')).busy,
  ).toBe(1);
});

test('a star that the city has dropped, and of which nothing is recorded, holds up no other', async () => {
  const phone = phoneAt(server);
  expect(server.services.areas.has('POI099')).toBe(false);
  await phone.register([starOf('POI099'), starOf('POI007')]);
  expect((await phone.call('GET', '/device')).body.stars).toHaveLength(2);
});

test('a write that a deletion has overtaken brings nothing back', async () => {
  const own = await ownServer({now, history: 'none'});
  const phone = phoneAt(own);
  await phone.register([starOf('POI007')]);
  const slow = request(`${own.url}/stars`, {
    method: 'PUT',
    headers: {'x-device-id': phone.id, 'content-type': 'application/json'},
  });
  slow.write('[');
  await phone.call('DELETE', '/device');
  slow.end(`${JSON.stringify(starOf('POI007'))}]`);
  const [answer] = await once(slow, 'response');
  expect(answer.resume().statusCode).toBe(410);

  const report = {
    id: crypto.randomUUID(),
    neighborhoodId: 'POI003',
    level: 'busy',
    createdAt: seoulIso(now),
  };
  for (const late of [
    ['PUT', '/device', SETTINGS],
    ['POST', '/reports', report],
  ]) {
    expect((await phone.call(...late)).body.code).toBe('DEVICE_DELETED');
  }
  expect((await phone.call('GET', '/device')).status).toBe(404);

  const traces = () => own.services.db.select().from(deletedDevices);
  expect(JSON.stringify(await traces())).not.toContain(phone.id);
  own.setNow(now + HOUR);
  expect((await phone.call('PUT', '/device', SETTINGS)).status).toBe(204);
  await own.sweep();
  expect(await traces()).toEqual([]);
});

test('a device is forgotten after a year of silence, and no sooner', async () => {
  const own = await ownServer({now, history: 'none'});
  const [silent, listening, starring] = [1, 2, 3].map(() => phoneAt(own));
  for (const phone of [silent, listening, starring])
    await phone.register([starOf('POI007')]);
  async function keptAfter(days) {
    own.setNow(now + days * DAY);
    await own.sweep();
    return (await own.services.db.select().from(devices))
      .map(row => row.deviceId)
      .sort();
  }

  expect(await keptAfter(365)).toHaveLength(3);
  await listening.messages();
  await starring.call('PUT', '/stars', []);
  expect(await keptAfter(367)).toEqual([listening.id, starring.id].sort());
  expect(await keptAfter(732)).toEqual([]);
});

test.each([
  ['/stars', [starOf('POI999')], 400, /no neighborhood "POI999"/],
  ['/stars', [starOf('POI001'), starOf('POI001')], 400, /starred twice/],
  ['/stars', [starOf('POI001', {briefingTime: '24:00'})], 400, /briefingTime/],
  ['/stars', [starOf('POI00\0')], 400, /no neighborhood/],
  [
    '/stars',
    [starOf('POI001', {createdAt: '2027-02-31T00:00:00Z'})],
    400,
    /createdAt: No such time/,
  ],
  ['/stars', {}, 400, /The body/],
  ['/stars', '[{', 400, /JSON/],
  ['/stars', '['.repeat(30_000) + ']'.repeat(30_000), 400, /^0/],
  ['/stars', `"${'x'.repeat(70_000)}"`, 413, /over 64 KB/],
  ['/device', {...SETTINGS, language: 'fr'}, 400, /language/],
  ['/device', {...SETTINGS, pushToken: 'a\0'}, 400, /pushToken/],
  ['/device', {platform: 'ios'}, 400, /pushToken is missing/],
])(
  'bad input to %s is refused and changes nothing (%#)',
  async (path, body, status, message) => {
    const phone = phoneAt(server);
    await phone.register([starOf('POI007')]);
    const before = (await phone.call('GET', '/device')).body;
    expect(await phone.call('PUT', path, body)).toMatchObject({
      status,
      body: {message: expect.stringMatching(message)},
    });
    expect((await phone.call('GET', '/device')).body).toEqual(before);
  },
);

test.each(['', 'me', "' or 1=1"])('the device id %j is refused', async id => {
  expect(await phoneAt(server, id).call('GET', '/messages')).toMatchObject({
    status: 400,
    body: {code: 'BAD_DEVICE_ID'},
  });
});

test('a device past its rate is told when to return, and others at its address carry on', async () => {
  const greedy = phoneAt(server);
  for (let count = 0; count < DEVICE_REQUESTS_A_MINUTE; count++) {
    expect((await greedy.call('GET', '/messages')).status).toBe(200);
  }
  const {status, headers, body} = await greedy.call('GET', '/messages');
  expect([status, body.code]).toEqual([429, 'RATE_LIMITED']);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await phoneAt(server).messages()).toEqual([]);
});

test.each([
  [{TRUST_PROXY: 'loopback'}, 200],
  [{}, 429],
])(
  'with %j, a forwarded address beside an exhausted one gets %i',
  async (env, expected) => {
    const {app} = await ownServer({now, history: 'none', env});
    const statusOf = async (url, address) =>
      (await app.inject({url, headers: {'x-forwarded-for': address}}))
        .statusCode;
    for (let count = 0; count < ADDRESS_REQUESTS_A_MINUTE; count++) {
      await statusOf('/places?q=', '192.0.2.1');
    }
    expect(await statusOf('/places?q=', '192.0.2.1')).toBe(429);
    expect(await statusOf('/places?q=', '192.0.2.2')).toBe(expected);
    expect(await statusOf('/snapshots', '192.0.2.1')).toBe(200);
  },
);
