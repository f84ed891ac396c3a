import {mkdir, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import * as v from 'valibot';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {LEVELS} from '../../core/levels';
import {unpackWeek} from '../../core/typical';
import {getJson, seoul} from '../testing/client';
import {startTestServer} from '../testing/startTestServer';
import {makeTempDir} from '../testing/throwawayDatabase';
import {API} from '../../core/wire/api';

const SCRIPT = `/static/index-${'0f'.repeat(16)}.js`;
let server, webRoot;
const get = (path, headers = {}) => fetch(server.url + path, {headers});

beforeAll(async () => {
  webRoot = await makeTempDir();
  await mkdir(join(webRoot, 'static'));
  await writeFile(join(webRoot, 'index.html'), '<p>App');
  await writeFile(join(webRoot, SCRIPT), 'run()');
  await writeFile(join(webRoot, `${SCRIPT}.br`), brotliCompressSync('run()'));
  server = await startTestServer({now: seoul('2027-01-08 19:02'), webRoot});
});
afterAll(async () => {
  await server.close();
  await rm(webRoot, {recursive: true});
});

test.each([
  ['status', ''],
  ['neighborhoods', ''],
  ['snapshots', ''],
  ['readings', '?neighborhoodId=POI007'],
  ['patterns', ''],
  ['patterns', '?neighborhoodId=POI007'],
  ['grid', '?neighborhoodId=POI007'],
  ['forecastDates', ''],
  ['forecasts', '?date=2027-01-09'],
  ['forecasts', '?date=2027-01-09&region=26350'],
  ['places', '?q=park'],
  ['reportCounts', '?neighborhoodId=POI007'],
])(
  '%s%s fits its schema in each encoding, and answers 304 when unchanged',
  async (name, query) => {
    const path = API[name].path + query;
    const plain = await get(path, {'accept-encoding': 'identity'});
    const text = await plain.text();
    expect(v.parse(API[name].reply, JSON.parse(text))).toEqual(
      JSON.parse(text),
    );
    expect(text).not.toBe('[]');
    expect(plain.headers.get('cache-control')).toMatch(
      /^max-age=0, s-maxage=\d+$/,
    );

    for (const encoding of ['br', 'gzip']) {
      const packed = await get(path, {'accept-encoding': encoding});
      expect(await packed.text()).toBe(text);
      expect(packed.headers.get('content-encoding')).toBe(
        Buffer.byteLength(text) < 512 ? null : encoding,
      );
    }
    expect(
      (await get(path, {'if-none-match': plain.headers.get('etag')})).status,
    ).toBe(304);
  },
);

test.each([
  ['/patterns?neighborhoodId=POI999', 404, /no neighborhood "POI999"/],
  ['/reports?neighborhoodId=%00', 404, /no neighborhood/],
  ['/readings?neighborhoodId=POI999', 404, /no neighborhood "POI999"/],
  ['/grid', 400, /neighborhoodId is missing/],
  ['/grid?neighborhoodId=POI001&neighborhoodId=POI002', 400, /neighborhoodId/],
  ['/forecasts?date=2027-02-30', 400, /No such date/],
  ['/forecasts?date=2027-01-09&region=Busan', 400, /region/],
  [`/places?q=${'a'.repeat(101)}`, 400, /^q/],
  ['/absent.js', 404, /nothing at this address/],
])('%s is refused with its cause', async (path, status, message) => {
  const response = await get(path);
  expect(response.status).toBe(status);
  expect((await response.json()).message).toMatch(message);
});

test("/status is dated by the server's own clock, also when it is unchanged", async () => {
  const first = await get('/status');
  const again = await get('/status', {
    'if-none-match': first.headers.get('etag'),
  });
  expect(again.status).toBe(304);
  for (const {headers} of [first, again]) {
    expect(headers.get('date')).toBe('Fri, 08 Jan 2027 10:02:00 GMT');
  }
});

describe('the web app', () => {
  test.each([
    '/',
    '/?day=5&hour=19',
    '/place/POI007',
    '/stars',
    '/courses/new',
    '/unknown',
  ])('opens at %s with security headers', async path => {
    const response = await get(path, {accept: 'text/html'});
    expect(await response.text()).toBe('<p>App');
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(response.headers.get('content-security-policy')).toMatch(
      /default-src 'self'(?!.*upgrade)/,
    );
    expect(response.headers.get('permissions-policy')).toContain(
      'geolocation=(self)',
    );
  });

  test('has hashed files served precompressed, to be kept for good', async () => {
    const response = await get(SCRIPT, {'accept-encoding': 'br'});
    expect(await response.text()).toBe('run()');
    expect(response.headers.get('content-encoding')).toBe('br');
    expect(response.headers.get('cache-control')).toContain('immutable');
  });
});

describe('the sample source', () => {
  const levelsAt = async time => {
    server.setNow(seoul(time));
    await server.sweep();
    return (await getJson(server.url, '/snapshots')).map(row => row.level);
  };

  test('has a whole week for every area, in which offices and parks differ', async () => {
    const {areas} = await getJson(server.url, '/patterns');
    const weeks = Object.values(areas).map(packed => unpackWeek(packed));
    expect(weeks).toHaveLength(121);
    expect(weeks.flat().every(hour => hour?.dayCount === 9)).toBe(true);
    const [tuesday, saturday] = [2, 6].map(
      day => id => unpackWeek(areas[id])[day * 24 + 14].meanScore,
    );
    expect(tuesday('POI042')).toBeGreaterThan(saturday('POI042') + 1);
    expect(saturday('POI101')).toBeGreaterThan(tuesday('POI101') + 1);
  });

  test('has every level by day and few busy areas at night, with a new ETag each time', async () => {
    const etag = (await get('/snapshots')).headers.get('etag');
    for (const day of ['09', '10', '11', '12']) {
      const night = await levelsAt(`2027-01-${day} 03:00`);
      expect(
        night.filter(level => LEVELS.indexOf(level) > 1).length,
      ).toBeLessThan(5);
      expect(new Set(await levelsAt(`2027-01-${day} 14:00`)).size).toBe(4);
    }
    expect((await get('/snapshots', {'if-none-match': etag})).status).toBe(200);
  });

  test('keeps its history current as the days pass', async () => {
    await levelsAt('2027-01-20 12:00');
    const rows = await getJson(server.url, '/patterns?neighborhoodId=POI007');
    expect(
      new Set(rows.filter(row => row.weekday === 2).map(row => row.dayCount)),
    ).toEqual(new Set([11]));
    expect((await getJson(server.url, '/forecast-dates'))[0]).toBe(
      '2027-01-20',
    );
  });
});
