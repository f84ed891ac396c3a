import {describe, expect, test} from 'vitest';
import {AREA_FACTS} from '../areas/facts';
import {readGridReply} from '../providers/gridFeed';
import {gridReply} from '../standIn/seoulProtocol';
import {squareAround} from '../testing/boundaryZip';
import {getJson, seoul} from '../testing/client';
import {database, liveServer} from '../testing/perTest';
import {hasSharedData, sharedRows, sharedText} from '../testing/sharedData';
import {cellsTouching} from './cellGeometry';

const now = seoul('2026-07-12 10:00');
const PATH = '/grid?neighborhoodId=POI001';
const cellsAround = (lat, lng, half) =>
  cellsTouching({type: 'Polygon', coordinates: [squareAround(lat, lng, half)]});
const {point} = AREA_FACTS.get('POI001');
const [A, B, C] = cellsAround(point.lat, point.lng).map(cell => cell.id);

/** Three pages, with one cell's rows spread over them. */
function dayOf(date, people) {
  const rows = Array.from({length: 2500}, (_, at) => ({
    cell: A,
    hour: 12,
    dong: String(at),
    people: 900,
  }));
  const at4 = (cell, dong, count) => ({cell, hour: 4, dong, people: count});
  rows[3] = at4(A, '1', people);
  rows[1500] = at4(B, '1', null);
  rows[1501] = at4(C, '1', null);
  rows[1502] = at4(C, '2', 7);
  rows[1503] = at4('다사00000000', '1', 50);
  rows[2499] = at4(A, '2', 20.4);
  return {
    date,
    total: rows.length,
    rows: (first, last) => rows.slice(first - 1, last),
  };
}

test('a cell is the sum of its dongs at 04:00, and a day is loaded only once', async () => {
  const options = {now, areaCount: 1, database: await database('live')};
  const first = await liveServer(options);
  expect((await fetch(first.live.url + PATH)).status).toBe(503);
  first.city.data.grid = () => dayOf('2026-07-08', 100.3);
  await first.live.jobs.grid.run();
  await first.live.close();

  const {city, live} = await liveServer(options);
  city.data.grid = first.city.data.grid;
  await live.jobs.grid.run();
  expect(city.requests).toHaveLength(1);
  expect(await getJson(live.url, PATH)).toMatchObject([
    {id: A, residents: 121, masked: false, dataDate: '2026-07-08'},
    {id: B, residents: 0, masked: true},
    {id: C, residents: 7, masked: false},
  ]);
});

test('the old day stays until every row of the new one has arrived', async () => {
  const {city, live} = await liveServer({now, areaCount: 1});
  city.data.grid = () => dayOf('2026-07-08', 100);
  await live.jobs.grid.run();
  const before = await getJson(live.url, PATH);

  const next = dayOf('2026-07-09', 200);
  city.data.grid = () => next;
  const whole = gridReply(next, 1001, 2000);
  for (const [body, cause] of [
    [gridReply(next, 1001, 1999), /did not all arrive/],
    [whole.slice(0, whole.length / 2), /Not loaded/],
    [gridReply(dayOf('2026-07-10', 1), 1001, 2000), /changed its data/],
    ['<RESULT><CODE>ERROR-500</CODE></RESULT>', /ERROR-500/],
  ]) {
    city.override(url => (url.includes('/1001/') ? {body} : undefined));
    expect(await live.jobs.grid.run()).toBe(false);
    expect(await getJson(live.url, PATH)).toEqual(before);
    expect((await getJson(live.url, '/status')).feeds.grid.lastError).toMatch(
      cause,
    );
  }

  const hiccups = [{status: 503, body: ''}];
  city.override(url => (url.includes('/1001/') ? hiccups.pop() : undefined));
  expect(await live.jobs.grid.run()).toBe(true);
  expect((await getJson(live.url, PATH))[0]).toMatchObject({
    residents: 220,
    dataDate: '2026-07-09',
  });
});

describe.skipIf(!hasSharedData)("the city's files (need ../shared)", () => {
  test('the recorded reply is read', async () => {
    const {date, total, rows} = await readGridReply([
      sharedText('grid/api-reply-20260708.xml'),
    ]);
    expect([date, total, rows.length]).toEqual(['2026-07-08', 253_751, 5]);
    expect(rows[0]).toEqual({
      YMD: '20260708',
      TT: 0,
      H_DNG_CD: '11110515',
      CELL_ID: '다사52505325',
      SPOP: 16.41,
    });
  });

  test("ids and centres match the city's shapefile", () => {
    const official = sharedRows('grid/cell-coordinates-official.csv');
    expect(official).toHaveLength(6);
    for (const row of official) {
      const lat = (Number(row.sw_lat) + Number(row.ne_lat)) / 2;
      const lng = (Number(row.sw_lng) + Number(row.ne_lng)) / 2;
      expect(cellsAround(lat, lng, 0.0001)).toEqual([
        {
          id: row.cell_id,
          center: {lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5)},
        },
      ]);
    }
  });
});
