import {createHash} from 'node:crypto';
import {LEVELS} from '../../core/levels';
import {EMPTY_WEEK, packWeek, typicalOf} from '../../core/typical';
import {checkedRequest} from './checkedRequest';

export const SERVER_ORIGIN = 'https://crowds.example';
export const NOW = Date.parse('2027-01-08T18:30:00+09:00');

export const AREAS = Array.from({length: 8}, (_, index) => {
  const [lat, lng, reach] = [
    37.5 + index * 0.02,
    126.9 + index * 0.02,
    0.005 - index * 0.0003,
  ];
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return {
    id: `POI00${index + 1}`,
    name: `Area ${index + 1}`,
    nameKo: `동네 ${index + 1}`,
    district: 'Jung-gu',
    districtKo: '중구',
    areaM2: reach ** 2 * 4e10,
    centroid: {lat, lng},
    polygon: {
      type: 'Polygon',
      coordinates: [
        corners.map(([x, y]) => [lng + x * reach, lat + y * reach]),
      ],
    },
  };
});

export const SNAPSHOTS = AREAS.map(({id}, index) => ({
  neighborhoodId: id,
  level: LEVELS[index % 4],
  popMin: 1000,
  popMax: 1500,
  observedAt: '2027-01-08T17:55:00+09:00',
  fetchedAt: '2027-01-08T18:25:00+09:00',
}));

/** Each area changes level at its own pace, and the last has gaps. */
export const weekOfArea = index =>
  EMPTY_WEEK.map((_, slot) =>
    typicalOf(
      1 + (Math.floor(slot / (index + 1)) % 4),
      index === 7 && slot % 5 === 0 ? 0 : 6,
      1,
    ),
  );

const feed = {updatedAt: null, ageSeconds: null, lastError: null};

// The app survives a refusal, so a wrong request would otherwise go unnoticed.
const wrongRequests = [];
afterEach(() => expect(wrongRequests.splice(0)).toEqual([]));

/** Rows that have a field of the query's name must match it. */
function narrowed(reply, query) {
  if (!Array.isArray(reply)) return reply;
  return reply.filter(row =>
    Object.entries(query).every(
      ([name, value]) => (row[name] ?? value) === value,
    ),
  );
}

/**
 * Answers `fetch` in the shapes of the wire schemas, and records what was asked.
 * A request that breaks the contract in core/wire fails the test.
 * The browser tests run the same screens against the real server.
 */
export function standInServer() {
  const server = {
    reachable: true,
    requests: [],
    replies: {
      '/status': {
        source: 'live',
        approximateOutlines: false,
        feeds: {crowds: feed, grid: feed, forecasts: feed},
        history: {since: '2026-11-01', days: 60, readings: 1},
      },
      '/neighborhoods': AREAS,
      '/snapshots': SNAPSHOTS,
      '/patterns': {
        recordingSince: '2026-11-01',
        areas: Object.fromEntries(
          AREAS.map(({id}, index) => [id, packWeek(weekOfArea(index))]),
        ),
      },
      '/reports': {quiet: 0, normal: 0, busy: 0, crowded: 0},
      '/messages': [],
      '/places': [],
      '/readings': [],
      '/forecast-dates': ['2027-01-09'],
      '/forecasts': [
        {
          siteId: 's1',
          siteName: '해운대, 동백섬/누리마루 [APEC] 🌊',
          regionCode: '26350',
          regionName: '해운대구',
          lat: 35.15,
          lng: 129.15,
          rough: false,
          date: '2027-01-09',
          level: 'low',
          rate: 20,
        },
      ],
      '/grid': [0, 1].map(index => ({
        id: `cell${index}`,
        neighborhoodId: 'POI001',
        center: {lat: 37.5, lng: 126.9 + index * 0.0028},
        residents: 100 + index * 800,
        masked: false,
        dataDate: '2027-01-04',
      })),
    },
    /** By "METHOD /path": the status and body to answer with instead. */
    refusals: {},
    /** Sent with every reply, by lower-case name. */
    headers: {},
    writes: route =>
      server.requests
        .filter(request => request.route === route)
        .map(request => request.body),
  };

  function answer({operation, route, query}) {
    if (server.refusals[route]) return server.refusals[route];
    const reply = operation.reply && server.replies[operation.path];
    return [operation.status ?? 200, narrowed(reply, query)];
  }

  global.fetch = async (url, init = {}) => {
    let request;
    try {
      request = checkedRequest(SERVER_ORIGIN, url, init);
    } catch (error) {
      wrongRequests.push(`${init.method ?? 'GET'} ${url}: ${error.message}`);
      throw error;
    }
    if (!server.reachable) throw new TypeError('Network request failed');
    const {operation, ...asked} = request;
    server.requests.push(asked);

    const [usualStatus, reply] = answer(request);
    const text = JSON.stringify(reply) ?? '';
    const headers = {...server.headers};
    if (usualStatus === 200 && operation.access !== 'device')
      headers.etag = `"${createHash('sha1').update(text).digest('hex')}"`;
    const unchanged = request.heldTag && request.heldTag === headers.etag;
    const status = unchanged ? 304 : usualStatus;
    return {
      status,
      ok: status < 300,
      headers: {get: name => headers[name.toLowerCase()] ?? null},
      text: async () => (unchanged ? '' : text),
    };
  };
  return server;
}
