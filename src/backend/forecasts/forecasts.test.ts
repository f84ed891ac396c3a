import {describe, expect, test} from 'vitest';
import {REGIONS_BY_CODE} from '../../core/regions';
import {DAY, MINUTE} from '../../core/seoulTime';
import {FORECAST_PATH, PLACES_PATH} from '../providers/tourism';
import {readTourismReply} from '../providers/tourismReply';
import {ratesReply} from '../standIn/tourismProtocol';
import {getJson, seoul} from '../testing/client';
import {database, liveServer} from '../testing/perTest';
import {hasSharedData, sharedRows, sharedText} from '../testing/sharedData';
import {forecastJob} from './forecastJob';

const now = seoul('2026-10-02 10:00');
const HAEUNDAE = '26350';
const update = live => live.jobs.forecasts.run();
const listOf = (live, date = '2026-10-03', region = HAEUNDAE) =>
  getJson(live.url, `/forecasts?date=${date}&region=${region}`);
const errorOf = async live =>
  (await getJson(live.url, '/status')).feeds.forecasts.lastError;
const callsTo = (city, path) =>
  city.requests.filter(url => url.startsWith(path)).length;
const gatewayError = returnReasonCode => ({
  status: 429,
  body: {OpenAPI_ServiceResponse: {cmmMsgHeader: {returnReasonCode}}},
});

test('sites are paged, joined to places by name, and searchable when located', async () => {
  const {city, live} = await liveServer({now, areaCount: 8});
  const odd = '카페 50%, A/B [별관] 🌊';
  const names = ['어딘가', '해동 용궁사(부산)', odd, '동백섬', '중앙공원'];
  const rates = names.map((name, at) => ({
    name,
    date: '2026-10-03',
    rate: [0, 49.99, 50, 79.99, 80][at],
  }));
  city.override(url => {
    const query = new URL(url, live.url).searchParams;
    if (!url.startsWith(FORECAST_PATH)) return;
    const all = query.get('signguCd') === HAEUNDAE ? rates : [];
    return {
      body: ratesReply(HAEUNDAE, all, {
        pageNo: query.get('pageNo'),
        numOfRows: '2',
      }),
    };
  });
  city.data.places = () => [
    {name: '해동용궁사', lat: 35.188, lng: 129.223},
    {name: odd, lat: 35.16, lng: 129.16},
    {name: '동백섬', lat: 19.694, lng: 117.993},
    {name: '중앙공원(동)', lat: 35.1, lng: 129.1},
    {name: '중앙공원(서)', lat: 35.2, lng: 129.1},
  ];
  expect(await update(live)).toBe(true);

  const list = await listOf(live);
  expect(list.map(row => [row.siteName, row.level, row.rough])).toEqual([
    ['해동 용궁사(부산)', 'low', false],
    [odd, 'medium', false],
    ['어딘가', 'low', true],
    ['동백섬', 'medium', true],
    ['중앙공원', 'high', true],
  ]);
  expect(list[2].lat).toBe(REGIONS_BY_CODE.get(HAEUNDAE).lat);
  expect(await listOf(live, '2026-10-03', '')).toEqual(list);
  expect(await listOf(live, '2026-10-04')).toEqual([]);
  expect(await getJson(live.url, '/forecast-dates')).toEqual(['2026-10-03']);

  const search = async q =>
    (await getJson(live.url, `/places?${new URLSearchParams({q})}`)).map(
      at => at.refId,
    );
  for (const q of [odd, 'a/b', '🌊', '부산 카페', 'haeundae 별관']) {
    expect(await search(q), q).toEqual([list[1].siteId]);
  }
  expect(await search('해운대')).toEqual([list[0].siteId, list[1].siteId]);
  expect(await search('어딘가')).toEqual([]);
  expect(await search(' % ')).toEqual([]);
  // The second has Gyeongui Line Book Street.
  expect(await search('GYEONG bok')).toEqual(['POI008', 'POI007']);
  expect(await search('경복궁'.normalize('NFD'))).toEqual(['POI008']);
});

test('a restart fetches nothing again; the next day keeps ids, and a failing region its forecast', async () => {
  const options = {now, areaCount: 1, database: await database('live')};
  const first = await liveServer(options);
  await update(first.live);
  expect(callsTo(first.city, FORECAST_PATH)).toBe(57);
  expect(first.city.requests.join()).toContain(
    'lDongRegnCd=12&lDongSignguCd=130',
  );
  const before = await listOf(first.live, '2026-10-03', '');
  await first.live.close();

  const {city, live} = await liveServer({
    ...options,
    now: seoul('2026-10-03 08:00'),
  });
  await update(live);
  expect(city.requests).toEqual([]);

  live.setNow(seoul('2026-10-03 09:00'));
  city.override(url =>
    url.includes(HAEUNDAE)
      ? {status: 500, body: 'Unexpected errors'}
      : undefined,
  );
  expect(await update(live)).toBe(false);
  expect(callsTo(city, PLACES_PATH)).toBe(0);
  expect(await listOf(live, '2026-10-03', '')).toEqual(before);
  expect(await listOf(live, '2026-11-01')).toEqual([]);
  expect(await listOf(live, '2026-11-01', '52800')).not.toEqual([]);
  expect(await errorOf(live)).toMatch(/26350.*HTTP 500/);

  city.override(() => undefined);
  city.requests.length = 0;
  await update(live);
  expect(city.requests).toHaveLength(1);
  expect(await errorOf(live)).toBeNull();
});

test('a spent quota stops the round, and coordinates that come late cost no forecast call', async () => {
  const {city, live} = await liveServer({now, areaCount: 1});
  city.override(() => gatewayError('22'));
  await update(live);
  expect(city.requests.splice(0)).toHaveLength(1);
  expect(await errorOf(live)).toMatch(/quota/);

  city.override(url =>
    url.startsWith(PLACES_PATH) ? gatewayError('30') : undefined,
  );
  await update(live);
  expect(callsTo(city, PLACES_PATH)).toBe(1);
  expect((await listOf(live))[0].rough).toBe(true);
  expect(await errorOf(live)).toMatch(/KorService2/);

  city.override(() => undefined);
  await update(live);
  expect(callsTo(city, FORECAST_PATH)).toBe(57);
  expect((await listOf(live))[0].rough).toBe(false);
});

test.each([FORECAST_PATH, PLACES_PATH])(
  'while %s fails, it is tried again within a minute, then less often, inside the quota',
  async path => {
    const {city, live} = await liveServer({now, areaCount: 1});
    const job = forecastJob(live.services.updateForecasts);
    city.override(url =>
      url.startsWith(path) ? {status: 500, body: 'Unexpected'} : undefined,
    );
    const waits = [];
    for (let round = 0; round < 7; round++) {
      expect(await job.run()).toBe(false);
      waits.push(job.afterFailure / MINUTE);
    }
    expect(waits).toEqual([0.5, 1, 2, 4, 8, 15, 15]);
    const roundsADay = waits.length + DAY / job.afterFailure;
    expect((callsTo(city, path) / waits.length) * roundsADay).toBeLessThan(500);

    city.override(() => undefined);
    expect(await job.run()).toBe(true);
    expect((await listOf(live))[0].rough).toBe(false);
  },
);

test('regions that always fail keep no other from its turn', async () => {
  const {city, live} = await liveServer({now, areaCount: 1});
  const broken = [...REGIONS_BY_CODE.keys()].slice(3, 9);
  city.override(url =>
    broken.some(code => url.includes(`signguCd=${code}`))
      ? {status: 500, body: 'Unexpected'}
      : undefined,
  );
  for (let round = 0; round < 3; round++) await update(live);
  const list = await listOf(live, '2026-10-03', '');
  expect(new Set(list.map(site => site.regionCode)).size).toBe(57 - 6);
});

test('Yeosu is asked for under its new code when the old one is empty', async () => {
  const {city, live} = await liveServer({now, areaCount: 1});
  const rates = [{name: '오동도', date: '2026-10-03', rate: 90}];
  const paging = {pageNo: '1', numOfRows: '10'};
  city.override(url => {
    if (url.includes('areaCd=46&signguCd=46130'))
      return {body: ratesReply('46130', [], paging)};
    if (url.includes('areaCd=12&signguCd=12130'))
      return {body: ratesReply('12130', rates, paging)};
  });
  expect(await update(live)).toBe(true);
  expect(await listOf(live, '2026-10-03', '46130')).toMatchObject([
    {siteName: '오동도', regionCode: '46130', level: 'high', rough: false},
  ]);
});

test.each(['a+b/c==', 'a%2Bb%2Fc%3D%3D'])(
  'the key pasted as %s is encoded exactly once',
  async TOUR_API_KEY => {
    const {city, live} = await liveServer({
      now,
      areaCount: 1,
      key: 'a+b/c==',
      env: {TOUR_API_KEY},
    });
    expect(await update(live)).toBe(true);
    expect(city.requests[0]).toContain('serviceKey=a%2Bb%2Fc%3D%3D&');
  },
);

test('without a key the forecasts are missing, not sampled', async () => {
  const {city, live} = await liveServer({
    now,
    areaCount: 1,
    env: {TOUR_API_KEY: ''},
  });
  await update(live);
  expect([await listOf(live), city.requests]).toEqual([[], []]);
  expect(await errorOf(live)).toBe('TOUR_API_KEY is not set.');
});

describe.skipIf(!hasSharedData)('recorded replies (need ../shared)', () => {
  const reply = name => sharedText(`tour/replies/${name}`);

  test.each([
    ['error-gateway-403-bad-key.quoted.json', 'key', /code 30/],
    ['error-gateway-403-bad-key.quoted.xml', 'key', /code 30/],
    ['error-missing-param-korwith.json', 'refused', /code 11/],
    ['error-missing-signguCd.quoted.json', 'refused', /code 11/],
  ])('%s is a fault', (name, kind, message) => {
    expect(() => readTourismReply(reply(name))).toThrow(
      expect.objectContaining({kind, message: expect.stringMatching(message)}),
    );
  });

  test.each([
    ['kor-areaBasedList2.json', 5, 50872],
    ['kor-empty.json', 0, 0],
    ['kor-ldongCode2.json', 5, 17],
    ['kor-searchKeyword2.json', 5, 15],
    ['kor-single-item.json', 1, 1],
    ['tats-gangneung-page1-of-29.json', 100, 2880],
    ['tats-haeundae-full.rebuilt.json', 570, 570],
    ['tats-wonju-by-name-page1.json', 5, 30],
  ])('%s has %i items of %i', (name, count, total) => {
    const {items, totalCount} = readTourismReply(reply(name));
    expect([items.length, totalCount]).toEqual([count, total]);
  });

  test("Haeundae's replies give its recorded rates and places", async () => {
    const {city, live} = await liveServer({now, areaCount: 1});
    const item = JSON.parse(reply('kor-items-haeundae.json'));
    city.override(url => {
      if (url.includes(`signguCd=${HAEUNDAE}`))
        return {body: reply('tats-haeundae-full.rebuilt.json')};
      if (!url.includes('lDongRegnCd=26&lDongSignguCd=350')) return;
      return {
        body: {
          response: {
            header: {resultCode: '0000'},
            body: {items: {item}, totalCount: item.length},
          },
        },
      };
    });
    await update(live);

    const list = await listOf(live);
    const expected = sharedRows('tour/rates-30day.csv').filter(
      row => row.signguCd === HAEUNDAE,
    );
    expect(list).toHaveLength(expected.length);
    for (const {tAtsNm, d1, lat} of expected) {
      const site = list.find(row => row.siteName === tAtsNm);
      expect([site.rate, site.rough], tAtsNm).toEqual([Number(d1), lat === '']);
      if (lat) expect(site.lat).toBeCloseTo(Number(lat), 5);
    }
  });
});
