import {LEVELS} from '../../core/levels';
import {EMPTY_WEEK, packWeek, typicalOf} from '../../core/typical';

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

/**
 * Answers `fetch` in the shapes of the wire schemas, and records what was written.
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
    writes: route =>
      server.requests
        .filter(request => request.route === route)
        .map(request => request.body),
  };

  global.fetch = async (url, {method = 'GET', body}) => {
    if (!server.reachable) throw new TypeError('Network request failed');
    const path = url.replace(/^\w+:\/\/[^/]+|\?.*/g, '');
    const route = `${method} ${path}`;
    server.requests.push({route, body: body && JSON.parse(body)});
    const [status, reply] = server.refusals[route] ?? [
      200,
      server.replies[path],
    ];
    return {
      status,
      ok: status < 300,
      headers: {get: () => null},
      json: async () => reply,
      text: async () => JSON.stringify(reply),
    };
  };
  return server;
}
