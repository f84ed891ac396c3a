import {afterAll, beforeAll, expect, test} from 'vitest';
import {REPORTS_FROM_ONE_ADDRESS} from '../../core/reportRules';
import {DAY, HOUR, MINUTE, seoulIso} from '../../core/seoulTime';
import {reports} from '../db/schema';
import {getJson, phoneAt, seoul} from '../testing/client';
import {server as ownServer} from '../testing/perTest';
import {startTestServer} from '../testing/startTestServer';

const NONE = {quiet: 0, normal: 0, busy: 0, crowded: 0};
let server;
beforeAll(
  async () =>
    void (server = await startTestServer({now: seoul('2027-01-08 12:00')})),
);
afterAll(() => server.close());

const reportOf = (neighborhoodId, level, ago = 0) => ({
  id: crypto.randomUUID(),
  neighborhoodId,
  level,
  createdAt: seoulIso(server.now() - ago),
});
const send = async (phone, report) =>
  (await phone.call('POST', '/reports', report)).status;
const counts = id => getJson(server.url, `/reports?neighborhoodId=${id}`);
const held = async phone => (await phone.call('GET', '/device')).body.reports;

test('a report that is sent again is one row, and 201', async () => {
  const phone = phoneAt(server);
  const report = reportOf('POI001', 'busy');
  expect(await Promise.all([send(phone, report), send(phone, report)])).toEqual(
    [201, 201],
  );
  expect(await held(phone)).toEqual([report]);
});

test('the 30-minute rule goes by createdAt, in both directions, for one area and device', async () => {
  const phone = phoneAt(server);
  expect(await send(phone, reportOf('POI002', 'busy', 40 * MINUTE))).toBe(201);
  expect(await send(phone, reportOf('POI002', 'busy', 69 * MINUTE))).toBe(429);
  const soon = await phone.call(
    'POST',
    '/reports',
    reportOf('POI002', 'busy', 11 * MINUTE),
  );
  expect([soon.body.code, soon.headers.get('retry-after')]).toEqual([
    'REPORT_TOO_SOON',
    null,
  ]);

  expect(await send(phone, reportOf('POI002', 'quiet', 10 * MINUTE))).toBe(201);
  expect(await send(phone, reportOf('POI003', 'quiet'))).toBe(201);
  expect(await send(phoneAt(server), reportOf('POI002', 'quiet'))).toBe(201);
  expect(await counts('POI002')).toEqual({...NONE, quiet: 2});
});

test('of parallel reports only one is taken', async () => {
  const phone = phoneAt(server);
  const statuses = await Promise.all(
    Array.from({length: 12}, () => send(phone, reportOf('POI004', 'busy'))),
  );
  expect(statuses.sort()).toEqual([201, ...Array(11).fill(429)]);
});

test('a future time becomes now, a late report counts when it was made, and a day-old one is rejected', async () => {
  const phone = phoneAt(server);
  expect(await send(phone, reportOf('POI005', 'busy', DAY + MINUTE))).toBe(400);
  expect(await send(phone, reportOf('POI005', 'packed'))).toBe(400);
  expect(await send(phone, reportOf('POI999', 'busy'))).toBe(400);
  for (const createdAt of [
    '2027-02-31T00:00:00Z',
    '2027-02-29T09:00:00+09:00',
  ]) {
    expect(await send(phone, {...reportOf('POI005', 'busy'), createdAt})).toBe(
      400,
    );
  }
  expect((await phone.call('GET', '/device')).status).toBe(404);

  expect(await send(phone, reportOf('POI005', 'busy', 2 * HOUR))).toBe(201);
  expect(await counts('POI005')).toEqual(NONE);
  await send(phone, reportOf('POI005', 'crowded', -DAY));
  expect((await held(phone))[1].createdAt).toBe(seoulIso(server.now()));
  expect(await counts('POI005')).toEqual({...NONE, crowded: 1});
});

test("reports leave the city's figures alone, count for an hour and are forgotten after a day", async () => {
  const figures = () =>
    Promise.all(
      ['/snapshots', '/patterns'].map(path => getJson(server.url, path)),
    );
  const before = await figures();
  const phone = phoneAt(server);
  await send(phone, reportOf('POI006', 'crowded'));
  await server.sweep();
  expect(await figures()).toEqual(before);

  server.setNow(server.now() + 59 * MINUTE);
  expect((await counts('POI006')).crowded).toBe(1);
  server.setNow(server.now() + MINUTE);
  expect(await counts('POI006')).toEqual(NONE);

  server.setNow(server.now() + 23 * HOUR + MINUTE);
  await server.sweep();
  expect(await server.services.db.select().from(reports)).toEqual([]);
  expect((await phone.call('GET', '/device')).status).toBe(404);
});

test.each([
  ['one address', () => '192.0.2.1', '192.0.2.2'],
  ['one IPv6 line', count => `2001:db8::${count + 1}`, '2001:db8:0:1::1'],
])(
  'made-up devices at %s add only so much to an area, for as long as it counts',
  async (_, addressOf, other) => {
    const own = await ownServer({
      now: seoul('2027-01-08 12:00'),
      history: 'none',
    });
    const post = (remoteAddress, area = 'POI001', id = crypto.randomUUID()) =>
      own.app.inject({
        method: 'POST',
        url: '/reports',
        remoteAddress,
        headers: {'x-device-id': id},
        body: {
          id,
          neighborhoodId: area,
          level: 'quiet',
          createdAt: seoulIso(own.now()),
        },
      });
    const counted = async () =>
      (await getJson(own.url, '/reports?neighborhoodId=POI001')).quiet;

    const first = crypto.randomUUID();
    await post(addressOf(0), 'POI001', first);
    own.setNow(own.now() + 50 * MINUTE);
    await Promise.all(
      Array.from({length: REPORTS_FROM_ONE_ADDRESS + 10}, (_, count) =>
        post(addressOf(count)),
      ),
    );
    expect(await counted()).toBe(REPORTS_FROM_ONE_ADDRESS);
    const refused = await post(addressOf(0));
    expect([
      refused.statusCode,
      refused.json().code,
      refused.headers['retry-after'],
    ]).toEqual([429, 'RATE_LIMITED', '600']);

    for (const allowed of [
      [addressOf(0), 'POI001', first],
      [addressOf(0), 'POI002'],
      [other],
    ]) {
      expect((await post(...allowed)).statusCode).toBe(201);
    }
    own.setNow(own.now() + 10 * MINUTE);
    expect((await post(addressOf(0))).statusCode).toBe(201);
    expect((await post(addressOf(0))).statusCode).toBe(429);
    const held = [own.logs, await own.services.db.select().from(reports)];
    expect(JSON.stringify(held)).not.toMatch(/192\.0\.2|2001:db8/);
  },
);
